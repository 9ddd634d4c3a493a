// What the timer says of a step, on its screen and on a locked phone.
import compact from 'lodash/compact.js';
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';
import { formatDuration } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import { describeItem, itemName } from '../items/describe.js';
import { isTimedWork } from '../items/items.js';
import { isRacePurpose } from '../scoreboard/efforts.js';
import { leftMs, nextByItself, setsAt, totalMs, windowMs } from './progress.js';
import { isRaceLeg, secondsBehind, targetSecOf } from './simulation.js';

const PAUSES = { rest: 'Rest', transition: 'Transition', leadIn: 'Get ready' };
// A phone keeps 64 waiting notifications, and reminders need some of them.
const MOST_ALERTS = 45;

/** "30 reps · 6 kg": one set, without the time it should take or the rest after it. */
export const describeSet = (set, itemFormat) =>
  describeItem(
    {
      ...set,
      restSec: null,
      durationSec: isTimedWork(set) ? set.durationSec : null,
      upTo: { ...set.upTo, sets: null },
    },
    itemFormat,
  );

export const stepName = ({ kind, sets, name }, library) =>
  name ?? PAUSES[kind] ?? uniq(sets.map((set) => itemName(set, library))).join(', ');

function describeStep(index, { itemFormat, ...timing }) {
  const step = timing.steps[index];
  const name = stepName(step, itemFormat.library);
  if (!step.sets) return compact([name, step.limitSec && formatDuration(step.limitSec)]).join(' ');
  const [set, ...others] = setsAt(index, timing);
  const amount =
    !others.length && describeSet(omit(set, 'paceSecPerKm', 'effort', 'rpe'), itemFormat);
  return inOneLine([name, amount]);
}

/** The next work, as { step, words }, with any timed rest before it. Null on the last of it. */
export function nextWork({ steps, progress }, itemFormat) {
  const { window, part, sets } = steps[progress.index];
  const repeats = (step) => sets && part.group?.kind === 'amrap' && step.window === window;
  const index = steps.findIndex((step, at) => at > progress.index && step.sets && !repeats(step));
  if (index < 0) return null;
  const restsFirst =
    index - 1 > progress.index && steps[index - 1].kind === 'rest' && steps[index - 1].limitSec;
  const words = (restsFirst ? [index - 1, index] : [index]).map((at) =>
    describeStep(at, { steps, progress, itemFormat }),
  );
  return { step: steps[index], words: words.join(', then ') };
}

const placeAmong = (word, own, all) =>
  all.length > 1 ? `${word} ${all.indexOf(own) + 1} of ${all.length}` : '';

/** "Round 2 of 4", "Minute 3 of 12" or "Station 3 of 8". A rest has the place of the work after it. */
export function describePlace({ workout, steps, progress: { index } }) {
  const { window, part: own } = steps[index];
  if (own.group?.kind === 'emom' && window) {
    const windows = uniq(
      compact(steps.filter(({ part }) => part === own).map((step) => step.window)),
    );
    return placeAmong(window.sec === 60 ? 'Minute' : 'Interval', window, windows);
  }
  const {
    part,
    sets: [set],
  } = steps.slice(index).find(({ sets }) => sets);
  const sets = steps.flatMap((step) => step.sets ?? []);
  if (isRacePurpose(workout.session.purpose) && isRaceLeg(set)) {
    const isRun = ({ exerciseId }) => exerciseId === 'run';
    const alike = sets.filter((other) => isRaceLeg(other) && isRun(other) === isRun(set));
    if (isRun(set)) return placeAmong('Run', set, alike);
    // A Doubles athlete's turns are all one station.
    const stationOf = ({ item, round }) => `${item.id} ${round}`;
    return placeAmong('Station', stationOf(set), uniq(alike.map(stationOf)));
  }
  if (part.group?.kind === 'amrap') return 'AMRAP';
  if (part.group?.rounds > 1) return `Round ${set.round + 1} of ${part.group.rounds}`;
  return placeAmong(
    'Set',
    set,
    sets.filter(({ item }) => item === set.item),
  );
}

/** The line under the clock: { words }, and in a simulation how it `stands` and in what `tone`. */
export function describePace({ workout, steps, progress }) {
  const { part, window, sets: [set, ...others] = [] } = steps[progress.index];
  const targetSec = set && !others.length && targetSecOf(set);
  const last =
    set &&
    progress.laps.findLast(
      ({ index, outcome }) => outcome === 'done' && steps[index].sets?.[0].item === set.item,
    );
  const [earlier] = (last && !isTimedWork(set) && steps[last.index].sets) || [];
  const words = inOneLine([
    targetSec && `Target ${formatDuration(targetSec)}`,
    earlier &&
      `${part.group ? `Round ${earlier.round + 1}` : `Set ${earlier.index + 1}`} took ${formatDuration(last.ms / 1000)}`,
    window &&
      part.group.kind === 'forTime' &&
      part.group.capSec &&
      `Cap ${formatDuration(window.sec)}`,
  ]);

  const behind = isRacePurpose(workout.session.purpose) ? secondsBehind(progress, steps) : null;
  if (behind === null) return { words };
  const tone = behind > 0 ? 'behind' : 'ahead';
  const stands = behind ? `${formatDuration(Math.abs(behind))} ${tone} overall` : 'On target';
  return { words, stands, tone };
}

/**
 * The clocks in whole seconds. The `main` one counts down to whatever will end the step, with the
 * `shareLeft` of it, but work for time counts up from its start.
 */
export function readClocks(progress, steps) {
  const total = Math.floor(totalMs(progress) / 1000);
  if (progress.status === 'ended') return { main: total, total };
  const { part, window, limitSec } = steps[progress.index];
  const ms = leftMs(progress, steps);
  const left = Math.ceil(ms / 1000);
  const forTime = window && part.group.kind === 'forTime' && !limitSec;
  if (ms < Infinity && !forTime)
    return { main: left, left, total, shareLeft: ms / (ms + progress.stepMs) };
  const upMs = forTime ? windowMs(progress, steps) : progress.stepMs;
  return { main: Math.floor(upMs / 1000), left, total };
}

/** A notification, { at, title, body }, for each step that will end without a tap. */
export function alertsAhead({ steps, progress }, itemFormat) {
  const alerts = [];
  let next = nextByItself(progress, steps);
  for (; next && alerts.length < MOST_ALERTS; next = nextByItself(next, steps)) {
    const { kind, part } = steps[next.laps.at(-1).index];
    const last = part ? 'That was the last step.' : 'Time for your next set.';
    alerts.push({
      at: next.at,
      title: { rest: 'Rest is over', leadIn: 'Go' }[kind] ?? 'Time is up',
      body:
        next.status === 'ended'
          ? last
          : `Next: ${describeStep(next.index, { steps, progress, itemFormat })}`,
    });
  }
  return alerts;
}
