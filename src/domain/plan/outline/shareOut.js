// Shares one week's minutes and running among its sessions.
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { SLOT_KINDS } from '../kinds.js';
import { paceOf } from '../paces.js';

export const STEP_MINUTES = 5;
const STEP_M = 100;
const SHORTEST_MINUTES = 10;

// `run` weighs a kind's part of the week's running, `other` is its usual minutes of everything
// else, `runShare` the most of its time that running may take, and `most` its longest length.
const shape = (run, other, values) => ({ run, other, most: 75, leastM: 0, ...values });
const SHAPES = {
  easyRun: shape(0.9, 6, { runShare: 0.92, most: 60 }),
  longRun: shape(1.6, 6, { runShare: 0.94, most: 110 }),
  threshold: shape(1.15, 12, { runShare: 0.8, leastM: 1500 }),
  intervals: shape(1.05, 16, { runShare: 0.72, leastM: 1500 }),
  compromised: shape(0.95, 26, { runShare: 0.6, leastM: 1200, mostM: 8000 }),
  steadyCompromised: shape(0.95, 26, { runShare: 0.6, leastM: 1200, mostM: 7000 }),
  stations: shape(0.6, 30, { runShare: 0.5 }),
  strength: shape(0, 52, { runShare: 0 }),
  runAndStrength: shape(0.9, 32, { runShare: 0.55, most: 80 }),
  test: shape(0.7, 30, { runShare: 0.5, leastM: 1500, mostM: 5000 }),
  halfSimulation: shape(1.1, 30, { runShare: 0.6, leastM: 4000, mostM: 6000, whole: true }),
  simulation: shape(1.6, 52, { runShare: 0.6, leastM: 8000, mostM: 9000, most: 150, whole: true }),
  racePace: shape(1, 22, { runShare: 0.6, leastM: 1200, mostM: 4000, most: 45 }),
  shakeout: shape(0.5, 8, { runShare: 0.8, mostM: 3500, most: 25 }),
  recovery: shape(0, 28, { runShare: 0, most: 40 }),
};

/** Hands out whole steps, each to the part that is furthest below its weight and has room. */
function apportion(total, { parts, step }) {
  const shares = parts.map((part) => ({ ...part, amount: Math.min(part.least, part.most) }));
  for (let left = total - sumBy(shares, 'amount'); left >= step; left -= step) {
    const neediest = maxBy(shares, ({ weight, amount, most }) =>
      weight > 0 && amount + step <= most ? weight / (amount + step / 2) : undefined,
    );
    if (!neediest) break;
    neediest.amount += step;
  }
  return shares.map(({ amount }) => amount);
}

const stepsIn = (amount, step) => Math.floor(amount / step + 1e-9) * step;

// About a third of a hard session's running is its warm-up and cool-down.
function minutesPerM(kind, { paces }) {
  return (2 * paceOf(paces, SLOT_KINDS[kind].zone) + paceOf(paces, 'easy')) / 3 / 60_000;
}

function longestMinutes(kind, { sessionMinutes }) {
  const { most } = SHAPES[kind];
  if (!sessionMinutes || kind === 'simulation') return most;
  // Asking for long sessions lengthens the main ones, not a shakeout or a recovery day.
  return stepsIn(most < 60 ? Math.min(most, sessionMinutes) : sessionMinutes, STEP_MINUTES);
}

export const runThatFits = ({ kind, minutes }, options) =>
  stepsIn(
    Math.max(
      (minutes * SHAPES[kind].runShare) / minutesPerM(kind, options),
      Math.min(SHAPES[kind].leastM, 1200),
    ),
    STEP_M,
  );

export const runMinutesOf = (drafts, options) =>
  sumBy(drafts, ({ kind, runM }) => runM * minutesPerM(kind, options));

/** How long these sessions would be if nothing but the session length held them back. */
export const unhurriedMinutes = (drafts, options) =>
  sumBy(drafts, (draft) =>
    Math.min(
      runMinutesOf([draft], options) +
        SHAPES[draft.kind].other * clamp((options.sessionMinutes ?? 60) / 60, 1, 1.5),
      longestMinutes(draft.kind, options),
    ),
  );

export function shareRunning(drafts, { runM, longestM, options }) {
  const parts = drafts.map(({ kind }) => {
    const { run, leastM, mostM = Infinity } = SHAPES[kind];
    const fitsM = runThatFits({ kind, minutes: longestMinutes(kind, options) }, options);
    const most = stepsIn(Math.min(longestM, mostM, fitsM), STEP_M);
    return { weight: run, least: leastM, most };
  });
  const shares = apportion(runM, { parts, step: STEP_M });
  return drafts.map((draft, index) => ({ ...draft, runM: shares[index] }));
}

/** Running gets its time first, and the other work shrinks or grows to fill what is left. */
export function shareMinutes(drafts, { minutes, options }) {
  const others = drafts.map(({ kind }) => SHAPES[kind].other);
  const squeeze = clamp((minutes - runMinutesOf(drafts, options)) / sum(others), 0.5, 1.5);
  const parts = drafts.map((draft, index) => ({
    weight:
      runMinutesOf([draft], options) + others[index] * (SHAPES[draft.kind].whole ? 1 : squeeze),
    least: clamp(stepsIn((0.6 * minutes) / drafts.length, STEP_MINUTES), SHORTEST_MINUTES, 25),
    most: longestMinutes(draft.kind, options),
  }));
  // The week's volume outranks the usual length of a kind of session.
  const roomy = sumBy(parts, 'most') >= minutes;
  const most = stepsIn(options.sessionMinutes ?? minutes, STEP_MINUTES);
  const shares = apportion(minutes, {
    parts: roomy ? parts : parts.map((part) => ({ ...part, most: Math.max(most, part.most) })),
    step: STEP_MINUTES,
  });
  return drafts.map((draft, index) => {
    const timed = { ...draft, minutes: shares[index] };
    return { ...timed, runM: Math.min(draft.runM, runThatFits(timed, options)) };
  });
}
