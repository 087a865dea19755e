import { readFileSync } from 'node:fs';
import { chooseOption, choiceGroupId, emptyForm, fieldId, setText } from '../../src/editor/form.js';
import { reviewForm } from '../../src/editor/review.js';
import { findChild, findOption, dayId, withNames } from '../../src/family.js';
import { createPlatform } from '../../src/platform/index.js';
import { createMemoryStore } from '../../src/platform/memoryStore.js';
import { TEXT_CALLS } from '../../src/summary/calls.js';

export const fixture = (name) =>
  JSON.parse(readFileSync(new URL(`../fixtures/${name}.json`, import.meta.url)));

export const PARENT = 'parent@example.org';
export const CHILD_AT = { maple: 'c1', lakeside: 'c3' };

/** The example schools on a platform in memory, with what an editor would have loaded from it. */
export function openSchool(nowText = '2027-03-09T14:00:00Z', file = fixture('example-school')) {
  const now = Date.parse(nowText);
  let ids = 0;
  const newId = () => `id${++ids}`;
  const platform = createPlatform({
    store: createMemoryStore(file),
    newId,
    now: () => now,
    furtherReads: TEXT_CALLS,
  });
  const family = withNames(platform.family(PARENT));
  const { plans } = platform.plans(PARENT, { from: '2027-03-01', to: '2027-03-31' });
  const byDay = new Map(plans.map((plan) => [dayId(plan), plan]));
  const context = {
    family,
    now,
    planAt: (day) => byDay.get(dayId(day)) ?? { optionId: null },
    requestsAt: () => [],
    screeningAt: () => undefined,
  };

  /** Chooses an option for a child's group, and types into its fields. */
  function choose(form, childId, optionId, texts = {}) {
    const child = findChild(family, childId);
    const groupId = choiceGroupId(form, child);
    const chosen = chooseOption(form, groupId, findOption(family, child.schoolId, optionId));
    return Object.entries(texts).reduce(
      (next, [field, text]) => setText(next, fieldId(field, groupId), text),
      chosen,
    );
  }

  return {
    ...context,
    context,
    platform,
    choose,
    formFor: (childIds, dates) => emptyForm({ childIds, dates }),
    review: (form) => reviewForm(form, context),
    submit: (items) =>
      platform.submitChanges(PARENT, { items: items.map((item) => ({ key: newId(), ...item })) }).results,
  };
}
