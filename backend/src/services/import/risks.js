// What makes an import wait for --yes: changes that a wrong file makes more often than a right one.
import { schoolToday } from '@school-pickup/core/calendar/schoolDays';
import { fullName } from '@school-pickup/core/family';
import { offeredOption } from '@school-pickup/core/platform/family';
import { isSameOption } from '@school-pickup/core/rules/option';
import { counted } from '../../utils/plainText.js';
import { similarAccount, similarSchool } from './likeness.js';

const risk = (code, message, details) => ({ code, message, ...details });

const isMany = (count, total) => count > 3 && count > total / 10;

function* schoolRisks(school, { schools }, now) {
  const stored = schools.get(school.id);
  if (!stored) {
    const twin = [...schools.values()].find((other) => similarSchool(school, other));
    if (twin) yield risk('school_repeated', `The new school "${school.id}" looks like "${twin.id}".`);
    return;
  }
  const today = schoolToday(school, now);
  const running = !(stored.firstDay > today) && !(stored.lastDay < today);
  if (school.lastDay < (stored.lastDay ?? today)) {
    yield risk('year_ends_early', `The year at ${school.name} ends early, on ${school.lastDay}.`);
  } else if (running && school.firstDay > today) {
    yield risk('year_ends_early', `${school.name} has no school from today until ${school.firstDay}.`);
  }
  for (const { id, label } of school.options) {
    const was = offeredOption(stored, id)?.label ?? label;
    if (isSameOption(was, label)) continue;
    yield risk(
      'option_id_reused',
      `At ${school.name}, the option id ${id} goes from "${was}" to "${label}".`,
    );
  }
}

function* lossRisks({ id, name }, { children }, changes) {
  const enrolled = [...children.values()].filter((child) => child.enrolled && child.record.schoolId === id);
  const countIn = (list) => list.filter(({ schoolId }) => schoolId === id).length;
  const [withdrawn, lost] = [changes.withdrawn, changes.accessLost].map(countIn);
  if (isMany(withdrawn, enrolled.length)) {
    yield risk('many_withdrawn', `${withdrawn} of the ${enrolled.length} children at ${name} are withdrawn.`);
  }
  if (isMany(lost, enrolled.flatMap(({ guardians }) => guardians).length)) {
    const guardians = new Set(
      changes.accessLost.filter(({ schoolId }) => schoolId === id).map(({ email }) => email),
    );
    yield risk(
      'many_lose_access',
      `Access to children who stay at ${name} ends for ${counted(guardians.size, 'guardian')}.`,
    );
  }
}

function* childRisks({ id }, { before, after, matches }) {
  const [holder, was, now] = [before.children.get(id), matches.get(id), after.children.get(id)];
  const name = fullName(now.record);
  // Bringing back the child who had the id before is how a wrong file is undone.
  if (holder && holder !== was && !was?.formerId) {
    const message = `The id ${id} goes from ${fullName(holder.record)} to what looks like another child, ${name}.`;
    yield risk('child_id_reused', message, { childId: id });
  }
  const newcomers = was
    ? now.guardians.filter((account) => !was.everGuardians.some((known) => known.id === account.id))
    : [];
  if (!newcomers.length) return;
  const emails = newcomers.map(({ email }) => email).join(', ');
  const sameFirstPassword = (a, b) =>
    Boolean(a.filePasswordHash) && a.filePasswordHash === b.filePasswordHash;
  const hasNewAddress = (old) =>
    after.accounts.get(old.email).role === 'closed' &&
    newcomers.some((account) => similarAccount(account, old) || sameFirstPassword(account, old));
  const stays = (old) => now.guardians.some((account) => account.id === old.id) || hasNewAddress(old);
  if (was.removedGuardians.length) {
    yield risk(
      'guardian_after_removal',
      `The office removed a guardian of ${name}, who now gains ${emails}.`,
    );
  } else if (was.guardians.length && !was.guardians.some(stays)) {
    yield risk('guardians_replaced', `Every guardian of ${name} is replaced, by ${emails}.`);
  }
}

/** The risks of a load, each `{code, message}`. */
export function findRisks(outcome, load, changes, now) {
  const { before } = outcome;
  return [
    ...load.schools.flatMap((school) => [...schoolRisks(school, before, now)]),
    ...[...before.schools.values()].flatMap((school) => [...lossRisks(school, before, changes)]),
    ...changes.moved.map(({ name, was, schoolId }) =>
      risk('child_moved', `${name} moves from the school "${was}" to "${schoolId}".`),
    ),
    ...(load.children ?? []).flatMap((child) => [...childRisks(child, outcome)]),
  ];
}
