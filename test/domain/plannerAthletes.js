// Seeded athletes for the planner's property test: every level, 2–7 sessions and 4–26 weeks, with
// any kit, fixed sessions, trips, other races, race plan and Doubles shares.
import * as fc from 'fast-check';
import { DIVISIONS, raceAmountOf, STATION_CODES } from '../../src/data/race.js';
import { EMPHASES, EQUIPMENT, LEVELS, MOVEMENTS } from '../../src/data/vocabulary.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { stationSeconds } from '../../src/domain/plan/volume.js';
import { fitShare, teamSec } from '../../src/domain/race/doubles.js';
import { turnsOf } from '../../src/domain/race/turns.js';
import { addDays } from '../../src/utils/days.js';

const FIRST_MONDAY = '2027-01-04';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const between = (min, max) => fc.integer({ min, max });
const oneOf = (choices) => fc.constantFrom(...Object.keys(choices));
const oneIn = (count, arbitrary) =>
  fc.tuple(between(1, count), arbitrary).map(([draw, value]) => (draw === 1 ? value : undefined));
const kit = fc.subarray(Object.keys(EQUIPMENT));

const fixedSession = fc.record({
  weekday: between(1, 7),
  title: fc.constant('Class'),
  type: fc.constantFrom('mixed', 'run', 'strength'),
  minutes: fc.constantFrom(45, 60),
  intensity: fc.constantFrom('hard', 'hard', 'moderate', 'easy'),
});

/** Any split of a station, from none of it to all, between partners of unlike speed. */
const turnsAt = (code) =>
  fc
    .record({ percent: between(0, 100), swaps: between(1, 7), slower: between(80, 125) })
    .map(({ percent, swaps, slower }) => {
      const ownSec = stationSeconds(code, {});
      const share = fitShare(code, { own: (raceAmountOf(code) * percent) / 100, swaps });
      const shared = { ...share, ownSec, partnerSec: (ownSec * slower) / 100 };
      return [code, turnsOf(code, { ...shared, sec: teamSec(code, shared) })];
    });

const draws = fc.record({
  start: between(0, 13),
  days: between(28, 182),
  race: fc.constantFrom('end', 'end', 'end', 'inside', 'after', 'none'),
  draw: between(0, 999),
  level: oneOf(LEVELS),
  newLifter: oneIn(3, fc.boolean()),
  division: oneOf(DIVISIONS),
  sessionsPerWeek: between(2, 7),
  weekdays: oneIn(4, fc.shuffledSubarray(WEEKDAYS, { minLength: 7 })),
  sessionMinutes: oneIn(3, fc.constantFrom(30, 45, 60, 75, 90, 120)),
  longMinutes: oneIn(5, fc.constantFrom(90, 120)),
  longDay: oneIn(6, between(1, 7)),
  freshKmSec: fc.option(between(185, 340), { nil: undefined }),
  weeklyRunKm: oneIn(2, between(5, 60)),
  tested: fc.boolean(),
  weakest: oneIn(2, fc.shuffledSubarray(STATION_CODES, { minLength: 2, maxLength: 2 })),
  squatKg: oneIn(2, between(40, 160)),
  equipment: oneIn(2, kit),
  avoid: oneIn(8, fc.subarray(Object.keys(MOVEMENTS), { maxLength: 2 })),
  emphasis: oneIn(4, fc.subarray(Object.keys(EMPHASES), { maxLength: 2 })),
  units: oneIn(4, fc.constant({ weightUnit: 'lb', distanceUnit: 'mi' })),
  fixed: oneIn(3, fc.uniqueArray(fixedSession, { maxLength: 2, selector: (one) => one.weekday })),
  trips: oneIn(
    3,
    fc.array(fc.record({ at: between(0, 999), days: between(2, 16), kit: oneIn(3, kit) }), {
      maxLength: 2,
    }),
  ),
  otherRaceAt: oneIn(6, between(0, 999)),
  planPercent: oneIn(2, between(103, 122)),
  sharing: oneIn(2, fc.tuple(...STATION_CODES.map(turnsAt))),
});

function optionsOf({
  start,
  days,
  race,
  draw,
  weekdays,
  freshKmSec,
  weeklyRunKm,
  tested,
  weakest,
  squatKg,
  fixed,
  trips,
  otherRaceAt,
  planPercent,
  sharing,
  ...given
}) {
  const dateOf = (day) => addDays(FIRST_MONDAY, start + day);
  const raceDay = { end: days - 1, inside: 20 + (draw % (days - 20)), after: days + (draw % 40) }[
    race
  ];
  const paces = freshKmSec && pacesFrom(freshKmSec);
  const options = {
    ...given,
    startDate: dateOf(0),
    endDate: dateOf(days - 1),
    raceDate: raceDay && dateOf(raceDay),
    trainingDays: weekdays?.slice(0, given.sessionsPerWeek + (draw % 2)),
    paces,
    racePace: paces && {
      nowSecPerKm: paces.fiveK * 1.16,
      goalSecPerKm: paces.fiveK * 1.03,
      planSecPerKm: planPercent && Math.round((paces.fiveK * planPercent) / 100),
    },
    turns: sharing && DIVISIONS[given.division].doubles ? Object.fromEntries(sharing) : undefined,
    weeklyRunM: weeklyRunKm && weeklyRunKm * 1000,
    untested: paces && (tested ? [] : STATION_CODES),
    gaps: weakest?.map((metric) => ({ metric, sec: 30 })),
    lifts: squatKg && [{ exerciseId: 'backSquat', loadKg: squatKg }],
    fixedSessions: fixed?.slice(0, given.sessionsPerWeek - 1),
    away: trips?.map((trip) => ({
      from: dateOf(trip.at % days),
      to: dateOf((trip.at % days) + trip.days - 1),
      kit: trip.kit,
    })),
    otherRaces: otherRaceAt && [{ date: dateOf(otherRaceAt % days), title: '10 km' }],
  };
  return Object.fromEntries(
    Object.entries(options).filter(([, value]) => value !== undefined && value !== 0),
  );
}

export const seededAthletes = (count, seed) =>
  fc.sample(fc.noBias(draws), { seed, numRuns: count }).map(optionsOf);
