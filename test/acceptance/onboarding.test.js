import { test } from 'node:test';
import { expect } from 'expect';
import { effort, effortLog } from '../../dev/athletes/efforts.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { resultPage } from '../../dev/athletes/raceResult.js';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer, signInAs } from '../../dev/seed.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { holds, openAppFor, shows, storedIn } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('acceptance 1: a new account sets a goal of 1:25:00, and Today shows it as the target', async (t) => {
  const { page, login } = await openAppFor(t);
  await holds(page, 'Display name', 'Sam');
  await choice(page, /^Men Open/).click();
  await button(page, 'Continue').click();
  await choice(page, "I haven't timed it").click();
  await button(page, 'Continue').click();
  await field(page, 'Goal race time').pressSequentially('12500');
  await holds(page, 'Goal race time', '1:25:00');
  await text(page, 'Your splits for 1:25:00').waitFor();
  await shows(page, 'Splits', /1 km run × 8\s*5:10.*Wall balls\s*6:46/);
  await button(page, 'Save and start').click();

  expect(await tab(page, 'Today').getAttribute('aria-selected')).toBe('true');
  await shows(page, 'Scoreboard', 'Target 1:25:00');
  const { uid } = await signInAs(login);
  await eventually(async () =>
    expect(await readServer(uid, 'targets')).toContainEqual(
      expect.objectContaining({ metric: 'raceTotal', targetSec: 5100 }),
    ),
  );
});

test('a first-timer who knows only a 5 km time reaches Today with a sensible goal in 12 taps', async (t) => {
  const { page, login } = await openAppFor(t);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await choice(page, /^Men Open/).click();
  await button(page, 'Continue').click();
  await field(page, '1 km run').click();
  await page.keyboard.type('2930');
  await button(page, 'It was 5 km').click();
  await text(page, '5:54/km · easy runs at about').waitFor();
  await choice(page, 'Not yet').click();
  await choice(page, 'Some').click();
  await button(page, 'Continue').click();
  await choice(page, /^Realistic/).click();
  await button(page, 'Save and start').click();

  await shows(page, 'Scoreboard', /Projected finish1 h (49|50)\d min behind.*Target 1:44:00/);
  expect(await page.evaluate('taps')).toBeLessThanOrEqual(12);
  const { uid } = await signInAs(login);
  await eventually(async () => {
    const run = (await readServer(uid, 'targets')).find(({ metric }) => metric === 'run1k');
    expect(run).toMatchObject({ otherBaseline: { sec: 1770, distanceM: 5000 } });
  });
});

test('a pasted result survives a restart and Back, and reaches the board', async (t) => {
  const { page } = await openAppFor(t, { permissions: ['clipboard-read', 'clipboard-write'] });
  await choice(page, /^Men Open/).click();
  await button(page, 'Continue').click();
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), resultPage());
  await button(page, /^Paste a race result/).click();
  await button(page, 'Paste from clipboard').click();
  await shows(page, 'Times read', /1:31:40.*Wall balls\s*8:05/);
  await button(page, 'Use these times').click();
  await button(page, 'Continue').click();
  await field(page, 'Goal race time').pressSequentially('1h25');

  await page.reload();
  await text(page, 'From your 1:31:40 race').waitFor();
  await button(page, 'Back').click();
  await holds(page, 'Run split', '5:28');
  await button(page, 'Continue').click();
  await button(page, 'Save and start').click();

  await tab(page, 'Progress').click();
  await button(page, 'Race baseline 1:31:40 latest 1:31:40 target 1:25:00 gap +6:40').waitFor();
  await button(page, '1 km run baseline 5:28 latest 5:28 target 5:10 gap +0:18').waitFor();
  await shows(page, 'Projected finish', /Estimate\s*1:31:40/);
  await shows(page, 'Where the time is', /6:40 in all.*Runs × 8\+2:24Wall balls\+1:19/);
  expect(await storedIn(page)).not.toContain('Okafor');
});

test('tapping the trend chart reads out the point nearest by date', async (t) => {
  const logs = [
    [40, 262],
    [30, 255],
    [0, 245],
  ].map(([daysAgo, sec]) =>
    put('loggedSessions', effortLog(addDays(toDay(Date.now()), -daysAgo), [effort('row', sec)])),
  );
  const { page } = await openAppFor(t, { changes: [...onboardedAthlete(), ...logs] });
  await tab(page, 'Progress').click();
  const chart = page.getByRole('img', { name: /^Row chart: 3 times/ });
  await chart.locator('circle').first().waitFor();
  await shows(page, 'Trend', '4:05 · Today');
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: width * 0.33, y: 60 } });
  await shows(page, 'Trend', '4:15 · ');
});
