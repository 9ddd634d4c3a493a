// One device in the simulation, and the things that go wrong for it.
import { EventEmitter, once } from 'node:events';
import { SYNCED_KINDS } from '../../src/domain/sync/versions.js';
import { unpackEntry } from '../../src/services/deviceValues.js';
import { openDevice } from '../device.js';
import { leaveInFormat1 } from '../device/firstRelease.js';

const DAY_MS = 86_400_000;
const LONGEST_DEADLINE_MS = 30_000;

export const SKEWS_MS = [0, DAY_MS, -DAY_MS];
export const INTERRUPTIONS = ['cut', 'drop', 'loseReply', 'landLate', 'kill', 'killWriting'];

/** `onInterruption` hears of one when it really strikes, which for most is at a later request. */
export async function openActor({ login, skewMs, dice, ledger, consent, onInterruption }) {
  const device = await openDevice({ login, skewMs, realTimers: false });
  const events = new EventEmitter();
  const lateRequests = [];
  let armed = null;
  let alive = true;

  function kill() {
    alive = false;
    device.kill();
    events.emit('step');
  }

  /** Whether the armed interruption is one of these, and its moment has come. */
  function strike(kinds) {
    if (!kinds.includes(armed?.kind) || armed.after-- > 0) return null;
    const { kind } = armed;
    armed = null;
    onInterruption(kind);
    return kind;
  }

  device.network.intercept = () => {
    const kind = strike(['drop', 'loseReply', 'landLate', 'kill']);
    if (kind === 'kill') kill();
    if (kind !== 'landLate') return kind;
    if (alive) device.skip(LONGEST_DEADLINE_MS);
    return new Promise((release) => lateRequests.push(release));
  };
  device.network.onReply = () => void events.emit('step');

  function noteWrite(key, text) {
    const kind = key.split('/')[2];
    if (!SYNCED_KINDS.includes(kind)) return;
    const { record, pending } = unpackEntry(text);
    const held = unpackEntry(device.disk.values.get(key)) ?? {};
    const seen = held.migrated ? { ...held.record, format: undefined } : held.record;
    ledger.note({ kind, record, madeFrom: pending ? seen : undefined });
    if (kind !== 'profile') return;
    consent.noteChange(device, { before: held.record.aiConsentAt, after: record.aiConsentAt });
  }
  device.disk.beforeWrite = (key, text) =>
    strike(['killWriting']) ? kill() : noteWrite(key, text);

  const watchSync = () => device.stores.sync.subscribe(() => events.emit('step'));
  watchSync();

  async function reopen() {
    alive = true;
    await device.reopen();
    watchSync();
  }

  /** Lets sync run for this many replies, so that the next edit can land in the middle of a pass. */
  async function run(steps) {
    const isSyncing = () => alive && device.state('sync').phase === 'syncing';
    for (let left = steps; left > 0 && isSyncing(); left -= 1) await once(events, 'step');
  }

  return {
    device,
    run,

    interrupt(kind) {
      if (kind !== 'cut') armed ??= { kind, after: dice.below(6) };
      else if (device.network.reachable) {
        device.setOnline(false);
        onInterruption(kind);
      }
    },

    /** Time passes: the app is reopened, the network may return, the clock may be reset. */
    async recover() {
      if (!alive) await reopen();
      if (dice.chance(0.3)) device.setOnline(true);
      if (dice.chance(0.3)) lateRequests.shift()?.();
      if (dice.chance(0.02)) device.skewMs = dice.pick(SKEWS_MS);
    },

    /** Resolves to the undo changes once the app has said "saved", or to none if it died first. */
    async save(changes) {
      let undo = null;
      device.commit(changes).then(
        (result) => {
          undo = result;
          events.emit('step');
        },
        // A pull that is not on screen yet may have taken the session's block.
        (error) => {
          undo = [];
          events.emit(/block has been deleted/.test(error.message) ? 'step' : 'error', error);
        },
      );
      while (alive && !undo) await once(events, 'step');
      return undo ?? [];
    },

    /** The first release saves this, and the next start is the update. Gives the entry it left. */
    saveInFormat1(edit) {
      const at = Date.now();
      const held = device.disk.values.get(`v1/${device.uid}/${edit.kind}/${edit.id}`);
      const { pending, record } = JSON.parse(held ?? '{}');
      // A pull that is not on screen yet may have taken the record.
      if (pending || record?.deleted) return null;
      kill();
      const entry = leaveInFormat1(device, { ...edit, at });
      ledger.note(entry);
      return entry;
    },

    /** Ends all trouble, and restarts so that only what is on the disk counts. */
    async heal() {
      armed = null;
      lateRequests.splice(0).forEach((release) => release());
      device.setOnline(true);
      await reopen();
      await device.syncNow();
    },
  };
}
