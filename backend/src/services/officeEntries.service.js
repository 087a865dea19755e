// What the office enters on its page. It is stored apart from what files say, so that no import undoes it.
import { Refusal } from '@school-pickup/core/api/Refusal';
import { weekdayOf } from '@school-pickup/core/calendar/dates';
import { hoursOn } from '@school-pickup/core/calendar/hours';
import { schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { offeredOption } from '@school-pickup/core/platform/family';
import { createAccessTable } from '../db/access.js';
import { rolledBack } from '../db/rolledBack.js';
import { createRosterTable } from '../db/roster.js';
import { createSchoolTable } from '../db/schools.js';
import { createSqliteStore } from '../db/store.js';
import { hoursProblem } from '../schemas/schoolFile.calendar.js';
import { SpecialDay } from '../schemas/schoolFile.schema.js';
import { daysWithAlerts, describeMisfits, withNewAlertsOnly } from './import/misfits.js';
import { saveSchool } from './import/saveSchool.js';
import { withMail } from './mailQueue.service.js';

const OfficeDay = SpecialDay.omit({ endDate: true, grades: true, follows: true });

const invalid = (name) => new Refusal(400, 'item_invalid', { name });

/** Makes a `change` at a school unless this is a `dryRun`, and gives the `misfits` that it causes. */
function withMisfits(db, { schoolId, children }, { now: clock = Date.now, dryRun }, change) {
  const now = clock();
  const before = new Map([[schoolId, createSqliteStore(db).school(schoolId)]]);
  return db
    .transaction(() => {
      const alertDays = rolledBack(db, () => {
        change(now);
        return daysWithAlerts(db, children, before, now);
      });
      const days = withNewAlertsOnly(db, alertDays, now);
      if (!dryRun) withMail(db, now, () => change(now), days);
      return { misfits: describeMisfits(days) };
    })
    .immediate();
}

function changeOfficeDays(db, schoolId, options, change) {
  const schools = createSchoolTable(db);
  const children = createRosterTable(db).childrenAt(schoolId);
  return withMisfits(db, { schoolId, children }, options, (now) => {
    const school = schools.imported(schoolId);
    if (!school) throw invalid('school');
    change(schools, school, now);
  });
}

/** The special days that a school's office has entered. `cancelled` holds options as `{id, label}`. */
export const officeDays = (db, schoolId) => createSchoolTable(db).officeDays(schoolId);

/**
 * Closes a school, or changes its hours or cancels options, for one date, in place of the office's earlier
 * entry for it. `day` is `{date, label, closed, cancelledOptions}` and hours, as in a school file.
 */
export function setOfficeDay(db, schoolId, day, options = {}) {
  const { data, error } = OfficeDay.safeParse(day);
  if (error) throw invalid(error.issues[0].path[0] ?? 'day');
  // An empty field or "not closed" leaves the file's value alone.
  const { cancelledOptions = [], ...entered } = Object.fromEntries(
    Object.entries(data).filter(([, value]) => value),
  );
  const { date } = entered;
  return changeOfficeDays(db, schoolId, options, (schools, school, now) => {
    const freeWeekend = weekdayOf(date) > 5 && !hoursOn(school, date).open;
    if (date < schoolToday(school, now) || date < school.firstDay || date > school.lastDay || freeWeekend)
      throw invalid('date');
    if (!cancelledOptions.every((id) => offeredOption(school, id))) throw invalid('cancelledOptions');
    const cancelled = cancelledOptions.map((id) => ({ id, label: offeredOption(school, id).label }));
    schools.putOfficeDay(schoolId, { ...entered, cancelled });
    const hours = hoursOn(saveSchool(db, school), date);
    if (!entered.closed && hoursProblem(hours))
      throw invalid(entered.dismissalTime ? 'dismissalTime' : 'startTime');
  });
}

/** Gives a date back to the school's file. */
export const clearOfficeDay = (db, schoolId, date, options = {}) =>
  changeOfficeDays(db, schoolId, options, (schools, school) => {
    schools.deleteOfficeDay(schoolId, date);
    saveSchool(db, school);
  });

function childAt(db, schoolId, childId) {
  const child = createSqliteStore(db).child(childId);
  if (!child || child.schoolId !== schoolId) throw new Refusal(404, 'child_unknown');
  return child;
}

/** The `{accountId, email, name}` of each guardian whom the office has taken off a child. */
export const removedGuardians = (db, childId) =>
  createAccessTable(db)
    .ended(childId, 'office')
    .map(({ position: _position, ...guardian }) => guardian);

/** Ends a guardian's access to one child of the school, whatever later files say. */
export function removeGuardian(db, schoolId, { childId, accountId }, options = {}) {
  const children = [childAt(db, schoolId, childId)];
  const isGuardian = createSqliteStore(db).account(accountId)?.childIds.includes(childId);
  const wasRemoved = removedGuardians(db, childId).some((removed) => removed.accountId === accountId);
  if (!isGuardian && !wasRemoved) throw invalid('accountId');
  return withMisfits(db, { schoolId, children }, options, () =>
    createAccessTable(db).end(accountId, childId, 'office'),
  );
}

/** Undoes `removeGuardian`. */
export function restoreGuardian(db, schoolId, { childId, accountId }) {
  const access = createAccessTable(db);
  db.transaction(() => {
    const former = access
      .ended(childAt(db, schoolId, childId).id, 'office')
      .find((guardian) => guardian.accountId === accountId);
    if (!former) throw invalid('accountId');
    access.restore(former, childId);
  }).immediate();
}
