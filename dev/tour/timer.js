// Drives the timer on a clock that moves only when told to.
import { athleteWithWorkout } from '../athletes/workouts.js';
import { button } from '../browser.js';

const DAY = '2027-01-07';

/** The options of `openApp` for a morning on which this workout is planned. */
export const withWorkout = (title, athlete) => ({
  changes: athleteWithWorkout(title, { today: DAY, ...athlete }),
  now: `${DAY}T07:00:00`,
});

/** Lets this many seconds pass, and then taps the button, if one is named. */
export async function after(page, seconds, label) {
  await page.clock.fastForward(seconds * 1000);
  if (label) await button(page, label).click();
}

export async function startTimer(page) {
  await button(page, 'Timer').click();
  await button(page, 'Start').click();
}
