import { randomUUID } from 'expo-crypto';

/** The provider's sign-in URL, with PKCE, and the secrets that the server needs along with its answer. */
export async function buildProviderRequest(
  { clientId, redirectUri, authorizationEndpoint },
  statePrefix = '',
) {
  const { AuthRequest } = await import('expo-auth-session');
  const [state, nonce] = [`${statePrefix}${randomUUID()}`, randomUUID()];
  const request = new AuthRequest({
    clientId,
    redirectUri,
    state,
    scopes: ['openid', 'email'],
    extraParams: { nonce },
  });
  // AuthRequest appends "?…" itself, so an endpoint's own query has to go in as parameters.
  const [endpoint, ownQuery] = authorizationEndpoint.split('?');
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: endpoint });
  return {
    url: ownQuery ? `${url}&${ownQuery}` : url,
    secrets: { state, nonce, codeVerifier: request.codeVerifier },
  };
}
