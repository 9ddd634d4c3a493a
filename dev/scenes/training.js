// Today, logging, History and Patterns.
import { addDays, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { sampleAthlete } from '../athletes/sample.js';
import { button, field, text } from '../browser.js';

const today = toDay(Date.now());

export default [
  {
    open: () => ({ changes: onboardedAthlete() }),
    async tour({ page, shot }) {
      await shot('today-empty');
      await text(page, 'this week').click();
      await shot('history-empty');
      await button(page, 'Back').click();
      await text(page, 'average RPE').click();
      await shot('patterns-empty');
      await button(page, 'Back').click();

      await button(page, 'Log unplanned').click();
      await shot('log-empty');
      await field(page, 'Quick add').fill('100 wall balls 6kg in 6:58 + 4x250m row in 52s each');
      await shot('log-quick-add');
      await button(page, 'Add').click();
      await shot('log-items');
      await field(page, 'Reps').fill('1o0');
      await button(page, 'More').first().click();
      await button(page, 'Save').click();
      await text(page, 'Reps: Enter a number').waitFor();
      await shot('log-error');
      await button(page, 'Back').click();
      await button(page, 'Log unplanned').click();
      await shot('log-draft');

      await button(page, 'Discard draft').click();
      await field(page, 'Quick add').fill('500m row + 1k run');
      await button(page, 'Add').click();
      await button(page, 'Remove Row').click();
      await field(page, 'Distance').fill('40');
      await shot('log-put-back');
      await button(page, 'Remove Run').click();
      await text(page, 'Race or simulation').click();
      await field(page, 'Total time').fill('128');
      await field(page, 'Run 1').fill('458');
      await field(page, 'SkiErg').fill('431');
      await shot('race');
    },
  },
  {
    open: () => ({ changes: sampleAthlete() }),
    async tour({ page, shot }) {
      await shot('today');
      await button(page, 'Show notes').click();
      await button(page, 'Log unplanned').scrollIntoViewIfNeeded();
      await shot('today-notes');
      await button(page, 'Start/Log').click();
      await shot('log-planned');
      await page.getByRole('slider', { name: 'RPE' }).click();
      await field(page, 'Sleep hours').fill('7,5');
      await field(page, 'Debrief note').fill('Legs went at rep 70.');
      await shot('log-debrief');
      await button(page, 'Save').click();
      await text(page, 'Logged today').waitFor();
      await shot('today-logged');
      await text(page, 'this week').click();
      await shot('history');
      await button(page, 'Back').click();
      await text(page, 'average RPE').click();
      await shot('patterns');
    },
  },
  {
    open: () => ({
      changes: sampleAthlete({
        today: addDays(today, -1),
        displayName: 'Maximiliana-Josephine Featherstonehaugh',
        division: 'doublesMixed',
        weightUnit: 'lb',
        distanceUnit: 'mi',
      }),
    }),
    async tour({ page, shot }) {
      await shot('today-missed');
      await button(page, 'Log').click();
      await shot('log-imperial');
    },
  },
];
