import { Share } from 'react-native';

/**
 * Opens the system's share sheet. Gives true if the link was copied instead, which only browsers do.
 * expo-sharing takes only files, and Android ignores `url`, so the link goes in the message.
 */
export async function shareLink({ title, text, url }) {
  await Share.share({ title, message: `${text}\n${url}` }, { subject: title });
  return false;
}
