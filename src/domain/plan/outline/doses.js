// Rules 18 and 19: how much of each station a week holds, and in what sets.
import clamp from 'lodash/clamp.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { isErg, isSled, raceAmountOf } from '../../../data/race.js';
import { STATION_SETS } from '../../../data/stationSets.js';
import { upToStep } from '../../../utils/numbers.js';
import { SLOT_KINDS, isHardKind, isRaceLike, isSimulation } from '../kinds.js';
import { ownShareOf, partnerSecondsFor, peakDoseOf, peakSetOf } from '../thresholds.js';
import { liftSeconds, stationSeconds } from '../volume.js';
import { gymSecondsOf } from './shareOut.js';

// Of the peak, in a block's first week.
const OPENING = { dose: 0.5, set: 0.45 };
const FOCUS_SHARE = { wallBall: 1.15, others: 1.25 };
// The ergs cost the legs little, so they get more than the rule asks.
const ERG_SHARE = 1.4;
// Of the usual amount, once a station has had its peak and in lighter weeks.
const HELD_SHARE = 0.75;
const LIGHTER_SHARE = 0.55;
// Wall balls go on rising through the weeks of the peak.
const WALL_BALLS_BEFORE_PEAK = 0.9;
// The `share` is of their week, in a plan that usually has two days for them.
const WALL_BALLS_A_DAY = { most: 225, share: 0.6 };
// Between runs, a station takes less of its week, and no more than the race has of it.
const GYM_WEIGHT = 1.5;
const RACED_SET_SHARE = 1.5;
const ROUNDS = { least: 2, most: 4, singleFromStations: 5 };
const CUT_TO = 0.88;
const ROUND_REST_SEC = 60;
// Of the race's amount: the least that is worth setting up for, and the least when time is short.
const LEAST_OF_RACE = { erg: 0.75, sled: 0.75, wallBall: 0.25, others: 0.35, hurried: 0.2 };
// Of a gym day's amount, so that erg work is intervals and anything else at least two sets.
const MOST_IN_A_SET = { erg: 1 / 3, others: 0.76 };
const TOUCH = {
  rounds: 3,
  fromMinutes: 30,
  ofRace: 0.25,
  wallBalls: { first: 10, raced: 15, competitive: 20 },
};
// A simulation may run this far over its time before it is made shorter.
const SIMULATION_SLACK_SEC = 240;

const rising = (from, progress) => from + (1 - from) * progress;
const isLighter = ({ deload, comeback, nearSimulation, phase }) =>
  deload || comeback || nearSimulation || phase === 'taper';
const byStation = (codes, valueOf) =>
  Object.fromEntries(codes.map((code) => [code, valueOf(code)]));
const sizeUpTo = (code, most) =>
  STATION_SETS[code].sizes.findLast((size) => size <= most) ?? STATION_SETS[code].sizes[0];
const sizeFrom = (code, least) =>
  STATION_SETS[code].sizes.find((size) => size >= least) ?? STATION_SETS[code].sizes.at(-1);
const hurriedOf = (code) => raceAmountOf(code) * LEAST_OF_RACE.hurried;
const workSeconds = (code, amount, options) =>
  (amount / raceAmountOf(code)) * stationSeconds(code, options);

/** What a station's biggest week should hold. `focus` lists the stations that get extra. */
export function peakOf(code, { options: { level, turns }, pattern, roles, focus }) {
  // A class that takes the place of a gym day is trusted with that day's part.
  const hasGymDays = roles.includes('strength') && roles.includes('stations');
  const peak = peakDoseOf(code, { level, turns, sessionsPerWeek: hasGymDays ? pattern.length : 0 });
  return peak * (focus.includes(code) ? (FOCUS_SHARE[code] ?? FOCUS_SHARE.others) : 1);
}

/** What the athlete does of a station in a session. In a pair's simulation, the partner does the rest. */
export const ownDoseOf = (code, { kind, doses }, { turns }) =>
  (doses?.[code]?.total ?? 0) * (isSimulation(kind) ? ownShareOf(code, turns) : 1);

function biggestSet(code, draft, options) {
  const peak = peakSetOf(code, options);
  const building = code === 'wallBall' && !draft.lastPeak ? WALL_BALLS_BEFORE_PEAK : 1;
  const share = rising(OPENING.set, draft.progress) * (isLighter(draft) ? HELD_SHARE : building);
  // Those who have raced are ready for longer pieces of the other stations sooner.
  if (options.level === 'first' || code === 'wallBall') return sizeUpTo(code, peak * share);
  return isSled(code) ? peak : sizeUpTo(code, peak * share * RACED_SET_SHARE);
}

function inSets(wanted, { draft, options }) {
  return mapValues(wanted, (amount, code) => {
    const ofAmount = isErg(code) ? MOST_IN_A_SET.erg : MOST_IN_A_SET.others;
    const most = amount > hurriedOf(code) ? amount * ofAmount : hurriedOf(code);
    const setSize = sizeUpTo(code, Math.min(biggestSet(code, draft, options), most));
    if (code === 'wallBall') return { total: upToStep(amount, 5), setSize };
    const sets = (draft.peak ? Math.ceil : Math.round)(amount / setSize - 1e-6);
    return { total: Math.max(amount > hurriedOf(code) ? 2 : 1, sets) * setSize, setSize };
  });
}

// Every station of the session comes once in each round.
function inRounds(wanted, { draft, options }) {
  const most = mapValues(wanted, (_, code) => biggestSet(code, draft, options));
  const needed = Object.keys(wanted).map((code) => Math.ceil(wanted[code] / most[code] - 0.01));
  const least = needed.length >= ROUNDS.singleFromStations ? 1 : ROUNDS.least;
  const rounds = clamp(Math.max(...needed), least, ROUNDS.most);
  return mapValues(wanted, (amount, code) => {
    const even = amount / rounds;
    const size = draft.peak ? sizeFrom(code, even) : sizeUpTo(code, even * 1.15);
    const biggest = code === 'wallBall' && draft.hasBiggestSet && size > most[code] * 0.6;
    const setSize = biggest ? most[code] : Math.min(size, most[code]);
    return { total: rounds * setSize, setSize };
  });
}

function secondsOf(doses, { draft, options }) {
  const entries = Object.entries(doses);
  const restSec = (code) =>
    isRaceLike(draft.kind) ? ROUND_REST_SEC / entries.length : STATION_SETS[code].restSec;
  return sumBy(
    entries,
    ([code, { total, setSize }]) =>
      workSeconds(code, total, options) +
      (isRaceLike(draft.kind) && isHardKind(draft.kind)
        ? partnerSecondsFor(code, { amount: total, turns: options.turns })
        : 0) +
      Math.ceil(total / setSize) * restSec(code),
  );
}

// The longest work gives way first. What is `owed` its peak goes one at a time, and wall balls last.
function fitDoses(wanted, { owed, ...context }) {
  const { draft, options } = context;
  const roomSec = gymSecondsOf(draft, options) - sumBy(draft.lifts, liftSeconds);
  const shape = isRaceLike(draft.kind) ? inRounds : inSets;
  const amounts = { ...wanted };
  const yieldOf = (code) => {
    if (code === 'wallBall') return 0.01;
    const ofPeak = (amounts[code] / wanted[code]) * (isErg(code) ? ERG_SHARE : 1);
    return owed.includes(code) && ofPeak >= 1 && ofPeak * CUT_TO < 1 ? 0.1 : 1;
  };
  for (;;) {
    const doses = shape(amounts, context);
    const longest = maxBy(
      draft.stations.filter((code) => amounts[code] > hurriedOf(code)),
      (code) => workSeconds(code, amounts[code], options) * yieldOf(code),
    );
    if (!longest || secondsOf(doses, context) <= roomSec) return doses;
    amounts[longest] *= CUT_TO;
  }
}

/** The doses that a session's kind settles, or null where they are shared out by the week. */
function setDosesOf(draft, options) {
  const { kind, stations } = draft;
  const pieces = (count, sizeOf) =>
    byStation(stations, (code) => ({ total: count * sizeOf(code), setSize: sizeOf(code) }));
  if (kind === 'easyErgs') return {};
  if (kind === 'racePace') {
    return pieces(draft.minutes < TOUCH.fromMinutes ? ROUNDS.least : TOUCH.rounds, (code) =>
      code === 'wallBall' ? TOUCH.wallBalls[options.level] : raceAmountOf(code) * TOUCH.ofRace,
    );
  }
  if (SLOT_KINDS[kind].purpose === 'training') return null;
  if (kind !== 'halfSimulation') return pieces(1, raceAmountOf);
  const halfSec = sumBy(stations, (code) => stationSeconds(code, options)) / 2;
  const share = halfSec <= gymSecondsOf(draft, options) + SIMULATION_SLACK_SEC ? 0.5 : 0.25;
  return pieces(1, (code) => raceAmountOf(code) * share);
}

/** One week's drafts with `doses`. `peaked` are the stations that have had their biggest week. */
export function doseWeek(week, { plan, peaked }) {
  const { options } = plan;
  const settled = week.map((draft) => setDosesOf(draft, options));
  const open = week.filter((_, index) => !settled[index]);
  const weightOf = ({ kind }) => (isRaceLike(kind) ? 1 : GYM_WEIGHT);
  const holdersOf = (code) => open.filter(({ stations }) => stations.includes(code));
  const given = [...settled];
  const simulates = week.some(({ kind }) => kind === 'simulation');

  function amountOf(code, { draft, owed }) {
    const wallBalls = code === 'wallBall';
    const usual =
      peakOf(code, plan) *
      rising(OPENING.dose, draft.progress) *
      (isErg(code) ? ERG_SHARE : 1) *
      (wallBalls && !draft.lastPeak ? WALL_BALLS_BEFORE_PEAK : 1);
    const held = simulates || (!wallBalls && peaked.has(code) && !plan.focus.includes(code));
    const weekly = usual * (isLighter(draft) ? LIGHTER_SHARE : held ? HELD_SHARE : 1);
    // At the peak, what one session had no time for falls to the next.
    const done = (draft.peak ? given : settled).map((doses, at) => ({
      kind: week[at].kind,
      doses,
    }));
    const left = weekly - sumBy(done, (one) => ownDoseOf(code, one, options));
    const holders = holdersOf(code).filter(
      ({ day, peak }) => !draft.peak || (peak && day >= draft.day),
    );
    // A short week does not pack a whole week's work into the days it has.
    const part = Math.min(
      weightOf(draft) / sumBy(holders, weightOf),
      (week.length + 1) / plan.roles.length,
    );
    const shared = wallBalls && plan.roles.includes('stations') && !draft.lastPeak;
    const amount = Math.min(left * part, shared ? weekly * WALL_BALLS_A_DAY.share : Infinity);
    const capped = isRaceLike(draft.kind) && !isErg(code) && !owed.includes(code);
    const race = raceAmountOf(code);
    const least =
      LEAST_OF_RACE[code] ?? LEAST_OF_RACE[isErg(code) ? 'erg' : isSled(code) ? 'sled' : 'others'];
    return clamp(
      amount,
      race * least,
      wallBalls ? WALL_BALLS_A_DAY.most : capped ? race : Infinity,
    );
  }

  return week.map((planned, index) => {
    if (settled[index]) return { ...planned, doses: settled[index] };
    const draft = {
      ...planned,
      hasBiggestSet: planned.lastPeak && holdersOf('wallBall').length === 1,
    };
    const owed = draft.stations.filter(
      (code) => code === 'wallBall' || (draft.peak && !peaked.has(code)),
    );
    const wanted = byStation(draft.stations, (code) => amountOf(code, { draft, owed }));
    given[index] = fitDoses(wanted, { draft, options, owed });
    return { ...planned, doses: given[index] };
  });
}
