// Runs AI generation. A run belongs to the store, so it carries on when its screen closes.
import pick from 'lodash/pick.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AiFailure } from '../domain/ai/failures.js';
import { startedSessionIds } from '../domain/drafts/logDrafts.js';
import {
  isUnchangedByReplan,
  leftAsItIs,
  planOf,
  reasonToKeep,
  settledBlock,
  stateBeforeReplan,
} from '../domain/generation/openings.js';
import { outlinePlan, outlineRemaining } from '../domain/generation/outlining.js';
import { buildRequest, GENERATION_TIMEOUT_SEC } from '../domain/generation/request.js';
import { rewriteOf } from '../domain/generation/rewrite.js';
import { WrittenSession } from '../domain/generation/sessions.js';
import { libraryOf } from '../domain/library/library.js';
import { athleteFacts } from '../domain/plan/athlete.js';
import { patch, put } from '../domain/records/changes.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { toDay } from '../utils/days.js';
import { landSessions } from './generationRun.js';

const SLOW_AFTER_MS = 20_000;

const NO_RUN = {
  running: false,
  outline: null,
  /** The keys of the openings that were saved, and of those with no usable answer. */
  landed: [],
  skipped: [],
  /** Whether the next session is overdue. */
  slow: false,
  /** Whether it was a replan that ended with the plan as it had been. */
  unchanged: false,
  error: null,
  needsSignIn: false,
  /** For a replan, what the block was `before` and the changes that `undo` its sessions. */
  before: null,
  undo: [],
};

const markerOf = (blockId) => `generating/${blockId}`;

/** `runs` maps a block's id to its latest run on this device. */
export function createGenerationStore({ services, account, records, sync, drafts }) {
  const stoppers = new Map();

  const athlete = {
    now: services.now,
    profile: () => records.getState().profile.get(PROFILE_ID),
    library: () => libraryOf(records.getState().exercises),
    plan: (blockId) =>
      planOf(records.getState(), {
        blockId,
        startedIds: startedSessionIds(drafts.getState().all, records.getState().loggedSessions),
        today: toDay(services.now()),
      }),
    training: () => ({
      targets: records.getState().targets,
      logs: [...records.getState().loggedSessions.values()],
      library: athlete.library(),
      today: toDay(services.now()),
    }),
    facts: () =>
      athleteFacts({
        ...athlete.training(),
        profile: athlete.profile(),
        plannedSessions: records.getState().plannedSessions,
      }),
  };

  async function* askServer(asked, signal) {
    const request = buildRequest({ ...asked, ...athlete.training(), units: athlete.profile() });
    const stream = () => services.ai.stream('generateBlock', request, { signal });
    let hasBegun = false;
    try {
      for await (const line of stream()) {
        hasBegun = true;
        yield line;
      }
    } catch (error) {
      // Consent given a moment ago may not have reached the server yet.
      if (hasBegun || error.code !== 'consent' || !athlete.profile()?.aiConsentAt) throw error;
      await sync.getState().syncNow();
      yield* stream();
    }
  }

  const runOf = (blockId) => store.getState().runs.get(blockId);
  const setRun = (blockId, fields) =>
    store.setState(({ runs }) => ({
      runs: new Map(runs).set(blockId, { ...runs.get(blockId), ...fields }),
    }));

  async function settle(plan, run) {
    await records.getState().commit([put('blocks', settledBlock(plan, run))]);
    drafts.getState().clear(markerOf(plan.block.id));
  }

  /** Gives how the run ended, as { error, needsSignIn, unchanged }. */
  async function writeOutline(blockId, { outline, commit, signal, isCurrent }) {
    const { generation, options, slots } = outline;
    const report = (fields) => isCurrent() && setRun(blockId, fields);
    const awaitNext = () => services.schedule(() => report({ slow: true }), SLOW_AFTER_MS);
    let stopWaiting = awaitNext();
    function onSlots(list, keys, undo = []) {
      stopWaiting();
      stopWaiting = awaitNext();
      if (!isCurrent()) return;
      const run = runOf(blockId);
      report({ slow: false, [list]: [...run[list], ...keys], undo: [...run.undo, ...undo] });
    }
    let failure = null;
    const fail = ({ message, needsSignIn }) => (failure ??= { error: message, needsSignIn });

    const lines = askServer({ options, slots, focusNote: generation.focusNote }, signal);
    const landing = landSessions(lines, { blockId, outline, athlete, commit, signal, onSlots });
    await sync.getState().holdDuring(landing).catch(fail);
    stopWaiting();
    if (!athlete.profile()?.aiConsentAt) fail(new AiFailure('consent'));
    const plan = athlete.plan(blockId);
    if (!isCurrent() || plan?.block.generation?.round !== generation.round) return failure;
    await settle(plan, runOf(blockId)).catch(fail);
    return { ...failure, unchanged: isUnchangedByReplan(plan) };
  }

  /** Resolves once the block is marked as generating. The run goes on from there. */
  async function beginRun(from, { outline, before = null, alsoSave = [] }) {
    if (runOf(from.id)?.running) return;
    const startedAt = services.now();
    const generation = { ...outline.generation, before, startedAt };
    const block = { ...from, genStatus: 'generating', generation };
    // This athlete's own commit, which refuses once they have signed out.
    const { commit } = records.getState();
    const stopper = new AbortController();
    const isCurrent = () => stoppers.get(block.id) === stopper;
    const end = (ending) =>
      isCurrent() && setRun(block.id, { ...ending, running: false, slow: false });

    stoppers.set(block.id, stopper);
    const isRetry = runOf(block.id)?.outline?.generation.round === generation.round;
    const sofar = isRetry && !before ? pick(runOf(block.id), 'before', 'undo') : { before };
    setRun(block.id, { ...NO_RUN, ...sofar, running: true, outline });
    drafts.getState().write(markerOf(block.id), startedAt);
    await drafts.getState().flush();
    await commit([put('blocks', block), ...alsoSave]).catch((error) => {
      end();
      throw error;
    });
    writeOutline(block.id, { outline, commit, signal: stopper.signal, isCurrent }).then(end);
  }

  const store = createStore(() => ({
    runs: new Map(),

    /** Has the AI write what `outlinePlan` makes of `ask`, and saves the prefs to `remember`. */
    async start(blockId, { remember, ...ask }) {
      const plan = athlete.plan(blockId);
      const outline = outlinePlan(plan, { ...ask, facts: athlete.facts() });
      if (outline.slots.length === 0) throw new Error('This block has no days left to plan.');
      await beginRun(plan.block, {
        outline,
        before: ask.replan ? stateBeforeReplan(plan) : null,
        alsoSave: [patch('profile', athlete.profile(), { planPrefs: remember ?? ask.prefs })],
      });
    },

    async retry(blockId) {
      const plan = athlete.plan(blockId);
      const outline = outlineRemaining(plan, { facts: athlete.facts() });
      if (outline.slots.length > 0) await beginRun(plan.block, { outline });
      else await records.getState().commit([put('blocks', leftAsItIs(plan.block))]);
    },

    /** Takes back a replan that has ended. What has been logged or begun of it since stays. */
    async undoReplan(blockId) {
      const { before, undo } = runOf(blockId);
      const plan = athlete.plan(blockId);
      if (!before || !plan) return;
      const wanted = undo.filter(
        ({ kind, record, deleted }) =>
          kind === 'plannedSessions' && !(deleted && reasonToKeep(record, plan)),
      );
      await records.getState().commit([...wanted, patch('blocks', plan.block, before)]);
      setRun(blockId, NO_RUN);
    },

    /** Forgets how a block's last run ended. */
    dismiss: (blockId) => runOf(blockId)?.running === false && setRun(blockId, NO_RUN),

    /** Resolves to the session as rewritten, which is not saved, or to null when it was stopped. */
    async rewrite(session, { options, slot, note }) {
      const stopper = new AbortController();
      stoppers.get(session.id)?.abort();
      stoppers.set(session.id, stopper);
      const asked = { options, slots: [slot], rewrite: { session, note } };
      for await (const line of askServer(asked, stopper.signal)) {
        if (stopper.signal.aborted) break;
        const written = v.safeParse(WrittenSession, line.session);
        if (written.success) return rewriteOf(written.output, slot);
      }
      if (stopper.signal.aborted) return null;
      throw new AiFailure('model', 'The AI could not write a usable session. Try another note.');
    },

    /** Stops a block's run or a session's rewrite. */
    stop: (id) => stoppers.get(id)?.abort(),
  }));

  /** This device's run died with the app. Another device's is over once its function timed out. */
  function isAbandoned({ id, genStatus, generation }) {
    if (genStatus !== 'generating' || !generation || runOf(id)?.running) return false;
    const overAt = generation.startedAt + (GENERATION_TIMEOUT_SEC + 60) * 1000;
    const beganHere = drafts.getState().read(markerOf(id)) === generation.startedAt;
    return beganHere || sync.getState().lastSyncedAt > overAt;
  }

  const tried = new WeakSet();
  function settleAbandoned() {
    if (account.getState().status !== 'ready') return;
    for (const block of records.getState().blocks.values()) {
      if (tried.has(block) || !isAbandoned(block)) continue;
      tried.add(block);
      settle(athlete.plan(block.id)).catch(({ message }) =>
        setRun(block.id, { ...NO_RUN, error: message }),
      );
    }
  }

  const stopAll = () => stoppers.forEach((stopper) => stopper.abort());

  account.subscribe(({ status, user }, before) => {
    if (before.status === 'ready' && (status !== 'ready' || user.uid !== before.user.uid)) {
      stopAll();
      stoppers.clear();
      store.setState({ runs: new Map() });
    }
    settleAbandoned();
  });
  records.subscribe(({ blocks }, before) => {
    if (!athlete.profile()?.aiConsentAt) stopAll();
    if (blocks !== before.blocks) settleAbandoned();
  });
  sync.subscribe(settleAbandoned);
  // This store's code may arrive after the account has opened.
  settleAbandoned();

  return store;
}
