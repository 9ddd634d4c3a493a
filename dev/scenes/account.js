// Sign-in and Settings.
import { onboardedAthlete } from '../athletes/onboarded.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, field, text } from '../browser.js';

export default [
  {
    open: () => ({ signIn: false }),
    async tour({ page, shot }) {
      await button(page, 'Continue with Google').waitFor();
      await shot('sign-in');
      await text(page, 'How your data is used').click();
      await shot('data-use');
      await button(page, 'Back').click();

      await page.route('**/identitytoolkit.googleapis.com/**', (route) => route.abort(), {
        times: 1,
      });
      await button(page, 'Continue with Google').click();
      await button(page, 'Retry').waitFor();
      await shot('sign-in-error');

      await page.route(/documents:|openAccount/, (route) => route.abort());
      await button(page, 'Retry').click();
      await text(page, 'Your account did not open').waitFor();
      await shot('unreachable');
    },
  },
  {
    open: () => ({ changes: aiBlockAthlete() }),
    async tour({ page, shot }) {
      await button(page, 'Settings').click();
      await text(page, 'requests used').waitFor();
      await shot('settings');
      await button(page, 'Delete my account and data').click();
      await field(page, 'Type DELETE to confirm').fill('DELETE');
      await shot('delete');
      await button(page, 'Cancel').click();

      await page.context().setOffline(true);
      await page.getByRole('switch', { name: 'Share training with AI' }).click();
      await button(page, 'Allow').click();
      await button(page, /^Sign out/).click();
      await button(page, 'Sign out anyway').waitFor();
      await shot('sign-out-unsynced');
    },
  },
  {
    open: () => ({ changes: onboardedAthlete() }),
    async tour({ page, shot }) {
      await button(page, 'Settings').click();
      await page.context().setOffline(true);
      await button(page, /^Export my data/).click();
      await button(page, 'Export anyway').waitFor();
      await shot('export-partial');
      await button(page, 'Cancel').click();

      await page.context().setOffline(false);
      await page.route(/deleteAccount/, (route) => route.fulfill({ status: 503 }));
      await button(page, 'Delete my account and data').click();
      await field(page, 'Type DELETE to confirm').fill('DELETE');
      await button(page, 'Delete everything').click();
      await button(page, 'Keep my account').waitFor();
      await shot('not-deleted');
      await button(page, 'Sign out').click();
      await button(page, 'Continue with Google').waitFor();
      await text(page, 'Nothing was deleted').waitFor();
      await shot('not-deleted-signed-out');
    },
  },
];
