import { useAccountState } from './useAccount';

/** One of the user's own rows, or undefined. A review goes by its shop's id. */
export const useRow = (collection, id) =>
  useAccountState((state, view) => view.row(state, collection, id));
