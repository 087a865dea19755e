import { TODAY, openApp } from './app.js';
import { saveAtSchool } from './screens.js';
import { button, changeFor, confirmButton, field, radio, review, sees } from './steps.js';

export const DRAFT = 'Not changed: still Walker, north gate';

/** Today, with a preset named Grandma and a failed change for Ana. Takes `openApp`'s options. */
export async function openWithSavedWork(t, options) {
  const app = await openApp(t, options);
  const { page, backend } = app;
  await button(page, 'Presets').click();
  await button(page, 'New preset').click();
  await field(page, 'Name').fill('Grandma');
  await radio(page, /^Bus 21/).click();
  await button(page, 'Save preset').click();
  await button(page, /^Grandma/).waitFor();
  await button(page, 'Back').click();

  await changeFor(page, 'Ana');
  await radio(page, /^Car line/).click();
  await field(page, /^Car number/).fill('AB12');
  await review(page);
  await page.route(
    '**/api/changes',
    async (route) => {
      await saveAtSchool(backend, [{ childId: 'c1', date: TODAY, kind: 'dismissal', optionId: 'o4' }]);
      await route.continue();
    },
    { times: 1 },
  );
  await confirmButton(page).click();
  await button(page, 'Done').click();
  await sees(page, DRAFT);
  return app;
}

export async function seesPreset(page) {
  await button(page, 'Presets').click();
  await button(page, /^Grandma/).waitFor();
  await button(page, 'Back').click();
}

/** The names of the records in the page's storage, each once. */
export const storedNames = (page) =>
  page.evaluate(() =>
    [...new Set(Object.keys(localStorage).map((key) => key.replace(/^.*\/|\.copy$/g, '')))].sort(),
  );
