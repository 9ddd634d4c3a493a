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

/** Every key and value that the browser keeps for the app, Firebase Auth's too, as one text. */
export const storedIn = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('sledline'));
    const values = database.transaction('values').objectStore('values');
    const kept = await Promise.all([values.getAllKeys(), values.getAll()].map(result));
    database.close();
    return JSON.stringify([localStorage, kept]);
  });
