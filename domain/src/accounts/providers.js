import * as z from 'zod';

/** Providers send everyone back to the server, which hands a `state` with this prefix to the app. */
export const PHONE_STATE_PREFIX = 'phone-';
export const PHONE_RETURN_URL = 'coffeeguide://sign-in';

const token = z.string().regex(/^[\w.~-]{16,128}$/, 'Not a valid sign-in attempt');

export const provider = z.object({ id: z.string(), name: z.string() });

export const providerSetup = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
});

/** `query` is the provider's answer, and the rest is what the device kept secret while it waited. */
export const providerProof = z.object({
  query: z.string().max(4096),
  state: token,
  nonce: token,
  codeVerifier: token,
});
