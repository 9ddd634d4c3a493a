// Rules 14, 17 and 23: the load of each station, and the work that makes a session like the race.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import { DIVISIONS, isErg, isSled } from '../../../data/race.js';
import { ofRaceLoad } from '../../../data/workLines.js';
import { roundTo } from '../../../utils/numbers.js';
import { BUILT_IN_LIBRARY } from '../../library/library.js';
import { SLOT_KINDS, isRaceLike } from '../kinds.js';
import { isLoadingPhase } from '../phases.js';
import { loadAt } from '../resolve.js';
import { RACE_LOAD } from '../thresholds.js';
import { ownDoseOf } from './doses.js';

// A first-timer's share of race load, from their first week to the middle of the climb.
const FIRST_SHARES = [0.7, 0.8, 0.9];
const AT_RACE_LOAD_FROM = 0.6;
const SLED_OVERLOAD = { build: 1.1, specific: 1.2 };

const isPastBase = ({ phase }) => phase === 'build' || phase === 'specific';
const isTraining = ({ kind }) => SLOT_KINDS[kind].purpose === 'training';

function shareOfRaceLoad(draft, { code, plan: { options, roles } }) {
  if (!isTraining(draft) || draft.phase === 'taper') return 1;
  if (options.level === 'first') {
    const step = Math.floor((draft.progress / AT_RACE_LOAD_FROM) * FIRST_SHARES.length);
    return FIRST_SHARES[step] ?? 1;
  }
  if (!isSled(code) || !isPastBase(draft) || draft.deload || draft.comeback) return 1;
  if (!roles.includes('strength')) return SLED_OVERLOAD.build;
  return draft.strength === 'heavy' ? SLED_OVERLOAD[draft.phase] : 1;
}

// The nearest ball to 90% of 4 kg is the race's own, and should be called so.
function stockedShare(share, { code, options }) {
  const exercise = BUILT_IN_LIBRARY.get(code);
  const loadKg = loadAt(ofRaceLoad(share), { exercise, facts: options, units: options.units });
  return Math.min(1, roundTo(loadKg / DIVISIONS[options.division].loadsKg[code], 2));
}

// However short the climb, each station's last sessions before the taper are at race load.
function withLoads(drafts, plan) {
  const raceLoads = DIVISIONS[plan.options.division].loadsKg;
  const leading = drafts.filter(
    ({ phase, daysOut, awayKit }) =>
      plan.calendar.tapers && isLoadingPhase(phase) && daysOut > 0 && !awayKit,
  );
  const rehearsals = mapValues(raceLoads, (_, code) =>
    leading.filter((draft) => ownDoseOf(code, draft, plan.options)).slice(-RACE_LOAD.sessions),
  );
  const withLoad = (draft) => (dose, code) => {
    if (!raceLoads[code]) return dose;
    const least = rehearsals[code].includes(draft) ? 1 : 0;
    const share = Math.max(shareOfRaceLoad(draft, { code, plan }), least);
    return { ...dose, loadShare: share < 1 ? stockedShare(share, { code, ...plan }) : share };
  };
  return drafts.map((draft) => ({ ...draft, doses: mapValues(draft.doses, withLoad(draft)) }));
}

// One a week: on a gym day if that has an erg, and else between the runs.
function ergIntervalDays(drafts, { timed }) {
  const hasErg = ({ doses, awayKit }) =>
    !awayKit && timed.some((code) => isErg(code) && doses[code]);
  const open = drafts.filter(
    (one) => hasErg(one) && isPastBase(one) && isTraining(one) && !one.quiet,
  );
  return Object.values(groupBy(open, 'week')).map(
    (week) => week.find(({ kind }) => !isRaceLike(kind)) ?? week[0],
  );
}

// One early enough to arrange a visit, and one while there is still time for a second.
function sledReminders(drafts, { options, firstDay }) {
  if (!options.equipment || options.equipment.includes('sled')) return [];
  const open = drafts.filter(
    (draft) =>
      draft.day >= firstDay && draft.daysOut > 7 && draft.stations.some(isSled) && !draft.awayKit,
  );
  const later = open.filter(isPastBase);
  const best = later.length > 1 ? later : open;
  return [best[0], best[Math.ceil((best.length - 1) * 0.6)]];
}

/** The drafts with a `loadShare` on each loaded dose, and their `features`. */
export function addRaceWork(drafts, plan) {
  const reminders = sledReminders(drafts, plan);
  const runs = !plan.options.avoid.includes('running');
  const intervals = ergIntervalDays(drafts, plan);
  const featured = drafts.map((draft) => {
    const { kind, doses } = draft;
    const features = {
      wallBallsAfterRun: runs && isRaceLike(kind) && doses.wallBall,
      ergIntervals: intervals.includes(draft),
      findSled: reminders.includes(draft),
    };
    return { ...draft, features: Object.keys(pickBy(features)) };
  });
  return withLoads(featured, plan);
}
