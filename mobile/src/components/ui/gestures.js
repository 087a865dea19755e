// Everything that needs gesture-handler or reanimated. As one module, it is one lazy download in a browser.
export { SwipePages } from './SwipePages';
export { SwipeRow } from './SwipeRow';
