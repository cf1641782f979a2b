import { OAuth2Server } from 'oauth2-mock-server';

/** A loopback OpenID Connect provider that signs in whoever `claims` describes. */
export async function startProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  const settings = {
    id: 'acme',
    name: 'Acme',
    issuer: server.issuer.url,
    clientId: 'coffee',
    clientSecret: 'secret',
  };
  const provider = {
    service: server.service,
    env: { OIDC_PROVIDERS: JSON.stringify([settings]) },
    claims: { sub: 'ann-at-acme', email: 'Ann@Example.com', email_verified: true },
    close: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}
