// What an outline is made from, and the slots it is made of.
import * as v from 'valibot';
import { DIVISIONS, METRICS, METRIC_CODES, STATIONS } from '../../data/race.js';
import { INTENSITIES, PHASES, PURPOSES, SESSION_TYPES } from '../../data/vocabulary.js';
import { daysBetween } from '../../utils/days.js';
import { upTo } from '../../utils/upTo.js';
import { amount, day, oneOf, orNull, whole } from '../records/fields.js';
import { PlanPrefs } from '../records/planPrefs.js';
import { LIMITS } from '../records/limits.js';
import { SLOT_KINDS } from './kinds.js';
import { PACE_ZONES } from './paces.js';

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));
const perMetric = (schema) => upTo(METRIC_CODES.length, schema);
const ByStation = v.record(oneOf(STATIONS), positive);
const Paces = v.object(v.entriesFromList(['fiveK', ...Object.keys(PACE_ZONES)], positive));

/** The block, the athlete's preferences and what `athleteFacts` knows. */
export const OutlineOptions = v.pipe(
  v.object({
    startDate: day,
    endDate: day,
    fromDate: orNull(day),
    ...PlanPrefs.entries,
    division: oneOf(DIVISIONS),
    raceDate: orNull(day),
    today: orNull(day),
    paces: orNull(Paces),
    gaps: v.optional(perMetric(v.object({ metric: oneOf(METRICS), sec: v.number() })), () => []),
    untested: orNull(perMetric(oneOf(METRICS))),
    stationSec: v.optional(ByStation, () => ({})),
    weeklyMinutes: orNull(positive),
    daysMissed: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  }),
  v.check(
    ({ startDate, endDate }) =>
      startDate <= endDate && daysBetween(startDate, endDate) < LIMITS.blockDays,
    'A block is 1 day to 26 weeks long',
  ),
);

/**
 * One session to be written. `runM` is all of its running, warm-up included. `stationSec` holds
 * the athlete's race-day time for the whole of each station, where there is one. A slot that has
 * been shifted keeps its first date as `outlinedFor`.
 */
export const Slot = v.object({
  date: day,
  outlinedFor: v.optional(day),
  week: whole(1, LIMITS.blockDays / 7),
  kind: oneOf(SLOT_KINDS),
  type: oneOf(SESSION_TYPES),
  purpose: oneOf(PURPOSES),
  phase: oneOf(PHASES),
  deload: v.boolean(),
  minutes: whole(1, LIMITS.sessionMinutes),
  hard: v.boolean(),
  intensity: oneOf(INTENSITIES),
  strength: v.picklist(['none', 'light', 'heavy']),
  stations: perMetric(oneOf(STATIONS)),
  runM: amount(0, LIMITS.distanceM),
  paces: v.nullable(v.partial(Paces)),
  loadsKg: ByStation,
  stationSec: ByStation,
});
