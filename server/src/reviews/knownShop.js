import { notFound } from '../http/refusals.js';
import { resolveShopId } from '../shops/store.js';

/** The real id behind a shop's id or alias. Refuses the request when there is no such shop. */
export async function knownShopId(db, idOrAlias) {
  const shopId = await resolveShopId(db, idOrAlias);
  if (!shopId) throw notFound('That café');
  return shopId;
}
