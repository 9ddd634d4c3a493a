// Writes a block's weeks side by side, and hands each session on as soon as it is ready.
import { PassThrough } from 'node:stream';
import groupBy from 'lodash/groupBy.js';
import { AiFailure } from '../../../src/domain/ai/failures.js';
import { weekNumberOf } from '../../../src/domain/calendar/weeks.js';
import { buildLibrary } from '../../../src/domain/library/library.js';
import { writeWeek } from './writeWeek.js';

/** Each week as [its number, its slots]. */
export const weeksOf = ({ options, slots }) =>
  Object.entries(groupBy(slots, ({ date }) => weekNumberOf(options, date)));

/**
 * Yields the lines of `writeWeek` in the order they come, then throws unless every slot had one.
 * Once a week cannot be asked for, those under way finish and no other starts.
 */
export async function* writeBlock(request, caller) {
  const library = buildLibrary(request.exercises);
  const lines = new PassThrough({ objectMode: true });
  const unstarted = weeksOf(request);
  let unanswered = request.slots.length;
  let failure = null;

  async function writeInTurn() {
    while (unstarted.length > 0 && !failure) {
      const [task, slots] = unstarted.shift();
      for await (const line of writeWeek(slots, { request, library, caller, task })) {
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
