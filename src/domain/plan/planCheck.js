// Plan check: the plan rules applied to any block, as advice in plain words.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { listOf } from '../../utils/words.js';
import {
  doubleDays,
  emptyWeeks,
  hardDays,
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
import { lastDays, racePaceTouch, simulation, taperVolume, tests } from './checks/raceApproach.js';
import { surveyBlock } from './checks/survey.js';
import { usualWeek } from './thresholds.js';

// Each yields { rule, session, advice } with a `headline`, or with a `message` that goes on to name
// its weeks: the session's own, unless it gives `weeks`.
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
  hardDays,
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
  'level',
  'stationDose',
  'setSize',
  'racePace',
  'lifts',
  'endurance',
  'raceLike',
  'phases',
];
const MOST_SPANS_NAMED = 4;

/** "week 7", "weeks 3 and 5" or "weeks 2–6 and 9". */
function nameWeeks(numbers) {
  const sorted = sortBy([...new Set(numbers)]);
  if (sorted.length === 1) return `week ${sorted[0]}`;
  const runs = groupBy(sorted, (number) => number - sorted.indexOf(number));
  const spans = Object.values(runs).flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run,
  );
  return spans.length > MOST_SPANS_NAMED
    ? `${sorted.length} weeks, from week ${sorted[0]}`
    : `weeks ${listOf(spans)}`;
}

// Logs may show only part of the volume that was stated or assumed when the block was made.
function withStartingVolume(options, block) {
  const sources = [options, block.generation?.options, options.partWeek && {}].filter(Boolean);
  if (sources.length === 1) return options;
  const highest = (field) => Math.max(...sources.map((source) => usualWeek(source, 0)[field]));
  return { ...options, weeklyRunM: highest('runM'), longestRunM: highest('longestRunM') };
}

/**
 * [{ rule, message, advice, sessionId }], most important first, with one finding for each kind of
 * fault. `options` are the athlete's facts and preferences; days before its `today` are let be.
 */
export function checkPlan({ block, options, ...plan }) {
  const survey = surveyBlock({ ...plan, block, options: withStartingVolume(options, block) });
  const weeksAhead = ({ session, weeks }) => {
    if (!weeks) return session.day >= survey.today ? [session.week] : [];
    return weeks.filter(({ firstDay }) => firstDay + 7 > survey.today).map(({ number }) => number);
  };
  const faults = CHECKS.flatMap((check) => [...check(survey)]).filter(
    (fault) => weeksAhead(fault).length > 0,
  );
  const kinds = groupBy(faults, ({ headline, message }) => headline ?? message);
  const findings = Object.values(kinds).map((same) => {
    const [{ rule, headline, message, advice, session }] = same;
    return {
      rule,
      message: headline ?? `${message} in ${nameWeeks(same.flatMap(weeksAhead))}`,
      advice,
      sessionId: session.id,
    };
  });
  return sortBy(findings, ({ rule }) => RULES_BY_IMPORTANCE.indexOf(rule));
}
