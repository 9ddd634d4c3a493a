// What a block remembers of its generation, so that any device can finish it later.
import * as v from 'valibot';
import { upTo } from '../../utils/upTo.js';
import { OutlineOptions, Slot } from '../plan/outlineSchemas.js';
import { flag, id, moment, text } from './fields.js';
import { LIMITS } from './limits.js';

/** A slot without its session. In a replan, `replaces` names the versions it takes over from. */
const Opening = v.object({
  slot: Slot,
  replaces: v.array(v.object({ id, writeId: v.string() })),
  skipped: flag,
});

/** `round` counts the block's outlines. `openings` is as of the last start or end of a run. */
export const Generation = v.object({
  round: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  options: OutlineOptions,
  focusNote: text(LIMITS.focusNote),
  openings: upTo(LIMITS.blockDays, Opening),
  startedAt: moment,
});
