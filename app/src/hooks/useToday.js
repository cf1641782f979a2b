import { useSyncExternalStore } from 'react';
import { localDay } from '@coffee-guide/domain/common/days';

function everyMinute(onTick) {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** Today on the device's calendar, also on a screen left open past midnight. */
export const useToday = () => useSyncExternalStore(everyMinute, () => localDay(new Date()));
