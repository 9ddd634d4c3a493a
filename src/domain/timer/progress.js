// How far a workout has got: a reducer over timestamped events. Nothing counts ticks, so a locked
// phone or a killed app costs no time.
//
// Progress is the `index` of the step in hand, its `stepMs` so far, and a lap for each step left
// behind. A lap is 'done', 'untimed' (done, but nobody said when), 'skipped', 'cut' short, or
// 'redone'.
import sumBy from 'lodash/sumBy.js';

const DOUBLE_TAP_MS = 500;
const FORGOTTEN_MS = 6 * 3_600_000;

const READY = { status: 'ready', index: 0, stepMs: 0, extraMs: 0, laps: [], changes: [] };

const counts = (lap) => lap.outcome !== 'redone';

/** The time used so far of the clock that the step in hand shares with others. */
export function windowMs({ laps, index, stepMs }, steps) {
  const shared = laps.filter((lap) => steps[lap.index].window === steps[index].window);
  return sumBy(shared.filter(counts), 'ms') + stepMs;
}

function timeLeft(progress, steps) {
  const { limitSec, window } = steps[progress.index];
  return {
    ownMs: limitSec ? limitSec * 1000 + progress.extraMs - progress.stepMs : Infinity,
    sharedMs: window ? window.sec * 1000 - windowMs(progress, steps) : Infinity,
  };
}

/** Until the step in hand ends by itself, which may be never. */
export const leftMs = (progress, steps) => Math.min(...Object.values(timeLeft(progress, steps)));

/** Until the step's clock next changes. */
export function msToNextSecond(progress, steps) {
  const left = leftMs(progress, steps);
  if (left < Infinity) return left % 1000 || 1000;
  const usedMs = steps[progress.index].window ? windowMs(progress, steps) : progress.stepMs;
  return 1000 - (usedMs % 1000);
}

export const totalMs = ({ laps, status, stepMs }) =>
  sumBy(laps, 'ms') + (status === 'ended' ? 0 : stepMs);

/** Ends the step in hand, and goes on to the first step after it that is not `passedOver`. */
function moveOn(progress, steps, { outcome, passedOver = () => false }) {
  const { index, stepMs, unsure, laps, at } = progress;
  const next = steps.findIndex((step, place) => place > index && !passedOver(step));
  return {
    ...progress,
    laps: [...laps, { index, ms: stepMs, outcome, unsure }],
    ...(next < 0 ? { status: 'ended' } : { index: next }),
    stepMs: 0,
    extraMs: 0,
    unsure: false,
    movedAt: at,
  };
}

function runOut(progress, steps) {
  const { window, part } = steps[progress.index];
  const { ownMs, sharedMs } = timeLeft(progress, steps);
  const unfinished = part?.group?.kind === 'emom' ? 'untimed' : 'cut';
  return moveOn(progress, steps, {
    outcome: ownMs <= 0 ? 'done' : unfinished,
    passedOver: (step) => sharedMs <= 0 && step.window === window,
  });
}

const passTime = (progress, ms) => ({
  ...progress,
  at: progress.at + ms,
  stepMs: progress.stepMs + (progress.status === 'paused' ? 0 : ms),
});

/** The progress just after the step in hand ends by itself, or null if it waits for a tap. */
export function nextByItself(progress, steps) {
  const ms = progress.status === 'running' ? leftMs(progress, steps) : Infinity;
  return ms === Infinity ? null : runOut(passTime(progress, ms), steps);
}

function abandon(progress, steps) {
  const lastWork = progress.laps.findLastIndex((lap) => steps[lap.index].sets);
  const laps = progress.laps.slice(0, lastWork + 1);
  return { ...progress, laps, status: 'ended', forgotten: true };
}

function advance(from, steps, at) {
  if (from.status === 'ready') return { ...from, at };
  // The clock was put back by an amount that nobody saw.
  if (at < from.at) return { ...from, at, movedAt: at, unsure: true };
  let progress = from;
  for (let next = from; next?.at <= at; next = nextByItself(next, steps)) progress = next;
  progress = passTime(progress, at - progress.at);
  const forgotten = progress.status !== 'ended' && at - progress.movedAt > FORGOTTEN_MS;
  return forgotten ? abandon(progress, steps) : progress;
}

/** Whether there is a step to go back to. A time cap that has run out cannot be reopened. */
export function canGoBack({ laps, forgotten }, steps) {
  const lap = laps.findLast(counts);
  if (!lap || forgotten) return false;
  const { window, part } = steps[lap.index];
  const ranOut =
    window && windowMs({ laps, index: lap.index, stepMs: 0 }, steps) >= window.sec * 1000;
  return !ranOut || part.group.kind === 'emom';
}

/** The last step returns with its clock still running, or from the start if that has run out. */
function goBack(progress, steps) {
  if (!canGoBack(progress, steps)) return progress;
  const lap = progress.laps.findLast(counts);
  const back = {
    ...progress,
    status: progress.status === 'paused' ? 'paused' : 'running',
    index: lap.index,
    laps: progress.laps.filter((each) => each !== lap),
    stepMs: lap.ms + progress.stepMs,
    unsure: lap.unsure || progress.unsure,
    movedAt: progress.at,
  };
  if (leftMs(back, steps) > 0) return back;
  const redone = { ...lap, ms: back.stepMs, outcome: 'redone' };
  return { ...back, laps: [...back.laps, redone], stepMs: 0 };
}

function skip(progress, steps) {
  const { part, window, sets } = steps[progress.index];
  const endsAmrap = sets && part.group?.kind === 'amrap';
  const isItsRest = (step) => sets && step.kind === 'rest' && step.limitSec && !part.group;
  const passedOver = endsAmrap ? (step) => step.window === window : isItsRest;
  return moveOn(progress, steps, { outcome: 'skipped', passedOver });
}

/** Work that is given by time counts for as long as it went on. */
function finish(progress, steps) {
  const outcome = steps[progress.index].limitSec ? 'done' : 'cut';
  return moveOn(progress, steps, { outcome, passedOver: () => true });
}

const UNDER_WAY = ['running', 'paused'];

// Each event: the statuses in which it applies, whether it `moves` to another step, and its effect.
const EVENTS = {
  start: {
    during: ['ready'],
    apply: (progress) => ({
      ...progress,
      status: 'running',
      startedAt: progress.at,
      movedAt: progress.at,
    }),
  },
  done: {
    during: ['running'],
    moves: true,
    apply: (progress, steps) => moveOn(progress, steps, { outcome: 'done' }),
  },
  skip: { during: UNDER_WAY, moves: true, apply: skip },
  back: { during: [...UNDER_WAY, 'ended'], moves: true, apply: goBack },
  finish: { during: UNDER_WAY, apply: finish },
  pause: { during: ['running'], apply: (progress) => ({ ...progress, status: 'paused' }) },
  resume: {
    during: ['paused'],
    apply: (progress) => ({ ...progress, status: 'running', movedAt: progress.at }),
  },
  extend: {
    during: UNDER_WAY,
    apply: (progress, _, { sec }) => ({ ...progress, extraMs: progress.extraMs + sec * 1000 }),
  },
  adjust: {
    during: ['ready', ...UNDER_WAY],
    apply: (progress, _, { index, values }) => ({
      ...progress,
      changes: [...progress.changes, { index, values }],
    }),
  },
  // The phone's clock read `at`, and was set `to` something else.
  clockSet: {
    during: [...UNDER_WAY, 'ended'],
    apply: (progress, _, { at, to }) => ({
      ...progress,
      at: to,
      movedAt: progress.movedAt + to - at,
    }),
  },
};

function applyEvent(before, steps, event) {
  const progress = advance(before, steps, event.at);
  const { during, moves, apply } = EVENTS[event.type];
  const isSecondTap = moves && event.at - progress.movedAt < DOUBLE_TAP_MS;
  return during.includes(progress.status) && !isSecondTap
    ? apply(progress, steps, event)
    : progress;
}

/** The progress at a moment, after these events, each { type, at }. */
export const progressAt = (at, { steps, events }) =>
  advance(
    events.reduce((progress, event) => applyEvent(progress, steps, event), READY),
    steps,
    at,
  );

/** A step's sets with what was changed on the spot. A load carries on to the like sets after it. */
export function setsAt(index, { steps, progress }) {
  return steps[index].sets.map((set) =>
    progress.changes.reduce((changed, { index: at, values }) => {
      const [other] = steps[at].sets;
      const isAlike = at <= index && other.item === set.item && other.loadKg === set.loadKg;
      return {
        ...changed,
        ...(at === index && 'reps' in values && { reps: values.reps, upTo: null, max: false }),
        ...(isAlike && 'loadKg' in values && { loadKg: values.loadKg, loadShare: null }),
      };
    }, set),
  );
}
