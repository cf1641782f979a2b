import * as Location from 'expo-location';
import { Linking } from 'react-native';

const CACHED_FIX_MAX_AGE_MS = 5 * 60_000;

/**
 * Calls `onPosition({lat, lng})` as the device moves, or `onProblem('denied' | 'unavailable')`.
 * With `ask`, it may show the system's question. Gives the function that stops it.
 */
export function watchLocation({ ask, precise, onPosition, onProblem }) {
  let [stopped, subscription] = [false, null];
  const report = ({ coords }) =>
    stopped || onPosition({ lat: coords.latitude, lng: coords.longitude });
  const fail = (problem) => stopped || onProblem(problem);

  async function start() {
    let permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted && ask) permission = await Location.requestForegroundPermissionsAsync();
    // With the system's location switch off, Android's watch stays silent and reports no error.
    if (!permission.granted || !(await Location.hasServicesEnabledAsync())) return fail('denied');

    const cached = await Location.getLastKnownPositionAsync({ maxAge: CACHED_FIX_MAX_AGE_MS });
    if (cached) report(cached);
    subscription = await Location.watchPositionAsync(
      {
        accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
        distanceInterval: precise ? 3 : 15,
        mayShowUserSettingsDialog: false,
      },
      report,
      () => fail('unavailable'),
    );
    if (stopped) subscription.remove();
  }
  start().catch(() => fail('unavailable'));

  return () => {
    stopped = true;
    subscription?.remove();
  };
}

/** Where asking again would do nothing, opens the settings or gives the words that explain how. */
export async function offerLocationSettings() {
  if (!(await Location.hasServicesEnabledAsync()))
    return 'Switch on Location in your phone’s settings.';
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && !canAskAgain) await Linking.openSettings();
  return null;
}
