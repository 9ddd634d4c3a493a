// Format 1 kept the outline's options and whole slots on a block.
import pick from 'lodash/pick.js';

const ASKED = ['sessionsPerWeek', 'trainingDays', 'sessionMinutes', 'equipment', 'avoid'];
const RUNNING = ['weeklyRunM', 'longestRunM'];

/** A block of format 1, with its generation as format 2 stores it. */
export function blockToFormat2(block) {
  if (!block.generation) return block;
  const { options, openings, ...kept } = block.generation;
  const generation = {
    ...kept,
    prefs: pick(options, ASKED, RUNNING),
    fromDate: options.fromDate ?? options.startDate,
    volume: pick(options, RUNNING, 'weeklyMinutes'),
    openings: openings.map(({ slot, ...opening }) => ({
      ...opening,
      ...pick(slot, 'date', 'outlinedFor'),
    })),
  };
  return { ...block, generation };
}
