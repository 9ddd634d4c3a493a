// Writes and reads the emulators' data directly, past the app and the rules.
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import { NEW_ACCOUNT } from '../src/domain/sync/account.js';
import { readVersion } from '../src/domain/sync/versions.js';
import { realNow } from './clock.js';
import { documentsOf } from './device/documents.js';
import { googleTokenFor } from './emulatorWiring.js';
import { HOST, PORTS, PROJECT_ID } from './ports.js';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;

// The emulator takes at most 4 MB at once.
const BATCH_SIZE = 100;
const HOUR_MS = 3_600_000;

const app = initializeApp({ projectId: PROJECT_ID }, 'seed');
export const admin = { auth: getAuth(app), firestore: getFirestore(app) };

/** A login that nobody has used. */
export const newLogin = (name = 'sam') => `${name}-${randomUUID().slice(0, 8)}`;

/** Signs a login in, creating its Auth user if need be. */
export async function signInAs(login) {
  const method = 'identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator';
  const response = await fetch(`http://${HOST}:${PORTS.auth}/${method}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      requestUri: `http://${HOST}`,
      postBody: `providerId=google.com&id_token=${encodeURIComponent(googleTokenFor(login))}`,
      returnSecureToken: true,
    }),
  });
  if (!response.ok) throw new Error(`Could not sign in ${login}: ${await response.text()}`);
  const { localId: uid, idToken } = await response.json();
  return { uid, idToken };
}

/**
 * Gives a login an open account holding these changes. A new account's look an hour old, as a
 * history would. Later ones arrive as if another device had just synced them.
 */
export async function seedAthlete({ login = newLogin(), changes = [] } = {}) {
  const { uid, idToken } = await signInAs(login);
  const root = admin.firestore.doc(`users/${uid}`);
  const { exists } = await root.get();
  if (!exists) await root.set(NEW_ACCOUNT);

  const at = realNow() - (exists ? 0 : HOUR_MS);
  const syncedAt = exists ? FieldValue.serverTimestamp() : new Date(at);
  for (const documents of chunk(documentsOf(changes, { uid, at }), BATCH_SIZE)) {
    const batch = admin.firestore.batch();
    for (const [path, data] of documents) {
      batch.set(admin.firestore.doc(path), { ...data, syncedAt });
    }
    await batch.commit();
  }
  return { uid, login, idToken };
}

/** The server's live records of one kind, or with `tombstones` all of them. */
export async function readServer(uid, kind, { tombstones = false, profile } = {}) {
  const root = admin.firestore.doc(`users/${uid}`);
  const parents =
    kind === 'plannedSessions' ? await root.collection('blocks').listDocuments() : [root];
  const pages = await Promise.all(parents.map((parent) => parent.collection(kind).get()));
  return pages
    .flatMap(({ docs }) => docs.map((snapshot) => readVersion(kind, snapshot.data(), profile)))
    .filter((record) => tombstones || !record.deleted);
}
