// What the API sends. A relay holds a platform's replies to these, and passes on any further fields.
import { LIMITS } from '@school-pickup/core/api/calls';
import { CHANGE_KINDS } from '@school-pickup/core/rules/item';
import { OPTION_KINDS } from '@school-pickup/core/rules/option';
import { NOTE_LIMIT } from '@school-pickup/core/rules/text';
import { z } from 'zod';
import { DateText, HOURS, TimeText, Weekday } from './values.schema.js';

const record = (id, shape, description) => z.looseObject(shape).meta({ id, description });
const text = z.string().nullish();
const flag = z.boolean().nullish();
const slot = { childId: z.string().max(200), date: DateText };
const planValues = {
  optionId: z.string().nullable(),
  earlyTime: TimeText.nullish(),
  carNumber: text,
  note: text,
};

export const Problem = record(
  'Error',
  { code: z.string(), message: z.string().optional(), details: z.looseObject({}).nullish() },
  'Clients translate by `code`, filling in `details`. `message` is English.',
);

export const Child = record('Child', {
  id: z.string(),
  schoolId: z.string(),
  firstName: z.string(),
  lastName: text,
});

export const School = record(
  'School',
  {
    id: z.string(),
    name: z.string(),
    phone: text,
    address: text,
    busRouteUrl: text,
    timezone: z.string().describe('An IANA zone name.'),
    ...HOURS,
    firstDay: DateText.nullish(),
    lastDay: DateText.nullish(),
    allowsRestoreUsual: flag,
    healthScreeningEnabled: flag,
    weekdayHours: z.record(z.string(), z.looseObject(HOURS)).nullish(),
    specialDays: z.array(z.looseObject({ date: DateText, label: text, closed: flag, ...HOURS })).nullish(),
  },
  "`weekdayHours` overrides the school's hours, and `specialDays` overrides both.",
);

export const Option = record(
  'DismissalOption',
  {
    id: z.string(),
    schoolId: z.string(),
    label: z.string(),
    kind: z.enum(OPTION_KINDS),
    hint: text,
    supportsEarlyTime: flag,
    supportsCarNumber: flag,
    requiresEarlyTime: flag,
    requiresCarNumber: flag,
    requiresNote: flag,
    weekdays: z.array(Weekday).nullish(),
    cutoffTime: TimeText.nullish(),
  },
  'Identified by `schoolId` and `id` together.',
);

export const Plan = record(
  'DayPlan',
  { ...slot, ...planValues, isUsual: z.boolean(), version: text },
  '`optionId` is null when no plan is on file. `version` is opaque, and differs whenever the plan does; without it, two parents can overwrite each other.',
);

export const SavedRequest = record('SavedRequest', {
  id: z.string(),
  ...slot,
  kind: z.enum(['late', 'leaveReturn']),
  arriveTime: TimeText.nullish(),
  reason: text,
  leaveTime: TimeText.nullish(),
  returnTime: TimeText.nullish(),
  note: text,
});

export const Routine = record('Routine', {
  childId: z.string(),
  weekday: Weekday,
  ...planValues,
  confirmed: z.boolean(),
});

export const Screening = record('Screening', {
  ...slot,
  questions: z.array(z.looseObject({ id: z.string(), text: z.string() })),
  answers: z.record(z.string(), z.boolean()),
  status: z.enum(['pending', 'cleared', 'notCleared']),
});

export const Preferences = record('Preferences', {
  emailConfirmations: z.boolean(),
  emailAvailable: z.boolean(),
});

export const Item = z
  .object({
    key: z.string().describe(`Up to ${LIMITS.keyLength} printable ASCII characters, with no space or comma.`),
    ...slot,
    kind: z.enum(CHANGE_KINDS),
    baseVersion: text.describe('The `version` of the plan that the parent saw.'),
    optionId: text.describe('For `dismissal`.'),
    optionVersion: text.describe(
      'A fingerprint of the option as the parent saw it. A platform may ignore it.',
    ),
    earlyTime: text.describe('For `dismissal`, as HH:mm.'),
    carNumber: text.describe('For `dismissal`: 1 to 10 ASCII letters and digits, saved in upper case.'),
    arriveTime: text.describe('For `late`, as HH:mm.'),
    reason: text.describe('For `late`.'),
    leaveTime: text.describe('For `leaveReturn`, as HH:mm.'),
    returnTime: text.describe('For `leaveReturn`, as HH:mm.'),
    note: text.describe(`Up to ${NOTE_LIMIT} characters.`),
  })
  .meta({ id: 'Item', description: 'One change for one child on one date.' });

export const Result = record(
  'Result',
  {
    key: z.string().nullable(),
    childId: z.string().nullable(),
    date: z.string().nullable(),
    status: z.enum(['confirmed', 'failed', 'unknown']),
    plan: Plan.nullish(),
    request: SavedRequest.nullish(),
    code: text,
    reason: text,
    details: z.looseObject({}).nullish(),
  },
  'Confirmed: with the saved `plan` or `request`. Failed: with `code`, `reason` and perhaps the `plan` that stands.',
);
