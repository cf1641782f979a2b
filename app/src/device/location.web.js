// expo-location's web watch drops its errors, so a refusal would look like waiting for ever.

const permissionStatus = () => navigator.permissions?.query({ name: 'geolocation' });

// Safari and Firefox go on reporting `prompt` after a yes that lasts for the visit.
let wasGranted = false;

export function watchLocation({ ask, precise, onPosition, onProblem }) {
  let [stopped, watchId, permission] = [false, null, null];

  function watch() {
    navigator.geolocation.clearWatch(watchId);
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        wasGranted = true;
        onPosition({ lat: coords.latitude, lng: coords.longitude });
      },
      (error) => onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: precise, maximumAge: 0 },
    );
  }

  async function start() {
    permission = await permissionStatus();
    if (stopped) return;
    permission?.addEventListener('change', watch);
    const allowed = wasGranted || !permission || permission.state === 'granted';
    // A browser's question can be left unanswered, and the app must not wait for it.
    if (!allowed) onProblem('denied');
    if (allowed || ask) watch();
  }
  start().catch(() => stopped || onProblem('unavailable'));

  return () => {
    stopped = true;
    permission?.removeEventListener('change', watch);
    navigator.geolocation?.clearWatch(watchId);
  };
}

export async function offerLocationSettings() {
  if (!window.isSecureContext) return 'Browsers give your position only to https addresses.';
  return (await permissionStatus())?.state === 'denied'
    ? 'Allow location for this site, using the icon beside your browser’s address bar.'
    : null;
}
