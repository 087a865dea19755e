// Works the open time picker as its native half would: iOS's wheel, or Android's dialog.
import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press } from './app';
import { hostsOf } from './hosts';

/** The instant that a picker reports when it is turned from the instant `shown` to `time` on its own clock. */
function turnedTo(time, shown, timeZone) {
  const minutesOf = (text) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
  const from = new Date(shown).toLocaleTimeString('en-GB', { timeZone });
  return shown + (minutesOf(time) - minutesOf(from)) * 60_000;
}

export async function pickTime(time) {
  if (Platform.OS === 'android') {
    const { value, timeZoneName, close } = global.device.timeDialog;
    await act(async () => close({ action: 'timeSetAction', timestamp: turnedTo(time, value, timeZoneName) }));
  } else {
    const [wheel] = hostsOf('RNDateTimePicker');
    const timestamp = turnedTo(time, wheel.props.date, wheel.props.timeZoneName);
    fireEvent(wheel, 'change', { nativeEvent: { timestamp } });
    await press(/^(Use|Usar) /);
  }
}

export async function cancelTimePicker() {
  if (Platform.OS === 'ios') await press(/^Cancel/);
  else await act(async () => global.device.timeDialog.close({ action: 'dismissedAction' }));
}
