// Weeks and observations.
import { test } from 'node:test';
import { expect } from 'expect';
import { observe } from '../../src/domain/patterns/observations.js';
import { weeklyPatterns } from '../../src/domain/patterns/weeks.js';
import { addDays } from '../../src/utils/days.js';

// A Saturday.
const today = '2027-02-13';

const log = (days, debrief, more) => ({
  date: addDays(today, days),
  items: [{}],
  debrief,
  ...more,
});
const session = (days, more) => ({
  id: `s${days}`,
  blockId: 'a',
  date: addDays(today, days),
  ...more,
});
const training = ({ logs = [], sessions = [] }) => ({
  today,
  logs,
  sessions,
  isLogged: ({ id }) => logs.some((each) => each.plannedSessionId === id),
  isPlanned: (each) => Boolean(each.plannedSessionId),
});
const said = (records) => observe(training(records)).map(({ text }) => text);

test('a week runs from Monday, and its averages pass over what was left unset', () => {
  const logs = [
    log(0, { rpe: 8, note: 'Hard' }, { plannedSessionId: 's0' }),
    log(-1, null),
    log(-5, { rpe: 5, energy: 4, sleepHours: 7 }, { items: [] }),
    log(-6, { rpe: 2 }),
  ];
  expect(
    weeklyPatterns(training({ logs, sessions: [session(0), session(1), session(2)] })),
  ).toMatchObject([
    {
      monday: '2027-02-08',
      rpe: 6.5,
      energy: 4,
      sleepHours: 7,
      done: 1,
      planned: 2,
      extra: 1,
      notes: [logs[0]],
    },
    { monday: '2027-02-01', rpe: 2, energy: null, planned: 0, extra: 1 },
  ]);
});

test('a skipped session is not planned, unless it was done after all', () => {
  const sessions = [session(0), session(-1, { skipped: true }), session(-2, { skipped: true })];
  const logs = [log(-2, null, { plannedSessionId: 's-2' })];
  expect(weeklyPatterns(training({ logs, sessions }))).toMatchObject([{ done: 1, planned: 2 }]);
});

test('short sleep is remarked on only with five sessions on each side and a clear difference', () => {
  const nights = (sleepHours, efforts) =>
    efforts.map((rpe, day) => log(-40 - 5 * sleepHours - day, { rpe, sleepHours }));
  const rested = nights(7, [5, 5, 5, 5, 5]);
  expect(said({ logs: [...rested, ...nights(5, [6, 6, 6, 7, 7])] })).toEqual([
    'RPE averaged 1.4 higher after under 6 h of sleep, over 5 sessions',
  ]);
  expect(said({ logs: [...rested, ...nights(5, [7, 7, 7, 7]), ...nights(null, [7])] })).toEqual([]);
  expect(said({ logs: [...rested, ...nights(5, [5, 5, 5, 5, 6])] })).toEqual([]);
  const secondSession = log(-65, { rpe: 7 });
  expect(said({ logs: [...rested, ...nights(5, [7, 7, 7, 7]), secondSession] })).toHaveLength(1);
});

test('a weekday is named only when it slips more than the others', () => {
  const [mondays, tuesdays] = [-5, -4].map((first) =>
    [0, 7, 14, 21, 28].map((back) => session(first - back)),
  );
  const sessions = [...mondays, ...tuesdays];
  const logs = [mondays[0], ...tuesdays].map(({ id }) => log(-4, null, { plannedSessionId: id }));
  expect(said({ logs, sessions })).toEqual([
    'Monday slips most: 4 of 5 planned sessions were not logged',
  ]);
  expect(said({ sessions })).toEqual([]);
});
