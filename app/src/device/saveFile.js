import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the text to the share sheet, which can save it to Files or Drive. */
export async function saveJsonFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
