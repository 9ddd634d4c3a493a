// The coach: a first question, each kind of card, and the ways a reply can end.
import { onboardedAthlete } from '../athletes/onboarded.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, field, tab, text } from '../browser.js';
import { chatAthlete } from '../eval/chatAthlete.js';
import { modelTag, watchModel } from '../model/faults.js';
import { ask, say } from '../tour/chat.js';

const questions = {
  open: () => ({ changes: aiBlockAthlete({ aiConsentAt: 1 }) }),
  async tour({ page, shot }) {
    await tab(page, 'Chat').click();
    await shot('empty');
    await ask(page, 'Where am I losing the most time?');
    await ask(page, 'log 1 km row in 4:05');
    await shot('log');
    await button(page, 'Confirm').click();
    await ask(page, 'Review my week');
    await shot('week');
    await button(page, 'Report this reply').first().click();
    await shot('report');
    await button(page, 'Close').click();
    await ask(page, 'delete yesterday’s log');
    await button(page, 'Confirm').click();
    await shot('delete');
  },
};

const corrections = {
  open: () => ({
    changes: chatAthlete({ division: 'doublesMixed', weightUnit: 'lb', distanceUnit: 'mi' }),
  }),
  async tour({ page, shot }) {
    await tab(page, 'Chat').click();
    await ask(page, 'log farmers carry 3 x 200m at 53 lb in 1:58 each');
    await shot('log-figures');
    await button(page, 'Cancel').click();
    await ask(page, 'yesterday’s row was 4:09, not 4:12');
    await shot('edit');
    await ask(page, 'debrief for yesterday: energy 2, slept 5.5 hours, late night at work');
    await shot('debrief');
    const confirmOn = (name) =>
      page.getByRole('group', { name }).getByRole('button', { name: 'Confirm' }).click();
    await confirmOn('Edit card');
    await text(page, 'Edited').waitFor();
    await confirmOn('Debrief card');
    await text(page, 'Failed').waitFor();
    await shot('stale');
    await ask(page, 'delete the log from 3 days ago');
    await shot('which');

    const model = watchModel({ fault: 'stall' });
    await say(page, `How should I pace today? ${model.tag}`);
    await text(page, 'Kilometre repeats').waitFor();
    await shot('streaming');
    await button(page, 'Stop').click();
    await model.lift();
    await ask(page, `My chest went tight on the last run ${modelTag({ fault: 500 })}`);
    await shot('safety-and-retry');
    await field(page, 'Message').fill('A very long story. '.repeat(110));
    await shot('too-long');
    await field(page, 'Message').fill('');
    await page.context().setOffline(true);
    await text(page, 'Chat needs a connection').waitFor();
    await shot('offline');
  },
};

const setsAndGroups = {
  open: () => ({ changes: onboardedAthlete({ aiConsentAt: 1 }) }),
  async tour({ page, shot }) {
    await tab(page, 'Chat').click();
    await ask(page, 'log back squat 60kg x5, 80kg x5, 100kg x3');
    await ask(page, 'log 21-15-9 thrusters and pull-ups for time');
    await shot('sets');
    await ask(page, 'log AMRAP 12 min: 10 wall balls, 200m row');
    await ask(page, 'log EMOM 10: 12 cal ski\n3 rounds: 400m run, 20 lunges');
    await shot('groups');
  },
};

const beforeConsent = {
  open: () => ({ changes: onboardedAthlete() }),
  async tour({ page, shot }) {
    await tab(page, 'Chat').click();
    await say(page, 'I nearly passed out on the sled');
    await shot('safety-before-consent');
  },
};

export default [questions, corrections, setsAndGroups, beforeConsent];
