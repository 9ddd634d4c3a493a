// Sign in with Apple, on iOS.
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

export const credentials = {
  /** Gives no credential when the athlete closes the sheet. Apple tells the name only once. */
  async obtain() {
    const rawNonce = randomUUID();
    try {
      const { identityToken: idToken, fullName } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      return {
        credential: new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
        displayName: fullName?.givenName,
      };
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return {};
      throw error;
    }
  },

  /**
   * The SDK's `revokeAccessToken` takes an access token, and Apple gives a native app only an
   * authorization code. So this makes the request that Firebase's own iOS SDK makes.
   */
  async revoke({ auth, settings, within, limitMs }) {
    const { authorizationCode } = await signInAsync();
    const request = {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': settings.iosBundleId,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await within(limitMs, auth.currentUser.getIdToken()),
      }),
    };
    const url = `${REVOKE_URL}?key=${settings.firebase.apiKey}`;
    const response = await within(limitMs, fetch(url, request));
    if (!response.ok) throw new Error(`Revoking the Apple token failed with ${response.status}`);
  },
};
