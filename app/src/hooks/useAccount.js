import { useStore } from 'zustand';
import { client } from '../client';

/** The signed-in account, or an empty one that reads from the server and keeps nothing. */
export const useAccount = () => useStore(client.store, (state) => state.account ?? client.guest);

/** `select(state, view)` must give the same object until what it selects has changed. */
export function useAccountState(select) {
  const { store, view } = useAccount();
  return useStore(store, (state) => select(state, view));
}
