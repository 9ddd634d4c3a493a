// A Doubles athlete's stations between runs: their own turns, with the partner's as rest.
import minBy from 'lodash/minBy.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { raceAmountOf } from '../../data/race.js';
import { toSomeSteps } from '../../utils/numbers.js';
import { partnerSecondsFor } from '../plan/thresholds.js';
import { stepOf } from '../race/doubles.js';
import { ownTurns, partOfTurns } from '../race/turns.js';
import { stationLine } from './stationLines.js';

export const OWN_SHARE_NOTE =
  'The stations are your own turns, and each rest is your partner’s. Together, swap as you will on the day.';

const TURNS_IN_A_ROUND = [1, 2, 3, 4, 5];

/** `amount` of a station, in equal turns of about the athlete's first in the race. */
export function inTurns(code, { amount, effort }, context) {
  const turn = context.turns[code].find(({ isOwn }) => isOwn);
  const even = TURNS_IN_A_ROUND.filter(
    (count) => count === 1 || (amount / count) % stepOf(code) === 0,
  );
  const sets =
    turn && context.can(code) ? minBy(even, (count) => Math.abs(amount / count - turn.amount)) : 1;
  const size = amount / sets;
  const restSec = partnerSecondsFor(code, { amount: size, turns: context.turns });
  if (!restSec) return stationLine(code, { amount, effort }, context);
  return {
    ...stationLine(code, { amount: size, effort }, context),
    ...(sets > 1 && { sets }),
    restSec: toSomeSteps(restSec, 5),
  };
}

/** { waitSec, lines }: the athlete's part of a simulation's station, and any wait before it. */
export function ownShare(code, context) {
  const share = context.slot.doses[code].total / raceAmountOf(code);
  const turns = partOfTurns(code, { turns: context.turns[code], share }).map((turn) => ({
    ...turn,
    sec: toSomeSteps(turn.sec, 5),
  }));
  const { waitSec, figures } = ownTurns(code, turns);
  if (!figures) return { waitSec, lines: [] };
  const [own, theirs] = partition(turns, 'isOwn');
  const piece = stationLine(code, { amount: sumBy(own, 'amount'), cued: false }, context);
  return piece.exerciseId === code
    ? { waitSec, lines: [{ ...omit(piece, 'effort'), ...figures }] }
    : { waitSec: null, lines: [{ ...piece, restSec: sumBy(theirs, 'sec') || null }] };
}
