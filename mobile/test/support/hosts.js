// Reads the native views that the app has drawn, leaving out those of covered screens.
import { screen } from '@testing-library/react-native';

const isHidden = ({ type, props }) =>
  typeof type === 'string' && Boolean(props['aria-hidden'] || props.accessibilityElementsHidden);

function shownIn(node, isWanted) {
  if (typeof node === 'string') return isWanted(node) ? [node] : [];
  if (isHidden(node)) return [];
  const inside = node.children.flatMap((child) => shownIn(child, isWanted));
  return isWanted(node) ? [node, ...inside] : inside;
}

export const hostsOf = (type, area = screen.UNSAFE_root) => shownIn(area, (node) => node.type === type);

export const textsIn = (area) => shownIn(area, (node) => typeof node === 'string');

function spoken(node) {
  if (typeof node === 'string') return node;
  if (isHidden(node)) return '';
  const inside = () => node.children.map(spoken).join('');
  if (typeof node.type !== 'string') return inside();
  return ` ${node.props['aria-label'] ?? node.props.accessibilityLabel ?? inside()} `;
}

/** A view's label, or else its text, as a screen reader would say it. */
export const nameOf = (element) => spoken(element).replace(/\s+/g, ' ').trim();

export function stateOf(element) {
  const { props } = element;
  const flag = (name) => (props[`aria-${name}`] ?? props.accessibilityState?.[name]) === true;
  return {
    name: nameOf(element),
    checked: flag('checked') || props.value === true || props.on === true,
    disabled: flag('disabled') || props.disabled === true || props.editable === false,
    value: props.value,
    description: props.accessibilityHint,
  };
}
