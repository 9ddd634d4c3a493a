// Runs one athlete's sync passes, one at a time, and tries again after a failure.
import clamp from 'lodash/clamp.js';
import noop from 'lodash/noop.js';
import { isOutOfReach } from '../../domain/sync/failures.js';
import { fetchChanges, pull } from './pull.js';
import { push } from './push.js';
import { createSerialQueue } from '../../utils/tasks.js';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

/** A run of saves, such as a block being generated, pulls no more often than this. */
const PULL_EVERY_MS = 60_000;

/** A glance goes only this far back over the last one. The next pull finds anything that it missed. */
const GLANCE_OVERLAP_MS = 10_000;

/** `onPass` hears { outcome: 'synced' | 'unreachable' | 'failed' | 'deleting' | 'deleted', retrying }. */
export function createSyncLoop({ services, replica, cloud, onStart, onPass }) {
  const { accounts, auth, errors, now, schedule } = services;
  const inTurn = createSerialQueue();
  let queued = null;
  let wanted = {};
  let glancedAt = 0;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry = noop;
  let stopped = false;

  async function accountState() {
    const account = await cloud.readAccount();
    return account?.state ?? accounts.open(await auth.getIdToken());
  }

  /** The server's time fell between asking and hearing, so the offset moves only as far as it must. */
  async function learnServerTime() {
    const askedAt = now();
    const serverTime = await cloud.readServerTime();
    const known = replica.progress().offsetMs;
    const offsetMs = clamp(known, serverTime - now(), serverTime - askedAt);
    if (offsetMs !== known) await replica.advance({ offsetMs });
    return serverTime;
  }

  async function exchange({ thorough, glance }) {
    // Listed before the clock is read, so that all of them were truly saved before `serverTime`.
    const entries = [...replica.pending.values()].filter(({ refusal }) => thorough || !refusal);
    const serverTime = await learnServerTime();
    const overtaken = await push(entries, { replica, cloud, errors, serverTime });
    const { pulledAt } = replica.progress();
    if (thorough || overtaken || serverTime - pulledAt > PULL_EVERY_MS) {
      await pull({ replica, cloud, serverTime });
    } else if (glance) {
      const since = Math.max(pulledAt, glancedAt) - GLANCE_OVERLAP_MS;
      await fetchChanges({ replica, cloud, since });
      glancedAt = serverTime;
    }
  }

  /** The account document costs a read, so it is looked at only at first and after a refusal. */
  async function attempt(asked) {
    if (replica.progress().pulledAt !== null) {
      try {
        await exchange(asked);
        return 'synced';
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    const state = await accountState();
    if (state !== 'open') return state;
    await exchange(asked);
    return 'synced';
  }

  function outcomeOf(error) {
    if (stopped || isOutOfReach(error)) return 'unreachable';
    errors.report('sync', error);
    return 'failed';
  }

  async function pass() {
    const asked = wanted;
    queued = null;
    wanted = {};
    if (stopped) return;
    cancelRetry();
    onStart();
    const outcome = await attempt(asked).catch(outcomeOf);
    if (stopped) return;

    const contended = [...replica.pending.values()].some(({ refusal }) => refusal === 'contended');
    const retrying = ['unreachable', 'failed'].includes(outcome) || contended;
    if (retrying) retryIn(retryMs);
    retryMs = retrying ? Math.min(2 * retryMs, LAST_RETRY_MS) : FIRST_RETRY_MS;
    replica.publish();
    onPass({ outcome, retrying });
  }

  /** A `thorough` pass always pulls, and tries refused records again. A `glance` looks for news. */
  function run(more) {
    Object.assign(wanted, more);
    queued ??= inTurn(pass);
    return queued;
  }

  function retryIn(delayMs) {
    cancelRetry();
    cancelRetry = schedule(() => run({ thorough: true }), delayMs);
  }

  return {
    run,
    runLater: () => retryIn(LAST_RETRY_MS),
    stop() {
      stopped = true;
      cancelRetry();
    },
  };
}
