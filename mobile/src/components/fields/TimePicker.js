import DateTimePicker from '@react-native-community/datetimepicker';
import { toMinutes, toTime } from '@school-pickup/core/calendar/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Dialog } from '@/components/ui';
import { useText } from '@/hooks/useText';

// The picker speaks in instants. One fixed day in UTC keeps the device's zone out of it.
const instantOf = (time) => new Date(Date.UTC(2001, 0, 1, 0, toMinutes(time)));
const timeOf = (instant) => toTime(instant.getUTCHours(), instant.getUTCMinutes());

// The library turns the dial back whenever its handlers change, so it gets the same ones throughout.
function AndroidPicker({ onPick, onCancel, ...props }) {
  const [handlers] = useState(() => ({
    onValueChange: (_event, instant) => onPick(timeOf(instant)),
    onDismiss: onCancel,
  }));
  return <DateTimePicker {...props} {...handlers} />;
}

/** The platform's own picker. `onPick` gets `HH:mm`; cancelling changes nothing. */
export function TimePicker({ title, value, range, onPick, onCancel }) {
  const { t, wording } = useText();
  const noonFits = !range || (range.from <= '12:00' && range.to >= '12:00');
  const [shown, setShown] = useState(() => instantOf(value ?? (noonFits ? '12:00' : range.from)));
  const common = { mode: 'time', value: shown, timeZoneName: 'UTC', testID: 'time-picker' };

  if (Platform.OS === 'android')
    return <AndroidPicker {...common} is24Hour={!wording.hour12} {...{ onPick, onCancel }} />;
  return (
    <Dialog
      title={title}
      confirmTitle={t('field.use', { value: wording.time(timeOf(shown)) })}
      onConfirm={() => onPick(timeOf(shown))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...common}
        display="spinner"
        themeVariant="light"
        onValueChange={(_event, instant) => setShown(instant)}
      />
    </Dialog>
  );
}
