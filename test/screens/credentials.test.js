// Our side of Apple's and Google's sign-in. Their side, and Firebase's, are mocks here.
import { createHash } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { signInWithPopup } from 'firebase/auth';
import { Platform } from 'react-native';
import { credentials } from '../../src/services/backend/credentials';
import { credentials as webCredentials } from '../../src/services/backend/credentials.web.js';

const mockSha256 = (text) => createHash('sha256').update(text).digest('hex');

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (algorithm, text) => mockSha256(text),
  randomUUID: () => 'nonce',
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('firebase/auth', () => ({
  signInWithPopup: jest.fn(),
  GoogleAuthProvider: Object.assign(
    jest.fn(() => ({ setCustomParameters: jest.fn() })),
    { credential: (idToken) => ({ providerId: 'google.com', idToken }) },
  ),
  OAuthProvider: function OAuthProvider(providerId) {
    this.credential = (tokens) => ({ providerId, ...tokens });
  },
}));

const context = {
  auth: { currentUser: { getIdToken: async () => 'firebase-token' } },
  settings: {
    firebase: { apiKey: 'key' },
    googleWebClientId: 'client',
    iosBundleId: 'app.sledline',
  },
  within: (limitMs, promise) => promise,
};

if (Platform.OS === 'ios') {
  test('Apple gets the hashed nonce and Firebase the raw one', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'apple-token', fullName: { givenName: 'Sam' } });
    expect(await credentials.obtain(context)).toEqual({
      credential: { providerId: 'apple.com', idToken: 'apple-token', rawNonce: 'nonce' },
      displayName: 'Sam',
    });
    expect(signInAsync.mock.lastCall[0].nonce).toBe(mockSha256('nonce'));
  });

  test('closing Apple’s sheet is no error, and a failure is', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await credentials.obtain(context)).toEqual({});
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(credentials.obtain(context)).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });

  test('revoking sends a fresh authorization code, and fails if that is refused', async () => {
    signInAsync.mockResolvedValue({ authorizationCode: 'apple-code' });
    global.fetch = jest.fn().mockResolvedValue({ ok: true });
    await credentials.revoke(context);
    expect(JSON.parse(fetch.mock.lastCall[1].body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-token',
    });

    fetch.mockResolvedValue({ ok: false, status: 400 });
    await expect(credentials.revoke(context)).rejects.toThrow('400');
  });
} else {
  test('Google’s ID token becomes the credential, and closing its sheet gives none', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
    expect(await credentials.obtain(context)).toEqual({
      credential: { providerId: 'google.com', idToken: 'google-token' },
    });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'client' });

    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await credentials.obtain(context)).toEqual({});
  });
}

test('in a browser, time in the popup is free, waiting on the page is limited, and closing is no error', async () => {
  jest.useFakeTimers();
  global.document = { hasFocus: () => false };
  signInWithPopup.mockReturnValue(new Promise(() => {}));
  const failed = jest.fn();
  webCredentials.obtain({ limitMs: 10_000 }).catch(failed);
  await jest.advanceTimersByTimeAsync(60_000);
  document.hasFocus = () => true;
  await jest.advanceTimersByTimeAsync(9900);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(failed.mock.lastCall[0].code).toBe('deadline-exceeded');

  signInWithPopup.mockRejectedValue({ code: 'auth/popup-closed-by-user' });
  expect(await webCredentials.obtain({ limitMs: 10_000 })).toEqual({});
});
