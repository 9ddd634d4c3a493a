// Plan check: the plan rules applied to any block, as advice in plain words.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { listOf } from '../../utils/words.js';
import { raceDateFor, raceDaysIn } from '../calendar/races.js';
import {
  doubleDays,
  emptyWeeks,
  phaseLengths,
  phaseOrder,
  raceDays,
  requestedDays,
} from './checks/calendar.js';
import {
  balance,
  compromisedRuns,
  items,
  largestGaps,
  raceLoads,
  stationCycle,
  strength,
} from './checks/content.js';
import { deloads, longestRun, returnAfterBreak, weeklyGrowth } from './checks/growth.js';
import { hardStreaks, hardWeeks } from './checks/hardDays.js';
import { otherRaces, timeAway } from './checks/life.js';
import { longRun, stationWork, wallBallsAfterRuns } from './checks/preparation.js';
import { lastDays, racePaceTouch, simulation, taperVolume, tests } from './checks/raceApproach.js';
import { surveyBlock } from './checks/survey.js';
import { usualWeek } from './thresholds.js';

// Each yields { rule, session, advice } with a `headline`, or with a `message` that goes on to name
// its weeks: the session's own, unless it gives `weeks`. A `fix` names the cure, where that is plain.
const CHECKS = [
  items,
  returnAfterBreak,
  raceDays,
  doubleDays,
  requestedDays,
  emptyWeeks,
  lastDays,
  taperVolume,
  racePaceTouch,
  timeAway,
  otherRaces,
  hardStreaks,
  hardWeeks,
  weeklyGrowth,
  longestRun,
  deloads,
  strength,
  simulation,
  tests,
  balance,
  stationCycle,
  largestGaps,
  compromisedRuns,
  raceLoads,
  stationWork,
  wallBallsAfterRuns,
  longRun,
  phaseOrder,
  phaseLengths,
];

// What cannot be done comes first, then what costs the race or risks injury, then what is missing.
const RULES_BY_IMPORTANCE = [
  'avoidAndReturn',
  'equipment',
  'calendar',
  'life',
  'taper',
  'hardDays',
  'weeklyGrowth',
  'longestRun',
  'deload',
  'strength',
  'pace',
  'load',
  'tests',
  'mostlyEasy',
  'stations',
  'compromisedRuns',
  'stationDose',
  'setSize',
  'endurance',
  'raceLike',
  'phases',
];
const MOST_SPANS_NAMED = 5;

/** "week 7", "weeks 3 and 5" or "weeks 2–6 and 9". */
function nameWeeks(numbers) {
  const sorted = sortBy([...new Set(numbers)]);
  if (sorted.length === 1) return `week ${sorted[0]}`;
  const runs = groupBy(sorted, (number) => number - sorted.indexOf(number));
  const spans = Object.values(runs).flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run,
  );
  const named = spans.length > MOST_SPANS_NAMED ? [...spans.slice(0, 3), 'several more'] : spans;
  return `weeks ${listOf(named)}`;
}

// Logs may show only part of the volume that was stated or assumed when the block was made.
function withStartingVolume(options, block) {
  const sources = [options, block.generation?.volume, options.fewLogs && {}].filter(Boolean);
  if (sources.length === 1) return options;
  const highest = (field) => Math.max(...sources.map((source) => usualWeek(source, 0)[field]));
  return { ...options, weeklyRunM: highest('runM'), longestRunM: highest('longestRunM') };
}

/** A Race session is the block's race or another one, whether or not the profile names it. */
function racesOf(block, { raceDate: stated, otherRaces: named = [], sessions }) {
  const otherDays = named.map(({ date }) => date);
  const unnamed = sessions.filter(({ date }) => !otherDays.includes(date));
  const raceDate = raceDateFor(block, { raceDate: stated, sessions: unnamed });
  const days = [...otherDays, ...raceDaysIn(unnamed)].filter((date) => date !== raceDate);
  return { raceDate, otherRaces: days.map((date) => ({ date })) };
}

/**
 * Every fault in the days ahead, each with its `kind` and its `weekNumbers`. `others` are the
 * sessions of every other block. `options` are the athlete's facts and preferences. `onlyJumps` looks
 * at growth alone, for which it is enough to know each session's volume.
 */
export function planFaults({ block, options, others = [], ...plan }) {
  if (plan.sessions.length === 0) return [];
  const races = racesOf(block, { ...options, sessions: [...plan.sessions, ...others] });
  const survey = surveyBlock({
    ...{ ...plan, block, others },
    options: { ...withStartingVolume(options, block), ...races },
  });
  const weeksAhead = ({ session, weeks }) => {
    if (!weeks) return session.day >= survey.today ? [session.week] : [];
    return weeks.filter(({ firstDay }) => firstDay + 7 > survey.today).map(({ number }) => number);
  };
  return (plan.onlyJumps ? [weeklyGrowth, longestRun] : CHECKS)
    .flatMap((check) => [...check(survey)])
    .map((fault) => ({
      ...fault,
      kind: fault.headline ?? fault.message,
      weekNumbers: weeksAhead(fault),
    }))
    .filter(({ weekNumbers }) => weekNumbers.length > 0);
}

/**
 * [{ rule, message, advice, sessionId }], most important first, with one finding for each kind of
 * fault. One whose cure is plain has a `fix`: its `kind`, and its session if that alone must change.
 */
export function findingsOf(faults) {
  const findings = Object.values(groupBy(faults, 'kind')).map((same) => {
    const [{ rule, kind, headline, message, advice, session, sessions = [session], fix }] = same;
    const weeks = same.flatMap(({ weekNumbers }) => weekNumbers);
    return {
      rule,
      message: headline ?? `${message} in ${nameWeeks(weeks)}`,
      advice,
      sessionId: session.id,
      ...(fix && { fix: { kind, sessionId: sessions.length === 1 ? session.id : null } }),
    };
  });
  return sortBy(findings, ({ rule }) => RULES_BY_IMPORTANCE.indexOf(rule));
}

export const checkPlan = (plan) => findingsOf(planFaults(plan));
