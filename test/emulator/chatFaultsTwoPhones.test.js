// Chat cards on a slow connection, and on two phones at once.
import '../../dev/fixDate.js';
import { test } from 'node:test';
import { expect } from 'expect';
import { openDevice } from '../../dev/device.js';
import { logWith } from '../../dev/eval/chatAthlete.js';
import { readServer } from '../../dev/seed.js';
import { patch, put } from '../../src/domain/records/changes.js';
import { toDay } from '../../src/utils/days.js';
import { ask, conversationOn, openChat } from '../support/chat.js';

const logsOn = (device) => device.state('records').loggedSessions;
const stateOn = (device, card) =>
  conversationOn(device).find(({ id }) => id === card.id).actionState;

async function twoPhones(t) {
  const a = await openChat(t);
  const b = await openDevice({ login: a.login });
  t.after(b.close);
  return { a, b };
}

/** A log card that both phones show, and that A has then confirmed and added a debrief to. */
async function confirmedOnA(t) {
  const { a, b } = await twoPhones(t);
  const card = await ask(a, 'log 1 km row in 4:05');
  await a.syncNow();
  await b.syncNow();
  await a.state('chat').confirm(card.id);
  const log = logsOn(a).get(card.proposedAction.after.id);
  await a.commit([patch('loggedSessions', log, { debrief: { rpe: 9 } })]);
  await a.syncNow();
  return { a, b, card, logId: log.id };
}

for (const tap of ['cancel', 'confirm']) {
  for (const online of [true, false]) {
    test(`${tap} on a second phone, ${online ? 'online' : 'offline'}, leaves the card confirmed and its debrief whole`, async (t) => {
      const { a, b, card, logId } = await confirmedOnA(t);
      b.setOnline(online);
      await b.state('chat')[tap](card.id);
      b.setOnline(true);
      await b.syncNow();
      await a.syncNow();

      for (const phone of [a, b]) {
        expect(stateOn(phone, card)).toBe('confirmed');
        expect(logsOn(phone).get(logId).debrief).toMatchObject({ rpe: 9 });
      }
    });
  }
}

/** B is offered the deletion of a log that it cannot pull. */
async function unpulledLog(t) {
  const { a, b } = await twoPhones(t);
  await b.syncNow();
  b.network.intercept = ({ url }) => (url.endsWith('coachChat') ? undefined : 'drop');
  const log = logWith({ id: 'unseen', date: toDay(Date.now()), work: [['plank', { sets: 3 }]] });
  await a.commit([put('loggedSessions', log)]);
  await a.syncNow();
  const card = await ask(b, 'delete my last log');
  expect([card.proposedAction.before.id, logsOn(b).has('unseen')]).toEqual(['unseen', false]);
  return { b, card };
}

test('a delete card for a log that this phone lacks waits for it, then deletes it', async (t) => {
  const { b, card } = await unpulledLog(t);
  await expect(b.state('chat').confirm(card.id)).rejects.toThrow('could not check that log');
  expect(stateOn(b, card)).toBe('pending');

  b.network.intercept = () => {};
  expect(await b.state('chat').confirm(card.id)).toBe('confirmed');
  await b.syncNow();
  expect(await readServer(b.uid, 'loggedSessions')).not.toContainEqual(
    expect.objectContaining({ id: 'unseen', deleted: false }),
  );
});

test('that card can be cancelled, and does not say that the log was deleted', async (t) => {
  const { b, card } = await unpulledLog(t);
  expect(await b.state('chat').cancel(card.id)).toBe('cancelled');
});

test('“Keep it” takes back a Delete that is still waiting for the server', async (t) => {
  const device = await openChat(t);
  const card = await ask(device, 'delete yesterday’s log');
  const { confirm, takeBack, cancel } = device.state('chat');
  const deleting = confirm(card.id);
  takeBack(card.id);

  expect(await deleting).toBe('pending');
  expect(await cancel(card.id)).toBe('cancelled');
  expect(logsOn(device).has('ergs')).toBe(true);
});
