// Sessions of running alone, and recovery days. Each writer gives { title, notes, main }.
import clamp from 'lodash/clamp.js';
import sum from 'lodash/sum.js';
import { easyFor, easyRun, line } from '../../data/workLines.js';
import { weekdayOf } from '../../utils/days.js';
import { downToStep } from '../../utils/numbers.js';
import { secondsLeft } from './frame.js';

const STRIDES = line(
  'strides',
  { sets: 4, distanceM: 100, restSec: 30, easy: true },
  'Fast and relaxed, never a sprint. Walk back.',
);
const STRIDES_FROM_M = 1500;
// The most fast running in one session.
const THRESHOLD_M = { first: 5000, raced: 7000, competitive: 9000 };
const INTERVALS_M = { first: 4000, raced: 5000, competitive: 7000 };
const PHASE_SHARE = { base: 0.75, deload: 0.6, taper: 0.55 };
const LADDERS_M = [
  [400, 800, 1000, 1000, 1000, 800, 400],
  [400, 600, 800, 1000, 800, 600, 400],
  [400, 600, 800, 800, 600, 400],
  [400, 600, 800, 600, 400],
  [200, 400, 600, 400, 200],
];

/** All of the session's running in one easy piece, or this much of it. */
export function steadyRun({ level, slot, runM }, distanceM = runM) {
  const learning = level === 'first' && slot.phase === 'base';
  const note = learning ? 'Walk a minute whenever you need to.' : '';
  return distanceM > 0 ? [easyRun(distanceM, note)] : [];
}

function withStrides(context) {
  if (!context.can('strides') || context.runM < STRIDES_FROM_M) return steadyRun(context);
  return [...steadyRun(context, context.runM - STRIDES.sets * STRIDES.distanceM), STRIDES];
}

export function easy(context) {
  const strides = context.emphasis.includes('speed') || context.vary([true, false]);
  const main = strides ? withStrides(context) : steadyRun(context);
  return {
    title: main.length > 1 ? 'Easy run and strides' : `Easy ${context.noun}`,
    notes: context.vary([
      'This builds your engine without costing tomorrow. If you cannot talk, slow down.',
      'Truly easy. You should finish feeling that you could do it again.',
    ]),
    main,
  };
}

const fuelNote = ({ slot }) =>
  slot.minutes > 70 ? ' Try the drink and fuel you will race with.' : '';

export function longRun(context) {
  const hilly = context.emphasis.includes('hills') && context.runs;
  const notes = context.vary([
    'The race is an hour or more of steady work, and this is where you earn it. Start slower than feels right.',
    hilly
      ? 'Choose a rolling route. Keep the effort level, and let the pace drop on the climbs.'
      : 'Time matters more than pace. Every ten minutes, check that you are tall and loose.',
    'Hold back in the first half, so that the second is no slower.',
  ]);
  const short = context.slot.deload || context.slot.minutes < 35;
  return {
    title: `${short ? 'Relaxed' : 'Long easy'} ${context.noun}`,
    notes: notes + fuelNote(context),
    main: steadyRun(context),
  };
}

export function progressionRun(context) {
  const distanceM = Math.min(downToStep(context.runM * 0.27, 500), 4000);
  if (distanceM < 1000) return longRun(context);
  const effort = context.slot.phase === 'base' ? 'steady' : 'compromised';
  const finish = line('run', { distanceM, effort }, 'No break: lift the pace and hold your form.');
  return {
    title: `Long ${context.noun}, strong finish`,
    notes: `Easy for most of the way, then quicker on tired legs, as the end of the race will be.${fuelNote(context)}`,
    main: [easyRun(downToStep(context.runM - context.metresOf([finish]), 100)), finish],
  };
}

export const shakeout = (context) => ({
  title: 'Shakeout',
  notes:
    'Only loosen up: the work is done. Pack your kit, eat what you know, and plan to start slower than you want to.',
  main: withStrides(context),
});

const fastMetres = ({ runM, level, slot }, { most, share }) =>
  Math.min(runM * share, most[level] * (PHASE_SHARE[slot.deload ? 'deload' : slot.phase] ?? 1));

// The wanted repeat, or the longest shorter one of which three fit.
function repeatsOf(workM, wantedM) {
  const fits = (distanceM) => distanceM <= wantedM && workM >= distanceM * 3;
  const distanceM = [wantedM, 1600, 1200, 1000, 800, 600, 400].find(fits) ?? 200;
  return { sets: clamp(Math.floor(workM / distanceM), 1, 12), distanceM };
}

const TEMPO = 0;
const THRESHOLD_REPEATS_M = {
  base: [1000, 1200],
  build: [TEMPO, 2000, 1600],
  specific: [2000, 1000],
};
const THRESHOLD_TITLES = {
  1000: 'Threshold kilometres',
  1600: 'Threshold miles',
  2000: 'Long threshold repeats',
};

export function threshold(context) {
  const { phase, deload } = context.slot;
  const workM = fastMetres(context, { most: THRESHOLD_M, share: 0.72 });
  const wantedM = context.vary((!deload && THRESHOLD_REPEATS_M[phase]) || [800, 1000], 2);
  const purpose = 'This lifts the speed that you can hold between stations.';
  if (wantedM === TEMPO && workM >= 2500) {
    const distanceM = Math.min(downToStep(workM * 0.85, 500), 6000);
    return {
      title: `Tempo ${context.noun}`,
      notes: `One unbroken, comfortably hard effort. ${purpose}`,
      main: [line('run', { distanceM, effort: 'threshold' }, 'Ease into it over two minutes.')],
    };
  }
  const repeats = repeatsOf(workM, wantedM || 1000);
  const restSec = repeats.distanceM > 1200 ? 90 : 60;
  return {
    title: (context.runs && THRESHOLD_TITLES[repeats.distanceM]) || 'Cruise intervals',
    notes: `Comfortably hard, and no faster. ${purpose}`,
    main: [line('run', { ...repeats, restSec, effort: 'threshold' }, 'Stop with one more in you.')],
  };
}

function hillRepeats(workM, context) {
  const restSec = 90;
  const sets = clamp(
    Math.floor(Math.min(workM / 300, secondsLeft([], context) / restSec + 1)),
    4,
    12,
  );
  const note = 'A steady slope. Drive your knees, and walk or jog down.';
  return {
    title: 'Hill repeats',
    notes: 'Hills build the same drive as the sled push. Keep the last as strong as the first.',
    main: [line('hillRepeat', { sets, distanceM: 200, restSec, rpe: 8 }, note)],
  };
}

const LADDER = 0;
const INTERVAL_REPEATS_M = { base: [400, 600], build: [800, LADDER], specific: [1000, 800] };

export function intervals(context) {
  const { slot, emphasis, can, runs, vary } = context;
  const workM = fastMetres(context, { most: INTERVALS_M, share: 0.62 });
  const early = slot.phase === 'base' || (slot.phase === 'build' && vary([true, false], 2));
  if (emphasis.includes('hills') && early && can('hillRepeat') && workM >= 900)
    return hillRepeats(workM, context);

  const notes = 'About your 5 km effort, so that race pace feels calm. Keep moving in the rests.';
  const cue = 'If two in a row are clearly slower, stop there.';
  const wantedM = vary((!slot.deload && INTERVAL_REPEATS_M[slot.phase]) || [400, 600], 2);
  const ladder = wantedM === LADDER && runs && LADDERS_M.find((rungs) => sum(rungs) <= workM);
  if (ladder) {
    const each = ladder.map((distanceM) => ({ distanceM }));
    const values = { sets: each.length, ...each[0], each, restSec: 90, effort: 'interval' };
    return {
      title: 'Interval ladder',
      notes,
      main: [line('run', values, 'One pace, up and down.')],
    };
  }
  const repeats = repeatsOf(workM, wantedM || 600);
  const restSec = repeats.distanceM >= 800 ? 120 : 75;
  const title = repeats.distanceM === 1000 ? 'Kilometre repeats' : `${repeats.distanceM} m repeats`;
  return {
    title: runs ? title : 'Hard intervals',
    notes,
    main: [line('run', { ...repeats, restSec, effort: 'interval' }, cue)],
  };
}

export function recovery({ slot, can, vary }) {
  const gentle = weekdayOf(slot.date) % 2 === 0 && can('bike') ? 'bike' : 'walk';
  const loosener = vary(['foamRoll', 'stretching']);
  const part = (id, share, note) =>
    easyFor(id, Math.max(1, Math.round(slot.minutes * share)), note);
  return {
    title: `${gentle === 'bike' ? 'Easy spin' : 'Walk'} and mobility`,
    notes:
      slot.phase === 'recovery'
        ? 'The race takes about a week to leave your legs. Move gently, eat and sleep well, and note what you would change next time.'
        : 'You should feel better after this than before it. If you are worn out, take the day off instead.',
    main: [
      part(gentle, 0.6, 'RPE 2 to 3, breathing through your nose.'),
      part('mobilityFlow', 0.25, 'Hips, ankles and upper back, slowly.'),
      part(can(loosener) ? loosener : 'coolDown', 0.15, 'Calves, quads and glutes.'),
    ],
  };
}
