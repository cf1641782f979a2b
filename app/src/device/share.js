import { Share } from 'react-native';
import { apiUrl } from './network';

/**
 * Shares a `path` of the web app. Gives true if the link was copied instead, which only browsers do.
 * expo-sharing takes only files, and Android ignores `url`, so the link goes in the message.
 */
export async function shareLink({ title, text, path }) {
  const url = apiUrl.replace(/\/api$/, path);
  await Share.share({ title, message: `${text}\n${url}` }, { subject: title });
  return false;
}
