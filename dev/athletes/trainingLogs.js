// Believable logs of planned sessions. The same session and turn always give the same log.
import { METRICS } from '../../src/data/race.js';
import { completeEffort } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { newLog } from '../../src/domain/logs/logForm.js';
import { raceFormFrom, readRaceForm, withResult } from '../../src/domain/logs/raceForm.js';
import { RACE_DAY_FACTOR } from '../../src/domain/race/standards.js';
import { metricOfExercise } from '../../src/domain/scoreboard/efforts.js';
import { toDate } from '../../src/utils/days.js';

const RPE = { easy: 4, moderate: 6, hard: 8 };
const SLEEP_HOURS = [7.5, 8, 5.5, 7, 7.5, 5, 8];
const NOTES = {
  easy: ['Chatty pace the whole way. Calves a bit tight.', '', 'Finished fresher than I started.'],
  moderate: ['Grip went before the legs did.', 'Lower body position made the sled move.', ''],
  hard: [
    'First 200 m after each station was slow, then I settled.',
    'Went out too fast and paid for it late.',
    'Held my pace to the last rep.',
  ],
};

function secondsTaken(item, raceDaySec) {
  const metric = metricOfExercise(item.exerciseId);
  const { distanceM = null, reps = null } = METRICS[metric] ?? {};
  const raceWork = metric && item.distanceM === distanceM && item.reps === reps;
  const allOutSec = raceWork && raceDaySec[metric] / (RACE_DAY_FACTOR[metric] ?? 1);
  return Math.round(completeEffort(item).durationSec ?? allOutSec) || null;
}

/** `raceDaySec` is the athlete's form that day, by metric. */
export function logOf(planned, { turn, raceDaySec }) {
  const sleepHours = SLEEP_HOURS[turn % SLEEP_HOURS.length];
  const tired = sleepHours < 6;
  const { date, intensity, minutes } = planned;
  return {
    ...newLog({ id: `log-${turn}`, now: toDate(date).getTime(), today: date, planned }),
    minutes,
    groups: planned.groups,
    items: planned.items.map((item) => ({
      ...item,
      durationSec: secondsTaken(item, raceDaySec),
      paceSecPerKm: null,
      restSec: null,
      note: '',
    })),
    debrief: {
      note: NOTES[intensity][turn % 3],
      rpe: RPE[intensity] + (tired ? 1 : -(turn % 2)),
      energy: tired ? 2 : 3 + (turn % 2),
      sleepHours,
    },
  };
}

/** A race or simulation, as its form would save this result. Its id is its `purpose`. */
export function resultLog(result, { date, title, purpose, profile }) {
  const log = newLog({ id: purpose, now: toDate(date).getTime(), today: date });
  const form = raceFormFrom({ ...log, title, purpose }, profile);
  const filled = { ...form, ...withResult(form, result) };
  return readRaceForm(filled, { today: date, itemFormat: { library } }).value;
}
