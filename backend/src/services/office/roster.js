import { groupBy, unique } from '@school-pickup/core/lists';
import { routineStatus } from '@school-pickup/core/office/childRecord';
import { childFacts } from '@school-pickup/core/office/dayList';
import { byName } from '@school-pickup/core/office/sections';
import { createRosterTable } from '../../db/roster.js';
import { digest } from '../../utils/digest.js';
import { nextYearSchools } from '../import/nextYear.js';
import { reportSections } from '../import/reportSections.js';
import { lettersPage } from '../invitationLetters.js';
import { RosterError } from '../roster/RosterError.js';
import { applySchoolRoster, previewSchoolRoster } from '../rosterImport.service.js';
import { unlessKnown } from './day.js';
import { officeRefusal, requireSchool } from './reach.js';

const MOST_PROBLEMS = 100;

export function officeRoster(context, input) {
  const { db, table, emailAvailable } = context;
  const { id, timezone } = requireSchool(context, input.school);
  const guardians = table.guardiansAt(id);
  const nextYearWaits = nextYearSchools(db).some((school) => school.id === id);
  const facts = [id, table.revision(id), guardians, nextYearWaits, emailAvailable];
  return unlessKnown(context, input.revision, facts, () => {
    const guardiansOf = groupBy(guardians, ({ childId }) => childId);
    const describe = (child) => ({
      ...childFacts(child),
      guardians: guardiansOf.get(child.id) ?? [],
      routine: routineStatus(context, child),
    });
    return {
      timezone,
      nextYearWaits,
      emailAvailable,
      children: createRosterTable(db).childrenAt(id).map(describe).sort(byName),
    };
  });
}

/** An import's report as the page shows it. Its `previewId` is a digest of the whole report. */
function shownReport({ applied, changes, nextYear, ...report }) {
  const shown = {
    ...report,
    startsOn: nextYear?.startsOn ?? null,
    sections: reportSections(changes ?? nextYear.changes),
  };
  return { ...shown, applied, previewId: digest(JSON.stringify(shown)) };
}

/** Previews a spreadsheet, and saves it only if `accept` names a preview that says exactly the same. */
export function officeUploadRoster(context, { school, csv, accept, ...choices }) {
  const { id } = requireSchool(context, school);
  const options = { ...choices, now: () => context.now };
  try {
    const preview = shownReport(previewSchoolRoster(context.db, id, csv, options));
    if (accept !== preview.previewId) return preview;
    return shownReport(applySchoolRoster(context.db, id, csv, { ...options, yes: true }));
  } catch (error) {
    if (!(error instanceof RosterError)) throw error;
    const details = { count: error.problems.length, problems: error.problems.slice(0, MOST_PROBLEMS) };
    throw officeRefusal(422, 'roster_invalid', error.message, details);
  }
}

/** Whoever holds a letter can open its account, so an office prints none for an account with rights elsewhere. */
function mayPrintFor({ account: { officeSchoolIds }, store }, guardian) {
  const atOwnSchool = (childId) => officeSchoolIds.includes(store.child(childId)?.schoolId);
  return !guardian.officeSchoolIds.length && guardian.childIds.every(atOwnSchool);
}

/** Emails set-password links to some of a school's guardians. With `print`, or with no mail, gives letters. */
export async function officeSendLinks(context, { school, accountIds, print }) {
  const { table, passwordLinks, emailAvailable } = context;
  const known = new Set(
    table.guardiansAt(requireSchool(context, school).id).map((guardian) => guardian.accountId),
  );
  if (!accountIds.every((id) => known.has(id)))
    throw officeRefusal(404, 'guardian_unknown', 'That account is not a guardian at this school.');

  const [sent, failed, invitations] = [[], [], []];
  async function sendTo(guardian) {
    const { id, email } = guardian;
    try {
      if (emailAvailable && !print) sent.push((await passwordLinks.sendLink(id)).email);
      else if (mayPrintFor(context, guardian)) invitations.push(await passwordLinks.newInvitation(id));
      else failed.push({ email, code: 'letter_not_allowed' });
    } catch (error) {
      if (error.code !== 'email_not_sent') throw error;
      failed.push({ email, code: error.code });
    }
  }
  await Promise.all(unique(accountIds).map((id) => sendTo(context.accountOf(id))));
  return { sent, failed, letters: invitations.length ? await lettersPage(invitations) : null };
}
