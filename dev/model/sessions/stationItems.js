// One piece of station work, sized as a share of the race's own, on the station or its substitute.
import clamp from 'lodash/clamp.js';
import { exerciseForStation } from '../../../src/domain/plan/substitutes.js';
import { metricInSentence } from '../../../src/domain/race/standards.js';
import { fromKg, toKg } from '../../../src/utils/units.js';
import { roundBy } from './desk.js';

// `step` is the smallest piece, and `most` the race amounts of it that one session may hold.
const STATIONS = {
  skiErg: {
    step: 50,
    most: 2.5,
    cues: [
      'Hinge and drop your weight on the handles.',
      'Tall at the top, hands finish by your pockets.',
    ],
  },
  sledPush: {
    step: 12.5,
    most: 2,
    cues: [
      'Hips low, short quick steps, no stopping mid-length.',
      'Lock your arms in and drive through the whole foot.',
    ],
  },
  sledPull: {
    step: 12.5,
    most: 2,
    cues: [
      'Long arms: sit back and walk it with your legs.',
      'Keep the rope tight and clear of your feet.',
    ],
  },
  burpeeBroadJump: {
    step: 10,
    most: 1,
    cues: [
      'Step up, jump low, and keep one rhythm.',
      'Breathe out on the floor. Medium jumps beat big ones.',
    ],
  },
  row: {
    step: 50,
    most: 2.5,
    cues: [
      'Legs, body, arms, at 24 to 28 strokes a minute.',
      'Strong drive, slow slide, loose grip.',
    ],
  },
  farmersCarry: {
    step: 25,
    most: 1.5,
    cues: [
      'Load is per hand. Stand tall, quick short steps.',
      'Load is per hand. Try not to put them down.',
    ],
  },
  sandbagLunge: {
    step: 10,
    most: 1,
    cues: [
      'Back knee touches, then stand fully tall.',
      'Chest up, bag high on your shoulders, even steps.',
    ],
  },
  wallBall: {
    step: 5,
    most: 1.2,
    cues: [
      'Hips below knees, and breathe out on every throw.',
      'Catch high and ride it down. Drop your arms between throws.',
    ],
  },
};
const PHASE_VOLUME = { base: 0.65, build: 0.85, specific: 1, taper: 0.5, recovery: 0.4 };
const LEAST_SHARE = 0.15;

const exerciseOf = (code, { library }) => exerciseForStation(code, { library, options: {} });

/** The slot's stations, and one the athlete asked for more of, less any with nothing to do. */
export function stationsOf(desk) {
  const { slot, wishes } = desk;
  const wanted = wishes.more.filter((code) => !slot.stations.includes(code));
  const extra = wanted.length > 0 && slot.purpose === 'training' && slot.phase !== 'taper';
  const codes = [...slot.stations, ...(extra ? [desk.vary(wanted)] : [])];
  return [...desk.standards.keys()].filter(
    (code) => codes.includes(code) && exerciseOf(code, desk),
  );
}

function wholeSeconds(code, desk) {
  const { distanceM, reps } = desk.standards.get(code);
  return desk.slot.stationSec[code] ?? desk.secondsOf([desk.item(code, { distanceM, reps })]);
}

export const secondsFor = (code, { share, desk }) => share * wholeSeconds(code, desk);

/** The race amounts of a station that this session may hold in all. */
export const volumeOf = (code, { slot }) =>
  STATIONS[code].most * PHASE_VOLUME[slot.phase] * (slot.deload ? 0.7 : 1);

/** The share that fills `seconds`, within what `bouts` of it may add up to. */
export function shareFor(code, { seconds, bouts, most, desk }) {
  const fits = Math.min(seconds / wholeSeconds(code, desk), volumeOf(code, desk) / bouts);
  return clamp(fits, LEAST_SHARE, most);
}

// Race loads are what they are; any other is rounded to the plates the athlete has.
function loadOf(code, { slot, standards, units }) {
  const raceKg = standards.get(code).loadKg ?? null;
  const loadKg = slot.loadsKg[code] ?? raceKg;
  if (loadKg === raceKg || units.weightUnit === 'kg') return loadKg;
  return toKg(roundBy(fromKg(loadKg, 'lb'), code === 'wallBall' ? 2 : 5), 'lb');
}

function substituteItem(exercise, { code, share, desk }) {
  const seconds = Math.min(secondsFor(code, { share, desk }), 240);
  const { distanceM } = desk.standards.get(code);
  const measure = exercise.fields.find((field) => field !== 'sets');
  if (exercise.equipment.includes('bike')) return { durationSec: roundBy(seconds, 15) };
  if (measure === 'durationSec') return { durationSec: roundBy(Math.min(seconds, 90), 15) };
  if (measure === 'reps') return { reps: roundBy(Math.min(seconds / 5, 40), 5) };
  return { distanceM: roundBy(distanceM * share, STATIONS[code].step) };
}

/** `timed` adds the athlete's race-day speed as the target. */
export function stationItem(code, { share, desk, timed = false, cued = true, ...values }) {
  const exercise = exerciseOf(code, desk);
  if (exercise.id !== code) {
    const load = exercise.fields.includes('loadKg') ? ' Pick a load you can keep moving.' : '';
    const note = `In place of ${metricInSentence(code)}.${cued ? ` ${exercise.cue}${load}` : ''}`;
    return desk.item(exercise.id, {
      ...substituteItem(exercise, { code, share, desk }),
      ...values,
      note,
    });
  }
  const { distanceM, reps } = desk.standards.get(code);
  const amount = roundBy((reps ?? distanceM) * share, STATIONS[code].step);
  const raceSec = timed ? desk.slot.stationSec[code] : undefined;
  const target = exercise.erg
    ? { paceSecPerKm: roundBy(raceSec, 2) }
    : { durationSec: roundBy((raceSec * amount) / (reps ?? distanceM), 5) };
  return desk.item(code, {
    [reps ? 'reps' : 'distanceM']: amount,
    loadKg: loadOf(code, desk),
    ...(raceSec && target),
    note: cued ? desk.vary(STATIONS[code].cues) : '',
    ...values,
  });
}

/** Sets of a station with rest between, filling about `seconds`: halves when three fit, else less. */
export function stationSets(code, { seconds, restSec, desk }) {
  const setsOf = (share) =>
    Math.min(seconds / (secondsFor(code, { share, desk }) + restSec), volumeOf(code, desk) / share);
  const halves = desk.slot.phase !== 'base' && !desk.doubles && setsOf(0.5) >= 2.5;
  const piece = setsOf(0.25) >= 1.75 ? 0.25 : LEAST_SHARE;
  const share = halves ? 0.5 : piece;
  return stationItem(code, { share, sets: clamp(Math.round(setsOf(share)), 2, 6), restSec, desk });
}
