// An athlete some weeks into a 12-week block that ends on race day, however it was written.
import { buildChanges } from '../../src/domain/generation/build.js';
import { outlinePlan } from '../../src/domain/generation/outlining.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { workAsPlanned } from '../../src/domain/logs/asPlanned.js';
import { newLog } from '../../src/domain/logs/logForm.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, daysBetween, toDate, toDay, weekdayOf } from '../../src/utils/days.js';
import { onboardedAthlete } from './onboarded.js';
import { plannedBlock } from './plannedBlock.js';
import { writtenSessions } from './aiBlock.js';

const AS_PLANNED_RPE = { easy: 4, moderate: 6, hard: 8 };

// Days from today, so that today always has a session.
const TRAINING_DAYS = [0, 1, 3, 5];
const BY_HAND = ['kilometreRepeats', 'legStrength', null, 'backEndRepeats', null, 'longRun', null];

/** The change that logs a session as it was planned. `over` is added to its planned RPE. */
export const logDone = (session, { over = 0, ...debrief } = {}) =>
  put('loggedSessions', {
    ...newLog({
      id: `log-${session.id}`,
      now: toDate(session.date).getTime(),
      today: session.date,
      planned: session,
    }),
    ...workAsPlanned(session),
    minutes: session.minutes,
    debrief: {
      rpe: Math.max(1, Math.min(10, AS_PLANNED_RPE[session.intensity] + over)),
      energy: 4,
      sleepHours: 7.5,
      ...debrief,
    },
  });

/** The changes that save a block and fill it in the way that its `source` names. */
export function blockChanges(block, { athlete, prefs }) {
  const { source, startDate: today } = block;
  if (source === 'manual') return plannedBlock({ ...block, weeks: 12, week: BY_HAND }).changes;
  if (source === 'ai') {
    const sessions = writtenSessions(block, { athlete, ...prefs });
    return [put('blocks', block), ...sessions.map((session) => put('plannedSessions', session))];
  }
  const [profile, ...goals] = athlete.map(({ record }) => record);
  const targets = new Map(goals.map((target) => [target.id, target]));
  const facts = athleteFacts({ profile, targets, logs: [], library, today });
  const plan = { block, sessions: [], logs: [], today };
  return buildChanges(plan, { outline: outlinePlan(plan, { facts, prefs }), library, now: 1 });
}

/** `logOf(session, daysAgo)` gives the change that logs a past session, or null if it was missed. */
export function midBlockAthlete(options = {}) {
  const { today = toDay(Date.now()), source = 'planner', weeksIn = 2, prefs, ...more } = options;
  const { logOf = (session) => logDone(session), ...profile } = more;
  const startDate = addDays(today, -7 * weeksIn);
  const endDate = addDays(startDate, 83);
  const athlete = onboardedAthlete({ today: startDate, raceDate: endDate, ...profile });
  const block = { id: 'spring', name: 'Spring race build', startDate, endDate, source };
  const planned = blockChanges(
    { ...block, genStatus: 'none', createdAt: 1 },
    {
      athlete,
      prefs: {
        sessionsPerWeek: TRAINING_DAYS.length,
        trainingDays: TRAINING_DAYS.map((days) => weekdayOf(addDays(today, days))).sort(),
        weeklyRunM: 22_000,
        longestRunM: 9000,
        lifts: [{ exerciseId: 'backSquat', loadKg: 90, reps: 5 }],
        ...prefs,
      },
    },
  );
  const logs = planned.flatMap(({ record }) => {
    const daysAgo = daysBetween(record.date ?? today, today);
    return (daysAgo > 0 && logOf(record, daysAgo)) || [];
  });
  return [...athlete, ...planned, ...logs];
}
