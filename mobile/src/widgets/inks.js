import { TONES, color } from '@/utils/theme';

/** The theme's colours as plain values, since a widget is drawn outside the app. */
export const INKS = {
  text: color('gray-900'),
  secondary: color('gray-600'),
  primary: color(TONES.primary.ink),
  tint: color('indigo-50'),
  warning: color(TONES.warning.ink),
};
