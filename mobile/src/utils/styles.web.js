import palette from 'tailwindcss/colors';
import './styles.css';

/** A browser gets its rules from Tailwind at build time. `$$css` has react-native-web pass the classes through. */
export const styleOf = (classes) => ({ $$css: true, classes });

export function color(name) {
  const [hue, shade] = name.split('-');
  return shade ? palette[hue][shade] : palette[hue];
}
