// A journey's device in Chromium. phone.js is its twin.
import assert from 'node:assert/strict';
import { openContext } from '../../e2e/support/app.js';

export { test } from 'node:test';
export { exampleSchool } from '../../backend/test/support/backend.js';
export { startSchool } from './school.js';

export const platform = 'web';

const readStates = (elements) =>
  elements.map((element) => ({
    name: (element.ariaLabel ?? element.innerText).replace(/\s+/g, ' ').trim(),
    checked: element.checked === true || element.ariaChecked === 'true',
    disabled: element.disabled === true || element.ariaDisabled === 'true',
    value: element.value,
    description: document.getElementById(element.getAttribute('aria-describedby'))?.textContent,
  }));

function setVisibility(state) {
  Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

// Playwright's own offline mode would also keep the app's code from loading, which a phone has installed.
function setOnLine(online) {
  Object.defineProperty(navigator, 'onLine', { value: online, configurable: true });
  window.dispatchEvent(new Event(online ? 'online' : 'offline'));
}

/** A list draws more rows as it scrolls, so this goes on until it has stopped growing. */
async function scrollToEnd(main) {
  const scroller = [...main.querySelectorAll('*')].find(
    (node) => getComputedStyle(node).overflowY === 'auto',
  );
  for (let height = 0; height !== scroller.scrollHeight;) {
    height = scroller.scrollTop = scroller.scrollHeight;
    await new Promise((resolve) => setTimeout(resolve, 400));
  }
}

export async function openDevice({ url, now, width, language }) {
  const { context, errors } = await openContext({ url, now, width, locale: `${language}-US` });
  let page;
  const dialog = () => page.getByRole('dialog').last();
  const resize = (to) => page.setViewportSize({ ...page.viewportSize(), width: to });

  return {
    get page() {
      return page;
    },
    async controls(role, name) {
      const found = ((await dialog().count()) ? dialog() : page).getByRole(role, { name });
      return (await found.evaluateAll(readStates)).map((state, index) => ({
        state,
        press: (times) => found.nth(index).click({ clickCount: times }),
        type: (text) => found.nth(index).fill(text),
        leave: () => found.nth(index).blur(),
        pressReturn: () => found.nth(index).press('Enter'),
      }));
    },
    countText: (text) => page.getByText(text).filter({ visible: true }).count(),
    screenText: async () => (await page.locator('body').innerText()).replace(/\n+/g, ' | '),
    setNow: (time) => context.clock.setSystemTime(new Date(time)),
    async setOnline(online) {
      await context.addInitScript(setOnLine, online);
      for (const open of context.pages()) await open.evaluate(setOnLine, online);
    },
    check: () => assert.deepEqual(errors, []),
    close: () => context.close(),

    actions: {
      async launch(link = '/') {
        page = await context.newPage();
        await page.goto(link);
      },
      kill: () => page.close(),
      open: (link) => page.goto(link),
      back: () => page.evaluate(() => window.history.back()),
      background: () => page.evaluate(setVisibility, 'hidden'),
      foreground: () => page.evaluate(setVisibility, 'visible'),
      fold: () => resize(390),
      unfold: () => resize(840),
      // A browser has a button in place of the gesture.
      pullToRefresh: () => page.getByRole('button', { name: /^(Refresh|Actualizar)/ }).click(),
      scrollToEnd: () => page.getByRole('main').evaluate(scrollToEnd),
      async pickTime(time) {
        const hour = Number(time.slice(0, 2));
        const hourName = new RegExp(`^${hour % 12 || 12}\\s${hour < 12 ? 'a' : 'p'}`, 'i');
        await dialog().getByRole('radio', { name: hourName }).click();
        await dialog()
          .getByRole('radio', { name: time.slice(2) })
          .click();
        await dialog()
          .getByRole('button', { name: /^(Use|Usar) / })
          .click();
      },
      cancelTimePicker: () =>
        dialog()
          .getByRole('button', { name: /^Cancel/ })
          .click(),
    },
  };
}
