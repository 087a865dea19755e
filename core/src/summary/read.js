// Look-ups in a saved summary. `Summary.swift` does the same for Siri and the watch.

export const SUMMARY_FORMAT = 1;

/** The entry in force. A clock that runs behind the summary gets its first. */
export const entryAt = ({ entries }, now) => entries.filter(({ from }) => from <= now).at(-1) ?? entries[0];

/** A date's sentences from the summary's `calendar`, if it has one. A date before the entry's has closed. */
function fromCalendar({ calendar }, entry, { topic, date }) {
  const day = calendar?.days[date];
  const asked = topic === 'deadline' && date < entry.date ? 'pastDeadline' : topic;
  return (day?.sentences ?? [])
    .map((index) => calendar.sentences[index])
    .filter((sentence) => sentence.topic === asked)
    .map(({ childIds, before, after }) => ({ childIds, text: before + day.name + after }));
}

/** The sentences that answer a question, ending with the fetch time. With no child, it is about all. */
export function answer(summary, now, { topic, childId, date, weekday }) {
  const entry = entryAt(summary, now);
  if (entry.message) return [entry.message];
  const whole = [...summary.sentences, ...entry.sentences].filter(
    (sentence) =>
      sentence.topic === topic &&
      (sentence.date ? sentence.date === (date ?? entry.date) : !weekday || sentence.weekday === weekday),
  );
  const found = (whole.length ? whole : fromCalendar(summary, entry, { topic, date })).filter(
    ({ childIds }) => !childId || childIds.includes(childId),
  );
  return found.length ? [...found.map(({ text }) => text), entry.spokenStatus] : [summary.notSaved];
}
