// Writes a block's weeks side by side, and hands their sessions on in date order.
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import groupBy from 'lodash/groupBy.js';
import { weekNumberOf } from '../../../src/domain/calendar/weeks.js';
import { buildLibrary } from '../../../src/domain/library/library.js';
import { writeWeek } from './writeWeek.js';

export const DEFAULT_CONCURRENCY = 13;

export const weeksOf = ({ options, slots }) =>
  Object.values(groupBy(slots, ({ date }) => weekNumberOf(options, date)));

/** Yields the lines of `writeWeek`. A slot the model never answered has none. */
export async function* writeBlock(request, { model, concurrency = DEFAULT_CONCURRENCY, signal }) {
  const library = buildLibrary(request.exercises);
  const weeks = weeksOf(request).map((slots) => ({
    slots,
    // Holds 16 lines, so a week never waits for the weeks before it to be read.
    lines: new PassThrough({ objectMode: true }),
  }));

  const unstarted = weeks.values();
  async function writeInTurn() {
    for (const { slots, lines } of unstarted) {
      await pipeline(writeWeek(slots, { request, library, model, signal }), lines);
    }
  }
  // A week that throws destroys its lines, so the error surfaces below when its turn comes.
  const writing = Promise.allSettled(Array.from({ length: concurrency }, writeInTurn));

  for (const { lines } of weeks) yield* lines;
  await writing;
}
