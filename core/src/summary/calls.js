import { Refusal } from '../api/Refusal.js';
import { isTime } from '../calendar/clock.js';
import { DEFAULT_ROLLOVER } from '../calendar/schoolDays.js';
import { checkItemCount } from '../platform/changes.js';
import { routines } from '../platform/routines.js';
import { familySource } from '../platform/source.js';
import { wordingFor } from '../wording/index.js';
import { summarise } from './index.js';
import { previewChange } from './preview.js';

// Clock readings are remembered by zone name, so a caller's spellings must not pile up there.
function canonicalZone(timeZone) {
  try {
    return timeZone && new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/**
 * The reply of `GET /summary`, from a source for `childDay` that also has `routines`. It takes `language`,
 * `hour12`, `rollover` and the device's `timezone`, all optional and all as text.
 */
export function summaryOf(source, { language, hour12, rollover = DEFAULT_ROLLOVER, timezone }) {
  if (!isTime(rollover)) throw new Refusal(400, 'item_invalid', { name: 'rollover' });
  return summarise({
    ...source,
    fetchedAt: source.now,
    wording: wordingFor(language, String(hour12) !== 'false'),
    rolloverTime: rollover,
    timezone: canonicalZone(timezone),
  });
}

/** Reviews unfinished items as the Change Editor would. It saves nothing. */
export function previewsOf(source, { items, language, hour12 }) {
  checkItemCount(items);
  const worded = { ...source, wording: wordingFor(language, hour12 !== false) };
  return { previews: items.map((item) => previewChange(worded, item ?? {})) };
}

/** The calls that answer with finished text. A platform takes them as its `furtherReads`. */
export const TEXT_CALLS = {
  summary: (context, query) => summaryOf({ ...familySource(context), ...routines(context) }, query),
  previewChanges: (context, input) => previewsOf(familySource(context), input),
};
