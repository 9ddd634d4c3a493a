// Asks the model for one week's sessions, and once more for any it left out or got wrong.
import { toJsonSchema } from '@valibot/to-json-schema';
import { extractJsonMiddleware, jsonSchema, Output, wrapLanguageModel } from 'ai';
import { AnswerSession, readAnswer } from '../../../src/domain/generation/answer.js';
import { briefOf } from '../../../src/domain/generation/brief.js';
import { BLOCK_INSTRUCTIONS } from './blockPrompt.js';
import { logFailure } from './logFailure.js';
import { callModel } from './provider.js';

const ASKS = 2;
const MAX_OUTPUT_TOKENS = 8000;

// A schema without a validator: given one, the SDK drops invalid sessions before they are counted.
const SESSION = jsonSchema(toJsonSchema(AnswerSession, { ignoreActions: ['trim'] }));

/** Yields each session of one model call as it is finished, unchecked, until the call ends or fails. */
export async function* askForSessions(brief, { model, signal }) {
  try {
    yield* callModel({
      model: wrapLanguageModel({ model, middleware: extractJsonMiddleware() }),
      system: BLOCK_INSTRUCTIONS,
      prompt: JSON.stringify(brief),
      output: Output.array({ element: SESSION, name: 'sessions' }),
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      abortSignal: signal,
    }).elementStream;
  } catch (error) {
    logFailure('A model call was cut off', error);
  }
}

/** Yields a `session` or `skipped` line for each slot the model answered, in date order. */
export async function* writeWeek(slots, { request, library, model, signal }) {
  const results = new Map();
  const isWritten = ({ date }) => Boolean(results.get(date)?.session);
  const lineOf = ({ date }) =>
    isWritten({ date }) ? { type: 'session', ...results.get(date) } : { type: 'skipped', date };
  const unsent = [...slots];

  for (let ask = 0; ask < ASKS && unsent.length > 0 && !signal?.aborted; ask++) {
    const wanted = unsent.filter((slot) => !isWritten(slot));
    const problems = wanted
      .filter(({ date }) => results.has(date))
      .map(({ date }) => ({ date, ...results.get(date) }));
    const brief = briefOf(request, { slots: wanted, problems });
    let position = 0;
    for await (const written of askForSessions(brief, { model, signal })) {
      const dated = wanted.find(({ date }) => date === written?.date);
      const slot = dated ?? wanted[position];
      position += 1;
      if (!slot || isWritten(slot)) continue;
      results.set(
        slot.date,
        dated
          ? readAnswer(written, { slot, options: request.options, library })
          : { problem: `date: must be ${slot.date}` },
      );
      while (unsent.length > 0 && isWritten(unsent[0])) yield lineOf(unsent.shift());
    }
  }
  yield* unsent.filter(({ date }) => results.has(date)).map(lineOf);
}
