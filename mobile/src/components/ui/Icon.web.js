// The build writes a font and a CSS rule for each icon in use, so a glyph is not part of the page's text.
export const Icon = ({ name, size = 20, ink = 'gray-600' }) => (
  <i aria-hidden data-icon={name} className={`icon text-${ink}`} style={{ fontSize: size }} />
);
