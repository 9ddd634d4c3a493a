// The things that a review finds most worth training, and what they cost.
import { mendedFinish } from '../../domain/raceDay/nextBlock.js';
import { workName } from '../../domain/scoreboard/wording.js';
import { formatDuration } from '../../utils/durations.js';
import { listOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';
import { iconOfMetric } from '../scoreboard/MetricIcon.js';

export default function FocusBanner({ review, children }) {
  const { focus, result } = review;
  if (focus.length === 0) return null;
  const sec = mendedFinish(review);
  return (
    <Banner
      tone="accent"
      icon={iconOfMetric(focus[0].metric)}
      title={`Most worth training: ${listOf(focus.map(({ metric }) => workName(metric)))}`}
      detail={
        sec < result.totalSec
          ? `Matching others there makes it ${formatDuration(sec)}.`
          : 'You gained least on the others there.'
      }
    >
      {children}
    </Banner>
  );
}
