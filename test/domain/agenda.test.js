// What Today shows.
import { test } from 'node:test';
import { expect } from 'expect';
import { agendaOf, placeInBlock } from '../../src/domain/today/agenda.js';
import { addDays } from '../../src/utils/days.js';

const today = '2027-02-13';
const session = (days, more) => ({
  id: `s${days}`,
  blockId: 'a',
  date: addDays(today, days),
  ...more,
});
const agenda = (sessions, logs = [], raceDate = null, answers = {}) =>
  agendaOf(today, {
    sessions,
    logs,
    profile: { raceDate, answers },
    logOf: new Map(logs.map((log) => [log.plannedSessionId, log])),
  });

test('Today has sessions from every block, the latest one missed, and the next one', () => {
  const sessions = [
    session(-4),
    session(-2),
    session(-1, { skipped: true }),
    session(0),
    session(0, { id: 'second', blockId: 'b' }),
    session(1, { skipped: true }),
    session(3),
  ];
  expect(agenda(sessions)).toMatchObject({
    due: [{ id: 's0' }, { id: 'second' }],
    missed: { id: 's-2' },
    next: { id: 's3' },
    nothingPlanned: false,
  });
  expect(agenda([session(-4)])).toMatchObject({ missed: null, nothingPlanned: true });
});

test('a session that was done a day early is done, not due', () => {
  const early = { date: addDays(today, -1), plannedSessionId: 's0' };
  expect(agenda([session(0)], [early])).toMatchObject({
    due: [],
    logs: [],
    doneAnotherDay: [{ id: 's0' }],
  });
});

test('a day has its week and phase in the block that covers it', () => {
  const sessions = [session(0, { phase: 'build' })];
  const blocks = [{ id: 'a', startDate: '2027-01-11', endDate: '2027-04-03' }];
  expect(placeInBlock(today, { blocks, sessions })).toEqual({ week: 5, weeks: 12, phase: 'build' });
  expect(placeInBlock(today, { blocks: [], sessions })).toBeNull();
});

test('what led up to a race is not missed once the race has been', () => {
  const isMissed = (days) => Boolean(agenda([session(-2)], [], addDays(today, days)).missed);
  expect([-3, -2, -1, 0, 1].filter(isMissed)).toEqual([-3, 1]);
});

test('a way back from a break leaves nothing to make up, but its own first day can be missed', () => {
  const missedAfter = (days) =>
    agenda([session(-2)], [], null, { absence: { settledTo: addDays(today, days) } }).missed;
  expect([0, -2].map(missedAfter)).toEqual([null, session(-2)]);
});
