import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

const escaped = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** A space also matches the unbreakable ones in times and dates. */
function pattern(wanted, { whole }) {
  const source = wanted.source ?? (whole ? `^${escaped(wanted)}$` : escaped(wanted));
  return new RegExp(source.replaceAll(' ', '\\s'), wanted.flags);
}
const wholeOf = (name = /(?:)/) => pattern(name, { whole: true });
const partOf = (text) => pattern(text, { whole: false });

const fits = (state, wanted) =>
  Object.entries(wanted).every(([key, value]) =>
    typeof value === 'boolean' ? state[key] === value : wholeOf(value).test(state[key] ?? ''),
  );

/** What a parent does and sees, on any `device`. Every step waits until it can be done. */
export function appOn(device) {
  const patiently = (check) =>
    eventually(check, async () => `\nThe screen shows: ${await device.screenText()}`);

  const usable = (role, name, nth) =>
    patiently(async () => {
      const found = await device.controls(role, wholeOf(name));
      assert.ok(nth !== undefined || found.length < 2, `Several of ${role} ${name} show. Say which: {nth}.`);
      const control = found.at(nth ?? 0);
      assert.ok(control, `No ${role} ${name} shows.`);
      assert.ok(!control.state.disabled, `The ${role} ${name} is disabled.`);
      return control;
    });

  const statesOf = async (role, name) =>
    (await device.controls(role, wholeOf(name))).map(({ state }) => state);

  const app = {
    ...device.actions,
    /** Presses so far. A journey may set it back to 0. */
    taps: 0,
    /** Playwright's page in Chromium, and undefined on a phone. */
    get page() {
      return device.page;
    },

    async press(name, { role = 'button', nth, times = 1 } = {}) {
      await (await usable(role, name, nth)).press(times);
      app.taps += times;
    },
    choose: (name, options) => app.press(name, { role: 'radio', ...options }),
    tick: (name, options) => app.press(name, { role: 'checkbox', ...options }),
    toggle: (name, options) => app.press(name, { role: 'switch', ...options }),
    type: async (label, text, { nth } = {}) => (await usable('textbox', label, nth)).type(text),
    leaveField: async (label, { nth } = {}) => (await usable('textbox', label, nth)).leave(),
    pressReturn: async (label, { nth } = {}) => (await usable('textbox', label, nth)).pressReturn(),

    sees: (text) =>
      patiently(async () => assert.ok(await device.countText(partOf(text)), `${text} does not show.`)),
    doesNotSee: (text) =>
      patiently(async () => assert.ok(!(await device.countText(partOf(text))), `${text} still shows.`)),
    /** `wanted` holds any of `checked`, `disabled`, `value` and `description`. */
    has: (role, name, wanted = {}) =>
      patiently(async () => {
        const states = await statesOf(role, name);
        assert.ok(
          states.some((state) => fits(state, wanted)),
          `No ${role} ${name} is as expected. Found: ${JSON.stringify(states)}`,
        );
      }),
    lacks: (role, name) =>
      patiently(async () =>
        assert.ok(!(await statesOf(role, name)).length, `The ${role} ${name} still shows.`),
      ),
    /** The names of the controls that show right now, in order. */
    names: async (role, name) => (await statesOf(role, name)).map((state) => state.name),

    async relaunch(link) {
      await app.kill();
      await app.launch(link);
    },
    async signIn(email, password) {
      await app.type(/^(Email|Correo)/, email);
      await app.type(/^(Password|Contraseña)/, password);
      await app.press(/^(Sign in|Iniciar sesión)$/);
    },
  };
  return app;
}
