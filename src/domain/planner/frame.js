// Puts a warm-up and a cool-down round a session's main work, out of the running and time it leaves.
import clamp from 'lodash/clamp.js';
import { roundBy } from './desk.js';

const DRILLS = {
  running: 'Brisk walk, leg swings, ankle rolls and high knees.',
  gym: 'Raise your pulse, open hips and shoulders, then one light set of each exercise.',
};
const STRIDE_M = 100;
const SHORTEST_JOG_M = 400;
const TOP_UP_FROM_SEC = 420;

/** The least time that the drills and the cool-down need. */
const frameSeconds = ({ totalSec }) => clamp(roundBy(totalSec * 0.16, 60), 300, 600);

function jogsFor(spareM, desk) {
  if (spareM < STRIDE_M) return [];
  if (spareM < SHORTEST_JOG_M && desk.runs && desk.can('strides')) {
    const note = 'Build smoothly to a fast, relaxed run. Walk back.';
    const sets = Math.floor(spareM / STRIDE_M);
    return [desk.item('strides', { sets, distanceM: STRIDE_M, easy: true, note })];
  }
  const afterM = Math.floor((spareM * 0.42) / 500) * 500;
  const after = afterM > 0 ? [desk.run('easy', { distanceM: afterM, note: 'Cool-down jog.' })] : [];
  const note = 'Warm-up jog. Pick it up in the last minute.';
  return [desk.run('easy', { distanceM: spareM - desk.metresOf(after), note }), ...after];
}

export function framed(main, desk, drills = 'running') {
  const [before, after] = jogsFor(desk.runM - desk.metresOf(main), desk);
  const work = [before, ...main, after].filter(Boolean);
  const spareSec = desk.totalSec - desk.secondsOf(work);
  const extraSec = spareSec - frameSeconds(desk);
  const topUpSec = extraSec >= TOP_UP_FROM_SEC ? Math.floor(extraSec / 300) * 300 : 0;
  const warmSec = clamp(roundBy((spareSec - topUpSec) * 0.55, 60), 180, 600);
  const coolSec = clamp(roundBy(spareSec - topUpSec - warmSec, 60), 120, 600);
  const timed = (id, durationSec, note) => desk.item(id, { durationSec, easy: true, note });
  const machine = desk.vary([['skiErg'], ['row'], []]).find(desk.can) ?? desk.machine;
  const topUp =
    topUpSec > 0 ? [timed(machine, topUpSec, 'Easy aerobic time without the pounding.')] : [];
  // A hard session with no running to spare for a jog warms up on the machine.
  const warmsOnMachine = desk.slot.hard && !before?.legM;
  return [
    timed('warmUp', warmSec, DRILLS[drills]),
    ...(warmsOnMachine ? [...topUp, ...work] : [...work, ...topUp]),
    timed('coolDown', coolSec, 'Walk until your breathing settles, then stretch calves and hips.'),
  ];
}

/** Seconds left for other work once these items, the rest of the running and the frame are done. */
export function secondsLeft(items, desk) {
  const jogs = jogsFor(desk.runM - desk.metresOf(items), desk);
  return desk.totalSec - frameSeconds(desk) - desk.secondsOf([...jogs, ...items]);
}
