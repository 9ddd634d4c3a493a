// Puts a warm-up and a cool-down round a session's main work, out of the running and time it leaves.
import clamp from 'lodash/clamp.js';
import { isErg } from '../../data/race.js';
import {
  GYM_COOL_DOWN,
  GYM_WARM_UP,
  RUN_COOL_DOWN,
  RUN_WARM_UP,
  easyFor,
} from '../../data/workLines.js';
import { downToStep, toStep } from '../../utils/numbers.js';
import { workingMinutesOf } from '../plan/outline/shareOut.js';
import { paceOf } from '../plan/paces.js';

const RUN_DRILLS = { ...GYM_WARM_UP, note: 'Brisk walk, leg swings and ankle rolls.' };
const SHORTEST_JOG_M = 200;
const OFF_FEET_FROM_SEC = 480;

function spareMetres(main, context) {
  const spareM = downToStep(context.runM - context.metresOf(main), 100);
  return spareM < SHORTEST_JOG_M ? 0 : spareM;
}

function jogsAround(main, context) {
  const spareM = spareMetres(main, context);
  if (spareM === 0) return [[], []];
  const afterM = downToStep(spareM * 0.42, 500);
  const after = afterM > 0 ? [{ ...RUN_COOL_DOWN, distanceM: afterM }] : [];
  return [
    [{ ...RUN_WARM_UP, distanceM: downToStep(spareM - context.metresOf(after), 100) }],
    after,
  ];
}

/** Seconds left for more work once these lines, the rest of the running and the frame are done. */
export function secondsLeft(main, context) {
  const jogSec = (spareMetres(main, context) * paceOf(context.paces, 'easy')) / 1000;
  return workingMinutesOf(context.slot) * 60 - context.secondsOf(main) - jogSec;
}

/** Easy time that costs the legs nothing: on a machine that the session has not used, if it can be. */
function offFeet(main, { seconds, context }) {
  const machines = ['row', 'skiErg', 'bike', 'airBike'].filter(context.can);
  const unused = machines.filter((id) => !main.some(({ exerciseId }) => exerciseId === id));
  const id = context.vary(unused.slice(0, 2)) ?? machines[0] ?? 'walk';
  const note =
    id === 'walk' ? 'Brisk, and uphill if you can.' : 'Aerobic time without the pounding.';
  const minutes = toStep(seconds / 60, 5);
  return { ...easyFor(id, minutes, note), ...(isErg(id) && { effort: 'easy' }) };
}

export function framed(main, context) {
  const { slot } = context;
  const [before, after] = jogsAround(main, context);
  const seconds = secondsLeft(main, context);
  const extra =
    seconds >= OFF_FEET_FROM_SEC && (slot.purpose !== 'simulation' || !context.runs)
      ? [offFeet(main, { seconds, context })]
      : [];
  // A hard session with no running to spare for a jog warms up with that time instead.
  const work =
    slot.hard && before.length === 0
      ? [...extra, ...main]
      : [...before, ...main, ...after, ...extra];

  const spare = slot.minutes - context.secondsOf(work) / 60;
  const inGym = slot.stations.length + slot.lifts.length > 0;
  const warm = clamp(Math.round(spare * 0.6), inGym || slot.hard ? 4 : 2, 12);
  const cool = clamp(Math.round(spare - warm), 2, 10);
  return [
    { ...(inGym ? GYM_WARM_UP : RUN_DRILLS), durationSec: warm * 60 },
    ...work,
    { ...GYM_COOL_DOWN, durationSec: cool * 60 },
  ];
}
