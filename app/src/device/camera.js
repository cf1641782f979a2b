import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';

// The library says nothing while it lists the cameras, nor when it has found none.
const DEVICE_SEARCH_MS = 3000;

export const openCameraSettings = () => Linking.openSettings();

function useIsInForeground() {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}

/**
 * The back camera, running while `isActive`. It asks for permission by itself. `status` is
 * 'starting', 'ready', 'denied' or 'unavailable', and `capture()` gives a photo's uri.
 */
export function useCamera(isActive) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const isInForeground = useIsInForeground();
  const [session, setSession] = useState('starting');
  // Android may be asked again after a refusal, so a refusal does not show in the permission.
  const [isAnswered, setAnswered] = useState(!canRequestPermission);
  const hasAsked = useRef(isAnswered);

  useEffect(() => {
    if (hasAsked.current) return;
    hasAsked.current = true;
    const answered = () => setAnswered(true);
    requestPermission().then(answered, answered);
  }, [requestPermission]);

  // A view that is mounted again starts a new session.
  if (!isActive && session === 'ready') setSession('starting');

  useEffect(() => {
    if (device || !hasPermission || session !== 'starting') return;
    const timer = setTimeout(() => setSession('unavailable'), DEVICE_SEARCH_MS);
    return () => clearTimeout(timer);
  }, [device, hasPermission, session]);

  return {
    status: hasPermission ? session : isAnswered ? 'denied' : 'starting',
    hasTorch: Boolean(device?.hasTorch),
    retry() {
      setSession('starting');
      if (canRequestPermission) return requestPermission();
    },
    async capture() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
    feed: hasPermission &&
      device && {
        device,
        outputs: [photoOutput],
        isActive: isActive && isInForeground,
        onStarted: () => setSession('ready'),
        onStopped: () => setSession((now) => (now === 'ready' ? 'starting' : now)),
        // Once it runs, errors are about one request, such as a torch that was overruled.
        onError: () => setSession((now) => (now === 'ready' ? now : 'unavailable')),
      },
  };
}

/** The picture from `useCamera`, filling its parent. */
export function CameraView({ camera: { feed, status, hasTorch }, torch }) {
  if (!feed) return null;
  const canLight = hasTorch && status === 'ready' && feed.isActive;
  return (
    <Camera
      {...feed}
      torchMode={canLight ? (torch ? 'on' : 'off') : undefined}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
