import Ionicons from '@expo/vector-icons/Ionicons';

// The build cuts the font down to the icons in use. CSS draws the glyph, so it is not part of the page's text.
export const Icon = ({ name, size = 20, ink = 'gray-600' }) => (
  <i
    aria-hidden
    data-glyph={String.fromCodePoint(Ionicons.glyphMap[name])}
    className={`icon text-${ink}`}
    style={{ fontSize: size }}
  />
);
