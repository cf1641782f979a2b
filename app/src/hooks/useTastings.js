import { palateOf } from '@coffee-guide/domain/fingerprint/fit';
import { PERIODS, tastingsIn, tastingsOf } from '@coffee-guide/domain/fingerprint/tastings';
import { fingerprintOf } from '@coffee-guide/domain/fingerprint/weights';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useCollection, useFirstLoad } from './useCollection';

const noUpdates = () => () => {};

/** The time as of this render, to the minute, so that sums over the history can be kept. */
export function useThisMinute() {
  const minute = useSyncExternalStore(noUpdates, () => Math.floor(Date.now() / 60_000));
  return useMemo(() => new Date(minute * 60_000), [minute]);
}

/** The value as it was when this screen was last on top, so a covered one slows no save. */
function useWhileFocused(value) {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}

/** The user's brews and reviews as tastings, unsent ones included. */
export function useTastings() {
  const brews = useWhileFocused(useCollection('brews'));
  const reviews = useWhileFocused(useCollection('reviews'));
  return useMemo(() => tastingsOf(brews, reviews), [brews, reviews]);
}

/** True while a new device is still reading them. */
export function useTastingsLoading() {
  return [useFirstLoad('brews'), useFirstLoad('reviews')].includes(true);
}

/** By period, what `GET /fingerprint` will say once everything is sent, with the `tastings`. */
export function useFingerprints() {
  const all = useTastings();
  const now = useThisMinute();
  return useMemo(() => {
    const entries = PERIODS.map((period) => {
      const tastings = tastingsIn(all, period, now);
      return [period, { ...fingerprintOf(tastings), tastings }];
    });
    return Object.fromEntries(entries);
  }, [all, now]);
}

export function usePalate() {
  const tastings = useTastings();
  return useMemo(() => palateOf(tastings), [tastings]);
}
