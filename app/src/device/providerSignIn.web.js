import { buildProviderRequest } from './providerRequest';

const KEY = 'provider-visit';

/** Leaves the page, since phone browsers block pop-ups. `takeFinishedVisit` picks it up after. */
export async function visitProvider(providerId, setup) {
  const { url, secrets } = await buildProviderRequest(setup);
  sessionStorage.setItem(KEY, JSON.stringify({ providerId, secrets, path: location.pathname }));
  location.assign(url);
  return null;
}

export function takeFinishedVisit() {
  const visit = JSON.parse(sessionStorage.getItem(KEY));
  const query = location.search;
  if (!visit || !new URLSearchParams(query).has('state')) return null;
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', visit.path);
  return { providerId: visit.providerId, proof: { ...visit.secrets, query } };
}
