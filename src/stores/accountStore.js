// Who is signed in, how far their account has opened, and the ways out of it.
import noop from 'lodash/noop.js';
import { createStore } from 'zustand/vanilla';
import { countOf } from '../utils/words.js';
import { openSession } from './sync/session.js';
import { createSerialQueue } from '../utils/tasks.js';

const LAST_PUSH_MS = 10_000;

const SIGN_IN_ERRORS = new Map([
  ['deadline-exceeded', 'Signing in took too long. Check your connection and try again.'],
  ['auth/network-request-failed', 'Signing in needs a connection. Check yours and try again.'],
  ['auth/user-disabled', 'This account has been disabled.'],
  ['auth/popup-blocked', 'Your browser blocked the sign-in window. Allow pop-ups and try again.'],
  ['PLAY_SERVICES_NOT_AVAILABLE', 'Signing in needs Google Play services on this phone.'],
]);
const SIGN_IN_REFUSED = 'You could not be signed in. Try again.';
const UNREACHABLE = 'Your account could not be reached. Check your connection and try again.';
const UNREADABLE = 'This device’s storage could not be read. Try again.';
const DELETION_OFFLINE = 'Deleting your account needs a connection. Nothing was deleted.';
const DELETION_UNCONFIRMED = 'Apple did not confirm the request, so nothing was deleted.';
const DELETION_UNFINISHED = 'Deleting has not finished. Check your connection and try again.';
const DELETION_SIGNED_OUT =
  'Your sign-in ended during deletion. Sign in to check that it finished.';

const signInEnded = (unsynced) =>
  `Your sign-in has ended. Sign in again to ${unsynced ? `sync ${countOf(unsynced, 'change')}` : 'carry on'}.`;

/** `parts` attach and detach the stores that hold one athlete's data. */
export function createAccountStore({ services, parts, records, sync }) {
  const { accounts, auth, connection, device, schedule } = services;
  const inTurn = createSerialQueue();
  let authUser = null;
  let session = null;
  let deletionToken = null;

  const store = createStore(() => ({
    status: 'starting',
    user: null,
    signingIn: false,
    error: null,
    signIn,
    retry,
    signOut,
    deleteAccount,
    readAccount: async () => session.readAccount(),
  }));
  const { getState: get, setState: set } = store;

  // The stored session only spares the next start a wait, so a full device can do without it.
  const remember = (more) => device.writeSession({ user: get().user, ...more }).catch(noop);

  async function enter(user) {
    set({ user, error: null });
    try {
      session = await openSession(user.uid, { services, parts, onOutcome });
      set({ status: session.isUsable() ? 'ready' : 'opening' });
    } catch {
      set({ status: 'unreachable', error: UNREADABLE });
    }
  }

  /** Only a pass that reached the server can say that there is no profile. */
  function onOutcome(outcome) {
    if (!session) return;
    const { status, user } = get();
    if (outcome === 'deleted') forUser(user, () => leave({ wipe: true }));
    else if (outcome === 'deleting') forUser(user, finishDeletion);
    else if (session.isUsable()) show('ready');
    else if (outcome === 'synced') show('onboarding');
    else if (status === 'opening') show('unreachable', UNREACHABLE);
  }

  function show(status, error = null) {
    if (status !== get().status || error !== get().error) set({ status, error });
  }

  /** Takes a turn, unless someone else is signed in by the time it comes. */
  const forUser = (user, task) => inTurn(() => get().user?.uid === user.uid && task());

  async function closeSession() {
    const closing = session;
    session = null;
    await closing?.close();
  }

  async function forgetUser({ wipe = false, error = null }) {
    const copy = device.copyOf(get().user.uid);
    deletionToken = null;
    set({ status: 'signedOut', user: null, error });
    await closeSession();
    await (wipe ? copy.wipe() : copy.removeSynced()).finally(device.clearSession);
  }

  function leave(options) {
    authUser = null;
    return Promise.all([forgetUser(options), auth.signOut()]);
  }

  async function start() {
    const stored = await device.readSession();
    if (stored?.deletionToken) {
      deletionToken = stored.deletionToken;
      set({ user: stored.user });
      await finishDeletion();
    } else if (stored) {
      await enter(stored.user);
    }
  }

  async function followAuth(signedIn) {
    const { status, user: shown } = get();
    if (status === 'deleting' || (shown && shown.uid === signedIn?.uid)) return;
    if (shown) await forgetUser({ error: signInEnded(session?.unsyncedCount()) });
    if (signedIn) {
      await enter(signedIn);
      await remember();
    } else if (status === 'starting') {
      show('signedOut');
    }
  }

  async function signIn() {
    if (get().signingIn) return;
    set({ signingIn: true, error: null });
    try {
      const displayName = await auth.signIn();
      await inTurn(
        () => displayName && get().user && set({ user: { ...get().user, displayName } }),
      );
    } catch ({ code }) {
      if (!get().user) set({ error: SIGN_IN_ERRORS.get(code) ?? SIGN_IN_REFUSED });
    }
    set({ signingIn: false });
  }

  /** Tries again whatever `error` is about. */
  async function retry() {
    const { status, user } = get();
    if (!user) return signIn();
    if (status === 'deleting') return forUser(user, finishDeletion);
    if (status === 'unreachable') show('opening');
    return session ? sync.getState().syncNow() : forUser(user, () => session ?? enter(user));
  }

  /** Unsynced records stay on the device for this athlete's next sign-in. */
  async function signOut({ force = false } = {}) {
    const { user, status } = get();
    if (!force && session?.unsyncedCount() > 0) {
      await new Promise((resolve) => {
        sync.getState().syncNow().then(schedule(resolve, LAST_PUSH_MS)).then(resolve);
      });
    }
    const unsynced = session?.unsyncedCount() ?? 0;
    if (user && (force || unsynced === 0)) {
      await forUser(user, () => leave({ wipe: status === 'deleting' }));
    }
    return { unsynced };
  }

  async function deleteAccount() {
    const { user } = get();
    const refuse = (sentence) => (cause) => Promise.reject(new Error(sentence, { cause }));
    // There is no way back once the request may have left, so first see that it can arrive.
    await get().readAccount().catch(refuse(DELETION_OFFLINE));
    await auth.revokeProvider().catch(refuse(DELETION_UNCONFIRMED));
    await forUser(user, finishDeletion);
    if (get().error) throw new Error(get().error);
  }

  /** The token is stored because Auth drops a deleted user, whose deletion may have a step to go. */
  async function finishDeletion() {
    show('deleting');
    await closeSession();
    try {
      deletionToken = await auth
        .getIdToken(get().user.uid)
        .catch((error) => deletionToken ?? Promise.reject(error));
      await remember({ deletionToken });
      await accounts.delete(deletionToken);
    } catch ({ code }) {
      if (code !== 'unauthenticated') return show('deleting', DELETION_UNFINISHED);
      return leave({ wipe: true, error: DELETION_SIGNED_OUT });
    }
    return leave({ wipe: true });
  }

  // Auth asks its server before it names a stored user, which can take a minute on a poor network.
  // So the last athlete's copy opens first, and Auth's latest word is followed when it comes.
  inTurn(start);
  auth.onUser((user) => {
    authUser = user;
    inTurn(() => followAuth(authUser));
  });
  records.subscribe(() => get().status === 'onboarding' && session?.isUsable() && show('ready'));
  connection.onOnline((online) => online && get().status === 'deleting' && get().error && retry());

  return store;
}
