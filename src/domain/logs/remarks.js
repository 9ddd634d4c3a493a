// A log beside the ones before it: last time's values, what counts, and what is a new best.
import minBy from 'lodash/minBy.js';
import { METRICS } from '../../data/race.js';
import { formatDuration } from '../../utils/durations.js';
import { effortsOf } from '../items/sets.js';
import { raceDayEquivalent } from '../race/standards.js';
import { describeNewFinish } from '../scoreboard/effect.js';
import { countingEfforts, judgeItems } from '../scoreboard/efforts.js';
import { describeLastTime, lastTimes, resultsOf } from './lastTime.js';

// Work within this share of the race's might have been meant to count.
const NEAR = 0.15;

/**
 * The effort that this one replaces as the best, the baseline included, or null. A fresh time has to
 * be better on race day too. `rows` are the board's without it.
 */
function beatenBy(effort, rows) {
  const { baseline, latest, raceDaySec } = rows[effort.metric];
  const best = minBy([latest, baseline], 'sec');
  const flatters = raceDaySec && raceDayEquivalent(effort.metric, effort) >= raceDaySec;
  const isTeamOverSolo = best?.kind === 'solo' && effort.kind !== 'solo';
  return effort.sec < best?.sec && !flatters && !isTeamOverSolo ? best : null;
}

/** Whether a set looks like an attempt at the race's own work, so that not counting needs a reason. */
function isNearMiss(set, { metric, purpose }) {
  const field = ['reps', 'distanceM'].find((name) => METRICS[metric][name]);
  const isNear = !field || Math.abs(set[field] / METRICS[metric][field] - 1) < NEAR;
  const isAttempt = set.durationSec || set.paceSecPerKm || purpose === 'test';
  return isNear && Boolean(isAttempt) && !set.warmUp;
}

/**
 * For each item, { lastTimes, verdict, isBest, reason }: what its card says, with { text, values }
 * for each set's last time. `stored` is the log as it was last saved, if it has been.
 */
export function itemRemarks(log, { rows, earlier, stored, division, itemFormat }) {
  const efforts = judgeItems(log, { division, units: itemFormat.units });
  const saved = stored ? countingEfforts(stored, division) : [];

  function verdictOf(effort) {
    const { metric, sec } = effort;
    if (effort.kind === 'solo') return { verdict: 'Kept as your solo time' };
    const rivals = efforts.filter((other) => other?.counts && other.metric === metric);
    const isBest = effort === minBy(rivals, 'sec') && beatenBy(effort, rows);
    if (!isBest) return { verdict: 'Counts for your scoreboard' };
    const known = saved.some((before) => before.metric === metric && before.sec <= sec);
    return { verdict: `${known ? 'Your' : 'New'} best · on your scoreboard`, isBest: true };
  }

  const { library, units } = itemFormat;
  const before = lastTimes(log, { logs: earlier, library });
  return log.items.map((item, index) => {
    const sets = effortsOf(log).filter((set) => set.item === item);
    const exercise = library.get(item.exerciseId);
    const last = before[index].map((set, at) => ({
      text: describeLastTime(set, { distanceM: sets[at]?.distanceM, exercise, units }),
      values: resultsOf(set),
    }));
    const effort = efforts[index];
    if (effort?.counts) return { lastTimes: last, ...verdictOf(effort) };
    const missed =
      effort && sets.some((set) => isNearMiss(set, { ...effort, purpose: log.purpose }));
    return { lastTimes: last, ...(missed && { reason: effort.reason }) };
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

/** A log's bests and its move of the projected finish, from the scoreboard `before` and `after` it. */
export function newsOf(log, { before, after, division }) {
  const best = celebration(log, { rows: before.rows, division });
  // A race is the projection's new start, which would only say the result again.
  const isRace = log.purpose === 'race';
  const move = !isRace && describeNewFinish([before.projection, after.projection]);
  const saved = isRace ? 'Result saved' : 'Log saved';
  return { message: [best ?? saved, move].filter(Boolean).join('. '), isBest: Boolean(best) };
}
