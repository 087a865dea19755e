import { Wrap } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill. As a 'radio' or 'checkbox' it has a `checked` state; as a 'button' it has none. */
export function Chip({ title, role = 'button', checked, icon, children, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(checked)}
      className={[
        'max-w-full flex-row items-center justify-center gap-2 rounded-3xl border-[1.5px] px-3 py-1',
        checked ? 'border-indigo-600 bg-indigo-50' : 'border-gray-200 bg-white',
      ]}
      {...props}
    >
      {children}
      {icon && <Icon name={icon} size={16} ink="indigo-700" />}
      <Text variant="label" className={['shrink', checked && 'text-indigo-700']}>
        {title}
      </Text>
      {role === 'checkbox' && checked && <Icon name="checkmark" size={16} ink="indigo-700" />}
    </Touchable>
  );
}

/** One of a few `choices`, each `{value, title}`. */
export function ChipGroup({ label, choices, value, onChange, disabled }) {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          title={choice.title}
          checked={choice.value === value}
          disabled={disabled}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Wrap>
  );
}
