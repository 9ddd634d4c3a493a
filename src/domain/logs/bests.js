// A log beside the ones before it: last time's values, what counts, and what is a new best.
import minBy from 'lodash/minBy.js';
import { METRICS } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { describeItem } from '../items/describe.js';
import { raceDayEquivalent } from '../race/standards.js';
import { countingEfforts, judgeItems } from '../scoreboard/efforts.js';

/** The latest item of each exercise in these logs, newest first, up to a day. */
export function lastItems(logs, day) {
  const latest = new Map();
  for (const { date, items } of logs) {
    if (date > day) continue;
    for (const item of items) {
      const key = lastItemKey(item);
      if (!latest.has(key)) latest.set(key, item);
    }
  }
  return latest;
}

// A warm-up jog is no guide to an interval, nor the reverse.
const lastItemKey = ({ exerciseId, easy }) => (easy ? `${exerciseId} easy` : exerciseId);

/**
 * The effort that this one replaces as the best, the baseline included, or null. A fresh time has to
 * be better on race day too. `rows` are the board's without it.
 */
function beatenBy(effort, rows) {
  const { baseline, latest, raceDaySec } = rows[effort.metric];
  const best = minBy([latest, baseline], 'sec');
  const flatters = raceDaySec && raceDayEquivalent(effort.metric, effort) >= raceDaySec;
  return effort.sec < best?.sec && !flatters ? best : null;
}

/**
 * For each item, { lastTime, verdict, reason }: what its card says beneath the figures. `stored` is
 * the log as it was last saved, if it has been.
 */
export function itemRemarks(log, { rows, last, stored, division, itemFormat }) {
  const efforts = judgeItems(log, { division, units: itemFormat.units });
  const saved = stored ? countingEfforts(stored, division) : [];

  function verdictOf(effort) {
    const { metric, sec } = effort;
    const rivals = efforts.filter((other) => other?.counts && other.metric === metric);
    const isBest = effort === minBy(rivals, 'sec') && beatenBy(effort, rows);
    if (!isBest) return 'Counts for your scoreboard';
    const known = saved.some((before) => before.metric === metric && before.sec <= sec);
    return `${known ? 'Your' : 'New'} best · on your scoreboard`;
  }

  return log.items.map((item, index) => {
    const before = last.get(lastItemKey(item));
    const figures = before && describeItem({ ...before, easy: false }, itemFormat);
    const lastTime = figures ? `Last time ${figures}` : null;
    const effort = efforts[index];
    if (!effort) return { lastTime, reason: 'Training only: not part of the race' };
    if (!effort.counts) return { lastTime, reason: effort.reason };
    return { lastTime, verdict: verdictOf(effort) };
  });
}

/** The words for the bests that a log sets, or null. `rows` are the board's before it is saved. */
export function celebration(log, { rows, division }) {
  const bests = countingEfforts(log, division).filter((effort) => beatenBy(effort, rows));
  if (bests.length === 0) return null;
  const [{ metric, sec, kind }] = bests;
  const before = beatenBy(bests[0], rows);
  // A corrected time is no gain on the slip that it corrects.
  const compares = before.kind === kind && before.logId !== log.id;
  const gain = compares ? `, ${formatDuration(before.sec - sec)} faster` : '';
  const others = bests.length > 1 ? `, and ${bests.length - 1} more` : '';
  return `New best: ${METRICS[metric].label} ${formatDuration(sec)}${gain}${others}`;
}
