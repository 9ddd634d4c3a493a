// The app in Chromium for the length of one test.
import { expect } from 'expect';
import { openApp } from '../../dev/browser.js';

/** Any page error, console error or warning fails the test. */
export async function openAppFor(t, options) {
  const app = await openApp(options);
  t.after(async () => {
    await app.close();
    expect(app.problems).toEqual([]);
  });
  return app;
}
