// Brings a written session's running down to its slot's, at the least cost to its point: easy
// running goes first and only by the excess, then whole repeats. A race distance is never cut.
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { downToStep } from '../../utils/numbers.js';
import { completeEffort, groupOf, newItem } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { changeSets, placeOf } from '../plan/itemRules.js';
import { SLOT_KINDS } from '../plan/kinds.js';
import { PACE_ZONES } from '../plan/paces.js';
import { COMPROMISED } from '../plan/thresholds.js';
import { isRun, runMetres, setRunMetres } from '../plan/volume.js';

// Room for a distance that was rounded to a tenth of a mile.
const SLACK_M = 85;
const SHORTEST_RUN_M = 100;
const WARM_UP_KEPT_M = 500;
const BOOKEND_SEC = 300;
const FEWEST_REPEATS = 3;

export const runsOver = (work, { slot, athlete }) => runMetres(work, athlete) > slot.runM + SLACK_M;

const metresIn = (item, { work, athlete }) =>
  sumBy(setsOf(work), (set) => (set.item === item ? setRunMetres(set, athlete) : 0));

/** How much of an item's running may go. */
function spareMetres(item, { work, slot, athlete }) {
  const metres = metresIn(item, { work, athlete });
  if (slot.runM === 0) return metres;
  if (slot.purpose !== 'training') return item.easy && !item.groupId ? metres : 0;
  if (item.distanceM && item.distanceM < SHORTEST_RUN_M * 2) return 0;
  if (SLOT_KINDS[slot.kind].zone === 'easy') return metres;
  const easyFrom = athlete.paces?.fiveK * PACE_ZONES.easy.fastest;
  const isEasy = item.easy || (!item.effort && completeEffort(item).paceSecPerKm >= easyFrom);
  if (!isEasy || (item.groupId && item.distanceM <= COMPROMISED.leastRunM)) return 0;
  return metres - Math.min(metres / 2, WARM_UP_KEPT_M);
}

/** The work with one set or round fewer of its main running, or null when it can spare none. */
function withoutARepeat(work, context) {
  const repeatsOf = (item) => groupOf(item, work)?.rounds ?? item.sets;
  const repeated = work.items.filter(
    (item) => isRun(item, context.athlete.library) && repeatsOf(item) > FEWEST_REPEATS,
  );
  const main = maxBy(repeated, (item) => metresIn(item, { work, ...context }));
  if (!main || context.slot.purpose !== 'training') return null;
  const group = groupOf(main, work)?.rounds ? groupOf(main, work) : null;
  const fewer = (item) => ({
    ...item,
    ...(!group && { sets: item.sets - 1 }),
    ...(item.each && { each: item.each.slice(0, group ? -(item.sets ?? 1) : -1) }),
  });
  const isRepeated = (item) => (group ? item.groupId === group.id : item === main);
  return {
    items: work.items.map((item) => (isRepeated(item) ? fewer(item) : item)),
    groups: work.groups.map((each) =>
      each === group ? { ...each, rounds: each.rounds - 1 } : each,
    ),
  };
}

function shortened(set, share) {
  if (!set.distanceM) return { ...set, durationSec: downToStep(set.durationSec * share, 10) || 10 };
  const distanceM = downToStep(set.distanceM * share, 10) || 10;
  const durationSec = set.durationSec && Math.ceil((set.durationSec * distanceM) / set.distanceM);
  return { ...set, distanceM, durationSec };
}

// A warm-up run that has to go leaves a warm-up on the spot.
function inPlaceOfRun(item, { work, athlete }) {
  const isEarly = work.items.indexOf(item) < work.items.length / 2;
  const exercise = athlete.library.get(isEarly ? 'warmUp' : 'coolDown');
  const hasOne = work.items.some(({ exerciseId }) => exerciseId === exercise.id);
  if (!item.easy || item.groupId || hasOne) return [];
  return newItem(exercise, { ...placeOf(item), sets: null, durationSec: BOOKEND_SEC });
}

/** The work within the slot's running, or as it was when that would take its point away. */
export function fitRunning(work, context) {
  if (!runsOver(work, context)) return work;
  const about = { ...context, work };
  const spareIn = (item) => spareMetres(item, about);
  let excessM = runMetres(work, context.athlete) - context.slot.runM;
  if (excessM > sumBy(work.items, spareIn) + SLACK_M) {
    const fewer = withoutARepeat(work, context);
    const fitted = fewer && fitRunning(fewer, context);
    return fitted && !runsOver(fitted, context) ? fitted : work;
  }

  const trimmed = new Map();
  for (const item of orderBy(work.items, spareIn, 'desc')) {
    const [metres, cutM] = [metresIn(item, about), Math.min(excessM, spareIn(item))];
    if (cutM <= 0) break;
    excessM -= cutM;
    trimmed.set(
      item,
      metres - cutM < SHORTEST_RUN_M
        ? inPlaceOfRun(item, about)
        : changeSets(item, (set) => shortened(set, 1 - cutM / metres)),
    );
  }
  return { ...work, items: work.items.flatMap((item) => trimmed.get(item) ?? item) };
}
