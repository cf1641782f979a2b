import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PlainError } from '../data/errors';

export const SHARE_IMAGE = { label: 'Share image', icon: 'share' };

/** Hands a mounted react-native-svg picture to the share sheet, as a PNG at the screen's density. */
export async function shareImage(svg, { fileName, title }) {
  const base64 = await new Promise((resolve) => svg.toDataURL(resolve));
  if (!base64) throw new PlainError('The picture could not be drawn. Try again.');
  const file = new File(Paths.cache, fileName);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
