// A dozen made-up athletes, chosen to differ in everything that shapes a block.
import mapValues from 'lodash/mapValues.js';
import { buildRequest } from '../../src/domain/generation/request.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { outlineBlock } from '../../src/domain/plan/outline.js';
import { targetChanges } from '../../src/domain/targets/targets.js';
import { addDays } from '../../src/utils/days.js';

const MID_FIELD = {
  run1k: 265,
  skiErg: 245,
  sledPush: 165,
  sledPull: 290,
  burpeeBroadJump: 280,
  row: 262,
  farmersCarry: 120,
  sandbagLunge: 255,
  wallBall: 390,
};
const FRONT_OF_FIELD = {
  run1k: 192,
  skiErg: 215,
  sledPush: 170,
  sledPull: 265,
  burpeeBroadJump: 180,
  row: 222,
  farmersCarry: 90,
  sandbagLunge: 205,
  wallBall: 225,
};

/** Baselines are fresh seconds. Unless stated, the block is 12 weeks with the race on day 83. */
export const ATHLETES = [
  {
    name: 'Five days, mid-field',
    division: 'openMen',
    goalSec: 5100,
    baselines: MID_FIELD,
    prefs: { sessionsPerWeek: 5, weeklyRunM: 24_000, longestRunM: 9000 },
    focusNote: 'More sled work',
  },
  {
    name: 'Beginner on two days',
    division: 'openWomen',
    goalSec: 6900,
    prefs: { sessionsPerWeek: 2, weeklyRunM: 5000, longestRunM: 3000 },
  },
  {
    name: 'Pro on six days',
    division: 'proMen',
    goalSec: 3840,
    baselines: FRONT_OF_FIELD,
    prefs: {
      level: 'competitive',
      sessionsPerWeek: 6,
      weeklyRunM: 48_000,
      longestRunM: 16_000,
      sessionMinutes: 90,
      lifts: [
        { exerciseId: 'backSquat', loadKg: 120 },
        { exerciseId: 'deadlift', loadKg: 150 },
      ],
    },
  },
  {
    name: 'Gym with no sled',
    division: 'openWomen',
    goalSec: 5400,
    baselines: { run1k: 285, row: 285, wallBall: 340 },
    prefs: {
      sessionsPerWeek: 4,
      equipment: ['skiErg', 'rower', 'wallBall', 'sandbag', 'weights', 'barbell', 'box', 'bike'],
    },
  },
  {
    name: 'Avoids jumping',
    division: 'openMen',
    goalSec: 5700,
    baselines: { run1k: 300 },
    prefs: { sessionsPerWeek: 3, avoid: ['jumping'], sessionMinutes: 60 },
  },
  {
    name: 'Doubles, in lb and miles',
    division: 'doublesMixed',
    goalSec: 4800,
    baselines: { run1k: 270 },
    prefs: { sessionsPerWeek: 4, weeklyRunM: 20_000, trainingDays: [2, 4, 6, 7] },
    units: { weightUnit: 'lb', distanceUnit: 'mi' },
  },
  {
    name: 'No equipment, no race',
    division: 'openMen',
    goalSec: 6000,
    prefs: { sessionsPerWeek: 4, equipment: [], sessionMinutes: 45 },
    raceOnDay: null,
  },
  {
    name: 'Cannot run',
    division: 'proWomen',
    goalSec: 5100,
    baselines: MID_FIELD,
    prefs: { sessionsPerWeek: 5, avoid: ['running', 'jumping'] },
    weeks: 8,
    raceOnDay: 140,
  },
  {
    name: 'Back after two weeks off',
    division: 'openMen',
    goalSec: 5100,
    baselines: MID_FIELD,
    prefs: { sessionsPerWeek: 4 },
    ranDaysAgo: [15, 17, 19, 21, 23, 26],
  },
  {
    name: 'Weekends only',
    division: 'doublesWomen',
    goalSec: 6000,
    baselines: { run1k: 320 },
    prefs: { sessionsPerWeek: 2, trainingDays: [6, 7], weeklyRunM: 12_000, longestRunM: 7000 },
  },
  {
    name: 'Race in four weeks',
    division: 'openWomen',
    goalSec: 5100,
    baselines: MID_FIELD,
    prefs: { sessionsPerWeek: 5, weeklyRunM: 30_000 },
    weeks: 6,
    raceOnDay: 28,
  },
  {
    name: 'Every day for 26 weeks',
    division: 'proDoublesMen',
    goalSec: 3600,
    baselines: FRONT_OF_FIELD,
    prefs: { level: 'raced', sessionsPerWeek: 7, weeklyRunM: 40_000 },
    focusNote: 'Hills and core',
    weeks: 26,
    raceOnDay: 182,
  },
];

const loggedRun = (date) => ({
  id: date,
  date,
  title: 'Easy run',
  purpose: 'training',
  minutes: 55,
  items: numberItems([newItem(library.get('run'), { distanceM: 7000, easy: true })]),
});

/** What the app would send to generateBlock for this athlete's block, starting `today`. */
export function requestFor(athlete, today) {
  const {
    division,
    goalSec,
    prefs,
    focusNote,
    weeks = 12,
    raceOnDay = 83,
    ranDaysAgo = [],
  } = athlete;
  const units = athlete.units ?? { weightUnit: 'kg', distanceUnit: 'km' };
  const baselines = mapValues(athlete.baselines, (sec) => ({ sec, kind: 'fresh' }));
  const targets = new Map(
    targetChanges({ division, goalSec, baselines }).map(({ record }) => [record.id, record]),
  );
  const logs = ranDaysAgo.map((ago) => loggedRun(addDays(today, -ago)));
  const profile = { division, raceDate: raceOnDay && addDays(today, raceOnDay - 1) };
  const options = {
    ...athleteFacts({ profile, targets, logs, library, today }),
    ...prefs,
    startDate: today,
    endDate: addDays(today, weeks * 7 - 1),
  };
  const { slots } = outlineBlock(options);
  return buildRequest({ options, slots, focusNote, units, targets, logs, library, today });
}
