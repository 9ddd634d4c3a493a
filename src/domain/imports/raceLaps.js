// A race that was lapped on a watch: 16 laps, or 31 with the way into and out of each station.
import sumBy from 'lodash/sumBy.js';
import { SPLITS, itemsFor } from '../logs/raceItems.js';
import { isPossibleTime, judgeTime } from '../race/plausibility.js';
import { inWholeSeconds } from './laps.js';

const TRANSITION = { label: 'Transition' };
const WITH_TRANSITIONS = SPLITS.flatMap((split) => [TRANSITION, split]).slice(1);
const MOST_STRAYS = 5;

const lapsOf = ({ parts }) => parts.flatMap((part) => (part.laps.length > 0 ? part.laps : part));

export function couldBeRace(activity) {
  const laps = lapsOf(activity);
  const fits = ({ length }) => laps.length >= length && laps.length <= length + MOST_STRAYS;
  return (
    [SPLITS, WITH_TRANSITIONS].some(fits) && isPossibleTime('raceTotal', sumBy(laps, 'durationSec'))
  );
}

/**
 * Gives the `laps`, each { index, sec, label, isJoined }, once those whose index is in `joined` are
 * added to the lap before. With them come the race's `items`, or else the `problem`.
 */
export function raceOfLaps(activity, { joined, division }) {
  const kept = [];
  inWholeSeconds(lapsOf(activity)).forEach(({ sec }, index) => {
    if (joined.includes(index))
      Object.assign(kept.at(-1), { sec: kept.at(-1).sec + sec, isJoined: true });
    else kept.push({ index, sec });
  });
  const order = kept.length > SPLITS.length + MOST_STRAYS ? WITH_TRANSITIONS : SPLITS;
  const laps = kept.map((lap, place) => ({ ...lap, ...(order[place] ?? { label: 'Left over' }) }));
  if (laps.length !== order.length) {
    const advice =
      laps.length > order.length
        ? 'Join each stray lap to the one above it.'
        : 'Too many are joined.';
    return { laps, problem: `${laps.length} laps, where a race has ${order.length}. ${advice}` };
  }
  const splits = laps.filter(({ key }) => key);
  const faulty = splits.find(({ metric, sec }) => judgeTime(metric, sec, { division })?.error);
  if (faulty)
    return {
      laps,
      problem: `${faulty.label} cannot have taken that time, so these laps are not a race’s.`,
    };
  const seconds = Object.fromEntries(splits.map(({ key, sec }) => [key, sec]));
  return { laps, items: itemsFor({ ...seconds, total: sumBy(laps, 'sec') }, division) };
}
