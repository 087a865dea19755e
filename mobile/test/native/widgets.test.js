import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { drawApple, savedFiles, widget, widgetAfter } from './homeScreen';
import { launch, launchSignedIn, press, sees, startBackend, type } from '../support/app';
import { reopen } from './coldStart';

const FAMILIES = Platform.select({
  ios: ['systemSmall', 'systemMedium', 'systemLarge', 'accessoryRectangular', 'accessoryInline'],
  android: ['Home Screen'],
});

const shows = (text) => waitFor(() => expect(widget().text).toMatch(text));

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
  await reopen('schoolpickup://parent', { drafts: [{ item, status: 'submitting' }] });
  await shows(/Ana: Bus 12\nNormal[^]*Theo: Bus 12\nA change may have been saved/);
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

if (Platform.OS === 'ios') {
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
