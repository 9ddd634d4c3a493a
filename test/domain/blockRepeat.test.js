// Scaling a session, and repeating a week as it is or building up.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import uniqueId from 'lodash/uniqueId.js';
import * as v from 'valibot';
import { plannedBlock, SEVEN_DAYS } from '../../dev/athletes/plannedBlock.js';
import { TEMPLATES } from '../../src/data/templates.js';
import { buildWeeks } from '../../src/domain/blocks/calendar.js';
import { repeatWeek, suggestWeeks } from '../../src/domain/blocks/repeatWeek.js';
import { scaleSession } from '../../src/domain/blocks/scaleSession.js';
import { coversDay } from '../../src/domain/calendar/weeks.js';
import { describeItem } from '../../src/domain/items/describe.js';
import { assembleWork, groupOf, newItem } from '../../src/domain/items/items.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { pacesFrom } from '../../src/domain/plan/paces.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { PlannedSession } from '../../src/domain/records/schemas.js';
import { addDays } from '../../src/utils/days.js';

const today = '2027-01-11';
const itemFormat = { library, units: { weightUnit: 'kg', distanceUnit: 'km' } };
const facts = { division: 'openMen', paces: pacesFrom(260) };
const daysOf = (sessions) => sessions.map(({ date }) => Number(date.slice(8)));

// Sessions on 11, 12, 13, 15 and 17 January, and the same a week later.
const { block, sessions } = plannedBlock({ startDate: today, weeks: 2 });

describe('scaling', () => {
  for (const [typed, factor, result, distanceUnit = 'km'] of [
    ['5x1k run @4:30 rest 90s', 1.2, '6 × 1,000 m · 4:30/km · 90 s rest'],
    ['8 km run in 48:00', 1.06, '8.5 km · 51:00'],
    ['5 mi run', 1.06, '5.3 mi', 'mi'],
    ['20 min row', 0.65, '13 min'],
    ['100 wall balls 6kg', 1.12, '110 reps · 6 kg'],
    ['squat 4x5 100kg', 1.5, '5 × 5 · 100 kg'],
    ['12.5 m sled push 152kg', 1.06, '12.5 m · 152 kg'],
  ]) {
    test(`“${typed}” times ${factor} is ${result}`, () => {
      const own = { library, units: { ...itemFormat.units, distanceUnit } };
      const session = { purpose: 'training', ...readQuickAdd(typed, own) };
      expect(describeItem(scaleSession(session, { factor, itemFormat: own }).items[0], own)).toBe(
        result,
      );
    });
  }

  test('adds rounds, and leaves the warm-up and cool-down alone', () => {
    const work = scaleSession(sessions[3], { factor: 1.25, itemFormat });
    expect(work.items.map((item) => groupOf(item, work)?.rounds ?? item.distanceM)).toEqual([
      1500, 5, 5, 5, 1000,
    ]);
  });

  const item = (id, values) => newItem(library.get(id), values);
  const scaled = (factor, ...items) =>
    scaleSession({ purpose: 'training', ...assembleWork(items) }, { factor, itemFormat });
  const figures = (work, field) => setsOf(work).map((set) => set[field]);

  test('repeats or drops the last of differing sets, and keeps the warm-up set', () => {
    const each = [{ loadKg: 40, warmUp: true }, { loadKg: 60 }, { loadKg: 80 }, { loadKg: 100 }];
    const squats = item('backSquat', { sets: 4, reps: 5, each });
    expect(figures(scaled(1.3, squats), 'loadKg')).toEqual([40, 60, 80, 100, 100]);
    expect(figures(scaled(0.3, squats), 'loadKg')).toEqual([40, 60]);
  });

  test('keeps a row for every round of a ladder', () => {
    const ladder = {
      group: { id: 'g', kind: 'forTime', rounds: 3, capSec: 720 },
      each: [21, 15, 9].map((reps) => ({ reps })),
    };
    const work = scaled(0.65, item('wallBall', ladder), item('burpee', ladder));
    expect(figures(work, 'reps')).toEqual([21, 21, 15, 15]);
    expect(work.groups).toMatchObject([{ rounds: 2, capSec: 480 }]);
  });

  test('lengthens an AMRAP, an EMOM, one long round, calories and both ends of a range', () => {
    const inGroup = (group) =>
      scaled(1.2, item('wallBall', { reps: 50, group: { id: 'g', ...group } }));
    expect(inGroup({ kind: 'amrap', capSec: 1200 })).toMatchObject({
      items: [{ reps: 50 }],
      groups: [{ capSec: 1440 }],
    });
    expect(inGroup({ kind: 'emom', rounds: 10, intervalSec: 60 }).groups[0].rounds).toBe(12);
    expect(inGroup({ kind: 'forTime' }).items[0].reps).toBe(60);
    expect(scaled(1.2, item('row', { calories: 50, upTo: { calories: 55 } })).items).toMatchObject([
      { calories: 60, upTo: { calories: 65 } },
    ]);
  });

  test('carries typed minutes along', () => {
    expect(
      scaleSession({ ...sessions[0], items: [], minutes: 60 }, { factor: 0.65, itemFormat })
        .minutes,
    ).toBe(39);
    expect(scaleSession({ ...sessions[2], minutes: 40 }, { factor: 0.5, itemFormat }).minutes).toBe(
      20,
    );
  });

  test('leaves a test as it is', () => {
    const trial = { ...sessions[0], purpose: 'test' };
    expect(scaleSession(trial, { factor: 1.3, itemFormat })).toBe(trial);
  });
});

describe('repeating a week', () => {
  function repeatFirst(plan, options) {
    const [source, ...targets] = buildWeeks({ ...plan, library });
    return repeatWeek({
      source,
      targets,
      loggedIds: new Set(),
      today,
      itemFormat,
      facts,
      newId: () => uniqueId('copy'),
      ...options,
    });
  }
  function firstWeekOf(options) {
    const plan = plannedBlock({ startDate: today, ...options });
    return { ...plan, sessions: plan.sessions.filter(({ date }) => date < addDays(today, 7)) };
  }

  test('is offered for the empty weeks after it', () => {
    const longer = { ...block, endDate: '2027-02-07' };
    const weeks = buildWeeks({ block: longer, sessions, library });
    expect(suggestWeeks(weeks, { source: weeks[0], today })).toEqual([3, 4]);
  });

  test('copies to the same weekdays, but not onto race day or past the block’s end', () => {
    const plan = firstWeekOf({ weeks: 3, endDate: '2027-01-29' });
    const { added } = repeatFirst(plan, { raceDate: '2027-01-29' });
    expect(daysOf(added)).toEqual([18, 19, 20, 22, 24, 25, 26, 27]);
    expect(added[0].items).toEqual(plan.sessions[0].items);
  });

  test('replaces what a week holds, except what is past or logged', () => {
    const options = { replace: true, today: '2027-01-20', loggedIds: new Set(['winter-9']) };
    const { added, replaced } = repeatFirst({ block, sessions }, options);
    expect(daysOf(replaced)).toEqual([22, 24]);
    expect(daysOf(added)).toEqual([22, 24]);
  });

  test('neither copies nor replaces a race', () => {
    const races = sessions.map((session) => ({ ...session, purpose: 'race' }));
    expect(repeatFirst({ block, sessions: races }, { replace: true }).changes).toEqual([]);
    expect(repeatFirst({ block, sessions: races }, { replace: false }).changes).toEqual([]);
  });

  test('can keep both, with the copy second', () => {
    const { added, replaced } = repeatFirst({ block, sessions }, { replace: false });
    expect(replaced).toEqual([]);
    expect(added.map(({ order }) => order)).toEqual([1, 1, 1, 1, 1]);
  });

  test('keeps what was begun, and what was edited by hand unless that is asked for', () => {
    const plan = { block, sessions: sessions.with(5, { ...sessions[5], edited: true }) };
    const options = { replace: true, startedIds: new Set(['winter-8']) };
    expect(daysOf(repeatFirst(plan, options).replaced)).toEqual([20, 22, 24]);
    expect(daysOf(repeatFirst(plan, { ...options, replaceEdited: true }).added)).toEqual([
      18, 20, 22, 24,
    ]);
  });

  function builtUp({ raceIn, benchmarks = true, ...shape }) {
    const plan = firstWeekOf(shape);
    const raceDate = raceIn && addDays(today, raceIn);
    const { added } = repeatFirst(plan, { buildUp: true, benchmarks, raceDate });
    const whole = { ...itemFormat, block: plan.block, sessions: [...plan.sessions, ...added] };
    const options = { ...facts, today, raceDate, weeklyRunM: 28_000, longestRunM: 9000 };
    return { added, weeks: buildWeeks(whole), findings: checkPlan({ ...whole, options }) };
  }

  test('builds up with a lighter fourth week, retests, a simulation and a taper', () => {
    const { weeks } = builtUp({ weeks: 12, raceIn: 83 });
    const falls = weeks.filter((week, index) => week.minutes < weeks[index - 1]?.minutes * 0.85);
    expect(falls.map(({ number }) => number)).toEqual([4, 8, 11, 12]);
    expect(weeks[6].minutes).toBeGreaterThan(weeks[0].minutes * 1.1);
    const weeksWith = (wanted) =>
      weeks.filter((week) => week.sessions.some(({ purpose }) => purpose === wanted));
    expect(weeksWith('test').map(({ number }) => number)).toEqual([4, 8]);
    expect(weeksWith('simulation').map(({ number }) => number)).toEqual([9]);
  });

  const BALANCED = [
    'thresholdRun',
    'fullBodyStrength',
    'easyRun',
    'runAndWallBalls',
    null,
    'stationCircuit',
    'longRun',
  ];

  test('a sound week, built up to a race on any weekday, leaves Plan check nothing to say', () => {
    for (let raceIn = 77; raceIn < 84; raceIn += 1) {
      expect(builtUp({ week: BALANCED, weeks: 12, raceIn }).findings).toEqual([]);
    }
  });

  test('no week built up is faulted for its growth, lighter weeks, taper or race days', () => {
    const ours = ['weeklyGrowth', 'longestRun', 'deload', 'taper', 'calendar'];
    for (const week of [
      SEVEN_DAYS,
      ['legStrength', null, 'sledsIntoRuns', null, null, 'longRun'],
    ]) {
      for (const [weeks, raceIn] of [[8, 53], [26, 181], [16, 62], [12]]) {
        const { findings } = builtUp({ week, weeks, raceIn });
        expect(findings.filter(({ rule }) => ours.includes(rule))).toEqual([]);
      }
    }
  });

  test('adds no test when told not to', () => {
    const { added } = builtUp({ weeks: 12, raceIn: 83, benchmarks: false });
    expect(added.filter(({ purpose }) => purpose !== 'training')).toEqual([]);
  });

  test('gives valid sessions inside the block for any week, length and race day', () => {
    const day = fc.constantFrom(null, ...TEMPLATES.keys());
    const anyWeek = fc.array(day, { minLength: 7, maxLength: 7 });
    fc.assert(
      fc.property(anyWeek, fc.integer({ min: 2, max: 26 }), fc.nat(200), (week, weeks, raceIn) => {
        const plan = firstWeekOf({ week, weeks });
        const raceDate = addDays(today, raceIn);
        const isSound = (session) =>
          v.is(PlannedSession, session) &&
          coversDay(plan.block, session.date) &&
          session.date !== raceDate;
        expect(
          repeatFirst(plan, { buildUp: true, benchmarks: true, raceDate }).added.every(isSound),
        ).toBe(true);
      }),
      { seed: 4, numRuns: 30 },
    );
  });
});
