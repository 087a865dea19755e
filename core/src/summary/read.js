// Look-ups in a saved summary. `Summary.swift` does the same for Siri and the watch.

export const SUMMARY_FORMAT = 1;

/** The entry in force. A clock that runs behind the summary gets its first. */
export const entryAt = ({ entries }, now) => entries.filter(({ from }) => from <= now).at(-1) ?? entries[0];

/** The sentences that answer a question, ending with the fetch time. With no child, it is about all. */
export function answer(summary, now, { topic, childId, date, weekday }) {
  const entry = entryAt(summary, now);
  if (entry.message) return [entry.message];
  const found = [...summary.sentences, ...entry.sentences].filter(
    (sentence) =>
      sentence.topic === topic &&
      (!childId || sentence.childIds.includes(childId)) &&
      (sentence.date ? sentence.date === (date ?? entry.date) : !weekday || sentence.weekday === weekday),
  );
  return found.length ? [...found.map(({ text }) => text), entry.spokenStatus] : [summary.notSaved];
}
