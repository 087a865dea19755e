import { timeText } from '@school-pickup/core/editor/fields';
import { allowedRange } from '@school-pickup/core/rules/timeOfDay';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { Field, IconButton } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useTypedField } from '@/hooks/useTypedField';
import { DropButtons } from './DropButtons';
import { TimePicker } from './TimePicker';

// Digits first, with letters a tap away for AM and PM. Only iOS has such a keyboard.
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** A time of the school day, typed or picked. See useTypedField for the props; `zone` names a distant zone. */
export function TimeField({ onDrop, zone, ...props }) {
  const { field, days, need, onChangeText } = props;
  const { t, wording } = useText();
  const { value, errors, fieldProps } = useTypedField(props);
  const [picking, setPicking] = useState(false);
  const early = field === 'earlyTime';

  const { range, limits } = useMemo(() => {
    const allowed = allowedRange(days, { early });
    const span = !allowed
      ? t('field.noHours')
      : allowed.from > allowed.to
        ? t('field.noTimeFits')
        : t('field.range', { from: wording.time(allowed.from), to: wording.time(allowed.to) });
    return { range: allowed, limits: zone ? `${span} (${zone})` : span };
  }, [days, early, zone, t, wording]);

  const pickButton = useMemo(
    () => (
      <IconButton icon="alarm-outline" label={t(`field.pick.${field}`)} onPress={() => setPicking(true)} />
    ),
    [t, field],
  );
  const understood = value && t(`field.reading.${field}`, { time: wording.time(value) });
  const hint = early && need !== 'required' ? `${limits} · ${t('field.emptyIsNormal')}` : limits;

  return (
    <Field
      {...fieldProps}
      icon="time-outline"
      keyboardType={KEYBOARD}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      hint={hint}
      reading={understood && [understood, zone, !range && t('field.noHours')].filter(Boolean).join(' · ')}
      accessory={pickButton}
    >
      <DropButtons errors={errors} onDrop={onDrop} />
      {picking && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          range={range?.from <= range?.to ? range : null}
          onCancel={() => setPicking(false)}
          onPick={(time) => {
            setPicking(false);
            onChangeText(timeText(wording, time, days));
          }}
        />
      )}
    </Field>
  );
}
