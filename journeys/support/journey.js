import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { exampleSchool, openDevice, platform, startSchool, test } from '#device';
import { COPARENT, PARENT, TODAY, TOMORROW } from '../../backend/test/support/items.js';
import { appOn } from './app.js';
import { addBuses } from './largeSchool.js';
import { startNetwork } from './network.js';

export { eventually } from './eventually.js';
export { COPARENT, PARENT, TODAY, TOMORROW, platform };

/** Tuesday, 09:00 at Maple Street and 08:00 at Lakeside. */
const NOW = '2027-03-09T14:00:00Z';

function backendOf(school, file) {
  const list = async (date = TODAY) => JSON.parse(await school.cli('list', date, '--json'));
  return {
    ...school,
    list,
    /** Saves changes as `email` would on another device. An item is Ana's dismissal today unless it says otherwise. */
    async save(email, ...changes) {
      const defaults = { childId: 'c1', date: TODAY, kind: 'dismissal' };
      const items = changes.map((change) => ({ key: randomUUID(), ...defaults, ...change }));
      const { results } = await school.call(email, 'submitChanges', { items });
      for (const { status, reason } of results) assert.equal(status, 'confirmed', reason);
      return results;
    },
    /** Imports the school file again, after `edit` has altered it. */
    reimport(edit) {
      edit(file);
      return school.importFile(file);
    },
    /** A child's line on the office's list, with the label of the `option` that it is under. */
    async listed(childId, date) {
      const groups = (await list(date)).schools.flatMap(({ groups }) => groups);
      return groups
        .flatMap(({ option, children }) => children.map((child) => ({ ...child, option })))
        .find((child) => child.childId === childId);
    },
  };
}

/**
 * One test of the whole app against a real backend, which runs under both phone presets and in Chromium.
 * It starts on Today at the example school, where Maple Street has 40 options. See docs/testing.md.
 */
export function journey(name, ...rest) {
  const steps = rest.pop();
  const { school: edit, before, now = NOW, email = PARENT, link, ...display } = rest[0] ?? {};

  test(name, async () => {
    const file = exampleSchool();
    addBuses(file.schools[0]);
    edit?.(file);
    const opened = [];
    const keep = (part) => opened.unshift(part) && part;
    try {
      const backend = backendOf(keep(await startSchool({ file, now })), file);
      const network = keep(await startNetwork(backend.url));
      const device = keep(
        await openDevice({ url: network.url, now, width: 390, language: 'en', ...display }),
      );
      const app = appOn(device);
      const connect = (online) => () => {
        network.setConnected(online);
        return device.setOnline(online);
      };
      const world = {
        app,
        backend,
        network: { ...network, goOffline: connect(false), goOnline: connect(true) },
        clock: {
          set: (time) => Promise.all([backend.setNow(time), device.setNow(time)]),
          setServer: backend.setNow,
          setDevice: device.setNow,
        },
      };

      await before?.(world);
      await app.launch(email ? '/auth/sign-in' : link);
      if (email) {
        await app.signIn(email, file.accounts.find((account) => account.email === email).password);
        await app.sees(/^(Last updated|Última actualización)/);
        if (link) await app.open(link);
      }
      app.taps = 0;
      await steps(world);
      device.check?.();
    } finally {
      for (const part of opened) await part.close();
    }
  });
}
