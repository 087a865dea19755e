import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase, readMeta, withDatabase } from '../src/db/database.js';
import { createGroupCommit } from '../src/db/groupCommit.js';
import { PARENT, dismissal, planOf, refusalOf, submit } from './support/items.js';
import { backendFor, folderFor } from './support/platforms.js';

test('changes, keys and sessions outlive a restart', async (t) => {
  const backend = await backendFor(t);
  const parent = await backend.signIn(PARENT);
  const results = await submit(parent, dismissal());
  await backend.restart();
  assert.deepEqual(await planOf(parent), results[0].plan);
  assert.deepEqual(await parent('lookUpChanges', { keys: results[0].key }), { results });
});

test('a database from a newer version is refused', async (t) => {
  const folder = folderFor(t);
  await withDatabase(folder, { create: true }, (db) => db.pragma('user_version = 99'));
  assert.throws(() => openDatabase(folder), /has format 99/);
});

test('a write that throws is rolled back alone, and the others resolve only after their commit', (t) =>
  withDatabase(folderFor(t), { create: true }, async (db) => {
    const write = createGroupCommit(db);
    const insert = (name) => db.prepare("INSERT INTO meta VALUES (?, 'x')").run(name);
    const outcomes = await Promise.allSettled([
      write(() => insert('a')).then(() => db.inTransaction),
      write(() => insert('b') && insert('a')),
      write(() => insert('c')).then(() => db.inTransaction),
    ]);
    assert.deepEqual(
      outcomes.map(({ value, reason }) => reason?.code ?? value),
      [false, 'SQLITE_CONSTRAINT_PRIMARYKEY', false],
    );
    assert.deepEqual(
      ['a', 'b', 'c'].map((name) => readMeta(db, name)),
      ['x', undefined, 'x'],
    );
    assert.equal(db.pragma('synchronous', { simple: true }), 2);
  }));

test('when the database gives up on a commit, nothing in it is confirmed or logged in detail', async (t) => {
  const lines = [];
  const backend = await backendFor(t, { log: (line) => lines.push(line) });
  const parent = await backend.signIn(PARENT);
  await withDatabase(backend.dataDir, {}, (db) =>
    db.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON outcomes WHEN NEW.key = 'last' BEGIN SELECT RAISE(ROLLBACK, 'Ana'); END",
    ),
  );
  const items = [dismissal(), dismissal({ key: 'last', childId: 'c2' })];
  assert.equal(refusalOf(await backend.send('submitChanges', { items }, parent.token)), '500 server_error');
  assert.equal((await planOf(parent)).isUsual, true);
  assert.match(lines.join('\n'), /SQLITE_CONSTRAINT_TRIGGER/);
  assert.doesNotMatch(lines.join('\n'), /Ana/);
});
