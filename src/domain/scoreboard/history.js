// One metric's logged efforts: those that counted, and those that did not.
import { METRICS } from '../../data/race.js';
import { countingEfforts, judgeItems } from './efforts.js';

/** Each log's counting effort at this metric, in the order of the logs. */
export const effortsAt = (metric, { division, logs }) =>
  logs.flatMap((log) => countingEfforts(log, division).filter((each) => each.metric === metric));

/**
 * Up to `limit` of { log, item, reason } for the metric's items that did not count, from logs that
 * are given newest first. A log gives each reason once.
 */
export function uncountedEfforts(metric, { division, units, logs, limit }) {
  const found = [];
  for (const log of logs) {
    if (found.length >= limit) break;
    if (!log.items.some((item) => item.exerciseId === METRICS[metric].exerciseId)) continue;
    const reasons = new Set();
    judgeItems(log, { division, units }).forEach((verdict, index) => {
      if (verdict?.metric !== metric || verdict.counts || reasons.has(verdict.reason)) return;
      reasons.add(verdict.reason);
      found.push({ log, item: log.items[index], reason: verdict.reason });
    });
  }
  return found.slice(0, limit);
}
