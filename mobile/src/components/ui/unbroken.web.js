import { TIME_OR_DATE } from './timesAndDates';

const ONE_LINE = { whiteSpace: 'nowrap' };

/** Keeps each time and date in a text on one line. Its spaces stay plain, for copying and finding. */
export function unbroken(text) {
  const parts = text.split(TIME_OR_DATE);
  if (parts.length === 1) return text;
  return parts.map((part, index) =>
    index % 2 ? (
      <span key={index} style={ONE_LINE}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}
