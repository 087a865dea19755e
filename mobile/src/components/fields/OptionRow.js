import { fieldsOf } from '@school-pickup/core/rules/fields';
import { memo } from 'react';
import { KIND_ICONS } from '@/components/plans/Description';
import { Box, Icon, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';

function asksFor(t, wording, option) {
  const fields = Object.entries(fieldsOf('dismissal', option));
  const phrase = (need, names) => {
    const parts = names.map(([field]) => t(`option.asks.${field}`));
    return parts.length ? t(`option.${need}`, { fields: wording.list(parts) }) : null;
  };
  return [
    phrase(
      'required',
      fields.filter(([, need]) => need === 'required'),
    ),
    phrase(
      'optional',
      fields.filter(([field, need]) => need === 'optional' && field !== 'note'),
    ),
  ];
}

/** `marks` says whose usual or current plan it is; `reason` says why it cannot be had on some dates. */
export const OptionRow = memo(function OptionRow({ option, checked, marks, reason, disabled, onChoose }) {
  const { t, wording } = useText();
  const closes =
    option.cutoffTime && !reason && t('option.closes', { time: wording.time(option.cutoffTime) });
  const about = [option.hint, ...asksFor(t, wording, option), closes].filter(Boolean).join(' · ');
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={[option.label, marks, about, reason].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onChoose(option)}
      className={[
        'flex-row items-center gap-3 rounded-xl border-[1.5px] px-3 py-2',
        checked ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200 bg-white',
        disabled && 'bg-gray-100',
      ]}
    >
      <Icon
        name={KIND_ICONS[option.kind] ?? KIND_ICONS.other}
        size={24}
        ink={disabled ? 'gray-500' : 'indigo-600'}
      />
      <Box className="flex-1">
        <Text variant="strong" className={disabled && 'text-gray-600'}>
          {option.label}
        </Text>
        {marks ? (
          <Text variant="caption" className="text-emerald-700">
            {marks}
          </Text>
        ) : null}
        {about ? <Text variant="secondary">{about}</Text> : null}
        {reason ? (
          <Text variant="secondary" className="text-amber-800">
            {reason}
          </Text>
        ) : null}
      </Box>
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        ink={checked ? 'indigo-600' : 'gray-500'}
      />
    </Touchable>
  );
});
