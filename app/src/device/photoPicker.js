import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { shrinkPhoto } from './photoShrink';

/** A browser's file picker offers the camera itself; a phone has two separate pickers. */
export const HAS_SEPARATE_CAMERA = Platform.OS !== 'web';

const UNREADABLE = 'That file could not be read as a photo. Try a JPEG or PNG.';
const NO_CAMERA = 'Allow the camera in your phone’s settings, or choose from your photos.';

async function collect(launch, limit) {
  let assets;
  try {
    assets = (await launch()).assets ?? [];
  } catch {
    return { uris: [], problem: UNREADABLE };
  }
  const uris = [];
  let problem = assets.length > limit ? `There was room for only ${limit} of those.` : null;
  // One at a time: a decoded camera photo takes some 50 MB.
  for (const asset of assets.slice(0, limit)) {
    try {
      uris.push(await shrinkPhoto(asset.uri));
    } catch {
      problem = UNREADABLE;
    }
  }
  return { uris, problem };
}

/**
 * Lets the user choose photos. Gives `{uris, problem}`: JPEGs of at most 1280 px, and a message
 * when some of the choice was left out. Cancelling gives neither.
 */
export const choosePhotos = (limit = 1) =>
  collect(
    () =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }),
    limit,
  );

/** The same, from the system's camera. */
export async function snapPhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { uris: [], problem: NO_CAMERA };
  return collect(() => ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }), 1);
}
