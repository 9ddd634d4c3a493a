// Points the app's real services at the emulators. Runs in the dev app and in Node.
import { GoogleAuthProvider, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import upperFirst from 'lodash/upperFirst.js';
import { emulatorSettings } from './emulatorSettings.js';

/** The Auth emulator takes plain claims in place of a Google ID token. 'sam-4f2a' is named Sam. */
export const googleTokenFor = (login) =>
  JSON.stringify({
    sub: login,
    name: upperFirst(login.split('-')[0]),
    email: `${login}@example.com`,
    email_verified: true,
  });

export function emulatorWiring({ host, ports, login }) {
  return {
    settings: emulatorSettings({ host, ports }),
    credentials: {
      obtain: async () => ({ credential: GoogleAuthProvider.credential(googleTokenFor(login)) }),
    },
    connect({ auth, firestore }) {
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
      connectFirestoreEmulator(firestore, host, ports.firestore);
    },
  };
}
