import { TIME_OR_DATE } from './timesAndDates';

const NO_BREAK = { whiteSpace: 'nowrap' };

// Only the spaces are held, so that a time wider than the whole line still wraps and is not cut off.
const withSpacesHeld = (found) =>
  found.split(' ').flatMap((word, index) => [
    index > 0 && (
      <span key={index} style={NO_BREAK}>
        {' '}
      </span>
    ),
    word,
  ]);

/** Keeps each time and date in a text on one line. Its spaces stay plain, for copying and finding. */
export function unbroken(text) {
  const parts = text.split(TIME_OR_DATE);
  return parts.length === 1 ? text : parts.map((part, index) => (index % 2 ? withSpacesHeld(part) : part));
}
