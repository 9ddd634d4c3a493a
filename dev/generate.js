// Does on a device what the Ask screen does, for tests and benchmarks.
import { startedSessionIds } from '../src/domain/drafts/logDrafts.js';
import { planOf } from '../src/domain/generation/openings.js';
import { outlinePlan } from '../src/domain/generation/outlining.js';
import { outlineRewrite } from '../src/domain/generation/rewrite.js';
import { buildLibrary } from '../src/domain/library/library.js';
import { athleteFacts } from '../src/domain/plan/athlete.js';
import { put } from '../src/domain/records/changes.js';
import { PROFILE_ID } from '../src/domain/records/profileSchemas.js';
import { addDays, toDay } from '../src/utils/days.js';
import { onboardedAthlete } from './athletes/onboarded.js';
import { until } from './device/phone.js';

export const BLOCK_ID = 'build';

/** An athlete who has allowed AI, and has an empty AI block that starts today. */
export function athleteWithBlock({ weeks = 2, today = toDay(Date.now()), ...athlete } = {}) {
  return [
    ...onboardedAthlete({ today, aiConsentAt: 1, ...athlete }),
    put('blocks', {
      id: BLOCK_ID,
      name: 'Spring race build',
      startDate: today,
      endDate: addDays(today, weeks * 7 - 1),
      source: 'ai',
      genStatus: 'none',
      createdAt: 1,
    }),
  ];
}

export function planIn(stores) {
  const records = stores.records.getState();
  const startedIds = startedSessionIds(stores.drafts.getState().all, records.loggedSessions);
  return planOf(records, { blockId: BLOCK_ID, startedIds, today: toDay(stores.now()) });
}

export function factsIn(stores) {
  const { profile, targets, loggedSessions, exercises } = stores.records.getState();
  return athleteFacts({
    profile: profile.get(PROFILE_ID),
    targets,
    logs: [...loggedSessions.values()],
    library: buildLibrary(exercises.values()),
    today: toDay(stores.now()),
  });
}

const USUAL_ASK = { prefs: { sessionsPerWeek: 4 } };

export const outlineIn = (stores, ask) =>
  outlinePlan(planIn(stores), { ...USUAL_ASK, ...ask, facts: factsIn(stores) });

export const startRun = (stores, ask) =>
  stores.generation.getState().start(BLOCK_ID, { ...USUAL_ASK, ...ask });

/** Resolves to the run once it has ended, or once it has saved `landed` sessions. */
export async function untilRun(stores, { landed = Infinity } = {}) {
  const isThere = (run) => run && (!run.running || run.landed.length >= landed);
  const { runs } = await until(stores.generation, (state) => isThere(state.runs.get(BLOCK_ID)));
  return runs.get(BLOCK_ID);
}

export function rewriteIn(stores, { session, note = '', length, ...limits }) {
  const prefs = { sessionsPerWeek: 4, ...limits };
  const { block } = planIn(stores);
  const outline = outlineRewrite(session, { block, facts: factsIn(stores), prefs, length });
  return stores.generation.getState().rewrite(session, { ...outline, note });
}
