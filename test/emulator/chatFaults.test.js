import '../../dev/fixDate.js';
import { test } from 'node:test';
import { expect } from 'expect';
import { realNow } from '../../dev/clock.js';
import { until } from '../../dev/device/phone.js';
import { chatAthlete, logWith } from '../../dev/eval/chatAthlete.js';
import { watchModel } from '../../dev/model/faults.js';
import { admin, readServer, seedAthlete } from '../../dev/seed.js';
import { allowanceOf } from '../../src/domain/ai/allowance.js';
import { put, remove } from '../../src/domain/records/changes.js';
import { addDays, DAY_MS, toDay } from '../../src/utils/days.js';
import { ask, conversationOn, openChat, replyOn } from '../support/chat.js';

// Here the first hours of a day are still yesterday in UTC.
process.env.TZ = 'Asia/Kolkata';

const LOG_A_ROW = 'log 1 km row in 4:05';

const logsOn = (device) => device.state('records').loggedSessions;
const donesOn = (device) => conversationOn(device).filter(({ text }) => text === 'Done');

/** Collects the id of each distinct save of a log that reaches the device. */
function watchLogWrites(device, onOtherKey) {
  const writes = new Set();
  device.disk.beforeWrite = (key, value) => {
    if (!key.includes('/loggedSessions/')) onOtherKey?.(key, writes);
    else if (JSON.parse(value).pending) writes.add(JSON.parse(value).record.writeId);
  };
  return writes;
}

test('fault 17: a double tap on Confirm writes once', async (t) => {
  const device = await openChat(t);
  const { id } = await ask(device, LOG_A_ROW);
  const writes = watchLogWrites(device);
  const { confirm, cancel } = device.state('chat');
  await Promise.all([confirm(id), confirm(id), cancel(id)]);
  expect(await confirm(id)).toBe('confirmed');
  await device.syncNow();

  expect(writes.size).toBe(1);
  expect(donesOn(device)).toHaveLength(1);
  expect(await readServer(device.uid, 'loggedSessions')).toHaveLength(5);
});

for (const [message, tap, logCount] of [
  [LOG_A_ROW, 'confirm', 5],
  [LOG_A_ROW, 'cancel', 5],
  ['add 20 burpees to yesterday’s log', 'confirm', 4],
]) {
  test(`fault 17: killed before "Done" on "${message}", then ${tap}: one write`, async (t) => {
    const device = await openChat(t);
    const { id, proposedAction } = await ask(device, message);
    await device.syncNow();
    const writes = await new Promise((resolve) => {
      watchLogWrites(device, (key, soFar) => {
        if (soFar.size === 0 || !key.includes('/chatMessages/')) return;
        device.kill();
        resolve(soFar);
      });
      device.state('chat').confirm(id);
    });

    const laterWrites = watchLogWrites(device);
    await device.reopen();
    expect(conversationOn(device).at(-1).actionState).toBe('pending');
    expect(await device.state('chat')[tap](id)).toBe('confirmed');
    await device.syncNow();

    expect(new Set([...writes, ...laterWrites]).size).toBe(1);
    expect(donesOn(device)).toHaveLength(1);
    const logs = await readServer(device.uid, 'loggedSessions');
    expect(logs).toHaveLength(logCount);
    expect(logs).toContainEqual(expect.objectContaining(proposedAction.after));
  });
}

test('fault 17: a card fails visibly once its log has changed, here or on another phone', async (t) => {
  const device = await openChat(t);
  const deletion = await ask(device, 'delete yesterday’s log');
  const edit = await ask(device, 'change my back squat to 5 sets');
  const elsewhere = put('loggedSessions', { ...logsOn(device).get('ergs'), minutes: 45 });
  await device.commit([remove('loggedSessions', logsOn(device).get('squats'))]);
  await device.syncNow();
  await seedAthlete({ login: device.login, changes: [elsewhere] });

  await device.state('chat').confirm(deletion.id);
  await device.state('chat').confirm(edit.id);
  expect(conversationOn(device).filter(({ role }) => role === 'assistant')).toMatchObject([
    { actionState: 'failed', proposedAction: { problem: expect.stringContaining('has changed') } },
    { actionState: 'failed', proposedAction: { problem: expect.stringContaining('was deleted') } },
  ]);
  expect(logsOn(device).get('ergs').minutes).toBe(45);
  expect(logsOn(device).has('squats')).toBe(false);
});

test('fault 18: a pending log is pushed before the coach looks', async (t) => {
  const device = await openChat(t, { realTimers: false });
  const log = logWith({ id: 'pending', date: toDay(Date.now()), work: [['plank', { sets: 3 }]] });
  device.network.intercept = () => 'drop';
  await device.commit([put('loggedSessions', log)]);
  await device.syncNow();
  device.network.intercept = () => {};
  expect(device.state('records').pending.has('loggedSessions/pending')).toBe(true);

  expect((await ask(device, 'delete my last log')).proposedAction.before).toEqual(log);
});

test('fault 18: either side of midnight, the day is the phone’s', async (t) => {
  const today = toDay(Date.now());
  const device = await openChat(t);
  const setClock = (hours, minutes) => {
    device.skewMs = new Date(`${today}T12:00`).setHours(hours, minutes) - Date.now();
  };

  setClock(23, 58);
  device.network.intercept = () => 'drop';
  await ask(device, LOG_A_ROW);
  device.network.intercept = () => {};
  setClock(24, 5);
  device.state('chat').retry();
  expect((await replyOn(device)).proposedAction.after.date).toBe(today);
  expect((await ask(device, LOG_A_ROW)).proposedAction.after.date).toBe(addDays(today, 1));
  expect((await ask(device, 'yesterday was rpe 5')).proposedAction.after.date).toBe(today);
});

test('fault 18: without consent, here or on the server, no model is called', async (t) => {
  const device = await openChat(t);
  const model = watchModel();
  const withdrawn = put('profile', {
    ...device.state('records').profile.get('me'),
    aiConsentAt: null,
  });
  await seedAthlete({ login: device.login, changes: [withdrawn] });
  const requests = [];
  device.network.intercept = ({ url }) => void (url.endsWith('coachChat') && requests.push(url));

  async function expectRefusal() {
    expect((await ask(device, `review my week ${model.tag}`)).status).toBe('failed');
    expect(device.state('chat').failure).toMatch(/switched off/);
  }

  await expectRefusal();
  await device.syncNow();
  await expectRefusal();
  // Once the phone has heard, it sends nothing.
  expect(requests).toHaveLength(1);
  expect(await model.calls()).toEqual([]);
});

test('fault 18: over the allowance no model is called, but advice and plain logs go on', async (t) => {
  const device = await openChat(t);
  const account = admin.firestore.doc(`users/${device.uid}`);
  const { limit, resetsAt } = allowanceOf({ plan: 'free' }, realNow() + DAY_MS);
  await account.update({ aiUsage: { used: limit - 1, resetsAt } });
  await ask(device, LOG_A_ROW);
  expect((await ask(device, 'thanks')).status).toBe('sent');

  const model = watchModel();
  expect((await ask(device, `my chest hurts ${model.tag}`)).status).toBe('failed');
  expect(device.state('chat').failure).toMatch(/allowance/);
  expect(conversationOn(device).at(-2).text).toContain('get medical help');
  expect(await model.calls()).toEqual([]);
  expect((await ask(device, LOG_A_ROW)).actionState).toBe('pending');
  expect((await account.get()).get('aiUsage.used')).toBe(limit);
});

test('fault 10: another account that signs in mid-reply gets nothing of the first', async (t) => {
  const device = await openChat(t);
  const other = await seedAthlete({ changes: chatAthlete() });
  const model = watchModel({ fault: 'stall' });
  await device.state('chat').send(`delete yesterday’s log ${model.tag}`);
  await until(device.stores.chat, ({ reply }) => reply?.text);

  await device.state('account').signOut({ force: true });
  device.login = other.login;
  await device.signIn();
  expect(device.state('chat')).toMatchObject({ reply: null, failure: null });
  await model.lift();

  const theirs = watchModel();
  await ask(device, `thanks ${theirs.tag}`);
  await device.syncNow();
  expect(conversationOn(device)).toHaveLength(2);
  expect(await readServer(other.uid, 'chatMessages')).toHaveLength(2);
  const [{ messages }] = await theirs.calls();
  expect(messages.map(({ role }) => role)).toEqual(['user', 'assistant', 'user']);
});
