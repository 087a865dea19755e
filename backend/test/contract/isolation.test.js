import assert from 'node:assert/strict';
import { CALLS } from '@school-pickup/core/api/calls';
import {
  NEIGHBOUR,
  PARENT,
  dismissal,
  late,
  refusalOf,
  restore,
  submit,
  validInputs,
  verdicts,
} from '../support/items.js';
import { onEveryPlatform } from '../support/platforms.js';

const PRIVATE = /\b(Ana|Theo|Zoë|SECRET\d|c[123]|lakeside)\b/;
const READS = ['snapshot', 'family', 'plans', 'requests', 'routines', 'screenings', 'preferences'];

/** What the neighbour, who has only Kofi, gets from each call when aiming it at the parent's family. */
function attempts({ send, neighbour, keys, requestId }) {
  const ask = (name, input = validInputs()[name]) => send(name, input, neighbour.token);
  const refused = (expected, input) => async (name) =>
    assert.equal(refusalOf(await ask(name, input)), expected);
  const seesNothing = async (name) => {
    const { status, data } = await ask(name, { ...validInputs()[name], childId: 'c1', keys: keys.join() });
    assert.equal(status, 200);
    assert.doesNotMatch(JSON.stringify(data), PRIVATE, name);
  };
  return {
    ...Object.fromEntries(
      [...READS, 'summary', 'lookUpChanges', 'savePreferences'].map((name) => [name, seesNothing]),
    ),
    removeRequest: refused('404 request_unknown', { id: requestId }),
    saveRoutines: refused('404 child_unknown'),
    confirmRoutines: refused('404 child_unknown'),
    submitScreening: refused('404 child_unknown'),
    changePassword: refused('403 wrong_password', { ...validInputs().changePassword, email: PARENT }),
    signIn: refused('401 wrong_credentials', { email: PARENT, password: 'example-parent-3' }),
    forgotPassword: refused('409 email_unavailable'),
    resetPassword: refused('403 link_invalid', { ...validInputs().resetPassword, email: PARENT }),
    async previewChanges(name) {
      const { data } = await ask(name);
      assert.deepEqual(data, (await ask(name, { items: [dismissal({ childId: 'nobody' })] })).data);
    },
    async submitChanges() {
      const results = await submit(neighbour, dismissal({ key: keys[0] }), late(), restore());
      assert.deepEqual(
        results.map(({ code, plan }) => [code, plan]),
        Array(3).fill(['child_unknown', undefined]),
      );
      assert.deepEqual(await verdicts(neighbour, dismissal({ key: keys[1], childId: 'c4' })), ['confirmed']);
    },
    signOut: async (name) => assert.equal((await ask(name)).status, 200),
  };
}

onEveryPlatform(
  "no call reads or changes another family's children, requests or keys",
  async ({ send, signIn }) => {
    const [parent, neighbour] = [await signIn(PARENT), await signIn(NEIGHBOUR)];
    const saved = await submit(parent, dismissal({ carNumber: 'SECRET1' }), late({ reason: 'SECRET2' }));
    const keys = saved.map(({ key }) => key);
    const parentsView = async () => [
      await parent('lookUpChanges', { keys: keys.join() }),
      ...(await Promise.all(
        READS.map(async (name) => ({ ...(await parent(name, validInputs()[name])), serverTime: null })),
      )),
    ];
    const before = await parentsView();
    assert.match(JSON.stringify(before), /SECRET1.*SECRET2/);

    const tries = attempts({ send, neighbour, keys, requestId: saved[1].request.id });
    assert.deepEqual(Object.keys(tries).sort(), Object.keys(CALLS).sort());
    for (const [name, attempt] of Object.entries(tries)) await attempt(name);
    assert.deepEqual(await parentsView(), before);
  },
);
