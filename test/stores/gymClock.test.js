// Each kind of work on the timer, as a gym clock runs it.
import { test } from 'node:test';
import { expect } from 'expect';
import { setsOf } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { logFormFrom, newLog } from '../../src/domain/logs/logForm.js';
import { fitsRaceForm } from '../../src/domain/logs/raceItems.js';
import { restAfter, sessionFromForm } from '../../src/domain/timer/fromForm.js';
import { SIMULATIONS, simulationSession } from '../../src/domain/timer/simulation.js';
import { describePace, describePlace } from '../../src/domain/timer/wording.js';
import { tickSet } from '../../src/domain/workForm/setEdits.js';
import { startWorkout } from '../support/gym.js';

const itemFormat = { library: BUILT_IN_LIBRARY, units: { weightUnit: 'kg', distanceUnit: 'km' } };
const figures = (log, ...fields) =>
  setsOf(log).map((set) => fields.map((field) => set[field]).join());

function formOn({ phone }) {
  const planned = phone.state('records').plannedSessions.get('planned');
  return logFormFrom(
    newLog({ id: 'log', now: 1, today: planned.date, planned }),
    itemFormat,
    planned,
  );
}

test('a rest counts down with 3-2-1 and moves on, and mute leaves only the buzz', async () => {
  const gym = await startWorkout('Intervals');
  const rest = () => Array.from({ length: 90 }, () => gym.wait(1));
  gym.after(250);
  rest();
  expect([gym.shown(), gym.phone.cues.splice(0)]).toEqual([
    ['Run', 0, 340],
    ['count', 'count', 'count', 'go'],
  ]);
  gym.timer().setMuted(true);
  gym.after(250);
  rest();
  expect(gym.phone.cues).toEqual(['buzz', 'buzz', 'buzz', 'buzz']);
});

test('a pause stops every clock and lets the screen sleep', async () => {
  const gym = await startWorkout('Intervals');
  expect(gym.phone.keptAwake).toBe(true);
  gym.after(100, 'pause');
  expect(gym.phone.keptAwake).toBe(false);
  gym.after(500, 'resume');
  expect(gym.shown()).toEqual(['Run', 100, 100]);
});

test('timed work is logged for as long as it went on', async () => {
  const gym = await startWorkout('Easy row');
  gym.after(900);
  gym.wait(60);
  expect(figures(gym.log(), 'exerciseId', 'durationSec')).toEqual(['row,900', 'plank,60']);
});

test('an EMOM keeps to the minute, tapped or not', async () => {
  const gym = await startWorkout('EMOM');
  gym.after(10 + 38);
  expect(gym.shown()).toEqual(['Rest', 22, 48]);
  gym.wait(22 + 60 + 5);
  expect([gym.shown(), describePlace(gym.timer().timing)]).toEqual([
    ['Wall balls', 55, 135],
    'Minute 3 of 6',
  ]);
  gym.wait(235);
  expect(gym.log().groups).toMatchObject([{ kind: 'emom', rounds: 3 }]);
  expect(figures(gym.log(), 'durationSec')).toEqual(['38', '', '', '', '', '']);
});

test('an AMRAP counts rounds until its time is up, and Back takes one off', async () => {
  const gym = await startWorkout('AMRAP');
  gym.wait(10);
  for (const sec of [110, 120, 125, 3]) gym.after(sec);
  gym.after(2, 'back');
  expect(gym.timer().clocks.main).toBe(240);
  gym.after(125);
  gym.wait(200);
  expect(gym.log()).toMatchObject({
    groups: [{ kind: 'amrap', result: { rounds: 4 } }],
    elapsedSec: 610,
  });
});

test('an AMRAP that nobody tapped waits for its result', async () => {
  const gym = await startWorkout('AMRAP');
  gym.wait(610);
  expect([gym.log().items.length, gym.log().groups[0].result]).toEqual([2, undefined]);
});

test('work for time runs on one clock, and its cap ends it with no finish time', async () => {
  const finished = await startWorkout('For time');
  for (const sec of [10 + 115, 70]) finished.after(sec);
  expect(finished.shown()).toEqual(['SkiErg', 185, 195]);
  for (const sec of [120, 75]) finished.after(sec);
  expect(finished.log().groups).toMatchObject([{ rounds: 2, result: { durationSec: 380 } }]);

  const capped = await startWorkout('For time');
  for (const sec of [10 + 150, 120, 160]) capped.after(sec);
  capped.wait(60);
  expect(figures(capped.log(), 'durationSec')).toEqual(['150', '120', '160']);
  expect(capped.log().groups[0].result).toBeUndefined();
});

test('reps change for one set and a load for the rest, and a lift has no time', async () => {
  const gym = await startWorkout('Squats');
  gym.after(30);
  gym.timer().send({ type: 'adjust', index: 2, values: { loadKg: 85, reps: 4 } });
  gym.after(150);
  gym.after(150);
  expect(figures(gym.log(), 'loadKg', 'reps', 'durationSec')).toEqual(['80,5,', '85,4,', '85,5,']);
});

test('a skipped set takes its rest with it, and is not logged', async () => {
  const gym = await startWorkout('Intervals');
  gym.after(5, 'skip');
  gym.after(250);
  gym.after(90 + 240);
  expect(figures(gym.log(), 'durationSec')).toEqual(['250', '240']);
});

test('a simulation says how it stands against the target splits after each step', async () => {
  const gym = await startWorkout('Simulation');
  const { targets } = gym.phone.state('records');
  const stands = () => describePace(gym.timer().timing).stands;
  gym.after(targets.get('run1k').targetSec - 12);
  expect([stands(), describePlace(gym.timer().timing)]).toEqual([
    '0:12 ahead overall',
    'Station 1 of 8',
  ]);
  gym.after(targets.get('skiErg').targetSec + 20);
  expect(stands()).toBe('0:08 behind overall');
});

test('a half simulation, or a whole one at a lighter load, has no race time', async () => {
  const half = await startWorkout('Simulation');
  half.timer().discard();
  half.timer().prepare(simulationSession(SIMULATIONS[1], 'openMen'));
  half.timer().start();
  const light = await startWorkout('Simulation');
  light.timer().send({ type: 'adjust', index: 3, values: { loadKg: 100 } });
  for (let step = 0; step < 16; step += 1) {
    half.after(140);
    light.after(300);
  }
  for (const log of [half.log(), light.log()])
    expect([fitsRaceForm(log), log.items.length]).toEqual([false, 16]);
});

test('a form hands over its sets still to do, and keeps those ticked', async () => {
  const gym = await startWorkout('Squats');
  const form = formOn(gym);
  const work = tickSet(form.work, { key: 1, index: 0, done: true });
  const { session } = sessionFromForm({ ...form, work }, itemFormat);
  expect(gym.timer().prepare(session)).toBe(false);
  gym.timer().discard();
  gym.timer().prepare(session);
  gym.timer().start();
  gym.after(30);
  expect(gym.shown()).toEqual(['Rest', 120, 30]);
  gym.after(150);
  expect(gym.log()).toMatchObject({ id: 'log', plannedSessionId: 'planned', items: [{ sets: 3 }] });
});

test('a ticked set starts its own rest or its round’s, which can be lengthened', async () => {
  const gym = await startWorkout('Back-end repeats');
  const { work } = formOn(gym);
  const rests = work.entries.map(({ key }) =>
    restAfter({ key, index: 0 }, { work, ...itemFormat }),
  );
  expect(rests).toEqual([null, null, 120]);

  gym.timer().discard();
  gym.timer().startRest({ logId: 'log', restSec: 120 });
  gym.timer().send({ type: 'extend', sec: 15 });
  expect(gym.alerts()).toEqual([[135, 'Rest is over', 'Time for your next set.']]);
  gym.wait(135);
  expect([gym.timer().timing, gym.phone.cues]).toEqual([null, ['go']]);
});
