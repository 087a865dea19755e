export function moveFocus(node) {
  if (!node) return;
  if (node.tabIndex < 0) node.tabIndex = -1;
  node.focus({ preventScroll: true });
}

export const scrollIntoView = (_scrollView, node) => node?.scrollIntoView({ block: 'nearest' });

// In a browser, the alert role does the announcing.
export const announce = () => {};

const STEPS = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function focusNeighbour(radio, step) {
  const group = radio.closest('[role=radiogroup]');
  const radios = [...(group?.querySelectorAll('[role=radio]:not([aria-disabled=true])') ?? [])];
  radios.at((radios.indexOf(radio) + step) % radios.length)?.focus();
}

/** react-native-web gives the space bar to buttons alone, and the arrow keys to nothing. */
export const keyboardProps = (role, onPress) =>
  ['radio', 'checkbox', 'switch'].includes(role) && {
    onKeyDown(event) {
      const step = role === 'radio' && STEPS[event.key];
      if (!step && event.key !== ' ') return;
      event.preventDefault();
      if (step) focusNeighbour(event.currentTarget, step);
      else if (!event.repeat) onPress?.();
    },
  };
