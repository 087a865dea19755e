import { Refusal } from '../api/Refusal.js';
import { isTime } from '../calendar/clock.js';
import { DEFAULT_ROLLOVER } from '../calendar/schoolDays.js';
import { summarise } from '../summary/index.js';
import { familyView } from './preview.js';
import { routines } from './routines.js';

// Clock readings are remembered by zone name, so a caller's spellings must not pile up there.
function canonicalZone(timeZone) {
  try {
    return timeZone && new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Takes `language`, `hour12`, `rollover` and the device's `timezone`, all optional and all as text. */
export function summary(context, { language, hour12, rollover = DEFAULT_ROLLOVER, timezone }) {
  if (!isTime(rollover)) throw new Refusal(400, 'item_invalid', { name: 'rollover' });
  return summarise({
    ...familyView(context),
    routines: routines(context).routines,
    fetchedAt: context.now,
    language,
    hour12: String(hour12) !== 'false',
    rolloverTime: rollover,
    timezone: canonicalZone(timezone),
  });
}
