// Days, plans and requests in words, for cards, reviews, widgets, voice, email and the office alike.
// A description is `{title, known, details}`, and each detail is `{field, text}`.
import { schoolClock } from '../calendar/clock.js';
import { FIELDS, FIELD_NAMES, PLAN_FIELDS, isTimeField } from '../rules/fields.js';
import { isRequestKind } from '../rules/item.js';

const detailsOf = (wording, record, fields) =>
  fields
    .filter((field) => record[field])
    .map((field) => {
      const value = isTimeField(field) ? wording.time(record[field]) : record[field];
      return { field, type: FIELDS[field].type, value, text: wording.t(`field.${field}.shown`, { value }) };
    });

/** When a child leaves who is not collected early. Unusual hours are never called normal. */
function leavingText(wording, option, hours) {
  if (option.time) return wording.t('plan.leavesAt', { time: wording.time(option.time) });
  if (hours.unusual) return wording.hours(hours);
  return hours.dismissalTime
    ? wording.t('plan.normalAt', { time: wording.time(hours.dismissalTime) })
    : wording.t('plan.normal');
}

function planDetails(wording, { plan, option, hours }) {
  const staysToTheEnd = option && option.kind !== 'absent' && !plan.earlyTime;
  const hoursNamed = staysToTheEnd && !option.time;
  return [
    staysToTheEnd && { field: 'dismissalTime', text: leavingText(wording, option, hours) },
    ...detailsOf(wording, plan, PLAN_FIELDS),
    hours.unusual && !hoursNamed && { field: 'hours', text: wording.hours(hours) },
  ].filter(Boolean);
}

/** Takes a day, or any `{plan, option, hours}`. Whatever is not known is said, never guessed. */
export function describePlan(wording, { plan, option, hours }) {
  if (hours.open === false) {
    const title = wording.t(hours.label ? 'plan.closedFor' : 'plan.closed', { label: hours.label });
    return { title, known: false, details: [] };
  }
  if (!plan) return { title: wording.t('plan.notLoaded'), known: false, details: [] };
  const details = planDetails(wording, { plan, option, hours });
  if (option) return { title: option.label, known: true, details };
  const title = wording.t(
    !plan.optionId ? 'plan.none' : plan.optionLabel ? 'plan.goneOption' : 'plan.unknownOption',
    {
      label: plan.optionLabel,
    },
  );
  return { title, known: false, details };
}

export function describeRequest(wording, request) {
  const time = (field) => (request[field] ? wording.time(request[field]) : '…');
  return {
    title:
      request.kind === 'late'
        ? wording.t('plan.late', { time: time('arriveTime') })
        : wording.t('plan.leaveReturn', { leave: time('leaveTime'), back: time('returnTime') }),
    known: true,
    details: detailsOf(
      wording,
      request,
      FIELD_NAMES.filter((field) => !isTimeField(field)),
    ),
  };
}

/** The usual plan in force on a day. A platform that does not send it leaves only its name. */
export const describeUsual = (wording, { usual, usualOption, hours }) =>
  usual
    ? describePlan(wording, { plan: usual, option: usualOption, hours })
    : { title: wording.t('plan.restore'), known: true, details: [] };

/** What an item asks for. `option` is the item's, and `before` is the plan that it would replace. */
export function describeItem(wording, { item, option, hours, before }) {
  if (isRequestKind(item.kind)) return describeRequest(wording, item);
  if (item.kind === 'restore' || item.kind === 'remove') {
    return { title: wording.t(`plan.${item.kind}`), known: true, details: [] };
  }
  const after = describePlan(wording, { plan: item, option, hours });
  const noCar = option?.supportsCarNumber && !item.carNumber && !before?.carNumber;
  const cleared = PLAN_FIELDS.filter((field) => before?.[field] && !item[field]);
  return {
    ...after,
    details: [
      ...after.details,
      ...(noCar ? [{ field: 'noCarNumber', text: wording.t('plan.noCar') }] : []),
      ...cleared.map((field) => ({
        field: `cleared.${field}`,
        cleared: true,
        text: wording.t(`field.${field}.cleared`),
      })),
    ],
  };
}

/** What a reviewed change, a day with its `item` and `chosen` option, would make of that day. */
export function describeChange(wording, change) {
  const { item, chosen, hours, plan } = change;
  if (item.kind === 'restore') return describeUsual(wording, change);
  return describeItem(wording, { item, option: chosen, hours, before: plan });
}

/** An alert of `day` as a sentence. One about a request starts by naming it. */
export function describeAlert(wording, alert, { requests }) {
  const request = requests.find(({ id }) => id === alert.requestId);
  const sentence = wording.problem(alert, 'alert_unknown');
  return request
    ? wording.t('plan.about', { about: describeRequest(wording, request).title, sentence })
    : sentence;
}

/** "Changed by Sam, Mar 9, 10:05 AM" for a plan, request or routine, in school time; null when not known. */
export function describeAuthor(wording, { changedBy, changedAt } = {}, school) {
  const clock = changedBy && schoolClock(school, Date.parse(changedAt));
  if (!clock) return null;
  const moment = wording.t('summary.moment', {
    date: wording.date(clock.date, 'day'),
    time: wording.time(clock.time),
  });
  const who = changedBy.who === 'parent' && changedBy.name ? 'named' : changedBy.who;
  return wording.t(`changedBy.${who}`, { name: changedBy.name, moment });
}

/** A whole day from `childDay`. `was` is the plan that the school expected before, if that differs. */
export function describeDay(wording, day) {
  const { school, hours } = day;
  const alerts = day.alerts.map((alert) => describeAlert(wording, alert, day));
  const plan = describePlan(wording, day);
  const saidInAlert = ({ field, text }) =>
    field === 'hours' && alerts.some((alert) => alert.startsWith(text));
  return {
    plan: { ...plan, details: plan.details.filter((detail) => !saidInAlert(detail)) },
    was:
      day.was && hours.open ? describePlan(wording, { plan: day.was, option: day.wasOption, hours }) : null,
    author: hours.open === false ? null : describeAuthor(wording, day.plan, school),
    requests: day.requests.map((request) => ({
      ...describeRequest(wording, request),
      id: request.id,
      kind: request.kind,
      author: describeAuthor(wording, request, school),
    })),
    alerts,
    screening: day.screening ? wording.t(`screening.${day.screening}`) : null,
  };
}

export const inOneLine = ({ title, details }) => [title, ...details.map(({ text }) => text)].join(' · ');

/** "AB12" as "A B 1 2", so that it is not read out as a word and a number. */
export const spelledOut = (code) => [...code].join(' ');

/** A detail as it should be read aloud. */
export const spokenDetail = (wording, { field, type, value, text }) =>
  type === 'code' ? wording.t(`field.${field}.shown`, { value: spelledOut(value) }) : text;
