import { schoolDayFrom, schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { childDay } from '@school-pickup/core/day/childDay';
import { unique } from '@school-pickup/core/lists';
import { describeHistory, describeWeek, routineStatus } from '@school-pickup/core/office/childRecord';
import { childFacts, entryOf } from '@school-pickup/core/office/dayList';
import { enrolmentOf, requireEnrolment } from '@school-pickup/core/platform/family';
import { snapshot } from '@school-pickup/core/platform/snapshot';
import { sourceFor } from '@school-pickup/core/platform/source';
import { wordingFor } from '@school-pickup/core/wording/index';
import { savedDates } from '../import/misfits.js';
import { removeGuardian, removedGuardians, restoreGuardian } from '../officeEntries.service.js';

// A stand-in address that an office gave to many children must not make them one family.
const MOST_SIBLINGS = 12;

export function officeChild(context, { child: childId, language, hour12 }) {
  const { db, table, store, now } = context;
  const { child, school } = requireEnrolment(context, childId);
  const wording = wordingFor(language, hour12 !== 'false');
  const nextDay = schoolDayFrom(school, schoolToday(school, now), child);
  const dates = unique([nextDay ?? [], savedDates(store, child, now)].flat()).sort();
  const source = sourceFor(context, [child]);
  return {
    ...childFacts(child),
    schoolId: school.id,
    timezone: school.timezone,
    serverTime: new Date(now).toISOString(),
    days: dates.map((date) => ({ date, ...entryOf(wording, childDay(source, child, date)) })),
    routine: routineStatus(context, child),
    week: describeWeek(wording, context, child),
    emailAvailable: context.emailAvailable,
    guardians: table.guardiansOf(child.id),
    removedGuardians: removedGuardians(db, child.id),
    history: describeHistory(wording, context, child),
  };
}

/** What the parents' editor needs for one child, with the siblings that the same call may be about. */
export function officeSnapshot(context, { child: childId, ...input }) {
  const { child } = requireEnrolment(context, childId);
  const siblingIds = context.table
    .guardiansOf(child.id)
    .map(({ accountId }) => context.accountOf(accountId).childIds)
    .filter((ids) => ids.length <= MOST_SIBLINGS);
  const childIds = unique([child.id, ...siblingIds.flat()]).filter((id) => enrolmentOf(context, id));
  // A snapshot's revision leaves out which children it is of, since a family's never vary.
  const suffix = `/${child.id}`;
  const known = input.revision?.endsWith(suffix) ? input.revision.slice(0, -suffix.length) : undefined;
  const reply = snapshot({ ...context, childIds }, { ...input, revision: known });
  return { ...reply, revision: reply.revision + suffix };
}

export function officeSetAccess(context, { childId, accountId, allowed }) {
  const { school } = requireEnrolment(context, childId);
  const change = allowed ? restoreGuardian : removeGuardian;
  change(context.db, school.id, { childId, accountId }, { now: () => context.now });
  return {};
}
