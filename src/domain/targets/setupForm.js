// The form behind onboarding and its three Settings screens. Times are held as the text typed.
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { METRICS, RUN_DISTANCE_M } from '../../data/race.js';
import { daysBetween } from '../../utils/days.js';
import { durationText, readDuration } from '../../utils/durations.js';
import { readNumber } from '../../utils/numbers.js';
import { fromMetres, toMetres } from '../../utils/units.js';
import { estimateSec } from '../race/estimates.js';
import { isPossibleTime } from '../race/plausibility.js';
import { resultByMetric } from '../race/resultReview.js';
import { baselineInUse } from './baselines.js';

/** By metres. */
export const RUN_DISTANCES = { 1000: '1 km', 5000: '5 km', 10000: '10 km' };
const RECENT_METRICS = ['run1k', 'row', 'skiErg'];
const RECENT_ERG_M = 2000;

/** Roughly when a past race was: `within` so many days, and taken to be `daysAgo`. */
export const RACE_AGES = {
  'This month': { within: 31, daysAgo: 14 },
  '1–4 months ago': { within: 122, daysAgo: 75 },
  '4–12 months ago': { within: 365, daysAgo: 240 },
  'Over a year ago': { within: Infinity, daysAgo: 540 },
};

export const raceAgeOf = (day, today) =>
  day && findKey(RACE_AGES, ({ within }) => daysBetween(day, today) <= within);

function runFields(distanceM, unit) {
  return distanceM in RUN_DISTANCES
    ? { runDistance: String(distanceM), otherRun: null }
    : { runDistance: 'other', otherRun: [String(fromMetres(distanceM, unit)), unit] };
}

/** { baselines, recent } by metric. A fresh kilometre is a recent run like any other. */
export function storedTimes(targets, division) {
  const baselines = mapValues(METRICS, (_, metric) =>
    division ? baselineInUse(targets.get(metric), division) : undefined,
  );
  const recent = mapValues(
    pick(METRICS, RECENT_METRICS),
    (_, metric) => targets.get(metric)?.otherBaseline,
  );
  if (recent.run1k || baselines.run1k?.kind !== 'fresh') return { baselines, recent };
  return {
    baselines: { ...baselines, run1k: undefined },
    recent: { ...recent, run1k: { ...baselines.run1k, distanceM: RUN_DISTANCE_M } },
  };
}

/**
 * The form for whatever profile and targets exist so far. `recent` holds the run or 2 km erg to
 * start from, and `times` the race's own work. `otherRun` is a distance as [text, unit].
 */
export function setupFormOf({ profile, targets }) {
  const { division = null, distanceUnit = 'km' } = profile;
  const stored = mapValues(METRICS, (_, metric) => targets.get(metric));
  const { baselines, recent } = storedTimes(targets, division);
  const goals = mapValues(stored, (target) =>
    durationText(target?.targetTyped && target.targetSec),
  );
  return {
    displayName: profile.displayName ?? '',
    weightUnit: profile.weightUnit ?? 'kg',
    distanceUnit,
    division,
    racesDone: profile.racesDone ?? null,
    lifting: profile.lifting ?? null,
    times: mapValues(baselines, (time) => durationText(time?.sec)),
    kinds: mapValues(pickBy(baselines), 'kind'),
    recent: mapValues(recent, (time) => durationText(time?.sec)),
    ...runFields(recent.run1k?.distanceM ?? RUN_DISTANCE_M, distanceUnit),
    racedOn: baselines.raceTotal?.date ?? null,
    runUntimed: Boolean(division) && !recent.run1k,
    goal: goals.raceTotal,
    goals: omit(goals, 'raceTotal'),
    raceDate: profile.raceDate ?? null,
  };
}

/** The metres that a recent time was set over, or NaN when they cannot be read. */
export function recentDistanceM(form, metric) {
  if (metric !== 'run1k') return RECENT_ERG_M;
  const [text, unit] = form.otherRun ?? ['', form.distanceUnit];
  return Number(form.runDistance) || toMetres(readNumber(text).value || NaN, unit);
}

/** A recent time as { sec, distanceM }, or null when it is blank, half typed or impossible. */
export function recentTimeOf(form, metric) {
  const [sec, distanceM] = [readDuration(form.recent[metric]).value, recentDistanceM(form, metric)];
  const isSound = sec && isPossibleTime(metric, estimateSec(metric, { sec, amount: distanceM }));
  return isSound ? { sec, distanceM } : null;
}

/** Until it is marked otherwise, a split is from the race if there is a race time. */
export const baselineKind = (form, metric) =>
  metric === 'raceTotal'
    ? 'raceDay'
    : (form.kinds[metric] ?? (form.times.raceTotal ? 'raceDay' : 'fresh'));

function possibleSec(text, metric) {
  const { value } = readDuration(text);
  return isPossibleTime(metric, value) ? value : null;
}

const possibleTimes = (texts) => pickBy(mapValues(texts, possibleSec));

/** The sound ones of the form's `times`, each as { sec, kind }. */
export const ownTimesOf = (form) =>
  mapValues(possibleTimes(form.times), (sec, metric) => ({
    sec,
    kind: baselineKind(form, metric),
  }));

/** What `targetChanges` takes. A recent kilometre is the run's baseline, unless a race's split is. */
export function choicesOf(form) {
  const own = ownTimesOf(form);
  const recent = pickBy(mapValues(form.recent, (_, metric) => recentTimeOf(form, metric)));
  const isBaseline = !own.run1k && recent.run1k?.distanceM === RUN_DISTANCE_M;
  return {
    division: form.division,
    goalSec: possibleSec(form.goal, 'raceTotal'),
    baselines: isBaseline ? { ...own, run1k: { sec: recent.run1k.sec, kind: 'fresh' } } : own,
    others: isBaseline ? omit(recent, 'run1k') : recent,
    typed: possibleTimes(form.goals),
  };
}

/** The fields that a pasted result changes. A time it lacks stays as it was, fresh or not. */
export function withResult(form, result) {
  const found = pickBy(resultByMetric(result));
  return {
    times: { ...form.times, ...mapValues(found, durationText) },
    kinds: {
      ...mapValues(pickBy(form.times), (_, metric) => baselineKind(form, metric)),
      ...mapValues(found, () => 'raceDay'),
    },
    racesDone: form.racesDone === 'many' ? 'many' : 'few',
  };
}
