// One piece of station work, sized as a share of the race's own, on the station or its substitute.
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { exerciseForStation } from '../plan/substitutes.js';
import { metricInSentence } from '../race/standards.js';
import { fromKg, toKg } from '../../utils/units.js';
import { roundBy } from './desk.js';

// `step` is the smallest piece, and `most` the race amounts of it that one session may hold.
const STATIONS = {
  skiErg: {
    step: 100,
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
    step: 100,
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

// The ergs cost the legs least, so they get the longest pieces.
const emphasisOf = (code) => (code === 'skiErg' || code === 'row' ? 1.5 : 1);

const exerciseOf = (code, { library }) => exerciseForStation(code, { library, options: {} });

/** The slot's stations that can be done, and on a gym day one that the athlete asked for more of. */
export function stationsOf(desk) {
  const { slot, wishes } = desk;
  const lacks = wishes.more.length > 0 && !wishes.more.some((code) => slot.stations.includes(code));
  const hasRoom = slot.strength === 'heavy' || slot.kind === 'compromised';
  const codes = [...slot.stations, ...(lacks && hasRoom ? [desk.vary(wishes.more)] : [])];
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
const volumeOf = (code, { slot }) =>
  STATIONS[code].most *
  PHASE_VOLUME[slot.phase] *
  (slot.deload || slot.strength === 'light' ? 0.6 : 1) *
  clamp(slot.minutes / 55, 1, 1.4);

/** Each station's share when one of each takes `seconds`, within what `bouts` may add up to. */
export function sharesFor(codes, { seconds, bouts, most, desk }) {
  const even = seconds / sumBy(codes, (code) => wholeSeconds(code, desk) * emphasisOf(code));
  return (code) =>
    clamp(
      Math.min(even * emphasisOf(code), volumeOf(code, desk) / bouts),
      LEAST_SHARE,
      Math.min(1, most * emphasisOf(code)),
    );
}

// Race loads are what they are; any other is rounded to the plates the athlete has.
function loadOf(code, { slot, standards, units }) {
  const raceKg = standards.get(code).loadKg ?? null;
  const unlistedKg = raceKg && slot.phase === 'base' ? roundBy(raceKg * 0.75, 2) : raceKg;
  const loadKg = slot.loadsKg[code] ?? unlistedKg;
  if (loadKg === raceKg || units.weightUnit === 'kg') return loadKg;
  return toKg(roundBy(fromKg(loadKg, 'lb'), code === 'wallBall' ? 2 : 5), 'lb');
}

function substituteItem(exercise, { code, share, desk }) {
  const seconds = Math.min(secondsFor(code, { share, desk }), 240);
  const { distanceM } = desk.standards.get(code);
  const mostReps = exercise.category === 'strength' ? 15 : 20;
  const measure = exercise.fields.find((field) => field !== 'sets');
  if (exercise.equipment.includes('bike')) return { durationSec: roundBy(seconds, 15) };
  if (measure === 'durationSec') return { durationSec: roundBy(Math.min(seconds, 60), 15) };
  if (measure === 'reps')
    return { reps: roundBy(Math.min(seconds / 5, share < 1 ? mostReps : 30), 5) };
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
  const breaks =
    desk.novice && reps && amount > 15 ? ' Do them in tens, with three breaths between.' : '';
  const raceSec = timed ? desk.slot.stationSec[code] : undefined;
  const target = exercise.erg
    ? { paceSecPerKm: roundBy(raceSec, 2) }
    : { durationSec: roundBy((raceSec * amount) / (reps ?? distanceM), 5) };
  return desk.item(code, {
    [reps ? 'reps' : 'distanceM']: amount,
    loadKg: loadOf(code, desk),
    ...(raceSec && target),
    note: cued ? desk.vary(STATIONS[code].cues) + breaks : '',
    ...values,
  });
}

/** Sets of a station with rest between, filling about `seconds`, in the longest pieces that fit. */
export function stationSets(code, { seconds, restSec, desk }) {
  const setsOf = (share) =>
    Math.min(seconds / (secondsFor(code, { share, desk }) + restSec), volumeOf(code, desk) / share);
  const share = [0.5, 0.4, 0.25].find((piece) => setsOf(piece) >= 2.5) ?? 0.2;
  const sets = clamp(Math.round(setsOf(share)), setsOf(share) < 1 ? 1 : 2, 6);
  return stationItem(code, { share, sets, restSec, desk });
}
