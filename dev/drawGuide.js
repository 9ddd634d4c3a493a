// `node dev/drawGuide.js [--running]`: takes the pictures in docs/images from the app itself.
import './fixDate.js';
import { Colors } from '../src/constants/theme.js';
import { EASY_LAPS, fitFile, hevyFile } from './athletes/files.js';
import { gymDayAthlete } from './athletes/gymDay.js';
import { pastedPlan } from './athletes/pastedPlan.js';
import { sampleAthlete } from './athletes/sample.js';
import { button, card, choice, field, openApp, tab } from './browser.js';
import { installChromium, launchChromium } from './chromium.js';
import { startBuiltApp } from './stack/app.js';
import { startBackend } from './stack/backend.js';
import { stopAll } from './stack/processes.js';
import { ask } from './tour/chat.js';
import { chooseFiles } from './tour/importFiles.js';
import { after, startTimer, withWorkout } from './tour/timer.js';
import { settled } from './waiting.js';

const PICTURES = {
  sledline: ['today', 'block', 'timer', 'progress', 'racePlan'],
  start: ['baseline', 'goal', 'today'],
  plan: ['build', 'paste', 'calendar'],
  train: ['log', 'timer', 'quickAdd'],
  progress: ['progress', 'table', 'patterns'],
  coach: ['suggestion', 'answer', 'card'],
  race: ['racePlan', 'checklist', 'review'],
  data: ['import', 'settings'],
};
const SETTLE_MS = 400;

const tap = async (page, ...names) => {
  for (const name of names) await button(page, name).click();
};

async function firstDay({ page, shot }) {
  await choice(page, /^Men Open/).click();
  await tap(page, 'Continue');
  await field(page, '1 km run').fill('4:20');
  await choice(page, 'Not yet').click();
  await shot('baseline');
  await tap(page, 'Continue');
  await field(page, 'Race date').fill('2027-04-04');
  await choice(page, /^Realistic/).click();
  await shot('goal');
  await tap(page, 'Save and start', 'Build my plan');
  await shot('build');
  await tap(page, 'Back', 'Log unplanned');
  await field(page, 'Quick add').fill('4 rounds\n800m run\n25 wall balls 6kg\nrest 2 min');
  await shot('quickAdd');
  await tap(page, 'Back');
  await tab(page, 'Plan').click();
  await tap(page, 'Paste a plan');
  await field(page, 'Plan').fill(pastedPlan(12));
  await tap(page, 'Preview');
  await shot('paste');
}

async function midBlock({ page, shot }) {
  await shot('today');
  await tap(page, /^You’re faster than your plan/);
  await shot('suggestion');
  await tap(page, 'Close', 'Settings');
  await shot('settings', button(page, /^Recently deleted/));
  await tap(page, /^Import/);
  await chooseFiles(page, {
    'run.fit': fitFile({ at: '2027-01-02T08:00', laps: EASY_LAPS }),
    'hevy.csv': hevyFile({ workouts: 2, lastDay: '2026-11-28' }),
  });
  await button(page, 'Save').waitFor();
  await shot('import');
  await tap(page, 'Back', 'Back', 'Back');

  await tab(page, 'Plan').click();
  await tap(page, /Spring race build/);
  await shot('block');
  await tap(page, 'Back');
  await choice(page, 'Calendar').click();
  await shot('calendar');

  await tab(page, 'Progress').click();
  await shot('progress');
  await shot('table', button(page, /^Row baseline/));
  await tap(page, 'All weeks');
  await shot('patterns');
  await tap(page, 'Back', /^Race plan/);
  await shot('racePlan');
  await tap(page, 'Checklist');
  await field(page, 'Start time').selectOption('10:40');
  await shot('checklist');
  await tap(page, 'Back', 'Back', /^Race baseline/, /^Latest/);
  await card(page, 'Result').waitFor();
  await shot('review');
  await tap(page, 'Back', 'Back');

  await tab(page, 'Chat').click();
  await ask(page, 'Where am I losing the most time?');
  await ask(page, 'Log 1 km row in 3:58');
  await shot('answer');
  await tap(page, 'Confirm');
  await ask(page, 'Move today’s session to tomorrow');
  await shot('card');
}

async function inTheGym({ page, shot }) {
  await startTimer(page);
  for (const seconds of [250, 55, 82, 375, 58]) await after(page, seconds, 'Done');
  await after(page, 47);
  await shot('timer');
}

async function lifting({ page, shot }) {
  await tap(page, 'Start/Log');
  await choice(page, 'Done, Warm-up').click();
  for (const set of [1, 2]) await choice(page, `Done, set ${set}`).first().click();
  await shot('log');
}

installChromium();
if (!process.argv.includes('--running')) await Promise.all([startBackend(), startBuiltApp()]);

const screens = {};
for (const [tour, options] of [
  [firstDay, {}],
  [midBlock, { changes: await sampleAthlete({ aiConsentAt: 1 }) }],
  [inTheGym, withWorkout('Back-end repeats')],
  [lifting, { changes: gymDayAthlete() }],
]) {
  const { page, close } = await openApp({ steady: true, ...options });
  async function shot(name, centred) {
    await centred?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.mouse.move(0, 0);
    await settled(page);
    await page.waitForTimeout(SETTLE_MS);
    screens[name] = (await page.screenshot()).toString('base64');
  }
  await tour({ page, shot });
  await close();
}

const browser = await launchChromium();
const sheet = await browser.newPage();
for (const [name, shown] of Object.entries(PICTURES)) {
  await sheet.setContent(`
    <style>
      main { display: flex; gap: 20px; padding: 20px; width: max-content; background: ${Colors.edge} }
      img { border-radius: 24px }
    </style>
    <main>${shown.map((screen) => `<img src="data:image/png;base64,${screens[screen]}">`).join('')}</main>`);
  await sheet.locator('main').screenshot({ path: `docs/images/${name}.jpg`, quality: 80 });
}
await browser.close();
await stopAll();
