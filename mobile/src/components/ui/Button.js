import { createContext, useContext } from 'react';
import { ActivityIndicator, Dimensions } from 'react-native';
import { color } from '@/utils/theme';
import { Wrap } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { frame: 'bg-indigo-600', ink: 'white' },
  tinted: { frame: 'bg-indigo-50', ink: 'indigo-700' },
  outline: { frame: 'border border-gray-300 bg-white', ink: 'gray-700' },
  danger: { frame: 'bg-red-700', ink: 'white' },
  ghost: { frame: '', ink: 'indigo-700' },
  disabled: { frame: 'bg-gray-200', ink: 'gray-600' },
};

const RowShare = createContext(null);

/** The Buttons inside share each line evenly, and stack where two do not fit or the text is large. */
export const ButtonRow = ({ className, ...props }) => (
  <RowShare
    value={['shrink grow', Dimensions.get('window').fontScale > 1.3 ? 'basis-full' : 'basis-[140px]']}
  >
    <Wrap className={['w-full items-stretch', className]} {...props} />
  </RowShare>
);

export function Button({ title, icon, variant = 'primary', small, busy, disabled, className, ...props }) {
  const { frame, ink } = VARIANTS[disabled ? 'disabled' : variant];
  const share = useContext(RowShare);
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      className={[
        'max-w-full flex-row items-center justify-center gap-2 rounded-xl py-2',
        small ? 'px-3' : 'min-h-[52px] px-4',
        frame,
        share,
        className,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color(ink)} />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Text variant={small ? 'label' : 'button'} className={`shrink text-center text-${ink}`}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A square tile with an icon; `label` is its spoken name. */
export function IconButton({ icon, label, primary, busy, className, ...props }) {
  const ink = primary ? 'white' : props.disabled ? 'gray-400' : 'gray-900';
  return (
    <Touchable
      aria-label={label}
      className={[
        'items-center justify-center rounded-xl',
        primary ? 'bg-indigo-600' : 'bg-gray-100',
        className,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={color(ink)} /> : <Icon name={icon} size={22} ink={ink} />}
    </Touchable>
  );
}
