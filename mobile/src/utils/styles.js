import { perKey } from '@school-pickup/core/memo';
import tw from 'twrnc';

// A phone needs a font's own name for each weight.
const INTER_FACES = {
  normal: 'Inter-Regular',
  600: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  800: 'Inter-ExtraBold',
};

export function styleOf(classes) {
  const { fontWeight, ...style } = tw.style(classes);
  return fontWeight ? { ...style, fontFamily: INTER_FACES[fontWeight] } : style;
}

export const color = perKey((name) => tw.color(name));
