import { schoolDay } from '@school-pickup/core/calendar/schoolDays';
import { groupBy } from '@school-pickup/core/lists';
import { offeredOption } from '@school-pickup/core/platform/family';
import { planOn } from '@school-pickup/core/platform/plans';
import { createRosterTable } from '../db/roster.js';
import { createSqliteStore } from '../db/store.js';

const alphabet = new Intl.Collator('en', { numeric: true });
const nameOf = ({ firstName, lastName }) => (lastName ? `${firstName} ${lastName}` : firstName);

/** The school's options in its own order, after whatever the office has to sort out. */
function groupsOf(school, entries) {
  const byOption = groupBy(entries, ({ optionId }) => optionId);
  const unplaced = [...byOption.keys()]
    .filter((id) => !offeredOption(school, id))
    .map((id) => ({ id, label: id === null ? 'No plan on file' : `No longer offered (${id})` }));
  return [...unplaced, ...school.options]
    .filter(({ id }) => byOption.has(id))
    .map(({ id, label }) => ({ optionId: id, option: label, children: byOption.get(id) }));
}

function listAt(store, school, children, date) {
  const day = schoolDay(school, date);
  const present = day.open ? children.sort((a, b) => alphabet.compare(nameOf(a), nameOf(b))) : [];
  const who = (child) => ({ childId: child.id, name: nameOf(child) });
  const entries = present.map((child) => {
    const { optionId, earlyTime, carNumber, note, isUsual } = planOn(store, { child, school }, day);
    return { ...who(child), optionId, earlyTime, carNumber, note, changed: !isUsual };
  });
  const requests = present.flatMap((child) =>
    store
      .requests(child.id, date, date)
      .map(({ date: _date, ...request }) => ({ ...who(child), ...request })),
  );
  const inTimeOrder = (kind, field) =>
    requests.filter((request) => request.kind === kind).sort((a, b) => a[field].localeCompare(b[field]));
  return {
    schoolId: school.id,
    school: school.name,
    open: day.open,
    label: day.label,
    dismissalTime: day.open ? day.dismissalTime : null,
    groups: groupsOf(school, entries),
    lateArrivals: inTimeOrder('late', 'arriveTime'),
    leaveAndReturns: inTimeOrder('leaveReturn', 'leaveTime'),
  };
}

/** Every enrolled child's plan and requests on one date, by school and option. */
export function dismissalList(db, date, { schoolId } = {}) {
  const [store, roster] = [createSqliteStore(db), createRosterTable(db)];
  return db.transaction(() => ({
    date,
    schools: roster
      .schools()
      .filter(({ id }) => id === (schoolId ?? id))
      .map((school) => listAt(store, school, roster.childrenAt(school.id), date)),
  }))();
}
