// The athlete's race plan, where today stands to their race, and the review of a result.
import { chooseForRace, ownPlan, raceChoicesOf } from '../domain/race/ownPlan.js';
import { reviewOf } from '../domain/raceDay/review.js';
import { biggestWallBallSet } from '../domain/raceDay/wallBallSets.js';
import { useLogs, useProfile, useRecord, useRecords } from './useRecords.js';
import { useSave } from './useSave.js';
import { useScoreboard } from './useScoreboard.js';

/** `ownPlan`, with the Doubles `pair` and the `biggestSet` of wall balls, each of which may be null. */
export function useRacePlan() {
  const profile = useProfile();
  const targets = useRecords('targets');
  const scoreboard = useScoreboard();
  const biggestSet = biggestWallBallSet(useLogs(), profile.division);
  return { ...ownPlan({ profile, targets, scoreboard }), pair: scoreboard.pair, biggestSet };
}

/** [choices, choose(fields)]. A choice is saved as it is made. */
export function useRaceChoices() {
  const profile = useProfile();
  const save = useSave();
  return [raceChoicesOf(profile), (fields) => save([chooseForRace(profile, fields)])];
}

/** Null once the log is gone, or has no race time. */
export function useReview(logId) {
  const log = useRecord('loggedSessions', logId);
  const athlete = { profile: useProfile(), targets: useRecords('targets'), logs: useLogs() };
  return log ? reviewOf(log, athlete) : null;
}
