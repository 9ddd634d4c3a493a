// A start in which the rest of the app's code is slow to come.
import { test } from 'node:test';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { button, field, tab, text } from '../../dev/browser.js';
import { openAppFor } from '../support/browser.js';

test('Today shows without the other screens’ code, and a tab opens once that arrives', async (t) => {
  const { page } = await openAppFor(t, { changes: onboardedAthlete(), steady: false });
  await text(page, 'Projected finish').waitFor();

  const laterCode = /laterCode|Firebase/;
  await page.route(laterCode, (route) => route.abort());
  await Promise.all([page.waitForRequest(/laterCode/), page.reload()]);
  await button(page, 'Log unplanned').waitFor();
  await text(page, 'Adding up your training').waitFor();
  await tab(page, 'Library').click();

  await page.unroute(laterCode);
  await field(page, 'Search exercises').waitFor();
  await tab(page, 'Today').click();
  await text(page, 'Projected finish').waitFor();
});
