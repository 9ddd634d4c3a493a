// The race's standards for seasons 2025/26 and 2026/27. Each station follows a 1 km run.

export const RUN_COUNT = 8;
export const RUN_DISTANCE_M = 1000;

/** In race order. A station's built-in exercise has its code as id. */
export const STATIONS = {
  skiErg: { label: 'SkiErg', short: 'SkiErg', distanceM: 1000 },
  sledPush: { label: 'Sled push', short: 'Sled push', distanceM: 50 },
  sledPull: { label: 'Sled pull', short: 'Sled pull', distanceM: 50 },
  burpeeBroadJump: { label: 'Burpee broad jumps', short: 'Burpee jumps', distanceM: 80 },
  row: { label: 'Row', short: 'Row', distanceM: 1000 },
  farmersCarry: { label: 'Farmers carry', short: 'Farmers carry', distanceM: 200 },
  sandbagLunge: { label: 'Sandbag lunges', short: 'Lunges', distanceM: 100 },
  wallBall: { label: 'Wall balls', short: 'Wall balls', reps: 100 },
};
export const STATION_CODES = Object.keys(STATIONS);

/** The scoreboard's rows, each with the built-in exercise that moves it. */
export const METRICS = {
  raceTotal: { label: 'Race', short: 'Race', exerciseId: 'race' },
  run1k: { label: '1 km run', short: '1 km run', exerciseId: 'run', distanceM: RUN_DISTANCE_M },
  ...Object.fromEntries(
    STATION_CODES.map((code) => [code, { ...STATIONS[code], exerciseId: code }]),
  ),
};
export const METRIC_CODES = Object.keys(METRICS);

export const isErg = (code) => code === 'skiErg' || code === 'row';
export const isSled = (code) => code === 'sledPush' || code === 'sledPull';

/** The field of a set that a station or the run is counted in, and how much of it the race asks for. */
export const amountFieldOf = (metric) => (METRICS[metric].reps ? 'reps' : 'distanceM');
export const raceAmountOf = (metric) => METRICS[metric][amountFieldOf(metric)];

// Sled loads include the sled; carry loads are per hand.
const LIGHT = { sledPush: 102, sledPull: 78, farmersCarry: 16, sandbagLunge: 10, wallBall: 4 };
const MIDDLE = { sledPush: 152, sledPull: 103, farmersCarry: 24, sandbagLunge: 20, wallBall: 6 };
const HEAVY = { sledPush: 202, sledPull: 153, farmersCarry: 32, sandbagLunge: 30, wallBall: 9 };

export const DIVISIONS = {
  openWomen: { label: 'Women Open', doubles: false, loadsKg: LIGHT },
  openMen: { label: 'Men Open', doubles: false, loadsKg: MIDDLE },
  proWomen: { label: 'Women Pro', doubles: false, loadsKg: MIDDLE },
  proMen: { label: 'Men Pro', doubles: false, loadsKg: HEAVY },
  doublesWomen: { label: 'Women Doubles', doubles: true, loadsKg: LIGHT },
  doublesMen: { label: 'Men Doubles', doubles: true, loadsKg: MIDDLE },
  doublesMixed: { label: 'Mixed Doubles', doubles: true, loadsKg: MIDDLE },
  proDoublesWomen: { label: 'Women Pro Doubles', doubles: true, loadsKg: MIDDLE },
  proDoublesMen: { label: 'Men Pro Doubles', doubles: true, loadsKg: HEAVY },
};

export const RACES_DONE = { none: 'Not yet', few: 'Once or twice', many: 'Often' };
export const LIFTING = { new: 'New to it', some: 'Some', years: 'For years' };
