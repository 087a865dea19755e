import { openURL } from 'expo-linking';

/** Dials the number alone; an extension follows after a pause. */
export function dial(phone) {
  const [number, extension] = phone.split(/ext|x|#/i).map((part) => part.replace(/[^\d+]/g, ''));
  return openURL(`tel:${number}${extension ? `,${extension}` : ''}`);
}
