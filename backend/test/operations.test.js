import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  copyFileSync,
  existsSync,
  openSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { KEPT_BACKUPS, keepBackup } from '../src/db/backups.js';
import { databasePath, withDatabase } from '../src/db/database.js';
import { MIGRATIONS } from '../src/db/migrations.js';
import {
  CLI,
  EXAMPLE_PATH,
  apiClient,
  commandEnv,
  exampleSchool,
  runCli,
  signInWith,
} from './support/backend.js';
import { startProcess } from './support/command.js';
import { DISTRICT_PASSWORD, districtDays, districtFile } from './support/district.js';
import { PARENT, TODAY, dismissal, planOf, verdicts } from './support/items.js';
import { backendFor, folderFor } from './support/platforms.js';

const ON_LINUX = { skip: !existsSync('/dev/full') };

/** A data folder with a school of 450, and a `date` that is open on the real clock. */
async function schoolFolder(t) {
  const [folder, file] = [folderFor(t), districtFile({ children: 450, perFamily: 2 })];
  writeFileSync(join(folder, 'school.json'), JSON.stringify(file));
  await runCli(folder, ['import', 'school.json']);
  return { folder, date: districtDays(file).ahead[0], cli: (...args) => runCli(folder, args) };
}

const signInAt = (url) =>
  signInWith(apiClient({ baseURL: `${url}/api` }), 'parent0@example.org', DISTRICT_PASSWORD);

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

describe('operations', { concurrency: 3 }, () => {
  it("a backup copied over a killed server's database is refused, and restore puts it right", async (t) => {
    const { folder, date, cli } = await schoolFolder(t);
    const server = await startProcess(['serve'], { DATA_DIR: folder });
    t.after(() => server.stop());
    const parent = await signInAt(server.url);
    await verdicts(parent, dismissal({ date, carNumber: 'BEFORE' }));
    await cli('backup', 'copy.db');
    await verdicts(parent, dismissal({ date, carNumber: 'AFTER' }));
    await assert.rejects(cli('restore', 'copy.db'), { code: 1, stderr: /Stop the server/ });
    await server.stop('SIGKILL');

    copyFileSync(join(folder, 'copy.db'), databasePath(folder));
    for (const args of [['list', date], ['serve']]) {
      await assert.rejects(cli(...args), { code: 1, stderr: /copied over.*school-pickup restore/ });
    }
    await cli('restore', 'copy.db');
    assert.match((await cli('list', date)).stdout, /Child 1 .*BEFORE/);
    assert.equal(statSync(databasePath(folder)).mode & 0o077, 0);
  });

  it('restore keeps the database that it replaces, so it can be undone', async (t) => {
    const { folder, date, cli } = await schoolFolder(t);
    await cli('backup', 'copy.db');
    const server = await startProcess(['serve'], { DATA_DIR: folder });
    await verdicts(await signInAt(server.url), dismissal({ date, carNumber: 'AFTER' }));
    await server.stop('SIGKILL');
    const [, replaced] = /is now (.+)/.exec((await cli('restore', 'copy.db')).stdout);
    assert.doesNotMatch((await cli('list', date)).stdout, /AFTER/);
    await cli('restore', replaced);
    assert.match((await cli('list', date)).stdout, /AFTER/);
  });

  it('after a restore, an app never takes a different change for the one that it has', async (t) => {
    const { folder, date, cli } = await schoolFolder(t);
    await cli('backup', 'copy.db');
    let revision;
    for (const carNumber of ['LOST', 'NEW']) {
      const server = await startProcess(['serve'], { DATA_DIR: folder });
      t.after(() => server.stop());
      const parent = await signInAt(server.url);
      await verdicts(parent, dismissal({ childId: 'c0', date, carNumber }));
      const snapshot = await parent('snapshot', { from: date, to: date, revision });
      assert.equal(snapshot.plans?.[0].carNumber, carNumber);
      ({ revision } = snapshot);
      await server.stop();
      await cli('restore', 'copy.db');
    }
  });

  it('a damaged file is neither restored nor used, and a good backup replaces it', async (t) => {
    const { folder, date, cli } = await schoolFolder(t);
    await cli('backup', 'copy.db');
    const whole = readFileSync(databasePath(folder));
    for (const bytes of [
      whole.subarray(0, whole.length / 2),
      Buffer.from(whole).fill(0, whole.length / 2, whole.length / 2 + 8192),
      Buffer.from('{"schools": []}'),
      Buffer.alloc(0),
    ]) {
      writeFileSync(join(folder, 'bad.db'), bytes);
      writeFileSync(databasePath(folder), whole);
      await assert.rejects(cli('restore', 'bad.db'), {
        code: 1,
        stderr: /^bad.db .*Nothing was changed.\n$/,
      });
      assert.ok(readFileSync(databasePath(folder)).equals(whole));
      writeFileSync(databasePath(folder), bytes);
      await assert.rejects(cli('list', date), { code: 1, stderr: /is (damaged|empty).*restore FILE/ });
    }
    await cli('restore', 'copy.db');
    assert.match((await cli('list', date)).stdout, /Child 449/);
  });

  it('an upgrade is backed up in the old format, and imports do not push that backup out', async (t) => {
    const folder = folderFor(t);
    const old = new Database(databasePath(folder)).exec(`${MIGRATIONS[0]} PRAGMA user_version = 1`);
    old.prepare("INSERT INTO schools VALUES ('maple', ?)").run(JSON.stringify(exampleSchool().schools[0]));
    old.close();
    const made = await withDatabase(folder, {}, (db) =>
      Array.from({ length: KEPT_BACKUPS + 2 }, () => keepBackup(db, 'import')),
    );
    const [first, ...rest] = readdirSync(join(folder, 'backups')).map((name) =>
      join(folder, 'backups', name),
    );
    assert.deepEqual(rest, [...new Set(made)].slice(-KEPT_BACKUPS));
    assert.match(first, /before-upgrade\.db$/);
    const backup = new Database(first);
    assert.equal(backup.pragma('user_version', { simple: true }), 1);
    backup.close();
    assert.match((await runCli(folder, ['restore', first])).stdout, /^Restored/);
  });

  it('a backup that fails leaves no file behind', ON_LINUX, async (t) => {
    const { folder, cli } = await schoolFolder(t);
    const target = folderFor(t);
    const command = [process.execPath, CLI, 'backup', join(target, 'copy.db')];
    const withSmallFiles = promisify(execFile)('sh', ['-c', 'ulimit -f 200 && exec "$@"', 'sh', ...command], {
      env: commandEnv({ DATA_DIR: folder }),
    });
    await assert.rejects(withSmallFiles, { code: 1, stderr: /^No backup could be written/ });
    await assert.rejects(cli('backup', join(target, 'absent/copy.db')), { stderr: /there is no folder/ });
    assert.deepEqual(readdirSync(target), []);
  });

  it('serve refuses a folder with no school, and creates nothing', async (t) => {
    const folder = folderFor(t);
    await assert.rejects(runCli(folder, ['serve']), { code: 1, stderr: /no database.*DATA_DIR/ });
    assert.deepEqual(readdirSync(folder), []);
    await withDatabase(folder, { create: true }, () => {});
    await assert.rejects(runCli(folder, ['serve']), { code: 1, stderr: /No school has been imported/ });
  });

  it('commands for the local database refuse under PLATFORM_URL', async (t) => {
    const { dataDir, url } = await backendFor(t);
    for (const args of [
      ['list', TODAY],
      ['reset-password', PARENT],
      ['import', EXAMPLE_PATH],
      ['backup', 'copy.db'],
      ['restore', 'copy.db'],
    ]) {
      await assert.rejects(runCli(dataDir, args, { PLATFORM_URL: `${url}/api` }), {
        code: 1,
        stdout: '',
        stderr: /PLATFORM_URL is set/,
      });
    }
  });

  it('a full log disk does not end the server, but fails a list', ON_LINUX, async (t) => {
    const { folder, date } = await schoolFolder(t);
    const [PORT, full] = [await freePort(), openSync('/dev/full', 'w')];
    t.after(() => closeSync(full));
    const start = (...args) =>
      spawn(process.execPath, [CLI, ...args], {
        env: commandEnv({ DATA_DIR: folder, PORT }),
        stdio: ['ignore', full, 'pipe'],
      });
    const server = start('serve');
    try {
      assert.match(String(await once(server.stderr, 'data')), /ENOSPC/);
      const parent = await signInAt(`http://127.0.0.1:${PORT}`);
      assert.deepEqual(await verdicts(parent, dismissal({ date })), ['confirmed']);
      assert.equal((await once(start('list', date), 'exit'))[0], 1);
    } finally {
      if (server.kill()) await once(server, 'exit');
    }
  });

  it('/health fails while nothing can be written, and recovers', async (t) => {
    const backend = await backendFor(t);
    const health = async () => (await fetch(`${backend.url}/api/health`)).status;
    const alter = (sql) => withDatabase(backend.dataDir, {}, (db) => db.exec(sql));
    await alter("CREATE TRIGGER noRoom BEFORE INSERT ON meta BEGIN SELECT RAISE(ROLLBACK, 'full'); END");
    assert.equal(await health(), 503);
    await alter('DROP TRIGGER noRoom');
    backend.setNow('2027-03-09T15:00:00Z');
    assert.equal(await health(), 200);
  });

  it('reads go on, and a change waits, while an import holds the lock', async (t) => {
    const backend = await backendFor(t);
    const [parent, neighbour] = [await backend.signIn(PARENT), await backend.signIn('neighbour@example.org')];
    await withDatabase(backend.dataDir, {}, async (db) => {
      db.exec('BEGIN IMMEDIATE');
      const sending = verdicts(parent, dismissal());
      for (let read = 0; read < 3; read++) assert.equal((await planOf(neighbour, 'c4')).isUsual, true);
      db.exec('COMMIT');
      assert.deepEqual(await sending, ['confirmed']);
    });
  });
});
