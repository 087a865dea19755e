import { perKey } from '@school-pickup/core/memo';
import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';
import { styleOf } from './styles';

export { color } from './styles';

const mergedStyleOf = perKey((classes) => styleOf(twMerge(classes)));

/**
 * Tailwind classes, given as clsx takes them, to a style. Later classes win. Write each class out whole,
 * since the browser's rules are built from those found in the source.
 */
export const cn = (...classes) => mergedStyleOf(clsx(classes));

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
