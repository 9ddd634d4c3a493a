// Whole workouts on the timer, in a browser whose clock moves only when told to.
import { test } from 'node:test';
import { expect } from 'expect';
import sum from 'lodash/sum.js';
import { button, choice, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { withWorkout } from '../../dev/tour/timer.js';
import { setsOf } from '../../src/domain/index.js';
import { openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const HOUR_MS = 3_600_000;

async function begin(t, title, beforeStart) {
  const options = withWorkout(title);
  const { page, uid } = await openAppFor(t, options);
  let at = new Date(options.now).getTime() + HOUR_MS;
  async function after(seconds, label) {
    await page.clock.pauseAt((at += seconds * 1000));
    if (label) await button(page, label).click();
  }
  await button(page, 'Timer').click();
  await button(page, 'Start').waitFor();
  await beforeStart?.(page);
  await after(0, 'Start');

  return {
    page,
    after,
    shows: (clock) => page.getByRole('timer').getByText(clock, { exact: true }).first().waitFor(),
    async reload() {
      await page.clock.resume();
      await button(page, 'Shrink the timer').click();
      await button(page, 'Back to the timer').waitFor();
      await page.reload();
      await button(page, 'Back to the timer').click();
      await button(page, 'Pause').waitFor();
    },
    async save() {
      await page.clock.resume();
      await button(page, 'Save').click();
      await text(page, 'Logged today').waitFor();
      await page.context().setOffline(false);
      await eventually(async () => expect(await readServer(uid, 'loggedSessions')).toHaveLength(1));
      return (await readServer(uid, 'loggedSessions'))[0];
    },
  };
}

const timesOf = (log) => setsOf(log).map(({ durationSec }) => durationSec);

test('intervals rest by themselves, outlast a reload and no signal, and save each split', async (t) => {
  const { page, after, shows, reload, save } = await begin(t, 'Intervals');
  await after(262, 'Done');
  await after(30);
  await shows('1:00');
  await after(60 + 100);
  await shows('1:40');
  await reload();
  await page.context().setOffline(true);
  await after(158, 'Done');
  await after(90 + 251, 'Done');

  const log = await save();
  expect(timesOf(log)).toEqual([262, 258, 251]);
  expect(log).toMatchObject({ plannedSessionId: 'planned', elapsedSec: 951, source: 'timer' });
});

test('an EMOM keeps to the minute across a reload', async (t) => {
  const { page, after, shows, reload, save } = await begin(t, 'EMOM');
  await after(10 + 35, 'Done');
  await shows('0:25');
  await reload();
  await after(25 + 120 + 41, 'Done');
  await text(page, 'Minute 4 of 6').waitFor();
  await after(19 + 120);

  const log = await save();
  expect(log.groups).toMatchObject([{ kind: 'emom', rounds: 3 }]);
  expect(timesOf(log)).toEqual([35, null, null, 41, null, null]);
});

test('an AMRAP counts its rounds across a reload, and ends on time', async (t) => {
  const { page, after, shows, reload, save } = await begin(t, 'AMRAP');
  await after(10 + 125, 'Round done');
  await reload();
  for (const seconds of [135, 140, 145]) await after(seconds, 'Round done');
  await text(page, 'Round 5').waitFor();
  await shows('0:55');
  await after(55);

  expect((await save()).groups).toMatchObject([{ kind: 'amrap', result: { rounds: 4 } }]);
});

test('a whole simulation with its transitions reaches the scoreboard', async (t) => {
  const legs = [300, 270, 305, 170, 315, 290, 320, 310, 325, 285, 325, 125, 330, 300, 340, 380];
  const { page, after, reload, save } = await begin(t, 'Simulation', (ready) =>
    ready.getByRole('switch', { name: 'Time transitions too' }).click(),
  );
  for (const [index, seconds] of legs.entries()) {
    if (index > 0) await after(20, 'Go');
    if (index === 8) await reload();
    await after(seconds, 'Done');
    if (index === 1) await text(page, '0:10 ahead overall').waitFor();
  }

  const log = await save();
  const total = sum(legs) + 15 * 20;
  expect(timesOf(log).filter((seconds) => seconds !== total)).toEqual(legs);
  await text(page, '1:23:10').waitFor();
  await tab(page, 'Progress').click();
  await button(page, /^Sled push.*2:50/)
    .first()
    .waitFor();
});

test('ticking a set in the form starts its rest', async (t) => {
  const { page } = await openAppFor(t, withWorkout('Squats'));
  await button(page, 'Start/Log').click();
  await choice(page, 'Done, set 1').click();
  await button(page, '+15 s').click();
  await page.clock.fastForward(60_000);
  await page
    .getByRole('timer')
    .getByText(/^1:[01]\d$/)
    .waitFor();
  await page.clock.fastForward(75_000);
  await button(page, 'Skip rest').waitFor({ state: 'detached' });
});
