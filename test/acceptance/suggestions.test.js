import { test } from 'node:test';
import { expect } from 'expect';
import { logDone, midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { ask } from '../../dev/tour/chat.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { doubleTap, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const today = toDay(Date.now());

test('a plan is eased offline, refitted to a moved race, changed by the coach and replanned', async (t) => {
  const logOf = (session, daysAgo) => logDone(session, daysAgo < 8 ? { sleepHours: 5 } : {});
  const changes = midBlockAthlete({ logOf, weeksIn: 7, aiConsentAt: 1 });
  const { page, uid } = await openAppFor(t, { changes });
  const planned = () => readServer(uid, 'plannedSessions');
  const plannedOn = async (day) => (await planned()).filter(({ date }) => date === day);
  const [before] = await plannedOn(today);

  await button(page, /^You may need a lighter week/).waitFor();
  await page.context().setOffline(true);
  await button(page, /^You may need a lighter week/).click();
  await doubleTap(button(page, 'Apply'));
  await button(page, 'Undo').click();
  await button(page, /^You may need a lighter week/).click();
  await button(page, 'Apply').click();
  await page.context().setOffline(false);
  await eventually(async () =>
    expect((await plannedOn(today))[0].minutes).toBeLessThan(before.minutes),
  );

  const raceDate = addDays(today, 48);
  await button(page, 'Settings').click();
  await button(page, /^Targets/).click();
  await field(page, 'Race date').fill(raceDate);
  await button(page, 'Save').click();
  await button(page, /^Sign out/).waitFor();
  await button(page, 'Back').click();
  await button(page, /^Your race date has changed/).click();
  await button(page, 'Apply').click();
  await eventually(async () =>
    expect(await readServer(uid, 'blocks')).toMatchObject([{ endDate: raceDate, madeFor: null }]),
  );

  await tab(page, 'Chat').click();
  await ask(page, 'skip tomorrow’s session');
  await doubleTap(button(page, 'Confirm'));
  const isSkipped = async () =>
    expect(await plannedOn(addDays(today, 1))).toMatchObject([{ skipped: true }]);
  await eventually(isSkipped);

  const ids = async () => (await planned()).map(({ id }) => id).sort();
  const refitted = await ids();
  await tab(page, 'Plan').click();
  await button(page, /Spring race build/).click();
  await button(page, 'Block options').click();
  await button(page, /^Replan from today/).click();
  await choice(page, 'With AI').click();
  await button(page, 'Replan').click();
  await text(page, /\d+ sessions saved/).waitFor();
  await button(page, 'Block options').click();
  await button(page, /^Undo the replan/).click();
  await text(page, 'Undone').waitFor();
  await eventually(async () => expect(await ids()).toEqual(refitted));
  await isSkipped();
});
