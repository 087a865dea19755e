import { AccessibilityInfo } from 'react-native';

/** Moves the keyboard to an input, or the screen reader to anything else. */
export function moveFocus(node) {
  if (node?.isFocused) node.focus();
  else if (node) AccessibilityInfo.sendAccessibilityEvent(node, 'focus');
}

export function scrollIntoView(scrollView, node) {
  const content = scrollView?.getInnerViewRef();
  if (content) node?.measureLayout(content, (_x, y) => scrollView.scrollTo({ y: Math.max(0, y - 16) }));
}

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
