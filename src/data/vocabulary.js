// The fixed choices stored in records, each with the words athletes see.

export const SESSION_TYPES = {
  run: 'Run',
  compromisedRun: 'Compromised run',
  stations: 'Stations',
  strength: 'Strength',
  recovery: 'Recovery',
  mixed: 'Mixed',
};

/** Hard is a planned RPE of 7 or more. */
export const INTENSITIES = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' };

export const PURPOSES = {
  training: 'Training',
  test: 'Test',
  simulation: 'Simulation',
  race: 'Race',
};

export const PHASES = {
  base: 'Base',
  build: 'Build',
  specific: 'Specific',
  taper: 'Taper',
  recovery: 'Recovery',
};

export const CATEGORIES = {
  run: 'Run',
  station: 'Station',
  strength: 'Strength',
  conditioning: 'Conditioning',
  mobility: 'Mobility',
};

export const MEASURES = { reps: 'Reps', distance: 'Distance', time: 'Time', load: 'Load' };

export const GROUP_KINDS = { rounds: 'Rounds', emom: 'EMOM', amrap: 'AMRAP', forTime: 'For time' };

export const EFFORTS = {
  easy: 'easy pace',
  steady: 'steady pace',
  compromised: 'race effort',
  race: 'race pace',
  threshold: 'threshold pace',
  tenK: '10 km pace',
  fiveK: '5 km pace',
  interval: 'interval pace',
  zone1: 'zone 1',
  zone2: 'zone 2',
  zone3: 'zone 3',
  zone4: 'zone 4',
  zone5: 'zone 5',
};

export const LOAD_BASES = { race: 'race load', oneRepMax: '1RM' };

export const EQUIPMENT = {
  skiErg: 'SkiErg',
  rower: 'Rower',
  sled: 'Sled',
  wallBall: 'Wall ball',
  sandbag: 'Sandbag',
  weights: 'Kettlebells or dumbbells',
  barbell: 'Barbell',
  pullUpBar: 'Pull-up bar',
  bike: 'Bike',
  box: 'Box or bench',
  bands: 'Bands or cables',
  machines: 'Machines and other gym kit',
};

export const MOVEMENTS = {
  running: 'Running',
  jumping: 'Jumping',
  squatting: 'Squatting',
  lunging: 'Lunging',
  hinging: 'Hinging',
  pushing: 'Pushing',
  pulling: 'Pulling',
  overhead: 'Overhead',
  carrying: 'Carrying',
};

export const LEVELS = { first: 'First race', raced: 'Has raced', competitive: 'Competitive' };

/** What a block can give extra time to. A station's key is its code. */
export const EMPHASES = {
  speed: 'Run speed',
  hills: 'Hills',
  strength: 'Strength',
  core: 'Core',
  skiErg: 'SkiErg',
  sledPush: 'Sled push',
  sledPull: 'Sled pull',
  burpeeBroadJump: 'Burpee jumps',
  row: 'Row',
  farmersCarry: 'Carry and grip',
  sandbagLunge: 'Lunges',
  wallBall: 'Wall balls',
};
