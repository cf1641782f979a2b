import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { client } from '../client';

/** `status` is `loading`, `signedOut` or `signedIn`. `error` says why loading is being retried. */
export const useSession = () =>
  useStore(
    client.store,
    useShallow(({ status, error }) => ({ status, error })),
  );
