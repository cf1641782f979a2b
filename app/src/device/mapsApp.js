import { Linking, Platform } from 'react-native';

// Android reads the label up to the first closing bracket, which encodeURIComponent lets through.
const encode = (name) => encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');

/** Shows a place in the phone's own maps app, or on openstreetmap.org from a browser. */
export const openInMaps = ({ name, lat, lng }) =>
  Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${encode(name)}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${encode(name)})`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`,
    }),
  );
