// How seasoned an athlete is. It comes from what they have done, and never from their goal.
import { percentAhead } from '../race/curves.js';

// The share of the division that may finish ahead of a competitive athlete.
const FAST_PERCENT = 25;
const SEASONED_PERCENT = 50;

const rankOf = ({ division }, projection) =>
  projection ? (percentAhead(division, projection.sec) ?? SEASONED_PERCENT) : 100;

export const isFast = ({ profile, projection }) => rankOf(profile, projection) <= FAST_PERCENT;

/** A key of LEVELS: 'first', 'raced' or 'competitive'. */
export function athleteLevel({ profile, projection }) {
  const { racesDone, lifting } = profile;
  if (!projection?.hasRaced && (racesDone ?? 'none') === 'none') return 'first';
  const within = racesDone === 'many' ? SEASONED_PERCENT : FAST_PERCENT;
  return lifting !== 'new' && rankOf(profile, projection) <= within ? 'competitive' : 'raced';
}
