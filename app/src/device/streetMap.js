import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '@coffee-guide/domain/shops/mercator';

const STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const GLIDE_MS = 300;
const SETTLE_MS = 120;

const stopAt = ({ lat, lng, zoom }) => ({ centerCoordinate: [lng, lat], zoomLevel: zoom });

/**
 * Mapbox's streets under `markers`, each `{key, lat, lng, element}`. It follows `camera`, and calls
 * `onCameraChange` when a gesture ends and `onReady` once it has something to draw. The SDK keeps
 * the tiles that it has shown, and draws them again offline.
 */
export function StreetMap({ token, camera, markers, onCameraChange, onReady, onFailure }) {
  const [authorised, setAuthorised] = useState(false);
  const [start] = useState(() => stopAt(camera));
  const lens = useRef(null);
  const gesture = useRef({ begun: false, timer: null, reported: null });

  useEffect(() => {
    // Android sets the token on another thread, and a map made before that crashes.
    Promise.resolve(setAccessToken(token)).then(() => setAuthorised(true), onFailure);
  }, [token, onFailure]);

  useEffect(() => {
    if (camera === gesture.current.reported) return;
    lens.current?.setCamera({
      ...stopAt(camera),
      animationMode: 'easeTo',
      animationDuration: GLIDE_MS,
    });
  }, [camera, authorised]);

  useEffect(() => {
    const state = gesture.current;
    return () => clearTimeout(state.timer);
  }, []);

  // onMapIdle would wait for tiles, which on a poor connection leaves the pins behind.
  function followGesture({ properties: { center, zoom }, gestures }) {
    const state = gesture.current;
    state.begun ||= gestures.isGestureActive;
    if (!state.begun) return;
    clearTimeout(state.timer);
    state.timer = setTimeout(() => {
      state.begun = false;
      state.reported = { lng: center[0], lat: center[1], zoom };
      onCameraChange(state.reported);
    }, SETTLE_MS);
  }

  function styleLoaded() {
    setTelemetryEnabled(false);
    onReady();
  }

  if (!authorised) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onCameraChanged={followGesture}
      onDidFinishLoadingStyle={styleLoaded}
    >
      <Camera ref={lens} defaultSettings={start} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      {markers.map(({ key, lat, lng, element }) => (
        <MarkerView key={key} coordinate={[lng, lat]} allowOverlap pointerEvents="box-none">
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
