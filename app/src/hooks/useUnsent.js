import { useAccountState } from './useAccount';

/**
 * The writes that the server has not taken, oldest first, as `{id, collection, rowId, action,
 * state, message}`. With a collection, only its own, until the reads that show them have arrived.
 */
export const useUnsent = (collection) =>
  useAccountState((state, view) => (collection ? view.entries(state, collection) : state.outbox));
