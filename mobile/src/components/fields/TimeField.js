import { timeRange, timeText, wholeHoursIn } from '@school-pickup/core/editor/fields';
import { unique } from '@school-pickup/core/lists';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Field, IconButton } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useTypedField } from '@/hooks/useTypedField';
import { useZoneNote } from '@/hooks/useZoneNote';
import { DropButtons } from './DropButtons';
import { Tile, Tiles } from './Tile';
import { TimePicker } from './TimePicker';
import { hourTitle } from './hourTitle';

// Digits first, with letters a tap away for AM and PM. Only iOS has such a keyboard.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Names the schools' clock where it is not the device's. */
function useZone(days) {
  const { t } = useText();
  const zones = unique(unique(days.map(({ school }) => school)).map(useZoneNote()));
  return zones.length > 1 ? t('editor.eachSchoolsTime') : zones[0];
}

/** A time of the school day: typed, dictated or picked. See useTypedField for the props. */
export function TimeField(props) {
  const { field, days, need, after, onChangeText, onDrop } = props;
  const { t, wording } = useText();
  const { value, errors, fieldProps } = useTypedField(props);
  const [picking, setPicking] = useState(false);
  const zone = useZone(days);
  const range = useMemo(() => timeRange(field, days, after), [field, days, after]);
  const someTimeFits = range && range.from <= range.to;
  const enter = (time) => onChangeText(timeText(wording, time, days));

  const span = someTimeFits
    ? t('field.range', { from: wording.time(range.from), to: wording.time(range.to) })
    : t(range ? 'field.noTimeFits' : 'field.noHours');
  const hint = [zone ? `${span} (${zone})` : span, need === 'optional' && t(`field.hint.${field}`)];
  const reading = value && [
    t(`field.reading.${field}`, { value: wording.time(value) }),
    zone,
    !range && t('field.noHours'),
  ];
  const pickButton = useMemo(
    () => (
      <IconButton icon="alarm-outline" label={t(`field.pick.${field}`)} onPress={() => setPicking(true)} />
    ),
    [t, field],
  );

  return (
    <Field
      {...fieldProps}
      icon="time-outline"
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      hint={hint.filter(Boolean).join(' · ')}
      reading={reading?.filter(Boolean).join(' · ')}
      accessory={pickButton}
    >
      {props.children}
      <DropButtons errors={errors} onDrop={onDrop} />
      {need === 'required' && !props.text && someTimeFits && (
        <Tiles>
          {wholeHoursIn(range).map((time) => (
            <Tile
              key={time}
              title={hourTitle(wording, time)}
              aria-label={`${hourTitle(wording, time)}, ${fieldProps.label}`}
              className="min-w-[20%] grow-0"
              faceClassName="px-1"
              onPress={() => enter(time)}
            />
          ))}
        </Tiles>
      )}
      {picking && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          range={someTimeFits ? range : null}
          onCancel={() => setPicking(false)}
          onPick={(time) => {
            setPicking(false);
            enter(time);
          }}
        />
      )}
    </Field>
  );
}
