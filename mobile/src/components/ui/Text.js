import { TYPE, cn } from '@/utils/theme';
import { TextPrimitive } from './primitives';

/** `heading` is a level, for text that titles what follows. */
export function Text({ variant = 'body', className, heading, ...props }) {
  const role = heading ? { role: 'heading', 'aria-level': heading } : null;
  return <TextPrimitive style={cn(TYPE[variant], className)} {...role} {...props} />;
}
