import { callLink } from '@school-pickup/core/links';
import { openURL } from 'expo-linking';

/** Rejects when the device cannot dial, or the school's text holds no number. */
export async function dial(phone) {
  const link = callLink(phone);
  if (!link) throw new Error("The school's phone holds no number to dial.");
  await openURL(link);
}
