// Races and simulations in the timer: their 16 legs, and how each compares with its target.
import sum from 'lodash/sum.js';
import { assembleWork, completeEffort, isTimedWork, numberItems } from '../items/items.js';
import { SPLITS, raceEffort } from '../logs/raceItems.js';
import { partOfTurns, turnsOf } from '../race/turns.js';
import { describeTurns } from '../raceDay/planWording.js';
import { isRaceLog, isRaceTotal, metricOfExercise } from '../scoreboard/efforts.js';
import { shareOfRace } from './splits.js';

export const SIMULATIONS = [
  { title: 'Full simulation', detail: 'The whole race, against your target splits', share: 1 },
  { title: 'Half simulation', detail: 'Every run and station at half length', share: 0.5 },
];

/** Whether a set is a run or a station at race effort, and not part of the warm-up. */
export const isRaceLeg = (set) =>
  !set.easy && !set.warmUp && !isTimedWork(set) && Boolean(metricOfExercise(set.exerciseId));

function turnsAt(code, { share, pair }) {
  const turns = partOfTurns(code, { turns: turnsOf(code, pair.stations[code]), share });
  return describeTurns(code, { turns, name: pair.name });
}

const legsAt = (share, { division, pair }) =>
  SPLITS.map(({ metric }) => {
    const { reps, distanceM, ...item } = raceEffort(metric, division);
    const note = pair?.stations[metric] ? turnsAt(metric, { share, pair }) : '';
    return { ...item, note, reps: reps && reps * share, distanceM: distanceM && distanceM * share };
  });

export const simulationSession = ({ title, share, pair }, division) => ({
  title,
  type: 'mixed',
  purpose: 'simulation',
  intensity: 'hard',
  ...assembleWork(legsAt(share, { division, pair })),
});

/** The time that a set is meant to take, or null. */
export const targetSecOf = (set) =>
  isTimedWork(set) ? null : Math.round(completeEffort(set).durationSec) || null;

function withTarget(item, targets) {
  if (!isRaceLeg(item) || targetSecOf(item)) return item;
  const { targetSec } = targets.get(metricOfExercise(item.exerciseId)) ?? {};
  return { ...item, durationSec: Math.round(targetSec * shareOfRace(item)) || null };
}

/** A race is timed by its legs, and one without a planned time takes the athlete's target split. */
export function sessionToTime(session, { division, targets }) {
  if (!isRaceLog(session)) return session;
  const given = session.items.filter((item) => !isRaceTotal(item));
  const items = given.some(isRaceLeg) ? given : [...given, ...legsAt(1, { division })];
  return {
    ...session,
    purpose: session.purpose === 'race' ? 'race' : 'simulation',
    items: numberItems(items).map((item) => withTarget(item, targets)),
  };
}

/** Seconds behind the targets over the legs done so far, or null before the first. */
export function secondsBehind({ laps }, steps) {
  const gaps = laps.flatMap(({ index, ms, outcome }) => {
    const [set] = steps[index].sets ?? [];
    const targetSec = outcome === 'done' && set && isRaceLeg(set) && targetSecOf(set);
    return targetSec ? ms / 1000 - targetSec : [];
  });
  return gaps.length ? Math.round(sum(gaps)) : null;
}
