import { CALLS } from '@school-pickup/core/api/calls';
import { createContext } from '@school-pickup/core/platform/context';
import { createPlatform } from '@school-pickup/core/platform/index';
import { createMemoryStore } from '@school-pickup/core/platform/memoryStore';
import { readDay } from '@school-pickup/core/platform/source';

const exampleSchool = () =>
  JSON.parse(JSON.stringify(require('../../../core/test/fixtures/example-school.json')));

/**
 * The real platform on the example school. `onItem(key, entry)` hears of each item that it writes, with its
 * history entry. `plantFault(store)` may break the store, to show that the checks notice.
 */
export function openSchool({ onItem, plantFault }) {
  const store = createMemoryStore(exampleSchool());
  const { addHistory, putOutcome } = store;
  let [ids, written] = [0, null];
  store.addHistory = (entry) => addHistory((written = entry));
  store.putOutcome = (keys, result) => {
    if (written) onItem(keys.key, written);
    written = null;
    putOutcome(keys, result);
  };
  plantFault?.(store);
  const platform = createPlatform({ store, newId: () => `id${++ids}`, now: () => Date.now() });

  return {
    answer(accountId, { method, url, params, data }) {
      const [name] = Object.entries(CALLS).find(
        ([, call]) => call.path === url && call.method === method.toUpperCase(),
      );
      written = null;
      try {
        return {
          status: 200,
          data: JSON.stringify(platform[name](accountId, params ?? JSON.parse(data ?? '{}'))),
        };
      } catch (error) {
        if (!error.status) throw error;
        return { status: error.status, data: JSON.stringify(error) };
      }
    },
    publish(edit) {
      const file = exampleSchool();
      edit(file.schools[0]);
      store.replaceRoster(file);
    },
    officeDay: (childId, date) =>
      readDay(createContext({ store, now: Date.now() }), store.child(childId), date),
  };
}
