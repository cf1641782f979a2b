import { useEffect } from 'react';
import { BrewReminders } from './components/brewing/BrewReminders';
import { startCrashReports } from './device/crashReports';
import { useServerOptions } from './hooks/useServerOptions';
import { PendingScans } from './screens/Scan/PendingScans';
import { Realtime } from './screens/Social/Realtime';

/** What keeps running while someone is signed in, whichever screen is open. */
export function Services() {
  const { sentryDsn } = useServerOptions();
  useEffect(() => {
    if (sentryDsn) startCrashReports(sentryDsn);
  }, [sentryDsn]);

  return (
    <>
      <BrewReminders />
      <PendingScans />
      <Realtime />
    </>
  );
}
