// The sheets that an office hands out, made from a day's list (see dayList.js).
import { fingerprint } from '../fingerprint.js';
import { groupBy, unique } from '../lists.js';
import { FIELD_NAMES, planValues } from '../rules/fields.js';
import { entriesOf, inFilingOrder, standsOut } from './sections.js';

/** A fingerprint of all that a sheet says of one child. It is the same in every language. */
function markOf(entry) {
  const { childId, name, homeroom, offered, leavesAt, requests, alerts, screening } = entry;
  const facts = [
    [name, homeroom, planValues(entry), offered && entry.text.plan, leavesAt],
    requests.map((request) => FIELD_NAMES.map((field) => request[field])),
    alerts.map(({ code }) => code),
    screening === 'notCleared',
  ];
  return `${fingerprint(facts)}/${childId}`;
}

const childIdIn = (mark) => mark.slice(mark.indexOf('/') + 1);

/** What is kept of a printed sheet, to tell later which of its lines are out of date. */
export const marksOf = (sheet) => sheet.entries.map(markOf);

const homeroomSheet = (homeroom, entries) => ({
  id: `homeroom/${homeroom}`,
  title: homeroom,
  entries,
  changes: entries.filter(standsOut),
  asUsual: entries.filter((entry) => !standsOut(entry)),
});

function optionSheet(option, everyone) {
  const isThis = (plan) => plan?.offered && plan.optionId === option.id;
  const riding = everyone.filter(isThis);
  const notRiding = everyone.filter((entry) => isThis(entry.was) && !isThis(entry));
  return {
    id: `option/${option.id}`,
    title: option.label,
    option,
    entries: [...riding, ...notRiding],
    riding,
    added: riding.filter(({ was }) => was && !isThis(was)),
    notRiding,
  };
}

/** The ids of the children who were put on, taken off or altered on a sheet after it was `printed`. */
function changedSince(sheet, printed) {
  const [then, now] = [new Set(printed.marks), new Set(marksOf(sheet))];
  return unique([...then, ...now].filter((mark) => then.has(mark) !== now.has(mark)).map(childIdIn));
}

/** A child who has `moved` to a bus that had no sheet at printing time must not be left on no paper at all. */
function withNewcomers(sheets, moved) {
  if (!sheets.some(({ printedAt }) => printedAt)) return sheets;
  const newcomers = ({ entries }) => entries.map(({ childId }) => childId).filter((id) => moved.has(id));
  return sheets.map((sheet) => (sheet.printedAt ? sheet : { ...sheet, changedSince: newcomers(sheet) }));
}

/**
 * A list's `homerooms` and `options` sheets. One that is among the `printed`, each `{id, printedAt, marks}`, has
 * its `printedAt` and the ids of the children `changedSince`, and is kept even if nobody is left on it.
 */
export function sheetsOf(list, printed = []) {
  const everyone = entriesOf(list);
  const byHomeroom = groupBy(everyone, ({ homeroom }) => homeroom ?? '');
  const printedRooms = printed.flatMap(({ id }) => /^homeroom\/(.*)/s.exec(id)?.[1] ?? []);
  const rooms = unique([...byHomeroom.keys(), ...printedRooms]).sort(inFilingOrder);
  function withPrinting(sheet) {
    const last = printed.find(({ id }) => id === sheet.id);
    if (!last && !sheet.entries.length) return [];
    return { ...sheet, printedAt: last?.printedAt, changedSince: last ? changedSince(sheet, last) : [] };
  }
  const homerooms = rooms
    .map((room) => homeroomSheet(room, byHomeroom.get(room) ?? []))
    .flatMap(withPrinting);
  const options = list.options.map((option) => optionSheet(option, everyone)).flatMap(withPrinting);
  const moved = new Set([...homerooms, ...options].flatMap((sheet) => sheet.changedSince));
  return { homerooms: withNewcomers(homerooms, moved), options: withNewcomers(options, moved) };
}
