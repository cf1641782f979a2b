import { openAuthSessionAsync } from 'expo-web-browser';
import { PHONE_RETURN_URL, PHONE_STATE_PREFIX } from '@coffee-guide/domain/accounts/providers';
import { buildProviderRequest } from './providerRequest';

/** Gives `{providerId, proof}`, or null when the user closes the sheet. */
export async function visitProvider(providerId, setup) {
  const { url, secrets } = await buildProviderRequest(setup, PHONE_STATE_PREFIX);
  const result = await openAuthSessionAsync(url, PHONE_RETURN_URL);
  if (result.type !== 'success') return null;
  return { providerId, proof: { ...secrets, query: new URL(result.url).search } };
}

/** A phone stays on the screen while it waits, so no visit is ever left to pick up. */
export const takeFinishedVisit = () => null;
