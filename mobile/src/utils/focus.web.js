export function moveFocus(node) {
  if (!node) return;
  if (node.tabIndex < 0) node.tabIndex = -1;
  node.focus({ preventScroll: true });
}

export const scrollIntoView = (_scrollView, node) => node?.scrollIntoView({ block: 'nearest' });

// In a browser, the alert role does the announcing.
export const announce = () => {};
