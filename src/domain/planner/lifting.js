// A slot's main lifts, and the smaller strength work that fills a gym day.
import clamp from 'lodash/clamp.js';
import { inRounds, line } from '../../data/workLines.js';
import { isAllowed, isNewLifter, optionsOn } from '../plan/substitutes.js';

const ONE_SIDED = [
  'splitSquat',
  'gobletLunge',
  'reverseLunge',
  'bodyweightSplitSquat',
  'skaterSquat',
  'singleLegBridge',
  'dumbbellRow',
  'sidePlank',
  'deadBug',
  'birdDog',
];
// Each list runs from the best choice to the one that needs least, with its reps or seconds.
const PULLS = { pullUp: 6, invertedRow: 8, dumbbellRow: 10, bandRow: 12, towelRow: 10 };
const HIPS = { singleLegBridge: 8, hamstringWalkout: 6 };
const TRUNK = { plank: 40, deadBug: 8, sidePlank: 25, hollowHold: 25, birdDog: 8 };
const AMRAPS = [
  [{ kettlebellSwing: 12, gluteBridge: 12 }, { pushUp: 8, inclinePushUp: 8 }, { sitUp: 10 }],
  [{ inchworm: 4 }, { lateralLunge: 10, superman: 10 }, { legRaise: 10 }],
];
const TOO_HARD_AT_FIRST = ['pullUp', 'pushUp'];
const AMRAP_MINUTES = { least: 6, most: 10 };
const ROUND_REST_SEC = 45;

const sideOf = (id) => ONE_SIDED.includes(id) && { perSide: true };

function loadingOf({ finds, share, loadKg }, { light }) {
  if (finds) {
    const note =
      'A cautious start. Add load each set until two reps are left, and log what you lift.';
    return { rpe: 8, note };
  }
  if (!loadKg && !share) return { note: 'Three seconds down, a pause, then up fast.' };
  const loadShare = share && { loadShare: { of: 'oneRepMax', share } };
  if (light) return { ...loadShare, note: 'Lighter on purpose. Make every rep quick and tidy.' };
  if (share) return { ...loadShare, note: 'If you missed a rep last time, repeat that load.' };
  return { rpe: 8, note: 'Use more or less if you need to, so that two reps are left.' };
}

export function mainLifts(context) {
  const { slot, library } = context;
  return slot.lifts
    .filter(({ exerciseId }) => isAllowed(library.get(exerciseId), optionsOn(slot, context)))
    .map((lift) => {
      const { exerciseId, sets, reps, restSec, loadKg } = lift;
      const easy = slot.strength !== 'heavy' && library.get(exerciseId).heavyLegs;
      const { note, ...loading } = loadingOf(lift, { light: easy || slot.deload });
      const lighter = easy && loading.rpe && { rpe: 6 };
      return line(
        exerciseId,
        { sets, reps, restSec, loadKg, easy, ...sideOf(exerciseId), ...loading, ...lighter },
        note,
      );
    });
}

function choicesIn(amounts, { taken, context }) {
  const suits = (id) =>
    context.can(id) &&
    !taken.some(({ exerciseId }) => exerciseId === id) &&
    !(isNewLifter(context) && TOO_HARD_AT_FIRST.includes(id));
  return Object.keys(amounts)
    .filter(suits)
    .map((id) => {
      const { fields, equipment } = context.library.get(id);
      const held = !fields.includes('reps');
      const more = context.slot.phase === 'base' ? 0 : held ? 10 : 2;
      const weighted = equipment.includes('weights') || equipment.includes('bands');
      const amount = { [held ? 'durationSec' : 'reps']: amounts[id] + more };
      return line(id, { ...amount, ...sideOf(id), ...(weighted && { rpe: 7 }) });
    });
}

/** Rounds of small strength work in about `seconds`, beside the lines already `taken`. */
export function accessories(taken, { seconds, context }) {
  const from = (amounts) => choicesIn(amounts, { taken, context });
  const trunk = from(TRUNK);
  // A week with two gym days does its pulling on the day that spares the legs.
  const legDay = context.slot.kind === 'strength' && context.slot.lifts.length === 2;
  const first = (trunk.indexOf(context.vary(trunk)) + 2 * legDay) % trunk.length;
  const wantsCore = context.emphasis.includes('core');
  const core = [...trunk, ...trunk].slice(first, first + Math.min(trunk.length, 1 + wantsCore));
  const pulled = taken.some(({ exerciseId }) => exerciseId in PULLS);
  const lead = from(pulled || legDay ? HIPS : PULLS).slice(0, 1);
  const calves = context.slot.kind === 'stations' ? [] : from({ calfRaise: 12 });
  const roundsOf = (round) =>
    Math.floor((seconds + 90) / (context.secondsOf(round) + ROUND_REST_SEC));
  const round =
    [
      [...lead, ...calves, ...core],
      [...lead, ...core],
    ].find((one) => roundsOf(one) >= 2) ?? (wantsCore && seconds > 0 ? core : []);
  const most = context.slot.deload || context.slot.phase === 'taper' ? 2 : 3;
  return inRounds({ rounds: clamp(roundsOf(round), 2, most), restSec: ROUND_REST_SEC }, round);
}

/** A steady AMRAP in `seconds`, or nothing when they are too few for one. */
export function finisher(taken, { seconds, context }) {
  const minutes = Math.min(Math.floor(seconds / 120) * 2, AMRAP_MINUTES.most);
  const round = context
    .vary(AMRAPS, 2)
    .flatMap((amounts) => choicesIn(amounts, { taken, context }).slice(0, 1));
  if (minutes < AMRAP_MINUTES.least || round.length < 2) return [];
  round[0].note = 'Keep moving at RPE 6: the last round as tidy as the first.';
  return inRounds({ kind: 'amrap', capSec: minutes * 60 }, round);
}
