// Writes a block's batches side by side, and hands each session on as soon as it is ready.
import { PassThrough } from 'node:stream';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { buildLibrary } from '../../../src/domain/library/library.js';
import { batchesOf } from './batches.js';
import { writeBatch } from './writeBatch.js';

/**
 * Yields the lines of `writeBatch` in the order they come, then throws unless every slot had one.
 * Once a batch cannot be asked for, those under way finish and no other starts.
 */
export async function* writeBlock(request, caller) {
  const library = buildLibrary(request.exercises);
  const lines = new PassThrough({ objectMode: true });
  const unstarted = batchesOf(request);
  let unanswered = request.slots.length;
  let failure = null;

  async function writeInTurn() {
    while (unstarted.length > 0 && !failure) {
      const { week: task, slots } = unstarted.shift();
      for await (const line of writeBatch(slots, { request, library, caller, task })) {
        unanswered -= 1;
        lines.write(line);
      }
    }
  }
  const writers = Array.from({ length: caller.concurrency }, () =>
    writeInTurn().catch((error) => (failure ??= error)),
  );
  Promise.all(writers).then(() => lines.end());

  yield* lines;
  if (unanswered > 0) throw failure ?? new AiFailure('model');
}
