// First run with its slips, then the same forms in Settings.
import { addDays, toDay } from '../../src/utils/days.js';
import { RACE_RESULT, resultPage } from '../athletes/raceResult.js';
import { button, choice, field, tab, text } from '../browser.js';

const firstRun = {
  open: () => ({}),
  async tour({ page, shot }) {
    await button(page, 'Continue').click();
    await shot('profile-error');
    await choice(page, /^Men Open/).click();
    await shot('profile');

    await button(page, 'Continue').click();
    await shot('baseline-empty');
    await field(page, '1 km run').fill('415');
    await shot('baseline-1k');
    await choice(page, 'Once or twice').click();
    await field(page, 'Race time').fill('1:25');
    await field(page, 'SkiErg').fill('245');
    await button(page, 'Continue').click();
    await shot('baseline-errors');

    await button(page, /^Paste a race result/).click();
    await shot('paste-empty');
    await field(page, 'Result text').fill(resultPage({ ...RACE_RESULT, totalSec: null }));
    await shot('paste-partial');
    await field(page, 'Result text').fill(resultPage());
    await button(page, 'Use these times').click();
    await shot('baseline');
    await choice(page, '4–12 months ago').click();
    await field(page, 'Row').scrollIntoViewIfNeeded();
    await shot('baseline-race');

    await button(page, 'Continue').click();
    await shot('goal-empty');
    await field(page, 'Goal race time').fill('12500');
    await field(page, 'Race date').fill(addDays(toDay(Date.now()), 86));
    await shot('goal');
    await button(page, /^1 km run × 8/).click();
    await field(page, '1 km run goal').fill('930');
    await shot('goal-impossible');
    await button(page, 'Use the suggested 1 km run split').click();
    await button(page, 'Save and start').click();
    await tab(page, 'Today').waitFor();
    await shot('today');

    await button(page, 'Settings').click();
    await button(page, /^Baseline/).click();
    await shot('edit-baseline');
    await button(page, 'Back').click();
    await button(page, /^Targets/).click();
    await shot('edit-targets');
    await button(page, 'Back').click();
    await button(page, /Profile and units/).click();
    await choice(page, 'lb').click();
    await choice(page, /^Men Pro/).click();
    await shot('edit-profile');
    await button(page, 'Save').click();
    await text(page, 'no longer compare').waitFor();
    await shot('division-change');
  },
};

const firstTimer = {
  open: () => ({}),
  async tour({ page, shot }) {
    await choice(page, /^Men Open/).click();
    await button(page, 'Continue').click();
    await choice(page, 'Erg').click();
    await field(page, '2 km row time').fill('810');
    await shot('baseline-erg');
    await field(page, '2 km row time').fill('');
    await choice(page, 'Other').click();
    await shot('baseline-other');
    await choice(page, '1 km').click();
    await field(page, '1 km run').fill('2930');
    await button(page, 'It was 5 km').waitFor();
    await shot('baseline-wrong-distance');
    await button(page, 'It was 5 km').click();
    await choice(page, 'Not yet').click();
    await choice(page, 'Some').click();
    await shot('baseline-5k');

    await button(page, 'Continue').click();
    await field(page, 'Race date').fill(addDays(toDay(Date.now()), 98));
    await choice(page, /^Realistic/).click();
    await shot('goal-suggested');
    await field(page, 'Goal race time').fill('11000');
    await text(page, 'probably out of reach').waitFor();
    await shot('goal-out-of-reach');
    await choice(page, /^Realistic/).click();
    await button(page, 'Save and start').click();
    await tab(page, 'Progress').click();
    await shot('progress-day-one');
  },
};

export default [firstRun, firstTimer];
