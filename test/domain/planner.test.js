// Whole blocks from the planner: every rule over seeded athletes, then what a coach would look for.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import at from 'lodash/at.js';
import meanBy from 'lodash/meanBy.js';
import uniq from 'lodash/uniq.js';
import * as v from 'valibot';
import { LEVELS } from '../../src/data/vocabulary.js';
import { buildBlock, buildScoreboard } from '../../src/domain/index.js';
import {
  BUILT_IN_LIBRARY,
  buildLibrary,
  exerciseFromAi,
} from '../../src/domain/library/library.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { outlineBlock, sketchBlock } from '../../src/domain/plan/outline.js';
import { OutlineOptions } from '../../src/domain/plan/outlineSchemas.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { ownPlan } from '../../src/domain/race/ownPlan.js';
import { PlannedSession } from '../../src/domain/records/schemas.js';
import { addDays, daysBetween, weekdayOf } from '../../src/utils/days.js';
import { fromKg, METRIC_UNITS } from '../../src/utils/units.js';
import { athlete } from '../support/scoredAthlete.js';
import { seededAthletes } from './plannerAthletes.js';
import { breachesOf } from './plannerRules.js';

const TWELVE_WEEKS = {
  startDate: '2027-01-11',
  endDate: '2027-04-04',
  raceDate: '2027-04-03',
  division: 'openMen',
  sessionsPerWeek: 5,
  level: 'raced',
};
const built = (options) => buildBlock({ ...TWELVE_WEEKS, ...options }).sessions;
const itemsOf = (id, sessions) =>
  sessions.flatMap(({ items }) => items.filter(({ exerciseId }) => exerciseId === id));
const between = (from, to, sessions) => sessions.filter(({ date }) => date >= from && date <= to);
const faultsIn = (sessions, options) => [
  ...breachesOf(sessions, options),
  ...checkPlan({
    block: options,
    sessions,
    options,
    units: METRIC_UNITS,
    library: BUILT_IN_LIBRARY,
  }),
];

test('100 seeded athletes get blocks that keep the rules, pass Plan check and can be stored', () => {
  const broken = seededAthletes(100, 17).flatMap((options) => {
    const { sessions } = buildBlock(options);
    for (const session of sessions)
      v.parse(PlannedSession, { ...session, id: 's', blockId: 'b', updatedAt: 1, writeId: 'w' });
    const breaches = faultsIn(sessions, options);
    return breaches.length > 0 ? { options: JSON.stringify(options), breaches } : [];
  });
  expect(broken).toEqual([]);
});

test('so do pairs with little room to peak, and athletes with two trips or 30-minute sessions', () => {
  const awkward = at(seededAthletes(1000, 91), [319, 574, 856, 942, 532, 498, 723, 954]);
  expect(awkward.flatMap((options) => faultsIn(buildBlock(options).sessions, options))).toEqual([]);
});

test('a sketch has the days, kinds, minutes and running of the whole outline', () => {
  for (const options of seededAthletes(10, 3)) {
    expect(outlineBlock(options)).toMatchObject(sketchBlock(v.parse(OutlineOptions, options)));
  }
});

test('twelve weeks at any level and count keep the rules, and pass their own Plan check', () => {
  for (const level of Object.keys(LEVELS)) {
    for (const sessionsPerWeek of [2, 3, 4, 5, 6, 7]) {
      const options = { ...TWELVE_WEEKS, level, sessionsPerWeek };
      const faults = faultsIn(built(options), options);
      expect({ level, sessionsPerWeek, faults }).toEqual({ level, sessionsPerWeek, faults: [] });
    }
  }
});

test('the reading of the rules notices a block that prepares nobody', () => {
  const weakened = (item) =>
    ({ wallBall: { ...item, reps: 10, each: undefined }, backSquat: { ...item, loadKg: null } })[
      item.exerciseId
    ] ?? item;
  const sessions = built().map((session) => ({ ...session, items: session.items.map(weakened) }));
  const rules = breachesOf(sessions, TWELVE_WEEKS).map((breach) => parseInt(breach));
  expect(rules).toEqual(expect.arrayContaining([18, 19, 21]));
});

test('a long run that makes way for a simulation does not follow the weekend’s', () => {
  for (const week of [{ sessionsPerWeek: 3 }, { sessionsPerWeek: 2, trainingDays: [1, 6] }]) {
    const sessions = built({ level: 'first', ...week });
    const days = sessions
      .filter(({ title }) => /^Long (easy )?run/.test(title))
      .map(({ date }) => date);
    expect(sessions.filter(({ purpose }) => purpose === 'simulation')).toHaveLength(2);
    expect(
      Math.min(...days.slice(1).map((day, index) => daysBetween(days[index], day))),
    ).toBeGreaterThan(2);
  }
});

test('a block is varied, and the same for the same options', () => {
  const options = { weeklyRunM: 30_000, paces: pacesFrom(250) };
  const sessions = built(options);
  const kinds = sessions.flatMap(({ groups }) => groups.map(({ kind }) => kind));
  expect(kinds).toEqual(expect.arrayContaining(['emom', 'amrap']));
  expect(itemsOf('wallBall', sessions).some(({ each }) => each)).toBe(true);
  const works = sessions
    .filter(({ intensity }) => intensity !== 'easy')
    .map(({ items }) => JSON.stringify(items));
  expect(uniq(works)).toHaveLength(works.length);
  expect(built(options)).toEqual(sessions);
});

test('race pace moves from the projection’s towards the goal’s, a second a week, and ends on the race plan’s', () => {
  const racePace = { nowSecPerKm: 273, goalSecPerKm: 242, planSecPerKm: 260 };
  const runs = itemsOf('run', built({ paces: pacesFrom(218), racePace }));
  const paces = runs.filter(({ effort }) => effort === 'race').map((run) => run.paceSecPerKm);
  expect(uniq(paces)).toEqual(expect.arrayContaining([273, 271, 269, 267, 265]));
  expect(paces.at(-1)).toBe(260);
});

test('whatever finish the race plan is for, its runs average the last rehearsal’s pace', () => {
  const choices = fc.record({
    basis: fc.constantFrom('projection', 'goal', 'typed'),
    typedSec: fc.integer({ min: 4200, max: 7200 }),
  });
  const goals = fc.integer({ min: 4500, max: 6000 });
  for (const [raceChoices, goalSec] of fc.sample(fc.tuple(fc.option(choices), goals), {
    seed: 20,
    numRuns: 12,
  })) {
    const inputs = athlete({ goalSec, today: TWELVE_WEEKS.startDate });
    const profile = { ...TWELVE_WEEKS, raceChoices };
    const { legs } = ownPlan({ ...inputs, profile, scoreboard: buildScoreboard(inputs) });
    const runs = itemsOf(
      'run',
      built(athleteFacts({ ...inputs, profile, library: BUILT_IN_LIBRARY })),
    );
    expect(runs.findLast(({ effort }) => effort === 'race').paceSecPerKm).toBe(
      Math.round(meanBy(legs, 'runSec')),
    );
  }
});

describe('lifts', () => {
  const squats = (options) => itemsOf('backSquat', built(options));

  test('start from a stated lift, rise, and are last heavy 8 to 10 days out', () => {
    const sessions = built({ lifts: [{ exerciseId: 'backSquat', loadKg: 90, reps: 5 }] });
    const heavy = sessions.filter((one) => itemsOf('backSquat', [one]).some(({ easy }) => !easy));
    const loads = itemsOf('backSquat', heavy).map(({ loadKg }) => loadKg);
    expect(loads).toEqual(loads.toSorted((a, b) => a - b));
    expect([loads[0], loads.at(-1)]).toEqual([77.5, 92.5]);
    expect(daysBetween(heavy.at(-1).date, TWELVE_WEEKS.raceDate)).toBe(9);
  });

  test('go up one step after every rep is made, and stay after a miss', () => {
    const after = (made) =>
      squats({
        oneRepMaxKg: { backSquat: 102 },
        lastLifts: { backSquat: { loadKg: 80, reps: 8, made } },
      })[0].loadKg;
    expect([after(true), after(false)]).toEqual([82.5, 80]);
  });

  test('that are unknown get a cautious load to start from, and no share of a max', () => {
    const [first, second] = squats();
    expect(first).toMatchObject({ loadKg: 55, note: expect.stringMatching('cautious start') });
    expect([first.loadShare, second.loadShare]).toEqual([undefined, undefined]);
    expect(itemsOf('gobletSquat', built({ level: 'first', division: 'openWomen' }))[0].loadKg).toBe(
      10,
    );
  });

  test('that are unknown start lower when a like lift is weak', () => {
    expect(squats({ lifts: [{ exerciseId: 'deadlift', loadKg: 50 }] })[0].loadKg).toBe(32.5);
  });

  test('use a barbell for a first-timer only when they already lift one', () => {
    const lifts = [{ exerciseId: 'backSquat', loadKg: 90 }];
    expect(squats({ level: 'first' })).toEqual([]);
    expect(squats({ level: 'first', lifts })[0].loadKg).toBe(77.5);
  });

  test('come in whole plates for an athlete who lifts in pounds', () => {
    const loads = squats({ units: { weightUnit: 'lb', distanceUnit: 'mi' } });
    expect(uniq(loads.map(({ loadKg }) => fromKg(loadKg, 'lb') % 5))).toEqual([0]);
  });

  test('become harder movements where there is no kit', () => {
    const sessions = built({ equipment: [], level: 'first' });
    const phaseOf = (id) => sessions.find((one) => itemsOf(id, [one]).length > 0).phase;
    expect(['reverseLunge', 'bodyweightSplitSquat', 'skaterSquat'].map(phaseOf)).toEqual([
      'base',
      'build',
      'specific',
    ]);
  });
});

test('the athlete’s own substitute takes the place of ours', () => {
  const own = { ...exerciseFromAi('Treadmill push', { now: 0 }), stationCode: 'sledPush' };
  const sessions = built({ equipment: ['weights'], library: buildLibrary([own]) });
  expect(itemsOf(own.id, sessions)[0].note).toMatch('In place of sled push');
  expect(itemsOf('wallDrive', sessions)).toEqual([]);
});

describe('life', () => {
  const away = { from: '2027-02-15', to: '2027-02-21' };

  test('a holiday is empty, and the first three days back are not hard', () => {
    const sessions = built({ away: [away] });
    expect(between(away.from, away.to, sessions)).toEqual([]);
    const back = between(addDays(away.to, 1), addDays(away.to, 3), sessions);
    expect(back.map(({ intensity }) => intensity)).toEqual(['moderate', 'easy']);
  });

  test('a return that runs into the taper holds no more than any other', () => {
    const options = seededAthletes(755, 201).at(-1);
    expect(faultsIn(buildBlock(options).sessions, options)).toEqual([]);
  });

  test('a trip with dumbbells keeps its sessions, and needs nothing else', () => {
    const there = between(away.from, away.to, built({ away: [{ ...away, kit: ['weights'] }] }));
    const kit = there.flatMap(({ items }) =>
      items.flatMap(({ exerciseId }) => BUILT_IN_LIBRARY.get(exerciseId).equipment),
    );
    expect([there.length, uniq(kit)]).toEqual([5, ['weights']]);
  });

  test('a class is one of the week’s sessions and hard days, and the long run keeps its day', () => {
    const sessions = built({ fixedSessions: [{ weekday: 2, title: 'Class' }], longDay: 3 });
    const week = between('2027-01-25', '2027-01-31', sessions);
    const on = (weekday) => week.find(({ date }) => weekdayOf(date) === weekday);
    expect([week.length, week.filter(({ intensity }) => intensity === 'hard').length]).toEqual([
      5, 2,
    ]);
    expect([on(2), on(3)]).toMatchObject([
      { title: 'Class', fixed: true },
      { title: 'Long easy run' },
    ]);
  });

  test('a class keeps its length in lighter weeks, and is missed whole where even that is too much', () => {
    const classOn = (weekday) => ({ weekday, title: 'Class', minutes: 50 });
    const classesOf = (options) => built({ away: [away], ...options }).filter(({ fixed }) => fixed);
    const one = classesOf({ sessionsPerWeek: 4, weeklyMinutes: 150, fixedSessions: [classOn(2)] });
    expect(uniq(one.map(({ minutes }) => minutes))).toEqual([50]);

    const two = classesOf({
      sessionsPerWeek: 3,
      sessionMinutes: 30,
      fixedSessions: [2, 4].map(classOn),
    });
    expect(between(away.to, addDays(away.to, 7), two)).toMatchObject([
      { type: 'recovery', notes: expect.stringMatching('no room for “Class”') },
      { title: 'Class', minutes: 50 },
    ]);
  });
});
