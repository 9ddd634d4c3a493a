// The six suggestions with their previews, Plan check's fixes, and the coach's changes of plan.
import { patch, put } from '../../src/domain/records/changes.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { logDone, midBlockAthlete } from '../athletes/midBlock.js';
import { button, choice, field, tab, text } from '../browser.js';
import { logWith, plannedChatAthlete } from '../eval/chatAthlete.js';
import { ask } from '../tour/chat.js';

const today = toDay(Date.now());
const toggle = (page, name) => page.getByRole('switch', { name }).click();

const strained = {
  open() {
    const worn = { rpe: 9, sleepHours: 5, note: 'Shin sore' };
    const logOf = (session, daysAgo) => logDone(session, daysAgo < 8 ? worn : {});
    return { changes: midBlockAthlete({ logOf }) };
  },
  async tour({ page, shot }) {
    await button(page, /^Are you hurt or ill/).click();
    await shot('rest');
    await choice(page, 'Train around it').click();
    await choice(page, 'Running').click();
    await shot('avoid');
    await button(page, 'Not now').click();
    await button(page, /^You may need a lighter week/).click();
    await shot('ease');
    await button(page, 'Apply').click();
    await text(page, /sessions changed/).waitFor();
    await shot('eased');
  },
};

const fitter = {
  open() {
    const work = [['run', { distanceM: 1000, durationSec: 241 }]];
    const trial = logWith({ id: 'trial', date: addDays(today, -1), purpose: 'test', work });
    const logOf = (session) => logDone(session, { over: -2 });
    return { changes: [...midBlockAthlete({ logOf }), put('loggedSessions', trial)] };
  },
  async tour({ page, shot }) {
    await button(page, /^You’re faster than your plan/).scrollIntoViewIfNeeded();
    await shot('today');
    await button(page, /^You’re faster than your plan/).click();
    await shot('paces');
    await button(page, 'Not now').click();
    await button(page, /^You have room for more/).click();
    await shot('step-up');
    await button(page, 'Not now').click();

    await button(page, 'Settings').click();
    await button(page, /^Targets/).click();
    await field(page, 'Race date').fill(addDays(today, 53));
    await button(page, 'Save').click();
    await button(page, /^Sign out/).waitFor();
    await button(page, 'Back').click();
    await button(page, /^Your race date has changed/).click();
    await shot('refit');
  },
};

const byHand = {
  open() {
    const logOf = (session, daysAgo) => daysAgo > 9 && logDone(session);
    const changes = midBlockAthlete({ source: 'manual', weeksIn: 3, logOf });
    const asEdited = (change) =>
      change.record.blockId ? patch(change.kind, change.record, { edited: true }) : change;
    return { changes: changes.map(asEdited) };
  },
  async tour({ page, shot }) {
    await button(page, /^Welcome back/).click();
    await shot('own-sessions');
    await toggle(page, /Change my own sessions too/);
    await shot('pick-up');
    await button(page, 'Close').click();

    await tab(page, 'Plan').click();
    await button(page, /Spring race build/).click();
    await button(page, /^Plan check/).click();
    await shot('plan-check');
    await button(page, /^Fix it: A hard day straight after a break/).click();
    await shot('fix');
  },
};

const coached = {
  open: () => ({ changes: plannedChatAthlete() }),
  async tour({ page, shot }) {
    await tab(page, 'Chat').click();
    await ask(page, 'Move the tempo to tomorrow');
    await shot('card-move');
    await ask(page, 'Replace the tempo with a 40 min easy bike');
    await shot('card-rewrite');
    const confirm = (words) =>
      page
        .getByRole('group', { name: 'Plan change card' })
        .filter({ hasText: words })
        .getByRole('button', { name: 'Confirm' })
        .click();
    await confirm('Rewrite');
    await button(page, 'Undo').waitFor();
    await confirm('Move');
    await text(page, 'Failed').waitFor();
    await shot('card-stale');
    await ask(page, 'Make this week easier');
    await shot('card-ease');
    await button(page, 'Cancel').click();
    await ask(page, 'ran 4x1km in 4:45');
    await shot('card-link');
  },
};

export default [strained, fitter, byHand, coached];
