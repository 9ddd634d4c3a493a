// A block's dates, its weeks, and the sessions that changed dates leave outside it.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { plannedBlock } from '../../dev/athletes/plannedBlock.js';
import {
  blockToForm,
  describeLength,
  readBlockForm,
  withEnd,
  withLength,
  withStart,
} from '../../src/domain/blocks/blockForm.js';
import {
  blockStatus,
  describeDates,
  inPlanOrder,
  sessionState,
} from '../../src/domain/blocks/status.js';
import { suggestShift } from '../../src/domain/blocks/stranded.js';
import { daysOfWeek, weekCountOf, weekNumberOf } from '../../src/domain/calendar/weeks.js';

const today = '2027-01-11';
const newForm = (fields) => ({ ...blockToForm(undefined, { today }), name: 'Spring', ...fields });
const readNew = (fields) =>
  readBlockForm(newForm(fields), { block: { id: 'b', createdAt: 1 }, sessions: [] });

for (const zone of ['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Kiritimati']) {
  test(`dates and weeks hold across clock changes in ${zone}`, () => {
    process.env.TZ = zone;
    const block = readNew({ endDate: '2027-04-03' }).changes[0].record;
    expect(block).toMatchObject({ startDate: '2027-01-11', endDate: '2027-04-03' });
    expect(describeDates(block, today)).toBe('11 Jan – 3 Apr');
    expect(weekCountOf(block)).toBe(12);
    const aroundChanges = ['2027-03-14', '2027-03-15', '2027-03-28', '2027-03-29'];
    expect(aroundChanges.map((day) => weekNumberOf(block, day))).toEqual([9, 10, 11, 12]);
    expect(daysOfWeek(block, 12)).toHaveLength(6);

    const autumn = daysOfWeek({ startDate: '2027-10-28', endDate: '2027-12-01' }, 1);
    expect(autumn.map((day) => day.slice(8))).toEqual(['28', '29', '30', '31']);
  });
}

describe('a new block', () => {
  for (const [race, raceDate, endDate] of [
    ['a race ahead', '2027-04-03', '2027-04-03'],
    ['no race', null, '2027-04-04'],
    ['a race gone by', '2026-12-05', '2027-04-04'],
    ['a race more than 26 weeks away', '2027-11-20', '2027-07-11'],
  ]) {
    test(`with ${race} runs from today to ${endDate}`, () => {
      expect(blockToForm(undefined, { today, raceDate })).toMatchObject({
        startDate: today,
        endDate,
      });
    });
  }

  test('keeps a length chosen by chip when its start moves, and a chosen end date otherwise', () => {
    const eightWeeks = newForm(withLength(newForm(), 8));
    expect(eightWeeks.endDate).toBe('2027-03-07');
    expect(withStart(eightWeeks, '2027-01-18').endDate).toBe('2027-03-14');
    expect(withStart(newForm(withEnd('2027-03-07')), '2027-01-18')).not.toHaveProperty('endDate');
  });

  test('may be one day or 182 days long', () => {
    expect(readNew({ endDate: today }).errors).toBeUndefined();
    expect(readNew({ endDate: '2027-07-11' }).errors).toBeUndefined();
  });

  for (const [field, value, message] of [
    ['endDate', '2027-01-10', 'The end date must be on or after the start date'],
    ['endDate', '2027-07-12', 'A block can be at most 26 weeks long'],
    ['name', '   ', 'Give the block a name'],
    ['name', 'n'.repeat(81), 'Keep this to 80 characters'],
    ['description', 'd'.repeat(1001), 'Keep this to 1,000 characters'],
  ]) {
    test(`is refused with “${message}”`, () => {
      const { errors, changes } = readNew({ [field]: value });
      expect(errors).toEqual({ [field]: message });
      expect(changes).toBeUndefined();
    });
  }

  test('has its dates checked before it has a name', () => {
    expect(Object.keys(readNew({ name: '', endDate: '2027-01-01' }).errors)).toEqual([
      'name',
      'endDate',
    ]);
  });

  test('says how long it is', () => {
    const length = (endDate) => describeLength({ startDate: today, endDate }, '2027-04-03');
    expect(length('2027-04-03')).toBe('11 weeks and 6 days, ending on race day');
    expect(length('2027-03-28')).toBe('11 weeks, ending 6 days before your race');
    expect(describeLength({ startDate: today, endDate: today }, null)).toBe('1 day');
  });
});

describe('changed dates', () => {
  // Sessions on 11, 12, 13, 15 and 17 January, and the same a week later.
  const { block, sessions } = plannedBlock({
    startDate: today,
    weeks: 2,
    source: 'ai',
    genStatus: 'partial',
  });
  const read = (fields, plan) =>
    readBlockForm(
      { ...blockToForm(block, { today }), ...fields },
      { block, sessions, loggedIds: new Set(), ...plan },
    );
  const shiftFor = (startDate, endDate) =>
    suggestShift(sessions, { block, dates: { startDate, endDate }, today });

  test('flag every session left outside, at either end, and block the save', () => {
    const { errors, changes, refit } = read({ startDate: '2027-01-13', endDate: '2027-01-23' });
    expect(refit.stranded.map(({ date }) => date)).toEqual([
      '2027-01-11',
      '2027-01-12',
      '2027-01-24',
    ]);
    expect(errors).toEqual({ sessions: 'Move or delete 3 sessions before saving' });
    expect(changes).toBeUndefined();
  });

  test('a shift leaves a session that is under way on its day', () => {
    const { changes } = read(
      { endDate: '2027-01-31', shiftDays: 7 },
      { startedIds: new Set(['winter-0']) },
    );
    const moved = changes.slice(1).map(({ record }) => record.id);
    expect(moved).toEqual(sessions.slice(1).map(({ id }) => id));
  });

  test('save once each is moved or deleted, touching nothing else', () => {
    const fixes = [
      { id: 'winter-0', date: '2027-01-14' },
      { id: 'winter-1', date: null },
    ];
    expect(read({ startDate: '2027-01-13', fixes }).changes).toMatchObject([
      { record: { id: 'winter', startDate: '2027-01-13', source: 'ai', genStatus: 'partial' } },
      { record: { id: 'winter-0', date: '2027-01-14' }, deleted: false },
      { record: { id: 'winter-1' }, deleted: true },
    ]);
  });

  test('drop a deletion when the dates go back to covering the session', () => {
    expect(read({ fixes: [{ id: 'winter-0', date: null }] }).changes).toHaveLength(1);
  });

  test('flag a moved session again when its new day is left outside too', () => {
    const { refit } = read({
      startDate: '2027-01-12',
      endDate: '2027-01-30',
      fixes: [{ id: 'winter-0', date: '2027-01-31' }],
    });
    expect(refit.unsettled).toBe(1);
  });

  test('can shift every session along with the block', () => {
    const dates = { startDate: '2027-02-01', endDate: '2027-02-14' };
    expect(shiftFor(dates.startDate, dates.endDate)).toBe(21);
    const moved = read({ ...dates, shiftDays: 21 }).changes.slice(1);
    expect(moved.map(({ record }) => Number(record.date.slice(8)))).toEqual([
      1, 2, 3, 5, 7, 8, 9, 10, 12, 14,
    ]);
  });

  test('shift neither a logged session nor the race, and flag the one left outside', () => {
    const plan = {
      sessions: sessions.with(-1, { ...sessions.at(-1), purpose: 'race' }),
      loggedIds: new Set(['winter-0', 'winter-2']),
    };
    const fields = { startDate: '2027-01-13', endDate: '2027-01-26', shiftDays: 2 };
    expect(read(fields, plan).refit.stranded).toMatchObject([
      { session: { id: 'winter-0' }, date: '2027-01-11', fate: 'outside' },
    ]);

    const { changes } = read({ ...fields, fixes: [{ id: 'winter-0', date: null }] }, plan);
    const moved = changes.slice(1).filter(({ deleted }) => !deleted);
    expect(moved.map(({ record }) => Number(record.date.slice(8)))).toEqual([
      14, 17, 19, 20, 21, 22, 24,
    ]);
  });

  test('do not answer an earlier end by shifting sessions still to come into the past', () => {
    const dates = { startDate: today, endDate: '2027-01-21' };
    const secondWeek = sessions.slice(5);
    expect(suggestShift(secondWeek, { block, dates, today: '2027-01-15' })).toBe(-3);
    expect(suggestShift(secondWeek, { block, dates, today: '2027-01-16' })).toBe(0);
  });

  test('offer a shift only when it helps', () => {
    expect(shiftFor('2027-01-04', '2027-01-31')).toBe(0);
    expect(shiftFor(today, '2027-01-17')).toBe(0);
    expect(shiftFor('2027-03-01', '2027-03-07')).toBe(49);
  });
});

test('a block is active on its first and last day, and Plan lists what is under way first', () => {
  const block = (id, startDate) => plannedBlock({ id, startDate, weeks: 1 }).block;
  const days = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];
  expect(days.map((day) => blockStatus(block('now', today), day))).toEqual([
    'upcoming',
    'active',
    'active',
    'finished',
  ]);

  const blocks = [
    block('old', '2026-03-02'),
    block('next', '2027-02-01'),
    block('last', '2026-11-02'),
    block('now', today),
  ];
  expect(inPlanOrder(blocks, today).map(({ id }) => id)).toEqual(['now', 'next', 'last', 'old']);
  expect(describeDates(blocks[0], today)).toBe('2–8 Mar 2026');
});

test('a session is logged, skipped, today, missed or to come', () => {
  const state = (date, { skipped, logged } = {}) =>
    sessionState({ date, skipped }, { today, logged });
  expect(state('2027-01-10')).toBe('missed');
  expect(state(today)).toBe('today');
  expect(state('2027-01-12')).toBe('toCome');
  expect(state('2027-01-10', { skipped: true })).toBe('skipped');
  expect(state(today, { skipped: true, logged: true })).toBe('logged');
});
