import { Dimensions } from 'react-native';

export function setWidth(width) {
  const size = { width, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}
