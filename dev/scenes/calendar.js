// The month calendar, the athlete's own templates, and pasting a plan.
import { addDays, formatDay, mondayOf, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { pastedPlan } from '../athletes/pastedPlan.js';
import { loggedAsPlanned, plannedBlock } from '../athletes/plannedBlock.js';
import { button, choice, field, tab, text } from '../browser.js';

const today = toDay(Date.now());
const monday = mondayOf(today);

const month = {
  open() {
    const week = ['backEndRepeats', null, 'longRun', 'legStrength', 'easyRun', 'stationCircuit'];
    const { sessions, changes } = plannedBlock({ startDate: addDays(today, -14), weeks: 8, week });
    const done = sessions.filter(({ date }, index) => date < today && index !== 7);
    const away = [{ from: addDays(monday, 16), to: addDays(monday, 20), kit: [] }];
    const athlete = onboardedAthlete({
      raceDate: addDays(monday, 26),
      planPrefs: { sessionsPerWeek: 5, away },
    });
    return { changes: [...athlete, ...changes, ...done.map(loggedAsPlanned)] };
  },
  async tour({ page, shot }) {
    await tab(page, 'Plan').click();
    await choice(page, 'Calendar').click();
    await shot('month');

    await button(page, 'Options for Back-end repeats').click();
    await button(page, 'Swap').click();
    await shot('swap');
    await button(page, 'Close').click();
    await button(page, 'Options for Back-end repeats').click();
    await button(page, 'Save as template').click();

    await button(page, 'Add to your plan').click();
    await button(page, `Add session ${formatDay(today)}`).click();
    await choice(page, 'Yours').click();
    await button(page, /^Back-end repeats/).click();
    await shot('own-template');
    await button(page, 'Close').click();

    await button(page, 'Previous month').click();
    await shot('month-before');
  },
};

const paste = {
  open: () => ({ changes: onboardedAthlete({ raceDate: addDays(monday, 89) }) }),
  async tour({ page, shot }) {
    await tab(page, 'Plan').click();
    await button(page, 'Paste a plan').click();
    await shot('paste');
    await field(page, 'Plan').fill('Run a lot, and lift');
    await button(page, 'Preview').click();
    await shot('paste-refused');

    const doubtful = pastedPlan(12)
      .replaceAll('Walking lunges 3x20', 'Tyre drags 3x20m')
      .replace('Easy run 6 km', '30m run');
    await field(page, 'Plan').fill(doubtful);
    await button(page, 'Preview').click();
    await text(page, '48 sessions').waitFor();
    await shot('paste-preview');
    await button(page, 'Use Sled drag').click();
    await choice(page, 'Keep weekdays').scrollIntoViewIfNeeded();
    await shot('paste-dates');
    await button(page, /^Week 2 /).scrollIntoViewIfNeeded();
    await shot('paste-weeks');
    await button(page, /^Thu \d+ Run and wall balls/).click();
    await shot('paste-session');
    await button(page, 'Done').click();

    await button(page, 'Back').click();
    await shot('paste-text');
    const chooser = page.waitForEvent('filechooser');
    await button(page, /^Choose a CSV file/).click();
    const buffer = Buffer.from('Week;Day 1;Day 2;Day 3\n1;5;3;8\n2;5;4;10\n3;6;4;12\n4;4;3;8');
    await (await chooser).setFiles({ name: 'Base miles.csv', mimeType: 'text/csv', buffer });
    for (const day of ['Sat', 'Sun']) await choice(page, day).click();
    await shot('paste-numbered');
    await button(page, 'Save block').click();
    await text(page, '0 of 12 sessions logged').waitFor();
    await shot('paste-saved');
    await button(page, /^Plan check/).click();
    await shot('paste-findings');
  },
};

export default [month, paste];
