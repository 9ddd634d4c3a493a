// A racer's screens tell one story, whatever he logs.
import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { RACE_RESULT, RACED_BASELINES, resultPage } from '../../dev/athletes/raceResult.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { say } from '../../dev/tour/chat.js';
import { openAppFor, shows } from '../support/browser.js';

const openAsRacer = (t) =>
  openAppFor(t, { changes: onboardedAthlete({ baselines: RACED_BASELINES }) });

async function log(page, line) {
  await button(page, 'Log unplanned').click();
  await field(page, 'Quick add').fill(line);
  await button(page, 'Save').click();
}

test('a save says what it moved, and Today, Progress and the coach then agree', async (t) => {
  const { page } = await openAsRacer(t);
  await button(page, 'Log unplanned').click();
  await text(page, 'Race or simulation').click();
  await choice(page, 'Simulation').click();
  await button(page, /^Paste a race result/).click();
  await field(page, 'Result text').fill(
    resultPage({
      ...RACE_RESULT,
      totalSec: 5800,
      runsSec: Array(8).fill(387),
      stationsSec: { ...RACE_RESULT.stationsSec, sledPush: 120, sledPull: 231 },
    }),
  );
  await button(page, 'Use these times').click();
  await button(page, 'Save').click();
  await text(page, 'Projected finish 1:34:10, 2:30 slower').waitFor();

  await page.reload();
  await log(page, '5km run 23:20');
  await text(page, 'Projected finish 1:29:40, 4:30 faster').waitFor();
  await shows(page, 'Scoreboard', /1:29:404:40 behind/);

  await tab(page, 'Progress').click();
  await shows(page, 'Projected finish', /1:29:404:40 behind/);
  await shows(page, 'Where the time is', /4:40 in all.*Wall balls\+1:19/);

  const range = await text(page, /^Likely \d/).textContent();

  await tab(page, 'Chat').click();
  await say(page, 'am I on track?');
  await button(page, 'Allow').click();
  await text(page, /point to 1:29:40.*4:40 behind/).waitFor();
  await text(page, range.toLowerCase()).waitFor();
  await text(page, /biggest gap is wall balls: 1:19.*transitions at 0:5\d/).waitFor();
});

test('an Open sled push is no Pro best, and changing back restores the race', async (t) => {
  const { page } = await openAsRacer(t);
  await log(page, 'sled push 50m 2:10');

  async function changeTo(division) {
    await tab(page, 'Today').click();
    await button(page, 'Settings').click();
    await button(page, /Profile and units/).click();
    await choice(page, division).click();
    await button(page, 'Save').click();
    await button(page, 'Change division').dblclick();
    await text(page, 'Profile saved').waitFor();
    await button(page, 'Back').click();
    await tab(page, 'Progress').click();
  }
  await changeTo(/^Men Pro/);
  await button(page, /^Race baseline none latest Not tested target 1:31:00/).waitFor();
  await button(page, /^Sled push baseline none latest Not tested/).waitFor();
  await changeTo(/^Men Open/);
  await button(page, /^Race baseline 1:31:40 latest 1:31:40 target 1:25:00/).waitFor();
  expect(await button(page, /^Sled push baseline/).textContent()).toMatch(/3:122:102:58−0:48Fresh/);
});
