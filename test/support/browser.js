// The app in Chromium for the length of one test.
import { expect } from 'expect';
import { card, field, openApp } from '../../dev/browser.js';
import { eventually } from '../../dev/waiting.js';

/** Any page error, console error or warning fails the test. */
export async function openAppFor(t, options) {
  const app = await openApp({ steady: true, ...options });
  t.after(async () => {
    await app.close();
    expect(app.problems).toEqual([]);
  });
  return app;
}

/** Waits until the card of this name holds these words. */
export const shows = (page, name, words) =>
  eventually(async () => expect(await card(page, name).textContent()).toMatch(words));

/** Waits until the field with this label holds this value. */
export const holds = (page, label, value) =>
  eventually(async () => expect(await field(page, label).inputValue()).toBe(value));

/** Waits until there is no such element. Wait for its screen first, or there is none yet. */
export const isGone = (locator) => locator.first().waitFor({ state: 'detached' });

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

const DOUBLE_TAP_MS = 120;

/**
 * Taps a button twice on one spot, and fails if the second tap lands on another control. It runs
 * inside the page, so that a busy computer cannot stretch the gap between the taps.
 */
export async function doubleTap(locator) {
  await locator.click({ trial: true });
  const pressedNext = await locator.evaluate(async (first, gapMs) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    function tap() {
      const target = document.elementFromPoint(at.clientX, at.clientY);
      for (const type of ['mousedown', 'mouseup', 'click'])
        target.dispatchEvent(new MouseEvent(type, at));
      return target.closest('button, input, textarea, a, [role=tab], [role=radio]');
    }
    tap();
    await new Promise((resolve) => setTimeout(resolve, gapMs));
    const second = tap();
    return second === first ? undefined : second?.outerHTML;
  }, DOUBLE_TAP_MS);
  expect(pressedNext).toBeUndefined();
}

/** Two steps at once on a page can each start its locator handler, and one then waits for ever. */
export async function inTurn(list, step) {
  const results = [];
  for (const each of list) results.push(await step(each));
  return results;
}
