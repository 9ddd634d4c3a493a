// Runs AI generation. A run belongs to the store, so it carries on when its screen closes.
import pick from 'lodash/pick.js';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { AiFailure } from '../domain/ai/failures.js';
import { emptyOpenings, nextRound, planOf, settledBlock } from '../domain/generation/openings.js';
import { inDivision } from '../domain/generation/refit.js';
import { buildRequest, GENERATION_TIMEOUT_SEC } from '../domain/generation/request.js';
import { rewrittenSession } from '../domain/generation/rewrite.js';
import { sessionChanges, WrittenSession } from '../domain/generation/sessions.js';
import { libraryOf } from '../domain/library/library.js';
import { put } from '../domain/records/changes.js';
import { PROFILE_ID } from '../domain/records/profileSchemas.js';
import { toDay } from '../utils/days.js';
import { landSessions } from './generationRun.js';

const NO_RUN = { running: false, landed: [], skipped: [], error: null };

const markerOf = (blockId) => `generating/${blockId}`;

/** `runs` maps a block's id to { running, landed, skipped, error }, the two lists holding days. */
export function createGenerationStore({ services, account, records, sync, drafts }) {
  const stoppers = new Map();

  const athlete = {
    now: services.now,
    profile: () => records.getState().profile.get(PROFILE_ID),
    library: () => libraryOf(records.getState().exercises),
    plan: (blockId) => planOf(records.getState(), { blockId, today: toDay(services.now()) }),
  };

  async function* askServer(outline, signal) {
    const { targets, loggedSessions } = records.getState();
    const request = buildRequest({
      ...outline,
      units: athlete.profile(),
      targets,
      logs: [...loggedSessions.values()],
      library: athlete.library(),
      today: toDay(services.now()),
    });
    const stream = () => services.ai.stream('generateBlock', request, { signal });
    try {
      yield* stream();
    } catch (error) {
      // Consent given a moment ago may not have reached the server yet.
      if (error.code !== 'consent' || !athlete.profile()?.aiConsentAt) throw error;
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

  /** Gives the run's first error, or null. */
  async function writeOpenings(block, { commit, signal, isCurrent }) {
    const { round, focusNote, openings } = block.generation;
    // The block's dates may have changed since it was outlined.
    const options = { ...block.generation.options, ...pick(block, 'startDate', 'endDate') };
    const slots = openings.map(({ slot }) => slot);
    const onSlot = (list, key) =>
      isCurrent() && setRun(block.id, { [list]: [...runOf(block.id)[list], key] });
    let error = null;
    const fail = ({ message }) => (error ??= message);

    const lines = askServer({ options, focusNote, slots }, signal);
    await landSessions(lines, { block, athlete, commit, signal, onSlot }).catch(fail);
    const plan = athlete.plan(block.id);
    if (isCurrent() && plan?.block.generation?.round === round) {
      await settle(plan, runOf(block.id)).catch(fail);
    }
    return error;
  }

  /** Resolves once the block is marked as generating. The run goes on from there. */
  async function beginRun(from, { generation, alsoSave = [] }) {
    if (runOf(from.id)?.running) return;
    const startedAt = services.now();
    const block = { ...from, genStatus: 'generating', generation: { ...generation, startedAt } };
    // This athlete's own commit, which refuses once they have signed out.
    const { commit } = records.getState();
    const stopper = new AbortController();
    const isCurrent = () => stoppers.get(block.id) === stopper;
    const end = (error) => isCurrent() && setRun(block.id, { running: false, error });

    stoppers.set(block.id, stopper);
    setRun(block.id, { ...NO_RUN, running: true });
    drafts.getState().write(markerOf(block.id), startedAt);
    await drafts.getState().flush();
    await commit([put('blocks', block), ...alsoSave]).catch((error) => {
      end(null);
      throw error;
    });
    writeOpenings(block, { commit, signal: stopper.signal, isCurrent }).then(end);
  }

  const store = createStore(() => ({
    runs: new Map(),

    /** Writes an outline from `outlinePlan`, and remembers `prefs` for next time. */
    async start(blockId, { outline, prefs, focusNote = '' }) {
      if (outline.openings.length === 0) throw new Error('This block has no days left to plan.');
      const plan = athlete.plan(blockId);
      await beginRun(plan.block, {
        generation: { ...outline, focusNote, round: nextRound(plan) },
        alsoSave: [put('profile', { ...athlete.profile(), planPrefs: prefs })],
      });
    },

    async retry(blockId) {
      const plan = athlete.plan(blockId);
      const openings = emptyOpenings(plan).map((opening) => ({ ...opening, skipped: false }));
      if (openings.length === 0) return;
      const { division } = athlete.profile();
      const generation = inDivision({ ...plan.block.generation, openings }, division);
      await beginRun(plan.block, { generation });
    },

    /** Resolves to the changes that undo it, or to null when it was stopped. */
    async rewrite(session, { options, slot, note }) {
      const { commit } = records.getState();
      const stopper = new AbortController();
      stoppers.get(session.id)?.abort();
      stoppers.set(session.id, stopper);
      const outline = { options, slots: [slot], rewrite: { session, note } };
      for await (const line of askServer(outline, stopper.signal)) {
        if (stopper.signal.aborted) break;
        if (!v.is(WrittenSession, line.session)) continue;
        const plan = athlete.plan(session.blockId);
        const next = rewrittenSession(session, { written: line.session, slot, plan });
        const changes = sessionChanges(next, { library: athlete.library(), now: services.now() });
        return commit(changes);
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

  account.subscribe(({ status, user }, before) => {
    if (before.status === 'ready' && (status !== 'ready' || user.uid !== before.user.uid)) {
      stoppers.forEach((stopper) => stopper.abort());
      stoppers.clear();
      store.setState({ runs: new Map() });
    }
    settleAbandoned();
  });
  records.subscribe(({ blocks }, before) => blocks === before.blocks || settleAbandoned());
  sync.subscribe(settleAbandoned);

  return store;
}
