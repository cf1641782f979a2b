import { useEffect } from 'react';

/** While `unsaved`, the browser asks before its tab is reloaded or closed. */
export function useLeaveWarning(unsaved) {
  useEffect(() => {
    if (!unsaved) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
