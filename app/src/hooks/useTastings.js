import { palateOf } from '@coffee-guide/domain/fingerprint/fit';
import { PERIODS, tastingsIn, tastingsOf } from '@coffee-guide/domain/fingerprint/tastings';
import { fingerprintOf } from '@coffee-guide/domain/fingerprint/weights';
import { useIsFocused } from '@react-navigation/native';
import memoizeOne from 'memoize-one';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useCollection, useFirstLoad } from './useCollection';

const noUpdates = () => () => {};

// Each keeps its last answer, so every screen after the first gets the sums for free.
const minuteAt = memoizeOne((minute) => new Date(minute * 60_000));
const sharedTastings = memoizeOne(tastingsOf);
const sharedPalate = memoizeOne(palateOf);
const sharedPrints = memoizeOne((all, now) =>
  Object.fromEntries(
    PERIODS.map((period) => {
      const tastings = tastingsIn(all, period, now);
      return [period, { ...fingerprintOf(tastings), tastings }];
    }),
  ),
);

/** The time as of this render, to the minute, so that sums over the history can be kept. */
export const useThisMinute = () =>
  minuteAt(useSyncExternalStore(noUpdates, () => Math.floor(Date.now() / 60_000)));

/** The value as it was when this screen was last on top, so a covered one slows no save. */
function useWhileFocused(value) {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}

/** The user's brews and reviews as tastings, unsent ones included. */
function useTastings() {
  const brews = useWhileFocused(useCollection('brews'));
  const reviews = useWhileFocused(useCollection('reviews'));
  return useMemo(() => sharedTastings(brews, reviews), [brews, reviews]);
}

/** True while a new device is still reading them. */
export function useTastingsLoading() {
  return [useFirstLoad('brews'), useFirstLoad('reviews')].includes(true);
}

/** By period, what `GET /fingerprint` will say once everything is sent, with the `tastings`. */
export function useFingerprints() {
  const all = useTastings();
  const now = useThisMinute();
  return useMemo(() => sharedPrints(all, now), [all, now]);
}

export function usePalate() {
  const tastings = useTastings();
  return useMemo(() => sharedPalate(tastings), [tastings]);
}
