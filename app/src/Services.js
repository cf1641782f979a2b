import { useEffect } from 'react';
import { startCrashReports } from './device/crashReports';
import { useServerOptions } from './hooks/useServerOptions';

/** What keeps running while someone is signed in, whichever screen is open. */
export function Services({ children }) {
  const { sentryDsn } = useServerOptions();
  useEffect(() => {
    if (sentryDsn) startCrashReports(sentryDsn);
  }, [sentryDsn]);

  return children;
}
