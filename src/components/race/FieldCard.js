// Each known part of a result against others with the same finish.
import { partName } from '../../domain/scoreboard/wording.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Later from '../kit/Later.js';
import GapRow from '../scoreboard/GapRow.js';
import { iconOfMetric } from '../scoreboard/MetricIcon.js';

export default function FieldCard({ review: { result, gaps } }) {
  const largestSec = Math.max(1, ...gaps.map(({ sec }) => Math.abs(sec)));
  return (
    <Card label="Against others">
      <AppText role="heading" variant="heading">
        {`Against others who finish in ${formatDuration(result.totalSec)}`}
      </AppText>
      <Later after={3}>
        {gaps.map(({ metric, sec }) => (
          <GapRow
            key={metric}
            icon={iconOfMetric(metric)}
            name={partName(metric)}
            {...{ sec, largestSec }}
          />
        ))}
      </Later>
    </Card>
  );
}
