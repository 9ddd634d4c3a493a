// Suggestion 1: a time or a lift that has left the plan's paces or loads behind, or fallen short of them.
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import { addDays, daysBetween, formatDay } from '../../../utils/days.js';
import { formatDuration } from '../../../utils/durations.js';
import { roundTo } from '../../../utils/numbers.js';
import { formatLoad, formatPace } from '../../../utils/units.js';
import { listOf } from '../../../utils/words.js';
import { shareForReps } from '../../bests/oneRepMax.js';
import { setsOf } from '../../items/sets.js';
import { loggedLifts } from '../../plan/liftFacts.js';
import { stockedLoadKg } from '../../plan/resolve.js';
import { TAPER_DAYS } from '../../plan/thresholds.js';
import { nameEffort, workName } from '../../scoreboard/wording.js';
import {
  isRehearsal,
  isWorkedOut,
  REHEARSALS,
  repaced,
  shareOfMax,
  subjectOf,
} from '../revisions/figures.js';
import { daysToRace, stillToDo } from '../training.js';

const LEAST_MOVE = 0.03;
const LIFT_DAYS = 21;
const USUAL_RPE = 8;
// Of the next few sessions of a lift, one this far under the heaviest is a light day.
const NEXT_LIFTS = { count: 3, workingShare: 0.9 };

const movesBy = (ratio) => roundTo(Math.abs(ratio - 1), 3) >= LEAST_MOVE;

function whose(date, today) {
  const days = date ? daysBetween(date, today) : Infinity;
  if (days > 6) return 'Your latest';
  return `${['Today', 'Yesterday'][days] ?? formatDay(date, 'EEEE')}’s`;
}

// A pair's parts are the team's, and paces come from the athlete's own.
const partOf = (subject, { projection }) =>
  (projection.alone ?? projection).parts[subject === 'run' ? 'run1k' : subject];

function factBehind({ effort, source, logId, date, metric, sec }, { units, today }) {
  const when = whose(logId && date, today);
  if (effort) return [`${when} ${nameEffort(effort, units)} was `, formatDuration(effort.sec)];
  const work = metric === 'run1k' ? 'race kilometre' : workName(metric);
  const basis = source === 'pair' ? 'training' : source;
  return [`${when} ${basis} puts your ${work} at `, formatDuration(sec)];
}

function paceMove(subject, { was, now }, training) {
  const part = partOf(subject, training);
  const faster = now < was ? 'You’re faster than your plan' : 'Your paces may be too quick';
  return {
    subject,
    evidence: `${subject} ${part.sec}`,
    date: part.date ?? '',
    title: was ? faster : 'Your plan can have paces now',
    isGain: !was || now < was,
    fact: factBehind(part, training),
  };
}

function paceMoves(ahead, training) {
  const moves = new Map();
  const seen = new Set();
  for (const session of ahead) {
    for (const item of session.items.filter(({ effort }) => effort)) {
      const subject = subjectOf(item, training.library);
      const was = item.paceSecPerKm;
      const key = `${subject} ${item.effort} ${was}`;
      // Race pace also creeps towards the goal's as weeks go by, which is no news of the athlete.
      const creeps = subject === 'run' && item.effort === 'race';
      if (creeps || seen.has(key) || moves.has(subject)) continue;
      seen.add(key);
      const now = repaced(item, session, training).paceSecPerKm;
      if (now && movesBy(now / was)) moves.set(subject, paceMove(subject, { was, now }, training));
    }
  }
  // A station that nobody has timed is no news, and the latest news leads.
  const timed = [...moves.values()].filter(
    ({ subject }) => subject === 'run' || !partOf(subject, training).assumed,
  );
  return orderBy(timed, 'date', 'desc');
}

/** A race plan that the last rehearsals no longer match. Until they are near, only a big choice counts. */
function rehearsalMoves(ahead, training) {
  const { facts, profile, today, units } = training;
  const isNear = daysToRace({ date: today }, training) <= TAPER_DAYS;
  const now = facts.racePace.planSecPerKm;
  const stale = ahead
    .flatMap((session) =>
      session.items.filter(
        (item) =>
          isRehearsal(item, session, training) &&
          repaced(item, session, training).paceSecPerKm !== item.paceSecPerKm,
      ),
    )
    .at(-1);
  if (!stale || !(isNear || (profile.raceChoices && movesBy(now / stale.paceSecPerKm)))) return [];
  return [
    {
      subject: REHEARSALS,
      evidence: `${REHEARSALS} ${now}`,
      title: 'Rehearse your race plan',
      isGain: now < stale.paceSecPerKm,
      fact: ['Your race plan now averages ', formatPace(now, units.distanceUnit)],
    },
  ];
}

const strengthOf = ({ loadKg, reps }) => loadKg / shareForReps(reps);

/** The one-rep max that a planned set was written for. */
const assumedMaxOf = (set) =>
  set.loadKg / (shareOfMax(set) || shareForReps(set.reps + 10 - (set.rpe ?? USUAL_RPE)));

const topSetOf = (exerciseId, session) =>
  maxBy(
    setsOf(session).filter((set) => set.exerciseId === exerciseId && set.reps && !set.warmUp),
    (set) => set.loadKg ?? 0,
  );

function nextWorkingSet(exerciseId, ahead, training) {
  const sets = ahead
    .filter(({ items }) => items.some((item) => item.exerciseId === exerciseId))
    .flatMap((session) => {
      const set = topSetOf(exerciseId, session);
      return set && isWorkedOut(set, session, training) ? set : [];
    })
    .slice(0, NEXT_LIFTS.count);
  const heaviest = Math.max(...sets.map(strengthOf));
  return sets.find((set) => strengthOf(set) >= heaviest * NEXT_LIFTS.workingShare);
}

/**
 * What a lift's planned loads should be multiplied by. A planned set is not done to failure, so it
 * says nothing of the max: it counts only when it beat or missed what was asked, and then the next
 * session starts from it. Any other set can only raise the max, unless it was a test.
 */
function liftFactor({ lifted, maxKg, asked, next, isTest }) {
  if (!asked?.loadKg) return Math.max(maxKg / assumedMaxOf(next), isTest ? 0 : 1);
  const shown = Math.max(maxKg, strengthOf(lifted));
  const [overAsked, overNext] = [asked, next].map((set) => shown / strengthOf(set));
  if (lifted.made && !movesBy(overAsked)) return 1;
  const wasBetter = lifted.made && overAsked > 1;
  return wasBetter ? Math.max(1, Math.min(overAsked, overNext)) : Math.min(1, overNext);
}

function liftMove(exerciseId, { log, lifted, maxKg, ahead }, training) {
  const { library, units, plannedSessions, today } = training;
  const next = nextWorkingSet(exerciseId, ahead, training);
  if (!next) return [];
  const planned = plannedSessions.get(log.plannedSessionId);
  const asked = planned && topSetOf(exerciseId, planned);
  const exercise = library.get(exerciseId);

  let change = { factor: 1, maxKg };
  if (next.loadKg) {
    const factor = liftFactor({ lifted, maxKg, asked, next, isTest: log.purpose === 'test' });
    const loadKg = stockedLoadKg(next.loadKg * factor, { exercise, ...units });
    if (!movesBy(factor) || !movesBy(loadKg / next.loadKg)) return [];
    change = { factor, maxKg: assumedMaxOf(next) * factor };
  }
  const isGain = change.factor >= 1;
  const stronger = isGain ? 'You’re stronger than your plan' : 'Your loads may be too heavy';
  const load = formatLoad(lifted.loadKg, units.weightUnit);
  return {
    subject: exerciseId,
    change,
    isGain,
    evidence: `${log.date} ${lifted.loadKg} ${exerciseId}`,
    title: next.loadKg ? stronger : 'Your plan can have loads now',
    fact: [
      `${whose(log.date, today)} ${exercise.name.toLowerCase()} ${lifted.made ? 'was' : 'fell short at'} `,
      load,
    ],
  };
}

/** Each lift is judged by its newest log. */
function liftMoves(ahead, training) {
  const since = addDays(training.today, -LIFT_DAYS);
  const latest = new Map();
  for (const log of training.logs.filter(({ date }) => date > since)) {
    const { lastLifts, oneRepMaxKg } = loggedLifts([log], training);
    for (const [id, lifted] of Object.entries(lastLifts)) {
      if (!latest.has(id)) latest.set(id, { log, lifted, maxKg: oneRepMaxKg[id], ahead });
    }
  }
  return [...latest].flatMap(([id, lift]) => liftMove(id, lift, training));
}

export function newForm(training) {
  const ahead = stillToDo(training);
  const paces = training.projection
    ? [...paceMoves(ahead, training), ...rehearsalMoves(ahead, training)]
    : [];
  const lifts = liftMoves(ahead, training);
  const moves = [...paces, ...lifts];
  if (moves.length === 0) return null;

  const what = listOf([paces.length && 'paces', lifts.length && 'loads'].filter(Boolean));
  const [{ title, fact, isGain }] = moves;
  return {
    evidence: moves.map(({ evidence }) => evidence),
    intent: {
      type: 'updateFigures',
      paces: paces.map(({ subject }) => subject),
      lifts: Object.fromEntries(lifts.map(({ subject, change }) => [subject, change])),
    },
    title,
    isSetback: !isGain,
    detail: `${fact.join('')}. Update your ${what}?`,
    heading: `Update your ${what}`,
    reason: [
      ...moves.flatMap((move, at) => [`${at ? '. ' : ''}${move.fact[0]}`, move.fact[1]]),
      '.',
    ],
    assurance: 'Any pace or load that you typed stays as it is.',
  };
}
