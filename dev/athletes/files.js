// Made-up files, as watches and other loggers write them.
import { FitBaseType, FitEncoder, getFitSportId, getFitSubSportId } from 'fit-file-parser';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { addDays, formatDay } from '../../src/utils/days.js';

const { Enum, Uint8, Uint16, Uint32, Sint32 } = FitBaseType;
const SIZES = { [Enum]: 1, [Uint8]: 1, [Uint16]: 2, [Uint32]: 4, [Sint32]: 4 };
const MESSAGES = { fileId: 0, session: 18, lap: 19, record: 20, activity: 34, set: 225 };

/**
 * `at` is when it began, if the watch knew. A lap is { m, sec, pausedSec, automatic }, and a set
 * { reps, kg, category, number }.
 */
export function fitFile({
  at,
  sport = 'running',
  subSport = 'generic',
  zoneHours,
  laps,
  sets = [],
}) {
  const encoder = new FitEncoder();
  const write = (name, ...fields) =>
    encoder.writeMessage(
      MESSAGES[name],
      fields.map(([number, baseType, value]) => ({
        number,
        baseType,
        size: SIZES[baseType],
        value: Math.round(value),
      })),
    );
  const figures = (from, { m = 0, sec, pausedSec = 0 }) => [
    [2, Uint32, from],
    [7, Uint32, (sec + pausedSec) * 1000],
    [8, Uint32, sec * 1000],
    [9, Uint32, m * 100],
  ];
  const start = at ? FitEncoder.toFitTimestamp(new Date(at)) : 1000;
  let clock = start;

  write('fileId', [0, Enum, 4]);
  write('record', [253, Uint32, start], [0, Sint32, 614_418_266], [1, Sint32, 1_431_655]);
  for (const lap of laps) {
    write('lap', ...figures(clock, lap), [15, Uint8, 150], [24, Enum, lap.automatic ? 2 : 0]);
    clock += lap.sec + (lap.pausedSec ?? 0);
  }
  for (const { reps, kg, category, number = 0xffff } of sets) {
    write(
      'set',
      [3, Uint16, reps],
      [4, Uint16, kg * 16],
      [5, Uint8, 1],
      [7, Uint16, category],
      [8, Uint16, number],
    );
  }
  const total = Object.fromEntries(
    ['m', 'sec', 'pausedSec'].map((field) => [field, sumBy(laps, field)]),
  );
  write(
    'session',
    ...figures(start, total),
    [5, Enum, getFitSportId(sport)],
    [6, Enum, getFitSubSportId(subSport)],
    [16, Uint8, 150],
  );
  if (zoneHours) write('activity', [253, Uint32, clock], [5, Uint32, clock + zoneHours * 3600]);
  return encoder.close();
}

export const EASY_LAPS = [
  ...[342, 338, 251, 340, 336].map((sec) => ({ m: 1000, sec, automatic: true })),
  { m: 20, sec: 7 },
];

const STATIONS_SEC = [270, 170, 290, 310, 285, 125, 300, 380];
export const RACE_LAPS = STATIONS_SEC.flatMap((sec, leg) => [
  { m: 1040, sec: 300 + 5 * leg },
  { m: 30, sec },
]);

const LIFTS = [
  'Squat (Barbell)',
  'Bench Press (Barbell)',
  'Deadlift (Barbell)',
  'Lat Pulldown (Cable)',
  'Zercher Squat (Barbell)',
];

/** A Hevy export of 15 sets for each workout, one every second day up to `lastDay`. */
export function hevyFile({ workouts, lastDay }) {
  const rows = range(workouts).flatMap((back) => {
    const day = formatDay(addDays(lastDay, -2 * back), 'd MMM yyyy');
    return LIFTS.flatMap((name) =>
      range(3).map(
        (set) =>
          `"Gym","${day}, 18:00","${day}, 19:05","","${name}",,"",${set},"${set ? 'normal' : 'warmup'}",${60 + 10 * set + (back % 5) * 2.5},${8 - set},,,`,
      ),
    );
  });
  const header =
    'title start_time end_time description exercise_title superset_id exercise_notes set_index set_type weight_kg reps distance_km duration_seconds rpe';
  return [`"${header.replaceAll(' ', '","')}"`, ...rows].join('\n');
}

export const STRONG_ROWS = [
  [
    'Date',
    'Workout Name',
    'Duration',
    'Exercise Name',
    'Set Order',
    'Weight',
    'Reps',
    'Distance',
    'Seconds',
    'Notes',
    'Workout Notes',
    'RPE',
  ],
  ...[
    ['Squat (Barbell)', 'W', 60, 8, 0, 0, 'Belt, from set 2', 'Felt good', ''],
    ['Squat (Barbell)', 1, 102.5, 5, 0, 0, '', '', 8.5],
    ['Squat (Barbell)', 'Rest Timer', 0, 0, 0, 120, '', '', ''],
    ['Squat (Barbell)', 2, 102.5, 3, 0, 0, '', '', ''],
    ['Pull Up (Assisted)', 1, 20, 6, 0, 0, '', '', ''],
  ].map((set) => ['2026-03-14 18:05:41', 'Legs', '1h 18m', ...set]),
  ...[
    ['Zercher Squat (Barbell)', 1, 50, 10, 0, 0, '', '', ''],
    ['Rowing (Machine)', 1, 0, 0, 1.5, 372, '', '', ''],
  ].map((set) => ['2026-04-02 06:30:00', 'Früh', '45m', ...set]),
];
