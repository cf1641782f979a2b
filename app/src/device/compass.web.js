import { cameraHeading } from '@coffee-guide/domain/ar/heading';
import { radians } from '@coffee-guide/domain/common/geo';

// expo-sensors gives no rotation in a browser. This event is Chromium's, and goes by magnetic north.
const EVENT = 'deviceorientationabsolute';

export function watchCompass({ onHeading, onMissing }) {
  function onReading({ alpha, beta, gamma }) {
    // A device without the sensors sends one event of nulls.
    if (alpha === null) onMissing();
    else
      onHeading(
        cameraHeading({ alpha: radians(alpha), beta: radians(beta), gamma: radians(gamma) }),
      );
  }
  if (`on${EVENT}` in window) window.addEventListener(EVENT, onReading);
  else onMissing();
  return () => window.removeEventListener(EVENT, onReading);
}
