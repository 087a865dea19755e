import { Pressable } from 'react-native';
import { keyboardProps } from '@/utils/focus';
import { cn } from '@/utils/theme';

/** Anything that can be tapped: at least 48 points, with a role, and dimmed while pressed. */
export function Touchable({ role = 'button', className, onPress, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => cn('min-h-12 min-w-12', className, pressed && 'opacity-70')}
      {...(!disabled && keyboardProps(role, onPress))}
      {...props}
    />
  );
}
