// Adding, moving, swapping, skipping and shifting sessions.
import { describe, test } from 'node:test';
import { expect } from 'expect';
import { plannedBlock } from '../../dev/athletes/plannedBlock.js';
import { buildWeeks } from '../../src/domain/blocks/calendar.js';
import { moveSession, skipSession, swapSessions } from '../../src/domain/blocks/reschedule.js';
import { addSession, copySession, onDay, suggestDay } from '../../src/domain/blocks/schedule.js';
import { readSessionForm, sessionToForm } from '../../src/domain/blocks/sessionForm.js';
import { catchUpShift, describeShift, shiftSessions } from '../../src/domain/blocks/shift.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';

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
      { number: 1, minutes: 96 },
      { number: 2, minutes: 38 },
    ]);
    expect(weeks.map((week) => week.measureRunM())).toEqual([15_000, 6000]);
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
    expect(onDay(skipped, place)).toMatchObject({ id: 'winter-0', order: 1, skipped: false });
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
    ['minutes', 'an hour', 'Enter minutes, like 45 or 1:15'],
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

describe('rescheduling', () => {
  const gym = plannedBlock({
    id: 'gym',
    name: 'Gym',
    startDate: '2027-01-14',
    weeks: 1,
    week: ['legStrength'],
  });
  const plan = {
    blocks: new Map([block, gym.block].map((each) => [each.id, each])),
    sessions: [...sessions, ...gym.sessions],
    loggedIds: new Set(['winter-0']),
  };
  const recordsOf = ({ changes }) => changes.map(({ record }) => record);

  test('a move goes after what any block has on that day', () => {
    expect(recordsOf(moveSession(sessions[1], '2027-01-14', plan))).toMatchObject([
      { date: '2027-01-14', order: 1, edited: true },
    ]);
  });

  test('a swap exchanges days, also between blocks that both cover them', () => {
    expect(recordsOf(swapSessions(sessions[3], gym.sessions[0], plan))).toMatchObject([
      { id: 'winter-4', blockId: 'winter', date: '2027-01-14' },
      { id: 'gym-0', blockId: 'gym', date: '2027-01-15' },
    ]);
    expect(swapSessions(sessions[1], gym.sessions[0], plan)).toEqual({
      error: 'Tue 12 Jan is outside “Gym”, 14–20 Jan',
    });
  });

  test('a logged session is not moved, swapped or skipped, nor redated in the editor', () => {
    const [session] = sessions;
    const refused = { error: '“Threshold run” is already logged' };
    expect(moveSession(session, '2027-01-14', plan)).toEqual(refused);
    expect(swapSessions(sessions[1], session, plan)).toEqual(refused);
    expect(skipSession(session, true, plan)).toEqual(refused);
    const form = sessionToForm(session, { itemFormat, date: '2027-01-14' });
    expect(readSessionForm(form, { session, block, logged: true }).value.date).toBe(today);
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

  test('after a missed week starts from the first missed session, with all of them on again', () => {
    const missed = {
      sessions: sessions.with(3, { ...sessions[3], skipped: true }),
      loggedIds: new Set(['winter-0', 'winter-1']),
      today: '2027-01-19',
    };
    const offered = catchUpShift({ block, ...missed });
    expect(offered).toEqual({ fromDate: '2027-01-13', days: 7 });
    const [, ...moved] = shift({ ...missed, ...offered, stretch: true }).changes;
    expect(daysOf(moved.map(({ record }) => record))).toEqual([20, 22, 24, 25, 26, 27, 29, 31]);
    expect(moved.filter(({ record }) => record.skipped)).toEqual([]);
  });

  test('with nothing missed starts from today', () => {
    expect(
      catchUpShift({ block, sessions, loggedIds: new Set(['winter-1']), today: '2027-01-13' }),
    ).toEqual({ fromDate: '2027-01-13', days: 1 });
  });

  test('earlier counts what would become missed', () => {
    expect(shift({ today: '2027-01-18', days: -3 }).inPast).toBe(2);
    expect(shift({ today: '2027-01-18', days: 1 }).inPast).toBe(0);
  });

  test('leaves a session whose log has been begun', () => {
    expect(shift({ stretch: true, startedIds: new Set(['winter-7']) }).moved).toBe(3);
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
