import { useAccountState } from './useAccount';

/** The signed-in user with unsent profile changes, or null. */
export const useUser = () => useAccountState((state, view) => view.rows(state, 'me')[0] ?? null);
