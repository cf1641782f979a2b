import { readSession } from '@coffee-guide/domain/brewing/session';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

/** Where a session stands, read from the clock again every `everyMs` while its screen is in front. */
export function useSessionState(session, everyMs) {
  const ticking = useIsFocused() && session.runningSince != null;
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!ticking) return undefined;
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [ticking, everyMs]);
  return readSession(session, new Date().getTime());
}
