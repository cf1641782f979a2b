import { withoutPrivateData } from '../utils/crashEvent';

let sentry;
const earlyCrashes = [];

async function load(dsn) {
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: withoutPrivateData,
    // Native crash reports skip beforeSend, so they must have no trail of URLs to carry.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  return Sentry;
}

export async function reportCrash(error) {
  if (sentry) (await sentry)?.captureException(error);
  else earlyCrashes.push(error);
}

/** Sentry's code is fetched only when the server gives a DSN. */
export function startCrashReports(dsn) {
  sentry ??= load(dsn).catch((error) => console.warn('Crash reports are off.', error));
  earlyCrashes.splice(0).forEach(reportCrash);
}
