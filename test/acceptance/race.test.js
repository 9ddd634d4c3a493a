// From race week, through race morning and the result, to the next block; and a Doubles pair.
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { expect } from 'expect';
import { resultPage } from '../../dev/athletes/raceResult.js';
import { BEST_RESULT, doublesRacer, singlesRacer } from '../../dev/athletes/racers.js';
import { button, card, choice, field, tab, text } from '../../dev/browser.js';
import { after } from '../../dev/tour/timer.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { doubleTap, holds, isGone, openAppFor, shows } from '../support/browser.js';

const inDays = (days) => addDays(toDay(Date.now()), days);

test('race week leads to the plan, race morning, the review and the next block', async (t) => {
  const raceDate = inDays(-2);
  const changes = singlesRacer({ today: inDays(-80), raceDate });
  const { page } = await openAppFor(t, { changes, now: `${inDays(-5)}T09:00:00` });
  async function wakeOn(day) {
    await page.clock.setSystemTime(`${day}T09:12:00`);
    await page.reload();
  }

  await button(page, /^Race week: your plan for 1:31:40/).click();
  await shows(page, 'Splits', /2:18\/500 m.*48 s a length.*1:31:4025·20·20·20·15$/);
  await choice(page, /^Other/).click();
  await field(page, 'Finish time').pressSequentially('12820');
  await shows(page, 'Splits', /SkiErg4:59.*1:28:20/);

  await button(page, 'Share').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share picture').click();
  const picture = readFileSync(await (await download).path());
  expect([
    picture.toString('latin1', 1, 4),
    picture.readUInt32BE(16),
    picture.readUInt32BE(20),
  ]).toEqual(['PNG', 390, 844]);
  await button(page, 'Back').click();
  await button(page, 'Checklist').click();
  await choice(page, 'Watch, charged').click();
  await field(page, 'Start time').selectOption('10:40');
  await shows(page, 'Warm-up', /09:10Check in/);

  await wakeOn(raceDate);
  await shows(page, 'Today’s race', /1:28:20Start no faster than 4:59\/km/);
  await shows(page, 'Warm-up', /NowCheck in.*10:30Go to the start/);
  await shows(page, 'Kit', /1 of 7 ready/);
  await isGone(text(page, /Build my plan|No session planned/));

  await wakeOn(inDays(-1));
  await button(page, 'Log result').click();
  await holds(page, 'Date', raceDate);
  await button(page, /^Paste a race result/).click();
  await field(page, 'Result text').fill(resultPage(BEST_RESULT));
  await button(page, 'Use these times').click();
  await doubleTap(button(page, 'Save'));
  const marks = /Personal best by 2:28.*0:52 behindPlan 1:28:204:12 behindGoal 1:25:00/;
  await shows(page, 'Result', marks);
  await text(page, 'Most worth training: wall balls and lunges').waitFor();

  await button(page, 'Plan what’s next').click();
  await field(page, 'Race date').fill(inDays(90));
  await button(page, /^Aim for 1:27/).click();
  await doubleTap(button(page, 'Save and continue'));
  await text(page, /wall balls.*lunges|lunges.*wall balls/i).waitFor();
  await button(page, 'Build my plan').click();
  await text(page, /sessions planned/).waitFor();

  await page.reload();
  await shows(page, 'Scoreboard', /1:29:12.*1:27:/);
  await tab(page, 'Progress').click();
  await button(page, 'History').click();
  await button(page, /1:29:12/).click();
  await shows(page, 'Result', marks);
});

test('a pair’s shares reach the projection, the plan, the timer and a second phone', async (t) => {
  const changes = doublesRacer({ today: inDays(-7), raceDate: inDays(60) });
  const { page, login } = await openAppFor(t, { changes, now: Date.now() });
  await tab(page, 'Progress').click();
  await button(page, /^Add your partner/).click();
  await field(page, 'Partner’s name').fill('Alex');
  await field(page, '5 km run').fill('26');
  await button(page, 'Use 26:00').click();
  await shows(page, 'Together', /Estimate.*faster than half each.*Alex sets the pace/);

  await button(page, /^Sled push/).click();
  await button(page, 'Do less').click();
  await text(page, 'Alex 2 lengths, You 1 length, Alex 1 length').waitFor();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, /^Add your partner/).click();
  await shows(page, 'Together', /As fast as half each|slower than half each/);
  const [chosen] = (await card(page, 'Together').textContent()).match(/\d h \d\d/);
  await doubleTap(button(page, 'Save'));
  await shows(page, 'Projected finish', chosen);

  await button(page, /^Race plan/).click();
  await shows(
    page,
    'Splits',
    new RegExp(`Yours: 1 length. Alex starts.*${chosen.replace(' h ', ':')}:00`),
  );
  await button(page, 'Rehearse').click();
  await button(page, /^Together/).click();
  for (const label of ['Start', 'Skip', 'Skip', 'Skip']) await after(page, 5, label);
  await text(page, 'Alex 2 lengths, You 1 length, Alex 1 length').waitFor();

  const { page: second } = await openAppFor(t, { login, signIn: false });
  await button(second, 'Continue with Google').click();
  await shows(second, 'Scoreboard', chosen);
});
