import { test } from 'node:test';
import { expect } from 'expect';
import * as fc from 'fast-check';
import { AiFailure } from '../../src/domain/ai/failures.js';
import { readStreamLines } from '../../src/domain/ai/streamLines.js';

const SEEDED = { seed: 16, numRuns: 300 };
const DONE = { type: 'done' };

const bytesOf = (lines, ending = '\n') =>
  Buffer.from(lines.map((line) => JSON.stringify(line) + ending).join(''));

function cutAt(bytes, places) {
  const cuts = places.map((place) => place % (bytes.length + 1)).sort((a, b) => a - b);
  return [0, ...cuts].map((from, index) => bytes.subarray(from, cuts[index]));
}

async function read(chunks) {
  const lines = [];
  try {
    for await (const line of readStreamLines(chunks)) lines.push(line);
    return { lines };
  } catch (error) {
    return { lines, error };
  }
}

const someLines = fc.array(
  fc.string({ unit: 'binary' }).map((text) => ({ type: 'text', text: `${text}\n×🏃` })),
);
const somePlaces = fc.array(fc.nat(), { maxLength: 40, size: 'max' });

test('fault 16: lines come back whole wherever chunks split them or their characters', () =>
  fc.assert(
    fc.asyncProperty(
      someLines,
      somePlaces,
      fc.constantFrom('\n', '\r\n', '\n\n'),
      async (lines, places, ending) => {
        expect(await read(cutAt(bytesOf([...lines, DONE], ending), places))).toEqual({ lines });
      },
    ),
    SEEDED,
  ));

test('fault 16: a stream cut at any byte keeps its whole lines and fails', () =>
  fc.assert(
    fc.asyncProperty(someLines, fc.nat(), async (lines, place) => {
      const bytes = bytesOf([...lines, DONE]);
      const length = place % (bytes.length - 1);
      const whole = lines.filter((_, at) => bytesOf(lines.slice(0, at + 1)).length - 1 <= length);
      const result = await read([bytes.subarray(0, length)]);
      expect(result.lines).toEqual(whole);
      expect(result.error.code).toBe('network');
    }),
    SEEDED,
  ));

test('any bytes give typed lines or a refusal in words', () => {
  const piece = fc.oneof(
    fc.uint8Array(),
    fc.jsonValue().map((value) => bytesOf([value])),
    fc.jsonValue().map((message) => bytesOf([{ type: 'error', code: 'model', message }])),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(piece), async (chunks) => {
      const { lines, error } = await read(chunks);
      expect(lines.filter(({ type }) => typeof type !== 'string')).toEqual([]);
      expect(error).toBeInstanceOf(AiFailure);
      expect(error.message).not.toBe('');
    }),
    SEEDED,
  );
});

test('an error line ends the stream with its own message, and nothing after a closing line is read', async () => {
  const text = { type: 'text', text: 'Row' };
  const refusal = { type: 'error', code: 'allowance', message: 'It resets in 2 h.' };
  expect(await read([bytesOf([text, refusal, text, DONE])])).toMatchObject({
    lines: [text],
    error: { code: 'allowance', message: 'It resets in 2 h.' },
  });
  expect(await read([bytesOf([DONE, text])])).toEqual({ lines: [] });
});

test('a line that never ends is refused', async () => {
  function* endless() {
    for (;;) yield Buffer.alloc(10_000, '[');
  }
  expect((await read(endless())).error.code).toBe('server');
});
