// One child's routine and history in words, for the office.
import { SCHOOL_WEEKDAYS } from '../calendar/dates.js';
import { routineAsDay } from '../day/childDay.js';
import { groupBy, unique } from '../lists.js';
import { familyOf } from '../platform/family.js';
import { shownAuthor } from '../platform/history.js';
import { routines } from '../platform/routines.js';
import { describeAlert, describePlan, describeRequest, inOneLine } from '../wording/describe.js';
import { withoutHours } from './dayList.js';

const HISTORY_SHOWN = 1000;

const weekOf = (context, child) => routines({ ...context, childIds: [child.id] }).routines;

/** 'confirmed' once a guardian has confirmed every weekday, 'none' with no routine, and else 'unconfirmed'. */
export function routineStatus(context, child) {
  const week = weekOf(context, child);
  if (!week.length) return 'none';
  return week.every(({ confirmed }) => confirmed) ? 'confirmed' : 'unconfirmed';
}

export function describeWeek(wording, context, child) {
  const [family, week] = [familyOf(context, [child]), weekOf(context, child)];
  return SCHOOL_WEEKDAYS.map((weekday) => {
    const routine = week.find((saved) => saved.weekday === weekday);
    const day = routineAsDay(family, child, weekday, routine);
    return {
      weekday,
      line: inOneLine(withoutHours(describePlan(wording, day))),
      alerts: day.alerts.map((alert) => describeAlert(wording, alert, day)),
    };
  });
}

/** The `before` or `after` of a write. An option goes by the label that it had then. */
function describeSide(wording, { plan, requests, status }) {
  if (status) return wording.t(`screening.${status}`);
  if (requests) return requests.map((request) => inOneLine(describeRequest(wording, request))).join('; ');
  const option = plan.optionLabel && { label: plan.optionLabel };
  return inOneLine(withoutHours(describePlan(wording, { plan, option, hours: {} })));
}

/** A child's newest writes, newest first. Those that were sent together and read alike share a line. */
export function describeHistory(wording, context, child) {
  const writes = context.store.history(child, HISTORY_SHOWN).map((write) => ({
    write,
    line: {
      kind: write.kind,
      before: describeSide(wording, write.before),
      after: describeSide(wording, write.after),
      ...shownAuthor(context, write),
    },
  }));
  return [...groupBy(writes, ({ line }) => JSON.stringify(line)).values()].map((same) => {
    const all = (name) => unique(same.flatMap(({ write }) => write[name] ?? [])).sort();
    return { ...same[0].line, dates: all('date'), weekdays: all('weekday') };
  });
}
