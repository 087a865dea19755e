// A journey's device under jest's iOS or Android preset. browser.js is its twin.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';
import example from '../../core/test/fixtures/example-school.json';
import { launch, pointAppAt, setAppState, setOnline } from '../../mobile/test/support/app';
import { hostsOf, nameOf, stateOf, textsIn } from '../../mobile/test/support/hosts';
import { cancelTimePicker, pickTime } from '../../mobile/test/support/timePicker';
import { setWidth } from '../../mobile/test/support/window';

export { startBackend as startSchool } from '../../mobile/test/support/app';

export const { test } = global;
export const platform = Platform.OS;
export const exampleSchool = () => JSON.parse(JSON.stringify(example));

const realNow = Date.now;

// Unmounting does not end the code that awaits a reply, so a killed app's requests must never settle.
let kills = 0;
const sendOverHttp = axios.getAdapter('http');
axios.defaults.adapter = (request) => {
  const killsBefore = kills;
  return sendOverHttp(request).finally(() => kills !== killsBefore && new Promise(() => {}));
};

const topDialog = () => hostsOf('Modal').at(-1);

let focused;
function focus(field) {
  if (field === focused) return;
  if (focused) fireEvent(focused, 'blur');
  focused = field;
  if (field) fireEvent(field, 'focus');
}

function press(element) {
  if (element.type.endsWith('Switch')) fireEvent(element, 'valueChange', !stateOf(element).checked);
  else fireEvent.press(element);
}

function controls(role, name) {
  const area = topDialog() ?? screen.UNSAFE_root;
  const found = role === 'textbox' ? hostsOf('TextInput', area) : within(area).queryAllByRole(role);
  return found
    .filter((element) => name.test(nameOf(element)))
    .map((element) => ({
      state: stateOf(element),
      // In one act, so that a second tap lands before the screen is redrawn, as it can on a busy phone.
      press: (times) => void act(() => Array.from({ length: times }).forEach(() => press(element))),
      type(text) {
        focus(element);
        fireEvent.changeText(element, text);
      },
      leave: () => focus(null),
      pressReturn: () => fireEvent(element, 'submitEditing'),
    }));
}

/** Android's Back button, or iOS's swipe from the edge. */
function back() {
  if (platform === 'ios') act(() => router.back());
  else if (topDialog()) fireEvent(topDialog(), 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function pullToRefresh() {
  const control = hostsOf('RCTScrollView')[0]?.props.refreshControl;
  if (!control) throw new Error('This screen cannot be pulled to refresh.');
  act(() => void control.props.onRefresh());
}

/** Nothing is laid out here, so a list is told that all of it is in view. */
function scrollToEnd() {
  const size = { width: 390, height: 1e6 };
  for (const list of hostsOf('RCTScrollView')) {
    fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} });
    fireEvent(list, 'contentSizeChange', size.width, size.height);
  }
}

function setNow(time) {
  const offset = Date.parse(time) - realNow();
  Date.now = () => realNow() + offset;
}

export function openDevice({ url, now, width, language }) {
  pointAppAt(url);
  setNow(now);
  setWidth(width);
  global.device.language = language;
  let running;
  function kill() {
    kills += 1;
    focused = null;
    running?.unmount();
    running = null;
  }

  return {
    controls,
    countText: (text) => screen.queryAllByText(text).length,
    screenText: () => (running ? textsIn(screen.UNSAFE_root).join(' | ') : 'nothing'),
    setNow,
    setOnline,
    close() {
      kill();
      Date.now = realNow;
    },
    actions: {
      launch: (link) => void (running = launch(link)),
      kill,
      open: (link) => void act(() => router.navigate(link)),
      back,
      background: () => setAppState('background'),
      foreground: () => setAppState('active'),
      fold: () => void act(() => setWidth(390)),
      unfold: () => void act(() => setWidth(840)),
      pullToRefresh,
      scrollToEnd,
      pickTime,
      cancelTimePicker,
    },
  };
}
