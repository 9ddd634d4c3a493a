// One request to the model, as the parts of its answer without its thinking.
import { streamText } from 'ai';
import noop from 'lodash/noop.js';
import { failureOf, ModelFailure } from './modelFailure.js';
import { learnFromChunk, requestFor } from './provider.js';
import { createThinkingFilter } from './thinking.js';

// Servers disagree on the name of an output cap, so none is sent, and a runaway is cut off here.
const MOST_CHARACTERS = 120_000;

const WRITING = ['text-delta', 'reasoning-delta', 'tool-input-delta', 'tool-call'];
const UNFINISHED = ['length', 'content-filter', 'error', undefined];

/**
 * Yields `text`, `retract` and `tool-call` parts, and throws a ModelFailure unless the model ends
 * of its own accord. `run` emits 'heard' whenever any of its calls is written to: until this one
 * begins, that shows it to be in a queue, and its wait starts again.
 */
export async function* callOnce(prompt, { model, run, signal, waits }) {
  const call = new AbortController();
  const giveUp = (why, more) => call.abort(new ModelFailure({ why, ...more }));
  const filter = createThinkingFilter(model);
  let silence = setTimeout(giveUp, waits.firstWordMs, 'silent');
  let written = 0;
  let isConnected = false;
  let finishReason;
  const keepPlace = () => written || silence.refresh();
  const startAgain = () => written || giveUp('outdated');

  function hear({ text, delta }) {
    clearTimeout(silence);
    silence = setTimeout(giveUp, waits.nextWordMs, 'silent');
    written += (text ?? delta)?.length || 1;
    if (written > MOST_CHARACTERS) giveUp('cutOff', { finishReason: 'runaway' });
    run.emit('heard');
  }

  run.on('heard', keepPlace);
  model.events.on('learnt', startAgain);
  try {
    const { fullStream } = streamText({
      ...requestFor(model, prompt),
      abortSignal: AbortSignal.any([signal, call.signal]),
      includeRawChunks: true,
      maxRetries: 0,
      // By default it prints the error, prompt and all.
      onError: noop,
    });
    for await (const part of fullStream) {
      call.signal.throwIfAborted();
      if (part.type === 'error') throw part.error;
      if (part.type === 'start-step') isConnected = true;
      if (part.type === 'raw') learnFromChunk(model, part.rawValue);
      if (part.type === 'finish') ({ finishReason } = part);
      if (WRITING.includes(part.type)) hear(part);
      if (part.type === 'text-delta') yield* filter.push(part.text);
      if (part.type === 'tool-call') yield part;
    }
    if (UNFINISHED.includes(finishReason)) throw new ModelFailure({ why: 'cutOff', finishReason });
    yield* filter.end();
  } catch (error) {
    signal.throwIfAborted();
    call.signal.throwIfAborted();
    throw error instanceof ModelFailure ? error : failureOf(error, { isConnected });
  } finally {
    clearTimeout(silence);
    run.off('heard', keepPlace);
    model.events.off('learnt', startAgain);
    call.abort();
  }
}
