import * as Sentry from '@sentry/react-native';
import { renderHook } from '@testing-library/react-native';
import axios from 'axios';
import { File } from 'expo-file-system';
import { useFonts } from 'expo-font';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { hide } from 'expo-splash-screen';
import { openAuthSessionAsync } from 'expo-web-browser';
import { PHONE_RETURN_URL, PHONE_STATE_PREFIX } from '@coffee-guide/domain/accounts/providers';
import { reportCrash, startCrashReports } from '../src/device/crashReports';
import { useLaunch } from '../src/device/launch';
import { visitProvider } from '../src/device/providerSignIn';
import { saveZipFile } from '../src/device/saveFile';
import { tokenStore } from '../src/device/tokenStore';
import { linking } from '../src/navigation/routes';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

test('the token is kept on this phone only, until it is cleared', async () => {
  await tokenStore.set('a.b.c');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await tokenStore.get()).toBe('a.b.c');
  await tokenStore.clear();
  expect(await tokenStore.get()).toBeNull();
});

describe('a provider’s sign-in', () => {
  const setup = {
    clientId: 'coffee',
    redirectUri: 'https://coffee.example/back',
    authorizationEndpoint: 'https://id.example/authorize?policy=short',
  };

  test('sends a challenge, and gives its verifier with the answer', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `${PHONE_RETURN_URL}?code=7` });
    const { proof } = await visitProvider('id', setup);
    const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
    const hash = require('node:crypto').createHash('sha256').update(proof.codeVerifier);
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      policy: 'short',
      redirect_uri: setup.redirectUri,
      state: proof.state,
      nonce: proof.nonce,
      code_challenge: hash.digest('base64url'),
    });
    expect(proof.state.startsWith(PHONE_STATE_PREFIX)).toBe(true);
    expect([returnUrl, proof.query]).toEqual([PHONE_RETURN_URL, '?code=7']);
  });

  test.each(['cancel', 'dismiss'])('gives nothing on %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    expect(await visitProvider('id', setup)).toBeNull();
  });

  test('returns by a link that opens no screen', () => {
    const path = `${PHONE_RETURN_URL}?code=7`.replace(linking.prefixes[0], '');
    expect(linking.getStateFromPath(path, linking.config)).toBeUndefined();
  });
});

test('a crash waits for a DSN, and its report holds nothing private', async () => {
  const [early, late] = [new Error('early'), new Error('late')];
  await reportCrash(early);
  expect(Sentry.init).not.toHaveBeenCalled();
  startCrashReports('https://key@sentry.example/1');
  await reportCrash(late);
  expect(Sentry.captureException.mock.calls.flat()).toEqual([early, late]);

  const [options] = Sentry.init.mock.lastCall;
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  const report = options.beforeSend({
    user: { email: 'ada@example.com' },
    request: { url: '/shops?lat=52.52' },
    exception: { values: [{ type: 'Error', value: 'ada@example.com at 52.5201' }] },
  });
  expect(report.exception.values[0].value).toBe('[email] at [number]');
  expect(JSON.stringify(report)).not.toMatch(/ada|52/);
});

test('the splash waits for data and fonts, but not for a font that failed', () => {
  useFonts.mockReturnValue([false, null]);
  const { result, rerender } = renderHook(useLaunch, { initialProps: true });
  useFonts.mockReturnValue([false, new Error('No font')]);
  rerender(false);
  expect(hide).not.toHaveBeenCalled();
  rerender(true);
  expect([result.current, hide.mock.calls.length]).toEqual([true, 1]);
});

test('the export is downloaded over the last one, and only a whole one is shared', async () => {
  const client = { api: axios.create({ baseURL: 'http://127.0.0.1:1/api' }), token: () => 'a.b.c' };
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Cut'));
  await expect(saveZipFile(client, '/me/archive', 'export.zip')).rejects.toThrow(/connection/);
  expect(shareAsync).not.toHaveBeenCalled();

  download.mockResolvedValueOnce();
  await saveZipFile(client, '/me/archive', 'export.zip');
  const [url, file, options] = download.mock.lastCall;
  expect(url).toBe('http://127.0.0.1:1/api/me/archive');
  expect(options).toEqual({ headers: { Authorization: 'Bearer a.b.c' }, idempotent: true });
  expect(shareAsync.mock.lastCall).toMatchObject([file.uri, { mimeType: 'application/zip' }]);
});
