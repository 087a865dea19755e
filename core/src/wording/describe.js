// Plans and requests as `{title, details}`, for cards, reviews, widgets, voice and email alike.
import { isRequestKind } from '../rules/item.js';

const details = (wording, { earlyTime, carNumber, note }) =>
  [
    earlyTime && { field: 'earlyTime', text: wording.t('plan.early', { time: wording.time(earlyTime) }) },
    carNumber && { field: 'carNumber', value: carNumber, text: wording.t('plan.car', { number: carNumber }) },
    note && { field: 'note', text: wording.t('plan.note', { note }) },
  ].filter(Boolean);

/**
 * `plan` is undefined when the day is not loaded, and `option` is the plan's option at the child's own
 * school. Whatever is not known is said, never guessed.
 */
export function describePlan(wording, { plan, option, day }) {
  const unknown = (key, values) => ({ title: wording.t(key, values), known: false, details: [] });
  if (day.open === false) return unknown(day.label ? 'plan.closedFor' : 'plan.closed', { label: day.label });
  if (!plan) return unknown('plan.notLoaded');
  if (!plan.optionId) return unknown('plan.none');
  if (!option) return { ...unknown('plan.unknownOption'), details: details(wording, plan) };

  const leavesWithEveryone = !plan.earlyTime && option.kind !== 'absent';
  const normal = day.dismissalTime
    ? wording.t('plan.normalAt', { time: wording.time(day.dismissalTime) })
    : wording.t('plan.normal');
  return {
    title: option.label,
    known: true,
    details: [
      ...(leavesWithEveryone ? [{ field: 'dismissalTime', text: normal }] : []),
      ...details(wording, plan),
    ],
  };
}

export function describeRequest(wording, { kind, arriveTime, leaveTime, returnTime, reason, note }) {
  const time = (value) => (value ? wording.time(value) : '…');
  return {
    title:
      kind === 'late'
        ? wording.t('plan.late', { time: time(arriveTime) })
        : wording.t('plan.leaveReturn', { leave: time(leaveTime), back: time(returnTime) }),
    known: true,
    details: [
      ...(reason ? [{ field: 'reason', text: wording.t('plan.reason', { reason }) }] : []),
      ...details(wording, { note }),
    ],
  };
}

/** What an item asks for. `option` is the item's, and `before` is the plan that it would replace. */
export function describeItem(wording, { item, option, day, before }) {
  if (isRequestKind(item.kind)) return describeRequest(wording, item);
  if (item.kind === 'restore') return { title: wording.t('plan.restore'), known: true, details: [] };
  const after = describePlan(wording, { plan: item, option, day });
  const noCar = option?.supportsCarNumber && !item.carNumber && !before?.carNumber;
  const cleared = ['earlyTime', 'carNumber', 'note'].filter((field) => before?.[field] && !item[field]);
  return {
    ...after,
    details: [
      ...after.details,
      ...(noCar ? [{ field: 'noCarNumber', text: wording.t('plan.noCar') }] : []),
      ...cleared.map((field) => ({
        field: `cleared.${field}`,
        cleared: true,
        text: wording.t(`cleared.${field}`),
      })),
    ],
  };
}

export const inOneLine = ({ title, details: parts }) => [title, ...parts.map(({ text }) => text)].join(' · ');

/** "AB12" as "A B 1 2", so that it is not read out as a word and a number. */
export const spelledOut = (carNumber) => [...carNumber].join(' ');
