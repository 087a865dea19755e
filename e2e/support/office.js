import { madeUpFamily } from '../../backend/src/services/demoSchools.js';
import { exampleSchool } from '../../backend/test/support/backend.js';
import { officeAccount } from '../../backend/test/support/office.js';
import { button, field, heading, submitSignIn } from './steps.js';

export const DESK_WIDTH = 1280;

const USUAL = ['Bus 12', 'Car line', 'Bus 21', '"Walker, north gate"', 'Car line'];

/** A school with an office and no pupils. */
export const shortSchoolFile = () => ({
  schools: [exampleSchool().schools[0]],
  accounts: [officeAccount('maple')],
});

/** A roster for Maple, with 25 pupils to a homeroom. The first is Amara Abbott, Room 1, on Bus 12. */
export function spreadsheet(pupils) {
  const rows = Array.from({ length: pupils }, (_, number) => {
    const { child, guardian } = madeUpFamily(number);
    const room = Math.floor(number / 25);
    const place = [room % 6 || 'K', `Room ${room + 1}`, USUAL[number % USUAL.length]];
    return [
      child.id,
      child.firstName,
      child.lastName,
      ...place,
      guardian.name,
      'Parent',
      guardian.email,
    ].join();
  });
  return [
    'Student ID,First name,Last name,Grade,Homeroom,Usual dismissal,Parent name,Relationship,Email',
    ...rows,
  ].join('\r\n');
}

export async function signInAtDesk(page) {
  const { email, password } = officeAccount('maple');
  await submitSignIn(page, email, password);
  await heading(page, 'Maple Street Elementary').waitFor();
}

export async function chooseFile(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^(Choose a file|Elegir un archivo)/).click();
  await (await choosing).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function startPhonedChange(page, name) {
  await button(page, 'Phoned change').click();
  await field(page, 'Find a pupil').fill(name.toLowerCase());
  await button(page, `Enter a change: ${name}`).first().click();
}

/** The row of a named table that holds some text. */
export const row = (page, table, hasText) =>
  page.getByRole('table', { name: table, exact: true }).getByRole('row').filter({ hasText });

/** Waits for the letter that gives an address its link. Other mail may come first, such as a cutoff's list. */
export async function linkMail(mail, address, count = 1) {
  const letter = (await mail.received(count))[count - 1];
  return letter.to[0] === address && letter.body.includes('#code=')
    ? letter
    : linkMail(mail, address, count + 1);
}

export async function followLink(page, letter, password) {
  await page.goto(/example\.org(\/\S+#code=\S+)/.exec(letter.body)[1]);
  for (const name of [/^New password/, /^Repeat/]) await field(page, name).fill(password);
  await button(page, /^Set password/).click();
}

/** Nobody can close a headless browser's print window, and no PDF can be made while it is open. */
export async function standInForPrinter(page) {
  const replacePrint = () => void (window.print = () => void (window.printAsked = true));
  await Promise.all([page.evaluate(replacePrint), page.addInitScript(replacePrint)]);
}

/** What the open print job puts on paper, and on how many pages. */
export async function onPaper(page) {
  await page.waitForFunction(() => window.printAsked && delete window.printAsked);
  await page.emulateMedia({ media: 'print' });
  const text = (await page.locator('body').innerText()).replace(/\s+/g, ' ').trim();
  const pages = (await page.pdf()).toString('latin1').match(/\/Type\s*\/Page\b/g).length;
  await page.emulateMedia({ media: null });
  return { text, pages };
}
