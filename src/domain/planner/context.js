// What the writer of one session knows: its slot, the athlete, and how to measure a draft.
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { DIVISIONS } from '../../data/race.js';
import { line } from '../../data/workLines.js';
import { downToStep, toSomeSteps } from '../../utils/numbers.js';
import { runThatFits } from '../plan/outline/shareOut.js';
import { paceOf } from '../plan/paces.js';
import { choicesOn, isAllowed } from '../plan/substitutes.js';
import { elapsedSeconds, runMetres } from '../plan/volume.js';
import { feelOf, fillLines } from './fillLines.js';

// What takes the place of running, best first, with the word for a session of it.
export const MACHINES = { bike: 'ride', row: 'row', skiErg: 'ski', airBike: 'ride', walk: 'walk' };
// Of the running that a session could hold, the share that a machine is given in its place.
const MACHINE_SHARE = { alone: 0.95, besideGymWork: 0.6 };

// Down, so as to stay inside the slot, but for a distance as near to 5 miles as 8 km.
const roundMiles = (miles) => downToStep(miles + 0.03, 0.1);

export const machineSeconds = (seconds) => toSomeSteps(seconds, seconds < 240 ? 30 : 60);

function onMachine({ exerciseId, distanceM, effort, note, ...values }, { machine, paces }) {
  const seconds = (distanceM * paceOf(paces, effort === 'easy' ? 'easy' : 'threshold')) / 1000;
  return line(machine, { ...values, durationSec: machineSeconds(seconds) }, feelOf(effort));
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
  const facts = { ...athlete, stationSec: { ...athlete.stationSec, ...stationSec }, racePace };
  const fill = (lines) => fillLines(lines, { facts, library, units, roundMiles });
  const asDone = (one) =>
    runs || one.exerciseId !== 'run' ? one : onMachine(one, { machine, paces });

  // A draft is measured again each time it grows, so each lone line or group is measured once.
  const measures = new Map();
  function measureOf(part, lines) {
    if (!measures.has(part)) {
      const work = fill(lines.filter((one) => (one.group ?? one) === part));
      const speeds = { library, paces, stationSec };
      measures.set(part, {
        seconds: elapsedSeconds(work, speeds),
        metres: runMetres(work, speeds),
      });
    }
    return measures.get(part);
  }
  const totalOf = (field, lines) =>
    sumBy(uniq(lines.map((one) => one.group ?? one)), (part) => measureOf(part, lines)[field]);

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
    secondsOf: (lines) => totalOf('seconds', lines),
    metresOf: (lines) => totalOf('metres', lines),
    workOf: (lines) => fill(lines.map(asDone)),
  };
}
