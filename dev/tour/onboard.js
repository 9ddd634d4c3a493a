// The shortest way through onboarding.
import { button, choice, field } from '../browser.js';

export async function onboard(page) {
  await choice(page, /^Men Open/).click();
  await button(page, 'Continue').click();
  await field(page, '1 km run').fill('4:20');
  await button(page, 'Continue').click();
  await field(page, 'Goal race time').fill('1:25:00');
  await button(page, 'Save and start').click();
}
