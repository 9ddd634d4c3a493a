// The Sync screen.
import { remove } from '../../src/domain/records/changes.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { button, text } from '../browser.js';
import { aBlock, aLog, aReplacedEdit, anItem } from '../device/records.js';

const DAY_MS = 86_400_000;

const rowLog = (durationSec, debrief) =>
  aLog('row', { title: 'Row test', date: '2027-01-05', items: [anItem({ durationSec })], debrief });

const withReplacedEdits = () => [
  ...onboardedAthlete(),
  rowLog(245, { rpe: 8, note: 'Even splits.' }),
  aBlock('spring', { name: 'Spring build to the championship weekend in Manchester' }),
  aReplacedEdit(rowLog(241, { rpe: 8, note: 'Went out too fast, and the legs went at 700 m.' })),
  aReplacedEdit(remove('blocks', { id: 'spring' }), { at: Date.now() - 12 * DAY_MS }),
];

async function openSync(page) {
  await button(page, 'Settings').click();
  await button(page, /^Sync/).click();
}

export default [
  {
    open: () => ({ changes: withReplacedEdits() }),
    async tour({ page, shot }) {
      await openSync(page);
      await text(page, 'Replaced edits').waitFor();
      await shot('replaced');
      await button(page, /^Row test/).click();
      await button(page, 'Restore').waitFor();
      await shot('compare');

      await page.context().setOffline(true);
      await button(page, 'Restore').click();
      await text(page, 'Waiting for a connection').waitFor();
      await shot('offline');

      await page.route(/documents:commit/, (route) =>
        route.continue({ postData: route.request().postData().replace('"form"', '"other"') }),
      );
      await page.context().setOffline(false);
      await text(page, 'The server refused it').waitFor();
      await text(page, '1 change could not sync').waitFor();
      await shot('refused');

      await page.unrouteAll();
      await button(page, /left to restore/).click();
      await button(page, 'Delete again').waitFor();
      await shot('compare-deletion');
      await button(page, 'Keep current').click();
      await button(page, 'Retry').click();
      await text(page, 'Nothing is waiting').waitFor();
      await shot('empty');
    },
  },
];
