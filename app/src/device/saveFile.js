import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PlainError } from '../data/errors';

/**
 * Hands the ZIP at the API's `path` to the share sheet, which can save it to Files or Drive. It goes
 * straight to a file, since years of photos would not fit in memory.
 */
export async function saveZipFile(client, path, name) {
  const file = new File(Paths.cache, name);
  const options = { headers: { Authorization: `Bearer ${client.token()}` }, idempotent: true };
  await File.downloadFileAsync(client.api.getUri({ url: path }), file, options).catch((cause) => {
    throw new PlainError(
      'Couldn’t download it. Check your connection and free space, and try again.',
      { cause },
    );
  });
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
