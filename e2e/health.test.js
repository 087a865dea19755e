import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApp } from './support/app.js';
import { answerScreening, auditInBothLanguages, loseReplies } from './support/screens.js';
import { COPARENT, PARENT, button, sees, storedText, text } from './support/steps.js';

const path = '/parent/health';
const submit = (page) => button(page, /^(Submit answers|Enviar)/).click();
const statusAt = async (backend) => (await (await backend.signIn(PARENT))('screenings')).screenings[0].status;

test("every question needs an answer, and the result is the school's", async (t) => {
  const { page, backend } = await openApp(t, { path });
  await submit(page);
  await sees(page, 'Answer this question.');
  assert.equal(await statusAt(backend), 'pending');

  await answerScreening(page, 'No', 'Yes');
  await submit(page);
  await sees(page, 'Zoë is cleared for school on this day.');

  await button(page, /^Change answers/).click();
  await answerScreening(page, 'Yes', 'Yes');
  await loseReplies(page, 'POST', '**/api/health-screening');
  await submit(page);
  await sees(page, 'Not cleared');
  assert.equal(await statusAt(backend), 'notCleared');
  assert.doesNotMatch(await storedText(page), /Fever|answers/);
});

test('answers outlast a lost connection and a try at leaving, but not the day', async (t) => {
  const { page, context, backend } = await openApp(t, { path });
  await answerScreening(page, 'No', 'Yes');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await context.setOffline(true);
  await sees(page, "You're offline");
  assert.equal(await button(page, /^Submit answers/).isDisabled(), true);
  await context.setOffline(false);

  backend.setNow('2027-03-10T14:00:00Z');
  await submit(page);
  await sees(page, /That school day is over/);
  await sees(page, 'Wednesday, March 10, 2027');
  assert.equal(await page.getByRole('radio', { checked: true }).count(), 0);
});

test('questions that fail to load can be tried again', async (t) => {
  const { page } = await openApp(t);
  // A refresh that ended would fetch the questions again by itself.
  await page.route('**/api/snapshot*', () => {});
  await page.route('**/api/health-screening', (route) => route.abort());
  await button(page, 'Health screening').click();
  await sees(page, "The questions couldn't be loaded");
  await page.unroute('**/api/health-screening');
  await button(page, 'Try again').click();
  await sees(page, 'Fever in the last 24 hours?');
});

test('a family whose schools do not screen is asked nothing', async (t) => {
  const { page } = await openApp(t, { email: COPARENT, path });
  await sees(page, 'No health screening');
  assert.equal(await text(page, 'Fever').count(), 0);
});

test('Health Screening passes the audit', (t) =>
  auditInBothLanguages(t, async (page, check) => {
    await page.goto(path);
    await submit(page);
    await check('Answer this question.', 'Responde esta pregunta.');
    await answerScreening(page, 'No', 'No');
    await submit(page);
    await check('Not cleared', 'No puede asistir');
  }));
