// A phone for Node: its disk, clock, timers and signals, and the app's real stores running on them.
import { createDevice } from '../../src/services/deviceCopy.js';
import { createErrorLog } from '../../src/services/errorLog.js';
import { createLaterStores } from '../../src/stores/createLaterStores.js';
import { createStores } from '../../src/stores/createStores.js';
import { newId } from './documents.js';
import { createDisk, storageOn } from './storage.js';

/** Resolves to a store's state once it passes a test. */
export const until = (store, holds) =>
  new Promise((resolve) => {
    const check = (state) => {
      if (!holds(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });

const isSettled = ({ status }) => !['starting', 'reading', 'opening'].includes(status);

/**
 * `backendOf({ schedule, newId, isAlive })` gives the services that talk to a server, and `network`
 * is the way there. With `realTimers` off, a timer fires only through `skip`.
 */
export function createPhone({ backendOf, network, realTimers, now = () => Date.now() }) {
  let run = null;
  let online = true;

  function schedule(timers, task, delayMs) {
    const timer = { delayMs, fire: () => timers.delete(timer) && task() };
    const handle = realTimers ? setTimeout(timer.fire, delayMs).unref() : undefined;
    timers.add(timer);
    return () => {
      timers.delete(timer);
      clearTimeout(handle);
    };
  }

  const phone = {
    disk: createDisk(),
    network,
    /** How far this phone's clock is ahead. */
    skewMs: 0,
    /** What the file picker gives next, each { name, bytes }. */
    filesToPick: [],
    sharedFiles: [],
    cues: [],
    keptAwake: false,
    allowsNotifications: true,
    /** The waiting notifications, by channel. */
    alerts: {},
    /** Set it to a promise, to hold a start back from reading the history. */
    firstScreen: Promise.resolve(),
    services: null,
    stores: null,

    get uid() {
      return phone.state('account').user?.uid;
    },
    state: (store) => phone.stores[store].getState(),
    commit: (changes) => phone.state('records').commit(changes),
    syncNow: () => phone.state('sync').syncNow(),

    /** Starts the app, killing it first if it runs. Resolves once it has opened all that it can. */
    async reopen() {
      phone.kill();
      const mine = { timers: new Set(), onOnline: [], onForeground: [] };
      run = mine;
      const isAlive = () => run === mine;
      const timing = {
        schedule: (task, delayMs) => schedule(mine.timers, () => isAlive() && task(), delayMs),
        newId,
      };
      const storage = storageOn(phone.disk, isAlive);
      phone.services = {
        ...backendOf({ ...timing, isAlive }),
        ...timing,
        now: () => now() + phone.skewMs,
        uptime: now,
        firstScreen: phone.firstScreen,
        loadAfterPaint: (load) => load(),
        cues: {
          give: (cue, { muted }) => phone.cues.push(muted ? 'buzz' : cue),
          keepAwake: (on) => (phone.keptAwake = on),
        },
        notifications: {
          ask: async () => phone.allowsNotifications,
          replace: (channel, alerts) => (phone.alerts[channel] = alerts),
        },
        device: createDevice(storage),
        errors: createErrorLog({ storage, now }),
        release: { version: '0.0.0', system: 'node' },
        disclosure: {},
        pickFiles: async ({ mostBytes = Infinity } = {}) =>
          phone.filesToPick.splice(0).map(({ name, bytes }) => ({
            name,
            size: bytes.length,
            bytes: bytes.length > mostBytes ? null : bytes,
          })),
        shareFile: async (file) => void phone.sharedFiles.push(file),
        forgetSharedFiles: () => phone.sharedFiles.splice(0),
        connection: {
          onOnline(listener) {
            mine.onOnline.push(listener);
            listener(online);
          },
          onForeground: (listener) => mine.onForeground.push(listener),
        },
      };
      phone.stores = createStores(phone.services).extend(createLaterStores);
      await until(phone.stores.account, isSettled);
    },

    /** Stops the app dead: nothing more of it reaches the disk or the network. */
    kill() {
      if (run) network.hangUp();
      run = null;
    },

    async signIn() {
      await phone.state('account').signIn();
      await until(phone.stores.account, isSettled);
    },

    /** Airplane mode: the network goes, and the app is told. */
    setOnline(isOnline) {
      online = isOnline;
      network.reachable = isOnline;
      if (!isOnline) network.hangUp();
      run?.onOnline.forEach((listener) => listener(isOnline));
    },

    setForeground: (inFront) => run.onForeground.forEach((listener) => listener(inFront)),

    /** Fires every waiting timer that was set for this long or less: deadlines, retries, drafts. */
    skip(ms) {
      for (const timer of [...run.timers]) if (timer.delayMs <= ms) timer.fire();
    },
  };
  return phone;
}
