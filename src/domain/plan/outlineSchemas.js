// What an outline is made from, and the slots it is made of.
import * as v from 'valibot';
import { DIVISIONS, METRICS, METRIC_CODES, STATION_CODES, STATIONS } from '../../data/race.js';
import {
  EQUIPMENT,
  INTENSITIES,
  LEVELS,
  PHASES,
  PURPOSES,
  SESSION_TYPES,
} from '../../data/vocabulary.js';
import { METRIC_UNITS } from '../../utils/units.js';
import { upTo } from '../../utils/upTo.js';
import { amount, day, flag, id, name, oneOf, orNull, whole } from '../records/fields.js';
import { PlanPrefs } from '../records/planPrefs.js';
import { Units } from '../records/profileSchemas.js';
import { LIMITS, fitsOneBlock } from '../records/limits.js';
import { SLOT_FEATURES, SLOT_KINDS } from './kinds.js';
import { PACE_ZONES } from './paces.js';

const MOST_LIFTS = 500;

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));
const perMetric = (schema) => upTo(METRIC_CODES.length, schema);
const ByStation = v.record(oneOf(STATIONS), positive);
const Paces = v.object(v.entriesFromList(['fiveK', ...Object.keys(PACE_ZONES)], positive));

/** The top set of a lift's latest session, and whether every rep of it was made. */
const LastLift = v.object({ loadKg: positive, reps: positive, made: v.boolean() });
const perLift = (schema) =>
  v.optional(v.pipe(v.record(id, schema), v.maxEntries(MOST_LIFTS)), () => ({}));

/** The run pace of the projection, of the goal and of the race plan. */
const RacePace = v.object({
  nowSecPerKm: positive,
  goalSecPerKm: orNull(positive),
  planSecPerKm: orNull(positive),
});

const Turn = v.object({ isOwn: v.boolean(), amount: positive, sec: positive });

/** What a session is written for, whichever block its slot is in. */
export const Athlete = v.object({
  ...v.pick(PlanPrefs, ['equipment', 'avoid', 'emphasis', 'lifts']).entries,
  division: oneOf(DIVISIONS),
  level: v.nullish(oneOf(LEVELS), 'first'),
  newLifter: orNull(v.boolean()),
  units: v.optional(Units, METRIC_UNITS),
  paces: orNull(Paces),
  oneRepMaxKg: perLift(positive),
  // How a Doubles pair takes turns at each station.
  turns: v.optional(
    v.object(v.entriesFromList(STATION_CODES, v.pipe(upTo(LIMITS.swaps + 1, Turn), v.nonEmpty()))),
  ),
});

/** The block, the athlete's preferences and what `athleteFacts` knows. */
export const OutlineOptions = v.pipe(
  v.object({
    startDate: day,
    endDate: day,
    fromDate: orNull(day),
    ...PlanPrefs.entries,
    ...Athlete.entries,
    raceDate: orNull(day),
    today: orNull(day),
    racePace: orNull(RacePace),
    raceSec: orNull(positive),
    gaps: v.optional(perMetric(v.object({ metric: oneOf(METRICS), sec: v.number() })), () => []),
    untested: orNull(perMetric(oneOf(METRICS))),
    stationSec: v.optional(ByStation, () => ({})),
    lastLifts: perLift(LastLift),
    weeklyMinutes: orNull(positive),
    daysMissed: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  }),
  v.check(
    ({ startDate, endDate }) => startDate <= endDate && fitsOneBlock(startDate, endDate),
    'A block is 1 day to 26 weeks long',
  ),
);

/** A session's total of a station and its biggest set, in the race's own metres or reps. */
const Dose = v.object({ total: positive, setSize: positive, loadShare: v.optional(positive) });

/**
 * `share` is of the one-rep max, where that is known. Otherwise the load is a cautious guess, and the
 * lift's first session `finds` the true one. A lift with no load is done with body weight.
 */
const Lift = v.object({
  exerciseId: id,
  name: name(LIMITS.exerciseName),
  sets: whole(1, LIMITS.sets),
  reps: whole(1, LIMITS.reps),
  restSec: v.optional(whole(0, LIMITS.restSec), 90),
  loadKg: orNull(positive),
  share: orNull(positive),
  finds: flag,
});

/**
 * One session to be written. `runM` is all of its running, warm-up included. `stationSec` holds
 * the athlete's race-day time for the whole of each station, where there is one.
 */
export const Slot = v.object({
  date: day,
  week: whole(1, LIMITS.blockDays / 7 + 1),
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
  doses: v.optional(v.record(oneOf(STATIONS), Dose), () => ({})),
  lifts: v.optional(upTo(4, Lift), () => []),
  racePaceSecPerKm: orNull(positive),
  features: v.optional(upTo(3, oneOf(SLOT_FEATURES)), () => []),
  awayKit: orNull(upTo(Object.keys(EQUIPMENT).length, oneOf(EQUIPMENT))),
});
