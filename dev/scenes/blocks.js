// Planning by hand: a first block from nothing, then a block that is under way.
import { addDays, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { plannedBlock } from '../athletes/plannedBlock.js';
import { aiBlockAthlete } from '../athletes/aiBlock.js';
import { button, choice, field, tab, text } from '../browser.js';

const today = toDay(Date.now());

const firstBlock = {
  open: () => ({ changes: onboardedAthlete({ raceDate: addDays(today, 83) }) }),
  async tour({ page, shot }) {
    await tab(page, 'Plan').click();
    await shot('plan-empty');

    await button(page, 'New block').click();
    await shot('form');
    await field(page, 'End date').fill(addDays(today, -3));
    await button(page, 'Create block').click();
    await shot('form-errors');

    await field(page, 'Name').fill('Spring race build');
    await choice(page, 'Through race day').click();
    await button(page, 'Create block').click();
    await text(page, 'No sessions yet').waitFor();
    await shot('detail-empty');

    await button(page, 'Add session').click();
    await shot('templates');
    await button(page, 'Blank session').click();
    await button(page, 'Save').click();
    await shot('editor-empty');
    await button(page, 'Back').click();

    await button(page, 'Add session').click();
    await choice(page, 'Compromised run').click();
    await button(page, /^Run and wall balls/).click();
    await shot('template-open');
    await button(page, 'Add Run and wall balls').click();
    await button(page, 'Repeat week 1').waitFor();
    await shot('detail-first-session');

    await button(page, 'Repeat week 1').click();
    await choice(page, 'Build up').click();
    await shot('repeat');

    await button(page, 'Add 11 sessions').click();
    await button(page, /^Plan check/).click();
    await shot('check-built-up');
  },
};

const blockUnderWay = {
  open: () => ({
    changes: [
      ...aiBlockAthlete({ today }),
      ...plannedBlock({
        id: 'later',
        name: 'Summer base',
        startDate: addDays(today, 70),
        weeks: 8,
        week: [],
      }).changes,
    ],
  }),
  async tour({ page, shot }) {
    await tab(page, 'Plan').click();
    await shot('plan');
    await button(page, /Spring race build/).click();
    await button(page, /^Plan check/).waitFor();
    await shot('detail');

    await button(page, /^Plan check/).click();
    await shot('check');
    await button(page, 'Back').click();

    await button(page, / Today · /).click();
    await shot('editor');
    await field(page, 'Minutes').scrollIntoViewIfNeeded();
    await shot('editor-details');
    await button(page, 'Session options').click();
    await shot('session-menu');
    await button(page, 'Move').click();
    await shot('move');
    await button(page, 'Close').click();
    await button(page, 'Back').click();

    await button(page, 'Block options').click();
    await shot('menu');
    await button(page, /^Shift remaining sessions/).click();
    await choice(page, '1 week').click();
    await shot('shift');
    await button(page, 'Close').click();

    await button(page, 'Block options').click();
    await button(page, 'Delete block').click();
    await shot('delete');
    await button(page, 'Cancel').click();

    await button(page, 'Block options').click();
    await button(page, /^Edit block/).click();
    await field(page, 'Start date').fill(addDays(today, 7));
    await choice(page, '12 weeks').click();
    await text(page, 'Move to…').scrollIntoViewIfNeeded();
    await shot('stranded');
    await button(page, 'Shift them all').click();
    await shot('stranded-shifted');
  },
};

export default [firstBlock, blockUnderWay];
