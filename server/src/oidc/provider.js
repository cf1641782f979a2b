import { isLoopback } from '../http/loopback.js';
import { Refusal } from '../http/refusals.js';

const TIMEOUT_SEC = 10;

/** One OpenID Connect provider from the settings. It is first contacted when someone picks it. */
export function connectProvider({ name, issuer, clientId, clientSecret }, log) {
  let discovered;

  async function connect() {
    const oidc = await import('openid-client');
    // Without this, a token from the token endpoint is trusted on TLS alone.
    const execute = [oidc.enableNonRepudiationChecks];
    if (isLoopback(issuer)) execute.push(oidc.allowInsecureRequests);
    try {
      discovered ??= await oidc.discovery(new URL(issuer), clientId, clientSecret, undefined, {
        execute,
        timeout: TIMEOUT_SEC,
      });
    } catch (error) {
      log.warn({ err: error }, `Could not reach ${name}`);
      throw new Refusal(424, `${name} cannot be reached. Try again, or sign in by email.`);
    }
    return { oidc, config: discovered };
  }

  return {
    name,

    async setup() {
      const { config } = await connect();
      return { clientId, authorizationEndpoint: config.serverMetadata().authorization_endpoint };
    },

    /** The ID token's claims, once its signature, issuer, audience, expiry and nonce hold. */
    async verify(redirectUri, { query, state, nonce, codeVerifier }) {
      const { oidc, config } = await connect();
      const answer = Object.assign(new URL(redirectUri), { search: query });
      const expected = {
        pkceCodeVerifier: codeVerifier,
        expectedState: state,
        expectedNonce: nonce,
      };
      try {
        return (await oidc.authorizationCodeGrant(config, answer, expected)).claims();
      } catch (error) {
        log.warn({ code: error.code, reason: error.error }, `${name} did not confirm a sign-in`);
        throw new Refusal(400, `${name} did not confirm the sign-in. Try again.`);
      }
    },
  };
}
