import { BrewReminders } from './components/brewing/BrewReminders';
import { PendingScans } from './screens/Scan/PendingScans';
import { Realtime } from './screens/Social/Realtime';

/** What keeps running while someone is signed in, whichever screen is open. */
export function Services() {
  return (
    <>
      <BrewReminders />
      <PendingScans />
      <Realtime />
    </>
  );
}
