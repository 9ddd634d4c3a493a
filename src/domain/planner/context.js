// What the writer of one session knows: its slot, the athlete, and how to measure a draft.
import { DIVISIONS } from '../../data/race.js';
import { line } from '../../data/workLines.js';
import { downToStep, toStep } from '../../utils/numbers.js';
import { runThatFits } from '../plan/outline/shareOut.js';
import { paceOf } from '../plan/paces.js';
import { choicesOn, isAllowed } from '../plan/substitutes.js';
import { elapsedSeconds, runMetres } from '../plan/volume.js';
import { feelOf, fillLines } from './fillLines.js';

const MILE_STEP = 0.1;
// What takes the place of running, best first, with the word for a session of it.
const MACHINES = { bike: 'ride', row: 'row', skiErg: 'ski', airBike: 'ride', walk: 'walk' };
// Of the running that a session could hold, the share that a machine is given in its place.
const MACHINE_SHARE = { alone: 0.95, besideGymWork: 0.6 };

function onMachine({ exerciseId, distanceM, effort, note, ...values }, { machine, paces }) {
  const seconds = (distanceM * paceOf(paces, effort === 'easy' ? 'easy' : 'threshold')) / 1000;
  const durationSec = Math.max(30, toStep(seconds, seconds < 240 ? 30 : 60));
  return line(machine, { ...values, durationSec }, feelOf(effort));
}

function machineMetres(slot, athlete) {
  const share = MACHINE_SHARE[slot.stations.length > 0 ? 'besideGymWork' : 'alone'];
  return downToStep(runThatFits(slot, athlete) * share, 100);
}

/**
 * Writers always write runs, `runM` of them in all. For an athlete who avoids running, `workOf`
 * turns each into the same time on `machine`, and `noun` is what to call it.
 */
export function contextFor(slot, { athlete, library, variant }) {
  const { paces, division, units, avoid } = athlete;
  const { stationSec, racePaceSecPerKm } = slot;
  const choices = choicesOn(slot, athlete);
  const can = (id) => isAllowed(library.get(id), choices);
  const runs = !avoid.includes('running');
  const machine = Object.keys(MACHINES).find(can) ?? 'walk';
  const racePace = racePaceSecPerKm && { nowSecPerKm: racePaceSecPerKm };
  const facts = { division, paces, stationSec, racePace };
  const fill = (lines) => fillLines(lines, { facts, library, units, mileStep: MILE_STEP });
  const asDone = (one) =>
    runs || one.exerciseId !== 'run' ? one : onMachine(one, { machine, paces });

  return {
    ...athlete,
    slot,
    library,
    choices,
    can,
    runs,
    machine,
    noun: runs ? 'run' : MACHINES[machine],
    doubles: DIVISIONS[division].doubles,
    runM: runs ? slot.runM : machineMetres(slot, athlete),
    /** Takes the choices in turn, moving on after `every` weeks. */
    vary: (list, every = 1) => list[(Math.floor((slot.week - 1) / every) + variant) % list.length],
    secondsOf: (lines) => elapsedSeconds(fill(lines), { library, paces, stationSec }),
    metresOf: (lines) => runMetres(fill(lines), { library, paces }),
    workOf: (lines) => fill(lines.map(asDone)),
  };
}
