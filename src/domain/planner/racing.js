// Sessions that mix running with stations: compromised runs, simulations and tests.
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { inRounds, roundBy } from './desk.js';
import { framed, secondsLeft } from './frame.js';
import { sharedLift } from './gym.js';
import { threshold } from './running.js';
import { secondsFor, sharesFor, stationItem, stationsOf } from './stationItems.js';

// Runs and stations grow towards the race's own, and the rests shrink.
const PHASES = {
  base: {
    legM: 600,
    most: 0.4,
    restSec: 90,
    titles: ['Station, run, repeat', 'Short changes', 'Finding your legs'],
  },
  build: {
    legM: 800,
    most: 0.6,
    restSec: 60,
    titles: ['Heavy-leg repeats', 'Hold the pace', 'Straight off the station'],
  },
  specific: { legM: 1000, most: 1, restSec: 45, titles: ['Race rhythm', 'A slice of the race'] },
  taper: { legM: 600, most: 0.4, restSec: 90, titles: ['Short and sharp'] },
};
const TOUCH = { legM: 500, most: 0.25, restSec: 120, mostLegs: 4 };
const DOUBLES_SHARE = 0.4;
const LEAST_LEGS = 3;
const SHORTEST_LEG_M = 400;

const DOUBLES_NOTE =
  'Doubles: work each station as one fast turn, the way you will share it, and run at the slower partner’s pace.';

/** Each leg is a few stations and then a run. Gives the legs of one round, and how many rounds. */
function layOut(codes, { desk, legM, mostLegs = 8 }) {
  const workM = Math.max(
    desk.runM * (desk.slot.minutes < 35 ? 0.7 : 0.88),
    Math.min(desk.runM, LEAST_LEGS * SHORTEST_LEG_M),
  );
  const room = Math.max(LEAST_LEGS, Math.floor(workM / SHORTEST_LEG_M));
  const wanted = clamp(Math.floor(workM / legM), LEAST_LEGS, mostLegs);
  const layouts = desk
    .vary(
      [
        [1, 2],
        [2, 1],
      ],
      desk.slot.phase === 'base' ? 2 : 1,
    )
    .concat(codes.length)
    .map((size) => {
      const legs = chunk(codes, size);
      const rounds = Math.max(
        Math.floor(wanted / legs.length),
        Math.ceil(LEAST_LEGS / legs.length),
      );
      return { legs, rounds, count: legs.length * rounds };
    });
  const fitting = layouts.filter(({ count }) => count <= room);
  const layout = fitting.find(({ count }) => Math.abs(count - wanted) <= 1) ?? fitting.at(-1);
  const distanceM = clamp(Math.floor(workM / layout.count / 100) * 100, 100, legM);
  return { ...layout, distanceM };
}

function stationsIntoRuns(codes, { desk, most, restSec, ...sizes }) {
  const { legs, rounds, distanceM } = layOut(codes, { desk, ...sizes });
  const runs = legs.map((_, index) =>
    desk.run('compromised', { distanceM, ...(index > 0 && { note: '' }) }),
  );
  const lifts = desk.slot.strength === 'none' ? [] : sharedLift(desk);
  const fixed = [...lifts, ...inRounds(runs, { rounds, restSec })];
  const seconds = secondsLeft(fixed, desk) / rounds;
  const longest = desk.doubles ? Math.min(most, DOUBLES_SHARE) : most;
  const shareOf = sharesFor(codes, { seconds, bouts: rounds, most: longest, desk });
  const station = (code) => stationItem(code, { share: shareOf(code), timed: true, desk });
  const round = legs.flatMap((leg, index) => [...leg.map(station), runs[index]]);
  return framed([...lifts, ...inRounds(round, { rounds, restSec })], desk, 'gym');
}

export function compromised(desk) {
  const codes = stationsOf(desk);
  if (codes.length === 0) return threshold(desk);
  const effort = desk.slot.hard
    ? 'Go straight from each station into the run, and find your pace within 200 m. The last run should match the first.'
    : 'Hold this at RPE 6: unhurried stations, then settle into the run. It is practice, not a test.';
  const { titles: hardTitles, ...sizes } = PHASES[desk.slot.phase] ?? PHASES.base;
  const titles = desk.slot.hard ? hardTitles : ['Steady stations and runs'];
  return {
    title: desk.vary(titles),
    notes: desk.doubles ? `${effort} ${DOUBLES_NOTE}` : effort,
    items: stationsIntoRuns(codes, { desk, ...sizes }),
  };
}

export function racePace(desk) {
  const codes = stationsOf(desk);
  if (codes.length === 0) return threshold(desk);
  return {
    title: 'Race-pace touch',
    notes:
      'Race pace and no faster, in the shoes and kit you will race in. It should feel too short: finish wanting more.',
    items: stationsIntoRuns(codes, { desk, ...TOUCH }),
  };
}

export function simulation(desk) {
  const codes = stationsOf(desk);
  if (codes.length === 0) return threshold(desk);
  const full = desk.slot.kind === 'simulation' && !desk.wishes.shorter;
  // With too little running for eight legs, the stations go in pairs.
  const legs = chunk(codes, desk.runM >= codes.length * SHORTEST_LEG_M ? 1 : 2);
  const longestM = full || legs.length < codes.length ? 1000 : 500;
  const distanceM = clamp(Math.floor(desk.runM / legs.length / 100) * 100, 100, longestM);
  const runs = legs.map((_, index) =>
    desk.run('compromised', { distanceM, ...(index > 0 && { note: '' }) }),
  );
  const wholeSec = sumBy(codes, (code) => secondsFor(code, { share: 1, desk }));
  const halfFits = secondsLeft(runs, desk) >= wholeSec * 0.38;
  const partShare = halfFits ? 0.5 : 0.25;
  const station = (code) =>
    stationItem(code, { share: full ? 1 : partShare, timed: true, cued: false, desk });
  const sharing = desk.doubles
    ? ' Doubles: run together and split each station as you will on the day. Alone, do half of each.'
    : '';
  return {
    title: full ? 'Full simulation' : 'Half simulation',
    notes: `Race order, race loads and no rests. Rehearse your breakfast, kit and pacing, start slower than feels right, and record every split.${sharing}`,
    items: framed(
      legs.flatMap((leg, index) => [runs[index], ...leg.map(station)]),
      desk,
      'gym',
    ),
  };
}

export function test(desk) {
  const codes = stationsOf(desk);
  const timesRun = desk.runs && desk.runM >= 1000;
  const note = 'An even effort from start to end, on a track or flat path. Record the time.';
  const efforts = [
    ...(timesRun ? [desk.item('run', { distanceM: 1000, legM: 1000, note })] : []),
    ...codes.map((code) => stationItem(code, { share: 1, desk })),
  ];
  const restSec = clamp(roundBy(secondsLeft(efforts, desk) / efforts.length, 60), 180, 360);
  const rested = efforts.map((item) => (item === efforts.at(-1) ? item : { ...item, restSec }));

  return {
    title: desk.slot.week <= 2 ? 'Baseline tests' : 'Benchmark tests',
    notes: `One timed effort at each, ${desk.novice ? 'strong but in control, at RPE 8' : 'as fast as you can with good form'}. Break it up if you must, with the clock running. Log the times, because your scoreboard and paces come from them.`,
    items: framed(rested, desk, 'gym'),
  };
}
