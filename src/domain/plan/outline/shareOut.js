// Shares one week's minutes and running among its sessions.
import clamp from 'lodash/clamp.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { STATION_CODES } from '../../../data/race.js';
import { downToStep, upToStep } from '../../../utils/numbers.js';
import { SLOT_KINDS, isLongRun, isSimulation } from '../kinds.js';
import { paceOf } from '../paces.js';
import { COMPROMISED, ENDURANCE } from '../thresholds.js';
import { stationSeconds } from '../volume.js';

export const STEP_MINUTES = 5;
const STEP_M = 100;
const ROUND_STEP_M = 500;
const ROUND_FROM_M = 3000;
const SHORTEST_MINUTES = 10;
const LONGEST_MINUTES = 120;
// A compromised run opens with a run, so it has one more of them than it has changes.
const LEAST_COMPROMISED_M = (COMPROMISED.leastChanges + 1) * COMPROMISED.leastRunM;
const SHARED_LIFTING_MINUTES = 14;
const SHARED_LIFTING_RUN_SHARE = 0.7;
const USUAL_RACE_MINUTES = { first: 100, raced: 85, competitive: 70 };
const LONGER_SESSION_START = 0.65;
// Station work grows through the block, and takes more time as it does.
const GYM_TIME = {
  opening: 0.9,
  shortTest: 0.6,
  peak: { first: 1.15, raced: 1.3, competitive: 1.5 },
};
const BRISK = 0.85;
const MORE_MINUTES = { first: 0, raced: 5, competitive: 10 };

// `run` weighs a kind's part of the week's running, `other` is its usual minutes of everything
// else, `runShare` the most of its time that running may take, and `most` its longest length.
// A simulation adds its share `ofRace` of every station, and neither shrinks nor grows.
const shape = (run, other, values) => ({ run, other, most: 75, leastM: 0, ...values });
const GYM = { most: 80, grows: true };
const SHAPES = {
  easyRun: shape(0.9, 6, { runShare: 0.92, most: 60 }),
  longRun: shape(1.6, 6, { runShare: 0.94, most: 110 }),
  progressionRun: shape(1.6, 6, { runShare: 0.94, most: 110 }),
  threshold: shape(1.15, 12, { runShare: 0.8, leastM: 1500, mostM: 14_000 }),
  intervals: shape(1.05, 16, { runShare: 0.68, leastM: 1500, mostM: 12_000 }),
  compromised: shape(1.05, 30, {
    runShare: 0.56,
    leastM: LEAST_COMPROMISED_M,
    mostM: 10_000,
    ...GYM,
  }),
  steadyCompromised: shape(0.95, 26, {
    runShare: 0.6,
    leastM: LEAST_COMPROMISED_M,
    mostM: 9000,
    ...GYM,
  }),
  stations: shape(0.5, 34, { runShare: 0.4, mostM: 7000, ...GYM }),
  easyErgs: shape(0.5, 16, { runShare: 0.55, most: 45 }),
  strength: shape(0, 52, { runShare: 0, lifts: true, ...GYM, most: 70 }),
  runAndStrength: shape(0.7, 42, { runShare: 0.4, ...GYM, lifts: true }),
  test: shape(0.6, 34, { runShare: 0.5, leastM: 1500, mostM: 8000 }),
  halfSimulation: shape(1, 11, { runShare: 0.6, leastM: 4000, mostM: 7000, ofRace: 0.5 }),
  simulation: shape(1.6, 14, { runShare: 0.6, leastM: 8000, mostM: 10_000, most: 150, ofRace: 1 }),
  racePace: shape(1.3, 20, { runShare: 0.6, leastM: LEAST_COMPROMISED_M, mostM: 4000, most: 45 }),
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

function longestMinutes({ kind, role }, { sessionMinutes, longMinutes, level }) {
  const most = SHAPES[kind].most + (SHAPES[kind].grows ? MORE_MINUTES[level] : 0);
  const isLongDay =
    isLongRun(kind) || kind === 'halfSimulation' || (kind === 'test' && role === 'long');
  const longer = isLongDay && longMinutes;
  const asked = longer ? Math.max(longer, sessionMinutes ?? 0) : sessionMinutes;
  if (!asked || kind === 'simulation') return most;
  // Asking for long sessions lengthens the main ones, not the easy days between them.
  return downToStep(most <= 60 ? Math.min(most, asked) : asked, STEP_MINUTES);
}

const sharesLifting = ({ kind, lifting }) => Boolean(lifting) && !SHAPES[kind].lifts;
const stationMinutes = ({ kind }, options) =>
  ((SHAPES[kind].ofRace ?? 0) * sumBy(STATION_CODES, (code) => stationSeconds(code, options))) / 60;

function gymShare({ kind, progress = 0, simulationWeek, fewToTime }, { level }) {
  if (kind === 'test' && fewToTime) return GYM_TIME.shortTest;
  if (!SHAPES[kind].grows || simulationWeek) return 1;
  return GYM_TIME.opening + (GYM_TIME.peak[level] - GYM_TIME.opening) * progress;
}

const otherMinutes = (draft, options) =>
  SHAPES[draft.kind].other * gymShare(draft, options) +
  SHARED_LIFTING_MINUTES * sharesLifting(draft) +
  stationMinutes(draft, options);

export function runThatFits(draft, options) {
  const { kind, minutes } = draft;
  const { runShare, leastM, ofRace } = SHAPES[kind];
  const perM = minutesPerM(kind, options);
  const fitsM = (minutes * runShare * (sharesLifting(draft) ? SHARED_LIFTING_RUN_SHARE : 1)) / perM;
  // A simulation's stations come before its warm-up jog.
  const spareM = ofRace ? Math.max(leastM, (minutes - otherMinutes(draft, options)) / perM) : fitsM;
  return downToStep(
    Math.max(Math.min(fitsM, spareM), Math.min(leastM, LEAST_COMPROMISED_M)),
    STEP_M,
  );
}

export const runMinutesOf = (drafts, options) =>
  sumBy(drafts, ({ kind, runM }) => runM * minutesPerM(kind, options));

/** A session's minutes less its drills and cool-down. */
export const workingMinutesOf = ({ minutes }) => minutes - clamp(minutes * 0.14, 4, 9);

/** Seconds of a session that are left for the gym once its running is done. */
export const gymSecondsOf = (draft, options) =>
  60 * (workingMinutesOf(draft) - runMinutesOf([draft], options));

// Rule 22: where the athlete allows one longer session, it builds towards their race time.
function longerSessionMinutes({ kind, progress = 0, phase, deload, comeback }, options) {
  const { longMinutes, raceSec, level } = options;
  if (!longMinutes || !isLongRun(kind) || phase === 'taper' || deload || comeback) return 0;
  const peak = (raceSec ? raceSec / 60 : USUAL_RACE_MINUTES[level]) * ENDURANCE.ofRaceTime;
  return peak * (LONGER_SESSION_START + (1 - LONGER_SESSION_START) * progress);
}

function wantedMinutes(draft, { stretch, options }) {
  const other =
    otherMinutes(draft, options) * (SLOT_KINDS[draft.kind].purpose === 'training' ? stretch : 1);
  return Math.max(runMinutesOf([draft], options) + other, longerSessionMinutes(draft, options));
}

const minutesAt = (drafts, { stretch, options }) =>
  sumBy(drafts, (draft) =>
    Math.min(wantedMinutes(draft, { stretch, options }), longestMinutes(draft, options)),
  );

/** How long these sessions would be if nothing but the session length held them back. */
export const unhurriedMinutes = (drafts, options) =>
  minutesAt(drafts, { stretch: clamp((options.sessionMinutes ?? 60) / 60, 1, 1.05), options });

/** The least time in which these sessions can still do their jobs. */
export const briskMinutes = (drafts, options) => minutesAt(drafts, { stretch: BRISK, options });

/** The drafts with `runM`. `long` is the { least, most } of a long run, as far as the rest allows. */
export function shareRunning(drafts, { runM, longestM, long = {}, options }) {
  const spareM = runM - sumBy(drafts, ({ kind }) => SHAPES[kind].leastM);
  const parts = drafts.map((draft) => {
    const { run, leastM, mostM = Infinity } = SHAPES[draft.kind];
    const own = isLongRun(draft.kind) ? long : {};
    const fitsM = runThatFits({ ...draft, minutes: longestMinutes(draft, options) }, options);
    const most = downToStep(Math.min(longestM, mostM, fitsM, own.most ?? Infinity), STEP_M);
    const least = Math.max(leastM, downToStep(Math.min(own.least ?? 0, spareM), STEP_M));
    return { weight: run, least: Math.min(least, most), most };
  });
  const exact = apportion(runM, { parts, step: STEP_M });
  // A continuous run is rounded down, and the other sessions take up the difference. A long run
  // that is still on its way to the race's distance needs every metre that it may grow by.
  const rounded = parts.map((part, index) => {
    const { kind } = drafts[index];
    const roundM = downToStep(exact[index], ROUND_STEP_M);
    const fromM = isLongRun(kind) ? ENDURANCE.longRunM : ROUND_FROM_M;
    const rounds = SLOT_KINDS[kind].zone === 'easy' && roundM >= fromM;
    return rounds ? { ...part, least: roundM, most: roundM } : part;
  });
  const shares = apportion(runM, { parts: rounded, step: STEP_M });
  return drafts.map((draft, index) => ({ ...draft, runM: shares[index] }));
}

/** The share of `week`'s running that these sessions would carry. */
export function runningShareOf(drafts, week) {
  const weightOf = (some) => sumBy(some, ({ kind, fixed }) => (fixed ? 0 : SHAPES[kind].run));
  return weightOf(drafts) < weightOf(week) ? weightOf(drafts) / weightOf(week) : 1;
}

/** Running gets its time first, and the other work shrinks or grows to fill what is left. */
export function shareMinutes(drafts, { minutes, options }) {
  const other = sumBy(drafts, (draft) => otherMinutes(draft, options));
  const wanted = sumBy(drafts, (draft) => wantedMinutes(draft, { stretch: 1, options }));
  const stretch = clamp(1 + (minutes - wanted) / other, 0.5, 1.5);
  const least = clamp(
    downToStep((0.8 * minutes) / drafts.length, STEP_MINUTES),
    SHORTEST_MINUTES,
    25,
  );
  const parts = drafts.map((draft) => ({
    weight: wantedMinutes(draft, { stretch, options }),
    least,
    most: longestMinutes(draft, options),
  }));
  // A test, a simulation or a long run that is cut short loses its point, so they come first.
  for (const [index, { kind }] of drafts.entries()) {
    if (SLOT_KINDS[kind].purpose === 'training' && !isLongRun(kind)) continue;
    const { weight, most } = parts[index];
    const spare = Math.max(0, downToStep(minutes - sumBy(parts, 'least'), STEP_MINUTES));
    const served = clamp(upToStep(weight, STEP_MINUTES), least, Math.min(most, least + spare));
    parts[index] = { weight, least: served, most: isSimulation(kind) ? served : most };
  }
  // A taper's volume outranks the usual length of its sessions, though the touch stays short.
  const most = downToStep(options.sessionMinutes ?? LONGEST_MINUTES, STEP_MINUTES);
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
