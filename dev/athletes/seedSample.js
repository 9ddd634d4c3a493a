// Puts the sample athlete in the emulators afresh, so that their block is always dated from today.
import { SAMPLE_LOGIN } from '../ports.js';
import { admin, seedAthlete, signInAs } from '../seed.js';
import { sampleAthlete } from './sample.js';

export async function seedSampleAthlete() {
  const { uid } = await signInAs(SAMPLE_LOGIN);
  await admin.firestore.recursiveDelete(admin.firestore.doc(`users/${uid}`));
  await admin.auth.deleteUser(uid);
  await seedAthlete({ login: SAMPLE_LOGIN, changes: await sampleAthlete() });
}
