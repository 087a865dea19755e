import * as gestures from './gestures';

export const useGestures = () => gestures;
