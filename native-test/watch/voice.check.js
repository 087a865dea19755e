// Siri's Swift must give the very sentences and links that the app's own tests follow.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { appLink, changePath, routinePath } from '@school-pickup/core/links';
import { answer } from '@school-pickup/core/summary/read';
import { busyFamily } from '../../core/test/support/busyFamily.js';
import { OLD_SUMMARY, startWatch } from './harness.js';

const LINKS = JSON.parse(readFileSync(new URL('../support/voiceLinks.json', import.meta.url)));
const QUESTIONS = [
  { topic: 'plan', childId: 'c1' },
  { topic: 'plan', childId: 'c3', date: '2027-03-13' },
  { topic: 'plan' },
  { topic: 'plan', date: '2027-06-01' },
  ...['2027-03-05', '2027-03-08', '2027-03-09', '2027-03-26', '2027-05-14'].flatMap((date) => [
    { topic: 'plan', date },
    { topic: 'deadline', childId: 'c2', date },
  ]),
  { topic: 'deadline' },
  { topic: 'deadline', childId: 'c3' },
  { topic: 'routine', childId: 'c2' },
  { topic: 'routine', childId: 'c2', weekday: 3 },
];

/** Siri's logic over the summary that the phone has saved. */
async function startSiri(t, summary) {
  const { folder, tap } = await startWatch(t, { signedIn: false });
  const file = join(folder, 'summary.json');
  writeFileSync(file, JSON.stringify(summary));
  return (action, values) => tap(action, { ...values, file });
}

test('a summary saved by 0.1.0 is still spoken', async (t) => {
  const tap = await startSiri(t, OLD_SUMMARY);
  const ask = async (date) => (await tap('answer', { topic: 'plan', date, now: OLD_SUMMARY.fetchedAt })).text;
  assert.match(await ask('2027-03-10'), /^Zoë, Wednesday, March 10: Bus 7/);
  assert.match(await ask('2027-05-14'), /^Nothing is saved/);
});

for (const language of ['en', 'es']) {
  test(`reading intents speak core's sentences (${language})`, async (t) => {
    const { summary } = busyFamily(language);
    const tap = await startSiri(t, summary);
    for (const hours of [0, 1, 6, 10, 50, 200]) {
      const now = summary.fetchedAt + hours * 3_600_000;
      for (const question of QUESTIONS) {
        assert.equal(
          (await tap('answer', { ...question, now })).text,
          answer(summary, now, question).join(' '),
        );
      }
    }
  });
}

test("opening intents build core's links", async (t) => {
  const tap = await startSiri(t, busyFamily().summary);
  for (const [name, values] of Object.entries(LINKS)) {
    const path = name === 'routine' ? routinePath(values) : changePath({ ...values, review: true });
    const { text } = await tap(values.kind ? 'change' : name, {
      ...values,
      texts: Object.entries(values.texts ?? {}),
    });
    assert.equal(text, appLink(path));
  }
  assert.equal((await tap('callLink', { childId: 'c1' })).text, 'tel:+12125550142');
  assert.equal((await tap('callLink', { childId: 'c3' })).text, '');
});

test('a spoken day is the one on the device, and a spoken option must be exact', async (t) => {
  const { tap } = await startWatch(t, { signedIn: false });
  const evening = { now: Date.parse('2027-03-10T03:00Z'), zone: 'America/Los_Angeles' };
  assert.equal((await tap('day', evening)).text, '2027-03-09');
  const match = async (said, ...names) => (await tap('match', { said, names })).text;
  assert.equal(await match('zoe', 'Ana', 'Zoë'), 'Zoë');
  assert.equal(await match('Bus 1', 'Bus 12', 'Car line'), 'Bus 12|Car line');
  assert.equal(await match('Bus 1', 'Bus 12'), '');
});
