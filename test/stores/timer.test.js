// The timer through what happens to phones in gyms.
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { expect } from 'expect';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { setsOf } from '../../src/domain/items/sets.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { countingEfforts } from '../../src/domain/scoreboard/efforts.js';
import { progressAt, totalMs } from '../../src/domain/timer/progress.js';
import { withSeconds } from '../../src/domain/timer/splits.js';
import { startWorkout } from '../support/gym.js';

const HOUR_MS = 3_600_000;
const splitsOf = (log) => setsOf(log).map(({ durationSec }) => durationSec);

test('timer 1: every clock is right after ten minutes locked', async () => {
  const gym = await startWorkout('Intervals');
  gym.after(250);
  gym.lockedFor(600);
  expect(gym.shown()).toEqual(['Run', 510, 850]);
  expect(gym.phone.cues).toEqual([]);
});

test('timer 2: killed just after a tap, it resumes there with every split', async () => {
  const gym = await startWorkout('Intervals');
  gym.after(250);
  gym.after(90 + 245);
  await settle();
  await gym.phone.reopen();
  gym.wait(20);
  expect(gym.shown()).toEqual(['Rest', 70, 605]);
  gym.after(70 + 240);
  expect(splitsOf(gym.log())).toEqual([250, 245, 240]);
});

test('timer 3: over 90 minutes, splits and transitions add up to the total', async () => {
  const gym = await startWorkout('Simulation', { transitions: true });
  const { steps } = gym.timer().timing;
  expect(steps).toHaveLength(31);
  for (const { sets } of steps) gym.after(sets ? 310.4 : 28.9);

  const laps = withSeconds(gym.timer().timing.progress.laps);
  const [total, ...splits] = splitsOf(gym.log());
  const transitionsSec = sumBy(
    laps.filter(({ index }) => !steps[index].sets),
    'sec',
  );
  expect([total, splits.length, sumBy(splits) + transitionsSec]).toEqual([5400, 16, 5400]);
});

test('timer 3: whatever is tapped, no time is lost or made up', async () => {
  const taps = fc.array(
    fc.tuple(fc.constantFrom('done', 'skip', 'back'), fc.integer({ min: 0, max: 200_000 })),
    { maxLength: 30 },
  );
  for (const title of ['Back-end repeats', 'EMOM', 'AMRAP', 'For time', 'Easy row']) {
    const { steps } = (await startWorkout(title)).timer().timing;
    const addsUp = (tapped) => {
      let at = 0;
      const events = [
        { type: 'start', at },
        ...tapped.map(([type, ms]) => ({ type, at: (at += ms) })),
      ];
      const progress = progressAt(at, { steps, events });
      expect(totalMs(progress)).toBe(progress.status === 'ended' ? progress.movedAt : at);
      expect(progress.laps.filter(({ ms }) => ms < 0)).toEqual([]);
    };
    fc.assert(fc.property(taps, addsUp), { seed: 18, numRuns: 150 });
  }
});

test('timer 4: a rest that will end is a notification, until pause, skip, finish or sign-out', async () => {
  const resting = async () => {
    const gym = await startWorkout('Intervals');
    gym.after(250);
    expect(gym.alerts()).toEqual([[90, 'Rest is over', 'Next: Run · 1,000 m']]);
    return gym;
  };
  for (const type of ['pause', 'skip', 'finish']) {
    const gym = await resting();
    gym.after(5, type);
    expect(gym.alerts()).toEqual([]);
  }
  const gym = await resting();
  await gym.phone.state('account').signOut();
  expect([gym.alerts(), gym.timer().timing, gym.phone.keptAwake]).toEqual([[], null, false]);
});

test('timer 4: every interval of an EMOM is a notification', async () => {
  const gym = await startWorkout('EMOM');
  expect(gym.alerts().map(([sec]) => sec)).toEqual([10, 70, 130, 190, 250, 310, 370]);
});

test('timer 6: a double tap is one step, and Back restores the last with its clock running', async () => {
  const gym = await startWorkout('Back-end repeats');
  gym.after(240);
  gym.after(0.2);
  expect(gym.shown()).toEqual(['Sandbag lunges', 0, 240]);
  gym.after(4.8, 'back');
  gym.wait(10);
  expect(gym.shown()).toEqual(['Run', 255, 255]);
});

test('timer 7: forgotten for 35 hours, it ends at the last tap and is dated by its start', async () => {
  const gym = await startWorkout('Intervals', { at: '2027-03-10T23:55' });
  gym.after(250);
  gym.after(90 + 260);
  gym.lockedFor(35 * 3600);
  expect(gym.timer().timing.progress).toMatchObject({ status: 'ended', forgotten: true });
  expect(gym.log()).toMatchObject({ date: '2027-03-10', elapsedSec: 600, minutes: 10 });
  expect(splitsOf(gym.log())).toEqual([250, 260]);
});

test('timer 8: a clock that is set while the app runs changes no split', async () => {
  const gym = await startWorkout('Intervals');
  gym.wait(100);
  gym.phone.skewMs = HOUR_MS;
  gym.after(150);
  gym.phone.setForeground(false);
  gym.phone.skewMs = -2 * HOUR_MS;
  gym.lockedFor(100);
  gym.after(235);
  gym.after(90 + 240);
  expect(splitsOf(gym.log())).toEqual([250, 245, 240]);
});

test('timer 8: a split that an unseen change of clock spoils is left blank, and counted', async () => {
  const gym = await startWorkout('Intervals');
  gym.phone.setForeground(false);
  gym.phone.skewMs = HOUR_MS;
  gym.lockedFor(50);
  gym.after(200);
  gym.after(30);
  await settle();
  gym.phone.skewMs = 0;
  await gym.phone.reopen();
  gym.after(245);
  gym.after(90 + 240);
  expect([splitsOf(gym.log()), gym.log().blank, gym.log().minutes]).toEqual([
    [null, null, 240],
    2,
    null,
  ]);
});

test('timer 9: the workout goes on when its session is edited and deleted', async () => {
  const gym = await startWorkout('Intervals');
  const planned = () => gym.phone.state('records').plannedSessions.get('planned');
  gym.after(250);
  await gym.phone.commit([put('plannedSessions', { ...planned(), items: [] })]);
  gym.after(90 + 245);
  await gym.phone.commit([remove('plannedSessions', planned())]);
  gym.after(90 + 240);
  await gym.phone.commit([put('loggedSessions', gym.log())]);

  const [saved] = gym.phone.state('records').loggedSessions.values();
  expect([saved.title, saved.source, splitsOf(saved)]).toEqual([
    'Intervals',
    'timer',
    [250, 245, 240],
  ]);
  expect(gym.timer().timing).toBeNull();
});

test('timer 10: finished twice half way, it gives one log of what was done', async () => {
  const gym = await startWorkout('Back-end repeats');
  for (const sec of [250, 60, 80, 120 + 255, 62, 85, 120 + 260]) gym.after(sec);
  gym.after(20, 'finish');
  const log = gym.log();
  gym.after(5, 'finish');
  expect(gym.log()).toEqual(log);
  expect(splitsOf(log)).toEqual([250, 60, 80, 255, 62, 85, 260]);
  expect(log.groups).toMatchObject([{ rounds: 2 }]);
});

test('timer 10: tapping through a simulation sets no best', async () => {
  const gym = await startWorkout('Simulation');
  gym.after(300);
  for (let step = 1; step < 16; step += 1) gym.after(1);
  const log = gym.log();
  expect([splitsOf(log), log.blank]).toEqual([[null, 300], 15]);
  expect(countingEfforts(log, 'openMen')).toEqual([]);
});
