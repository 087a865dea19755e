import { ALL_CALLS } from '@school-pickup/core/api/calls';
import { PLAN_FIELDS } from '@school-pickup/core/rules/fields';
import { z } from 'zod';
import { officeSchemas } from './office.schema.js';
import {
  Child,
  Item,
  Option,
  Plan,
  Preferences,
  Result,
  Routine,
  SavedRequest,
  School,
  Screening,
  shapeOf,
} from './records.schema.js';
import { SESSION_SCHEMAS } from './session.schema.js';
import { Preview, PreviewBody, Summary, SummaryQuery } from './summary.schema.js';
import { DateText, Weekday } from './values.schema.js';

const Nothing = z.object({});
const listOf = (name, schema) => z.looseObject({ [name]: z.array(schema) });
const text = z.string().nullish();
const PlanValues = z.object(shapeOf(['optionId', ...PLAN_FIELDS], () => text));
const Family = z.looseObject({
  children: z.array(Child),
  schools: z.array(School),
  options: z.array(Option),
});
const Plans = z.looseObject({
  plans: z.array(Plan),
  onClosedDays: z.array(Plan).optional().describe('What was saved for days that have since closed.'),
});
const serverTime = z.iso.datetime({ offset: true });
const SEEN = 'The routine as the parent saw it. If it has changed since, nothing is saved.';
const RoutineEntry = z.object({
  childId: z.string(),
  weekday: z.number(),
  ...PlanValues.shape,
  optionVersion: Item.shape.optionVersion,
  seen: PlanValues.optional().describe(SEEN),
});

const FAMILY_SCHEMAS = {
  snapshot: {
    summary: "All of a family's data in one reply, or only the time when `revision` is current",
    input: z.object({ from: DateText, to: DateText, revision: z.string().optional() }),
    accepts: z.object({ from: text, to: text, revision: text }),
    reply: z.looseObject({
      revision: z.string(),
      serverTime,
      ...Plans.extend({
        family: Family,
        requests: z.array(SavedRequest),
        routines: z.array(Routine),
        screenings: z.array(Screening.pick({ childId: true, date: true, status: true })),
      }).partial().shape,
    }),
    refusals: { 400: 'request_invalid, range_invalid, range_too_long' },
  },
  family: {
    summary: "The account's children, their schools and the schools' options",
    input: Nothing,
    reply: Family.extend({ serverTime }),
  },
  plans: {
    summary: 'A plan for each child and school day in a range',
    input: z.object({ from: DateText, to: DateText }),
    accepts: z.object({ from: text, to: text }),
    reply: Plans,
    refusals: { 400: 'request_invalid, range_invalid, range_too_long' },
  },
  submitChanges: {
    summary: 'Save changes. Each item is confirmed or fails alone',
    input: z.object({ items: z.array(Item) }),
    accepts: z.object({ items: z.array(z.unknown()) }),
    reply: listOf('results', Result),
    refusals: { 413: 'too_many_items, body_too_large' },
  },
  lookUpChanges: {
    summary: 'The outcomes of keys that this account has sent',
    input: z.object({ keys: z.string().describe('Separated by commas.') }),
    reply: listOf('results', Result),
    refusals: { 413: 'too_many_items' },
  },
  previewChanges: {
    summary: "Changes as the editor's Review would show them. Nothing is saved",
    input: PreviewBody,
    accepts: PreviewBody.extend({ items: z.array(z.unknown()) }),
    reply: listOf('previews', Preview),
    refusals: { 413: 'too_many_items, body_too_large' },
  },
  summary: { summary: "The family's plans as finished text", input: SummaryQuery, reply: Summary },
  requests: {
    summary: 'Saved late arrivals and leave-and-returns',
    input: Nothing,
    reply: listOf('requests', SavedRequest),
  },
  removeRequest: {
    summary: 'Remove a saved request',
    input: z.object({ id: z.string() }),
    reply: z.looseObject({ id: z.string(), status: z.literal('removed') }),
    refusals: { 404: 'request_unknown', 409: 'deadline_passed, day_past' },
  },
  routines: {
    summary: 'The usual plan of each child and weekday',
    input: Nothing,
    reply: listOf('routines', Routine),
  },
  saveRoutines: {
    summary: 'Save the weekdays that are sent, all or nothing',
    input: z.object({ routines: z.array(RoutineEntry) }),
    reply: listOf('routines', Routine),
    refusals: {
      404: 'child_unknown',
      409: 'plan_changed',
      413: 'too_many_items, body_too_large',
      422: "a dismissal rule's code",
    },
  },
  confirmRoutines: {
    summary: "Confirm a child's routine: the given weekdays, or all",
    input: z.object({
      childId: z.string(),
      weekdays: z.array(Weekday).optional(),
      seen: z
        .array(PlanValues.extend({ weekday: Weekday }))
        .optional()
        .describe(SEEN),
    }),
    reply: listOf('routines', Routine),
    refusals: { 404: 'child_unknown', 409: 'plan_changed', 422: "a dismissal rule's code" },
  },
  screenings: {
    summary: 'Questions and results for each child whose school asks for them',
    input: Nothing,
    reply: listOf('screenings', Screening),
  },
  submitScreening: {
    summary: "Answer a child's health questions",
    input: z.object({
      childId: z.string(),
      date: DateText.nullish(),
      baseVersion: text.describe(
        'The `version` that the parent saw. If it has changed since, nothing is saved.',
      ),
      answers: z.record(z.string(), z.boolean().nullable()),
    }),
    reply: Screening,
    refusals: {
      404: 'child_unknown',
      409: 'screening_disabled, screening_outdated, screening_changed',
      422: 'answers_missing',
    },
  },
  preferences: { summary: 'Which emails the account gets', input: Nothing, reply: Preferences },
  savePreferences: {
    summary: "Turn confirmations, or notices of others' changes, on or off",
    input: z.object({ emailConfirmations: z.boolean(), emailNotices: z.boolean() }).partial(),
    reply: Preferences,
    refusals: { 409: 'email_unavailable' },
  },
};

/**
 * For each call in core's table: its `input`, its `reply` and the `refusals` of its own. Where `accepts`
 * is given, requests are held only to that, and core's rules judge the rest with a more exact answer.
 */
export const CALL_SCHEMAS = { ...SESSION_SCHEMAS, ...FAMILY_SCHEMAS, ...officeSchemas(FAMILY_SCHEMAS) };

/** The part of an Express request that holds a call's input. */
export const inputPlace = (name) => ({ GET: 'query', DELETE: 'params' })[ALL_CALLS[name].method] ?? 'body';

export const writesNothing = (name) => ALL_CALLS[name].method === 'GET' || name === 'previewChanges';

/** The code for a platform's silence: a write may still have happened. */
export const silenceCode = (name) =>
  writesNothing(name) || name === 'signIn' ? 'platform_unavailable' : 'outcome_unknown';
