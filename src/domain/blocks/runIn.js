// What changes, beside size, when one week is built up towards a race: retests, a simulation, a
// race week and recovery. It works on the copies of buildUp.js; one marked `rest` is left out.
import minBy from 'lodash/minBy.js';
import pick from 'lodash/pick.js';
import { daysBetween } from '../../utils/days.js';
import { within } from '../../utils/numbers.js';
import { withItems } from '../items/items.js';
import { isHeavyLegs } from '../plan/measure.js';
import {
  NO_HEAVY_LEGS_DAYS,
  QUIET_DAYS,
  RECOVERY_DAYS,
  SIMULATION_DAYS_OUT,
  TAPER_DAYS,
  TEST_GAP_DAYS,
  TOUCH_DAYS_OUT,
} from '../plan/thresholds.js';
import { isHard } from '../plan/volume.js';
import { isLighterWeek } from './buildUp.js';
import { sessionFromTemplate } from './templates.js';

const measures = ({ purpose }) => purpose === 'test' || purpose === 'simulation';
const isTapering = ({ daysOut }) => daysOut > 0 && daysOut <= TAPER_DAYS;
const isHardTraining = ({ session, rest }) =>
  !rest && !session.fixed && session.purpose === 'training' && isHard(session);

function replaced(copy, templateId, { facts, itemFormat }) {
  const made = sessionFromTemplate(templateId, { facts, ...itemFormat });
  return { ...copy, session: { ...made, ...pick(copy.session, ['blockId', 'date', 'phase']) } };
}

function withoutHeavyLegs(copy, { itemFormat: { library } }) {
  const { session } = copy;
  const items = session.items.filter((item) => !isHeavyLegs(item, library));
  if (items.length === session.items.length || session.intensity === 'easy') return copy;
  return { ...copy, session: withItems(session, items), rest: items.every(({ easy }) => easy) };
}

function aroundRace(copy, athlete) {
  const { session, daysOut } = copy;
  if (daysOut < -RECOVERY_DAYS || daysOut > NO_HEAVY_LEGS_DAYS) return copy;
  if (daysOut <= QUIET_DAYS && isHard(session)) return { ...copy, rest: true };
  if (daysOut > 0) return withoutHeavyLegs(copy, athlete);
  const gentle = session.type === 'recovery' ? copy : replaced(copy, 'walkAndMobility', athlete);
  return { ...gentle, steady: true };
}

/** The source week's own tests come round every fourth week, with an easy run in between. */
const spaced = (copy, { source, ...athlete }) =>
  measures(copy.session) && (isTapering(copy) || !isLighterWeek(copy.week - source.number))
    ? replaced(copy, 'easyRun', athlete)
    : copy;

// Each takes the place of a hard session, so no week gains a hard day.
function benchmarksFor(copies, { source }) {
  const hard = copies.filter(isHardTraining);
  const ofType = (type) => hard.filter(({ session }) => session.type === type);
  const [compromised, runs] = ['compromisedRun', 'run'].map(ofType);
  const picks = new Map();

  const inWindow = ({ daysOut }) => within(daysOut, SIMULATION_DAYS_OUT) && daysOut > TAPER_DAYS;
  const rehearsal = minBy((compromised.length ? compromised : runs).filter(inWindow), (copy) =>
    Math.abs(copy.daysOut - SIMULATION_DAYS_OUT.aim),
  );
  const rehearsed = copies.some((copy) => copy.session.purpose === 'simulation' && inWindow(copy));
  if (rehearsal && !rehearsed) picks.set(rehearsal, 'halfSimulation');
  if (source.sessions.some(measures)) return picks;

  let lastDate = null;
  for (const copy of runs.length ? runs : compromised) {
    const { date } = copy.session;
    const tooSoon = lastDate && daysBetween(lastDate, date) < TEST_GAP_DAYS.least;
    const taken = copy.week === rehearsal?.week;
    if (!isLighterWeek(copy.week) || isTapering(copy) || tooSoon || taken) continue;
    picks.set(copy, runs.length ? 'runTest' : 'halfSimulation');
    lastDate = date;
  }
  return picks;
}

function sharpenerFor(copies) {
  const days = copies.filter(({ daysOut, rest }) => !rest && within(daysOut, TOUCH_DAYS_OUT));
  const sharp = days.some(({ session }) => isHard(session) || session.type === 'compromisedRun');
  return sharp ? null : days.findLast(({ session }) => !session.fixed);
}

/** `options` are { source, facts, itemFormat, benchmarks }. */
export function withRunIn(plain, options) {
  const copies = plain.map((copy) => aroundRace(spaced(copy, options), options));
  if (!options.benchmarks) return copies;
  const picks = benchmarksFor(copies, options).set(sharpenerFor(copies), 'raceWeekSharpener');
  return copies.map((copy) =>
    picks.has(copy) ? { ...replaced(copy, picks.get(copy), options), steady: true } : copy,
  );
}
