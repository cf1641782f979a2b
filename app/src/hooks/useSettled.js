import { useEffect, useState } from 'react';

/** `value`, once it has stopped changing: one request for a word, not one a letter. */
export function useSettled(value, quietMs = 150) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
