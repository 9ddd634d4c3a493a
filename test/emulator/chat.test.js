import '../../dev/fixDate.js';
import { test } from 'node:test';
import { expect } from 'expect';
import { until } from '../../dev/device/phone.js';
import { chatAthlete, logWith } from '../../dev/eval/chatAthlete.js';
import { modelTag, watchModel } from '../../dev/model/faults.js';
import { readServer } from '../../dev/seed.js';
import { put } from '../../src/domain/records/changes.js';
import { createAiService } from '../../src/services/ai/aiService.js';
import { addDays, toDay } from '../../src/utils/days.js';
import { serveAiFunctions } from '../support/aiFunctions.js';
import { ask, conversationOn, openChat, replyOn } from '../support/chat.js';

const today = toDay(Date.now());

async function serverLogs(device) {
  await device.syncNow();
  return new Map((await readServer(device.uid, 'loggedSessions')).map((log) => [log.id, log]));
}

test('all four actions go from the model, through Confirm, to the server', async (t) => {
  const device = await openChat(t);
  const model = watchModel({ pace: 5000 });
  async function confirmed(message, type) {
    const card = await ask(device, `${message} ${model.tag}`);
    expect(card).toMatchObject({ actionState: 'pending', proposedAction: { type } });
    expect(await device.state('chat').confirm(card.id)).toBe('confirmed');
    expect(conversationOn(device).at(-1).text).toBe('Done');
    return card.proposedAction;
  }

  const { after } = await confirmed('log 3x8 keg toss at 33 lb', 'log');
  await confirmed('yesterday’s row was 4:09, not 4:12', 'edit');
  await confirmed('debrief for yesterday: energy 2, slept 6 hours', 'debrief');
  await confirmed('delete the back squat log', 'delete');

  const logs = await serverLogs(device);
  expect(logs.get(after.id)).toMatchObject({
    source: 'chat',
    items: [{ exerciseId: 'ai-kegtoss', sets: 3, reps: 8, loadKg: 14.97 }],
  });
  expect(logs.get('ergs')).toMatchObject({
    items: [{ durationSec: 249 }, { durationSec: 430 }],
    debrief: { note: 'Legs went at rep 70.', rpe: 8, energy: 2, sleepHours: 6 },
  });
  expect(logs.has('squats')).toBe(false);
  expect(await readServer(device.uid, 'exercises')).toMatchObject([{ notes: 'Added by AI' }]);
  expect(await model.calls()).toHaveLength(4);
});

test('an unconfirmed proposal changes no log, and card states survive a restart', async (t) => {
  const device = await openChat(t);
  const before = await serverLogs(device);
  await ask(device, 'log 3x8 keg toss');
  await ask(device, 'change yesterday’s row to 3:59');
  await ask(device, 'yesterday was rpe 3');
  await device.state('chat').cancel((await ask(device, 'delete yesterday’s log')).id);

  await device.reopen();
  const cards = conversationOn(device).filter((message) => message.proposedAction);
  expect(cards.map((card) => card.actionState)).toEqual([
    'pending',
    'pending',
    'pending',
    'cancelled',
  ]);
  expect(await device.state('chat').confirm(cards[3].id)).toBe('cancelled');
  expect(await serverLogs(device)).toEqual(before);
  expect(device.state('records').loggedSessions).toEqual(before);
  expect(await readServer(device.uid, 'exercises')).toEqual([]);
});

test('with two logs on a day the coach asks, then takes the one chosen', async (t) => {
  const device = await openChat(t);
  const question = await ask(device, 'delete the log from 3 days ago');
  expect(question).toMatchObject({
    text: expect.stringContaining('Which one'),
    proposedAction: null,
  });
  expect((await ask(device, 'the first')).proposedAction.before.id).toBe('morningRun');
});

test('a model with room gets 14 days, 30 logs, recent turns and a scoreboard of all time', async (t) => {
  const changes = chatAthlete({ weightUnit: 'lb' });
  const { record: session } = changes.find(({ kind }) => kind === 'plannedSessions');
  for (const days of [-1, 13, 14]) {
    changes.push(
      put('plannedSessions', { ...session, id: `in${days}`, date: addDays(today, days) }),
    );
  }
  for (let days = 10; days < 50; days += 1) {
    const work = [['skiErg', { distanceM: 1000, durationSec: 300 - days }]];
    changes.push(
      put('loggedSessions', logWith({ id: `ski${days}`, date: addDays(today, -days), work })),
    );
  }
  const device = await openChat(t, { changes });
  const served = await serveAiFunctions({ name: 'openai' });
  t.after(served.close);
  // By this process's date, no token is in force.
  t.mock.method(served.auth, 'verifyIdToken', async () => ({ uid: device.uid }));
  const { getIdToken } = device.services.auth;
  Object.assign(device.services.ai, createAiService({ functionsUrl: served.url, getIdToken }));
  await ask(device, 'log 1 km row in 4:05');
  const model = watchModel({ pace: 5000 });
  await ask(device, `how is my ski going? ${model.tag}`);

  const [{ messages, tools }] = await model.calls();
  const context = JSON.parse(messages[1].content);
  expect(tools).toHaveLength(5);
  expect(context).toMatchObject({ today, profile: { division: 'Men Open', weightUnit: 'lb' } });
  expect(context.plan.map(({ id }) => id)).toEqual(['repeats', 'in13']);
  expect(context.logs).toHaveLength(30);
  expect(context.logs[0].debrief).toEqual({ note: 'Legs went at rep 70.', rpe: 8 });
  expect(context.scoreboard.rows.slice(2, 4)).toMatchObject([
    { name: 'SkiErg', latest: '4:11' },
    { name: 'Sled push', raceStandard: expect.stringMatching(/^50 m · 335/) },
  ]);
  expect(context.cards).toMatchObject([{ state: 'pending' }]);
  expect(messages[3].content).toBe('log 1 km row in 4:05');
  expect(JSON.stringify(messages)).not.toMatch(new RegExp(`${device.uid}|${device.login}`));
});

test('Stop keeps the words so far and makes no card', async (t) => {
  const device = await openChat(t);
  const model = watchModel({ fault: 'stall' });
  await device.state('chat').send(`delete yesterday’s log ${model.tag}`);
  await until(device.stores.chat, ({ reply }) => reply?.text);
  device.state('chat').stop();
  await model.lift();
  expect(await replyOn(device)).toMatchObject({
    text: expect.stringMatching(/^Let me/),
    status: 'stopped',
    proposedAction: null,
  });
});

test('a reply that breaks off is failed, and Retry replaces it', async (t) => {
  const device = await openChat(t);
  for (const fault of ['length', 'silent', 'drop']) {
    const model = watchModel({ fault, pace: 5000 });
    expect((await ask(device, `what is on today? ${model.tag}`)).status).toBe('failed');
    await model.lift();
    device.state('chat').retry();
    expect(await replyOn(device)).toMatchObject({
      status: 'sent',
      text: expect.stringMatching(/^You have \*\*Kilometre repeats[^*]*\*\*[^*]+$/),
    });
  }
  expect(conversationOn(device)).toHaveLength(6);
});

test('safety advice is given when the model fails, and when the server is out of reach', async (t) => {
  const device = await openChat(t);
  await ask(device, `my heart keeps fluttering ${modelTag({ fault: 500 })}`);
  device.network.intercept = () => 'drop';
  await ask(device, 'and now I feel faint');
  const exchange = [
    { role: 'user' },
    { text: expect.stringContaining('get medical help') },
    { status: 'failed' },
  ];
  expect(conversationOn(device)).toMatchObject([...exchange, ...exchange]);
});
