// Sign in with Google, in a browser.
import { GoogleAuthProvider, browserPopupRedirectResolver, signInWithPopup } from 'firebase/auth';
import { timedOut } from '../time.js';

const CLOSED = ['auth/popup-closed-by-user', 'auth/cancelled-popup-request', 'auth/user-cancelled'];
const TICK_MS = 250;

export const credentials = {
  /** The popup signs in by itself, so there is never a credential left to exchange. */
  async obtain({ auth, limitMs }) {
    const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
    let ticker;
    // Time counts only while this page has the focus, which it loses to the popup.
    const tooSlow = new Promise((_, reject) => {
      let waitedMs = 0;
      ticker = setInterval(() => {
        waitedMs = document.hasFocus() ? waitedMs + TICK_MS : 0;
        if (waitedMs >= limitMs) reject(timedOut());
      }, TICK_MS);
    });
    try {
      await Promise.race([signInWithPopup(auth, provider, browserPopupRedirectResolver), tooSlow]);
    } catch (error) {
      if (!CLOSED.includes(error.code)) throw error;
    } finally {
      clearInterval(ticker);
    }
    return {};
  },
};
