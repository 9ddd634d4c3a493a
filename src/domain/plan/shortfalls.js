// Rules 18 to 23 for one written session: how it falls short of what its slot asks for.
import sumBy from 'lodash/sumBy.js';
import { STATIONS, amountFieldOf } from '../../data/race.js';
import { formatPace } from '../../utils/units.js';
import { completeEffort } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { metricInSentence } from '../race/standards.js';
import { hasWallBallsAfterRun } from './measure.js';
import { isRun } from './volume.js';

// Room for a writer who prefers other round numbers.
const DOSE_SHARE = { least: 0.85, most: 1.3 };
const LOAD_SLACK = 0.05;
const PACE_SLACK_SEC = 3;

const unitOf = (code) => (STATIONS[code].reps ? 'reps' : 'm');
const amountOf = (set) => set[amountFieldOf(set.exerciseId)] ?? 0;

/** The sets that make up a station's dose: not a warm-up for it, nor a substitute, with its other units. */
export function dosedSets(sets, code) {
  const own = sets.filter(({ exerciseId }) => exerciseId === code);
  const main = own.filter(({ easy, warmUp }) => !easy && !warmUp);
  return main.length > 0 ? main : own;
}

function* doseShortfalls(sets, { slot }) {
  for (const [code, { total, setSize }] of Object.entries(slot.doses)) {
    const own = dosedSets(sets, code);
    if (own.length === 0) continue;
    const [what, unit] = [metricInSentence(code), unitOf(code)];
    const done = sumBy(own, amountOf);
    if (done < total * DOSE_SHARE.least || done > total * DOSE_SHARE.most) {
      yield { rule: 'stationDose', message: `${done} ${unit} of ${what}, not ${total}` };
    }
    const biggest = Math.max(...own.map(amountOf));
    if (biggest < setSize * DOSE_SHARE.least || biggest > setSize * DOSE_SHARE.most) {
      const message = `The biggest set of ${what} is ${biggest} ${unit}, not ${setSize}`;
      yield { rule: 'setSize', message };
    }
  }
}

function* liftShortfalls(sets, { slot }) {
  for (const { exerciseId, name, loadKg } of slot.lifts) {
    const own = sets.filter((set) => set.exerciseId === exerciseId);
    const heaviest = Math.max(0, ...own.map((set) => set.loadKg ?? 0));
    if (own.length === 0) yield { rule: 'lifts', message: `No ${name}` };
    else if (loadKg && Math.abs(heaviest / loadKg - 1) > LOAD_SLACK) {
      yield { rule: 'lifts', message: `${name} is not at ${loadKg} kg` };
    }
  }
}

function* raceShortfalls(sets, { slot, library }) {
  const { racePaceSecPerKm: pace, features } = slot;
  const atRacePace = (set) =>
    isRun(set, library) && Math.abs(completeEffort(set).paceSecPerKm - pace) <= PACE_SLACK_SEC;
  if (pace && !sets.some(atRacePace)) {
    yield { rule: 'racePace', message: `No running at race pace, ${formatPace(pace, 'km')}` };
  }
  if (features.includes('wallBallsAfterRun') && !hasWallBallsAfterRun(sets, library)) {
    yield { rule: 'raceLike', message: 'No wall balls straight after a run' };
  }
}

/** [{ rule, message }] for work of { items, groups }. The context is { slot, library }. */
export const shortfallsOf = (work, context) =>
  [doseShortfalls, liftShortfalls, raceShortfalls].flatMap((check) => [
    ...check(setsOf(work), context),
  ]);
