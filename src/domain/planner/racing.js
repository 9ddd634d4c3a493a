// Sessions that mix running with stations: compromised runs, simulations and tests.
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';
import without from 'lodash/without.js';
import { RUN_COUNT, RUN_DISTANCE_M, isErg, raceAmountOf } from '../../data/race.js';
import { DOUBLES_NOTE, KILOMETRE_TRIAL, inRounds, line, timeTrial } from '../../data/workLines.js';
import { downToStep, toSomeSteps } from '../../utils/numbers.js';
import { COMPROMISED } from '../plan/thresholds.js';
import { secondsLeft } from './frame.js';
import { accessories } from './lifting.js';
import { easy, threshold } from './running.js';
import { inTurns, OWN_SHARE_NOTE, ownShare } from './shares.js';
import { stationLine, stationsOf } from './stationLines.js';

// Runs grow towards the race's own, and the rests shrink.
const PHASES = {
  base: {
    runM: 600,
    mostM: 4000,
    restSec: 90,
    titles: ['Station changes', 'Finding your legs', 'Settle and go'],
  },
  build: {
    runM: 800,
    mostM: 6000,
    restSec: 60,
    titles: ['Heavy-leg repeats', 'Hold the pace', 'Straight off the station'],
  },
  specific: {
    runM: 1000,
    mostM: 8000,
    restSec: 45,
    titles: ['Race rhythm', 'A slice of the race'],
  },
  taper: { runM: 1000, mostM: 5000, restSec: 90, titles: ['Last rehearsal'] },
};
const TOUCH = { runM: 600, restSec: 120, mostM: 3200 };
const AHEAD_M = { first: 0, raced: 200, competitive: 400 };
const MOST_STATIONS_IN_A_LEG = 3;
// Of a session's running, the most that is not warm-up.
const WORK_SHARE = 0.88;
const RUN_LENGTHS_M = [100, 200, 300, 400, 500, 600, 800, 1000];

// A race-pace touch is in pieces as short as a turn already.
const takesTurns = ({ turns, slot }) => Boolean(turns) && slot.hard && slot.kind !== 'racePace';

function withPartnerNote(aim, context) {
  if (!context.doubles) return aim;
  return `${aim} ${takesTurns(context) ? OWN_SHARE_NOTE : DOUBLES_NOTE}`;
}

/** A round's stations in `count` legs, each of which follows a run. Wall balls open the last. */
function legsOf(codes, count) {
  const others = without(codes, 'wallBall');
  const split = (list, parts) =>
    range(parts).map((part) =>
      list.slice(
        Math.round((part * list.length) / parts),
        Math.round(((part + 1) * list.length) / parts),
      ),
    );
  if (others.length === codes.length) return split(codes, count);
  return count === 1 ? [['wallBall', ...others]] : [...split(others, count - 1), ['wallBall']];
}

/** The layout with the most running in runs near the wanted length. With few legs, a run `closes` it. */
function layOut(codes, { rounds, wantedM, mostM, runM }) {
  const workM = Math.min(runM * WORK_SHARE, mostM);
  const layouts = range(1, codes.length + 1).flatMap((legCount) =>
    [false, true].map((closes) => {
      const runs = legCount * rounds + closes;
      const fitsM = Math.max(workM / runs, Math.min(COMPROMISED.leastRunM, runM / runs));
      const distanceM =
        RUN_LENGTHS_M.findLast((one) => one <= Math.min(fitsM, wantedM)) ?? RUN_LENGTHS_M[0];
      const sound =
        runs > COMPROMISED.leastChanges && runs <= RUN_COUNT && distanceM >= COMPROMISED.leastRunM;
      const crowded = legsOf(codes, legCount).some((leg) => leg.length > MOST_STATIONS_IN_A_LEG);
      const worth = runs * distanceM ** 1.5 * (crowded ? 0.75 : 1);
      return { legCount, closes, distanceM, score: sound ? worth : -runs };
    }),
  );
  return maxBy(layouts, 'score');
}

function runsAndStations(codes, { context, restSec, kind, ...sizes }) {
  const { slot, runM } = context;
  const countOf = (code) => Math.round(slot.doses[code].total / slot.doses[code].setSize);
  const rounds = Math.max(
    ...codes.map(countOf),
    Math.ceil(COMPROMISED.leastChanges / codes.length),
  );
  const { legCount, closes, distanceM } = layOut(codes, { ...sizes, rounds, runM });
  const effort = slot.hard ? 'race' : 'steady';
  const run = (note) => line('run', { distanceM, effort }, note);
  const piece = (code) => {
    const { total, setSize } = slot.doses[code];
    const amount = countOf(code) === rounds ? setSize : toSomeSteps(total / rounds, 5);
    return (takesTurns(context) ? inTurns : stationLine)(code, { amount, effort }, context);
  };
  const round = legsOf(codes, legCount).flatMap((leg) => [run(), ...leg.map(piece)]);
  return [
    ...(rounds > 1 ? inRounds(kind ? { kind, rounds } : { rounds, restSec }, round) : round),
    ...(closes ? [run('Straight off the last station. Make it match the first.')] : []),
  ];
}

export function compromised(context) {
  const { slot, level, vary, noun } = context;
  const codes = stationsOf(context);
  if (codes.length === 0) return slot.hard ? threshold(context) : easy(context);
  const { titles, runM, mostM, restSec } = PHASES[slot.phase] ?? PHASES.base;
  const wantedM = Math.min(runM + AHEAD_M[level], RUN_DISTANCE_M);
  const unbroken = slot.hard && slot.phase === 'specific' && level !== 'first';
  const aim = slot.hard
    ? 'Leave each station at once, and find your pace within a minute. The last round should match the first.'
    : 'Hold this at RPE 6: unhurried stations, then settle into your rhythm. It is practice, not a test.';
  return {
    title: slot.hard ? vary(titles) : `Steady ${noun}s and stations`,
    notes: withPartnerNote(aim, context),
    main: runsAndStations(codes, {
      context,
      wantedM,
      restSec,
      mostM: mostM + 4 * AHEAD_M[level],
      kind: unbroken && 'forTime',
    }),
  };
}

export function racePace(context) {
  const codes = stationsOf(context);
  if (codes.length === 0) return threshold(context);
  const { runM, ...sizes } = TOUCH;
  return {
    title: 'Race-pace touch',
    notes:
      'Race pace and no faster, in the shoes and kit you will race in. It should feel too short.',
    main: runsAndStations(codes, { context, ...sizes, wantedM: runM + AHEAD_M[context.level] }),
  };
}

// The athlete's race-day time for that much of the station is the one to hold.
function rehearsed(code, context) {
  const { doses, stationSec } = context.slot;
  const amount = doses[code].total;
  const piece = stationLine(code, { amount, cued: false }, context);
  if (piece.exerciseId !== code || isErg(code)) return piece;
  const seconds = (stationSec[code] * amount) / raceAmountOf(code);
  return {
    ...piece,
    ...(seconds && { durationSec: toSomeSteps(seconds, 5) }),
    note: code === 'wallBall' ? 'Break them into sets that you have done in training.' : '',
  };
}

function simulatedLeg(codes, { distanceM, context }) {
  const run = line('run', { distanceM, effort: 'race' });
  if (!takesTurns(context)) return [run, ...codes.map((code) => rehearsed(code, context))];
  const shares = codes.map((code) => ownShare(code, context));
  return [{ ...run, restSec: shares[0].waitSec }, ...shares.flatMap(({ lines }) => lines)];
}

export function simulation(context) {
  const { slot, runM } = context;
  const codes = stationsOf(context);
  if (codes.length === 0) return threshold(context);
  const share = slot.doses[codes[0]].total / raceAmountOf(codes[0]);
  // With too little running for eight legs, the stations go in pairs.
  const paired = runM < codes.length * COMPROMISED.leastRunM;
  const legs = paired ? legsOf(codes, Math.ceil(codes.length / 2)) : chunk(codes);
  const wantedM = RUN_DISTANCE_M * Math.min(1, Math.max(share, 0.5) * (paired ? 2 : 1));
  const distanceM = Math.max(100, downToStep(Math.min(runM / legs.length, wantedM), 100));
  const reached = Math.min(share, (distanceM * legs.length) / (RUN_DISTANCE_M * codes.length));
  const size = reached >= 1 ? 'Full' : reached >= 0.5 ? 'Half' : 'Short';
  const aim =
    'Race order, race loads and no rests. Rehearse your breakfast, kit and pacing, and record every split.';
  return {
    title: `${size} simulation`,
    notes: withPartnerNote(aim, context),
    main: legs.flatMap((leg) => simulatedLeg(leg, { distanceM, context })),
  };
}

export function test(context) {
  const { slot, level, runs, runM, can } = context;
  const efforts = [
    ...(runs && runM >= RUN_DISTANCE_M ? [KILOMETRE_TRIAL] : []),
    ...slot.stations
      .filter(can)
      .map((code) => timeTrial(code, 'The clock runs through any break.')),
  ];
  if (efforts.length === 0) return threshold(context);
  const restSec = clamp(downToStep(secondsLeft(efforts, context) / efforts.length, 60), 180, 360);
  const rested = efforts.map((one) => (one === efforts.at(-1) ? one : { ...one, restSec }));
  const effort =
    level === 'first' ? 'strong but in control, at RPE 8' : 'as fast as good form allows';
  return {
    title: `${slot.week <= 2 ? 'Baseline' : 'Benchmark'} ${efforts.length > 1 ? 'tests' : 'test'}`,
    notes: `Against the clock, ${effort}. Log every time: your scoreboard and paces come from them.`,
    main: [
      ...rested,
      ...(efforts.length > 1
        ? []
        : accessories(rested, { seconds: secondsLeft(rested, context), context })),
    ],
  };
}
