// The form behind onboarding and its three Settings screens. Times are held as the text typed.
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { METRICS, RUN_DISTANCE_M } from '../../data/race.js';
import { daysBetween } from '../../utils/days.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { isPossibleTime } from '../race/plausibility.js';
import { resultByMetric } from '../race/resultReview.js';
import { baselineIn, baselinesHeld, ownDistanceSec } from './baselines.js';

/** By metres. */
export const RUN_DISTANCES = { 1000: '1 km', 5000: '5 km', 10000: '10 km' };
const LONG_ERG_M = 2000;

/** Roughly when a past race was: `within` so many days, and taken to be `daysAgo`. */
export const RACE_AGES = {
  'This month': { within: 31, daysAgo: 14 },
  '1–4 months ago': { within: 122, daysAgo: 75 },
  '4–12 months ago': { within: 365, daysAgo: 240 },
  'Over a year ago': { within: Infinity, daysAgo: 540 },
};

export const raceAgeOf = (day, today) =>
  day && findKey(RACE_AGES, ({ within }) => daysBetween(day, today) <= within);

const textOf = (sec) => (sec ? formatDuration(sec) : '');

function runFields(distanceM, unit) {
  return distanceM in RUN_DISTANCES
    ? { runDistance: String(distanceM), otherRun: null }
    : { runDistance: 'other', otherRun: [String(fromMetres(distanceM, unit)), unit] };
}

/** The form for whatever profile and targets exist so far. `otherRun` is [text, unit]. */
export function setupFormOf({ profile, targets }) {
  const { division = null, distanceUnit = 'km' } = profile;
  const stored = mapValues(METRICS, (_, metric) => targets.get(metric));
  const baselines = mapValues(stored, (target, metric) =>
    baselineIn(division, { metric, held: division ? baselinesHeld(target, division) : [] }),
  );
  const goals = mapValues(stored, (target) => textOf(target?.targetTyped && target.targetSec));
  return {
    displayName: profile.displayName ?? '',
    weightUnit: profile.weightUnit ?? 'kg',
    distanceUnit,
    division,
    racesDone: profile.racesDone ?? null,
    lifting: profile.lifting ?? null,
    times: mapValues(baselines, (time) => textOf(time?.sec)),
    kinds: mapValues(pickBy(baselines), 'kind'),
    ...runFields(baselines.run1k?.distanceM ?? RUN_DISTANCE_M, distanceUnit),
    longErgs: { row: !!baselines.row?.distanceM, skiErg: !!baselines.skiErg?.distanceM },
    racedOn: baselines.raceTotal?.date ?? null,
    runUntimed: Boolean(division) && !baselines.run1k,
    goal: goals.raceTotal,
    goals: omit(goals, 'raceTotal'),
    raceDate: profile.raceDate ?? null,
  };
}

/** The metres that a baseline was timed over: null for the race's own, NaN when unreadable. */
export function baselineDistanceM(form, metric) {
  if (metric !== 'run1k') return form.longErgs[metric] ? LONG_ERG_M : null;
  const [text, unit] = form.otherRun ?? ['', form.distanceUnit];
  const metres = Number(form.runDistance) || toMetres(readNumber(text).value || NaN, unit);
  return metres === RUN_DISTANCE_M ? null : metres;
}

/** Until it is marked otherwise, a station's time is from the race if there is a race time. */
export function baselineKind(form, metric) {
  if (metric === 'raceTotal') return 'raceDay';
  if (baselineDistanceM(form, metric) !== null) return 'fresh';
  return form.kinds[metric] ?? (metric !== 'run1k' && form.times.raceTotal ? 'raceDay' : 'fresh');
}

function possibleSec(text, { metric, distanceM = null }) {
  const { value: sec } = readDuration(text);
  if (!sec || Number.isNaN(distanceM)) return null;
  return isPossibleTime(metric, ownDistanceSec(metric, { sec, distanceM })) ? sec : null;
}

function baselineFrom(form, metric) {
  const distanceM = baselineDistanceM(form, metric);
  const sec = possibleSec(form.times[metric], { metric, distanceM });
  return sec && { sec, kind: baselineKind(form, metric), distanceM };
}

/** What `targetChanges` takes, passing over any time that is blank, half typed or impossible. */
export const choicesOf = (form) => ({
  division: form.division,
  goalSec: possibleSec(form.goal, { metric: 'raceTotal' }),
  baselines: pickBy(mapValues(form.times, (_, metric) => baselineFrom(form, metric))),
  typed: pickBy(mapValues(form.goals, (text, metric) => possibleSec(text, { metric }))),
});

/** The fields that typing a baseline changes. An erg's stays over 2 km until it is cleared. */
export const withTime = ({ times, longErgs }, { metric, text, isLong = longErgs[metric] }) => ({
  times: { ...times, [metric]: text },
  ...(isLong && { longErgs: { ...longErgs, [metric]: text !== '' } }),
});

/** The fields that a pasted result changes. A time it lacks stays as it was, fresh or not. */
export function withResult(form, result) {
  const found = pickBy(resultByMetric(result));
  return {
    times: { ...form.times, ...mapValues(found, textOf) },
    kinds: {
      ...mapValues(pickBy(form.times), (_, metric) => baselineKind(form, metric)),
      ...mapValues(found, () => 'raceDay'),
    },
    longErgs: mapValues(form.longErgs, (isLong, metric) => isLong && !found[metric]),
    ...(found.run1k && runFields(RUN_DISTANCE_M)),
    racesDone: form.racesDone ?? 'few',
  };
}
