// Sam, of `npm start -- --sample`: a race behind them, and five weeks into the block for the next.
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import { planImport } from '../../src/domain/imports/planImport.js';
import { readFiles } from '../../src/domain/imports/readFile.js';
import { assembleWork, isTimedWork, newItem } from '../../src/domain/items/items.js';
import { foldSets, setsOf } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { newLog } from '../../src/domain/logs/logForm.js';
import { resultByMetric } from '../../src/domain/race/resultReview.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDate, toDay, weekdayOf } from '../../src/utils/days.js';
import { recordsOf } from '../device/documents.js';
import { fitFile } from './files.js';
import { blockChanges } from './midBlock.js';
import { onboardedAthlete } from './onboarded.js';
import { RACED_BASELINES } from './raceResult.js';
import { BEST_RESULT } from './racers.js';
import { logOf, resultLog } from './trainingLogs.js';

// Days before today, so that today always has a session and yesterday a log.
const DAYS_AGO = { joined: 54, race: 47, start: 33, trial: 2, club: 3, training: [0, 1, 3, 4, 5] };

const item = (id, values) => newItem(library.get(id), values);
const rounds = { id: 'g1', rounds: 4, restSec: 90 };
const TEMPLATE = {
  id: 'lunch-break',
  title: 'Lunch-break engine',
  type: 'stations',
  intensity: 'moderate',
  minutes: 30,
  createdAt: 1,
  ...assembleWork([
    item('row', { distanceM: 500, group: rounds }),
    item('wallBall', { reps: 25, loadKg: 6, group: rounds }),
    item('burpee', { reps: 10, group: rounds }),
  ]),
};

/** As sets really go: a lift builds to its load, and repeats fade a little. */
function withUnevenSets(log) {
  const uneven = (set, place, { length }) =>
    library.get(set.exerciseId).category === 'strength' && set.loadKg >= 40
      ? { ...set, loadKg: set.loadKg - 10 * Math.max(0, length - 2 - place) }
      : {
          ...set,
          durationSec: set.durationSec && set.durationSec + (isTimedWork(set) ? 0 : place),
        };
  const items = log.items.map((each) => ({
    ...each,
    ...foldSets(
      setsOf(log)
        .filter((set) => set.item === each)
        .map(uneven),
    ),
  }));
  return { ...log, items };
}

/** Quicker than the block's paces allow for, which makes Today suggest new ones. */
const timeTrial = (date) => ({
  ...newLog({ id: 'trial', now: toDate(date).getTime(), today: date }),
  title: '5 km time trial',
  purpose: 'test',
  ...assembleWork([item('run', { distanceM: 5000, durationSec: 1352 })]),
  debrief: { note: 'Even splits for once.', rpe: 9, energy: 5, sleepHours: 8 },
});

const watchFileOf = ({ date }, week) => ({
  name: `${date}.fit`,
  read: () =>
    fitFile({
      at: `${date}T18:30`,
      laps: range(8).map((lap) => ({ m: 1000, sec: 356 - 3 * lap - week, automatic: true })),
    }),
});

export async function sampleAthlete({ today = toDay(Date.now()), ...profile } = {}) {
  const ago = (days) => addDays(today, -days);
  const startDate = ago(DAYS_AGO.start);
  const block = {
    id: 'spring',
    name: 'Spring race build',
    description: 'From 1:29 to 1:22. Fix the wall balls and run better off the sleds.',
    startDate,
    endDate: addDays(startDate, 83),
    source: 'planner',
    genStatus: 'none',
    createdAt: toDate(startDate).getTime(),
  };
  const club = { title: 'Run club', type: 'run', minutes: 45, intensity: 'easy' };
  const prefs = {
    sessionsPerWeek: DAYS_AGO.training.length,
    trainingDays: DAYS_AGO.training.map((days) => weekdayOf(ago(days))).sort(),
    weeklyRunM: 24_000,
    longestRunM: 10_000,
    lifts: [{ exerciseId: 'backSquat', loadKg: 90, reps: 5 }],
    fixedSessions: [{ ...club, weekday: weekdayOf(ago(DAYS_AGO.club)) }],
  };
  const athlete = onboardedAthlete({
    today: ago(DAYS_AGO.joined),
    goalSec: 4920,
    raceDate: block.endDate,
    baselines: RACED_BASELINES,
    planPrefs: prefs,
    ...profile,
  });
  const planned = blockChanges(block, { athlete, prefs });
  const past = planned.map(({ record }) => record).filter(({ date }) => date < today);
  const formAt = (turn) => mapValues(resultByMetric(BEST_RESULT), (sec) => sec * (1 - turn / 800));
  const race = { date: ago(DAYS_AGO.race), title: 'Harbourside', purpose: 'race' };
  const logs = [
    resultLog(BEST_RESULT, { ...race, profile: athlete[0].record }),
    timeTrial(ago(DAYS_AGO.trial)),
    ...past
      .filter(({ fixed }, turn) => !fixed && turn !== 9)
      .map((session, turn) => withUnevenSets(logOf(session, { turn, raceDaySec: formAt(turn) }))),
  ];
  const typed = [
    ...athlete,
    ...planned,
    ...logs.map((log) => put('loggedSessions', log)),
    put('templates', TEMPLATE),
  ];
  const readings = await readFiles(past.filter(({ fixed }) => fixed).map(watchFileOf));
  const now = toDate(today).getTime();
  return [...typed, ...planImport(readings, { records: recordsOf(typed), today, now }).changes];
}
