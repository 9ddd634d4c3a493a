// Who is signed in, how far their account has opened, and the ways out of it.
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import { createStore } from 'zustand/vanilla';
import { NOT_DELETED, NOT_OPENED, PARTINGS, signInError } from '../domain/sync/accountWords.js';
import { isOutOfReach } from '../domain/sync/failures.js';
import { createSerialQueue } from '../utils/tasks.js';
import { createLeftovers } from './leftovers.js';
import { openSession } from './sync/session.js';

const LAST_PUSH_MS = 10_000;
const DELETED_ELSEWHERE = { wipe: true, parting: PARTINGS.deletedElsewhere };

/** `parts` attach and detach the stores that hold one athlete's data. */
export function createAccountStore({ services, parts, records, sync }) {
  const { accounts, auth, cloudOf, connection, device, errors, schedule } = services;
  const leftovers = createLeftovers(services);
  const inTurn = createSerialQueue();
  let authUser = null;
  let session = null;
  let deletionToken = null;

  const store = createStore(() => ({
    /** While 'reading', the records are only those that Today needs. Once 'ready', they are whole. */
    status: 'starting',
    user: null,
    signingIn: false,
    error: null,
    /** While signed out: { title, detail } of how the last athlete left, if they should know. */
    parting: null,
    /** While deleting: the request failed, and the server has said that nothing was deleted. */
    intact: false,
    signIn,
    signInAgain,
    retry,
    signOut,
    deleteAccount,
    keepAccount,
    readAccount: async () => session.readAccount(),
  }));
  const { getState: get, setState: set } = store;

  // The stored session only spares the next start a wait, so a full device can do without it.
  const remember = (more) => device.writeSession({ user: get().user, ...more }).catch(noop);

  async function enter(user) {
    set({ user, error: null, parting: null, intact: false });
    try {
      session = await openSession(user.uid, { services, parts, onOutcome });
      if (session.isUsable()) set({ status: 'reading' });
      await session.whole;
      set({ status: session.isUsable() ? 'ready' : 'opening' });
    } catch (error) {
      errors.report('open', error);
      set({ status: 'unreachable', error: NOT_OPENED.storage });
      await closeSession();
    }
  }

  /** Only a pass that reached the server can say that there is no profile. */
  function onOutcome(outcome) {
    if (!session) return;
    const { status, user } = get();
    const unread = session.whyProfileIsUnread();
    if (outcome === 'deleted') forUser(user, () => leave(DELETED_ELSEWHERE));
    else if (outcome === 'deleting') forUser(user, finishDeletion);
    else if (session.isUsable()) show('ready');
    else if (unread) show('unreachable', NOT_OPENED[unread]);
    else if (outcome === 'synced') show('onboarding');
    else if (status === 'opening') show('unreachable', NOT_OPENED[outcome]);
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

  async function forgetUser({ wipe = false, parting = null }) {
    const copy = device.copyOf(get().user.uid);
    deletionToken = null;
    set({ status: 'signedOut', user: null, error: null, parting, intact: false });
    await closeSession();
    if (wipe) errors.clear();
    await (wipe ? copy.wipe() : copy.removeSynced()).finally(device.clearSession);
    leftovers.forgetOwners();
  }

  function leave(options) {
    authUser = null;
    return Promise.all([forgetUser(options), auth.signOut()]);
  }

  async function start() {
    const stored = await device.readSession().catch(noop);
    if (stored?.deletionToken) {
      deletionToken = stored.deletionToken;
      set({ user: stored.user });
      await resumeDeletion();
    } else if (stored) {
      await enter(stored.user);
    }
  }

  /** Auth drops a user without saying whether their sign-in expired or their account is gone. */
  async function whySignInEnded() {
    const isDeleted = await accounts.isDeleted(get().user.uid).catch(noop);
    return isDeleted ? DELETED_ELSEWHERE : { parting: PARTINGS.expired(session?.unsyncedCount()) };
  }

  /** For a sign-in that the server no longer takes. Unsynced work and drafts stay. */
  function signInAgain() {
    return forUser(get().user, async () => leave(await whySignInEnded()));
  }

  async function followAuth(signedIn) {
    const { status, user: shown } = get();
    if (status === 'deleting' || (shown && shown.uid === signedIn?.uid)) return;
    if (shown) await forgetUser(await whySignInEnded());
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
    } catch (error) {
      if (!isOutOfReach(error)) errors.report('signIn', error);
      if (!get().user) set({ error: signInError(error.code) });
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
    const { user, status, intact } = get();
    if (!force && session?.unsyncedCount() > 0) {
      await new Promise((resolve) => {
        sync.getState().syncNow().then(schedule(resolve, LAST_PUSH_MS)).then(resolve);
      });
    }
    const unsynced = session?.unsyncedCount() ?? 0;
    if (user && (force || unsynced === 0)) {
      const parting = intact ? PARTINGS.notDeleted : PARTINGS.maybeDeleted;
      await forUser(user, () => leave(status === 'deleting' ? { wipe: !intact, parting } : {}));
    }
    return { unsynced };
  }

  async function deleteAccount() {
    const { user } = get();
    const refuse = (sentence) => (cause) => Promise.reject(new Error(sentence, { cause }));
    // There is no way back once the request may have left, so first see that it can arrive.
    await get().readAccount().catch(refuse(NOT_DELETED.offline));
    await auth.revokeProvider().catch(refuse(NOT_DELETED.unconfirmed));
    await forUser(user, finishDeletion);
    if (get().error) throw new Error(get().error);
  }

  /** The token is stored because Auth drops a deleted user, whose deletion may have a step to go. */
  async function finishDeletion() {
    set({ status: 'deleting', error: null, intact: false });
    await closeSession();
    try {
      deletionToken = await auth
        .getIdToken(get().user.uid)
        .catch((error) => deletionToken ?? Promise.reject(error));
      await remember({ deletionToken });
      await accounts.delete(deletionToken);
    } catch (error) {
      if (!isOutOfReach(error)) errors.report('deleteAccount', error);
      if (await showIfIntact()) return;
      if (error.code !== 'unauthenticated') return show('deleting', NOT_DELETED.unfinished);
      return leave({ wipe: true, parting: PARTINGS.maybeDeleted });
    }
    return leave({ wipe: true });
  }

  /** A deletion's first step marks the account, so one that is still open has lost nothing. */
  async function showIfIntact() {
    const account = await cloudOf(get().user.uid).readAccount().catch(noop);
    const intact = account?.state === 'open';
    if (intact) set({ error: NOT_DELETED.untouched, intact });
    return intact;
  }

  /** Carries on with a deletion that has begun. One that has not waits for the athlete's word. */
  async function resumeDeletion() {
    show('deleting');
    if (!(await showIfIntact())) await finishDeletion();
  }

  async function keepAccount() {
    const { user } = get();
    await forUser(user, async () => {
      if (!get().intact) return;
      deletionToken = null;
      await remember();
      await enter(user);
    });
  }

  async function wipeLeftovers() {
    const wiped = await leftovers.wipeDeleted({ except: get().user?.uid }).catch(noop);
    if (wiped && !get().user) set({ parting: PARTINGS.deletedElsewhere });
  }

  function onReachable() {
    const { status, user, error, intact } = get();
    if (status === 'starting') return;
    if (status === 'deleting' && error && !intact) forUser(user, resumeDeletion);
    wipeLeftovers();
  }

  // Auth asks its server before it names a stored user, which can take a minute on a poor network.
  // So the last athlete's copy opens first, and Auth's latest word is followed when it comes.
  const wipeOnce = once(wipeLeftovers);
  function onUser(user) {
    authUser = user;
    inTurn(() => followAuth(authUser)).then(wipeOnce);
  }
  inTurn(start).finally(() => auth.onUser(onUser));
  records.subscribe(() => get().status === 'onboarding' && session?.isUsable() && show('ready'));
  connection.onOnline((online) => online && onReachable());
  connection.onForeground((inFront) => inFront && onReachable());

  return store;
}
