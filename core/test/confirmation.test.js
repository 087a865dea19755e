import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchOutcomes } from '../src/rules/outcome.js';
import { CONFIRMATIONS } from './support/confirmations.js';

test('a reply is believed only as far as its records bear it out', () => {
  for (const [name, reply, outcome, item] of CONFIRMATIONS) {
    const [{ status, code }] = matchOutcomes([{ key: 'k', ...item }], reply);
    assert.equal(code ?? status, outcome, name);
  }
});
