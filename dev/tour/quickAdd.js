// A pasted workout with one of each thing that needs a look, and the way to a blank session.
import { addDays, formatDay, mondayOf, toDay } from '../../src/utils/days.js';
import { onboardedAthlete } from '../athletes/onboarded.js';
import { plannedBlock } from '../athletes/plannedBlock.js';
import { button, choice, tab } from '../browser.js';

export const PASTED_WORKOUT = `“SLIPWAY”
10 min easy jog

AMRAP
600m run @ race pace
20 wall balls (9/6 kg)
25m sled push, race weight
12 Zercher squats 40kg

2 more on the rower
Goal: keep every run within 10 seconds`;

const nextMonday = addDays(mondayOf(toDay(Date.now())), 7);

export const withEmptyBlock = () => ({
  changes: [
    ...onboardedAthlete(),
    ...plannedBlock({ startDate: nextMonday, weeks: 4, week: [] }).changes,
  ],
});

export async function openBlankSession(page) {
  await tab(page, 'Plan').click();
  await button(page, /Winter base/).click();
  await button(page, 'Add session').click();
  await choice(page, `${formatDay(nextMonday)}, free`).click();
  await button(page, 'Blank session').click();
}
