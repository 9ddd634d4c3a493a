// Talking to the coach in the browser.
import { button, field } from '../browser.js';

export async function say(page, message) {
  await button(page, 'Send').waitFor();
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

/** Says it, and waits until the reply has ended. */
export async function ask(page, message) {
  const answered = page.waitForResponse((response) => response.url().endsWith('/coachChat'));
  await Promise.all([answered, say(page, message)]);
  await button(page, 'Send').waitFor();
}
