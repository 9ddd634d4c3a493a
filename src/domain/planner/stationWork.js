// A gym day's station doses as straight sets, circuits, EMOMs and ladders.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sum from 'lodash/sum.js';
import { isErg, isSled } from '../../data/race.js';
import { STATION_SETS } from '../../data/stationSets.js';
import { inRounds } from '../../data/workLines.js';
import { stationLine, stationsOf } from './stationLines.js';

// An EMOM has to leave some of each interval to breathe in.
const MOST_OF_INTERVAL = 0.7;
const EMOM_REPS = { first: [8, 10], raced: [12, 15], competitive: [15, 18, 20] };
const EMOM_MINUTES = { least: 4, most: 14 };

const setCountOf = ({ total, setSize }) => Math.max(1, Math.round(total / setSize));

function straightSets(code, context) {
  const dose = context.slot.doses[code];
  const sets = setCountOf(dose);
  return {
    ...stationLine(code, { amount: dose.setSize, effort: 'steady' }, context),
    ...(sets > 1 && { sets, restSec: STATION_SETS[code].restSec }),
  };
}

/** Sets that fall from the biggest in steps of five, and add up to the total. */
function rungsOf({ total, setSize }) {
  const count = Math.max(Math.ceil(total / setSize), Math.round(total / (setSize * 0.75)));
  const rungs = Array(count).fill(setSize);
  for (let from = 1; count > 1 && sum(rungs) - 5 >= total; from = (from % (count - 1)) + 1) {
    for (let at = count - 1; at >= from && sum(rungs) - 5 >= total; at -= 1) rungs[at] -= 5;
  }
  return rungs.filter((reps) => reps > 0);
}

function wallBallLadder(dose, context) {
  const each = rungsOf(dose).map((reps) => ({ reps }));
  const sets = straightSets('wallBall', context);
  if (each.at(-1).reps === dose.setSize) return [sets];
  const note = 'The first set is the big one: break it only if your depth goes.';
  return [{ ...sets, sets: each.length, restSec: STATION_SETS.wallBall.restSec, each, note }];
}

// One big set while fresh, then the rest in small sets on the clock.
function wallBallEmom({ total, setSize }, context) {
  const piece = (amount, cued) => stationLine('wallBall', { amount, cued }, context);
  const small = setSize <= EMOM_REPS[context.level].at(-1);
  const left = small ? total : total - setSize;
  const reps = minBy(
    small ? [setSize] : EMOM_REPS[context.level],
    (one) => Math.ceil(left / one) * (one + 0.5),
  );
  const rounds = Math.ceil(left / reps);
  if (rounds < EMOM_MINUTES.least || rounds > EMOM_MINUTES.most) return null;
  const opener = {
    ...piece(setSize),
    restSec: 120,
    note: 'Unbroken, at a rhythm you can breathe in.',
  };
  return [
    ...(small ? [] : [opener]),
    ...inRounds({ kind: 'emom', rounds, intervalSec: 60 }, [piece(reps)]),
  ];
}

function wallBalls(context) {
  const dose = context.slot.doses.wallBall;
  if (!context.can('wallBall')) return [straightSets('wallBall', context)];
  return (
    (context.vary([true, false]) && wallBallEmom(dose, context)) || wallBallLadder(dose, context)
  );
}

// Stations with the same number of sets take turns, on the clock in every other week.
function circuit(codes, context) {
  const { doses } = context.slot;
  const rounds = setCountOf(doses[codes[0]]);
  const lines = codes.map((code) => stationLine(code, { amount: doses[code].setSize }, context));
  const longestSec = Math.max(...lines.map((one) => context.secondsOf([one])));
  const intervalSec = [60, 90, 120].find((seconds) => longestSec <= seconds * MOST_OF_INTERVAL);
  if (intervalSec && rounds * codes.length >= EMOM_MINUTES.least && context.vary([false, true])) {
    const turns = codes.length > 1 && { intervalsPerRound: codes.length };
    return inRounds({ kind: 'emom', rounds, intervalSec, ...turns }, lines);
  }
  if (codes.length > 1 && rounds > 1) return inRounds({ rounds, restSec: 90 }, lines);
  return codes.map((code) => straightSets(code, context));
}

/** Sleds while the legs are fresh, then ergs, then the rest, and wall balls last as in the race. */
export function stationWork(context) {
  const { slot } = context;
  const codes = stationsOf(context);
  const others = codes.filter((code) => !isSled(code) && !isErg(code) && code !== 'wallBall');
  const alike = Object.values(groupBy(others, (code) => setCountOf(slot.doses[code])));
  return [
    ...codes.filter(isSled).map((code) => straightSets(code, context)),
    ...codes.filter(isErg).map((code) => straightSets(code, context)),
    ...alike.flatMap((same) => chunk(same, 2)).flatMap((pair) => circuit(pair, context)),
    ...(codes.includes('wallBall') ? wallBalls(context) : []),
  ];
}
