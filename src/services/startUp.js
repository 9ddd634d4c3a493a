// The order of a start: the first screen is painted, and then the rest of the code is loaded.
import { nextPaint } from '../utils/nextPaint.js';

const RETRY_MS = 3000;
// Sync must not wait for ever on a screen that is hidden, or that failed to draw.
const LONGEST_PAINT_MS = 5000;

/** `firstScreen` resolves after the paint that the first `loadAfterPaint` waits for. */
export function createStartUp({ errors }) {
  let onPainted;
  const firstScreen = new Promise((resolve) => (onPainted = resolve));
  setTimeout(onPainted, LONGEST_PAINT_MS);

  /** A browser fetches the code, and may have lost its connection since it fetched the page. */
  const loadCode = (load) =>
    load().catch(async (error) => {
      errors.report('load', error);
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      return loadCode(load);
    });

  async function loadAfterPaint(load) {
    nextPaint().then(onPainted);
    await firstScreen;
    return loadCode(load);
  }

  return { firstScreen, loadCode, loadAfterPaint };
}
