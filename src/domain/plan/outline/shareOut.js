// Shares one week's minutes and running among its sessions.
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { downToStep } from '../../../utils/numbers.js';
import { SLOT_KINDS } from '../kinds.js';
import { paceOf } from '../paces.js';
import { COMPROMISED } from '../thresholds.js';

export const STEP_MINUTES = 5;
const STEP_M = 100;
const ROUND_STEP_M = 500;
// From here up, one round step is within the 10% that a longest run may grow.
const ROUND_FROM_M = 5000;
const SHORTEST_MINUTES = 10;
const LEAST_COMPROMISED_M = COMPROMISED.leastChanges * COMPROMISED.leastRunM;

// `run` weighs a kind's part of the week's running, `other` is its usual minutes of everything
// else, `runShare` the most of its time that running may take, and `most` its longest length.
// The other work of a `whole` kind is the race's own, so it neither shrinks nor grows.
const shape = (run, other, values) => ({ run, other, most: 75, leastM: 0, ...values });
const SHAPES = {
  easyRun: shape(0.9, 6, { runShare: 0.92, most: 60 }),
  longRun: shape(1.6, 6, { runShare: 0.94, most: 110 }),
  threshold: shape(1.15, 12, { runShare: 0.8, leastM: 1500 }),
  intervals: shape(1.05, 16, { runShare: 0.68, leastM: 1500 }),
  compromised: shape(0.95, 26, { runShare: 0.6, leastM: LEAST_COMPROMISED_M, mostM: 8000 }),
  steadyCompromised: shape(0.95, 26, { runShare: 0.6, leastM: LEAST_COMPROMISED_M, mostM: 7000 }),
  stations: shape(0.5, 36, { runShare: 0.5, mostM: 7000 }),
  easyErgs: shape(0.5, 16, { runShare: 0.55, most: 45 }),
  strength: shape(0, 52, { runShare: 0 }),
  runAndStrength: shape(0.9, 32, { runShare: 0.55, most: 80 }),
  test: shape(0.7, 30, { runShare: 0.5, leastM: 1500, mostM: 4000 }),
  halfSimulation: shape(1.1, 30, { runShare: 0.6, leastM: 4000, mostM: 6000, whole: true }),
  simulation: shape(1.6, 52, { runShare: 0.6, leastM: 8000, mostM: 9000, most: 150, whole: true }),
  racePace: shape(1, 22, { runShare: 0.6, leastM: LEAST_COMPROMISED_M, mostM: 4000, most: 45 }),
  shakeout: shape(0.5, 8, { runShare: 0.8, mostM: 3500, most: 25 }),
  recovery: shape(0, 28, { runShare: 0, most: 40 }),
};

/** Hands out whole steps, each to the part that is furthest below its weight and has room. */
function apportion(total, { parts, step }) {
  const surePerWeight = (total - sumBy(parts, 'least')) / (sumBy(parts, 'weight') || 1);
  const shares = parts.map(({ weight, least, most }) => {
    const sure = Math.max(least, downToStep(weight * surePerWeight, step));
    return { weight, most, amount: Math.min(sure, most) };
  });
  for (let left = total - sumBy(shares, 'amount'); left >= step; left -= step) {
    const neediest = maxBy(shares, ({ weight, amount, most }) =>
      weight > 0 && amount + step <= most ? weight / (amount + step / 2) : undefined,
    );
    if (!neediest) break;
    neediest.amount += step;
  }
  return shares.map(({ amount }) => amount);
}

// About a third of a hard session's running is its warm-up and cool-down.
function minutesPerM(kind, { paces }) {
  return (2 * paceOf(paces, SLOT_KINDS[kind].zone) + paceOf(paces, 'easy')) / 3 / 60_000;
}

function longestMinutes(kind, { sessionMinutes }) {
  const { most } = SHAPES[kind];
  if (!sessionMinutes || kind === 'simulation') return most;
  // Asking for long sessions lengthens the main ones, not the easy days between them.
  return downToStep(most <= 60 ? Math.min(most, sessionMinutes) : sessionMinutes, STEP_MINUTES);
}

export const runThatFits = ({ kind, minutes }, options) =>
  downToStep(
    Math.max(
      (minutes * SHAPES[kind].runShare) / minutesPerM(kind, options),
      Math.min(SHAPES[kind].leastM, LEAST_COMPROMISED_M),
    ),
    STEP_M,
  );

export const runMinutesOf = (drafts, options) =>
  sumBy(drafts, ({ kind, runM }) => runM * minutesPerM(kind, options));

function wantedMinutes(draft, { stretch, options }) {
  const { other, whole } = SHAPES[draft.kind];
  return runMinutesOf([draft], options) + other * (whole ? 1 : stretch);
}

/** How long these sessions would be if nothing but the session length held them back. */
export function unhurriedMinutes(drafts, options) {
  const stretch = clamp((options.sessionMinutes ?? 60) / 60, 1, 1.3);
  return sumBy(drafts, (draft) =>
    Math.min(wantedMinutes(draft, { stretch, options }), longestMinutes(draft.kind, options)),
  );
}

export function shareRunning(drafts, { runM, longestM, options }) {
  const parts = drafts.map(({ kind }) => {
    const { run, leastM, mostM = Infinity } = SHAPES[kind];
    const fitsM = runThatFits({ kind, minutes: longestMinutes(kind, options) }, options);
    const most = downToStep(Math.min(longestM, mostM, fitsM), STEP_M);
    return { weight: run, least: leastM, most };
  });
  const exact = apportion(runM, { parts, step: STEP_M });
  // A continuous run is rounded down, and the other sessions take up the difference.
  const rounded = parts.map((part, index) => {
    const roundM = downToStep(exact[index], ROUND_STEP_M);
    const continuous = SLOT_KINDS[drafts[index].kind].zone === 'easy';
    return continuous && roundM >= ROUND_FROM_M ? { ...part, least: roundM, most: roundM } : part;
  });
  const shares = apportion(runM, { parts: rounded, step: STEP_M });
  return drafts.map((draft, index) => ({ ...draft, runM: shares[index] }));
}

/** The share of `week`'s running that these sessions would carry. */
export function runningShareOf(drafts, week) {
  const weightOf = (some) => sumBy(some, ({ kind }) => SHAPES[kind].run);
  return weightOf(drafts) < weightOf(week) ? weightOf(drafts) / weightOf(week) : 1;
}

/** Running gets its time first, and the other work shrinks or grows to fill what is left. */
export function shareMinutes(drafts, { minutes, options }) {
  const other = sumBy(drafts, ({ kind }) => SHAPES[kind].other);
  const stretch = clamp((minutes - runMinutesOf(drafts, options)) / other, 0.6, 1.5);
  const parts = drafts.map((draft) => ({
    weight: wantedMinutes(draft, { stretch, options }),
    least: clamp(downToStep((0.6 * minutes) / drafts.length, STEP_MINUTES), SHORTEST_MINUTES, 25),
    most: longestMinutes(draft.kind, options),
  }));
  // A taper's volume outranks the usual length of its sessions, though the touch stays short.
  const most = downToStep(options.sessionMinutes ?? minutes, STEP_MINUTES);
  const stretched = parts.map((part, index) =>
    drafts[index].kind === 'racePace'
      ? part
      : { ...part, least: part.most, most: Math.max(most, part.most) },
  );
  const fitting = sumBy(parts, 'most') >= minutes ? parts : stretched;
  const shares = apportion(minutes, { parts: fitting, step: STEP_MINUTES });
  return drafts.map((draft, index) => {
    const timed = { ...draft, minutes: shares[index] };
    return { ...timed, runM: Math.min(draft.runM, runThatFits(timed, options)) };
  });
}
