// A block built on the phone or written by AI: the questions, the endings, a replan and a rewrite.
import { AiFailure } from '../../src/domain/ai/failures.js';
import { addDays, toDay, weekdayOf } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, choice, field, text } from '../browser.js';
import { modelTag, watchModel } from '../model/faults.js';
import { askForBlock } from '../tour/askForBlock.js';

const today = toDay(Date.now());
const pace = 20_000;
const NOTE = 'Focus note (optional)';
const fresh = (sec) => ({ sec, kind: 'fresh' });

const firstPlan = {
  open: () => ({ changes: onboardedAthlete({ raceDate: addDays(today, 100) }) }),
  async tour({ page, shot }) {
    const showEnd = (name) => button(page, name).scrollIntoViewIfNeeded();
    await shot('no-plan');
    await button(page, 'Build my plan').click();
    await shot('build');

    await button(page, /^Classes, trips and races/).click();
    await button(page, 'Add weekly class').click();
    await field(page, 'Class name').fill('Club circuits');
    await field(page, 'Every').selectOption(String(weekdayOf(today)));
    await showEnd('Done');
    await shot('class');
    await button(page, 'Add time away').click();
    await field(page, 'First day away').fill(addDays(today, 39));
    await choice(page, 'Some kit').click();
    await showEnd('Done');
    await shot('away');
    await button(page, 'Add another race').click();
    await field(page, 'Race day').fill(addDays(today, 59));
    await field(page, 'Race name (optional)').fill('City 10 km');
    await button(page, 'Done').click();
    await showEnd(/^Emphasis/);
    await shot('life');
    await button(page, /^Classes, trips and races/).click();

    await button(page, /^Running and lifts now/).click();
    await field(page, 'Weekly running (km)').fill('22');
    await field(page, 'Back squat (kg)').fill('82,5');
    await field(page, 'Deadlift (kg)').fill('1100');
    await showEnd(/^Emphasis/);
    await shot('lifts');
    await field(page, 'Deadlift (kg)').fill('110');
    await button(page, /^Running and lifts now/).click();
    await button(page, /^Emphasis/).click();
    await choice(page, 'Wall balls').click();
    await shot('emphasis');

    await button(page, 'Build my plan').click();
    await button(page, 'Block options').waitFor();
    await shot('built');
    await button(page, 'Back').click();
    await shot('class-today');
  },
};

const firstBlock = {
  open: () => ({
    changes: onboardedAthlete({
      raceDate: addDays(today, 83),
      baselines: { run1k: fresh(260), sandbagLunge: fresh(280), wallBall: fresh(400) },
    }),
  }),
  async tour({ page, shot }) {
    await askForBlock(page, { weeks: 12, sessionsPerWeek: 5 });
    await shot('ask');
    await field(page, NOTE).fill('No training on Saturday or Sunday');
    await shot('ask-days');
    for (const chip of ['Wed', 'Sat', 'Sun', 'Some kit', 'Sled', 'Jumping'])
      await choice(page, chip).click();
    await shot('ask-limits');
    for (const chip of ['Sat', 'Sled', 'Jumping']) await choice(page, chip).click();

    const model = watchModel({ pace, fault: 'stall', from: addDays(today, 9) });
    await field(page, NOTE).fill(model.tag);
    await button(page, 'Generate').click();
    await shot('consent');
    await button(page, 'Allow').click();
    await text(page, /^[5-9] of \d+ sessions/).waitFor();
    await shot('writing');
    await button(page, 'Stop').click();
    await text(page, 'Stopped').waitFor();
    await shot('stopped');
    await model.lift();
    await button(page, 'View block').click();
    await shot('banner');
  },
};

const secondThoughts = {
  open: () => ({
    changes: onboardedAthlete({
      aiConsentAt: 1,
      division: 'doublesMixed',
      weightUnit: 'lb',
      distanceUnit: 'mi',
    }),
  }),
  async tour({ page, shot }) {
    const note = modelTag({ pace, fault: 'invalid', from: addDays(today, 3) });
    await askForBlock(page, { weeks: 1, sessionsPerWeek: 4, note });
    await button(page, 'Generate').click();
    await button(page, 'Retry remaining').waitFor();
    await shot('skipped');

    await page.getByRole('group', { name: 'Sessions' }).getByRole('button').first().click();
    await button(page, 'Session options').click();
    await button(page, /^Rewrite/).click();
    await shot('rewrite');
    await field(page, 'What should change?').fill(modelTag({ pace }));
    await button(page, 'Rewrite').click();
    await button(page, 'Keep rewrite').waitFor();
    await shot('rewritten');
    await button(page, 'Keep rewrite').click();
    await button(page, 'Session options').waitFor();
    await button(page, 'Back').click();
    await button(page, 'View block').click();

    await button(page, 'Block options').click();
    await button(page, /^Replan from today/).click();
    await field(page, NOTE).fill('Back from a week off with a cold.');
    await page.context().setOffline(true);
    await text(page, 'Replanning with AI needs a connection').waitFor();
    await shot('replan-offline');
    await page.context().setOffline(false);
    await field(page, NOTE).fill(modelTag({ fault: 429 }));
    await button(page, 'Replan').click();
    await button(page, 'Try AI again').waitFor();
    await shot('replan-failed');
  },
};

const SIGNED_OUT = {
  type: 'error',
  code: 'signedOut',
  message: new AiFailure('signedOut').message,
};

const fromLogs = {
  open: () => ({
    changes: aiBlockAthlete({
      aiConsentAt: 1,
      planPrefs: { sessionsPerWeek: 4, weeklyRunM: 60_000 },
    }),
  }),
  async tour({ page, shot }) {
    await askForBlock(page, { weeks: 6, sessionsPerWeek: 4, note: modelTag({ fault: 500 }) });
    await text(page, 'From your logs').scrollIntoViewIfNeeded();
    await shot('from-logs');
    await button(page, 'Generate').click();
    await button(page, 'Build the rest').waitFor();
    await shot('failed');
    await page.route('**/generateBlock', (route) =>
      route.fulfill({
        contentType: 'application/x-ndjson',
        body: `${JSON.stringify(SIGNED_OUT)}\n`,
      }),
    );
    await button(page, 'Retry remaining').click();
    await button(page, 'Sign in again').waitFor();
    await shot('sign-in-again');
    await button(page, 'Build the rest').click();
    await button(page, 'Block options').waitFor();
    await shot('rest-built');
  },
};

export default [firstPlan, firstBlock, secondThoughts, fromLogs];
