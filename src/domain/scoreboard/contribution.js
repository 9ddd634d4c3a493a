// How today's work relates to race day.
import sumBy from 'lodash/sumBy.js';
import { daysBetween } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import { countOf, listOf } from '../../utils/words.js';
import { SPLIT_METRICS } from '../race/curves.js';
import { metricInSentence } from '../race/standards.js';
import { metricOfExercise } from './efforts.js';
import { describeGap, workName } from './wording.js';

// Before a race, and after it.
const NO_TEST_DAYS = 10;

function metricsTrainedBy({ exerciseId }, library) {
  const metric = metricOfExercise(exerciseId);
  if (metric) return metric === 'raceTotal' ? SPLIT_METRICS : metric;
  const exercise = library.get(exerciseId);
  return exercise?.category === 'run' ? 'run1k' : (exercise?.stationCode ?? exercise?.standsInFor);
}

/** The metrics that these items train, in race order, and the seconds of gap that lie in them. */
function contributionOf(items, { library, breakdown }) {
  const touched = new Set(items.flatMap((item) => metricsTrainedBy(item, library)));
  const open = breakdown.filter(({ metric }) => touched.has(metric));
  return { metrics: SPLIT_METRICS.filter((each) => touched.has(each)), sec: sumBy(open, 'sec') };
}

const nameWork = (metrics) =>
  metrics.length === SPLIT_METRICS.length
    ? 'running and all eight stations'
    : listOf(metrics.map(workName));

// Parts that are ahead can leave the whole gap smaller than today's share of it.
function describeShare(sec, gapSec) {
  if (sec <= 0) return '.';
  return sec <= gapSec
    ? `: ${formatDuration(sec)} of your gap.`
    : `, where you are ${describeGap(sec)}.`;
}

const about = (metrics, ...words) => ({ metrics, words });

function restDayLine({ breakdown: [largest], projection, ...board }, { today, raceDate }) {
  const isNearRace =
    projection && raceDate && Math.abs(daysBetween(today, raceDate)) <= NO_TEST_DAYS;
  const nextTest = isNearRace ? null : board.nextTest;
  const isGuess = nextTest && projection?.parts[largest?.metric]?.assumed;
  if (largest?.sec > 0 && !isGuess) {
    const { metric, sec } = largest;
    const cost = `: ${formatDuration(sec)} over the race.`;
    return about([metric], 'Your biggest gap is ', workName(metric), cost);
  }
  if (!nextTest) return about([], '', 'Every part is on target', '.');
  return about(
    [nextTest],
    'Time your ',
    metricInSentence(nextTest),
    ' next, to see where you stand.',
  );
}

/** Today's sentence: its `words` as [before, stressed, after], and the `metrics` it is about. */
export function describeToday({ items, library, scoreboard, ...days }) {
  const { breakdown } = scoreboard;
  const { metrics, sec } = contributionOf(items, { library, breakdown });
  if (metrics.length === 0) return restDayLine(scoreboard, days);
  const share = describeShare(sec, sumBy(breakdown, 'sec'));
  return about(metrics, 'Today works on ', nameWork(metrics), share);
}

/** "49 days to go", "Race day" or "Race was 3 days ago". */
export function describeCountdown({ today, raceDate }) {
  const days = daysBetween(today, raceDate);
  if (days === 0) return 'Race day';
  if (days === -1) return 'Race was yesterday';
  return days > 0 ? `${countOf(days, 'day')} to go` : `Race was ${countOf(-days, 'day')} ago`;
}
