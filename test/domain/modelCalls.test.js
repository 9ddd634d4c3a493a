// How a run waits, stops and counts its cost, and what it keeps from the athlete.
import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import { askCoach, askForBlock } from '../../dev/eval/ask.js';
import { ATHLETES, requestFor } from '../../dev/eval/blockAthletes.js';
import { modelTag } from '../../dev/model/faults.js';
import { THOUGHT } from '../../dev/model/standIn.js';
import { batchesOf } from '../../functions/src/ai/batches.js';
import { createObjectFinder, readObject } from '../../functions/src/ai/jsonObjects.js';
import { failureOf } from '../../functions/src/ai/modelFailure.js';
import { createThinkingFilter } from '../../functions/src/ai/thinking.js';
import { writeBlock } from '../../functions/src/ai/writeBlock.js';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { openModel } from '../support/standIn.js';

const block = requestFor(ATHLETES[0], '2027-01-11');
const datesIn = (...weeks) =>
  block.slots.flatMap((slot) => (weeks.includes(slot.week) ? slot.date : []));
const firstWeeks = (count, wishes = {}) => ({
  ...block,
  slots: block.slots.filter(({ week }) => week <= count),
  focusNote: `My secret knee ${modelTag(wishes)}`,
});

test('a block is asked for in date order: its first week day by day, then in half weeks', () => {
  const batches = batchesOf(block);
  expect(batches.flatMap(({ slots }) => slots)).toEqual(block.slots);
  expect(Object.values(countBy(batches, 'week'))).toEqual([5, ...Array(11).fill(2)]);
});

test('a stalled call holds up no other', async (t) => {
  const { newCaller } = await openModel(t);
  const stopper = new AbortController();
  const dates = [];
  const [stalled, ...others] = datesIn(1, 2, 3);
  const caller = newCaller({ signal: stopper.signal });
  const reading = async () => {
    const request = firstWeeks(3, { fault: 'stall', on: stalled });
    for await (const { session } of writeBlock(request, caller)) {
      dates.push(session.date);
      if (dates.length === others.length) stopper.abort(new AiFailure('stopped'));
    }
  };
  await expect(reading()).rejects.toMatchObject({ code: 'stopped' });
  expect(dates.sort()).toEqual(others);
  expect(caller.tally()).toEqual({ billed: 3, delivered: 3 });
});

test('a call that falls silent is given up, and what it left is asked for again', async (t) => {
  const { newCaller, logged } = await openModel(t);
  const request = firstWeeks(1, { fault: 'stall', on: datesIn(1)[2] });
  const fellSilent = () => logged.some(({ why }) => why === 'silent');
  const beforeCall = () => fellSilent() && (request.focusNote = '');
  const { written } = await askForBlock(
    request,
    newCaller({ beforeCall, waits: { nextWordMs: 500 } }),
  );
  expect(written).toHaveLength(request.slots.length);
  expect(fellSilent()).toBe(true);
});

test('time spent in a server’s queue is not a timeout', async (t) => {
  const settings = { name: 'ollama', contextTokens: 4096 };
  const { newCaller, logged } = await openModel(t, { settings, tokensPerSec: 2000 });
  const { written } = await askForBlock(block, newCaller({ waits: { firstWordMs: 3000 } }));
  expect([written.length, logged]).toEqual([block.slots.length, []]);
});

test('a limit that lasts a minute and gives no Retry-After is waited out', async (t) => {
  const { newCaller, logged } = await openModel(t, {
    settings: { name: 'rate-limited' },
    callsPerMinute: 4,
  });
  expect((await askForBlock(block, newCaller())).written).toHaveLength(block.slots.length);
  expect(logged[0]).toMatchObject({ why: 'busy', status: 429 });
});

for (const [fault, code] of [
  [401, 'model'],
  [429, 'busy'],
  [500, 'model'],
]) {
  test(`a server that keeps answering ${fault} is asked for no further week, at no cost`, async (t) => {
    const { newCaller, logged } = await openModel(t, { settings: { concurrency: 1 } });
    const caller = newCaller();
    expect((await askForBlock(firstWeeks(4, { fault }), caller)).failure.code).toBe(code);
    expect(logged.filter(({ status }) => status === fault)).toHaveLength(
      { 401: 1, 429: 7, 500: 3 }[fault],
    );
    expect(caller.tally()).toEqual({ billed: 0, delivered: 0 });
  });
}

test('logs keep the finish reason and why a session was skipped, and no text', async (t) => {
  const { newCaller, logged } = await openModel(t);
  const [on] = datesIn(1);
  expect((await askForBlock(firstWeeks(1, { fault: 'invalid', on }), newCaller())).skipped).toEqual(
    [on],
  );
  await askForBlock(firstWeeks(1, { fault: 'length' }), newCaller());
  expect(logged).toContainEqual({ what: 'A session was skipped', reasons: ['shape'] });
  expect(logged).toContainEqual(expect.objectContaining({ finishReason: 'length' }));
  expect(JSON.stringify(logged)).not.toContain('knee');
});

test('each server’s way of wording an error is understood', () => {
  const read = (statusCode, body) =>
    failureOf({ statusCode, responseBody: JSON.stringify(body) }, {}).details;
  expect(read(429, { error: { code: 'insufficient_quota' } }).why).toBe('credit');
  expect(read(400, { message: 'Conversation roles must alternate' }).why).toBe('systemRole');
  expect(read(400, [{ error: { code: 400, status: 'INVALID_ARGUMENT' } }])).toMatchObject({
    why: 'refused',
    code: 'INVALID_ARGUMENT',
  });
  expect(read(400, { message: 'The maximum context length is 8192 tokens' })).toMatchObject({
    why: 'context',
    contextTokens: 8192,
  });
  expect(read(400, { error: { code: 'my sore knee', param: 'my sore knee' } })).toEqual({
    why: 'refused',
    status: 400,
  });
});

const cutUp = (text, sizes) => {
  let rest = text;
  const take = (size) => [rest.slice(0, size), (rest = rest.slice(size))][0];
  return [...sizes.map(take), rest];
};
const anyCuts = (check) =>
  fc.assert(fc.property(fc.array(fc.nat(7), { maxLength: 80, size: 'max' }), check), { seed: 3 });

test('thinking is taken out under any of its tags, wherever the chunks end', () => {
  const answer = 'Keep it < 5:00 [easy].';
  for (const text of [
    `<think>${THOUGHT}</think>\n\n${answer}`,
    ` <Thinking>\nWall balls?</Thinking>${answer}`,
    `[THINK]Wall balls?[/THINK]${answer}`,
    `<|channel|>analysis<|message|>Wall balls?<|end|><|channel|>final<|message|>${answer}`,
    `${THOUGHT}</think>${answer}`,
    `${answer}<think>and never closed`,
  ]) {
    anyCuts((sizes) => {
      const filter = createThinkingFilter({});
      const parts = [...cutUp(text, sizes).flatMap(filter.push), ...filter.end()];
      expect(parts.map((part) => part.text).join('')).toBe(answer);
    });
  }
});

test('thinking that nothing gives away is taken back, and held back from then on', async (t) => {
  const answerOf = () => ({
    text: `Wall balls cost most here. ${THOUGHT.repeat(9)}</think>Run more.`,
  });
  const { newCaller } = await openModel(t, {
    answerOf,
    tokensPerSec: 1000,
    settings: { name: 'vllm' },
  });
  expect((await askCoach('what now?', newCaller())).text).toBe('Run more.');
  expect(JSON.stringify((await askCoach('and now?', newCaller())).lines)).not.toContain('Wall');
});

test('an object is found whatever its strings hold, wherever the chunks end', () => {
  const text = 'A "plan" {here: {"a": "x}{\\"", "b": "a 24" box", "c": [1,],} and } more';
  anyCuts((sizes) => {
    const [{ source }] = cutUp(text, sizes).flatMap(createObjectFinder());
    expect(readObject(source)).toEqual({ a: 'x}{"', b: 'a 24" box', c: [1] });
  });
});
