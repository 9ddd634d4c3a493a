import { test } from 'node:test';
import { expect } from 'expect';
import { button, field, tab, text } from '../../dev/browser.js';
import { readServer, signInAs } from '../../dev/seed.js';
import { askForBlock } from '../../dev/tour/askForBlock.js';
import { onboard } from '../../dev/tour/onboard.js';
import { toDay, weekdayOf } from '../../src/utils/days.js';
import { doubleTap, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('the main job: sign in, set a goal, generate a block and find today’s session on Today', async (t) => {
  const { page, login } = await openAppFor(t);
  await onboard(page);
  await text(page, 'No session planned today').waitFor();

  await askForBlock(page, { weeks: 2, sessionsPerWeek: 4, note: 'More sled work, please' });
  await button(page, 'Generate').click();
  await button(page, 'Allow').click();
  await button(page, 'Add session').waitFor();

  const { uid } = await signInAs(login);
  const sessions = await eventually(async () => {
    const saved = await readServer(uid, 'plannedSessions');
    expect(saved).toHaveLength(8);
    return saved;
  });
  const { title } = sessions.find(({ date }) => date === toDay(Date.now()));
  await text(page, title).waitFor();

  await button(page, 'Back').click();
  await tab(page, 'Today').click();
  await button(page, /^Start\/Log/).waitFor();
  await text(page, title).waitFor();
});

test('a new athlete builds a plan offline, and logs a weekly class in two taps', async (t) => {
  const { page, login } = await openAppFor(t);
  await onboard(page);
  await button(page, 'Build my plan').click();
  await text(page, 'Sessions per week').waitFor();
  await page.context().setOffline(true);
  await button(page, /^Classes, trips and races/).click();
  await button(page, 'Add weekly class').click();
  await field(page, 'Class name').fill('Circuits');
  await field(page, 'Every').selectOption(String(weekdayOf(toDay(Date.now()))));
  await doubleTap(button(page, 'Build my plan'));
  await button(page, 'Add session').waitFor();
  await button(page, 'Back').click();
  await button(page, /^Start\/Log/).click();
  await button(page, /^Save/).click();

  await page.context().setOffline(false);
  const { uid } = await signInAs(login);
  await eventually(async () => {
    expect(await readServer(uid, 'loggedSessions')).toMatchObject([
      { title: 'Circuits', minutes: 60, plannedSessionId: expect.any(String) },
    ]);
    expect(await readServer(uid, 'profile')).toMatchObject([
      { aiConsentAt: null, planPrefs: { fixedSessions: [{ title: 'Circuits' }] } },
    ]);
  });
});
