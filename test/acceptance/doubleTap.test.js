// The second half of a double tap presses nothing, whatever the first half put under the finger.
import { test } from 'node:test';
import { expect } from 'expect';
import { button, choice, field, tab, text } from '../../dev/browser.js';
import { readServer } from '../../dev/seed.js';
import { withWorkout } from '../../dev/tour/timer.js';
import { doubleTap, isGone, openAppFor } from '../support/browser.js';
import { eventually } from '../../dev/waiting.js';

test('double taps while planning and logging do one thing each, and leave Undo standing', async (t) => {
  const { page, uid } = await openAppFor(t, withWorkout('Squats', { aiConsentAt: 1 }));
  async function twiceThenUndo(name) {
    await doubleTap(button(page, name));
    await button(page, 'Undo').click();
    await text(page, 'Undone').waitFor();
  }

  await tab(page, 'Plan').click();
  await button(page, /^Week 2 of/i).click();
  await button(page, 'Options for Squats').click();
  await twiceThenUndo('Delete session');
  await button(page, 'Repeat week 2').click();
  await twiceThenUndo(/^Add \d sessions?/);
  await button(page, 'Block options').click();
  await button(page, /^Shift remaining/).click();
  await twiceThenUndo('Shift 1 session');
  await button(page, 'Back').click();

  await button(page, 'New block').click();
  await field(page, 'Name').fill('Spring');
  await doubleTap(button(page, 'Create block'));
  await button(page, 'Back').click();

  await tab(page, 'Today').click();
  await button(page, 'Start/Log').click();
  await doubleTap(button(page, 'Save'));
  await text(page, 'Logged today').waitFor();

  await eventually(async () => {
    const kinds = ['blocks', 'plannedSessions', 'loggedSessions'];
    const saved = await Promise.all(kinds.map((kind) => readServer(uid, kind)));
    expect(saved.map(({ length }) => length)).toEqual([2, 1, 1]);
  });

  await tab(page, 'Chat').click();
  await field(page, 'Message').fill('How should I pace the race?');
  await doubleTap(button(page, 'Send'));
  await eventually(async () =>
    expect(await readServer(uid, 'chatMessages')).toMatchObject([
      { status: 'sent' },
      { status: 'sent' },
    ]),
  );
});

test('a double tap on Save and start opens Today, and no other tab', async (t) => {
  const { page } = await openAppFor(t);
  await choice(page, /^Men Open/).click();
  await button(page, 'Continue').click();
  await choice(page, "I haven't timed it").click();
  await button(page, 'Continue').click();
  await field(page, 'Goal race time').pressSequentially('12500');
  await doubleTap(button(page, 'Save and start'));
  expect(await tab(page, 'Today').getAttribute('aria-selected')).toBe('true');
});

test('a snackbar goes with the athlete who signs out', async (t) => {
  const { page } = await openAppFor(t, withWorkout('Squats'));
  await button(page, 'Options for Squats').click();
  await button(page, 'Skip').click();
  await button(page, 'Undo').waitFor();
  await button(page, 'All synced').waitFor();
  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await button(page, 'Continue with Google').waitFor();
  await isGone(button(page, 'Undo'));
});
