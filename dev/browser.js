// Opens the running app in Chromium as a fresh athlete, and finds things as that athlete would.
import { launchChromium } from './chromium.js';
import { realNow, shiftClock } from './clock.js';
import { APP_URL } from './ports.js';
import { newLogin, seedAthlete } from './seed.js';
import { holdStepsWhileWorking, PATIENCE_MS, patient } from './waiting.js';

const PHONE = { width: 390, height: 844 };
// Printed by React Navigation's own views, in development builds only.
const LIBRARY_NOTICE = /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated/;
// The browser's own line for a request that failed or was refused.
const NETWORK_NOTICE = /^Failed to load resource/;

// The open sheet when there is one, else the whole page.
const top = (page) => page.locator('body:not(:has([role=dialog])), [role=dialog]').last();
const byRole = (role) => (page, name) => patient(top(page).getByRole(role, { name, exact: true }));

export const button = byRole('button');
export const tab = byRole('tab');
export const choice = (page, name) =>
  patient(byRole('radio')(page, name).or(byRole('checkbox')(page, name)));

const onScreen = (page, locator) => locator.and(page.locator(':visible:not([aria-hidden=true] *)'));
export const field = (page, label) =>
  patient(
    onScreen(page, top(page).getByLabel(label, { exact: true })).and(
      page.locator('input, textarea, select'),
    ),
  );
export const text = (page, words) => onScreen(page, page.getByText(words)).first();
export const card = (page, name) => page.getByRole('group', { name, exact: true });

let browser = null;
let pagesOpen = 0;

/**
 * Seeds `changes`, signs in, and waits for Today, or for Onboarding when there are none.
 * `problems` collects page errors and console complaints. `now` sets a clock that can be moved.
 * Tests and tours are `steady`: their steps wait for the app, which shares this process's date.
 */
export async function openApp({
  changes,
  login = newLogin(),
  signIn = true,
  now,
  fontScale,
  steady,
  ...options
} = {}) {
  pagesOpen += 1;
  browser ??= launchChromium();
  const [launched, seeded] = await Promise.all([
    browser,
    changes && seedAthlete({ login, changes }),
  ]);
  const context = await launched.newContext({
    viewport: PHONE,
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  async function close() {
    await context.close();
    pagesOpen -= 1;
    if (pagesOpen > 0) return;
    browser = null;
    await launched.close();
  }

  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const words = message.text();
    const expected = LIBRARY_NOTICE.test(words) || NETWORK_NOTICE.test(words);
    if (['error', 'warning'].includes(message.type()) && !expected) problems.push(words);
  });

  try {
    // Keeps Metro from reloading the page when a file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    if (fontScale) await page.addInitScript(`window.tourFontScale = ${fontScale}`);
    if (steady) {
      await holdStepsWhileWorking(page);
      // Playwright's clock needs this too: it adds the gap between the page's date and this process's.
      await context.addInitScript(shiftClock, Date.now() - realNow());
    }
    if (now) await page.clock.install({ time: now });
    await page.goto(`${APP_URL}/?athlete=${login}`);
    if (signIn) {
      await button(page, 'Continue with Google').click();
      await (changes?.length ? tab(page, 'Today') : text(page, 'Step 1 of 3')).waitFor();
    }
  } catch (error) {
    await close();
    throw new Error([error.message, ...problems].join('\n'));
  }
  return { page, login, uid: seeded?.uid, problems, close };
}
