// Logging set by set, in the browser.
import { test } from 'node:test';
import { expect } from 'expect';
import { gymDayAthlete } from '../../dev/athletes/gymDay.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { setsOf } from '../../src/domain/index.js';
import { inTurn, isGone, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const expectSaved = (uid, { kind = 'loggedSessions', which = Boolean }, sets) =>
  eventually(async () =>
    expect(setsOf((await readServer(uid, kind)).find(which))).toMatchObject(sets),
  );
const focused = (page) => page.locator('input:focus');

test('five differing squat sets take eight taps besides the digits, Save included', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: gymDayAthlete() });
  await button(page, 'Log unplanned').click();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  async function type(label, digits) {
    await field(page, label).and(focused(page)).waitFor();
    await page.keyboard.type(String(digits));
  }
  const loads = [60, 80, 100, 110, 122.5];

  await button(page, 'Exercise').click();
  await button(page, /^Back squat/).click();
  await type('Load', loads[0]);
  await field(page, 'Reps').click();
  await type('Reps', 5);
  for (const set of [2, 3, 4, 5]) {
    await button(page, 'Add set').click();
    await type(`Load, set ${set}`, loads[set - 1]);
  }
  await button(page, 'Save').click();

  expect(await page.evaluate('window.taps')).toBe(8);
  await text(page, '5 sets · top 122.5 kg × 5').waitFor();
  await expectSaved(
    uid,
    { which: (log) => !log.title },
    loads.map((loadKg) => ({ loadKg, reps: 5 })),
  );
});

test('a twelve-item session fits 2,048 points, and an added exercise is scrolled to and is recent', async (t) => {
  const { page } = await openAppFor(t, { changes: gymDayAthlete() });
  await button(page, 'Start/Log').click();
  await button(page, /^Cool-down/).waitFor();
  const length = await field(page, 'Debrief note').evaluate(
    (note) => note.parentElement.closest('[tabindex="0"]').scrollHeight,
  );
  expect(length).toBeLessThanOrEqual(2048);
  await isGone(page.getByText('Training only'));

  await button(page, 'Exercise').click();
  await field(page, 'Search exercises').fill('bike');
  await button(page, /^Bike/).first().click();
  const added = page.getByRole('group', { name: '13 Bike' });
  await eventually(async () => {
    const [box, save] = await inTurn([added, button(page, 'Save')], (each) => each.boundingBox());
    expect(box.y).toBeGreaterThan(0);
    expect(box.y + box.height).toBeLessThan(save.y);
  });
  await added.getByLabel('Time').fill('45');
  await added.getByText('45 min').waitFor();
  await button(page, 'Exercise').click();
  await eventually(async () =>
    expect(await page.getByRole('dialog').innerText()).toMatch(/recent\W+Bike/i),
  );
});

test('sets are ticked off, survive a restart, and Save asks about the rest', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: gymDayAthlete() });
  await button(page, 'Start/Log').click();
  await button(page, 'Options for set 2, 70 × 5 last time').waitFor();
  await field(page, 'Load, set 2').first().fill('85');
  for (const set of [1, 2, 3]) await choice(page, `Done, set ${set}`).first().click();
  await field(page, 'Rounds done').fill('1');
  await field(page, 'Extra reps').fill('14');
  await button(page, 'Back').click();
  await button(page, 'Log unplanned').waitFor();
  await page.reload();
  await button(page, /^(Start\/Log|Continue)/)
    .first()
    .click();

  await button(page, 'Save').click();
  await button(page, 'Save ticked sets only').click();
  await expectSaved(uid, { which: (log) => log.plannedSessionId }, [
    ...[82.5, 85, 85].map((loadKg) => ({ loadKg })),
    ...[8, 2].flatMap((reps) => [{ calories: 12 }, { reps }]),
  ]);
});

test('a plan takes differing sets and another kind of group', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: gymDayAthlete() });
  await tab(page, 'Plan').click();
  await button(page, /^Week 1 of/i)
    .first()
    .click();
  await text(page, 'Squats and sleds').click();
  await button(page, /^Back squat, /).click();
  await button(page, 'Vary by set').first().click();
  await field(page, 'Load, set 3').fill('90');
  await button(page, /^3 rounds/i).click();
  await choice(page, 'For time').click();
  await field(page, 'Time cap').fill('30');
  await button(page, 'Save').click();

  await eventually(async () => {
    const [{ items, groups }] = await readServer(uid, 'plannedSessions');
    expect(items[1].each).toEqual([{}, {}, { loadKg: 90 }, { loadKg: 90 }]);
    expect(groups[0]).toMatchObject({ kind: 'forTime', rounds: 3, capSec: 1800 });
  });
});

test('a class is logged with a title and minutes, and sleep is asked once that day', async (t) => {
  const { page } = await openAppFor(t, { changes: onboardedAthlete() });
  await button(page, 'Log unplanned').click();
  await field(page, 'Title').fill('Saturday class');
  await field(page, 'Minutes').fill('1:15');
  await field(page, 'Sleep hours').fill('7:20');
  await button(page, 'Save').click();
  await button(page, /^Saturday class.*1 h 15 min.*Slept 7 h 20/).waitFor();

  await button(page, 'Log unplanned').click();
  await text(page, '7 h 20, from your other log that day').waitFor();
  await isGone(field(page, 'Sleep hours'));
});
