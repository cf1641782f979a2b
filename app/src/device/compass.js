import { getHeadingAsync } from 'expo-location';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { cameraHeading } from '@coffee-guide/domain/ar/heading';
import { withinTurn } from '@coffee-guide/domain/flavor/polar';

// From Android 12, this needs HIGH_SAMPLING_RATE_SENSORS in app.json, or readings come 200 ms apart.
const READING_MS = 50;

// Android's frame has north along y, as cameraHeading expects. Core Motion's has it along x.
const FRAME_OFFSET = Platform.OS === 'ios' ? -90 : 0;

// The system's own heading is wrong on an upright Android phone, but the gap between its two
// norths holds however the phone is held. It has no true north without the location permission.
const readDeclination = () =>
  getHeadingAsync().then(
    ({ trueHeading, magHeading }) => (trueHeading === -1 ? 0 : trueHeading - magHeading),
    () => 0,
  );

/**
 * Calls `onHeading` with where the back camera points, in degrees from north, or `onMissing` if the
 * device has no compass. Gives a function that stops it.
 */
export function watchCompass({ onHeading, onMissing }) {
  let stopped = false;
  let subscription;
  let declination = 0;

  async function start() {
    const sensors = await Promise.all(
      [DeviceMotion, Magnetometer].map((sensor) => sensor.isAvailableAsync()),
    );
    if (stopped) return;
    if (sensors.includes(false)) return onMissing();
    DeviceMotion.setUpdateInterval(READING_MS);
    subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android's first events may come before the rotation sensor's.
      if (rotation) onHeading(withinTurn(cameraHeading(rotation) + FRAME_OFFSET + declination));
    });
    declination = await readDeclination();
  }
  start().catch(onMissing);

  return () => {
    stopped = true;
    subscription?.remove();
  };
}
