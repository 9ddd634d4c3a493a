// A block written by AI: the questions, the stream and its endings, then a replan and a rewrite.
import { addDays, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { button, choice, field, text } from '../browser.js';
import { modelTag, watchModel } from '../model/faults.js';
import { askForBlock } from '../tour/askForBlock.js';

const today = toDay(Date.now());
const pace = 20_000;
const NOTE = 'Focus note (optional)';
const fresh = (sec) => ({ sec, kind: 'fresh' });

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
    await button(page, /^Days, equipment and limits/).click();
    for (const chip of ['Wed', 'Sat', 'Sun', 'Sled', 'Jumping']) await choice(page, chip).click();
    await shot('ask-limits');
    for (const chip of ['Sat', 'Sled', 'Jumping']) await choice(page, chip).click();

    const model = watchModel({ pace, fault: 'stall', from: addDays(today, 9) });
    await field(page, NOTE).fill(model.tag);
    await button(page, 'Generate').click();
    await shot('consent');
    await button(page, 'Allow').click();
    await text(page, 'Writing week 2').waitFor();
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

    await button(page, 'Block options').click();
    await button(page, /^Replan from today/).click();
    await field(page, NOTE).fill('Back from a week off with a cold.');
    await page.context().setOffline(true);
    await text(page, 'Replanning needs a connection').waitFor();
    await shot('replan-offline');
    await page.context().setOffline(false);
    await field(page, NOTE).fill(modelTag({ fault: 429 }));
    await button(page, 'Replan').click();
    await button(page, 'Retry remaining').waitFor();
    await shot('failed');
  },
};

export default [firstBlock, secondThoughts];
