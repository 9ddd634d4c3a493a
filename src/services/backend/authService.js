// Firebase Auth, with the platform's own source of credentials.
import { onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';

const SIGN_IN_MS = 10_000;

const describe = ({ uid, displayName, email }) => ({ uid, displayName, email });

export function createAuthService({ auth, credentials, settings, within }) {
  const context = { auth, settings, within, limitMs: SIGN_IN_MS };

  async function currentToken(uid) {
    await auth.authStateReady();
    const user = auth.currentUser;
    if (user && user.uid === (uid ?? user.uid)) return user.getIdToken();
    throw Object.assign(new Error('Sign in again to continue.'), { code: 'unauthenticated' });
  }

  return {
    /** The first call comes only after Auth has asked its server about the stored user. */
    onUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && describe(user))),

    /**
     * The user arrives through `onUser`. Resolves to their name when only the provider knows it.
     * The time limit leaves out however long they spend in the provider's own sheet.
     */
    async signIn() {
      const { credential, displayName } = await credentials.obtain(context);
      if (credential) await within(SIGN_IN_MS, signInWithCredential(auth, credential));
      return displayName;
    },

    signOut: () => signOut(auth),

    /** Given a uid, it refuses to hand over anyone else's token. */
    getIdToken: (uid) => within(SIGN_IN_MS, currentToken(uid)),

    /** Gives up the app's access to the provider's account, where the provider requires that. */
    revokeProvider: async () => credentials.revoke?.(context),
  };
}
