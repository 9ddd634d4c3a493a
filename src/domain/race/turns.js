// A shared station as its turns, each { isOwn, amount, sec }, in whole lengths and reps.
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { amountFieldOf, raceAmountOf } from '../../data/race.js';
import { shareEvenly, upToStep } from '../../utils/numbers.js';
import { sidesOf, stepOf } from './doubles.js';

const wholeSec = (sec) => Math.max(1, Math.round(sec));

/** The turns in order, when the station takes the pair `shared.sec`, swaps included. */
export function turnsOf(code, shared) {
  const step = stepOf(code);
  const sides = sidesOf(code, shared);
  const scale = shared.sec / sumBy(sides, 'sec');
  return times(shared.swaps + 1, (index) => {
    const side = sides[index % 2];
    const amount = shareEvenly(side.amount / step, side.turns)[Math.floor(index / 2)] * step;
    return { isOwn: side.isOwn, amount, sec: wholeSec((side.sec * scale * amount) / side.amount) };
  });
}

/** The opening turns that make up this `share` of the station, divided as in the race. */
export function partOfTurns(code, { turns, share }) {
  const [whole, step] = [raceAmountOf(code), stepOf(code)];
  const own = Math.min(
    whole * share,
    upToStep(
      sumBy(
        turns.filter(({ isOwn }) => isOwn),
        'amount',
      ) * share,
      step,
    ),
  );
  const left = { true: own, false: whole * share - own };
  return turns.flatMap(({ isOwn, amount, sec }) => {
    const taken = Math.min(amount, left[isOwn]);
    left[isOwn] -= taken;
    return taken ? { isOwn, amount: taken, sec: wholeSec((sec * taken) / amount) } : [];
  });
}

/**
 * The athlete's turns as an item's `figures`, with the partner's as rests, or null if they have
 * none. `waitSec` is the partner's opening turn, or null.
 */
export function ownTurns(code, turns) {
  const field = amountFieldOf(code);
  const each = turns.flatMap(({ isOwn, amount, sec }, index) =>
    isOwn ? { [field]: amount, durationSec: sec, restSec: turns[index + 1]?.sec ?? null } : [],
  );
  const [first = null] = each;
  return {
    waitSec: turns[0].isOwn ? null : turns[0].sec,
    figures: first && {
      ...first,
      sets: each.length > 1 ? each.length : null,
      ...(each.some((row) => !isEqual(row, first)) && { each }),
    },
  };
}
