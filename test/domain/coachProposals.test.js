import { test } from 'node:test';
import { expect } from 'expect';
import { asRead, chatAthlete } from '../../dev/eval/chatAthlete.js';
import { proposeFromCall, proposeReading } from '../../functions/src/coach/proposals.js';
import { Refusal } from '../../functions/src/coach/refusal.js';
import { readLogMessage } from '../../src/domain/parsing/logMessage.js';
import { countingEfforts } from '../../src/domain/scoreboard/efforts.js';

const today = '2027-03-12';
const changes = chatAthlete({ today });
const propose = (toolName, input, request) =>
  proposeFromCall({ toolName, input }, asRead(changes, { today, message: 'please', ...request }));
const logOf = (items, more) => propose('proposeLog', { date: today, items, ...more }).after;

test('amounts are converted by code, and names resolve to the library', () => {
  const { items, groups } = logOf([
    { exercise: 'Wall-Ball', reps: 30, load: { amount: 14, unit: 'lb' }, time: null, rounds: 3 },
    { exercise: 'run', distance: { amount: 0.5, unit: 'mi' }, time: '3:40', rounds: 3 },
    { exercise: 'Keg toss', reps: 8 },
  ]);
  expect(items).toMatchObject([
    { exerciseId: 'wallBall', loadKg: 6.35, durationSec: null, groupId: groups[0].id },
    { exerciseId: 'run', distanceM: 804.67, durationSec: 220, groupId: groups[0].id },
    { exerciseId: 'ai-kegtoss' },
  ]);
  expect(groups).toMatchObject([{ rounds: 3 }]);
  expect(items[2].groupId).toBeUndefined();
});

test('a race total makes a race log in the athlete’s division', () => {
  const log = logOf([{ exercise: 'Race', time: '1:29:10' }]);
  expect(log).toMatchObject({ purpose: 'race', division: 'openMen' });
});

const total = { exercise: 'Race', time: '1:29:10' };
const split = { exercise: 'Row', distance: { amount: 1, unit: 'km' }, time: '4:50' };

test('a race is one wherever its total stands, or with none, and is a simulation only if called so', () => {
  expect(logOf([split, total], { plannedSessionId: 'repeats' })).toMatchObject({
    purpose: 'race',
    division: 'openMen',
    items: [{ exerciseId: 'race' }, { exerciseId: 'row' }],
  });
  expect(logOf([split], { purpose: 'simulation' }).division).toBe('openMen');

  const purposeOf = (message) =>
    propose('proposeLog', { date: today, items: [total] }, { message }).after.purpose;
  expect(purposeOf('raced with Simon, 1:29:10, similar to last time')).toBe('race');
  expect(purposeOf('full sim in 1:29:10')).toBe('simulation');
});

test('adding a total to a log makes it a race', () => {
  const { after } = propose('proposeEdit', { logId: 'ergs', add: [total] });
  expect(after).toMatchObject({ purpose: 'race', division: 'openMen' });
  expect(after.items.map(({ exerciseId }) => exerciseId)).toEqual(['race', 'row', 'wallBall']);
});

test('a compromised session gives race-day times, whether read by code or by the model', () => {
  const raceDaySecOf = (log) => countingEfforts(log, 'openMen')[0].raceDaySec;
  const read = (message) =>
    proposeReading(readLogMessage(message, { today }), asRead(changes, { today, message })).after;
  expect(raceDaySecOf(read('compromised session done: 1k run 5:00, 1k row 4:40'))).toBe(300);
  expect(raceDaySecOf(read('session done: 1k run 5:00, 1k row 4:40'))).toBe(375);
  expect(raceDaySecOf(logOf([split], { compromised: true }))).toBe(290);
});

const row = { exercise: 'Row', distance: { amount: 1, unit: 'km' } };
const REFUSED = {
  'a tool that does not exist': ['constructor', {}, /couldn’t turn/],
  'input that is not an object': ['proposeDelete', '{"logId', /couldn’t turn/],
  'a distance with no unit': [
    'proposeLog',
    { date: today, items: [{ exercise: 'Run', distance: '5' }] },
    /couldn’t turn/,
  ],
  'a time with two readings': [
    'proposeLog',
    { date: today, items: [{ ...row, time: '245' }] },
    /couldn’t turn/,
  ],
  'a time and pace that disagree': [
    'proposeLog',
    { date: today, items: [{ ...row, time: '4:05', pace: { time: '1:50', per: '500 m' } }] },
    /does not fit/,
  ],
  'an invented log': ['proposeDelete', { logId: 'log-42' }, /can’t find/],
  'an invented item': ['proposeEdit', { logId: 'ergs', remove: ['i9'] }, /couldn’t turn/],
  'an invented session': [
    'proposeLog',
    { date: today, items: [row], plannedSessionId: 'x' },
    /couldn’t turn/,
  ],
  'a future log': ['proposeLog', { date: '2027-03-13', items: [row] }, /future/],
  'a day that does not exist': ['proposeLog', { date: '2027-02-30', items: [row] }, /date/],
  'an empty log': ['proposeLog', { date: today, items: [] }, /Add an exercise/],
  'an RPE of 11': ['proposeDebrief', { date: today, rpe: 11 }, /RPE. Enter 1 to 10/],
  'an edit that changes nothing': [
    'proposeEdit',
    { logId: 'ergs', change: [{ itemId: 'i1', time: '4:12' }] },
    /nothing to change/,
  ],
};
for (const [what, [toolName, input, sentence]] of Object.entries(REFUSED)) {
  test(`no card is made for ${what}`, () => {
    expect(() => propose(toolName, input)).toThrow(Refusal);
    expect(() => propose(toolName, input)).toThrow(sentence);
  });
}

test('a new pace replaces the time it would contradict', () => {
  const change = [{ itemId: 'i1', pace: { time: '2:01', per: '500 m' } }];
  const { after } = propose('proposeEdit', { logId: 'ergs', change });
  expect(after.items[0]).toMatchObject({ distanceM: 1000, durationSec: null, paceSecPerKm: 242 });
});

test('removing all that a log holds is shown as the delete it is', () => {
  expect(propose('proposeEdit', { logId: 'squats', remove: ['i1'] }).type).toBe('delete');
});

test('a debrief adds to what is there, and on a day with no log is a rest-day note', () => {
  const { after } = propose('proposeDebrief', { date: '2027-03-11', note: 'Grip too.', energy: 2 });
  expect(after.debrief).toMatchObject({
    note: 'Legs went at rep 70.\nGrip too.',
    rpe: 8,
    energy: 2,
  });
  expect(
    propose('proposeDebrief', { date: today, sleepHours: 0 }, { message: 'no sleep at all' }),
  ).toMatchObject({
    type: 'debrief',
    before: null,
    after: { items: [], debrief: { sleepHours: 0 } },
  });
});

test('the coach asks when a model guesses between two logs of one day', () => {
  const guess =
    (message, turns = []) =>
    () =>
      propose('proposeDelete', { logId: 'morningRun' }, { message, turns });
  expect(guess('delete Tuesday’s log')).toThrow(/Which one.*\n1\. Run.*\n2\. Sled push/);
  expect(guess('delete last Tuesday’s session')).toThrow('Which one');
  expect(guess('delete Tuesday’s sled work')).toThrow('Which one');

  expect(guess('delete Tuesday’s run')).not.toThrow();
  expect(guess('bin the cardio one from Tuesday')).not.toThrow();
  expect(guess('delete the first log on Tuesday')).not.toThrow();
  expect(guess('1', [{ role: 'assistant', text: 'Which one do you mean?' }])).not.toThrow();
  const card = { logId: 'morningRun' };
  expect(guess('delete that', [{ role: 'assistant', text: '', card }])).not.toThrow();
});
