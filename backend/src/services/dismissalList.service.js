import { hoursOn } from '@school-pickup/core/calendar/hours';
import { childDay } from '@school-pickup/core/day/childDay';
import { fullName } from '@school-pickup/core/family';
import { groupBy } from '@school-pickup/core/lists';
import { createContext } from '@school-pickup/core/platform/context';
import { sourceFor } from '@school-pickup/core/platform/source';
import { planValues } from '@school-pickup/core/rules/fields';
import { describePlan } from '@school-pickup/core/wording/describe';
import { wordingFor } from '@school-pickup/core/wording/index';
import { createRosterTable } from '../db/roster.js';
import { createSqliteStore } from '../db/store.js';

const alphabet = new Intl.Collator('en', { numeric: true });

const who = ({ child }) => ({ childId: child.id, name: fullName(child) });

const entryOf = (day) => ({
  ...who(day),
  ...planValues(day.plan),
  changed: day.changed,
  was: day.was,
  alerts: day.alerts,
});

/** The school's options in its own order, after whatever the office has to sort out. */
function groupsOf(options, days) {
  const titleOf = (day) => describePlan(wordingFor('en'), day).title;
  return [...groupBy(days, (day) => day.option ?? titleOf(day)).values()]
    .sort(([a], [b]) => options.indexOf(a.option) - options.indexOf(b.option))
    .map((same) => ({
      optionId: same[0].plan.optionId,
      option: titleOf(same[0]),
      children: same.map(entryOf),
    }));
}

function listAt(context, school, children, date) {
  const hours = hoursOn(school, date);
  const source = sourceFor(context, children);
  const days = children
    .sort((a, b) => alphabet.compare(fullName(a), fullName(b)))
    .map((child) => childDay(source, child, date))
    .filter((day) => day.hours.open);
  const requests = days.flatMap((day) =>
    day.requests.map(({ date: _date, ...request }) => ({ ...who(day), ...request })),
  );
  const inTimeOrder = (kind, field) =>
    requests.filter((request) => request.kind === kind).sort((a, b) => a[field].localeCompare(b[field]));
  return {
    schoolId: school.id,
    school: school.name,
    open: hours.open,
    label: hours.label,
    dismissalTime: hours.open ? hours.dismissalTime : null,
    groups: groupsOf(source.family.options, days),
    lateArrivals: inTimeOrder('late', 'arriveTime'),
    leaveAndReturns: inTimeOrder('leaveReturn', 'leaveTime'),
  };
}

/** Every enrolled child's plan and requests on one date, by school and option. */
export function dismissalList(db, date, { schoolId, now = Date.now() } = {}) {
  const [store, roster] = [createSqliteStore(db), createRosterTable(db)];
  return db.transaction(() => ({
    date,
    schools: roster
      .schools()
      .filter(({ id }) => id === (schoolId ?? id))
      .map((school) => listAt(createContext({ store, now }), school, roster.childrenAt(school.id), date)),
  }))();
}
