// Checks the items a model wrote against their slot, and corrects what can be corrected.
import uniqBy from 'lodash/uniqBy.js';
import { downToStep } from '../../utils/numbers.js';
import { listOf } from '../../utils/words.js';
import { metricInSentence } from '../race/standards.js';
import { isRaceTotal } from '../scoreboard/efforts.js';
import { itemFault } from './itemRules.js';
import { SLOT_KINDS } from './kinds.js';
import { isHeavyLegs, measureSession } from './measure.js';
import { COMPROMISED } from './thresholds.js';
import { elapsedSeconds, isMobility, isRun, runMetres } from './volume.js';

const MODEL_UNITS = { weightUnit: 'kg', distanceUnit: 'km' };
// Room for a distance that was rounded to a tenth of a mile.
const RUN_SLACK_M = 85;
// Times are estimates, so only a session far over its length is sent back.
const overlongFrom = (minutes) => minutes * 1.5 + 15;

// Logged with its time, it would pass off a half simulation as the athlete's best race.
function raceTotalFault(item) {
  if (!isRaceTotal(item)) return null;
  return { rule: 11, message: 'List each run and station in its place', fixed: null };
}

function heavyLegsFault(item, { slot, library }) {
  if (slot.strength === 'heavy' || !isHeavyLegs(item, library)) return null;
  const note = 'Keep it light today: about half your usual load, moved well.';
  return {
    rule: 8,
    message: 'Heavy leg work on a day that must leave the legs fresh',
    fixed: { ...item, loadKg: null, easy: true, note },
  };
}

function fixEach(items, faultOf) {
  const faults = items.map(faultOf);
  return {
    items: items.map((item, index) => (faults[index] ? faults[index].fixed : item)).filter(Boolean),
    breaches: faults.flatMap((fault, index) =>
      fault ? { rule: fault.rule, message: `${items[index].exerciseName}: ${fault.message}` } : [],
    ),
  };
}

// Fewer repeats keep a session's character better than shorter ones do.
function shortened(item, share) {
  const sets = Math.floor(item.sets * share);
  if (sets >= 2) return { ...item, sets };
  const cut = (amount, step) => Math.max(step, downToStep(amount * share, step));
  if (!item.distanceM)
    return { ...item, durationSec: item.durationSec && cut(item.durationSec, 10) };
  const distanceM = cut(item.distanceM, item.distanceM * share < 200 ? 10 : 50);
  const durationSec =
    item.durationSec && Math.ceil((item.durationSec * distanceM) / item.distanceM);
  return { ...item, distanceM, durationSec };
}

function fitRunning(items, { slot, groups, athlete }) {
  const runM = runMetres({ items, groups }, athlete);
  if (runM <= slot.runM + RUN_SLACK_M) return { items, breaches: [] };
  return {
    items: items.flatMap((item) => {
      if (!isRun(item, athlete.library)) return item;
      return slot.runM > 0 ? shortened(item, slot.runM / runM) : [];
    }),
    breaches: [
      { rule: 3, message: `${Math.round(runM)} m of running, where the slot has ${slot.runM} m` },
    ],
  };
}

// These are reported and left as written, because the athlete's note may have asked for them.
function omissions(items, { slot, groups, athlete }) {
  const work = measureSession({ ...slot, type: 'mixed', items, groups }, athlete);
  const missing = slot.stations.filter((code) => !work.stations.has(code));
  const fewChanges = slot.type === 'compromisedRun' && work.changes < COMPROMISED.leastChanges;
  return [
    slot.strength !== 'none' && !work.lifts && { rule: 8, message: 'No strength work' },
    missing.length > 0 && { rule: 9, message: `No ${listOf(missing.map(metricInSentence), 'or')}` },
    fewChanges && { rule: 10, message: 'Fewer than 3 changes from a station to a 400 m run' },
  ].filter(Boolean);
}

/**
 * { items, breaches, usable }. The breaches are those of the items as written. A session is
 * unusable when over half of its work had to go, or when it is far too long for its slot.
 */
export function correctItems(written, { slot, groups, options, library }) {
  const athlete = { library, paces: options.paces };
  const zones = slot.purpose === 'test' ? [] : [SLOT_KINDS[slot.kind].zone, 'easy'];
  const context = { slot, options, library, zones, units: MODEL_UNITS };
  const each = fixEach(
    written,
    (item) => raceTotalFault(item) ?? itemFault(item, context) ?? heavyLegsFault(item, context),
  );
  const { items, breaches } = fitRunning(each.items, { slot, groups, athlete });

  const minutes = Math.round(elapsedSeconds({ items, groups }, athlete) / 60);
  const overlong = minutes > overlongFrom(slot.minutes);
  const tooLong = { rule: 3, message: `About ${minutes} minutes long, not ${slot.minutes}` };
  const workIn = (list) => list.filter((item) => !isMobility(item, library)).length;
  return {
    items,
    breaches: [
      ...uniqBy(each.breaches, 'message'),
      ...breaches,
      ...(overlong ? [tooLong] : []),
      ...omissions(items, { slot, groups, athlete }),
    ],
    usable: items.length > 0 && 2 * workIn(items) >= workIn(written) && !overlong,
  };
}
