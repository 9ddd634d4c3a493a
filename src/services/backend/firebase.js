// Starts the Firebase SDK, and gives the two services that stand on it.
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore/lite';
import { createAuthService } from './authService.js';
import { createDatabase } from './database.js';

/** `connect` may point the SDK at other addresses before its first request. */
export function startFirebase({ settings, persistence, connect, name }) {
  const app = initializeApp(settings.firebase, name);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  // Firestore would log each failed request whole, with the athlete's notes in it.
  setLogLevel('silent');
  connect?.({ auth, firestore });
  return { auth, firestore };
}

export const servicesOn = ({ auth, firestore }, { credentials, settings, within }) => ({
  auth: createAuthService({ auth, credentials, settings, within }),
  database: createDatabase({ firestore, within }),
});
