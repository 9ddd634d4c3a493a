// Blocks and chat against the stand-in as each kind of real server, with only the three settings.
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'expect';
import range from 'lodash/range.js';
import { midBlockAthlete } from '../../dev/athletes/midBlock.js';
import { onboardedAthlete } from '../../dev/athletes/onboarded.js';
import { askCoach, askForBlock } from '../../dev/eval/ask.js';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { chatAthlete, logWith } from '../../dev/eval/chatAthlete.js';
import { TODAY } from '../../dev/eval/chatCases.js';
import { checkModel } from '../../dev/eval/modelCheck.js';
import { SHAPES } from '../../dev/model/blockAnswer.js';
import { modelTag } from '../../dev/model/faults.js';
import { SERVERS } from '../../dev/model/servers.js';
import { put } from '../../src/domain/records/changes.js';
import { addDays, formatDay } from '../../src/utils/days.js';
import { generatedBlock } from '../support/generatedBlock.js';
import { openModel, SECOND_MS } from '../support/standIn.js';

// Far more than fits a small window: a month of logs, a full plan and a long conversation.
const busy = { ...ATHLETES[0], weeks: 10, ranDaysAgo: range(1, 28) };
const block = requestFor(busy, '2027-01-11');
const note = 'Heavy legs early on, then fine once warm. '.repeat(10);
block.recentLogs = block.recentLogs.map((log) => ({ ...log, note }));
const changes = [
  ...chatAthlete({ today: TODAY }),
  ...range(5, 31).map((ago) => {
    const work = ['run', 'row', 'skiErg'].map((id) => [id, { distanceM: 2000, durationSec: 600 }]);
    const date = addDays(TODAY, -ago);
    return put('loggedSessions', logWith({ id: `log${ago}`, date, work, debrief: { note } }));
  }),
  ...generatedBlock(requestFor({ ...busy, weeks: 2 }, TODAY)).sessions.map((session) =>
    put('plannedSessions', { ...session, id: session.date, blockId: 'build' }),
  ),
];
const turns = ['assistant', 'user', 'user', 'assistant', 'assistant', 'user'].map((role) => ({
  role,
  text: note,
}));

for (const name of Object.keys(SERVERS)) {
  test(`${name}: a whole block, a reply and a card, with no thinking in them`, async (t) => {
    const { newCaller } = await openModel(t, { settings: { name }, callsPerMinute: 8 });
    const reply = await askCoach('how heavy is the sled pull?', newCaller(), { changes, turns });
    const card = await askCoach('yesterday’s row was 4:09, not 4:12', newCaller(), {
      changes,
      turns,
    });
    const { written, failure } = await askForBlock(block, newCaller());

    expect(reply).toMatchObject({ text: expect.stringContaining('103 kg'), failure: null });
    expect(card).toMatchObject({ text: expect.stringMatching(/^Let me fix that\.\s*$/) });
    expect(card.action.after.items[0].durationSec).toBe(249);
    expect([written.length, failure]).toEqual([block.slots.length, null]);
    expect(JSON.stringify([reply.lines, card.lines, written])).not.toMatch(/Mulling|think>/);
  });
}

test('a small window is given the session or log that the message speaks of', async (t) => {
  const { newCaller } = await openModel(t);
  const athlete = { changes: midBlockAthlete({ today: TODAY, source: 'planner' }) };
  const ask = (message) => askCoach(message, newCaller(), athlete);
  const weekdayIn = (days) => formatDay(addDays(TODAY, days), 'EEEE');

  expect((await ask('what is on tomorrow?')).text).toMatch(/tomorrow[^]*Warm-up/);
  expect((await ask('what is coming up?')).text.match(/^- /gm)).toHaveLength(4);
  const skip = await ask(`skip ${weekdayIn(5)}’s session`);
  expect(skip.action.summary).toContain(formatDay(addDays(TODAY, 5)));
  const deletion = await ask(`delete ${weekdayIn(-6)}’s log`);
  expect(deletion.action.before.date).toBe(addDays(TODAY, -6));
});

const user = { role: 'user', content: '{}' };
const callDefault = ({ settings }, extra) =>
  fetch(`${settings.baseUrl}/chat/completions`, {
    method: 'POST',
    body: JSON.stringify({ model: settings.name, messages: [user], ...extra }),
  });

test('the default stand-in refuses what any of those servers refuses', async (t) => {
  const { model } = await openModel(t);
  const withTool = (parameters) => ({
    tools: [{ function: { parameters } }],
    reasoning_effort: 'none',
  });
  for (const extra of [
    { max_tokens: 9 },
    { max_completion_tokens: 9 },
    { tools: [{}] },
    { response_format: { type: 'json_schema', json_schema: { strict: false } } },
    { response_format: { type: 'json_schema' }, stream: true },
    withTool({ maxItems: 50 }),
    withTool({ pattern: '\\S' }),
    { messages: [user, user] },
    { messages: [{ ...user, role: 'system' }, user] },
    { messages: [{ ...user, content: 'word '.repeat(4096) }] },
    { reasoning_effort: 'none' },
  ]) {
    expect([extra, (await callDefault(model, extra)).status]).toEqual([extra, 400]);
  }
});

test('the default stand-in queues, thinks against its output cap and has a rate limit', async (t) => {
  const steps = [];
  async function answerOf() {
    steps.push('begins');
    await sleep(20);
    steps.push('ends');
    return { text: 'word '.repeat(1000) };
  }
  const { model } = await openModel(t, { answerOf, callsPerMinute: 2, minuteMs: 600_000 });
  const [first] = await Promise.all([callDefault(model), callDefault(model)]);
  expect(steps).toEqual(['begins', 'ends', 'begins', 'ends']);
  expect(await first.text()).toMatch(/<think>[^]*"finish_reason":"length"/);
  const { status, headers } = await callDefault(model);
  expect([status, headers.get('Retry-After')]).toEqual([429, null]);
});

test('a prompt of any size leaves room for its answer, before the window is known', async (t) => {
  const settings = { name: 'llama.cpp' };
  const cutShort = new Set();
  async function onANewServer(what, ask, answerOf) {
    const { newCaller, logged } = await openModel(t, { settings, answerOf });
    const answer = await ask(newCaller());
    if (logged.some(({ finishReason }) => finishReason === 'length')) cutShort.add(what);
    return answer;
  }
  const slots = block.slots.slice(0, 1);
  for (const count of range(10, 20)) {
    const request = { ...block, slots, recentLogs: block.recentLogs.slice(0, count) };
    const { written } = await onANewServer('block', (caller) => askForBlock(request, caller));
    expect([count, written.length]).toEqual([count, 1]);
  }
  const text = 'Run easy. '.repeat(50).trim();
  for (const words of range(0, 1200, 60)) {
    const said = turns.map(({ role }) => ({ role, text: 'word '.repeat(words / turns.length) }));
    const athlete = { changes: onboardedAthlete({ today: TODAY }), turns: said };
    const ask = (caller) => askCoach('what now?', caller, athlete);
    expect(await onANewServer('reply', ask, () => ({ text }))).toMatchObject({
      text,
      failure: null,
    });
  }
  expect([...cutShort]).toEqual(['block', 'reply']);
});

for (const shape of Object.keys(SHAPES)) {
  test(`ten good sessions sent as "${shape}" are the same ten, at the first ask`, async (t) => {
    const { newCaller, logged } = await openModel(t, { settings: { name: 'openai' } });
    const ten = { ...block, slots: block.slots.slice(0, 10) };
    const sentAs = (fault) => askForBlock({ ...ten, focusNote: modelTag({ fault }) }, newCaller());
    const { written } = await sentAs(shape);
    expect(written).toHaveLength(10);
    expect(written).toEqual((await sentAs('exact')).written);
    expect(logged).toEqual([]);
  });
}

async function check(t, { change, ...options }) {
  const { model } = await openModel(t, options);
  const said = [];
  const works = await checkModel(
    { ...model.settings, ...change?.(model.settings) },
    { say: (line) => said.push(line), waits: { retryMs: SECOND_MS } },
  );
  return { works, said: said.join('\n') };
}

test('check-model passes a server that works, and says what it had to adapt to', async (t) => {
  const { works, said } = await check(t, { settings: { name: 'ollama' } });
  expect(works).toBe(true);
  expect(said).toMatch(/✓ One week.*\n✓ One reply.*\n✓ One tool call.*\n.*MODEL_CONTEXT_TOKENS/);
});

const MISTAKES = {
  'an address without its /v1': [
    { change: ({ baseUrl }) => ({ baseUrl: new URL(baseUrl).origin }) },
    /usually in \/v1.\n.*status 404/,
  ],
  'a context that is no number': [
    { change: () => ({ contextTokens: '4k' }) },
    /MODEL_CONTEXT_TOKENS must be a whole number/,
  ],
  'an effort that the model lacks': [
    { settings: { name: 'openai', reasoningEffort: 'none' } },
    /Change MODEL_REASONING_EFFORT.*\n.*parameter reasoning_effort/,
  ],
  'a model that only chats': [
    { answerOf: () => ({ text: 'Happy to help!' }) },
    /held no session[^]*✗ One tool call: no card/,
  ],
};
for (const [mistake, [options, advice]] of Object.entries(MISTAKES)) {
  test(`check-model says what to change for ${mistake}`, async (t) => {
    expect(await check(t, options)).toEqual({ works: false, said: expect.stringMatching(advice) });
  });
}
