// The export is whole, or says what it leaves out.
import { test } from 'node:test';
import { expect } from 'expect';
import times from 'lodash/times.js';
import { aLog, aMessage, aReplacedEdit, aTrashedCopy } from '../../dev/device/records.js';
import { doneFor, newMessage } from '../../src/domain/chat/messages.js';
import { put } from '../../src/domain/records/changes.js';
import { FORMAT } from '../../src/domain/records/format.js';
import { CHAT_KEPT } from '../../src/stores/sync/pull.js';
import { idsOn, openPhone } from '../support/memoryPhones.js';

async function exportOf(phone) {
  const { missing, share } = await phone.stores.prepareExport();
  await share();
  const data = JSON.parse(phone.sharedFiles.at(-1).text);
  expect(data).toMatchObject({ format: 'sledline-export', version: FORMAT, missing });
  return data;
}

test('it holds a log just made on another phone, replaced edits and Recently deleted', async () => {
  const phone = await openPhone([aReplacedEdit(aLog('lost')), aTrashedCopy(aLog('deleted'))]);
  phone.server.receive([aLog('new')]);
  expect(await exportOf(phone)).toMatchObject({
    missing: [],
    loggedSessions: [{ id: 'new' }],
    replaced: [{ record: { id: 'lost' } }],
    trash: [{ record: { id: 'deleted' } }],
  });
});

test('it holds all 5,001 logs straight after a restart, on a device that fits half of them', async () => {
  const phone = await openPhone();
  phone.server.receive(times(5001, (n) => aLog(`log${n}`)));
  phone.disk.beforeWrite = (key) => {
    if (key.includes('/log') && phone.disk.values.size > 2340) throw new Error('disk is full');
  };
  await phone.syncNow();
  await phone.reopen();
  const { missing, loggedSessions } = await exportOf(phone);
  expect([missing, loggedSessions.length]).toEqual([[], 5001]);
});

test('it holds a card whose "Done" is the oldest message on the device', async () => {
  const card = newMessage({ id: 'card', createdAt: 1 });
  const later = times(CHAT_KEPT - 1, (at) => newMessage({ id: `m${at}`, createdAt: at + 2 }));
  const phone = await openPhone(
    [card, doneFor(card), ...later].map((each) => put('chatMessages', each)),
  );
  expect(idsOn(phone, 'chatMessages')).not.toContain('card');
  expect((await exportOf(phone)).chatMessages).toHaveLength(CHAT_KEPT + 1);
});

test('offline it holds unsynced work, and names each thing that it lacks', async () => {
  const chat = times(CHAT_KEPT + 1, (n) => aMessage(`m${n}`, { createdAt: n }));
  const phone = await openPhone([...chat, aLog('newer'), aLog('damaged')], { signIn: false });
  phone.server.documents.get('users/sam/loggedSessions/newer').format = FORMAT + 1;
  phone.server.documents.get('users/sam/loggedSessions/damaged').items = 'none';
  await phone.signIn();
  phone.setOnline(false);
  await phone.commit([aLog('unsynced')]);

  expect(await exportOf(phone)).toMatchObject({
    loggedSessions: [{ id: 'unsynced' }],
    missing: [/other devices/, /Earlier chat/, /^1 record .* later/, /^1 damaged/].map((words) =>
      expect.stringMatching(words),
    ),
  });
});

test('signing out removes the file, and ends an export that is still being gathered', async () => {
  const phone = await openPhone();
  await exportOf(phone);
  const signingOut = phone.state('account').signOut();
  expect(await phone.stores.prepareExport()).toBeNull();
  await signingOut;
  expect(phone.sharedFiles).toEqual([]);
});
