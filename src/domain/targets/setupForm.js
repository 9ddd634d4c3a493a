// The form behind onboarding and its three Settings screens. Times are held as the text typed.
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { METRICS } from '../../data/race.js';
import { formatDuration, readDuration } from '../../utils/durations.js';
import { isPossibleTime } from '../race/plausibility.js';
import { resultByMetric } from '../race/resultReview.js';
import { comparesAcross } from '../race/standards.js';
import { put } from '../records/changes.js';
import { PROFILE_ID } from '../records/profileSchemas.js';
import { targetChanges } from './targets.js';

const textOf = (sec) => (sec ? formatDuration(sec) : '');

/** The form for whatever profile and targets exist so far. */
export function setupFormOf({ profile, targets }) {
  const stored = mapValues(METRICS, (_, metric) => targets.get(metric) ?? {});
  const { raceTotal, ...splits } = stored;
  return {
    displayName: profile.displayName ?? '',
    weightUnit: profile.weightUnit ?? 'kg',
    distanceUnit: profile.distanceUnit ?? 'km',
    division: profile.division ?? null,
    times: mapValues(stored, (target) => textOf(target.baselineSec)),
    kinds: mapValues(pickBy(splits, 'baselineSec'), 'baselineKind'),
    defaultKind: stored.run1k.baselineKind ?? 'fresh',
    runUntimed: stored.run1k.baselineSec === null,
    goal: textOf(raceTotal.targetSec),
    goals: mapValues(splits, (target) => textOf(target.targetTyped && target.targetSec)),
    raceDate: profile.raceDate ?? null,
  };
}

/** A time is of the switch's kind until it is marked otherwise. */
export const baselineKind = (form, metric) =>
  metric === 'raceTotal' ? 'raceDay' : (form.kinds[metric] ?? form.defaultKind);

function possibleSec(text, metric) {
  const { value } = readDuration(text);
  return isPossibleTime(metric, value) ? value : null;
}

const possibleTimes = (texts) => pickBy(mapValues(texts, possibleSec));

/** What `targetChanges` takes, passing over any time that is blank, half typed or impossible. */
export const choicesOf = (form) => ({
  division: form.division,
  goalSec: possibleSec(form.goal, 'raceTotal'),
  baselines: mapValues(possibleTimes(form.times), (sec, metric) => ({
    sec,
    kind: baselineKind(form, metric),
  })),
  typed: possibleTimes(form.goals),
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
    defaultKind: 'raceDay',
  };
}

/** The metrics whose baseline, set in division `from`, is other work in the form's division. */
export function staleBaselines(form, from) {
  const { baselines, division: to } = choicesOf(form);
  return Object.keys(baselines).filter(
    (metric) => !comparesAcross({ metric, kind: baselines[metric].kind }, { from, to }),
  );
}

/**
 * The changes that save a checked form, less the baselines in `cleared`. A record that is left as
 * it was is not written again.
 */
export function setupChanges(form, { profile, targets, cleared = [], now }) {
  const { displayName, weightUnit, distanceUnit, division, raceDate } = form;
  const times = pickBy(form.times, (_, metric) => !cleared.includes(metric));
  const changes = [
    ...targetChanges(choicesOf({ ...form, times })),
    // Last, because an account with a profile is taken to have its targets.
    put('profile', {
      ...(profile ?? { id: PROFILE_ID, onboardedAt: now, createdAt: now }),
      ...{ displayName: displayName.trim(), weightUnit, distanceUnit, division, raceDate },
    }),
  ];
  return changes.filter(({ kind, record }) => {
    const stored = kind === 'profile' ? profile : targets.get(record.id);
    return Object.keys(record).some((field) => record[field] !== stored?.[field]);
  });
}
