import { answer } from '@school-pickup/core/summary/read';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { drawApple, lastDrawing, savedFiles, widget, widgetAfter } from './homeScreen';
import { launch, launchSignedIn, press, sees, setAppState, startBackend, type } from '../support/app';
import { settle } from '../support/settings';
import { reopen } from './coldStart';

const FAMILIES = Platform.select({
  ios: ['systemSmall', 'systemMedium', 'systemLarge', 'accessoryRectangular', 'accessoryInline'],
  android: ['Home Screen'],
});

const shows = (text) => waitFor(() => expect(widget().text).toMatch(text));

const savedSummary = () => JSON.parse([...savedFiles.values()][0]);

async function signIn() {
  const backend = await startBackend();
  await launchSignedIn();
  await shows(/Ana: Bus 12/);
  return backend;
}

async function hide(...names) {
  await reopen('schoolpickup://parent/settings/widgets');
  for (const name of names) await press(name, 'switch');
}

test('acceptance 10: set to one child, only that child appears, and a tap opens its Day Detail', async () => {
  await signIn();
  await hide('Ana', 'Theo');
  await shows(/^(?![^]*(Ana|Theo))/);
  for (const family of FAMILIES) {
    const { text, links } = widget(family);
    expect(text).toMatch(/Zoë[^]*Bus 7/);
    expect(text).toMatch(/Tue, Mar 9/);
    expect(text).not.toMatch(/Ana|Theo|Bus 12/);
    if (family !== 'accessoryInline') expect(text).toMatch(/3:30 PM/);
    if (family !== 'accessoryInline') expect(text).toMatch(/Updated Mar 9, 9:0\d AM/);
    expect(links).toContain('schoolpickup://parent/day/2027-03-09?child=c3');
  }

  await reopen(widget().links.find((link) => link.includes('/day/')));
  await sees('Bus 7');
  expect(screen.getByRole('heading', { name: 'Tuesday, March 9' })).toBeOnTheScreen();
  expect(screen.getByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});

test("a widget's Change opens the editor, and the confirmed plan comes back to it without its note", async () => {
  await signIn();
  await reopen(widget().links.find((link) => link.includes('change?child=c2')));
  await press(/^Car line/, 'radio');
  await type(/^Early time/, '2:30');
  await type(/^Note/, 'Grandma collects');
  await press(/^Review/);
  await press(/^Confirm/);
  await shows(/Ana: Bus 12[^]*Theo: Car line\nEarly, 2:30 PM/);
  expect(widget().text).not.toMatch(/Grandma/);
});

test('a change whose outcome is not known is flagged on its child', async () => {
  await signIn();
  const item = { key: 'lost', childId: 'c2', date: '2027-03-09', kind: 'dismissal', optionId: 'o3' };
  await reopen('schoolpickup://parent', { drafts: [{ item, sendId: 'lost', status: 'submitting' }] });
  await shows(/Ana: Bus 12\nNormal[^]*Theo: Bus 12\n⚠ A change may have been saved/);
});

test("with the app closed, it goes stale, closes, rolls over at the parent's time and expires", async () => {
  await signIn();
  await reopen('schoolpickup://parent', { settings: { language: 'es', rolloverTime: '19:00' } });
  await shows(/Actualizado/);
  screen.unmount();
  expect((await widgetAfter(1)).text).toMatch(/Puede haber cambios · 9 mar/);
  expect((await widgetAfter(1)).links.join()).toMatch(/change/);
  expect((await widgetAfter(6)).links.join()).not.toMatch(/change/);
  expect((await widgetAfter(10)).text).toMatch(/^Mar, 9/);
  expect((await widgetAfter(12)).text).toMatch(/^Mié, 10/);
  expect((await widgetAfter(8 * 24)).text).toBe('Abre la app para actualizar los planes.');
});

test("the school's noon closure puts an alert on a later pickup, with Change beside it", async () => {
  const backend = await signIn();
  const item = { key: 'k', childId: 'c2', date: '2027-03-09', kind: 'dismissal', optionId: 'o2' };
  await backend.call('coparent@example.org', 'submitChanges', { items: [{ ...item, earlyTime: '13:30' }] });
  const file = structuredClone(require('../../../core/test/fixtures/example-school.json'));
  file.schools[0].specialDays.push({ date: '2027-03-09', label: 'Storm', dismissalTime: '12:00' });
  await backend.importFile(file);
  setAppState('active');
  await shows(/Theo: Car line\n⚠ Storm: school ends at 12:00\sPM\. 1:30\sPM is too late\.\nChange/);
});

test('an unchanged refresh leaves the widget alone until the app is left', async () => {
  const backend = await signIn();
  await settle();
  const drawing = lastDrawing();
  const updatedAt = () => screen.getByText(/^Last updated/).props.children;
  const [before, realNow] = [updatedAt(), Date.now];
  const { fetchedAt } = savedSummary();
  const [savedAt, step] = [fetchedAt - savedSummary().clockOffset, 3 * 60_000];
  await backend.setNow(new Date(fetchedAt + (realNow() - savedAt) + step).toISOString());
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + step);
  await waitFor(() => expect(updatedAt()).not.toEqual(before));
  await settle();
  expect(lastDrawing()).toBe(drawing);

  setAppState('background');
  await shows(/Updated Mar 9, 9:0[3-5]\sAM/);
  clock.mockRestore();
  setAppState('active');
});

test('with no child chosen, it says where to choose', async () => {
  await signIn();
  await hide('Ana', 'Theo', 'Zoë');
  await shows(/^Choose children for this widget in Settings\.$/);
});

test('signing out takes the children off the widget and out of the saved summary', async () => {
  await signIn();
  expect([...savedFiles.values()].join()).toMatch(/Ana, Tuesday, March 9: Bus 12/);
  await reopen('schoolpickup://parent/settings');
  await press('Sign out');
  await sees('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await shows(/^Open the app and sign in to see plans\.$/);
  expect([...savedFiles.values()].join()).not.toMatch(/Ana|Maple/);
});

test('the sample family reaches neither widget nor voice', async () => {
  launch();
  await shows(/sign in/);
  const before = [...savedFiles];
  await press('Try sample family');
  await sees(/^Last updated/);
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(widget().text).toBe('Open the app and sign in to see plans.');
  expect([...savedFiles]).toEqual(before);
});

test('with nothing saved, or something damaged, it still draws', async () => {
  launch();
  await shows(/sign in/);
  if (Platform.OS === 'ios') {
    for (const family of FAMILIES) expect(drawApple({}, family).text).toBe('School Pickup');
  } else {
    savedFiles.set('document/summary.json', '{"format":');
    expect((await widgetAfter(0)).text).toBe('Open the app to refresh plans.');
  }
});

if (Platform.OS === 'android') {
  test('a summary saved by 0.1.0 is drawn before the upgraded app is opened', async () => {
    const old = require('../../../native-test/support/summary-0.1.0.json');
    savedFiles.set(
      'document/summary.json',
      JSON.stringify({ ...old, clockOffset: old.fetchedAt - Date.now() }),
    );
    expect((await widgetAfter(0)).text).toMatch(/Zoë: Bus 7\nNormal dismissal, 3:30 PM\nChange/);
  });
}

if (Platform.OS === 'ios') {
  test("Siri's file answers for any loaded date, and never with a plan that has been replaced", async () => {
    const backend = await signIn();
    const question = { topic: 'plan', childId: 'c1', date: '2027-05-14' };
    const spoken = () => answer(savedSummary(), savedSummary().fetchedAt, question)[0];
    await waitFor(() => expect(spoken()).toMatch(/^Ana, Friday, May.14: Bus 12/));
    const items = ['2027-03-09', question.date].map((date) => ({
      key: date,
      childId: 'c1',
      date,
      kind: 'dismissal',
      optionId: 'o3',
    }));
    await backend.call('coparent@example.org', 'submitChanges', { items });
    setAppState('active');
    await shows(/Ana: Bus 21/);
    expect(spoken()).not.toMatch(/Bus 12/);
    await waitFor(() => expect(spoken()).toMatch(/^Ana, Friday, May.14: Bus 21/));
  });

  test('where the system drops the white ground, as in StandBy, it also picks the ink', async () => {
    await signIn();
    const onHomeScreen = { showsContainerBackground: true, widgetRenderingMode: 'fullColor' };
    expect(widget('systemSmall', onHomeScreen).inks).toHaveLength(4);
    for (const elsewhere of [{ showsContainerBackground: false }, { widgetRenderingMode: 'accented' }]) {
      const { text, inks } = widget('systemSmall', { ...onHomeScreen, ...elsewhere });
      expect([text, inks]).toEqual([expect.stringContaining('Bus 12'), []]);
    }
  });
}
