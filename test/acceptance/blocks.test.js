// Planning by hand, in the browser.
import { test } from 'node:test';
import { expect } from 'expect';
import countBy from 'lodash/countBy.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { pastedPlan } from '../../dev/athletes/pastedPlan.js';
import { plannedBlock, SEVEN_DAYS } from '../../dev/athletes/plannedBlock.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { weekNumberOf } from '../../src/domain/calendar/weeks.js';
import { addDays, formatDay, mondayOf, toDay } from '../../src/utils/days.js';
import { doubleTap, holds, isGone, openAppFor, storedIn } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const today = toDay(Date.now());
const nextMonday = addDays(mondayOf(today), 7);
const dayName = (offset) => formatDay(addDays(nextMonday, offset));

const openAthlete = (t, { changes = [], ...options } = {}) =>
  openAppFor(t, { changes: [...onboardedAthlete(), ...changes], ...options });

async function openBlock(page) {
  await tab(page, 'Plan').click();
  await button(page, /Winter base/).click();
}

async function startBlock(page) {
  await tab(page, 'Plan').click();
  await button(page, 'New block').click();
  await field(page, 'Name').click();
  await field(page, 'Name').fill('Winter base');
}

/** Starts counting, and gives the check that there were some taps and no more than `most`. */
async function countTaps(t, page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    globalThis.addEventListener('pointerdown', () => (globalThis.taps += 1), { capture: true });
  });
  return async (most) => {
    const taps = await page.evaluate(() => globalThis.taps);
    t.diagnostic(`${taps} taps`);
    expect(taps).toBeGreaterThan(0);
    expect(taps).toBeLessThanOrEqual(most);
  };
}

const synced = (uid, kind, count) =>
  eventually(async () => {
    const records = await readServer(uid, kind);
    expect(records).toHaveLength(count);
    return records;
  });

test('acceptance 2: an end date before the start date blocks saving, with an inline error', async (t) => {
  const { page, uid } = await openAthlete(t, { timezoneId: 'America/Los_Angeles' });
  await startBlock(page);
  await field(page, 'Start date').fill('2027-01-11');
  await field(page, 'End date').fill('2027-01-10');
  await button(page, 'Create block').click();

  expect(await page.getByRole('alert').innerText()).toBe(
    'The end date must be on or after the start date',
  );
  await button(page, 'Back').click();
  await text(page, 'Create your first block').waitFor();

  await button(page, 'New block').click();
  await field(page, 'End date').fill('2027-04-03');
  await button(page, 'Create block').click();
  await text(page, '11 Jan – 3 Apr').waitFor();
  expect(await synced(uid, 'blocks', 1)).toMatchObject([
    { name: 'Winter base', startDate: '2027-01-11', endDate: '2027-04-03', source: 'manual' },
  ]);
});

test('acceptance 3: a session with wall balls shows on its date in Block Detail and on Today', async (t) => {
  const { page, uid } = await openAthlete(t);
  await startBlock(page);
  await choice(page, /^Manual/).click();
  await button(page, 'Create block').click();
  await button(page, 'Add session').click();
  await button(page, 'Blank session').click();

  await field(page, 'Title').fill('The hundred');
  await field(page, 'Type').selectOption('Stations');
  await button(page, 'Exercise').click();
  await field(page, 'Search exercises').fill('wall-ball');
  await button(page, /^Wall balls/).click();
  await field(page, 'Reps').fill('100');
  await button(page, 'Race load 6 kg').click();
  await button(page, 'Save').click();

  await button(page, new RegExp(`^${formatDay(today, 'EEE d')} The hundred Today`)).waitFor();
  await button(page, 'Back').click();
  await tab(page, 'Today').click();
  await text(page, 'The hundred').waitFor();
  await text(page, '100 reps · 6 kg').waitFor();
  expect(await synced(uid, 'plannedSessions', 1)).toMatchObject([
    { date: today, type: 'stations', items: [{ exerciseId: 'wallBall', reps: 100, loadKg: 6 }] },
  ]);
});

test('a 12-week, five-day block takes 60 taps or fewer, all of them offline', async (t) => {
  const { page, uid } = await openAthlete(t);
  await page.context().setOffline(true);
  const expectTaps = await countTaps(t, page);

  await startBlock(page);
  await text(page, 'Generating needs a connection').waitFor();
  await field(page, 'Start date').fill(nextMonday);
  await choice(page, '12 weeks').click();
  await button(page, 'Create block').click();
  for (const [offset, kind, title] of [
    [0, 'Run', 'Threshold run'],
    [1, 'Strength', 'Full-body strength'],
    [3, 'Compromised run', 'Run and wall balls'],
    [5, 'Stations', 'All eight stations'],
    [6, 'Run', 'Long easy run'],
  ]) {
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await button(page, 'Add session').click();
    await choice(page, `${dayName(offset)}, free`).click();
    await choice(page, kind).click();
    await button(page, `Add ${title}`).click();
  }
  await button(page, 'Repeat week 1').click();
  await choice(page, 'Build up').click();
  await button(page, 'Add 55 sessions').click();
  await text(page, '0 of 60 sessions logged').waitFor();

  await expectTaps(60);

  expect(await readServer(uid, 'blocks')).toEqual([]);
  await page.context().setOffline(false);
  const sessions = await synced(uid, 'plannedSessions', 60);
  const perWeek = countBy(sessions, ({ date }) => weekNumberOf({ startDate: nextMonday }, date));
  expect(Object.values(perWeek)).toEqual(Array(12).fill(5));
});

test('a pasted 12-week plan is a saved block in six taps, offline, and shows on the calendar', async (t) => {
  const raceDate = addDays(nextMonday, 83);
  const { page, uid } = await openAppFor(t, {
    changes: onboardedAthlete({ raceDate }),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.evaluate((plan) => navigator.clipboard.writeText(plan), pastedPlan(12));
  await page.context().setOffline(true);
  const expectTaps = await countTaps(t, page);

  await tab(page, 'Plan').click();
  await button(page, 'Paste a plan').click();
  await button(page, 'Paste from clipboard').click();
  await button(page, 'Save block').click();
  await text(page, '0 of 48 sessions logged').waitFor();
  await expectTaps(6);

  await button(page, 'Undo').click();
  await text(page, 'This block was deleted').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Paste a plan').click();
  await doubleTap(button(page, 'Save block'));
  await text(page, '0 of 48 sessions logged').waitFor();
  await button(page, 'Back').click();
  await choice(page, 'Calendar').click();

  await page.context().setOffline(false);
  await synced(uid, 'plannedSessions', 48);
  expect(await synced(uid, 'blocks', 1)).toMatchObject([
    { name: 'Club plan', startDate: nextMonday, endDate: raceDate },
  ]);

  await eventually(async () => expect(await storedIn(page)).toContain('planView'));
  await page.reload();
  await tab(page, 'Plan').click();
  await button(page, 'Next month').click();
  await choice(page, /, Run and wall balls$/)
    .first()
    .click();
  await button(page, /^Thu \d+ Run and wall balls/).click();
  await holds(page, 'Title', 'Run and wall balls');
});

test('an unsaved session survives Back and a reload, with its own date', async (t) => {
  const { changes } = plannedBlock({ startDate: nextMonday, weeks: 4, week: [] });
  const { page, uid } = await openAthlete(t, { changes });
  async function continueDraft() {
    await button(page, 'Add session').click();
    await button(page, /^Continue your draft/).click();
    await text(page, 'Your unsaved draft is back').waitFor();
    await holds(page, 'Title', 'Engine room');
    await holds(page, 'Rounds', '4');
    await holds(page, 'Quick add', '2x500m row');
  }

  await openBlock(page);
  await button(page, 'Add session').click();
  await choice(page, `${dayName(3)}, free`).click();
  await button(page, 'Blank session').click();
  await field(page, 'Title').fill('Engine room');
  await field(page, 'Quick add').fill('4 rounds 800m run + 25 wall balls');
  await button(page, 'Add').click();
  await field(page, 'Quick add').fill('2x500m row');
  await button(page, 'Back').click();
  await continueDraft();

  await page.reload();
  await openBlock(page);
  await continueDraft();
  await button(page, 'Save').click();
  const [saved] = await synced(uid, 'plannedSessions', 1);
  expect(saved.date).toBe(addDays(nextMonday, 3));
  expect(saved.items.map((item) => item.exerciseId)).toEqual(['run', 'wallBall', 'row']);

  await button(page, 'Add session').click();
  await button(page, 'Blank session').waitFor();
  await isGone(button(page, /^Continue your draft/));
});

test('a 182-session block opens on this week, draws only the rows near it, and jumps by its strip', async (t) => {
  const { changes } = plannedBlock({
    startDate: addDays(mondayOf(today), -91),
    weeks: 26,
    week: SEVEN_DAYS,
  });
  const { page } = await openAthlete(t, { changes });
  const list = page.getByRole('region', { name: 'Weeks' });
  const strip = page.getByRole('slider', { name: 'Jump to a week' });
  const expectAtTop = (weekNumber) =>
    eventually(async () => {
      const heading = list.getByRole('heading', { name: `Week ${weekNumber}`, exact: true });
      const fromTop = (await heading.boundingBox()).y - (await list.boundingBox()).y;
      expect(Math.abs(fromTop)).toBeLessThan(20);
      expect(await strip.getAttribute('aria-valuenow')).toBe(String(weekNumber));
      expect(await button(page, /^Options for/).count()).toBeLessThan(60);
    });

  await tab(page, 'Plan').click();
  await button(page, /0 of 182 sessions logged/).click();
  await expectAtTop(14);

  const { width } = await strip.boundingBox();
  await strip.click({ position: { x: width - 3, y: 20 } });
  await expectAtTop(26);

  await list.hover();
  await page.mouse.wheel(0, -20_000);
  await expectAtTop(1);
});
