// The coach's cards from message to Confirm: the stand-in's call, the server's checks, then the phone.
import { test } from 'node:test';
import { expect } from 'expect';
import noop from 'lodash/noop.js';
import { logDone, midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { until } from '../../dev/device/phone.js';
import { logWith, plannedChatAthlete } from '../../dev/eval/chatAthlete.js';
import { TODAY } from '../../dev/eval/chatCases.js';
import { answerCoach } from '../../dev/model/coach.js';
import { answerMessage } from '../../functions/src/coach/answer.js';
import { conversationOf } from '../../src/domain/chat/messages.js';
import { readPlanCard } from '../../src/domain/chat/planCards.js';
import { patch, put, remove } from '../../src/domain/records/changes.js';
import { newFindings } from '../../src/domain/suggestions/faults.js';
import { contentOf } from '../../src/domain/sync/versions.js';
import { openTraining } from '../support/suggestions.js';

/** `phone.call` stands in for the model's next tool call, and `phone.told` is the data it was given. */
async function openChat(changes = plannedChatAthlete({ today: TODAY })) {
  function* ask(prompts) {
    const [data, ...turns] = prompts()
      .next()
      .value.messages.map(({ content }) => content);
    phone.told = JSON.parse(data);
    const { text, toolCall } = answerCoach(turns, phone.told);
    const call = phone.call ?? toolCall;
    yield { type: 'text', text };
    if (call) yield { type: 'tool-call', toolName: call.name, input: call.input };
  }
  function stream(name, request) {
    const { blocks, logs, ...training } = phone.training();
    const read = () => ({ ...training, blocks: [...blocks.values()], logs, scoredLogs: logs });
    const takeModel = () => ({ ask, deliver: noop, log: noop });
    return answerMessage(request, { reader: { basics: read, training: read }, takeModel, now: 1 });
  }
  const phone = await openTraining({ today: TODAY, changes, ai: { stream } });
  const { device } = phone;
  const messages = () => conversationOf(device.state('records').chatMessages);

  return Object.assign(phone, {
    messages,
    session: (id) => phone.training().plannedSessions.get(id),
    newLogs: () => phone.training().logs.filter(({ source }) => source === 'chat'),
    async say(message) {
      await device.state('chat').send(message);
      await until(device.stores.chat, ({ reply }) => !reply);
      expect(device.state('chat').failure).toBeNull();
      return messages().at(-1);
    },
    async confirm({ id }, choices) {
      await device.state('chat').confirm(id, choices);
      const { actionState, proposedAction } = messages().find((message) => message.id === id);
      return proposedAction.problem || actionState;
    },
  });
}

const CHANGES = {
  'move today’s session to tomorrow': { repeats: { date: '2027-03-13' } },
  'move the session I missed to Saturday': { missedRow: { date: '2027-03-13' } },
  'swap today with Sunday': { repeats: { date: '2027-03-14' }, longRun: { date: TODAY } },
  'skip leg day': { legs: { skipped: true } },
  'shorten Sunday’s run to 30 min': { longRun: { items: [{ distanceM: 4400 }] } },
  'replace Thursday with a 6x400m run at interval pace': {
    tempo: { items: [{ sets: 6, distanceM: 400, paceSecPerKm: 283 }] },
  },
  'make next week easier': {
    legs: { items: [{ sets: 2, loadKg: 85 }] },
    tempo: { intensity: 'easy' },
  },
  'I’m away from Saturday to Tuesday': {
    longRun: { skipped: true },
    legs: { skipped: true },
    tempo: { intensity: 'easy' },
  },
};

for (const [message, expected] of Object.entries(CHANGES)) {
  test(`“${message}” changes the plan on Confirm and not before, and can be undone`, async () => {
    const phone = await openChat();
    const before = phone.training();
    const card = await phone.say(message);
    expect(phone.training().sessions).toEqual(before.sessions);

    await Promise.all([phone.confirm(card), phone.confirm(card)]);
    const changed = phone.training().sessions.filter((one) => !before.sessions.includes(one));
    expect(Object.fromEntries(changed.map((one) => [one.id, one]))).toMatchObject(expected);
    expect(changed).toHaveLength(Object.keys(expected).length);
    expect(phone.messages().at(-1).text).toBe('Done');

    await phone.device.state('chat').undo();
    const contentsOf = ({ profile, sessions }) => [profile, ...sessions].map(contentOf);
    expect(contentsOf(phone.training())).toEqual(contentsOf(before));
    expect(phone.messages().at(-1)).toMatchObject({ id: card.id, actionState: 'cancelled' });
  });
}

test('an added session joins its block and the library, and its card names a new finding', async () => {
  const phone = await openChat();
  const work = 'Run 6x400m\nKeg toss 3x8';
  const input = { change: 'add', date: 'tomorrow', title: 'Track', intensity: 'hard', work };
  phone.call = { name: 'proposePlanChange', input };
  const card = await phone.say('give me something hard');
  const revision = readPlanCard(card.proposedAction, phone.training());
  expect(newFindings(revision, phone.training())).toContainEqual(
    expect.objectContaining({ message: 'Two hard days in a row in week 2' }),
  );
  expect(await phone.confirm(card)).toBe('confirmed');
  const added = phone.ahead().find(({ title }) => title === 'Track');
  expect(added).toMatchObject({ blockId: 'build', date: '2027-03-13' });
  expect(phone.training().library.get(added.items[1].exerciseId).name).toBe('Keg toss');
});

const MEANWHILE = {
  edited: [(session) => patch('plannedSessions', session, { title: 'My parkrun' }), /has changed/],
  deleted: [(session) => remove('plannedSessions', session), /has changed/],
  logged: [logDone, /already logged/],
};
for (const [what, [change, problem]] of Object.entries(MEANWHILE)) {
  test(`a card fails once its session has been ${what} on another phone`, async () => {
    const phone = await openChat();
    const card = await phone.say('skip today’s session');
    phone.device.server.receive([change(phone.session('repeats'))]);
    expect(await phone.confirm(card)).toMatch(problem);
    expect(phone.session('repeats')?.skipped).toBeFalsy();
  });
}

test('a card for some days fails once they have gained a session, and spares an edited one', async () => {
  const phone = await openChat();
  const first = await phone.say('ease next week');
  await phone.commit([
    put('plannedSessions', { ...phone.session('tempo'), id: 'own', edited: true }),
  ]);
  expect(await phone.confirm(first)).toMatch(/has changed/);

  expect(await phone.confirm(await phone.say('ease next week'))).toBe('confirmed');
  expect(['tempo', 'own'].map((id) => phone.session(id).intensity)).toEqual(['easy', 'hard']);
});

const REFUSED = [
  [{ change: 'constructor' }, /couldn’t turn/],
  [{ change: 'skip', sessionId: 'invented' }, /can’t find/],
  [{ change: 'move', sessionId: 'repeats', date: '2027-02-30' }, /couldn’t turn/],
  [{ change: 'move', sessionId: 'repeats', date: '2027-03-11' }, /has passed/],
  [{ change: 'move', sessionId: '2027-03-14', date: '2027-03-14' }, /already on Sun 14 Mar/],
  [{ change: 'shorten', sessionId: 'repeats', minutes: -5 }, /couldn’t turn/],
  [{ change: 'rewrite', sessionId: 'repeats' }, /couldn’t write/],
  [{ change: 'timeAway', date: '2027-03-20', lastDate: '2027-03-15' }, /couldn’t turn/],
];
test('a call that makes no sense makes no card', async () => {
  const phone = await openChat();
  for (const [input, sentence] of REFUSED) {
    phone.call = { name: 'proposePlanChange', input };
    const text = expect.stringMatching(sentence);
    expect(await phone.say('please')).toMatchObject({ proposedAction: null, text });
  }
});

test('the coach is told of missed sessions, phases and weekdays', async () => {
  const logOf = (session, daysAgo) => daysAgo > 2 && logDone(session);
  const phone = await openChat(midBlockAthlete({ today: TODAY, aiConsentAt: 1, logOf }));
  await phone.say('how am I doing?');
  expect(phone.told).toMatchObject({
    missed: [{ date: '2027-03-10', weekday: 'Wed', state: 'missed' }],
    blocks: [{ phases: expect.stringMatching(/^Base to .*Build to .*Specific to .*Taper to /) }],
  });
  expect([phone.told.plan[0].weekday, phone.told.logs[0].weekday]).toEqual(['Fri', 'Mon']);
});

test('chat refuses what the forms refuse: an impossible run, and a total below its splits', async () => {
  const phone = await openChat();
  const work = [
    ['race', { durationSec: 5400 }],
    ['run', { sets: 8, distanceM: 1000, durationSec: 540 }],
  ];
  const race = logWith({ id: 'race', date: '2026-12-29', purpose: 'race', work });
  await phone.commit([put('loggedSessions', race)]);
  for (const message of ['change the race on 29 Dec to 1:08:20', 'log 5 km run in 2:30']) {
    const text = expect.stringMatching(/can’t (save|read)/);
    expect(await phone.say(message)).toMatchObject({ proposedAction: null, text });
  }
});

test('a session that was logged by the form meanwhile is “Already logged”', async () => {
  const phone = await openChat();
  const card = await phone.say('I did today’s session');
  await phone.commit([logDone(phone.session('repeats'))]);
  expect(await phone.confirm(card)).toBe('Already logged.');
  expect(phone.newLogs()).toEqual([]);
});

test('a log that answers a planned session is linked to it, unless the athlete unlinks it', async () => {
  const phone = await openChat();
  const linkOf = async (message) =>
    (await phone.say(message)).proposedAction.after.plannedSessionId;
  await phone.commit([patch('plannedSessions', phone.session('longRun'), { date: '2027-03-11' })]);
  expect(await linkOf('ran 4x1km in 4:45')).toBe('repeats');
  expect(await linkOf('ran 8k in 48:00 yesterday')).toBe('longRun');
  expect(await linkOf('ran 8k in 48:00')).toBe('longRun');
  expect(await linkOf('I did yesterday’s session')).toBe('longRun');
  for (const other of ['ran 4 km in 22:00', 'ran 1 km in 4:45', 'rowed 4x1km in 4:05']) {
    expect(await linkOf(other)).toBeNull();
  }

  await phone.confirm(await phone.say('ran 4x1km in 4:45'), { unlinks: true });
  expect(phone.newLogs()).toMatchObject([{ plannedSessionId: null, title: '' }]);
  await phone.confirm(await phone.say('ran 4x1km in 4:40'));
  expect(phone.training().loggedIds.get('repeats').items).toMatchObject([{ durationSec: 280 }]);
});

test('an RPE on a training day is that session’s debrief, and sleep alone ticks nothing off', async () => {
  const phone = await openChat();
  const { proposedAction } = await phone.say('slept 5 hours');
  expect(proposedAction.after.plannedSessionId).toBeNull();

  await phone.confirm(await phone.say('felt great today, RPE 7'));
  expect(phone.newLogs()).toMatchObject([
    { plannedSessionId: 'repeats', debrief: { rpe: 7 }, items: [{ sets: 4, paceSecPerKm: null }] },
  ]);
});
