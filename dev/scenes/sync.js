// The Sync screen, Recently deleted, and records that cannot be read.
import { remove } from '../../src/domain/records/changes.js';
import { FORMAT } from '../../src/domain/records/format.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { button, tab, text } from '../browser.js';
import { realNow } from '../clock.js';
import { aBlock, aLog, aReplacedEdit, aSession, aTrashedCopy, anItem } from '../device/records.js';
import { admin, seedAthlete } from '../seed.js';

const DAY_MS = 86_400_000;

const rowLog = (durationSec, debrief) =>
  aLog('row', { title: 'Row test', date: '2027-01-05', items: [anItem({ durationSec })], debrief });

const withReplacedEdits = () => [
  ...onboardedAthlete(),
  rowLog(245, { rpe: 8, note: 'Even splits.' }),
  aBlock('spring', { name: 'Spring build to the championship weekend in Manchester' }),
  aReplacedEdit(rowLog(241, { rpe: 8, note: 'Went out too fast, and the legs went at 700 m.' }), {
    at: realNow(),
  }),
  aReplacedEdit(remove('blocks', { id: 'spring' }), { at: realNow() - 12 * DAY_MS }),
];

const deletedBy = (userId) => {
  const ago = (days, more) => ({ userId, at: realNow() - days * DAY_MS, ...more });
  return [
    aTrashedCopy(rowLog(245, { rpe: 8, note: 'Even splits.' }), ago(0)),
    aTrashedCopy(aSession('tempo', { title: 'Tempo row' }), ago(28)),
    aTrashedCopy(aBlock('spring', { name: 'Spring race build' }), ago(12)),
    ...['one', 'two'].map((id) => aTrashedCopy(aSession(id), ago(12, { withBlock: true }))),
  ];
};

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
      await button(page, /^Spring build/).click();
      await button(page, 'Delete again').waitFor();
      await shot('compare-deletion');
      await button(page, 'Keep current').click();
      await button(page, /^Spring build/).waitFor({ state: 'detached' });
      await button(page, /^Row test.*left to restore/).click();
      await button(page, 'Keep current').click();
      await button(page, 'Retry').click();
      await text(page, 'Nothing is waiting').waitFor();
      await shot('empty');

      await button(page, 'Back').click();
      await button(page, /^Error report/).scrollIntoViewIfNeeded();
      await shot('your-data');
      await button(page, /^Error report/).click();
      await button(page, 'Share error report').waitFor();
      await shot('error-report');
    },
  },
  {
    open: () => ({ changes: onboardedAthlete() }),
    async tour({ page, shot, login, uid }) {
      await seedAthlete({ login, changes: deletedBy(uid) });
      await button(page, 'Settings').click();
      await button(page, /^Recently deleted.*3 can be restored/).click();
      await button(page, 'Delete all now').waitFor();
      await shot('deleted');
      await button(page, /^Row test/).click();
      await button(page, 'Delete now').waitFor();
      await shot('deleted-log');
      await button(page, 'Delete now').click();
      await button(page, 'Delete for good').waitFor();
      await shot('delete-for-good');
      await button(page, 'Delete for good').click();

      await button(page, /^Tempo row/).click();
      await text(page, 'comes back with it').waitFor();
      await shot('deleted-session');
      await button(page, 'Restore').click();
      await text(page, 'Nothing deleted lately').waitFor();
      await shot('deleted-none');
    },
  },
  {
    open: () => ({ changes: [...onboardedAthlete(), rowLog(245), aLog('newer')] }),
    async tour({ page, shot, login, uid }) {
      await seedAthlete({
        login,
        changes: [aReplacedEdit(rowLog(241), { userId: uid, at: realNow() })],
      });
      await tab(page, 'Plan').click();
      await tab(page, 'Today').click();
      await button(page, 'Review').waitFor();
      await shot('replaced-notice');

      const spoil = (path, fields) =>
        admin.firestore
          .doc(`users/${uid}/${path}`)
          .update({ ...fields, syncedAt: new Date(realNow()) });
      await spoil('loggedSessions/newer', { format: FORMAT + 1 });
      await spoil('loggedSessions/row', { items: 'none' });
      await openSync(page);
      await button(page, /^Row test/).click();
      await button(page, 'Restore').click();
      await text(page, 'saved by a later version').waitFor();
      await shot('unread');
      await button(page, /copy of it is damaged/).click();
      await button(page, 'Replace it').waitFor();
      await shot('damaged');
      await button(page, 'Replace it').click();

      await spoil('profile/me', { format: FORMAT + 1, division: 'relay' });
      await button(page, 'Back').click();
      await button(page, /^Sign out/).click();
      await button(page, 'Continue with Google').click();
      await text(page, 'Update Sledline').waitFor();
      await shot('update-needed');
    },
  },
];
