// What the writer has to hand for one slot.
import sumBy from 'lodash/sumBy.js';
import { DIVISIONS, STATIONS } from '../../data/race.js';
import { assembleWork, newItem } from '../items/items.js';
import { PACE_ZONES, paceOf } from '../plan/paces.js';
import { elapsedSeconds } from '../plan/volume.js';
import { toMetres } from '../../utils/units.js';

const SHORTER_SHARE = 0.7;
// For an athlete who cannot run: the share of a session that goes to a machine instead.
const ENGINE_SHARES = {
  easyRun: 0.85,
  longRun: 0.9,
  threshold: 0.8,
  intervals: 0.7,
  shakeout: 0.7,
  strength: 0,
  recovery: 0,
};

export const roundBy = (amount, step) => Math.max(step, Math.round(amount / step) * step);

function tidyDistanceM(distanceM, { distanceUnit }) {
  if (distanceUnit === 'km' || distanceM <= 1000) return roundBy(distanceM, 100);
  return toMetres(roundBy(distanceM / toMetres(1, 'mi'), 0.1), 'mi');
}

export function deskFor(slot, { options, library, wishes, variant }) {
  const { paces, division, avoid, units } = options;
  const can = (id) => !library.get(id).archived;
  const item = (id, values) => newItem(library.get(id), values);
  const share = wishes.shorter ? SHORTER_SHARE : 1;
  const totalSec = slot.minutes * 60 * share;
  const machine = ['bike', 'row', 'skiErg', 'airBike'].find(can) ?? 'walk';
  const runs = !avoid.includes('running') && !wishes.noRunning;
  const engineM = (totalSec * (ENGINE_SHARES[slot.kind] ?? 0.45) * 1000) / paceOf(paces, 'easy');
  const turn = slot.week + variant;

  /** Running in a pace zone, or the same time on a machine. `legM` is the distance either way. */
  function run(zone, { distanceM: exactM, note, ...values }) {
    const { effort } = PACE_ZONES[zone];
    const distanceM = tidyDistanceM(exactM, units);
    const shared = { ...values, legM: distanceM, easy: zone === 'easy' };
    if (!runs) {
      const seconds = (distanceM * paceOf(paces, zone)) / 1000;
      const durationSec = roundBy(seconds, seconds < 240 ? 30 : 60);
      return item(machine, { ...shared, durationSec, note: note === '' ? '' : effort });
    }
    const paceSecPerKm = paces?.[zone] ?? null;
    return item('run', { ...shared, distanceM, paceSecPerKm, note: note ?? effort });
  }

  return {
    slot,
    wishes,
    library,
    units,
    can,
    item,
    run,
    runs,
    machine,
    totalSec,
    runM: Math.floor((runs ? slot.runM * share : engineM) / 100) * 100,
    doubles: /doubles/i.test(division),
    novice: options.level === 'first',
    standards: new Map(
      Object.entries(STATIONS).map(([code, station]) => [
        code,
        { ...station, loadKg: DIVISIONS[division].loadsKg[code] },
      ]),
    ),
    /** Takes the choices in turn, week by week. */
    vary: (choices, every = 1) => choices[Math.floor((turn - 1) / every) % choices.length],
    secondsOf: (items) => elapsedSeconds(assembleWork(items), { library, paces }),
    metresOf: (items) =>
      sumBy(items, ({ legM = 0, sets, group }) => legM * (sets ?? 1) * (group?.rounds ?? 1)),
  };
}

export function inRounds(items, { rounds, restSec = null }) {
  if (rounds < 2) return items;
  const group = { id: items.map(({ exerciseId }) => exerciseId).join(), rounds, restSec };
  return items.map((item) => ({ ...item, group }));
}
