// Efforts, gaps, projections and trends in words.
import compact from 'lodash/compact.js';
import max from 'lodash/max.js';
import { METRICS, RUN_COUNT } from '../../data/race.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration, formatHours, formatMinutes } from '../../utils/durations.js';
import { toStep } from '../../utils/numbers.js';
import { formatDistance } from '../../utils/units.js';
import { shownFinishSec } from '../race/projection.js';
import { describeStandard, metricInSentence } from '../race/standards.js';

const WEEKS_IN_MONTH = 4.35;
const WORK_NAMES = { run1k: 'running', transitions: 'transitions' };

export const NOT_TESTED = 'Not tested';
export const EFFORT_KINDS = { fresh: 'Fresh', raceDay: 'Race-day', solo: 'Solo' };

/** What training at a metric is called: "running", "wall balls". */
export const workName = (metric) => WORK_NAMES[metric] ?? metricInSentence(metric);

export const timeOrDash = (sec) => (sec > 0 ? formatDuration(sec) : '–');

/** "0:15 behind", "0:02 ahead" or "on target". */
export function describeGap(sec, format = formatDuration) {
  if (sec === 0) return 'on target';
  return `${format(Math.abs(sec))} ${sec > 0 ? 'behind' : 'ahead'}`;
}

/** "1:31:40", or to the minute "1 h 50". */
export const formatFinish = ({ sec, anchor }) =>
  anchor ? formatDuration(sec) : formatHours(sec / 3600).replace(/^0 h (.*)/, '$1 min');

/** { gapSec, gap }: a projection against the goal, as exactly as it is known, and in words. */
export function finishGap(projection, targetSec) {
  const { anchor } = projection;
  const gapSec = shownFinishSec({ anchor, sec: shownFinishSec(projection) - targetSec });
  return {
    gapSec,
    gap: describeGap(gapSec, anchor ? formatDuration : (gap) => formatMinutes(gap / 60)),
  };
}

/** How a time bears on race day: "Fresh · about 5:25 on race day". */
export function describeKind(effort, units) {
  const { kind, raceDaySec, amount } = effort;
  if (amount)
    return `${nameEffort(effort, units)} · estimated ${formatDuration(raceDaySec)} on race day`;
  if (kind === 'fresh') return `Fresh · about ${formatDuration(raceDaySec)} on race day`;
  return kind === 'solo' ? 'Solo · the target is your team’s' : 'Race-day time';
}

/** What to know about a row of the table, when its Latest is not a race-day time. */
export function tagOfRow({ metric, latest, otherBaseline }, units) {
  if (!latest) return otherBaseline && `Baseline: ${describeEffort(otherBaseline, units)}`;
  if (metric === 'raceTotal')
    return latest.logId && latest.purpose !== 'race' ? 'Simulation' : null;
  if (latest.kind === 'raceDay') return null;
  return latest.kind === 'solo' ? describeKind(latest) : EFFORT_KINDS.fresh;
}

const PART_NAMES = { run1k: `Runs × ${RUN_COUNT}`, transitions: 'Transitions' };
export const partName = (metric) => PART_NAMES[metric] ?? METRICS[metric].short;

/** "Assumed", or "Estimate · 5 months old"; empty for a current race-day time. */
export const tagOfPart = ({ assumed, estimated, weeksOld }) =>
  assumed
    ? 'Assumed'
    : compact([estimated && 'Estimate', weeksOld && describeAge(weeksOld)]).join(' · ');

export function describeWhatCounts(metric, { division, weightUnit }) {
  if (metric === 'raceTotal') return 'Latest is your fastest logged race or full simulation.';
  const work = describeStandard(metric, { division, weightUnit }).replace(' · ', ' at ');
  const rule = `Latest is your fastest logged ${work}, in one set that is not marked easy.`;
  return metric === 'run1k' ? `${rule} A race counts as the mean of its runs.` : rule;
}

/** To the minute, which is as much as a range knows. */
export const describeRange = ({ lowSec, highSec }) =>
  [lowSec, highSec].map((sec) => formatDuration(toStep(sec, 60))).join(' to ');

/** "5 months old", for evidence that is no longer current. */
function describeAge(weeksOld) {
  const months = Math.round(weeksOld / WEEKS_IN_MONTH);
  return months < 24 ? `${months} months old` : `${Math.floor(months / 12)} years old`;
}

/** "5 km", "2,000 m row" or "50 wall balls": an effort by its length. */
export function nameEffort({ metric, amount }, { distanceUnit }) {
  const { reps, distanceM } = METRICS[metric];
  if (reps) return `${amount ?? reps} ${metricInSentence(metric)}`;
  const metres = amount ?? distanceM;
  return metric === 'run1k'
    ? formatDistance(metres, metres % 1000 === 0 ? 'km' : distanceUnit)
    : `${formatDistance(metres, 'm', 0)} ${metricInSentence(metric)}`;
}

/** "5 km in 29:30". */
const describeEffort = (effort, units) =>
  `${nameEffort(effort, units)} in ${formatDuration(effort.sec)}`;

/** Where one part of the projection came from. */
export function describePart({ assumed, estimated, effort, source, weeksOld }, units) {
  const age = weeksOld ? `, ${describeAge(weeksOld)}` : '';
  if (assumed) return 'Assumed from athletes with your finish';
  if (source === 'pair') return 'Estimate from your and your partner’s times';
  if (effort)
    return `${estimated ? 'Estimate from' : 'From'} ${describeEffort(effort, units)}${age}`;
  return `${estimated ? 'Estimate that fits' : 'From'} your ${source}${age}`;
}

/** "your 1:31:40 race" or "your 5 km": what a projection stands on. */
export function nameBasis({ anchor, parts, pair }, units) {
  if (anchor) {
    const moved = Object.values(parts).some((part) => part.effort || part.logId !== anchor.logId);
    return `your ${formatDuration(anchor.sec)} ${anchor.source}${moved ? ' and your times since' : ''}`;
  }
  if (pair) return 'your and your partner’s solo times and shares';
  const timed = Object.values(parts).filter(({ assumed }) => !assumed);
  return `your ${timed.length > 1 ? `${timed.length} timed parts` : nameEffort(timed[0].effort, units)}`;
}

/** What a projection rests on, and what widens its range. */
export function describeBasis(projection, units) {
  const oldest = max(Object.values(projection.parts).map(({ weeksOld }) => weeksOld));
  const basis = `From ${nameBasis(projection, units)}.`;
  return oldest ? `${basis} Times up to ${describeAge(oldest)} widen the range.` : basis;
}

/** "0:33 faster". */
export const describeChange = (sec) =>
  `${formatDuration(Math.abs(sec))} ${sec < 0 ? 'faster' : 'slower'}`;

/** The chart for someone who cannot see it. */
export function describeTrend({ points }, { metric, targetSec }) {
  const say = ({ sec, kind, date }) =>
    `${formatDuration(sec)} ${EFFORT_KINDS[kind].toLowerCase()} on ${formatDay(date, 'd MMMM yyyy')}`;
  const course =
    points.length > 1
      ? `${points.length} times, from ${say(points[0])} to ${say(points.at(-1))}`
      : `one time, ${say(points[0])}`;
  return `${METRICS[metric].label} chart: ${course}. The target is ${formatDuration(targetSec)}.`;
}

/** What it takes to read the chart rightly; empty when it speaks for itself. */
export const trendNotes = ({ points, daysPerPoint }) =>
  [
    points.length === 1 && 'Log another time to draw the line.',
    daysPerPoint > 1 && `Each point is the best of ${daysPerPoint} days.`,
    points.some(({ kind }) => kind === 'fresh') &&
      'Fresh times are drawn at their race-day equivalent, to compare with the target.',
  ]
    .filter(Boolean)
    .join(' ');
