// From any tab, through Plan and Block Form, to the filled-in questions before a block is planned.
import { addDays, toDay } from '../../src/utils/days.js';
import { button, choice, field, tab } from '../browser.js';

export async function askForBlock(
  page,
  { weeks, sessionsPerWeek, note, way = /^Generate with AI/ },
) {
  const today = toDay(Date.now());
  await tab(page, 'Plan').click();
  await button(page, 'New block').click();
  await field(page, 'Name').fill('Spring race build');
  await field(page, 'Start date').fill(today);
  await field(page, 'End date').fill(addDays(today, weeks * 7 - 1));
  await choice(page, way).click();
  await button(page, 'Continue').click();
  await choice(page, String(sessionsPerWeek)).click();
  if (note) await field(page, 'Focus note (optional)').fill(note);
}
