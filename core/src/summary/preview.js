// One child's change on one date, put through the Change Editor's own review and given as finished text.
import { isDate } from '../calendar/dates.js';
import { choiceGroupId, emptyForm, fieldId, groupIdOf, setText } from '../editor/form.js';
import { reviewForm } from '../editor/review.js';
import { findChild, findOption } from '../family.js';
import { findContradiction } from '../review/contradictions.js';
import { FIELD_NAMES } from '../rules/fields.js';
import { isRequestKind } from '../rules/item.js';
import { COMPARED_FIELDS } from '../rules/outcome.js';
import { isReplacedBy } from '../rules/requests.js';
import { describeAlert, describeChange, describePlan, describeRequest } from '../wording/describe.js';
import { capitalised } from '../wording/index.js';
import { PREVIEW_KINDS, choicesFor } from './choices.js';

const linesOf = ({ title, details }) => [title, ...details.map(({ text }) => text)];

const asWarning = (sentence) => `⚠ ${sentence}`;

function malformed(family, draft) {
  if (!isDate(draft.date)) return { code: 'item_invalid', name: 'date' };
  if (!PREVIEW_KINDS.includes(draft.kind)) return { code: 'item_invalid', name: 'kind' };
  if (!findChild(family, draft.childId)) return { code: 'child_unknown' };
  return FIELD_NAMES.some((field) => typeof (draft[field] ?? '') !== 'string') && { code: 'value_not_text' };
}

function formOf(family, draft) {
  const { childId, date, kind, optionId } = draft;
  const child = findChild(family, childId);
  const option = findOption(family, child.schoolId, optionId);
  const form = emptyForm({ kind, childIds: [childId], dates: [date] });
  const choice = { optionId, optionVersion: draft.optionVersion ?? option?.version };
  return FIELD_NAMES.reduce(
    (filled, field) =>
      setText(filled, fieldId(field, groupIdOf(form, field, { child, date })), draft[field] ?? ''),
    { ...form, choices: { [choiceGroupId(form, child)]: choice } },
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

function reviewText({ wording, family }, change) {
  const alerts = change.alerts.map((alert) => describeAlert(wording, alert, change));
  const contradiction = change.plan && findContradiction([change], family);
  const clashes = (contradiction?.clashes ?? []).map(({ request, problem }) =>
    wording.t('plan.about', {
      about: describeRequest(wording, request).title,
      sentence: wording.problem(problem),
    }),
  );
  const replaced = change.requests
    .filter((request) => isReplacedBy(request, change.item))
    .map((request) => wording.t('summary.replaces', { request: describeRequest(wording, request).title }));
  const chosen = change.chosen || isRequestKind(change.item.kind);
  return {
    heading: [change.child.name, change.school.name, capitalised(wording.date(change.date, 'full'))],
    before: [...linesOf(describePlan(wording, change)), ...alerts.map(asWarning)],
    after: chosen
      ? [...linesOf(describeChange(wording, change)), ...replaced, ...clashes.map(asWarning)]
      : [],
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

  const { changes, errors } = reviewForm(formOf(family, draft), source);
  const [change] = changes;
  return {
    ...preview,
    ...reviewText(source, change),
    choices: choicesFor(source, change),
    problems: errors.map((error) => wording.problem(error.problem)),
    ...(!errors.length && { item: change.item, expected: expectedRecord(change.item) }),
  };
}
