import { TYPE } from '@/utils/theme';
import { TextPrimitive } from './primitives';

/** `heading` is a level, for text that titles what follows. */
export const Text = ({ variant = 'body', className, ...props }) => (
  <TextPrimitive className={[TYPE[variant], className]} {...props} />
);
