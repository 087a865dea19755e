import { addMinutes } from '@school-pickup/core/calendar/clock';
import { SCHOOL_WEEKDAYS } from '@school-pickup/core/calendar/dates';
import { HOUR_NAMES } from '@school-pickup/core/calendar/hours';
import { OPTION_FLAGS, PLAN_FIELDS, SUPPORTS_FLAGS } from '@school-pickup/core/rules/fields';
import { OPTION_KINDS } from '@school-pickup/core/rules/option';
import { checkNewPassword, normalEmail } from '@school-pickup/core/rules/password';
import { wordingFor } from '@school-pickup/core/wording/index';
import { z } from 'zod';
import { canonicalZone } from '../utils/zones.js';
import { DateText, TimeText, Weekday as WeekdayNumber } from './values.schema.js';

// Objects are strict: a misspelt "cutofTime" must not pass as a day with no cutoff of its own.
const Text = z.string().trim().min(1, 'is empty');
const Id = Text.max(100).refine(
  (id) => id.isWellFormed() && !/\p{Cc}/u.test(id),
  'has an unprintable character',
);
const Flag = z.boolean().default(false);
const oneOf = (words) => Text.toLowerCase().pipe(z.enum(words));
const blankAsAbsent = (schema) =>
  z.preprocess((value) => (value === '' || value === null ? undefined : value), schema.optional());
const each = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));
const listOf = (schema, whenLeftOut) =>
  blankAsAbsent(z.array(schema).min(1, `is empty; leave it out for ${whenLeftOut}`));

// A grade or homeroom is text, but people write 3 as often as "3".
const Grade = z.preprocess((value) => (Number.isInteger(value) ? String(value) : value), Id);

const Weekday = z.preprocess((value) => (typeof value === 'string' ? Number(value) : value), WeekdayNumber);

// Nothing at a school happens at 02:00, so such a time is an afternoon on the 12-hour clock.
const DayTime = TimeText.refine((time) => !/^0[1-5]:[0-5]\d$/.test(time), {
  error: ({ input }) => `${input} is in the night; for the afternoon, write ${addMinutes(input, 12 * 60)}`,
});
const DAY_HOURS = each(HOUR_NAMES, blankAsAbsent(DayTime));
const WeekdayHours = blankAsAbsent(
  z.strictObject(each(SCHOOL_WEEKDAYS, z.strictObject(DAY_HOURS).optional())),
);

const Zone = Text.refine(canonicalZone, {
  error: ({ input }) => `"${input}" is not a time zone; use a name like America/New_York`,
})
  // "EST" and the like are accepted by Intl but ignore summer time, which would move every cutoff by an hour.
  .refine((name) => name.includes('/') || name === 'UTC' || !canonicalZone(name), {
    error: ({ input }) => `"${input}" is an abbreviation; use a name like America/New_York`,
  })
  .transform(canonicalZone);

const Option = z.strictObject({
  id: Id,
  label: Text,
  kind: oneOf(OPTION_KINDS),
  hint: blankAsAbsent(Text),
  ...each(OPTION_FLAGS, z.boolean().optional()),
  ...each(SUPPORTS_FLAGS, Flag),
  weekdays: listOf(Weekday, 'every day'),
  grades: listOf(Grade, 'every grade'),
  time: blankAsAbsent(DayTime),
  cutoffTime: blankAsAbsent(DayTime),
  noticeDays: blankAsAbsent(z.int().min(0).max(30)),
});

export const SpecialDay = z.strictObject({
  date: DateText,
  endDate: blankAsAbsent(DateText),
  label: blankAsAbsent(Text),
  closed: z.boolean().optional(),
  ...DAY_HOURS,
  grades: listOf(Grade, 'every grade'),
  cancelledOptions: blankAsAbsent(z.array(Id)),
  follows: blankAsAbsent(Weekday),
});

export const School = z.strictObject({
  id: Id,
  name: Text,
  phone: blankAsAbsent(Text),
  address: blankAsAbsent(Text),
  busRouteUrl: blankAsAbsent(z.url({ protocol: /^https?$/, error: 'must be an http or https address' })),
  timezone: Zone,
  ...DAY_HOURS,
  cutoffTime: DayTime,
  firstDay: blankAsAbsent(DateText),
  lastDay: blankAsAbsent(DateText),
  allowsRestoreUsual: Flag,
  healthScreeningEnabled: Flag,
  healthQuestions: blankAsAbsent(z.array(z.strictObject({ id: Id, text: Text, clearedAnswer: z.boolean() }))),
  weekdayHours: WeekdayHours,
  gradeHours: blankAsAbsent(
    z.array(
      z.strictObject({ grades: z.array(Grade).min(1, 'is empty'), ...DAY_HOURS, weekdayHours: WeekdayHours }),
    ),
  ),
  specialDays: blankAsAbsent(z.array(SpecialDay)),
  options: z.array(Option),
});

export const Child = z.strictObject({
  id: Id,
  schoolId: Id,
  firstName: Text,
  lastName: blankAsAbsent(Text),
  grade: blankAsAbsent(Grade),
  homeroom: blankAsAbsent(Grade),
  firstDay: blankAsAbsent(DateText),
  lastDay: blankAsAbsent(DateText),
  routine: z
    .array(
      z.strictObject({
        weekday: Weekday,
        optionId: Id,
        ...each(PLAN_FIELDS, z.string().nullish()),
      }),
    )
    .nullish(),
});

export const Email = z
  .string()
  .overwrite(normalEmail)
  .max(254)
  .regex(/^[^\s\p{C}@,:;<>"]+@[^\s\p{C}@,;<>"]+$/u, 'must be one email address');

const Password = z.string().refine((password) => !checkNewPassword(password), {
  error: ({ input }) => wordingFor('en').problem(checkNewPassword(input)),
});

export const Account = z
  .strictObject({
    email: Email,
    password: blankAsAbsent(Password),
    passwordHash: blankAsAbsent(
      z
        .string()
        .regex(/^\$2[aby]\$(0[4-9]|1[0-5])\$[./A-Za-z0-9]{53}$/, 'must be a bcrypt hash of cost 4 to 15'),
    ),
    role: oneOf(['parent', 'staff']),
    name: blankAsAbsent(Text),
    childIds: z.array(Id).optional(),
    officeSchoolIds: blankAsAbsent(z.array(Id)),
  })
  .refine(
    ({ password, passwordHash }) => !(password && passwordHash),
    'has both a password and a passwordHash',
  )
  .refine(({ role, childIds }) => childIds || role === 'staff', { path: ['childIds'], error: 'is missing' })
  .transform(({ childIds = [], ...account }) => ({ ...account, childIds }));

export const SchoolFile = z.strictObject({
  schools: z.array(School).min(1, 'is empty'),
  children: z.array(Child).optional(),
  accounts: z.array(Account).optional(),
});
