import { useEffect, useEffectEvent } from 'react';
import { client } from '../../client';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { takeFinishedVisit, visitProvider } from '../../device/providerSignIn';
import { useAction } from '../../hooks/useAction';
import { useRemote } from '../../hooks/useRemote';
import { useServerOptions } from '../../hooks/useServerOptions';

const pathOf = (providerId) => `/auth/providers/${encodeURIComponent(providerId)}`;

async function finishVisit({ providerId, proof }) {
  const { data } = await client.api.post(pathOf(providerId), proof);
  await client.signIn(data);
}

async function signInWith(providerId) {
  const { data: setup } = await client.api.get(pathOf(providerId));
  const visit = await visitProvider(providerId, setup);
  if (visit) await finishVisit(visit);
}

async function enterDemo(token) {
  const { data: user } = await client.api.get('/me', {
    headers: { Authorization: `Bearer ${token}` },
  });
  await client.signIn({ token, user });
}

/** A button for each provider that the operator has set up. A demo server lets the visitor straight in. */
export function OtherWaysIn() {
  const providers = useRemote('/auth/providers').data?.items ?? [];
  const { demoToken } = useServerOptions();
  const attempt = useAction((work) => work());

  const resume = useEffectEvent((token) => {
    const visit = takeFinishedVisit();
    if (visit) attempt.run(() => finishVisit(visit));
    else if (token) attempt.run(() => enterDemo(token));
  });
  useEffect(() => resume(demoToken), [demoToken]);

  return (
    <>
      {providers.map(({ id, name }) => (
        <Button
          key={id}
          kind="outline"
          disabled={attempt.busy}
          onPress={() => attempt.run(() => signInWith(id))}
        >
          Continue with {name}
        </Button>
      ))}
      {attempt.error ? <Notice kind="error">{attempt.error}</Notice> : null}
    </>
  );
}
