// Fills a template with one athlete's paces, erg splits and division loads.
import { DIVISIONS } from '../../data/race.js';
import { TEMPLATES } from '../../data/templates.js';
import { toStep } from '../../utils/numbers.js';
import { fromKg, fromMetres, toKg, toMetres } from '../../utils/units.js';
import { distanceUnitOf } from '../items/describe.js';
import { assembleWork, newItem } from '../items/items.js';
import { PACE_ZONES } from '../plan/paces.js';

const PLATE_STEP = { kg: 5, lb: 10 };
const MILE_STEP = 0.25;
const DOUBLES_NOTE =
  'Run together, and split each station with your partner as you will on the day.';

/** Race load exactly, or a share of it that can be made from plates. */
function loadOf({ exerciseId, loadShare }, { division, units: { weightUnit } }) {
  const raceKg = loadShare && DIVISIONS[division].loadsKg[exerciseId];
  if (!raceKg || loadShare === 1) return raceKg ?? null;
  return toKg(toStep(fromKg(raceKg * loadShare, weightUnit), PLATE_STEP[weightUnit]), weightUnit);
}

/** An athlete who runs in miles is given 3.75 of them, not 3.73. */
function distanceOf({ distanceM = null }, { exercise, units }) {
  if (distanceUnitOf(exercise, { distanceM, units }) !== 'mi') return distanceM;
  return toMetres(toStep(fromMetres(distanceM, 'mi'), MILE_STEP), 'mi');
}

function paceOf({ zone, splitShare }, { exercise, paces, stationSec }) {
  if (zone) return paces?.[zone] ?? null;
  // Both ergs are 1,000 m in the race, so the station's time is its pace per km.
  const raceSec = exercise.erg && splitShare && stationSec?.[exercise.id];
  return raceSec ? toStep(raceSec * splitShare, 2) : null;
}

function fillLine(line, { facts, library, units }) {
  const { exerciseId, zone, loadShare, splitShare, ...values } = line;
  const exercise = library.get(exerciseId);
  const athlete = { ...facts, exercise, units };
  return newItem(exercise, {
    ...values,
    distanceM: distanceOf(values, athlete),
    loadKg: loadOf({ exerciseId, loadShare }, athlete),
    paceSecPerKm: paceOf({ zone, splitShare }, athlete),
    note: zone && !facts.paces ? `${PACE_ZONES[zone].effort} ${values.note}`.trim() : values.note,
  });
}

/**
 * A planned session, but for its id, blockId and date. `athlete` is { facts, library, units }, and
 * of the facts it reads `division`, `paces` and `stationSec`. Minutes are left to be estimated, so
 * they follow later edits to the items.
 */
export function sessionFromTemplate(templateId, athlete) {
  const { title, type, purpose = 'training', intensity, notes, lines } = TEMPLATES.get(templateId);
  const isShared = purpose === 'simulation' && DIVISIONS[athlete.facts.division].doubles;
  return {
    title,
    type,
    purpose,
    intensity,
    notes: isShared ? `${notes} ${DOUBLES_NOTE}` : notes,
    minutes: null,
    phase: null,
    order: 0,
    skipped: false,
    ...assembleWork(lines.map((line) => fillLine(line, athlete))),
  };
}
