// The links that Siri's intents and Android's shortcuts open, each from a cold start.
import { answerPath, appLink, changePath, routinePath } from '@school-pickup/core/links';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import LINKS from '../../../native-test/support/voiceLinks.json';
import SHORTCUTS from '../../plugins/shortcuts.json';
import { launchSignedIn, press, sees, startBackend } from '../support/app';
import { openWhileStarting, reopen } from './coldStart';

const PARENT = 'parent@example.org';
const presets = [
  {
    id: 'p1',
    name: 'Carpool',
    kind: 'dismissal',
    schoolId: 'maple',
    fields: { optionId: 'o6', carNumber: '007' },
  },
];

const WORDS = {
  en: {
    confirm: /^Confirm/,
    dismissal: [
      'Car line',
      'Early, 2:30 PM',
      'Note: Tía & co + %41 #1&option=o3',
      /Friday, March 12, 2027/,
      'Ana and Theo',
    ],
    late: ['Late arrival, 10:15 AM', 'Reason: Dentist', 'Zoë'],
    leaveReturn: ['Leaves 11:00 AM, returns 12:30 PM'],
    restore: ['Bus 12'],
    preset: ['Carpool', /007/],
    plans: /^Zoë, Tuesday, March 9: Bus 7/,
    change: 'Change plan',
    school: 'Call school',
    review: /^Review/,
    thursday: /Thursday/,
    deadline: /^Ana and Theo, Tuesday, March 9. Changes close at 2:00 PM/,
    routines: /^Ana's usual plan on Monday: Bus 12/,
  },
  es: {
    confirm: /^Confirmar/,
    dismissal: ['Car line', 'Salida temprana, 2:30 p. m.', /Viernes, 12 de marzo de 2027/, 'Ana y Theo'],
    late: ['Llegada tarde, 10:15 a. m.', 'Motivo: Dentist', 'Zoë'],
    leaveReturn: ['Sale: 11:00 a. m., regresa: 12:30 p. m.'],
    restore: ['Bus 12'],
    preset: ['Carpool', /007/],
    plans: /^Zoë, martes, 9 de marzo: Bus 7/,
    change: 'Cambiar el plan',
    school: 'Llamar a la escuela',
    review: /^Revisar/,
    thursday: /jueves/i,
    deadline: /^Ana y Theo, martes, 9 de marzo. Cierre de cambios: 2:00 p. m./,
    routines: /^Plan habitual de Ana los lunes: Bus 12/,
  },
};

let backend;
beforeEach(async () => {
  backend = await startBackend();
  await launchSignedIn();
});

async function expectNothingSent() {
  const { plans } = await backend.call(PARENT, 'plans', { from: '2027-03-09', to: '2027-03-12' });
  expect(plans.filter(({ isUsual }) => !isUsual)).toEqual([]);
  expect(await backend.call(PARENT, 'requests')).toEqual({ requests: [] });
}

describe.each(Object.entries(WORDS))('in %s', (language, words) => {
  const open = (link) => reopen(link, { settings: { language }, presets });

  test.each(['dismissal', 'late', 'leaveReturn', 'restore', 'preset'])(
    '%s opens on Review and waits',
    async (name) => {
      await open(appLink(changePath({ ...LINKS[name], review: true })));
      expect(await screen.findByRole('button', { name: words.confirm })).toBeEnabled();
      for (const text of words[name]) expect(await sees(text)).toBeOnTheScreen();
      await expectNothingSent();
    },
  );

  test('a routine opens filled in, and is not saved', async () => {
    const before = await backend.call(PARENT, 'routines');
    await open(appLink(routinePath(LINKS.routine)));
    await press(words.review);
    for (const text of [words.thursday, 'Car line', /007/]) expect(await sees(text)).toBeOnTheScreen();
    expect(await backend.call(PARENT, 'routines')).toEqual(before);
  });

  test.each(SHORTCUTS)("Android's $id shortcut opens its screen", async ({ id, path }) => {
    await open(`schoolpickup://${path}`);
    expect(await sees(words[id])).toBeOnTheScreen();
  });
});

test("a link can ask for one child's plan on one date", async () => {
  await reopen(appLink(answerPath({ topic: 'plan', childId: 'c3', date: '2027-03-12' })));
  await sees(/^Zoë, Friday, March 12: Bus 7/);
  expect(screen.queryByText(/^Ana, /)).toBeNull();
  await press('Ana', 'radio');
  await sees(/^Ana, Friday, March 12: Bus 12/);
});

test("a link can ask for any loaded date's plan, and for that date's deadline", async () => {
  await reopen(appLink(answerPath({ topic: 'plan', childId: 'c1', date: '2027-03-31' })));
  await sees(/^Ana, Wednesday, March.31: Bus 12/);
  await press('Deadline', 'radio');
  await sees(/^Ana and Theo, Wednesday, March.31. Changes close at 1:00.PM/);
  await reopen(appLink(answerPath({ topic: 'deadline', childId: 'c1', date: '2027-03-08' })));
  await sees(/^Ana and Theo, Monday, March.8. That day is over/);
  await press('Plans', 'radio');
  expect(await sees(/^Ana, Monday, March.8: Bus 12/)).toBeOnTheScreen();
});

test.each([
  ['parent/answer?topic=plan&child=c4', /isn't on this account/],
  ['parent/answer?topic=plan&date=2027-02-30', /date isn't valid/],
  ['parent/answer?topic=other&confirm=1', /^Ana, Tuesday, March 9: Bus 12/],
  ['parent/change?child=c4&date=2027-03-09&option=o3&review=1', 'Not everything could be filled in'],
  ['parent/change?child=c1&date=tomorrow&option=o3&review=1', 'Not everything could be filled in'],
  ['parent/change?child=c1&date=2027-03-09&option=o3&review=1&confirm=1', 'Nothing has been sent yet'],
])('%s is explained or ignored, and sends nothing', async (path, text) => {
  await reopen(`schoolpickup://${path}`);
  expect(await sees(text)).toBeOnTheScreen();
  await expectNothingSent();
});

test("a spoken routine's Edit routines opens that child's", async () => {
  await reopen(appLink(answerPath({ topic: 'routine', childId: 'c2' })));
  await press('Edit routines');
  await sees('Routines');
  expect(screen.getAllByRole('radio', { name: 'Theo' }).at(-1)).toBeChecked();
});

if (Platform.OS === 'ios') {
  // Siri opens the app first and the link after it, while the JavaScript may still be starting.
  test.each([
    ['before the router listens', false],
    ['before the first screen', true],
  ])("Siri's link is followed when it comes %s", async (_moment, isHeard) => {
    const link = appLink(changePath({ ...LINKS.dismissal, review: true }));
    await reopen(null);
    openWhileStarting(link, { isHeard });
    expect(await screen.findByRole('button', { name: /^Confirm/ })).toBeEnabled();
    expect(await sees('Note: Tía & co + %41 #1&option=o3')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Confirm/, includeHiddenElements: true })).toHaveLength(1);
  });
}
