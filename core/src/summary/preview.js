// One child's change on one date, put through the Change Editor's own review and given as finished text.
import { isDate } from '../calendar/dates.js';
import { choiceScope, emptyForm, fieldId, scopeOf, setText } from '../editor/form.js';
import { reviewForm } from '../editor/review.js';
import { findChild, findOption } from '../family.js';
import { TEXT_READERS, TIME_CHECKS, isRequestKind } from '../rules/item.js';
import { optionVersion } from '../rules/option.js';
import { COMPARED_FIELDS } from '../rules/outcome.js';
import { isReplacedBy } from '../rules/requests.js';
import { describeItem, describePlan, describeRequest } from '../wording/describe.js';
import { capitalised } from '../wording/index.js';
import { PREVIEW_KINDS, choicesFor } from './choices.js';

const TYPED_FIELDS = Object.keys({ ...TIME_CHECKS, ...TEXT_READERS });

const linesOf = ({ title, details }) => [title, ...details.map(({ text }) => text)];

function malformed(family, draft) {
  if (!isDate(draft.date)) return { code: 'item_invalid', name: 'date' };
  if (!PREVIEW_KINDS.includes(draft.kind)) return { code: 'item_invalid', name: 'kind' };
  if (!findChild(family, draft.childId)) return { code: 'child_unknown' };
  return TYPED_FIELDS.some((field) => typeof (draft[field] ?? '') !== 'string') && { code: 'value_not_text' };
}

function formOf(family, draft) {
  const { childId, date, kind, optionId } = draft;
  const child = findChild(family, childId);
  const option = findOption(family, child.schoolId, optionId);
  const form = emptyForm({ kind, childIds: [childId], dates: [date] });
  const choice = { optionId, optionVersion: draft.optionVersion ?? (option && optionVersion(option)) };
  return TYPED_FIELDS.reduce(
    (filled, field) =>
      setText(filled, fieldId(field, scopeOf(form, field, { child, date })), draft[field] ?? ''),
    { ...form, choices: { [choiceScope(form, child)]: choice } },
  );
}

/** The record that a confirmed result must hold, value for value, to be believed. */
function expectedRecord(item) {
  const request = isRequestKind(item.kind);
  const fields = ['childId', 'date', ...(request ? ['kind'] : []), ...COMPARED_FIELDS];
  return {
    record: request ? 'request' : 'plan',
    values: Object.fromEntries(fields.map((field) => [field, item[field] ?? ''])),
  };
}

function refusalText(wording, refusal) {
  try {
    return wording.problem({ ...refusal.details, code: refusal.code });
  } catch {
    // The details are the caller's, and can be of any shape.
    return wording.problem({ code: 'refused' });
  }
}

function reviewText({ wording, family, requestsAt }, row) {
  const option = findOption(family, row.school.id, row.before?.optionId);
  const replaced = requestsAt(row)
    .filter((request) => isReplacedBy(request, row.item))
    .map((request) => wording.t('summary.replaces', { request: describeRequest(wording, request).title }));
  const chosen = row.option || isRequestKind(row.item.kind);
  return {
    heading: [row.child.firstName, row.school.name, capitalised(wording.date(row.date, 'full'))],
    before: linesOf(describePlan(wording, { plan: row.before, option, day: row.day })),
    after: chosen ? [...linesOf(describeItem(wording, row)), ...replaced] : [],
  };
}

/**
 * `draft` is an item whose fields are as typed. `item` is given, ready but for its key, only when there
 * are no `problems`. A failed result sent along as `draft.refusal` comes back as a sentence.
 */
export function previewChange(source, draft) {
  const { wording, family } = source;
  const preview = {
    heading: [],
    before: [],
    after: [],
    choices: { dates: [], kinds: [], options: [], fields: [] },
    refusal: draft.refusal ? refusalText(wording, draft.refusal) : '',
    item: null,
    expected: null,
  };
  const problem = malformed(family, draft);
  if (problem) return { ...preview, problems: [wording.problem(problem)] };

  const { rows, issues } = reviewForm(formOf(family, draft), source);
  const [row] = rows;
  return {
    ...preview,
    ...reviewText(source, row),
    choices: choicesFor(source, row),
    problems: issues.map((issue) => wording.problem(issue.problem)),
    ...(!issues.length && { item: row.item, expected: expectedRecord(row.item) }),
  };
}
