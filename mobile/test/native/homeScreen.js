// A phone's Home Screen. The libraries' own JavaScript runs; only their native halves are stood in for.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { AppRegistry, NativeModules, Platform } from 'react-native';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', document: 'document' },
  File: function File(...parts) {
    const name = parts.join('/');
    return {
      exists: mockFiles.has(name),
      delete: () => mockFiles.delete(name),
      write: (text) => mockFiles.set(name, text),
      textSync: () => mockFiles.get(name),
    };
  },
}));

const native = {};
export const savedFiles = mockFiles;
/** A new object each time that the app redraws the widget. */
export const lastDrawing = () => native.drawn ?? native.timeline;
beforeEach(() => {
  mockFiles.clear();
  native.timeline = [];
  native.drawn = null;
});

globalThis.expo.modules.ExpoWidgets = {
  Widget: function Widget(_name, layout) {
    native.layout = layout;
    return { updateTimeline: (entries) => (native.timeline = entries) };
  },
};

const PLACED = { widgetName: 'Plans', widgetId: 1 };
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name) => (name === PLACED.widgetName ? [PLACED] : []),
  drawWidgetById: ({ light }) => (native.drawn = light),
};

/** The script that the widget extension runs, built as Xcode builds it. */
function buildAppleRuntime() {
  const folder = mkdtempSync(path.join(tmpdir(), 'school-pickup-widget-'));
  const bundle = path.join(folder, 'runtime.js');
  const script = path.join(
    path.dirname(require.resolve('expo-widgets/package.json')),
    'scripts/build-bundle.mjs',
  );
  execFileSync(process.execPath, [script, path.join(__dirname, '../..'), '--bundle-output', bundle], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const runtime = createContext({});
  runInContext(readFileSync(bundle, 'utf8'), runtime);
  rmSync(folder, { recursive: true });
  return runtime;
}

let appleRuntime;
let androidTask;
beforeAll(() => {
  if (Platform.OS === 'ios') appleRuntime = buildAppleRuntime();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((_key, provider) => (androidTask = provider()));
  require('@/widgets/register');
});

const nodesOf = (node) =>
  [node]
    .flat(9)
    .flatMap((part) => (part?.props ? [part, ...nodesOf(part.children ?? part.props.children)] : []));

/** A drawing's `text`, the `inks` that it fixes, and the `links` that taps on it open, outermost first. */
function read(tree) {
  const props = nodesOf(tree).map((node) => node.props);
  const linkOf = ({ destination, clickActionData, modifiers }) =>
    destination ?? clickActionData?.uri ?? modifiers?.find(({ $type }) => $type === 'widgetURL')?.url;
  return {
    text: props.flatMap(({ text }) => text || []).join('\n'),
    inks: props.flatMap(({ modifiers = [] }) => modifiers.filter(({ $type }) => $type === 'foregroundStyle')),
    links: props.flatMap((part) => linkOf(part) ?? []),
  };
}

export function drawApple(props, widgetFamily, environment) {
  // A null would crash UserDefaults, where the timeline is kept.
  if (/[:,[]null/.test(JSON.stringify(props))) throw new Error('The props hold a null.');
  runInContext(`__expoWidgetLayout = (${native.layout})`, appleRuntime);
  return read(appleRuntime.__expoWidgetRender(props, { widgetFamily, ...environment }));
}

/** The widget as the app last left it. */
export function widget(family = 'systemMedium', environment = {}) {
  if (Platform.OS === 'android') return read(native.drawn);
  return native.timeline.length ? drawApple(native.timeline[0].props, family, environment) : read(null);
}

/** The widget some hours on, with the app closed. */
export async function widgetAfter(hours) {
  const then = Date.now() + hours * 3_600_000;
  if (Platform.OS === 'ios') {
    return drawApple(native.timeline.findLast(({ timestamp }) => timestamp <= then).props, 'systemMedium');
  }
  const clock = jest.spyOn(Date, 'now').mockReturnValue(then);
  await androidTask({ ...PLACED, widgetAction: 'WIDGET_UPDATE' });
  clock.mockRestore();
  return widget();
}
