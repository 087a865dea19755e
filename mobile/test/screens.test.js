import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { launchSignedIn, press, sees, startBackend, type } from './support/app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const PARENT = 'parent@example.org';
const ANA_TOMORROW = { key: 'k1', childId: 'c1', date: '2027-03-10' };

/** Opens a screen from Today, after the school has saved `items`. Gives `call(callName, input)`. */
async function open(name, items = []) {
  const backend = await startBackend();
  await backend.call(PARENT, 'submitChanges', { items });
  await launchSignedIn();
  await press(name);
  return (...call) => backend.call(PARENT, ...call);
}

test('the Calendar shows a changed day, and Day Detail restores the usual plan', async () => {
  const call = await open('Calendar', [{ ...ANA_TOMORROW, kind: 'dismissal', optionId: 'o3' }]);
  await sees('March 2027');
  await press('Wednesday, March 10, has changes');
  await sees('Bus 21');
  await press('Restore usual, Ana');
  await press(/^Confirm/);
  await sees('1 confirmed');
  const { plans } = await call('plans', { from: '2027-03-10', to: '2027-03-10' });
  expect(plans[0]).toMatchObject({ optionId: 'o1', isUsual: true });
});

test('Requests removes a request after confirmation', async () => {
  const call = await open('Requests', [
    { ...ANA_TOMORROW, kind: 'late', arriveTime: '10:15', reason: 'Dentist' },
  ]);
  await press(/^Remove: Ana/);
  fireEvent.press(within(await screen.findByLabelText('Remove this request?')).getByText('Remove'));
  await sees('Request removed');
  expect(notificationAsync.mock.calls).toEqual([['success']]);
  expect(await call('requests')).toEqual({ requests: [] });
});

test('Routines saves a whole week and confirms it', async () => {
  const call = await open('Routines');
  await press('Edit the whole week');
  await press(/^Show all/);
  await press(/^Carpool/, 'radio');
  await type(/^Car number/, '007');
  await press('Review');
  await press('Save routine');
  await press('Done');
  await press('Confirm routine');
  await sees("Ana's routine is confirmed.");
  const week = (await call('routines')).routines.filter(({ childId }) => childId === 'c1');
  expect(week).toMatchObject(Array(5).fill({ optionId: 'o6', carNumber: '007', confirmed: true }));
});

test('Presets stores clean values on the device', async () => {
  await open('Presets');
  await press('New preset');
  await type('Name', ' Grandma ');
  await press(/^Car line/, 'radio');
  await type(/^Early time/, '2:30');
  await type(/^Car number/, 'ab12');
  await press('Save preset');
  await sees(/Early, 2:30 PM · Car AB12/);

  const key = (await AsyncStorage.getAllKeys()).find((name) => name.endsWith('/presets'));
  expect(JSON.parse(await AsyncStorage.getItem(key)).data).toEqual([
    {
      id: expect.any(String),
      name: 'Grandma',
      kind: 'dismissal',
      schoolId: 'maple',
      fields: {
        optionId: 'o2',
        optionLabel: 'Car line',
        optionVersion: expect.any(String),
        earlyTime: '14:30',
        carNumber: 'AB12',
      },
      createdAt: expect.stringMatching(/^2027-03-09T/),
    },
  ]);
});

test('School Info calls the school and opens its bus routes', async () => {
  await open('School info');
  await press(/^Call school/);
  await press(/^Bus routes/);
  expect(openURL.mock.calls).toEqual([['tel:+12125550142'], ['https://example.org/maple/buses']]);
});

test('Health Screening sends the answers and shows the result', async () => {
  const call = await open('Health screening');
  fireEvent.press((await screen.findAllByRole('radio', { name: 'No' }))[0]);
  await screen.findByRole('radio', { checked: true });
  fireEvent.press(screen.getAllByRole('radio', { name: 'Yes' })[1]);
  await press(/^Submit answers/);
  await sees('Cleared');
  expect((await call('screenings')).screenings[0].answers).toEqual({ q1: false, q2: true });
});
