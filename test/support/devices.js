// Devices on the emulators for the length of one test.
import { openDevice } from '../../dev/device.js';
import { aLog, aProfile } from '../../dev/device/records.js';
import { admin, readServer, seedAthlete } from '../../dev/seed.js';
import { shownOn } from './memoryPhones.js';

export { shownOn, syncInTurn } from './memoryPhones.js';

/** Its retries and deadlines wait for `skip`, so a busy machine cannot change what a test sees. */
export async function deviceFor(t, options) {
  const device = await openDevice({ realTimers: false, ...options });
  t.after(device.close);
  return device;
}

/** A new, onboarded athlete holding `changes`, with a `phone` and a `tablet` as `skewsMs` lists them. */
export async function athleteFor(t, { changes = [], skewsMs = [0] } = {}) {
  const athlete = await seedAthlete({ changes: [aProfile(), ...changes] });
  const opening = skewsMs.map((skewMs) => deviceFor(t, { login: athlete.login, skewMs }));
  const [phone, tablet] = await Promise.all(opening);
  return { ...athlete, phone, tablet };
}

export const replacedOn = (device) => shownOn(device, 'replaced').map(({ record }) => record);

// Versions of one log, told apart by their titles.
const titlesOf = (logs) => logs.map(({ title }) => title);
export const titled = (title) => [aLog('row', { title })];
export const titlesOn = (device) => titlesOf(shownOn(device, 'loggedSessions'));
export const serverTitles = async (uid) => titlesOf(await readServer(uid, 'loggedSessions'));

/** Whether a request is Firestore's write of a document whose path holds these words. */
export const writes = (words) => (request) =>
  request.url.includes(':commit') && request.body.includes(words);

/** Gives the next matching request this fate, and resolves when it comes. */
export const interceptOnce = (device, matches, fate) =>
  new Promise((arrived) => {
    device.network.intercept = (request) => {
      if (!matches(request)) return null;
      device.network.intercept = null;
      arrived(request);
      return fate;
    };
  });

/** Holds the next matching request. Resolves to a function that lets it land and awaits its reply. */
export async function holdNext(device, matches) {
  let release;
  const request = await interceptOnce(device, matches, new Promise((go) => (release = go)));
  return () =>
    new Promise((landed) => {
      device.network.onReply = (answered) => answered === request && landed();
      release();
    });
}

/** Everything that the server holds of a user. */
export async function tracesOf(uid) {
  const root = admin.firestore.doc(`users/${uid}`);
  const [{ exists }, collections, { users }] = await Promise.all([
    root.get(),
    root.listCollections(),
    admin.auth.getUsers([{ uid }]),
  ]);
  return [
    exists && 'account',
    users.length > 0 && 'user',
    ...collections.map(({ id }) => id),
  ].filter(Boolean);
}
