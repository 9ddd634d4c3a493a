// Today, logging, History and Patterns.
import { addDays, toDay } from '../../src/utils/days.js';
import { gymDayAthlete } from '../athletes/gymDay.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, choice, field, tab, text } from '../browser.js';

const today = toDay(Date.now());

async function tourSets({ page, shot }) {
  const tick = (set) => choice(page, `Done, set ${set}`).first().click();
  await button(page, 'Start/Log').click();
  await choice(page, 'Done, Warm-up').click();
  for (const set of [1, 2]) await tick(set);
  await shot('log-sets');
  await button(page, /^Options for set 3/).click();
  await shot('log-set-menu');
  await button(page, /^Same as last time/).click();
  for (const set of [3, 4]) await tick(set);
  await field(page, 'Time, round 1').first().fill('508');
  await shot('log-rounds');
  await field(page, 'Rounds done').fill('5');
  await field(page, 'Extra reps').fill('14');
  await button(page, /^Deadlift/).click();
  await shot('log-amrap');
  await button(page, 'Save').click();
  await shot('log-unticked');
  await button(page, 'I did them all').click();

  await tab(page, 'Library').click();
  for (const name of ['Back squat', 'Run']) {
    await field(page, 'Search exercises').fill(name);
    await button(page, new RegExp(`^${name}`))
      .first()
      .click();
    await page.getByRole('img', { name: /chart: from/ }).scrollIntoViewIfNeeded();
    await shot(`chart-${name.split(' ').at(-1).toLowerCase()}`);
    await button(page, 'Back').click();
  }
}

export default [
  { open: () => ({ changes: gymDayAthlete() }), tour: tourSets },
  {
    open: () => ({ changes: onboardedAthlete() }),
    async tour({ page, shot }) {
      await shot('today-empty');
      await text(page, 'this week').click();
      await shot('history-empty');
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
      await button(page, 'More').first().click();
      await button(page, 'Remove Row').click();
      await field(page, 'Distance').fill('40');
      await shot('log-put-back');
      await button(page, 'More').click();
      await button(page, 'Do in rounds').click();
      await choice(page, 'For time').click();
      await field(page, 'Time cap').fill('20');
      await shot('log-group');
      await button(page, 'Remove Run').click();
      await text(page, 'Race or simulation').click();
      await field(page, 'Total time').fill('128');
      await field(page, 'Run 1').fill('458');
      await field(page, 'SkiErg').fill('431');
      await shot('race');
    },
  },
  {
    open: () => ({ changes: aiBlockAthlete() }),
    async tour({ page, shot }) {
      await shot('today');
      await button(page, /^Show (notes|\d)/).click();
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
      await choice(page, /^(Mon|Tue) /)
        .first()
        .click();
      await shot('today-another-day');
      await tab(page, 'Progress').click();
      await button(page, 'All weeks').click();
      await shot('patterns');
    },
  },
  {
    open: () => ({
      changes: aiBlockAthlete({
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
