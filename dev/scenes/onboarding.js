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

export default [firstRun];
