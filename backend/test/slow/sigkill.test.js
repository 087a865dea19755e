import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { dayId } from '@school-pickup/core/family';
import { chunks } from '@school-pickup/core/lists';
import { withDatabase } from '../../src/db/database.js';
import { apiClient, runCli, signInWith } from '../support/backend.js';
import { startProcess } from '../support/command.js';
import { DISTRICT_PASSWORD, districtDays, districtFile } from '../support/district.js';
import { dismissal, late, submit } from '../support/items.js';
import { folderFor } from '../support/platforms.js';

const KILLS = 20;
const STREAMS = 8;

test(`killed ${KILLS} times in a stream of changes, it keeps each confirmed one exactly once`, async (t) => {
  const dataDir = folderFor(t);
  const file = districtFile({ children: 20, perFamily: 20 });
  writeFileSync(join(dataDir, 'school.json'), JSON.stringify(file));
  await runCli(dataDir, ['import', 'school.json']);
  const dates = districtDays(file).ahead;
  const freeDays = dates.flatMap((date) => file.children.map(({ id }) => ({ childId: id, date })));

  let server, token;
  t.after(() => server.stop());
  const send = (...args) => apiClient({ baseURL: `${server.url}/api` })(...args);
  const call = async (name, input) => (await send(name, input, token)).data;
  const confirmed = [];
  const unanswered = [];
  let everUnanswered = 0;

  async function record(items) {
    const results = await submit(call, ...items);
    assert.deepEqual(
      results.map(({ status }) => status),
      ['confirmed', 'confirmed'],
    );
    confirmed.push(...results);
  }

  async function stream(killAt) {
    for (;;) {
      const day = freeDays.pop();
      const baseVersion = versions.get(dayId(day));
      const items = [dismissal({ ...day, baseVersion, carNumber: `N${freeDays.length}` }), late(day)];
      try {
        await record(items);
      } catch (error) {
        if (!error.isAxiosError) throw error;
        return unanswered.push(items);
      }
      if (confirmed.length >= killAt) server.stop('SIGKILL');
    }
  }

  /** Starts again, then does what the app does: sends what got no answer with the same keys. */
  async function recover() {
    server = await startProcess(['serve'], { DATA_DIR: dataDir });
    token ??= (await signInWith(send, file.accounts[0].email, DISTRICT_PASSWORD)).token;
    everUnanswered += unanswered.length;
    // A second write of a change would fail on its base version, and a second request would have a new id.
    for (const items of unanswered.splice(0)) await record(items);
  }

  await recover();
  const usual = (await call('plans', { from: dates[0], to: dates.at(-1) })).plans;
  const versions = new Map(usual.map((plan) => [dayId(plan), plan.version]));
  for (let kill = 0; kill < KILLS; kill++) {
    const killAt = confirmed.length + 10 + kill * 3;
    await Promise.all(Array.from({ length: STREAMS }, () => stream(killAt)));
    assert.equal(await server.stop('SIGKILL'), null);
    await recover();
  }
  assert.equal(everUnanswered, KILLS * STREAMS);

  const byDay = (records) => records.filter(Boolean).sort((a, b) => dayId(a).localeCompare(dayId(b)));
  const { plans } = await call('plans', { from: dates[0], to: dates.at(-1) });
  // A day's late arrival was its last write, so that result has the plan's present version.
  assert.deepEqual(
    byDay(plans.filter(({ isUsual }) => !isUsual)),
    byDay(confirmed.map(({ plan, request }) => request && plan)),
  );
  assert.deepEqual(byDay((await call('requests')).requests), byDay(confirmed.map(({ request }) => request)));
  for (const results of chunks(confirmed, 100)) {
    assert.deepEqual(await call('lookUpChanges', { keys: results.map(({ key }) => key).join() }), {
      results,
    });
  }
  assert.equal(await withDatabase(dataDir, {}, (db) => db.pragma('integrity_check', { simple: true })), 'ok');
});
