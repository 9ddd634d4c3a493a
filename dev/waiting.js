// Makes browser steps wait for the app, as an athlete would, so that none can get ahead of it.
import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 1000 * Number(process.env.SLEDLINE_PATIENCE_SEC ?? 60);

/** Runs `attempt` until it stops throwing, and gives its result. */
export async function eventually(attempt, { mayPass = () => true } = {}) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!mayPass(error) || performance.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

const STEPS = [
  'click',
  'dblclick',
  'evaluate',
  'fill',
  'inputValue',
  'pressSequentially',
  'scrollIntoViewIfNeeded',
  'selectOption',
  'waitFor',
];
const mayPass = ({ message }) => /strict mode violation|not attached to the DOM/.test(message);

/** Playwright gives up at once on a name that fits two elements, though one may be about to go. */
export function patient(locator) {
  for (const name of STEPS) {
    const step = locator[name].bind(locator);
    locator[name] = (...given) => eventually(() => step(...given), { mayPass });
  }
  return locator;
}

// Runs inside the page, before a test's clock can replace its timers.
function markWork() {
  const { requestAnimationFrame, setTimeout } = window;
  let open = 0;
  const count = (by) => document.documentElement.toggleAttribute('data-working', (open += by) > 0);
  const endOnceDrawn = () => requestAnimationFrame(() => setTimeout(() => count(-1)));
  function workUntil(target, endings) {
    count(1);
    for (const ending of endings) target.addEventListener(ending, endOnceDrawn);
    return target;
  }

  const afterTap = () => count(1) && endOnceDrawn();
  window.addEventListener('click', afterTap, { capture: true });

  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...given) {
    return workUntil(transaction.apply(this, given), ['complete', 'abort']);
  };

  const scripts = new MutationObserver((changes) => {
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (node.tagName === 'SCRIPT' && node.src) workUntil(node, ['load', 'error']);
    }
  });
  const watchScripts = () => scripts.observe(document.head, { childList: true });
  document.addEventListener('readystatechange', watchScripts, { once: true });
}

// A reply that is streaming is busy too, but is there to be used meanwhile.
const atWork = (page) =>
  page.locator('[data-working], [aria-busy=true]:not([role=log]):visible').first();

export const settled = (page) => atWork(page).waitFor({ state: 'hidden' });

// A phone puts an app in the background before it ends it, which is when drafts are written.
function goToBackground() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Holds each step while the page answers a tap, uses its storage, loads code or shows it is busy. */
export async function holdStepsWhileWorking(page) {
  const context = page.context();
  await context.addInitScript(markWork);
  await page.addLocatorHandler(atWork(page), () => {});

  // The handler holds only the steps that name an element.
  const [reload, setOffline] = [page.reload.bind(page), context.setOffline.bind(context)];
  context.setOffline = (offline) => settled(page).then(() => setOffline(offline));
  page.reload = async (options) => {
    await settled(page);
    await page.evaluate(goToBackground);
    await settled(page);
    return reload(options);
  };
}
