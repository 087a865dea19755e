import { TYPE } from '@/utils/theme';
import { TextPrimitive } from './primitives';
import { unbroken } from './unbroken';

/** `heading` is a level, for text that titles what follows. */
export const Text = ({ variant = 'body', className, children, ...props }) => (
  <TextPrimitive className={[TYPE[variant], className]} {...props}>
    {/* A heading's date may be wider than the screen in large text, so it is left free to wrap. */}
    {typeof children === 'string' && !props.heading ? unbroken(children) : children}
  </TextPrimitive>
);
