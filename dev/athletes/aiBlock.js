// An athlete five weeks into a 12-week block that the model wrote, and that ends on race day.
import mapValues from 'lodash/mapValues.js';
import { readAnswer } from '../../src/domain/generation/answer.js';
import { briefOf } from '../../src/domain/generation/brief.js';
import { buildRequest } from '../../src/domain/generation/request.js';
import { plannedSessionOf } from '../../src/domain/generation/sessions.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { outlineBlock } from '../../src/domain/plan/outline.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDate, toDay, weekdayOf } from '../../src/utils/days.js';
import { writeSessions } from '../model/sessions.js';
import { onboardedAthlete } from './onboarded.js';
import { RACED_BASELINES } from './raceResult.js';
import { logOf, resultLog } from './trainingLogs.js';

export const LAST_RACE_SEC = mapValues(RACED_BASELINES, 'sec');
const SIMULATION = {
  totalSec: 5300,
  runsSec: [301, 312, 322, 321, 323, 318, 324, 331],
  stationsSec: {
    skiErg: 268,
    sledPush: 185,
    sledPull: 318,
    burpeeBroadJump: 338,
    row: 287,
    farmersCarry: 128,
    sandbagLunge: 321,
    wallBall: 452,
  },
};
// Days from today, so that today always has a session and yesterday a log.
const TRAINING_DAYS = [0, -1, -3, -4, -5];

/** A block's sessions as the stand-in model writes them, for the athlete these changes make. */
export function writtenSessions(block, { athlete, ...prefs }) {
  const [profile, ...targetList] = athlete.map(({ record }) => record);
  const targets = new Map(targetList.map((target) => [target.id, target]));
  const known = { targets, logs: [], library, today: block.startDate };
  const { id: blockId, startDate, endDate } = block;
  const options = { ...athleteFacts({ profile, ...known }), startDate, endDate, ...prefs };
  const { slots } = outlineBlock(options);
  const request = buildRequest({ ...known, units: profile, options, slots });
  return slots.map((slot) => {
    const [answer] = writeSessions(briefOf(request, { slots: [slot] }));
    const { session } = readAnswer(answer, { slot, options: request.options, library });
    return plannedSessionOf(session, { blockId, slot });
  });
}

export function aiBlockAthlete({ today = toDay(Date.now()), ...profile } = {}) {
  const startDate = addDays(today, -33);
  const block = {
    id: 'spring',
    name: 'Spring race build',
    description: 'Twelve weeks to 1:25. Fix the wall balls and run better off the sleds.',
    startDate,
    endDate: addDays(startDate, 83),
    source: 'ai',
    genStatus: 'complete',
    createdAt: toDate(startDate).getTime(),
  };
  const athlete = onboardedAthlete({
    today: startDate,
    raceDate: block.endDate,
    baselines: RACED_BASELINES,
    ...profile,
  });
  const sessions = writtenSessions(block, {
    athlete,
    sessionsPerWeek: TRAINING_DAYS.length,
    trainingDays: TRAINING_DAYS.map((days) => weekdayOf(addDays(today, days))),
    weeklyRunM: 24_000,
    longestRunM: 10_000,
  });
  const logs = sessions
    .filter(({ date }, turn) => date < today && turn !== 12)
    .map((session, turn) =>
      logOf(session, {
        turn,
        raceDaySec: mapValues(LAST_RACE_SEC, (sec) => sec * (0.995 - turn / 800)),
      }),
    );
  const simulation = resultLog(SIMULATION, {
    ...{ date: addDays(today, -9), title: 'Club simulation', purpose: 'simulation' },
    profile: athlete[0].record,
  });
  return [
    ...athlete,
    put('blocks', block),
    ...sessions.map((session) => put('plannedSessions', session)),
    ...[...logs, simulation].map((log) => put('loggedSessions', log)),
  ];
}
