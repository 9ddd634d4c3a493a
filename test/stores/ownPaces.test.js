// A suggestion of new paces speaks of the athlete's own times, and only when they are news.
import { test } from 'node:test';
import { expect } from 'expect';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { RACED_BASELINES } from '../../dev/athletes/raceResult.js';
import { ALEX, SOLO_BASELINES } from '../../dev/athletes/racers.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { MONDAY, openTraining } from '../support/suggestions.js';

test('a plan that has just been built has every pace already', async () => {
  const prefs = { weeklyRunM: 10_000, longestRunM: 5000 };
  const phone = await openTraining({ weeksIn: 0, baselines: RACED_BASELINES, prefs });
  expect(phone.suggestion()).toBeNull();
});

test('the faster of a pair is told of their own run, each time that it improves', async () => {
  const phone = await openTraining({ division: 'doublesMixed', baselines: SOLO_BASELINES });
  await phone.commit([patch('profile', phone.training().profile, { partner: ALEX })]);
  for (const [sec, time] of [
    [245, '4:05'],
    [230, '3:50'],
  ]) {
    await phone.commit([put('loggedSessions', effortLog(MONDAY, [effort('run1k', sec)]))]);
    expect(phone.suggestion().detail).toContain(`Today’s 1 km was ${time}`);
    await phone.dismiss();
  }
});
