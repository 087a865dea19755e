import { perKey } from '@school-pickup/core/memo';
import { clsx } from 'clsx';
import { Platform, StyleSheet } from 'react-native';
import { twMerge } from 'tailwind-merge';
import tw from 'twrnc';

const INTER_FACES = {
  400: 'Inter-Regular',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
  800: 'Inter-ExtraBold',
};

// A phone needs a font's own name for each weight; a browser picks the face by weight.
function withFont({ fontWeight, ...style }) {
  if (!fontWeight) return style;
  return Platform.OS === 'web'
    ? { ...style, fontWeight, fontFamily: 'Inter, system-ui, sans-serif' }
    : { ...style, fontFamily: INTER_FACES[{ normal: 400, bold: 700 }[fontWeight] ?? fontWeight] };
}

const styleOf = perKey((classes) => StyleSheet.create({ style: withFont(tw.style(twMerge(classes))) }).style);

/** Tailwind classes, given as clsx takes them, to a style. Later classes win. */
export const cn = (...classes) => styleOf(clsx(classes));

export const color = perKey((name) => tw.color(name));

export const TYPE = {
  hero: 'text-[28px] leading-[34px] font-extrabold text-gray-900',
  title: 'text-[20px] leading-[26px] font-bold text-gray-900',
  section: 'text-[17px] leading-[23px] font-bold text-gray-900',
  button: 'text-[16px] leading-[22px] font-bold',
  strong: 'text-[15px] leading-[21px] font-semibold text-gray-900',
  body: 'text-[15px] leading-[21px] font-normal text-gray-700',
  label: 'text-[14px] leading-[20px] font-semibold text-gray-700',
  secondary: 'text-[13px] leading-[18px] font-normal text-gray-600',
  caption: 'text-[12px] leading-[16px] font-semibold text-gray-600',
};

/** Each tone is its 700 text on its own 50 tint, which keeps WCAG's contrast. */
export const TONES = {
  primary: { ink: 'indigo-700', tint: 'bg-indigo-50', edge: 'border-indigo-200' },
  success: { ink: 'emerald-700', tint: 'bg-emerald-50', edge: 'border-emerald-200' },
  warning: { ink: 'amber-700', tint: 'bg-amber-50', edge: 'border-amber-200' },
  danger: { ink: 'red-700', tint: 'bg-red-50', edge: 'border-red-200' },
  neutral: { ink: 'gray-600', tint: 'bg-gray-100', edge: 'border-gray-200' },
};

/** From this width on, a phone is unfolded and screens have two columns. */
export const UNFOLDED_WIDTH = 640;
