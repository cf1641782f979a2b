import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from './fontFiles';

preventAutoHideAsync();

/** True once the first screen can be drawn. The splash stays up until then. */
export function useLaunch(dataReady) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = dataReady && (fontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
