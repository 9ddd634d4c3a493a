// Sign-in and Settings.
import { sampleAthlete } from '../athletes/sample.js';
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
    open: () => ({ changes: sampleAthlete() }),
    async tour({ page, shot }) {
      await button(page, 'Settings').click();
      await text(page, 'requests used').waitFor();
      await shot('settings');
      await button(page, 'Delete my account and data').click();
      await field(page, 'Type DELETE to confirm').fill('DELETE');
      await shot('delete');
      await button(page, 'Cancel').click();

      await page.context().setOffline(true);
      await page.getByRole('switch').click();
      await button(page, 'Allow').click();
      await button(page, /^Sign out/).click();
      await button(page, 'Sign out anyway').waitFor();
      await shot('sign-out-unsynced');
    },
  },
];
