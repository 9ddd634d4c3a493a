// Efforts, gaps, projections and trends in words.
import { METRICS } from '../../data/race.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import { SPLIT_METRICS } from '../race/curves.js';
import { describeStandard, metricInSentence } from '../race/standards.js';

export const NOT_TESTED = 'Not tested';
export const EFFORT_KINDS = { fresh: 'Fresh', raceDay: 'Race-day', solo: 'Solo' };

/** What training at a metric is called: "running", "wall balls". */
export const workName = (metric) => (metric === 'run1k' ? 'running' : metricInSentence(metric));

export const timeOrDash = (sec) => (sec > 0 ? formatDuration(sec) : '–');

/** "0:15 behind", "0:02 ahead" or "on target". */
export function describeGap(sec) {
  if (sec === 0) return 'on target';
  return `${formatDuration(Math.abs(sec))} ${sec > 0 ? 'behind' : 'ahead'}`;
}

/** How a time bears on race day: "Fresh · about 5:25 on race day". */
export function describeKind({ kind, raceDaySec }) {
  if (kind === 'fresh') return `Fresh · about ${formatDuration(raceDaySec)} on race day`;
  return kind === 'solo' ? 'Solo · the target is your team’s' : 'Race-day time';
}

/** A row's Latest against its target, in race-day terms. */
export function describeLatest({ latest, targetSec, standing }) {
  const kind = describeKind(latest);
  return standing ? `${kind} · ${describeGap(latest.raceDaySec - targetSec)}` : kind;
}

export function describeWhatCounts(metric, { division, weightUnit }) {
  if (metric === 'raceTotal') return 'Latest is your fastest logged race or full simulation.';
  const work = describeStandard(metric, { division, weightUnit }).replace(' · ', ' at ');
  const rule = `Latest is your fastest logged ${work}, in one set that is not marked easy.`;
  return metric === 'run1k' ? `${rule} A race counts as the mean of its runs.` : rule;
}

export const describeRange = ({ lowSec, highSec }) =>
  `${formatDuration(lowSec)} to ${formatDuration(highSec)}`;

/** What a projection rests on. */
export function describeBasis({ timed, estimated, raceSec }) {
  if (timed.length === 0) return 'This is your best race, and it moves as you time its parts.';
  const count = timed.length < SPLIT_METRICS.length ? `${timed.length} of the` : 'all';
  const source = `From your best times at ${count} ${SPLIT_METRICS.length} splits`;
  const fresh = `The range allows for ${countOf(estimated.length, 'fresh time')} converted by rule of thumb.`;
  return [
    raceSec ? `${source}, calibrated to your ${formatDuration(raceSec)} race.` : `${source}.`,
    estimated.length > 0 && fresh,
  ]
    .filter(Boolean)
    .join(' ');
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
