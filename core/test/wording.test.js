import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wordingFor } from '../src/wording/index.js';

const { t } = wordingFor('en');

test("a school's or parent's words stay text, whatever they look like", () => {
  for (const first of ['{{last}}', '$t(plan.none)', '$& $1 $$', '<b>&amp;']) {
    assert.equal(t('list', { first, last: 'Theo' }), `${first} and Theo`);
  }
});

test('a text is filled afresh each time, and a missing value leaves its blank', () => {
  assert.equal(t('field.carNumber.shown', { value: 'AB12' }), 'Car AB12');
  assert.equal(t('field.carNumber.shown', { value: 0 }), 'Car 0');
  assert.equal(t('field.carNumber.shown', {}), 'Car {{value}}');
});
