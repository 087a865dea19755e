import { SCHOOL_WEEKDAYS, addDays, mondayOf } from '../calendar/dates.js';
import { schoolToday } from '../calendar/schoolDays.js';
import { wordingFor } from '../wording/index.js';

export const SAMPLE_SIGN_IN = { email: 'parent@example.org', password: 'example-parent-1' };

const option = (id, label, kind, rules) => ({
  id,
  label,
  kind,
  supportsEarlyTime: false,
  supportsCarNumber: false,
  ...rules,
});

const everyDay = (optionId) => SCHOOL_WEEKDAYS.map((weekday) => ({ weekday, optionId }));

/** Two fictional schools and one family, in the school file format, with a year that surrounds `now`. */
export function sampleSchoolFile({ now, timezone, language = 'en' }) {
  const text = (name, values) => wordingFor(language).t(`sample.${name}`, values);
  const monday = mondayOf(schoolToday({ timezone }, now));
  const year = { timezone, firstDay: addDays(monday, -112), lastDay: addDays(monday, 249) };
  const holiday = { date: addDays(monday, 25), label: text('holiday'), closed: true };
  const timeAndCar = { supportsEarlyTime: true, supportsCarNumber: true };

  const maple = {
    id: 'maple',
    name: 'Maple Street Elementary',
    phone: '+1 212 555 0142',
    address: '14 Maple Street, Exampleton',
    busRouteUrl: 'https://example.org/maple/buses',
    ...year,
    startTime: '08:00',
    dismissalTime: '15:00',
    cutoffTime: '14:00',
    allowsRestoreUsual: true,
    healthScreeningEnabled: false,
    specialDays: [
      { date: addDays(monday, 17), label: text('halfDay'), dismissalTime: '12:00', cutoffTime: '10:30' },
      holiday,
    ],
    options: [
      option('o1', text('bus', { number: 12 }), 'bus'),
      option('o2', text('carLine'), 'car', timeAndCar),
      option('o3', text('bus', { number: 21 }), 'bus'),
      option('o4', text('walker'), 'walk'),
      option('o5', text('office'), 'other', {
        supportsEarlyTime: true,
        requiresEarlyTime: true,
        supportsCollectedBy: true,
      }),
      option('o6', text('carpool'), 'car', {
        supportsCarNumber: true,
        requiresCarNumber: true,
        hint: text('tag'),
      }),
      option('o7', text('chess'), 'other', {
        weekdays: [2],
        requiresCollectedBy: true,
        hint: text('collector'),
      }),
      option('o8', text('absent'), 'absent', { cutoffTime: '08:00' }),
      ...[24, 30, 33, 38, 45, 52].map((number) => option(`b${number}`, text('bus', { number }), 'bus')),
    ],
  };
  const lakeside = {
    id: 'lakeside',
    name: 'Lakeside Middle School',
    address: '200 Shore Road, Sampleville',
    ...year,
    startTime: '08:30',
    dismissalTime: '15:30',
    cutoffTime: '13:00',
    latestEarlyTime: '15:00',
    allowsRestoreUsual: false,
    healthScreeningEnabled: true,
    healthQuestions: [
      { id: 'q1', text: text('fever'), clearedAnswer: false },
      { id: 'q2', text: text('well'), clearedAnswer: true },
    ],
    specialDays: [holiday],
    options: [
      option('o1', text('pickup'), 'car', timeAndCar),
      option('o2', text('bus', { number: 7 }), 'bus'),
      option('o3', text('afterCare'), 'other'),
    ],
  };
  return {
    schools: [maple, lakeside],
    children: [
      { id: 'c1', schoolId: 'maple', firstName: 'Ana', routine: everyDay('o1') },
      { id: 'c2', schoolId: 'maple', firstName: 'Theo', routine: everyDay('o1') },
      { id: 'c3', schoolId: 'lakeside', firstName: 'Zoë', routine: everyDay('o2') },
    ],
    accounts: [{ ...SAMPLE_SIGN_IN, role: 'parent', childIds: ['c1', 'c2', 'c3'] }],
  };
}
