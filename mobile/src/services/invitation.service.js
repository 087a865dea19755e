import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the share sheet. expo-sharing takes only files, so with `writeNothing` the text goes as a message. */
export async function shareInvitation({ title, text, writeNothing }) {
  if (writeNothing || !(await isAvailableAsync())) {
    await Share.share({ title, message: text });
    return 'offered';
  }
  const file = new File(Paths.cache, 'School Pickup.txt');
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { dialogTitle: title, mimeType: 'text/plain', UTI: 'public.plain-text' });
  return 'offered';
}
