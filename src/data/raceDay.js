// How athletes pace a race, and what race morning holds.

/** By finish in seconds, each run as a multiple of the first. docs/race-day.md credits the source. */
export const RUN_RATIOS = [
  [3600, [1, 1, 1.045, 1.044, 1.059, 1.052, 1.06, 1.118]],
  [4500, [1, 1, 1.054, 1.056, 1.079, 1.064, 1.07, 1.135]],
  [5400, [1, 1, 1.053, 1.06, 1.086, 1.07, 1.072, 1.153]],
  [6300, [1, 1, 1.056, 1.067, 1.101, 1.082, 1.084, 1.195]],
  [7200, [1, 1, 1.062, 1.077, 1.122, 1.098, 1.105, 1.259]],
  [8100, [1, 1, 1.074, 1.096, 1.158, 1.126, 1.138, 1.384]],
];

export const WARM_UP = [
  { minutesBefore: 90, title: 'Check in', detail: 'Collect your chip and drop your bag.' },
  {
    minutesBefore: 65,
    title: 'Walk the course',
    detail: 'Learn the laps, the way in and the way out.',
  },
  {
    minutesBefore: 40,
    title: 'Jog or row',
    detail: 'Ten easy minutes, then leg swings.',
  },
  {
    minutesBefore: 25,
    title: 'Touch the stations',
    detail: 'A short push and pull, and ten wall balls.',
  },
  {
    minutesBefore: 17,
    title: 'Find your pace',
    detail: 'Three times 20 seconds at the pace of run 1.',
  },
  {
    minutesBefore: 10,
    title: 'Go to the start',
    detail: 'Check your chip and laces.',
  },
];

export const KIT = {
  ticket: 'Ticket and photo ID',
  shoes: 'The shoes you trained in',
  clothes: 'Race top, shorts and socks',
  watch: 'Watch, charged',
  food: 'Water, and food you have tried before',
  after: 'Towel and dry clothes',
  chip: 'Timing chip on your ankle',
};
