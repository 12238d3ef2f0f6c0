import { hash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';

import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const apple = createAppleSignIn({ firebaseApiKey: 'api-key', bundleIdentifier: 'app.example' });

function buildAppleError(code) {
  return Object.assign(new Error('The request failed'), { code });
}

test('Apple receives the SHA-256 digest of the nonce that Firebase receives', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
  const { rawNonce } = await apple.requestCredential();
  expect(signInAsync.mock.lastCall[0].nonce).toBe(hash('sha256', rawNonce));
});

test('a cancelled request resolves to null', async () => {
  signInAsync.mockRejectedValue(buildAppleError('ERR_REQUEST_CANCELED'));
  expect(await apple.requestCredential()).toBeNull();
});

test('any other Apple error rejects', async () => {
  signInAsync.mockRejectedValue(buildAppleError('ERR_REQUEST_FAILED'));
  await expect(apple.requestCredential()).rejects.toThrow('The request failed');
});

test('revocation sends the authorization code as token type CODE', async () => {
  global.fetch = jest.fn(async () => ({ ok: true }));
  await apple.revokeToken('code', 'id-token');
  expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: 'id-token',
  });
});

test('a refused revocation rejects', async () => {
  global.fetch = jest.fn(async () => ({ ok: false, status: 400 }));
  await expect(apple.revokeToken('code', 'id-token')).rejects.toThrow('status 400');
});
