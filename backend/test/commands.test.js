import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { shownDate } from '@school-pickup/core/calendar/schoolDays';
import { sectionsOf } from '@school-pickup/core/office/sections';
import { SAMPLE_SIGN_IN } from '@school-pickup/core/sample/schoolFile';
import { databasePath } from '../src/db/database.js';
import { prepareDemo } from '../src/services/demo.service.js';
import { DEMO_OFFICE } from '../src/services/demoSchools.js';
import { EXAMPLE_PATH, apiClient, runCli, signInWith } from './support/backend.js';
import { startProcess } from './support/command.js';
import { districtFile } from './support/district.js';
import { PARENT, TODAY, dismissal, submit, verdicts } from './support/items.js';
import { backendFor, folderFor } from './support/platforms.js';
import { readSettings } from '../src/config/settings.js';
import { startServer } from '../src/server.js';

const signInToDemo = (url) =>
  signInWith(apiClient({ baseURL: `${url}/api` }), SAMPLE_SIGN_IN.email, SAMPLE_SIGN_IN.password);

describe('the command', { concurrency: 3 }, () => {
  it('import reports what it loaded, and a problemy file creates nothing', async (t) => {
    const folder = folderFor(t);
    writeFileSync(join(folder, 'bad.json'), '{"schools": []}');
    await assert.rejects(runCli(folder, ['import', 'bad.json']), {
      code: 1,
      stderr: /1 problem[^]*schools: is empty/,
    });
    await assert.rejects(runCli(folder, ['import', 'absent.json']), {
      code: 1,
      stderr: /^ENOENT.*absent.json'\n$/,
    });
    await assert.rejects(runCli(folder, ['list', TODAY]), { code: 1, stderr: /There is no database/ });
    assert.deepEqual(readdirSync(folder), ['bad.json']);
    const { stdout, stderr } = await runCli(folder, ['import', EXAMPLE_PATH]);
    assert.match(
      stdout,
      /Kofi \(c4\), neighbour@example.org\nImported 2 schools, 4 children and 4 accounts.\n$/,
    );
    assert.equal(stderr, '');
    assert.equal(statSync(databasePath(folder)).mode & 0o077, 0);
  });

  it('import shows progress on a large file', async (t) => {
    const folder = folderFor(t);
    writeFileSync(join(folder, 'large.json'), JSON.stringify(districtFile({ children: 400, perFamily: 2 })));
    assert.match((await runCli(folder, ['import', 'large.json'])).stderr, /100 of 200[^]*200 of 200/);
  });

  it('reset-password ends sessions and outlives an import', async (t) => {
    const backend = await backendFor(t);
    const parent = await backend.signIn(PARENT);
    const [, password] = /New password: (\S+)/.exec(
      await backend.cli('reset-password', ' Parent@example.org'),
    );
    assert.equal((await parent('family')).code, 'session_expired');
    await backend.cli('import', EXAMPLE_PATH);
    await assert.rejects(backend.signIn(PARENT), /wrong_credentials/);
    await backend.signIn(PARENT, password);
    await assert.rejects(backend.cli('reset-password', 'nobody@example.org'), { stderr: /no account/ });
  });

  it('backup copies a database that is being written, and overwrites nothing', async (t) => {
    const [backend, restored] = [await backendFor(t), folderFor(t)];
    const parent = await backend.signIn(PARENT);
    await submit(parent, dismissal({ carNumber: 'BEFORE' }));
    let copying = true;
    const backup = backend.cli('backup', 'copy.db').finally(() => (copying = false));
    while (copying) assert.deepEqual(await verdicts(parent, dismissal({ childId: 'c2' })), ['confirmed']);
    await backup;
    copyFileSync(join(backend.dataDir, 'copy.db'), databasePath(restored));
    assert.match((await runCli(restored, ['list', TODAY])).stdout, /Ana.*BEFORE/);
    await assert.rejects(backend.cli('backup', 'copy.db'), { stderr: /already exists/ });
  });

  it('demo keeps to a folder of its own, which serve and import refuse', async (t) => {
    const folder = folderFor(t);
    writeFileSync(join(folder, 'school.json'), JSON.stringify(districtFile({ children: 1, perFamily: 1 })));
    await runCli(folder, ['import', 'school.json']);
    const [demo, real] = [
      await startProcess(['demo'], { DATA_DIR: folder }),
      await startProcess(['serve'], { DATA_DIR: folder }),
    ];
    t.after(() => Promise.all([demo.stop(), real.stop()]));
    await signInToDemo(demo.url);
    await assert.rejects(signInToDemo(real.url), /wrong_credentials/);
    assert.ok([SAMPLE_SIGN_IN, DEMO_OFFICE].every(({ password }) => demo.output().includes(password)));
    const send = apiClient({ baseURL: `${demo.url}/api` });
    const { token } = (await send('officeSignIn', DEMO_OFFICE)).data;
    const { everyone, changes } = sectionsOf((await send('officeDay', { school: 'maple' }, token)).data);
    assert.deepEqual([everyone.length, changes.length], [110, 6]);
    await assert.rejects(runCli(folder, ['serve'], { PORT: new URL(real.url).port }), {
      stderr: /already in use/,
    });
    assert.deepEqual([await demo.stop('SIGINT'), await real.stop('SIGTERM')], [0, 0]);
    assert.deepEqual(readdirSync(folder), ['demo', 'school-pickup.db', 'school.json']);

    assert.match((await runCli(folder, ['list', TODAY, '--demo'])).stdout, /Maple Street/);
    for (const args of [['serve'], ['import', EXAMPLE_PATH]]) {
      await assert.rejects(runCli(join(folder, 'demo'), args), { stderr: /holds the demo's data/ });
    }
  });

  it('demo works again on any later date, whatever became of its password', async (t) => {
    for (const settings of demoRuns(folderFor(t))) {
      await prepareDemo(settings);
      const server = await startServer(settings);
      try {
        const parent = await signInToDemo(server.url);
        const date = shownDate(await parent('family'), settings.now() + 86_400_000);
        assert.deepEqual(await verdicts(parent, dismissal({ date })), ['confirmed']);
        await parent('changePassword', {
          currentPassword: SAMPLE_SIGN_IN.password,
          newPassword: 'forgotten',
        });
      } finally {
        await server.close();
      }
    }
  });

  it('a bad setting is named', () => {
    for (const [name, value] of [
      ['PORT', 'eighty'],
      ['PLATFORM_URL', 'platform.example.org'],
      ['PLATFORM_URL', 'http://127.0.0.1.example.org/api'],
      ['SMTP_URL', 'mail.example.org'],
      ['CORS_ORIGINS', '*'],
      ['TRUST_PROXY', 'true'],
    ]) {
      assert.throws(() => readSettings({ [name]: value }), { message: new RegExp(`^${name} must`) });
    }
    const { port, host, platformUrl } = readSettings({ PORT: '', PLATFORM_URL: '' });
    assert.deepEqual([port, host, platformUrl], [3000, '127.0.0.1', undefined]);
  });
});

const demoRuns = (dataDir) =>
  ['2027-03-09T14:00:00Z', '2027-07-31T23:59:00Z', '2031-12-25T03:00:00Z'].map((iso) => ({
    ...readSettings({ DATA_DIR: dataDir, PORT: '0', BCRYPT_COST: '4' }),
    now: () => Date.parse(iso),
    log() {},
  }));
