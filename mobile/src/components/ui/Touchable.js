import { PressablePrimitive } from './primitives';

/** Anything that can be tapped: at least 48 points, with a role, and dimmed while pressed. */
export const Touchable = ({ role = 'button', className, ...props }) => (
  <PressablePrimitive role={role} className={['min-h-12 min-w-12', className]} {...props} />
);
