// Bare elements. react-native-web's hooks and prop mapping for each would double the time to draw a screen.
import { cn } from '@/utils/theme';

const ARROW_STEPS = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function focusNeighbourRadio(event) {
  const step = ARROW_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const group = event.currentTarget.closest('[role=radiogroup]');
  const radios = [...(group?.querySelectorAll('[role=radio]:enabled') ?? [])];
  radios.at((radios.indexOf(event.currentTarget) + step) % radios.length)?.focus();
}

function onPressableKey(event) {
  // A button presses again on each repeat of a held Enter, which would tick and untick a date.
  if (event.key === 'Enter' && event.repeat) event.preventDefault();
  if (event.currentTarget.matches('[role=radio]')) focusNeighbourRadio(event);
}

export const ViewPrimitive = ({ className, accessible: _phonesOnly, ...props }) => (
  <div className={cn('box', className).classes} {...props} />
);

export function TextPrimitive({
  className,
  heading,
  selectable: _always,
  maxFontSizeMultiplier: _phonesOnly,
  ...props
}) {
  const Tag = heading ? `h${heading}` : 'span';
  return <Tag className={cn('text', className).classes} {...props} />;
}

export const PressablePrimitive = ({ className, onPress, ...props }) => (
  <button
    type="button"
    className={cn('box pressable enabled:active:opacity-70', className).classes}
    onClick={() => onPress()}
    onKeyDown={onPressableKey}
    {...props}
  />
);

// A background, since React sets a new img's source twice, and each time is slow.
export const Picture = ({ source, size, radius }) => (
  <div
    className="shrink-0 bg-cover"
    style={{ width: size, height: size, borderRadius: radius, backgroundImage: `url("${source.uri}")` }}
  />
);
