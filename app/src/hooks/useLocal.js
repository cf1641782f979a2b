import { useCallback, useMemo, useState } from 'react';
import { useAccount, useAccountState } from './useAccount';

const checked = (stored, schema, fallback) => {
  const result = stored === undefined ? undefined : schema.safeParse(stored);
  return result?.success ? result.data : fallback;
};

/**
 * Like `useState`, but kept on this device for this account and shared by every user of `key`.
 * A stored value that fails `schema` reads as `fallback`. Setting undefined removes it.
 */
export function useLocal(key, schema, fallback) {
  const account = useAccount();
  const [first] = useState({ schema, fallback });
  const stored = useAccountState((state) => state.local[key]);
  const value = useMemo(() => checked(stored, first.schema, first.fallback), [stored, first]);

  const setValue = useCallback(
    (next) => {
      const current = () =>
        checked(account.store.getState().local[key], first.schema, first.fallback);
      return account.setLocal(key, typeof next === 'function' ? next(current()) : next);
    },
    [account, key, first],
  );
  return [value, setValue];
}
