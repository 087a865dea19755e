import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import example from '../../core/test/fixtures/example-school.json';
import { addBuses } from '../../journeys/support/largeSchool';
import { launchSignedIn, sees, setOnline, startBackend } from './support/app';
import { countRenders } from './support/renders';

jest.mock('react/jsx-runtime', () => require('./support/renders').countingRuntime('react/jsx-runtime'));
jest.mock('react/jsx-dev-runtime', () =>
  require('./support/renders').countingRuntime('react/jsx-dev-runtime'),
);

const NOW = '2027-03-09T14:00:00Z';

/** Opens the editor on a whole family, and counts the components that render for each thing that a parent does. */
async function rendersWith({ children, options }) {
  const file = JSON.parse(JSON.stringify(example));
  const childIds = Array.from({ length: children }, (_, index) => `c${index}`);
  addBuses(file.schools[0], options);
  file.children = childIds.map((id) => ({ ...file.children[0], id, firstName: `Child ${id}` }));
  file.accounts = [{ ...file.accounts[0], childIds }];
  await startBackend({ file, now: NOW });
  await launchSignedIn();
  // Offline, so that no refresh redraws the editor meanwhile.
  setOnline(false);
  act(() => router.push(`/parent/change?date=2027-03-09&child=${childIds.join('&child=')}`));
  await sees('Change plan');

  const press = (role, name) => countRenders(() => fireEvent.press(screen.getByRole(role, { name })));
  const type = (label, text) => countRenders(() => fireEvent.changeText(screen.getByLabelText(label), text));
  return {
    dateAboveList: press('checkbox', /March 11/),
    option: press('radio', /^Car line/),
    dateAboveFields: press('checkbox', /March 11/),
    firstKey: type(/^Car number/, 'a'),
    carNumberKey: type(/^Car number/, 'a1'),
    timeKey: type(/^Early time/, '11'),
  };
}

const counts = {};

test.each([
  ['small', { children: 2, options: 12 }],
  ['large', { children: 12, options: 80 }],
])(
  'with a %s family and school, a keystroke or a tap redraws only a part of the editor',
  async (name, size) => {
    counts[name] = await rendersWith(size);
    for (const count of Object.values(counts[name])) expect(count).toBeGreaterThan(0);
    expect(counts[name]).toEqual(counts.small ?? counts[name]);
  },
);
