import { fieldsOf } from '@school-pickup/core/rules/fields';
import { memo } from 'react';
import { KIND_ICONS } from '@/components/plans/Description';
import { Box, Icon, Text, Touchable } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** "Needs a car number", and "Can take a time". Every option can take a note, so that is not said. */
function asksFor({ t, wording }, option) {
  const needs = Object.entries(fieldsOf('dismissal', option));
  return ['required', 'optional'].map((wanted) => {
    const parts = needs
      .filter(([field, need]) => need === wanted && (need === 'required' || field !== 'note'))
      .map(([field]) => t(`option.asks.${field}`));
    return parts.length > 0 && t(`option.${wanted}`, { fields: wording.list(parts) });
  });
}

/**
 * `marks` says whose usual or current plan it is, `closes` when its own deadline is, and `reason` why it
 * cannot be had on some dates. All are text, so that a row redraws only when its words change.
 */
export const OptionRow = memo(function OptionRow(props) {
  const { option, first, checked, marks, closes, reason, disabled, onChoose } = props;
  const text = useText();
  const leaves = option.time && text.wording.t('plan.leavesAt', { time: text.wording.time(option.time) });
  const facts = disabled ? [] : [leaves, option.hint, ...asksFor(text, option), closes];
  const about = facts.filter(Boolean).join(' · ');
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      aria-label={[option.label, marks, about, reason].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onChoose(option)}
      className={['flex-row items-center gap-3 px-3 py-1.5', !first && 'border-t border-gray-200']}
    >
      <Icon
        name={KIND_ICONS[option.kind] ?? KIND_ICONS.other}
        size={22}
        ink={disabled ? 'gray-400' : 'indigo-600'}
      />
      <Box className="flex-1">
        <Text variant="strong" className={disabled && 'font-normal text-gray-600'}>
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
        name={checked ? 'checkmark-circle' : disabled ? 'lock-closed-outline' : 'radio-button-off'}
        size={22}
        ink={checked ? 'indigo-600' : disabled ? 'gray-400' : 'gray-500'}
      />
    </Touchable>
  );
});
