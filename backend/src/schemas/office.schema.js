import { LANGUAGES } from '@school-pickup/core/languages/index';
import { z } from 'zod';
import { Plan } from './records.schema.js';
import { DateText, TimeText, Weekday } from './values.schema.js';

const Nothing = z.object({});
const id = z.string().max(400);
const texts = z.array(z.string());
const moment = z.iso.datetime();
const school = id.optional().describe('May be left out by an office with one school.');
const inWords = {
  language: z.enum(LANGUAGES).optional(),
  hour12: z.enum(['true', 'false']).optional(),
};
const known = id
  .optional()
  .describe("The last reply's. While it is current, only it and the time come back.");
const unlessKnown = (shape) =>
  z.looseObject({ revision: z.string(), serverTime: moment, ...z.object(shape).partial().shape });
const listOf = (shape) => z.array(z.looseObject(shape));
const AT_SCHOOL = { 404: 'school_unknown' };

const child = {
  childId: z.string(),
  name: z.string(),
  grade: z.string().nullable(),
  homeroom: z.string().nullable(),
};
const account = { accountId: z.string(), email: z.string(), name: z.string().nullable() };
const guardians = listOf({ ...account, signedIn: z.boolean() });
const routine = z.enum(['confirmed', 'unconfirmed', 'none']);

const Entry = Plan.omit({ date: true, isUsual: true, version: true, usual: true, optionLabel: true })
  .extend({
    ...child,
    offered: z.boolean().describe('False when the school no longer has the option, or there is no plan.'),
    leavesAt: TimeText.nullable().describe("The early time, or else the option's or the grade's."),
    changed: z.boolean(),
    requests: listOf({ id: z.string(), kind: z.string() }),
    screening: z.enum(['pending', 'cleared', 'notCleared']).nullable(),
    text: z.looseObject({ plan: z.string(), details: texts, was: z.string().nullable(), alerts: texts }),
  })
  .meta({ id: 'ListEntry', description: "One child's day, and under `text` the same in words." });

/** The entries of CALL_SCHEMAS for the office. Three of its calls are the `parents`' own, for any child. */
export const officeSchemas = (parents) => ({
  officeSchools: {
    summary: "The office's schools",
    input: Nothing,
    reply: z.object({ schools: listOf({ id: z.string(), name: z.string() }) }),
  },
  officeDay: {
    summary: "A day's list. Without a date, today's or the next school day's",
    input: z.object({ school, date: DateText.optional(), revision: known, ...inWords }),
    reply: unlessKnown({
      date: DateText,
      open: z.boolean(),
      dismissalTime: TimeText.nullable(),
      options: listOf({ id: z.string(), label: z.string(), cancelled: z.boolean() }),
      groups: listOf({ optionId: z.string().nullable(), option: z.string(), children: z.array(Entry) }),
      lateArrivals: listOf({ childId: z.string(), arriveTime: TimeText }),
      leaveAndReturns: listOf({ childId: z.string(), leaveTime: TimeText, returnTime: TimeText }),
      printed: listOf({ id: z.string(), printedAt: moment, marks: texts }),
      officeDays: listOf({ date: DateText }),
    }),
    refusals: AT_SCHOOL,
  },
  officeCsv: {
    summary: "A day's list as `school-pickup list --csv` prints it",
    input: z.object({ school, date: DateText }),
    reply: z.object({ csv: z.string() }),
    refusals: AT_SCHOOL,
  },
  officeNotePrinted: {
    summary: 'Record what some sheets said when they were printed',
    input: z.object({
      school,
      date: DateText,
      printedAt: moment.max(30),
      sheets: z.array(z.object({ id, marks: z.array(id) })),
    }),
    reply: Nothing,
    refusals: AT_SCHOOL,
  },
  officeSetHours: {
    summary: "Close a date, move its hours or cancel options. A date alone removes the office's entry",
    input: z.strictObject({
      school,
      date: DateText,
      label: z.string().max(200).optional(),
      closed: z.boolean().optional(),
      startTime: TimeText.optional(),
      dismissalTime: TimeText.optional(),
      cutoffTime: TimeText.optional(),
      cancelledOptions: z.array(id).optional(),
      dryRun: z.boolean().optional().describe('Only say which plans would no longer fit.'),
    }),
    reply: z.object({ misfits: listOf({ childId: z.string(), name: z.string(), code: z.string() }) }),
    refusals: { 400: 'request_invalid, item_invalid', ...AT_SCHOOL },
  },
  officeChild: {
    summary: "A pupil's days ahead, routine, guardians and history",
    input: z.object({ child: id, ...inWords }),
    reply: z.looseObject({
      ...child,
      days: z.array(Entry),
      routine,
      week: listOf({ weekday: Weekday, line: z.string(), alerts: texts }),
      guardians,
      emailAvailable: z.boolean(),
      removedGuardians: listOf(account),
      history: listOf({ kind: z.string(), before: z.string(), after: z.string(), changedAt: moment }),
    }),
    refusals: { 404: 'child_unknown' },
  },
  officeSnapshot: {
    ...parents.snapshot,
    summary: "As /snapshot, for a pupil and their siblings at the office's schools, with no cutoffs",
    input: parents.snapshot.input.extend({ child: id }),
    accepts: parents.snapshot.accepts.extend({ child: id }),
    refusals: { ...parents.snapshot.refusals, 404: 'child_unknown' },
  },
  officeSubmitChanges: {
    ...parents.submitChanges,
    summary: "As POST /changes, for any pupil of the office's schools, with no cutoff",
  },
  officeLookUpChanges: parents.lookUpChanges,
  officeSetAccess: {
    summary: "Remove a guardian's access to a pupil, or give back what the office removed",
    input: z.object({ childId: id, accountId: id, allowed: z.boolean() }),
    reply: Nothing,
    refusals: { 400: 'request_invalid, item_invalid', 404: 'child_unknown' },
  },
  officeRoster: {
    summary: 'The pupils, whether their guardians have signed in, and whether their routines are confirmed',
    input: z.object({ school, revision: known }),
    reply: unlessKnown({
      children: listOf({ ...child, guardians, routine }),
      nextYearWaits: z.boolean(),
      emailAvailable: z.boolean(),
    }),
    refusals: AT_SCHOOL,
  },
  officeUploadRoster: {
    summary: 'Preview a roster spreadsheet, or accept its preview',
    input: z.object({
      school,
      csv: z.string(),
      add: z.boolean().optional(),
      nextYear: z.boolean().optional(),
      sameChildIds: z.array(id).optional(),
      accept: id.optional().describe('A `previewId`. If the preview now differs, nothing is saved.'),
    }),
    reply: z.looseObject({
      applied: z.boolean(),
      previewId: z.string(),
      risks: listOf({ code: z.string(), message: z.string() }),
      sections: listOf({ name: z.string(), title: z.string(), lines: texts }),
    }),
    refusals: { ...AT_SCHOOL, 422: 'roster_invalid' },
  },
  officeSendLinks: {
    summary: 'Email set-password links to guardians, or make letters to print',
    input: z.object({ school, accountIds: z.array(id).max(50), print: z.boolean().optional() }),
    reply: z.object({
      sent: texts,
      failed: listOf({ email: z.string(), code: z.enum(['email_not_sent', 'letter_not_allowed']) }),
      letters: z.string().nullable().describe('A page of HTML.'),
    }),
    refusals: { 404: 'school_unknown, guardian_unknown', 409: 'public_url_missing' },
  },
});
