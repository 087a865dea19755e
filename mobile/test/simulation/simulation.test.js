import { simulate } from './simulate';

afterEach(() => Date.now.mockRestore());

test.each([1, 2, 3])(
  'parents and the school agree through 2,000 random steps, with seed %i',
  async (seed) => {
    const counts = await simulate({ seed, steps: 2000 });
    // A run in which something never happened would prove nothing about it.
    expect(Object.entries(counts).filter(([, count]) => count < 3)).toEqual([]);
  },
);

function altering(method, alter) {
  return (store) => {
    const original = store[method];
    store[method] = (record) => original(alter(record));
  };
}

test.each([
  [
    'a version that comes back after Restore usual',
    altering('putDay', (day) => (day.plan ? day : { ...day, stamp: 0 })),
    /its author had not seen/,
  ],
  ['a refresh that misses a change', (store) => (store.revision = () => 0), /differs from the office's/],
  [
    'a change that is saved without its car number',
    altering('addHistory', ({ after, ...entry }) => ({
      ...entry,
      after: after.plan ? { plan: { ...after.plan, carNumber: null } } : after,
    })),
    /not saved as shown|its author had not seen/,
  ],
])('the simulation catches %s', async (_fault, plantFault, message) => {
  await expect(simulate({ seed: 1, steps: 2000, plantFault })).rejects.toThrow(message);
});
