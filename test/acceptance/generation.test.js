import { test } from 'node:test';
import { expect } from 'expect';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, text } from '../../dev/browser.js';
import { watchModel } from '../../dev/model/faults.js';
import { readServer } from '../../dev/seed.js';
import { askForBlock } from '../../dev/tour/askForBlock.js';
import { outlineBlock } from '../../src/domain/plan/outline.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { doubleTap, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

const cards = (page) =>
  page.getByRole('group', { name: 'Sessions', exact: true }).getByRole('button');

const serverHas = (uid, { genStatus, sessions }) =>
  eventually(async () => {
    expect(await readServer(uid, 'blocks')).toMatchObject([{ genStatus }]);
    expect(await readServer(uid, 'plannedSessions')).toHaveLength(sessions);
  });

/** Notes every number of cards the page ever holds, however briefly. */
const countCards = (page) =>
  page.evaluateHandle(() => {
    const counts = new Set();
    const count = () =>
      counts.add(document.querySelectorAll('[aria-label=Sessions] [role=button]').length);
    new MutationObserver(count).observe(document.body, { childList: true, subtree: true });
    return counts;
  });

test('acceptance 4: a 2-week block at 4 a week arrives card by card and ends complete with 8 sessions', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: onboardedAthlete({ aiConsentAt: 1 }) });
  await askForBlock(page, { weeks: 2, sessionsPerWeek: 4 });
  const counts = await countCards(page);
  await button(page, 'Generate').click();

  await button(page, 'Add session').waitFor();
  expect(await counts.evaluate((seen) => [...seen].sort())).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
  await serverHas(uid, { genStatus: 'complete', sessions: 8 });
});

test('acceptance 5: stopping after 3 cards keeps those 3 sessions, and the status is partial', async (t) => {
  const { page, uid } = await openAppFor(t, { changes: onboardedAthlete({ aiConsentAt: 1 }) });
  const startDate = toDay(Date.now());
  const { slots } = outlineBlock({
    startDate,
    endDate: addDays(startDate, 13),
    sessionsPerWeek: 4,
    division: 'openMen',
  });
  const model = watchModel({ fault: 'stall', from: slots[3].date, pace: 20_000 });
  await askForBlock(page, { weeks: 2, sessionsPerWeek: 4, note: model.tag });
  await button(page, 'Generate').click();

  await text(page, '3 of 8 sessions').waitFor();
  await button(page, 'Stop').click();
  await model.lift();
  await text(page, 'Stopped').waitFor();
  await serverHas(uid, { genStatus: 'partial', sessions: 3 });
  await eventually(async () => expect(await cards(page).count()).toBe(3));

  await button(page, 'View block').click();
  await text(page, 'Partial: 5 sessions still to write').waitFor();
  await button(page, 'Retry remaining').click();
  await serverHas(uid, { genStatus: 'complete', sessions: 8 });
});

test('a double tap on Generate does not press Stop, nor one on Stop Retry remaining', async (t) => {
  const { page } = await openAppFor(t, { changes: onboardedAthlete({ aiConsentAt: 1 }) });
  const model = watchModel({ fault: 'stall' });
  await askForBlock(page, { weeks: 1, sessionsPerWeek: 2, note: model.tag });
  await doubleTap(button(page, 'Generate'));
  await doubleTap(button(page, 'Stop'));
  await model.lift();
  await text(page, 'Nothing written yet').waitFor();
  expect(await button(page, 'Retry remaining').isEnabled()).toBe(true);
});
