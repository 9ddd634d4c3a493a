// Rules 9, 18 and 19: the stations that each session trains or tests.
import clamp from 'lodash/clamp.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import { STATION_CODES, isErg, raceAmountOf } from '../../../data/race.js';
import { listDays } from '../../../utils/days.js';
import { isRaceLike, isSimulation } from '../kinds.js';
import { awayOn, isDisturbed } from '../life.js';
import { isLoadingPhase } from '../phases.js';
import { ownShareOf, RECOVERY_DAYS, STATION_CYCLE_DAYS } from '../thresholds.js';
import { doseWeek, ownDoseOf, peakOf } from './doses.js';
import { withProgress } from './ramp.js';
import { gymSecondsOf } from './shareOut.js';

const HEAVY = ['sledPush', 'sledPull', 'farmersCarry', 'sandbagLunge'];
const ENGINE = ['skiErg', 'row', 'wallBall', 'burpeeBroadJump'];
const TOUCHED = ['skiErg', 'sledPush', 'wallBall'];
// Any four neighbours make a balanced session: an erg, a sled, and work for grip and legs.
const ROTATION = [
  'skiErg',
  'sledPush',
  'farmersCarry',
  'wallBall',
  'row',
  'sledPull',
  'sandbagLunge',
  'burpeeBroadJump',
];
// A station's claim on a session is counted in days of waiting.
const CLAIM_DAYS = { mostWaited: 21, suited: 18, real: 12, owed: 40, yesterdays: -30 };
// Simplest to pace and safest to do flat out first.
const TEST_ORDER = union(['row', 'skiErg', 'farmersCarry', 'sledPush', 'wallBall'], STATION_CODES);
const TEST_SEC_EACH = 510;
// With more stations short than this, it is the sessions that are too small, not the weeks too few.
const LONGER_PEAK = { mostShort: 3, weeks: [0, 1, 2, 3] };

const carrier = (minutesEach, most, suits = []) => ({ minutesEach, most, suits });
const CARRIERS = {
  compromised: carrier(14, 4),
  steadyCompromised: carrier(14, 3),
  stations: carrier(16, 4, ENGINE),
  strength: carrier(20, 3, HEAVY),
  runAndStrength: carrier(24, 3, HEAVY),
};

const carries = ({ kind }) => kind in CARRIERS || isSimulation(kind);

// A first-timer is timed over a whole station only once they have done that much in a session.
// Nor does anyone open a block with 100 wall balls.
function testedStations(draft, { plan, toTest, biggestSession }) {
  const room = clamp(Math.floor(gymSecondsOf(draft, plan.options) / TEST_SEC_EACH), 1, 3);
  const needsPractice = (code) =>
    plan.options.level === 'first' ? !isErg(code) : code === 'wallBall' && draft.day < 14;
  const ready = (code) => !needsPractice(code) || biggestSession[code] >= raceAmountOf(code);
  const missing = TEST_ORDER.filter((code) => toTest.has(code));
  return union(missing, plan.focus, ['row', 'wallBall'], TEST_ORDER)
    .filter((code) => plan.timed.includes(code) && ready(code))
    .slice(0, room);
}

/** What cannot wait for a later session. */
function neededStations(draft, memory) {
  const { next, besideHalfSimulation, ergWeek, lastDays, daysOff, peaked, plan } = memory;
  const { calendar, trainable, focus } = plan;
  const { suits } = CARRIERS[draft.kind];
  const monday = calendar.mondayOf(draft.week);
  const pastBase = calendar.phaseOn(monday + 6) !== 'base';
  const lastChance = next?.week !== draft.week || !isLoadingPhase(next.phase);
  const weekly = ['wallBall', ...(pastBase ? focus : [])].filter(
    (code) => lastDays.get(code) < Math.max(0, monday) && (lastChance || suits.includes(code)),
  );
  // One session cannot hold the wall balls of a peak week, least of all half a simulation.
  const topsUp = plan.roles.includes('stations')
    ? besideHalfSimulation && draft.lastPeak
    : besideHalfSimulation || draft.lastPeak;
  const always = draft.kind === 'stations' || isRaceLike(draft.kind) || topsUp ? ['wallBall'] : [];
  if (!isLoadingPhase(draft.phase))
    return intersection(union(always, weekly), ['wallBall'], trainable);

  // The cycle starts again after a race or a trip, so that no session has to make up for them.
  const cycleStart = draft.daysOut < 0 ? calendar.raceDay + RECOVERY_DAYS : -1;
  const dueOn = (code) =>
    daysOff.reduce(
      (due, day) => (day <= due ? Math.max(due, day + STATION_CYCLE_DAYS) : due),
      Math.max(lastDays.get(code), cycleStart) + STATION_CYCLE_DAYS,
    );
  const overdue = trainable.filter((code) => dueOn(code) < (next?.day ?? calendar.dayCount));
  const owed = trainable.filter(
    (code) => draft.lastPeak && lastChance && !peaked.has(code) && lastDays.get(code) < monday,
  );
  const pushed = plan.behind?.filter((code) => draft.peak && !peaked.has(code)).slice(0, 1);
  const needed = intersection(union(always, overdue, weekly, owed, pushed), trainable);
  // Past base, every week has an erg for its intervals.
  const ergDue = pastBase && ergWeek !== draft.week && (lastChance || suits.some(isErg));
  const erg = minBy(plan.timed.filter(isErg), (code) => lastDays.get(code));
  return ergDue && erg && !needed.some(isErg) ? [...needed, erg] : needed;
}

// After what cannot wait comes what this day of the week has gone longest without, so that every
// station takes its turn before a run.
function trainedStations(draft, memory) {
  const { lastDays, lastInRole, peaked, plan } = memory;
  const { minutesEach, most, suits } = CARRIERS[draft.kind];
  const needed = neededStations(draft, memory);
  const monday = plan.calendar.mondayOf(draft.week);
  const claimOf = (code) => {
    const rested = draft.day - lastDays.get(code);
    const waited = draft.day - (lastInRole.get(`${draft.role} ${code}`) ?? -Infinity);
    return (
      rested +
      Math.min(waited, CLAIM_DAYS.mostWaited) +
      CLAIM_DAYS.suited * suits.includes(code) +
      CLAIM_DAYS.real * plan.timed.includes(code) +
      CLAIM_DAYS.owed * (draft.peak && !peaked.has(code) && lastDays.get(code) < monday) +
      CLAIM_DAYS.yesterdays * (rested === 1 && draft.day > 0)
    );
  };
  const claims = union(
    needed,
    sortBy(intersection(ROTATION, plan.trainable), (code) => -claimOf(code)),
  );
  // One erg done properly beats a little of each.
  const lastErg = claims.findLast(isErg);
  const waiting = sortBy(claims, (code) => code === lastErg);
  // A week with one session for stations has to get through half of them in it.
  const room = clamp(Math.round(draft.minutes / minutesEach), 2, most) + (plan.roles.length <= 2);
  return union(needed, waiting).slice(0, Math.max(room, needed.length));
}

function stationsOf(draft, memory) {
  const { trainable, timed } = memory.plan;
  if (draft.kind === 'test') return testedStations(draft, memory);
  if (isSimulation(draft.kind)) return trainable;
  if (draft.kind === 'racePace')
    return intersection(union(TOUCHED, ROTATION), trainable).slice(0, 3);
  if (draft.kind === 'easyErgs') return draft.awayKit ? [] : timed.filter(isErg);
  return carries(draft) ? trainedStations(draft, memory) : [];
}

const daysOffIn = ({ options, calendar }) =>
  listDays(options.startDate, calendar.dayCount).flatMap((date, day) =>
    isDisturbed(date, options) && !awayOn(date, options)?.kit ? day : [],
  );

function stationsThrough(drafts, plan) {
  // A simulation does not train a station that the athlete's Doubles partner does all of.
  const partners = plan.trainable.filter((code) => !ownShareOf(code, plan.options.turns));
  const leftOutOf = ({ kind }) => (isSimulation(kind) ? partners : []);
  const carriers = drafts.filter((draft) => carries(draft) && leftOutOf(draft).length === 0);
  const memory = {
    plan,
    lastDays: new Map(plan.trainable.map((code) => [code, -1])),
    daysOff: daysOffIn(plan),
    lastInRole: new Map(),
    toTest: new Set(plan.untested),
    peaked: new Set(),
    biggestSession: {},
    ergWeek: null,
  };

  function withStations(draft, _, week) {
    const next = carriers[carriers.indexOf(draft) + 1];
    const besideHalfSimulation = week.some(({ kind }) => kind === 'halfSimulation');
    const chosen = stationsOf(draft, { ...memory, next, besideHalfSimulation });
    if (draft.kind in CARRIERS && chosen.some(isErg)) memory.ergWeek = draft.week;
    for (const code of difference(chosen, leftOutOf(draft))) {
      memory.lastDays.set(code, draft.day);
      if (!isSimulation(draft.kind)) memory.lastInRole.set(`${draft.role} ${code}`, draft.day);
      if (draft.kind === 'test' && draft.day >= plan.firstDay) memory.toTest.delete(code);
    }
    return { ...draft, stations: STATION_CODES.filter((code) => chosen.includes(code)) };
  }

  return Object.values(groupBy(drafts, 'week')).flatMap((week) => {
    const dosed = doseWeek(week.map(withStations), memory);
    const atHome = dosed.filter(({ awayKit }) => !awayKit);
    for (const code of plan.trainable) {
      const totals = atHome.map((draft) => ownDoseOf(code, draft, plan.options));
      if (sum(totals) >= peakOf(code, plan)) memory.peaked.add(code);
      memory.biggestSession[code] = Math.max(memory.biggestSession[code] ?? 0, ...totals);
    }
    return dosed;
  });
}

function shortOfPeak(drafts, plan) {
  const leadIn = drafts.filter(({ daysOut, awayKit }) => daysOut > 0 && !awayKit);
  const weeks = Object.values(groupBy(leadIn, 'week'));
  return plan.timed.filter((code) =>
    weeks.every(
      (week) => sumBy(week, (one) => ownDoseOf(code, one, plan.options)) < peakOf(code, plan),
    ),
  );
}

/**
 * The drafts with `stations`, in race order, and their `doses`. Stations take turns to peak, so
 * those that get no turn go first on another try, and then the peak starts sooner.
 */
export function assignStations(drafts, plan) {
  const usual = stationsThrough(drafts, plan);
  let behind = shortOfPeak(usual, plan);
  if (behind.length === 0 || behind.length > LONGER_PEAK.mostShort) return usual;
  for (const morePeakWeeks of LONGER_PEAK.weeks) {
    const retried = { ...plan, morePeakWeeks, behind };
    const sooner = stationsThrough(withProgress(drafts, retried), retried);
    const short = shortOfPeak(sooner, plan);
    if (short.length === 0) return sooner;
    behind = union(behind, short);
  }
  return usual;
}
