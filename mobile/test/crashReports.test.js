/* global ErrorUtils */
import { recordError } from '@react-native-firebase/crashlytics';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { TurboModuleRegistry } from 'react-native';
// First, because it points the API service at the test's backend.
import { launch, launchSignedIn, press, sees, startBackend, type } from './support/app';
import { ApiError } from '@/services/api.service';
import { pauseReports, reportError, reportUncaught } from '@/services/reporter.service';
import { openSettings, settle } from './support/settings';

// As the real package does, the stand-in takes over the global handler when it starts.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockFirebase.ownHandler),
  recordError: jest.fn(),
}));
jest.mock('@/components/settings/Questions', () => ({
  Questions() {
    if (mockScreen.broken) throw new TypeError('Cannot draw Ana');
    return null;
  },
}));

const mockFirebase = { installed: true, ownHandler: jest.fn() };
const mockScreen = { broken: false };
const PERSONAL = /Ana|AB12|grandmother|example\.org|Bearer/;
const reports = () => recordError.mock.calls.map(([, error]) => error);
const contentOf = (error) =>
  Object.getOwnPropertyNames(error)
    .map((name) => error[name])
    .join('\n');

const getModule = TurboModuleRegistry.get;
beforeEach(() => {
  mockFirebase.installed = true;
  pauseReports(false);
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (/Crashlytics/.test(name) ? mockFirebase.installed : getModule(name)));
});

test('a report from a failed request holds a code and frames, and none of its personal data', async () => {
  await startBackend();
  await launchSignedIn();
  await press(/^Change .*Ana/);
  await press(/^Car line/, 'radio');
  await type(/^Car number/, 'AB12');
  await type(/^Note/, 'Her grandmother collects');
  await press(/^Review/);
  const request = jest.spyOn(axios.Axios.prototype, '_request').mockImplementation(async (config) => {
    // Review's own refresh may come first.
    if (config.method !== 'POST') return new Promise(() => {});
    const quoted = `${JSON.stringify(config.data)}\n    at Ana (grandmother:1:2)`;
    throw Object.assign(new TypeError(quoted), { config });
  });
  await press(/^Confirm/);
  await waitFor(() => expect(reports()).toHaveLength(1));
  request.mockRestore();

  expect(reports()[0].stack).toMatch(/^Error: submit: TypeError\n\s+at .*:\d+:\d+/);
  expect(contentOf(reports()[0])).not.toMatch(PERSONAL);
});

test("a server's own code is not repeated, and everyday failures are not reported", async () => {
  reportError(new ApiError('offline'), 'refresh');
  reportError(new ApiError('wrong_password', { status: 403 }), 'action');
  reportError(new ApiError('no_bus_for_Ana', { status: 500, details: { name: 'Ana' } }), 'refresh');
  for (const _retry of [1, 2]) reportError(new ApiError('server_error', { status: 500 }), 'refresh');
  reportError('Ana', 'action');
  await settle();
  expect(reports().map(({ message }) => message)).toEqual([
    'refresh: api_error',
    'refresh: server_error',
    'action: Error',
  ]);
  expect(reports().map(contentOf).join()).not.toMatch(PERSONAL);
});

test('it is silent when Crashlytics is absent or fails', async () => {
  mockFirebase.installed = false;
  reportError(new Error('first'), 'absent');
  await settle();
  expect(reports()).toEqual([]);

  mockFirebase.installed = true;
  recordError.mockImplementationOnce(() => {
    throw new Error('unreachable');
  });
  reportError(new Error('second'), 'failing');
  await settle();
  expect(reports()).toHaveLength(1);
});

test("in a release build, an uncaught error's message reaches neither Crashlytics nor the native crash", async () => {
  const nativeCrash = jest.fn();
  const before = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(nativeCrash);
  reportUncaught();
  reportError(new Error('This starts Crashlytics'), 'action');
  await settle();

  global.__DEV__ = false;
  ErrorUtils.getGlobalHandler()(new RangeError('Ana has car AB12'), true);
  global.__DEV__ = true;
  ErrorUtils.setGlobalHandler(before);

  expect(mockFirebase.ownHandler).not.toHaveBeenCalled();
  const [[error, fatal]] = nativeCrash.mock.calls;
  expect([error.message, fatal]).toEqual(['uncaught: RangeError', true]);
  expect(contentOf(error)).not.toMatch(PERSONAL);
});

describe('a screen that throws', () => {
  let log;
  beforeEach(() => {
    mockScreen.broken = true;
    // React prints every error that a boundary catches.
    log = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => log.mockRestore());

  test('is kept on the device in the sample family', async () => {
    launch();
    await press('Try sample family');
    await openSettings(/^Help/);
    await sees('Something went wrong');
    await settle();
    expect(reports()).toEqual([]);
  });

  test("is reported, explained in the parent's language, and can be retried", async () => {
    await startBackend();
    await launchSignedIn();
    await openSettings(/^Language/);
    await press('Español', 'radio');
    await press('Atrás');
    await press(/^Ayuda/);
    await sees('Algo salió mal');
    await waitFor(() => expect(reports().map(({ message }) => message)).toEqual(['screen: TypeError']));

    mockScreen.broken = false;
    await press('Reintentar');
    await sees(/^(Última actualización|Ayuda y preguntas)/);
  });
});
