// Both AI functions answer in newline-delimited JSON. A network chunk may end anywhere, even inside
// a character, so lines are put back together here.
import attempt from 'lodash/attempt.js';
import * as v from 'valibot';
import { AiFailure } from './failures.js';

const LONGEST_LINE = 200_000;

const Line = v.looseObject({ type: v.string() });
const ErrorLine = v.object({ code: v.string(), message: v.pipe(v.string(), v.nonEmpty()) });

async function* splitLines(chunks) {
  const decoder = new TextDecoder();
  let unfinished = '';
  for await (const chunk of chunks) {
    const texts = decoder.decode(chunk, { stream: true }).split('\n');
    texts[0] = unfinished + texts[0];
    unfinished = texts.pop();
    yield* texts;
    if (unfinished.length > LONGEST_LINE) throw new AiFailure('server');
  }
  yield unfinished;
}

/**
 * Yields each line of a stream of bytes up to its `done`, passing over any that cannot be read.
 * Throws an AiFailure for an `error` line, or when the bytes end without `done`.
 */
export async function* readStreamLines(chunks) {
  for await (const text of splitLines(chunks)) {
    const line = attempt(JSON.parse, text);
    if (!v.is(Line, line)) continue;
    if (line.type === 'done') return;
    if (line.type === 'error') {
      throw v.is(ErrorLine, line)
        ? new AiFailure(line.code, line.message)
        : new AiFailure('server');
    }
    yield line;
  }
  throw new AiFailure('network');
}
