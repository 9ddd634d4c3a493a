// Adding, moving, shifting and repeating sessions.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import uniqueId from 'lodash/uniqueId.js';
import * as v from 'valibot';
import { plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { TEMPLATES } from '../../src/data/templates.js';
import { buildWeeks } from '../../src/domain/blocks/calendar.js';
import { repeatWeek, suggestWeeks } from '../../src/domain/blocks/repeatWeek.js';
import { scaleSession } from '../../src/domain/blocks/scaleSession.js';
import {
  addSession,
  copySession,
  moveSession,
  suggestDay,
} from '../../src/domain/blocks/schedule.js';
import { readSessionForm, sessionToForm } from '../../src/domain/blocks/sessionForm.js';
import { describeShift, shiftSessions } from '../../src/domain/blocks/shift.js';
import { coversDay } from '../../src/domain/calendar/weeks.js';
import { groupOf } from '../../src/domain/items/items.js';
import { describeItem } from '../../src/domain/items/describe.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { checkPlan } from '../../src/domain/plan/planCheck.js';
import { readQuickAdd } from '../../src/domain/parsing/quickAdd.js';
import { PlannedSession } from '../../src/domain/records/schemas.js';
import { addDays } from '../../src/utils/days.js';

const today = '2027-01-11';
const itemFormat = { library, units: { weightUnit: 'kg', distanceUnit: 'km' } };
const daysOf = (sessions) => sessions.map(({ date }) => Number(date.slice(8)));

// Sessions on 11, 12, 13, 15 and 17 January, and the same a week later.
const { block, sessions } = plannedBlock({ startDate: today, weeks: 2 });

describe('weeks', () => {
  test('total their running and minutes without what is skipped', () => {
    const runs = plannedBlock({
      startDate: today,
      weeks: 2,
      week: ['easyRun', 'longRun'],
    }).sessions;
    const weeks = buildWeeks({
      block,
      library,
      sessions: runs.with(3, { ...runs[3], skipped: true }),
    });
    expect(weeks).toMatchObject([
      { number: 1, runM: 15_000, minutes: 96 },
      { number: 2, runM: 6000, minutes: 38 },
    ]);
  });

  test('still list a session that another phone left outside the block', () => {
    const stray = { ...sessions[0], date: '2027-03-01' };
    expect(buildWeeks({ block, library, sessions: [stray] })[1].sessions).toEqual([stray]);
  });
});

describe('one session', () => {
  test('moved or copied goes after what its new day holds, and is no longer skipped', () => {
    const skipped = { ...sessions[0], skipped: true };
    const place = { date: '2027-01-12', sessions };
    expect(moveSession(skipped, place)).toMatchObject({ id: 'winter-0', order: 1, skipped: false });
    expect(copySession(skipped, { ...place, id: 'copy', date: today })).toEqual({
      ...sessions[0],
      id: 'copy',
      order: 1,
    });
  });

  test('added to a week takes that week’s phase', () => {
    const phased = sessions.map((each, index) => ({
      ...each,
      phase: index < 5 ? 'base' : 'build',
    }));
    expect(addSession({ id: 'new' }, { block, date: '2027-01-21', sessions: phased }).phase).toBe(
      'build',
    );
  });

  test('is offered the next free day that is not race day', () => {
    const [week] = buildWeeks({ block, sessions, library });
    expect(suggestDay(week, { today })).toBe('2027-01-14');
    expect(suggestDay(week, { today, raceDate: '2027-01-14' })).toBe('2027-01-16');
    expect(suggestDay(week, { today, lastAddedDay: '2027-01-15' })).toBe('2027-01-16');
    expect(suggestDay(week, { today: '2027-01-17' })).toBe('2027-01-17');
  });

  for (const [field, typed, message] of [
    ['date', '2027-01-25', 'Choose a day inside the block, 11–24 Jan'],
    ['title', ' ', 'Give the session a title'],
    ['title', 't'.repeat(81), 'Keep this to 80 characters'],
    ['notes', 'n'.repeat(2001), 'Keep this to 2,000 characters'],
    ['minutes', 'an hour', 'Enter a number'],
    ['minutes', '601', 'Enter 1 to 600'],
  ]) {
    test(`is refused with “${message}”`, () => {
      const form = { ...sessionToForm(sessions[0], { itemFormat }), [field]: typed };
      expect(readSessionForm(form, { session: sessions[0], block })).toEqual({
        errors: { [field]: message },
      });
    });
  }

  test('moved after a draft of it was made keeps its new day', () => {
    const form = sessionToForm(sessions[0], { itemFormat });
    const session = { ...sessions[0], date: '2027-01-14' };
    expect(readSessionForm(form, { session, block }).value.date).toBe('2027-01-14');
  });
});

describe('shifting', () => {
  const shift = (options) =>
    shiftSessions({
      block,
      sessions,
      loggedIds: new Set(['winter-8']),
      fromDate: '2027-01-18',
      days: 2,
      ...options,
    });

  test('moves unlogged sessions from a day on, and stretches the block to hold them', () => {
    const [grown, ...moved] = shift({ stretch: true }).changes.map(({ record }) => record);
    expect(grown.endDate).toBe('2027-01-26');
    expect(daysOf(moved)).toEqual([20, 22, 24, 26]);
  });

  test('can keep the block’s dates and delete what falls off', () => {
    const { changes, moved, deleted } = shift({ stretch: false });
    expect([moved, deleted]).toEqual([3, 1]);
    expect(changes.at(-1)).toMatchObject({ deleted: true, record: { id: 'winter-13' } });
  });

  test('never stretches a block past 26 weeks', () => {
    const longest = plannedBlock({ startDate: today, weeks: 26 });
    expect(shift({ ...longest, stretch: true })).toMatchObject({ stretched: null, deleted: 1 });
  });

  test('counts what it would push onto or past race day', () => {
    expect(shift({ stretch: true, raceDate: '2027-01-23' }).pastRace).toBe(1);
  });

  test('leaves a race on its day', () => {
    const withRace = sessions.with(-1, { ...sessions.at(-1), purpose: 'race' });
    expect(shift({ sessions: withRace })).toMatchObject({ moved: 3, outside: 0 });
  });

  test('is put in words', () => {
    expect([1, -3, 14].map(describeShift)).toEqual([
      '1 day later',
      '3 days earlier',
      '2 weeks later',
    ]);
  });
});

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

  test('builds up with a lighter fourth week and a taper, within the growth rules', () => {
    const plan = firstWeekOf({ weeks: 12 });
    const raceDate = plan.block.endDate;
    const { added } = repeatFirst(plan, { buildUp: true, raceDate });
    const longRuns = added.filter(({ title }) => title === 'Long easy run');
    expect(longRuns.map(({ items }) => items[0].distanceM / 1000)).toEqual([
      9.5, 10.1, 6.6, 10.6, 11.2, 11.7, 7.6, 12.2, 7.6, 4.3,
    ]);

    const findings = checkPlan({
      ...itemFormat,
      block: plan.block,
      sessions: [...plan.sessions, ...added],
      options: { today, raceDate, division: 'openMen', weeklyRunM: 28_000, longestRunM: 9000 },
    });
    expect(findings.filter(({ rule }) => [3, 4, 5].includes(rule))).toEqual([]);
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
        expect(repeatFirst(plan, { buildUp: true, raceDate }).added.every(isSound)).toBe(true);
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});
