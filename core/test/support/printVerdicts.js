// Prints what the rules make of seeded moments and dates, for comparing between time zones.
import fc from 'fast-check';
import { instantAt } from '../../src/calendar/clock.js';
import { addDays } from '../../src/calendar/dates.js';
import { shownDate } from '../../src/calendar/schoolDays.js';
import { wordingFor } from '../../src/wording/index.js';
import { describeFormError } from '../../src/wording/formErrors.js';
import { openSchool } from './school.js';

const wording = wordingFor('en');
const moments = fc.tuple(fc.integer({ min: 0, max: 10 * 24 * 60 }), fc.integer({ min: -1, max: 1 }));

for (const [minutes, days] of fc.sample(moments, { seed: 2027, numRuns: 150 })) {
  const moment = new Date(Date.UTC(2027, 2, 8, 0, minutes)).toISOString();
  const { family, now, choose, formFor, review } = openSchool(moment);
  const date = addDays(moment.slice(0, 10), days);
  const { errors } = review(choose(formFor(['c1'], [date]), 'c1', 'o2', { earlyTime: '1:15' }));
  const verdicts = errors.map((error) => describeFormError(wording, error));
  console.log(
    shownDate(family, now),
    wording.date(date),
    instantAt(family.schools[0], date, '14:00'),
    verdicts,
  );
}
