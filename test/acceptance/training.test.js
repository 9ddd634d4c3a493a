// The training day in the browser: Today, logging and History.
import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY } from '../../src/domain/library/library.js';
import { LEGS } from '../../src/domain/logs/raceItems.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { inTurn, isGone, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const today = toDay(Date.now());
const WALL_BALLS = newItem(BUILT_IN_LIBRARY.get('wallBall'), {
  reps: 100,
  loadKg: 6,
  durationSec: 420,
});

function planned(titlesByDay, items = [WALL_BALLS]) {
  const [startDate] = Object.keys(titlesByDay);
  const block = { id: 'b', name: 'Block', startDate, endDate: addDays(startDate, 13) };
  return [
    ...onboardedAthlete({ baselines: { wallBall: { sec: 450, kind: 'fresh' } } }),
    put('blocks', { ...block, source: 'manual', genStatus: 'none', createdAt: 1 }),
    ...Object.entries(titlesByDay).map(([date, title]) =>
      put('plannedSessions', {
        id: date,
        blockId: 'b',
        date,
        title,
        type: 'stations',
        items: numberItems(items),
      }),
    ),
  ];
}

const serverLogs = (uid, logs) =>
  eventually(async () => expect(await readServer(uid, 'loggedSessions')).toMatchObject(logs));

async function logLine(page, line) {
  await button(page, 'Log unplanned').click();
  await field(page, 'Quick add').fill(line);
  await button(page, 'Save').click();
}

async function openHistory(page) {
  await tab(page, 'Progress').click();
  await button(page, 'History').click();
}

test('acceptance 6: a planned session is prefilled, logged in two taps and linked', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: planned({ [today]: 'Wall ball test' }) });
  await button(page, 'Start/Log').click();
  const shown = await inTurn(['Reps', 'Load', 'Time'], (label) => field(page, label).inputValue());
  expect(shown).toEqual(['100', '6', '']);
  await button(page, 'Save').click();

  await text(page, 'Logged today').waitFor();
  await isGone(button(page, 'Start/Log'));
  await serverLogs(uid, [{ plannedSessionId: today, items: [{ reps: 100, durationSec: null }] }]);

  await button(page, /^Wall ball test/).click();
  await field(page, 'Time').pressSequentially('658');
  await text(page, 'New best · on your scoreboard').waitFor();
  await button(page, 'Save').click();
  await text(page, 'New best: Wall balls 6:58, 0:32 faster').waitFor();
  await serverLogs(uid, [{ plannedSessionId: today, items: [{ durationSec: 418 }] }]);
});

test('acceptance 10: a log made offline is in History, and syncs after reconnecting', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: onboardedAthlete() });
  await page.context().setOffline(true);
  await logLine(page, '5k run in 24:30');
  await text(page, 'Offline · 1 change waiting').waitFor();
  await openHistory(page);
  await text(page, '5 km · 24:30').waitFor();
  await text(page, 'Pending').waitFor();
  expect(await readServer(uid, 'loggedSessions')).toEqual([]);

  await page.context().setOffline(false);
  await text(page, 'Pending').waitFor({ state: 'detached' });
  await serverLogs(uid, [{ items: [{ distanceM: 5000, durationSec: 1470 }] }]);
});

test('History filters by exercise, and a deleted log comes back with Undo', async (t) => {
  const { page } = await openAppFor(t, { changes: onboardedAthlete() });
  await logLine(page, '5k run');
  await logLine(page, 'deadlift 3x5 120kg');
  await openHistory(page);
  await button(page, /^Filter by exercise/).click();
  await button(page, /^Deadlift/).click();
  await text(page, /^1 log$/).waitFor();

  await text(page, '3 × 5 · 120 kg').click();
  await button(page, 'Delete log').click();
  await text(page, 'No logs of Deadlift').waitFor();
  await button(page, 'Undo').click();
  await button(page, 'Clear filter').click();
  await text(page, /^2 logs$/).waitFor();
});

test('a missed session is logged on its own day, with its planned time taken in one tap', async (t) => {
  const yesterday = addDays(today, -1);
  const { page, uid } = await openAppFor(t, {
    changes: planned({ [yesterday]: 'Wall ball test' }),
  });
  await button(page, 'Skip').click();
  await button(page, 'Undo').click();
  await button(page, 'Log').click();
  await button(page, 'Use planned 7:00').click();

  await field(page, 'Date').fill(addDays(today, 1));
  await button(page, 'Save').click();
  await text(page, 'A log cannot be dated in the future').waitFor();
  await field(page, 'Date').fill(yesterday);
  await button(page, 'Save').click();
  await serverLogs(uid, [{ date: yesterday, items: [{ durationSec: 420 }] }]);
});

test('everyday: Today rolls over at midnight in New York', async (t) => {
  const { page } = await openAppFor(t, {
    changes: planned({ '2027-01-07': 'Thursday sleds', '2027-01-08': 'Friday ergs' }),
    timezoneId: 'America/New_York',
    now: '2027-01-07T20:00:00-05:00',
  });
  const due = page.getByRole('group').filter({ has: page.getByText('Start/Log') });
  const isDue = (title) =>
    eventually(async () => expect(await due.getAttribute('aria-label')).toBe(title));
  await isDue('Thursday sleds');
  await page.clock.fastForward('04:01:00');
  await choice(page, /^Today, Fri 8 Jan/).waitFor();
  await isDue('Friday ergs');
});

test('everyday: a log at 00:55 on 8 Jan in Kolkata is dated 8 Jan', async (t) => {
  const { page, uid } = await openAppFor(t, {
    changes: onboardedAthlete(),
    timezoneId: 'Asia/Kolkata',
    locale: 'de-DE',
    now: '2027-01-08T00:55:00+05:30',
  });
  await logLine(page, 'deadlift 3x5 22,5kg');
  await serverLogs(uid, [{ date: '2027-01-08', items: [{ loadKg: 22.5 }] }]);
});

test('everyday: 9 of 16 splits return after Back, and the next day after a kill, with their own date', async (t) => {
  const { page } = await openAppFor(t, { changes: onboardedAthlete(), now: Date.now() });
  const labels = LEGS.flat()
    .slice(0, 9)
    .map(({ label }) => label);
  async function openRace() {
    await button(page, 'Log unplanned').click();
    await text(page, 'Race or simulation').click();
  }
  const shown = () => inTurn(['Date', ...labels], (label) => field(page, label).inputValue());
  const typed = [today, ...labels.map(() => '4:45')];

  await openRace();
  for (const label of labels) await field(page, label).pressSequentially('445');
  await button(page, 'Back').click();
  await openRace();
  expect(await shown()).toEqual(typed);

  await page.clock.fastForward('24:00:00');
  await page.reload();
  await openRace();
  await text(page, /^Yesterday/).waitFor();
  expect(await shown()).toEqual(typed);
});

test('everyday: under 16 items, the debrief note and Save are both in view', async (t) => {
  const changes = planned({ [today]: 'Long one' }, Array(16).fill(WALL_BALLS));
  // The height that a phone has left above its keyboard.
  const { page, uid } = await openAppFor(t, { changes, viewport: { width: 390, height: 500 } });
  await button(page, 'Start/Log').click();
  await page.getByRole('slider', { name: 'Energy' }).click();
  await page.getByRole('slider', { name: 'RPE' }).press('ArrowRight');
  await button(page, 'Clear RPE').click();
  await field(page, 'Debrief note').click();
  await page.keyboard.type('Made it');

  const [note, save] = await inTurn([field(page, 'Debrief note'), button(page, 'Save')], (each) =>
    each.boundingBox(),
  );
  expect(note.y).toBeGreaterThan(0);
  expect(note.y + note.height).toBeLessThanOrEqual(save.y);
  expect(save.y + save.height).toBeLessThanOrEqual(500);
  await button(page, 'Save').click();
  await serverLogs(uid, [{ debrief: { note: 'Made it', rpe: null, energy: 3 } }]);
});
