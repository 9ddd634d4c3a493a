// The work in a tool call: as real models write it, with differing sets, and in groups.
import { test } from 'node:test';
import { expect } from 'expect';
import { ALEX, doublesRacer } from '../../dev/athletes/racers.js';
import { asRead, chatAthlete } from '../../dev/eval/chatAthlete.js';
import { coachContext } from '../../functions/src/coach/context.js';
import { proposeFromCall } from '../../functions/src/coach/proposals.js';
import { describeGroup, describeItem } from '../../src/domain/items/describe.js';
import { sessionsDoneInWeek } from '../../src/domain/patterns/weeks.js';
import { athleteFacts } from '../../src/domain/plan/athlete.js';
import { weeklyVolume } from '../../src/domain/plan/weeklyVolume.js';
import { formatDistance } from '../../src/utils/units.js';

const today = '2027-03-12';
const athlete = asRead(chatAthlete({ today }), { today, message: 'please' });
const logOf = (input) => proposeFromCall({ toolName: 'proposeLog', input }, athlete).after;
const edited = (log, input) =>
  proposeFromCall(
    { toolName: 'proposeEdit', input: { logId: log.id, ...input } },
    { ...athlete, logs: [log] },
  ).after;
const linesOf = ({ items, groups }) => [
  ...groups.map(describeGroup),
  ...items.map((item) => describeItem(item, athlete)),
];

const run = { exercise: 'Run', distance: '5 km' };
const UNTIDY = {
  'minutes: 32.17': [{ minutes: 32.17, items: [run] }, { minutes: 32 }],
  'minutes: 0': [{ minutes: 0, items: [run] }, { minutes: null }],
  'time: ""': [{ items: [{ ...run, time: '' }] }, { items: [{ durationSec: null }] }],
  'rest: "90 s"': [{ items: [{ ...run, rest: '90 s' }] }, { items: [{ restSec: 90 }] }],
  'an extra key': [
    { why: 'asked', items: [{ ...run, shoes: 2 }] },
    { items: [{ distanceM: 5000 }] },
  ],
  'a debrief of zeros': [
    { items: [run], debrief: { note: '', rpe: 0, energy: 0, sleepHours: 0 } },
    { debrief: null },
  ],
  'a list inside a string': [{ items: JSON.stringify([run]) }, { items: [{ exerciseId: 'run' }] }],
  '"yesterday"': [{ date: 'yesterday', items: [run] }, { date: '2027-03-11' }],
};
for (const [what, [input, log]] of Object.entries(UNTIDY)) {
  test(`a call with ${what} makes its card`, () => expect(logOf(input)).toMatchObject(log));
}

const squats = { items: [{ exercise: 'Back squat', reps: '5', load: '60/80/100 kg' }] };

test('differing sets are logged, and edited one at a time or all together', () => {
  const log = logOf(squats);
  const after = (change) => linesOf(edited(log, { change: [{ itemId: 'i1', ...change }] }));
  expect(linesOf(log)).toEqual(['3 × 5 · 60/80/100 kg']);
  expect(after({ set: 3, load: '102.5 kg' })).toEqual(['3 × 5 · 60/80/102.5 kg']);
  expect(after({ reps: '6' })).toEqual(['3 × 6 · 60/80/100 kg']);
  expect(after({ load: '90' })).toEqual(['3 × 5 · 90 kg']);
  expect(after({ sets: 4 })).toEqual(['4 × 5 · 60/80/100/100 kg']);
  expect(after({ clear: ['load'] })).toEqual(['3 × 5']);
  expect(() => after({ set: 4, reps: '1' })).toThrow('couldn’t turn');
});

test('one call corrects both a figure and how it felt', () => {
  const log = athlete.logs.find(({ id }) => id === 'ergs');
  const input = { change: [{ itemId: 'i1', time: '4:09' }], debrief: { rpe: 9 } };
  expect(edited(log, input)).toMatchObject({
    items: [{ durationSec: 249 }, {}],
    debrief: { rpe: 9, note: log.debrief.note },
  });
  expect(edited(logOf(squats), { minutes: 40, debrief: { rpe: 0 } }).debrief).toBeNull();
});

const circuit = (group, reps = '10') =>
  logOf({
    groups: [{ id: 'a', ...group }],
    items: ['Burpees', 'Sit-ups'].map((exercise) => ({ exercise, reps, group: 'a' })),
  });

test('all four kinds of group are logged with how they went', () => {
  expect(
    [
      { rounds: 4, rest: '60 s' },
      { kind: 'emom', time: '12 min' },
      { kind: 'amrap', time: '20:00', rounds: 5, extraReps: 12 },
      { kind: 'forTime', rounds: 3, time: '7:42' },
    ].map((group) => linesOf(circuit(group))[0]),
  ).toEqual([
    '4 rounds · 60 s rest',
    'EMOM 12 min',
    'AMRAP 20 min · 5 rounds + 12 reps',
    '3 rounds for time · 7:42',
  ]);
});

test('a group’s result is edited, and its items’ rows follow its rounds', () => {
  const log = circuit({ kind: 'forTime', rounds: 3, time: '7:42' }, '21-15-9');
  const after = (group) => linesOf(edited(log, { groups: [{ id: log.groups[0].id, ...group }] }));
  expect(after({ time: '7:24' })).toEqual([
    '3 rounds for time · 7:24',
    '21-15-9 reps',
    '21-15-9 reps',
  ]);
  expect(after({ rounds: 2 })).toEqual(['2 rounds for time · 7:42', '21-15 reps', '21-15 reps']);
});

test('a session done as planned keeps its work, and none of its targets', () => {
  expect(logOf({ plannedSessionId: 'repeats' })).toMatchObject({
    title: 'Kilometre repeats',
    items: [{ sets: 4, distanceM: 1000, paceSecPerKm: null, plannedItemId: 'i1' }],
  });
});

test('what the forms refuse, the coach refuses', () => {
  expect(() => logOf({ items: [{ ...run, time: '2:30' }] })).toThrow('nobody is that fast');
});

test('a class is a session, and the coach counts it as Today does', () => {
  const input = { title: 'Spin class', minutes: 45 };
  const { type, after } = proposeFromCall({ toolName: 'proposeLog', input }, athlete);
  expect(type).toBe('log');
  expect(edited(after, { minutes: 50 })).toMatchObject({ title: 'Spin class', minutes: 50 });

  const logs = [...athlete.logs, after];
  const { thisWeek } = coachContext({ ...athlete, logs })({ logs: 1, sessions: 1 });
  expect([thisWeek.sessions, sessionsDoneInWeek(logs, today)]).toEqual([5, 5]);
});

test('the coach counts a run by time at the athlete’s own easy pace, as Progress does', () => {
  const logs = [logOf({ items: [{ exercise: 'Run', time: '2:00:00' }] })];
  const { paces } = athleteFacts({ ...athlete, logs: athlete.scoredLogs });
  const { done } = weeklyVolume({ ...athlete, logs, paces }).at(-1);
  const { thisWeek } = coachContext({ ...athlete, logs })({ logs: 1, sessions: 1 });
  expect(thisWeek.running).toBe(formatDistance(done.runM, 'km', 1));
});

test('the coach of a pair knows the shares and who sets the pace, and not the partner’s name', () => {
  const partner = { ...ALEX, shares: { wallBall: { own: 30, swaps: 3 } } };
  const read = asRead(doublesRacer({ today, partner }), { today, message: 'wall balls' });
  const context = JSON.stringify(coachContext(read)({ logs: 1, sessions: 1 }));
  expect(context).toContain('Wall balls. Yours: 30 reps. Your partner starts, 3 swaps');
  expect(context).toMatch(/ownRaceKm\W+5:25\W+partnerSetsPace\W+true/);
  expect(context).not.toContain(ALEX.name);
});
