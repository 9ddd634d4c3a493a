// How long a pair takes over a station that they share. docs/race-day.md gives the assumptions.
//
// A share is { own, swaps }: the athlete's metres or reps, and how often the two change over.
// `solo` is { ownSec, partnerSec }: what the whole station would take each in a singles race.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { isErg, raceAmountOf } from '../../data/race.js';
import { toStep } from '../../utils/numbers.js';
import { LIMITS } from '../records/limits.js';
import { MIDFIELD_SPLITS } from './projection.js';

// Time grows as share^growth. `relief` is how much of being slow alone is resting, which a
// partner's turn now covers. Both are fitted to singles and Doubles results at equal run pace.
const SHARING = {
  skiErg: { step: 50, swapSec: 3, growth: 1.09, relief: 0 },
  sledPush: { step: 12.5, swapSec: 2, growth: 1.56, relief: 0.25 },
  sledPull: { step: 12.5, swapSec: 3, growth: 1.39, relief: 0.25 },
  burpeeBroadJump: { step: 10, swapSec: 2, growth: 1.55, relief: 0.25 },
  row: { step: 50, swapSec: 10, growth: 1.09, relief: 0 },
  farmersCarry: { step: 25, swapSec: 4, growth: 1.33, relief: 0.25 },
  sandbagLunge: { step: 5, swapSec: 4, growth: 1.43, relief: 0.25 },
  wallBall: { step: 5, swapSec: 3, growth: 1.47, relief: 0.45 },
};
const TURN_GROWTH = { erg: 0.06, others: 0.1 };
// Both have to run on afterwards, so neither is offered more than this.
const MOST_SUGGESTED = 0.75;

/** The metres or reps that a station is shared out in. */
export const stepOf = (code) => SHARING[code].step;

const SINGLES = {
  doublesWomen: 'openWomen',
  doublesMen: 'openMen',
  doublesMixed: 'openMen',
  proDoublesWomen: 'proWomen',
  proDoublesMen: 'proMen',
};

/** The singles division with the same loads. */
export const singlesOf = (division) => SINGLES[division] ?? division;

/** The nearest share in which every turn is at least one whole step. */
export function fitShare(code, share) {
  const [whole, step] = [raceAmountOf(code), stepOf(code)];
  const own = clamp(toStep(share.own, step), 0, whole);
  const lesserSteps = Math.min(own, whole - own) / step;
  const most = Math.min(LIMITS.swaps, 2 * lesserSteps - Number(2 * own === whole));
  return { own, swaps: Math.min(Math.max(share.swaps, 1), most) };
}

/** Each one's { isOwn, amount, turns, sec }. Whoever does more starts, and comes first. */
export function sidesOf(code, { own, swaps, ownSec, partnerSec }) {
  const whole = raceAmountOf(code);
  const { growth, relief } = SHARING[code];
  const sides = [
    { isOwn: true, amount: own, soloSec: ownSec },
    { isOwn: false, amount: whole - own, soloSec: partnerSec },
  ];
  return (2 * own < whole ? sides.reverse() : sides).map(({ isOwn, amount, soloSec }, place) => {
    const turns = Math.ceil((swaps + 1 - place) / 2);
    const share = amount / whole;
    const wholeSec = soloSec * (MIDFIELD_SPLITS[code] / soloSec) ** relief;
    const eased = (share / turns) ** TURN_GROWTH[isErg(code) ? 'erg' : 'others'];
    return { isOwn, amount, turns, sec: amount && wholeSec * share ** growth * eased };
  });
}

export const swappingSec = (code, { swaps }) => swaps * SHARING[code].swapSec;

/** The pair's whole seconds, given a share and `solo` in one object. */
export const teamSec = (code, shared) =>
  Math.round(sumBy(sidesOf(code, shared), 'sec') + swappingSec(code, shared));

/** Equal amounts get equal numbers of turns. On a tie, the earlier amount and the fewer swaps stand. */
function fastestOf(code, { amounts, solo }) {
  const shares = amounts.flatMap((own) =>
    range(fitShare(code, { own, swaps: LIMITS.swaps }).swaps).map((at) => ({ own, swaps: at + 1 })),
  );
  const tidy = shares.filter(({ own, swaps }) => swaps % 2 || 2 * own !== raceAmountOf(code));
  return minBy(tidy, (share) => teamSec(code, { ...solo, ...share }));
}

export const halfEach = (code, solo) =>
  fastestOf(code, { amounts: [raceAmountOf(code) / 2], solo });

export function suggestShare(code, solo) {
  const [whole, step] = [raceAmountOf(code), stepOf(code)];
  const larger = (own) => Math.max(own, whole - own);
  const amounts = range(step, whole, step).filter((own) => larger(own) <= whole * MOST_SUGGESTED);
  return fastestOf(code, { amounts: sortBy(amounts, larger), solo });
}
