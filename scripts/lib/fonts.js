export const INTER_WEIGHTS = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' };

const span = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Anything outside these falls back to the system's font.
export const LATIN = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}–—‘’“”•…→\u202f`;
export const LATIN_EXTENDED = `${LATIN}${span(0x100, 0x17f)}${span(0x1a0, 0x1b0)}${span(0x1ea0, 0x1ef9)}`;
