// Callers and documents for the tests of firestore.rules.
import { serverTimestamp } from 'firebase/firestore/lite';
import { openDevice } from '../../dev/device.js';
import { documentsOf } from '../../dev/device/documents.js';
import {
  aBlock,
  aLog,
  aMessage,
  aProfile,
  aReplacedEdit,
  aReport,
  aSession,
  aTarget,
  aTemplate,
  aTrashedCopy,
  anExercise,
} from '../../dev/device/records.js';
import { seedAthlete } from '../../dev/seed.js';

export const SYNCED_NOW = { syncedAt: serverTimestamp() };

const oneOfEach = (userId) => [
  aProfile(),
  aTarget('row'),
  anExercise('one'),
  aBlock('spring'),
  aSession('one'),
  aLog('one'),
  aMessage('one'),
  aTemplate('one'),
  aReport('one'),
  aReplacedEdit(aLog('one'), { userId }),
  aTrashedCopy(aLog('one'), { userId }),
];

/** The app's own SDK, signed in to a new open account, with the app itself stopped. */
export async function callerFor({ signIn = true } = {}) {
  const { uid, login } = await seedAthlete();
  const device = await openDevice({ login, signIn, realTimers: false });
  device.kill();
  return { uid, firestore: device.firebase.firestore, close: device.close };
}

/** Whether the rules let a request through. Any other failure is the test's own. */
export const allowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** A valid { path, data } of this kind, as the app would send it. */
export function documentOf(kind, { uid, deleted = false }) {
  const change = oneOfEach(uid).find((one) => one.kind === kind);
  const [[path, data]] = documentsOf([{ ...change, deleted }], { uid, at: 1 });
  return { path, data: { ...data, ...SYNCED_NOW } };
}
