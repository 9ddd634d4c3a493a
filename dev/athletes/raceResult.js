// A made-up race result, and the text that copying its page would give.
import mapValues from 'lodash/mapValues.js';
import { STATION_CODES } from '../../src/data/race.js';
import { resultByMetric } from '../../src/domain/race/resultReview.js';

export const RACE_RESULT = {
  totalSec: 5500,
  runsSec: [289, 318, 331, 335, 333, 329, 337, 352],
  stationsSec: {
    skiErg: 276,
    sledPush: 192,
    sledPull: 331,
    burpeeBroadJump: 352,
    row: 297,
    farmersCarry: 134,
    sandbagLunge: 330,
    wallBall: 485,
  },
  transitionsSec: 479,
};

const STATION_LABELS = [
  '1000m SkiErg',
  '50m Sled Push',
  '50m Sled Pull',
  '80m Burpee Broad Jump',
  '1000m Row',
  '200m Farmers Carry',
  '100m Sandbag Lunges',
  'Wall Balls',
];

const clock = (sec) => (sec ? new Date(sec * 1000).toISOString().slice(11, 19) : '–');

/** The cells above the table of splits, row by row. */
export const detailRows = ({ totalSec }) => [
  ['Participant'],
  ['Name', 'Okafor, Sam'],
  ['Bib Number', '104217'],
  ['Race', '2026 Harbourside'],
  ['*Penalty', '–'],
  ['Overall Time'],
  ['Rank (M/W)', '318'],
  ['Overall Time', clock(totalSec)],
];

/** The table of splits, as rows of label, time and place. */
export const splitRows = ({ runsSec, stationsSec, transitionsSec }) => [
  ...STATION_CODES.flatMap((code, index) => [
    [`Running ${index + 1}`, clock(runsSec[index]), '–'],
    [STATION_LABELS[index], clock(stationsSec[code]), String(301 + index * 17)],
  ]),
  ['Roxzone Time', clock(transitionsSec), '344'],
  ['Run Total', clock(runsSec.reduce((total, sec) => total + sec)), '296'],
  ['Best Run Lap', clock(Math.min(...runsSec)), '410'],
];

export const resultPage = (result = RACE_RESULT) =>
  [...detailRows(result), ['Workout summary'], ['Split', 'Time', 'Place'], ...splitRows(result)]
    .map((row) => row.join('\t'))
    .join('\n');

/** The baselines of an athlete who pasted that result. */
export const RACED_BASELINES = mapValues(resultByMetric(RACE_RESULT), (sec) => ({
  sec,
  kind: 'raceDay',
}));
