// What the API sends. A relay holds a platform's replies to these, and passes on any further fields.
import { LIMITS } from '@school-pickup/core/api/calls';
import {
  FIELDS,
  FIELD_NAMES,
  OPTION_FLAGS,
  PLAN_FIELDS,
  isTimeField,
} from '@school-pickup/core/rules/fields';
import { ITEM_KINDS, REQUEST_KINDS } from '@school-pickup/core/rules/item';
import { OPTION_KINDS } from '@school-pickup/core/rules/option';
import { z } from 'zod';
import { DateText, HOURS, TimeText, Weekday } from './values.schema.js';

const record = (id, shape, description) => z.looseObject(shape).meta({ id, description });
const text = z.string().nullish();
const flag = z.boolean().nullish();
const day = { childId: z.string().max(200), date: DateText };
const texts = z.array(z.string());
const weekdayHours = z.record(z.string(), z.looseObject(HOURS)).nullish();

export const shapeOf = (names, schemaOf) => Object.fromEntries(names.map((name) => [name, schemaOf(name)]));

const savedField = (field) => (isTimeField(field) ? TimeText.nullish() : text);
const sentField = (field) =>
  text.describe(
    `For ${Object.keys(FIELDS[field].kinds).join(', ')}${isTimeField(field) ? ', as HH:mm' : ''}.`,
  );

const planValues = {
  optionId: z.string().nullable(),
  optionLabel: text.describe("The option's label when this was saved."),
  ...shapeOf(PLAN_FIELDS, savedField),
};
const SavedValues = record('PlanValues', planValues);

const alerts = z
  .array(record('Alert', { code: z.string(), requestId: text }, 'Something saved that no longer fits.'))
  .nullish();

const author = {
  changedBy: record('Author', { who: z.enum(['you', 'parent', 'office']), name: text }).nullish(),
  changedAt: z.iso.datetime({ offset: true }).nullish(),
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
  grade: text,
  homeroom: text,
  firstDay: DateText.nullish(),
  lastDay: DateText.nullish(),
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
    weekdayHours,
    gradeHours: z.array(z.looseObject({ grades: texts, ...HOURS, weekdayHours })).nullish(),
    specialDays: z
      .array(
        z.looseObject({
          date: DateText,
          endDate: DateText.nullish(),
          label: text,
          closed: flag,
          grades: texts.nullish(),
          cancelledOptions: texts.nullish(),
          follows: Weekday.nullish(),
          ...HOURS,
        }),
      )
      .nullish(),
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
    ...shapeOf(OPTION_FLAGS, () => flag),
    weekdays: z.array(Weekday).nullish(),
    grades: texts.nullish(),
    time: TimeText.nullish(),
    cutoffTime: TimeText.nullish(),
    noticeDays: z.int().min(0).max(LIMITS.daysPerRange).nullish(),
    version: text.describe('Opaque. It differs once the school alters what a parent sees of the option.'),
  },
  'Identified by `schoolId` and `id` together.',
);

export const Plan = record(
  'DayPlan',
  {
    ...day,
    ...planValues,
    isUsual: z.boolean(),
    version: text,
    usual: SavedValues.nullish(),
    was: SavedValues.nullish(),
    alerts,
    ...author,
  },
  '`optionId` is null when no plan is on file. `version` is opaque, and is new after every write to the day; without it, two parents can overwrite each other. `usual` is what the routine gives on this date, and `was` the old routine on the first day of a new one.',
);

export const SavedRequest = record('SavedRequest', {
  id: z.string(),
  ...day,
  kind: z.enum(REQUEST_KINDS),
  ...shapeOf(
    FIELD_NAMES.filter((field) => REQUEST_KINDS.some((kind) => FIELDS[field].kinds[kind])),
    savedField,
  ),
  ...author,
});

export const Routine = record('Routine', {
  childId: z.string(),
  weekday: Weekday,
  ...planValues,
  confirmed: z.boolean(),
  alerts,
  ...author,
});

export const Screening = record('Screening', {
  ...day,
  questions: z.array(z.looseObject({ id: z.string(), text: z.string() })),
  answers: z.record(z.string(), z.boolean()),
  version: text,
  status: z.enum(['pending', 'cleared', 'notCleared']),
});

export const Preferences = record('Preferences', {
  emailConfirmations: z.boolean(),
  emailNotices: flag,
  emailAvailable: z.boolean(),
});

export const Item = z
  .object({
    key: z.string().describe(`Up to ${LIMITS.keyLength} printable ASCII characters, with no space or comma.`),
    ...day,
    kind: z.enum(ITEM_KINDS),
    baseVersion: text.describe("The `version` of the day's plan that the parent saw, whatever the kind."),
    requestId: text.describe('For remove.'),
    optionId: text.describe('For dismissal.'),
    optionVersion: text.describe('The `version` of the option that the parent saw.'),
    ...shapeOf(FIELD_NAMES, sentField),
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
    requests: z.array(SavedRequest).nullish(),
    code: text,
    reason: text,
    details: z.looseObject({}).nullish(),
  },
  'Confirmed: with the saved `plan` or `request`. Failed: with `code` and `reason`. `plan` and `requests` are the day as it then stood.',
);
