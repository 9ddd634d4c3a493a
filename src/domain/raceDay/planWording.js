// A race plan and a pair's shares in words.
import meanBy from 'lodash/meanBy.js';
import uniq from 'lodash/uniq.js';
import { STATIONS, isErg, isSled, raceAmountOf } from '../../data/race.js';
import { formatDuration, formatSpan } from '../../utils/durations.js';
import { formatDistance, formatPace, fromPacePerKm } from '../../utils/units.js';
import { countOf } from '../../utils/words.js';
import { stepOf, swappingSec } from '../race/doubles.js';
import { turnsOf } from '../race/turns.js';
import { wallBallSets } from './wallBallSets.js';

const PIECES = 4;
const MOST_SETS_LISTED = 7;

/** "3 lengths", "250 m" or "15 reps". */
export function describeAmount(code, amount) {
  if (isSled(code)) return countOf(amount / stepOf(code), 'length');
  return STATIONS[code].reps ? countOf(amount, 'rep') : formatDistance(amount, 'm');
}

function describeSets(sets) {
  if (sets.length <= MOST_SETS_LISTED) return sets.join('·');
  return sets[0] === sets[1] ? `Sets of ${sets[0]}` : `${sets[0]}, then sets of ${sets[1]}`;
}

/** How to hold a leg's station time: "2:16/500 m", "46 s a length" or "25·20·20·20·15". */
export function describeRhythm({ station, stationSec }, { biggestSet, pair }) {
  const workSec = stationSec - (pair ? swappingSec(station, pair.stations[station]) : 0);
  if (isErg(station)) return formatPace(workSec, '500 m');
  if (station === 'wallBall' && biggestSet && !pair) return describeSets(wallBallSets(biggestSet));
  const piece = isSled(station)
    ? 'a length'
    : `per ${describeAmount(station, raceAmountOf(station) / PIECES)}`;
  return `${formatSpan(Math.round(workSec / PIECES))} ${piece}`;
}

export const describeTransitions = ({ legs }) =>
  `Each transition gets ${formatSpan(Math.round(meanBy(legs, 'transitionSec'))).replace(' ', '\u00a0')}.`;

/** The plan in a sentence, as [before, stressed, after]. */
export const describeStart = ({ legs, paceSecPerKm }, { distanceUnit }) => [
  'Start no faster than ',
  formatPace(legs[0].runSec, distanceUnit),
  `, and average ${formatDuration(fromPacePerKm(paceSecPerKm, distanceUnit))}. ${describeTransitions({ legs })}`,
];

/** "Swap every 250 m", "One swap, half way" or "Alex starts, 2 swaps". */
export function describeSwaps(code, { name, stations }) {
  const turns = turnsOf(code, stations[code]);
  const [{ isOwn, amount }] = turns;
  const swaps = turns.length - 1;
  if (swaps === 0) return isOwn ? 'You do it all' : `${name} does it all`;
  if (uniq(turns.map((turn) => turn.amount)).length > 1 || swaps % 2 === 0) {
    return `${isOwn ? 'You start' : `${name} starts`}, ${countOf(swaps, 'swap')}`;
  }
  if (swaps === 1) return 'One swap, half way';
  return `Swap every ${describeAmount(code, amount).replace(/^1 /, '')}`;
}

/** "You 3 lengths, Alex 1 length". */
export const describeTurns = (code, { turns, name }) =>
  turns
    .map(({ isOwn, amount }) => `${isOwn ? 'You' : name} ${describeAmount(code, amount)}`)
    .join(', ');

/** "Yours: 600 m. You start, 3 swaps". */
export function describeShare(code, pair) {
  const { own, swaps } = pair.stations[code];
  const order = describeSwaps(code, pair);
  return swaps ? `Yours: ${describeAmount(code, own)}. ${order}` : order;
}
