// Finished text, for screens with no rules of their own: the watch, widgets and voice.
import { LANGUAGES } from '@school-pickup/core/languages/index';
import { z } from 'zod';
import { Item } from './records.schema.js';

const texts = (...names) => Object.fromEntries(names.map((name) => [name, z.string()]));
const listOf = (shape) => z.array(z.looseObject(shape));
const lines = z.array(z.string());
const instant = z.number().describe("Epoch milliseconds on the server's clock.");
const language = z
  .string()
  .optional()
  .describe(`${LANGUAGES.join(' or ')}. Anything else gets English.`);

const Sentence = z
  .looseObject({
    ...texts('topic', 'text'),
    childIds: lines,
    date: z.string().optional(),
    weekday: z.number().optional(),
  })
  .meta({ id: 'Sentence', description: 'A spoken answer about a plan, a routine or a deadline.' });

export const SummaryQuery = z.object({
  language,
  hour12: z.string().optional().describe('"false" for 24-hour times.'),
  rollover: z.string().optional().describe('When the next school day is shown, as HH:mm.'),
  timezone: z.string().optional().describe("The device's IANA zone."),
});

export const Summary = z
  .looseObject({
    format: z.number(),
    ...texts('language', 'notSaved'),
    fetchedAt: instant,
    entries: listOf({
      from: instant,
      ...texts('date', 'dateText', 'status', 'spokenStatus', 'message', 'link'),
      stale: z.boolean(),
      children: listOf({
        ...texts('id', 'name', 'title', 'time', 'warning', 'deadline', 'link', 'changeLink'),
        details: lines,
        requests: lines,
        alerts: lines.optional().describe('What was saved and no longer fits, as sentences.'),
      }),
      sentences: z.array(Sentence),
    }),
    sentences: z.array(Sentence),
    children: listOf(texts('id', 'name', 'schoolId')),
    schools: listOf({ ...texts('id', 'name', 'callLink'), options: listOf(texts('id', 'label')) }),
  })
  .meta({ id: 'Summary', description: 'Each entry is true from its `from` until the next one.' });

const Draft = Item.omit({ key: true })
  .extend({
    refusal: z.looseObject({ code: z.string() }).nullish().describe('A failed result, to be put into words.'),
  })
  .meta({ id: 'Draft', description: 'An item with no key, whose times and car number are as typed.' });

export const PreviewBody = z.object({ items: z.array(Draft), language, hour12: z.boolean().optional() });

export const Preview = z
  .looseObject({
    heading: lines,
    before: lines,
    after: lines,
    problems: lines,
    refusal: z.string(),
    choices: z.looseObject({
      dates: listOf(texts('id', 'label')),
      kinds: listOf(texts('id', 'label')),
      options: listOf({ ...texts('id', 'version', 'label', 'hint'), available: z.boolean() }),
      fields: listOf(texts('id', 'label')),
    }),
    item: Item.omit({ key: true })
      .loose()
      .nullable()
      .describe('Ready to send but for its key; null while there are problems.'),
    expected: z
      .looseObject({ record: z.enum(['plan', 'request']), values: z.record(z.string(), z.string()) })
      .nullable()
      .describe('What a confirmed result has to hold to be believed.'),
  })
  .meta({ id: 'Preview' });
