import { datesFrom } from '../../src/calendar/dates.js';
import { DEFAULT_ROLLOVER } from '../../src/calendar/schoolDays.js';
import { createContext } from '../../src/platform/context.js';
import { createPlatform } from '../../src/platform/index.js';
import { createMemoryStore } from '../../src/platform/memoryStore.js';
import { familySource } from '../../src/platform/source.js';
import { createCalendar } from '../../src/summary/calendar.js';
import { TEXT_CALLS } from '../../src/summary/calls.js';
import { summarise } from '../../src/summary/index.js';
import { wordingFor } from '../../src/wording/index.js';
import { PARENT, fixture } from './school.js';

const CHANGES = [
  { childId: 'c2', date: '2027-03-09', optionId: 'o2', earlyTime: '13:30' },
  { childId: 'c1', date: '2027-03-10', optionId: 'o9' },
  { childId: 'c2', date: '2027-03-16', optionId: 'o8' },
  { childId: 'c1', date: '2027-05-14', optionId: 'o6', carNumber: '007' },
];

function schoolFile() {
  const file = fixture('example-school');
  const [[maple], [ana, theo, zoe]] = [file.schools, file.children];
  maple.gradeHours = [{ grades: ['K'], dismissalTime: '14:00', cutoffTime: '13:00' }];
  maple.lateCutoffTime = '11:00';
  maple.specialDays.push({ date: '2027-03-13', label: 'Make-up day', dismissalTime: '12:00', follows: 5 });
  maple.options.push({ id: 'o9', label: 'Late bus', kind: 'bus', time: '16:40' });
  Object.assign(ana, { lastName: 'Ruiz' }).routine[1] = { weekday: 2, optionId: 'o7', note: 'Grandma' };
  Object.assign(theo, { grade: 'K' });
  Object.assign(zoe, { firstName: 'Ana', lastName: 'Lee', firstDay: '2027-04-12' });
  return file;
}

/**
 * A family with two Anas and a kindergartner, at 10:00 on Monday 8 March 2027. After its changes, the school
 * has closed Tuesday at noon and moved chess to Thursday. `summary` is as an iPhone saves it.
 */
export function busyFamily(language = 'en') {
  const now = Date.parse('2027-03-08T15:00Z');
  let ids = 0;
  const newId = () => `id${++ids}`;
  const store = createMemoryStore(schoolFile());
  const platform = createPlatform({ store, newId, now: () => now, furtherReads: TEXT_CALLS });
  platform.submitChanges(PARENT, {
    items: CHANGES.map((item) => ({ key: newId(), kind: 'dismissal', ...item })),
  });
  const later = schoolFile();
  later.schools[0].specialDays.push({ date: '2027-03-09', label: 'Storm', dismissalTime: '12:00' });
  later.schools[0].options[6].weekdays = [4];
  store.replaceRoster(later);

  const source = {
    ...familySource(createContext({ store, now, accountId: PARENT })),
    routines: platform.routines(PARENT).routines,
    wording: wordingFor(language),
    fetchedAt: now,
    rolloverTime: DEFAULT_ROLLOVER,
    timezone: 'America/New_York',
  };
  return {
    source,
    summary: { ...summarise(source), calendar: createCalendar(source).add(datesFrom('2027-03-01', 90)) },
    preview: (draft) => platform.previewChanges(PARENT, { items: [draft] }).previews[0],
  };
}
