import { schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { keepBackup } from '../../db/backups.js';
import { nextYearTable } from '../../db/nextYears.js';
import { rolledBack } from '../../db/rolledBack.js';
import { createRosterTable } from '../../db/roster.js';
import { createSqliteStore } from '../../db/store.js';
import { withMail } from '../mailQueue.service.js';
import { applyLoad } from './applyLoad.js';
import { compare } from './compare.js';
import { childrenWithTakenIds } from './matchChildren.js';
import { daysWithAlerts, describeMisfits, savedDates, withNewAlertsOnly } from './misfits.js';
import { keepForNextYear, reschedule, splitByYear, startDueYears } from './nextYear.js';
import { findNotes } from './notes.js';
import { findRisks } from './risks.js';

function applyChecked(db, load, now, takenIdsError) {
  const outcome = applyLoad(db, load, now);
  const taken = childrenWithTakenIds(load, outcome.before, outcome.matches);
  if (taken.length) throw takenIdsError(taken);
  return outcome;
}

/** What a load would do, found by doing it and rolling back. */
function tryLoad(db, load, now, takenIdsError) {
  const store = createSqliteStore(db);
  const { outcome, changes, alertDays } = rolledBack(db, () => {
    const outcome = {
      ...applyChecked(db, load, now, takenIdsError),
      after: createRosterTable(db).snapshot(),
    };
    const children = load.schoolIds.flatMap(createRosterTable(db).childrenAt);
    return {
      outcome,
      changes: { ...compare(outcome, load, store), notes: findNotes(db, outcome, load, now) },
      alertDays: daysWithAlerts(db, children, outcome.before.schools, now),
    };
  });
  const idBefore = (id) => outcome.matches.get(id)?.id ?? id;
  const newAlertDays = withNewAlertsOnly(db, alertDays, now, idBefore);
  const withSavedDates = (entry, id) => ({ ...entry, savedDates: savedDates(store, store.child(id), now) });
  return {
    newAlertDays,
    risks: findRisks(outcome, load, changes, now),
    withoutPassword: (load.accounts ?? [])
      .map(({ email }) => outcome.after.accounts.get(email))
      .filter(({ role, passwordHash }) => role !== 'closed' && !passwordHash).length,
    changes: {
      ...changes,
      withdrawn: changes.withdrawn.map((entry) => withSavedDates(entry, entry.childId)),
      moved: changes.moved.map((entry) => withSavedDates(entry, idBefore(entry.childId))),
      misfits: describeMisfits(newAlertDays).filter(({ code }) => code !== 'plan_missing'),
    },
  };
}

/** What a load for next year would do on the day that it starts. */
function tryNextYear(db, { current, next }, now, takenIdsError) {
  return rolledBack(db, () => {
    if (current) applyLoad(db, current, now);
    const { startsAt, earlier } = keepForNextYear(db, next);
    nextYearTable(db).replaceAll(earlier);
    startDueYears(db, startsAt);
    const school = createSqliteStore(db).school(next.schoolIds[0]);
    return { startsOn: schoolToday(school, startsAt), ...tryLoad(db, next, startsAt, takenIdsError) };
  });
}

/**
 * Previews a load and then, unless this is a `dryRun` or it has risks and no `yes`, saves it all or nothing.
 * Gives the report that docs/importing.md describes. `takenIdsError(children)` makes the error for children
 * whose ids belong to another school.
 */
export function runImport(db, load, { now, dryRun, yes, takenIdsError }) {
  const parts = splitByYear(load, createRosterTable(db).snapshot(), now);
  const current = parts.current && tryLoad(db, parts.current, now, takenIdsError);
  const next = parts.next && tryNextYear(db, parts, now, takenIdsError);
  const report = {
    applied: false,
    counts: {
      schools: load.schoolIds.length,
      children: load.children?.length ?? 0,
      accounts: load.accounts?.length ?? 0,
      withoutPassword: current?.withoutPassword ?? 0,
    },
    risks: [current, next].flatMap((trial) => trial?.risks ?? []),
    changes: current?.changes ?? null,
    nextYear: next ? { startsOn: next.startsOn, changes: next.changes } : null,
  };
  if (dryRun || (report.risks.length && !yes)) return report;

  const backup = keepBackup(db, 'import');
  db.transaction(() => {
    if (current)
      withMail(db, now, () => applyChecked(db, parts.current, now, takenIdsError), current.newAlertDays);
    if (next) keepForNextYear(db, parts.next);
    else reschedule(db);
  }).immediate();
  return { ...report, applied: true, backup };
}
