import { fork } from 'node:child_process';
import path from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { AppState } from 'react-native';

// EXPO_PUBLIC_API_URL is fixed when the code is compiled, and each test's backend has its own port.
const mockBackend = { url: 'http://127.0.0.1:1' };
jest.mock('@/services/apiAddress.service', () => ({ apiAddress: () => `${mockBackend.url}/api` }));

// The router's test library stubs reanimated, which would leave a carousel on its first page.
jest.dontMock('react-native-reanimated');

configure({ asyncUtilTimeout: 20_000 });

export function pointAppAt(url) {
  mockBackend.url = url;
}

let child;
function stopBackend() {
  if (child?.connected) child.disconnect();
}
afterEach(stopBackend);

/** The example school on a real backend, on Tuesday 9 March 2027 at 09:00 unless `options` say otherwise. */
export async function startBackend(options = {}) {
  child = fork(path.join(__dirname, 'backendProcess.mjs'), { execArgv: [] });
  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  child.on(
    'exit',
    (code) => code && waiting.forEach(({ reject }) => reject(new Error('The backend crashed.'))),
  );
  const ask =
    (command) =>
    async (...args) => {
      const result = await new Promise((resolve, reject) =>
        child.send({ id: waiting.push({ resolve, reject }) - 1, command, args }),
      );
      // A copy made inside jest's sandbox, since assert.deepEqual also compares prototypes.
      return result && JSON.parse(JSON.stringify(result));
    };
  const url = await ask('start')(options);
  pointAppAt(url);
  const methods = ['call', 'setNow', 'importFile', 'restart', 'cli'].map((name) => [name, ask(name)]);
  return { url, close: stopBackend, ...Object.fromEntries(methods) };
}

/** Starts the whole app at a link, as from cold. What an earlier launch stored is still there. */
export function launch(initialUrl = '/') {
  // Not renderRouter: it turns fake timers on, and real HTTP needs real ones.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(
    <ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} location={initialUrl} />,
  );
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const sees = async (text) => (await screen.findAllByText(text))[0];

export async function signIn(password = 'example-parent-1') {
  await type('Email', 'parent@example.org');
  await type('Password', password);
  await press('Sign in');
}

export async function launchSignedIn() {
  const app = launch('/auth/sign-in');
  await signIn();
  await sees(/^Last updated/);
  return app;
}

export function setOnline(online) {
  global.device.online = online;
  act(() => global.device.networkListeners.forEach((listener) => listener({ isConnected: online })));
}

/** Sends the app to the 'background', or makes it 'active' again. */
export function setAppState(state) {
  AppState.currentState = state;
  act(() => [...global.device.appStateListeners].forEach((listener) => listener(state)));
}
