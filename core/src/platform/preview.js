import { schoolDay } from '../calendar/schoolDays.js';
import { previewChange } from '../summary/preview.js';
import { wordingFor } from '../wording/index.js';
import { checkItemCount } from './changes.js';
import { family, pupilOf } from './family.js';
import { planOn } from './plans.js';

/** The store, read in the way that the phone reads its saved data. */
export const familyView = (context) => ({
  family: family(context),
  now: context.now,
  planAt({ childId, date }) {
    const pupil = pupilOf(context, childId);
    const day = schoolDay(pupil.school, date);
    return day.open ? planOn(context.store, pupil, day) : undefined;
  },
  requestsAt: ({ childId, date }) => context.store.requests(childId, date, date),
});

/** Reviews unfinished items as the Change Editor would. It saves nothing. */
export function previewChanges(context, { items, language, hour12 }) {
  checkItemCount(items);
  const source = { ...familyView(context), wording: wordingFor(language, hour12 !== false) };
  return { previews: items.map((item) => previewChange(source, item ?? {})) };
}
