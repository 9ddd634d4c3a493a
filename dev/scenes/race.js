// Race week, race morning, the review and the next goal, and a Doubles pair's shares.
import { addDays, toDay } from '../../src/utils/days.js';
import { resultPage } from '../athletes/raceResult.js';
import { BEST_RESULT, doublesRacer, singlesRacer } from '../athletes/racers.js';
import { button, choice, field, tab } from '../browser.js';
import { after } from '../tour/timer.js';

const inDays = (days) => addDays(toDay(Date.now()), days);
const racingIn = (days) => ({ today: inDays(-80), raceDate: inDays(days) });
const scrollTo = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));

const raceWeek = {
  open: () => ({ changes: singlesRacer(racingIn(3)) }),
  async tour({ page, shot }) {
    await shot('today-week');
    await button(page, /^Race week/).click();
    await shot('plan');
    await button(page, 'Share').click();
    await shot('picture');
    await button(page, 'Back').click();
    await choice(page, /^Other/).click();
    await field(page, 'Finish time').fill('128');
    await button(page, 'Use 1:28:00').waitFor();
    await shot('plan-typed');
    await button(page, 'Checklist').click();
    await choice(page, 'Ticket and photo ID').click();
    await shot('checklist');
  },
};

const raceMorning = {
  open: () => ({ changes: singlesRacer(racingIn(0)) }),
  async tour({ page, shot }) {
    await shot('today-morning');
    await field(page, 'Start time').selectOption('10:40');
    await scrollTo(choice(page, 'Watch, charged'));
    await shot('today-warm-up');
  },
};

const morningAfter = {
  open: () => ({ changes: singlesRacer(racingIn(-1)) }),
  async tour({ page, shot }) {
    await shot('today-unlogged');
    await button(page, 'Log result').click();
    await field(page, 'Total time').fill('12912');
    await button(page, 'Save').click();
    await button(page, /^Add your splits/).waitFor();
    await shot('review-total-only');
    await button(page, /^Add your splits/).click();
    await button(page, /^Paste a race result/).click();
    await field(page, 'Result text').fill(resultPage(BEST_RESULT));
    await button(page, 'Use these times').click();
    await button(page, 'Save').click();
    await button(page, 'Edit times').waitFor();
    await shot('review');
    await scrollTo(button(page, /^Compare/));
    await shot('review-stations');
    await button(page, /^Compare/).click();
    await shot('compare');
    await button(page, 'Back').click();
    await button(page, 'Plan what’s next').click();
    await shot('next-goal');
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await shot('today-raced');
  },
};

const doubles = {
  open: () => ({ changes: doublesRacer(racingIn(40)), now: Date.now() }),
  async tour({ page, shot }) {
    await tab(page, 'Progress').click();
    await button(page, /^Add your partner/).click();
    await button(page, 'Save').click();
    await shot('partner-new');
    await field(page, 'Partner’s name').fill('Alex');
    await field(page, '5 km run').fill('2600');
    await button(page, /^Their station times/).click();
    await field(page, 'Sled push').fill('350');
    await field(page, 'Wall balls').fill('420');
    await shot('partner-times');
    await button(page, 'Save').click();
    await button(page, /^Race plan/).click();
    await shot('plan-doubles');
    await button(page, /^Who does what/).click();
    await shot('shares');
    await button(page, /^Sled push/).click();
    await shot('share-sheet');
    await button(page, 'Done').click();
    await button(page, 'Back').click();
    await button(page, 'Rehearse').click();
    await shot('rehearse-doubles');
    await button(page, /^On my own/).click();
    for (const label of ['Start', 'Done', 'Done']) await after(page, 50, label);
    await shot('timer-own-share');
  },
};

export default [raceWeek, raceMorning, morningAfter, doubles];
