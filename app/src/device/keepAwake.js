import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The screen stays on while this is rendered. Browsers drop the lock when hidden, so it is retaken. */
export function KeepAwake() {
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => listener.remove();
  }, []);
  return inFront ? <WakeLock /> : null;
}
