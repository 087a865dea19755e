import { Text as NativeText } from 'react-native';
import { TYPE, cn } from '@/utils/theme';

/** `heading` is a level, for text that titles what follows. */
export function Text({ variant = 'body', className, heading, ...props }) {
  const role = heading ? { role: 'heading', 'aria-level': heading } : null;
  return <NativeText style={cn(TYPE[variant], className)} {...role} {...props} />;
}
