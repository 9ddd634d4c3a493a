// "Where the time is": each part of the projection against its target, over the whole race.
import difference from 'lodash/difference.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { useState } from 'react';
import { describeGap, partName, tagOfPart } from '../../domain/scoreboard/wording.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import GapRow from './GapRow.js';
import { iconOfMetric } from './MetricIcon.js';
import { toneOfGap } from './toneOfGap.js';

const FOLDED_AWAY = 4;

export default function GapsCard({ scoreboard: { projection, breakdown, pair }, onOpen }) {
  const [showsAll, setShowsAll] = useState(false);
  useTapShield(showsAll);
  const bySize = sortBy(breakdown, ({ sec }) => Math.abs(sec));
  // The table has no transitions, and the part most ahead is worth knowing however small.
  const kept = ['transitions', breakdown.findLast(({ sec }) => sec < 0)?.metric];
  const foldable = bySize.filter(({ metric }) => !kept.includes(metric));
  const folded = showsAll ? [] : foldable.slice(0, FOLDED_AWAY);
  const [ahead, behind] = partition(difference(breakdown, folded), ({ sec }) => sec < 0);
  // With nothing behind, the biggest gains lead, rather than the fold.
  const [above, below] = behind.length > 0 ? [behind, ahead] : [sortBy(ahead, 'sec'), []];
  const foldedSec = sumBy(folded, 'sec');
  const largestSec = Math.max(1, Math.abs(bySize.at(-1).sec), Math.abs(foldedSec));
  const totalSec = sumBy(breakdown, 'sec');
  const isPartnerPace = (metric) =>
    metric === 'run1k' &&
    projection.parts.run1k.estimated &&
    pair?.run.partnerSec > pair?.run.ownSec;
  const rowOf = ({ metric, sec }) => (
    <GapRow
      key={metric}
      icon={iconOfMetric(metric)}
      name={partName(metric)}
      tag={isPartnerPace(metric) ? 'Partner’s pace' : tagOfPart(projection.parts[metric])}
      faint={projection.parts[metric].assumed}
      {...{ sec, largestSec }}
      onPress={metric === 'transitions' ? undefined : () => onOpen(metric)}
    />
  );
  return (
    <Card gap="xs" label="Where the time is">
      <Row spread wrap>
        <AppText role="heading" variant="heading">
          Where the time is
        </AppText>
        <Badge
          tone={toneOfGap(totalSec)}
          label={totalSec > 0 ? `${formatDuration(totalSec)} in all` : describeGap(totalSec)}
        />
      </Row>
      <Column>
        {above.map(rowOf)}
        {!showsAll && (
          <GapRow
            icon="ellipsis-horizontal"
            name={`${folded.length} more`}
            sec={foldedSec}
            faint={folded.every(({ metric }) => projection.parts[metric].assumed)}
            largestSec={largestSec}
            onPress={() => setShowsAll(true)}
          />
        )}
        {below.map(rowOf)}
      </Column>
    </Card>
  );
}
