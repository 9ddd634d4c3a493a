// "Where the time is": the gaps to target, ranked by what each costs over the whole race.
import sumBy from 'lodash/sumBy.js';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { METRICS, RUN_COUNT } from '../../data/race.js';
import { SPLIT_METRICS } from '../../domain/race/curves.js';
import { workName } from '../../domain/scoreboard/wording.js';
import { formatDuration } from '../../utils/durations.js';
import { listOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';

function GapRow({ gap: { metric, sec }, estimated, largestSec, onPress }) {
  const isRun = metric === 'run1k';
  const details = [
    isRun && `${formatDuration(sec / RUN_COUNT)} × ${RUN_COUNT}`,
    estimated && 'estimate',
  ];
  return (
    <Tap onPress={onPress} style={styles.row}>
      <Row align="baseline">
        <AppText variant="small">{isRun ? 'Running' : METRICS[metric].short}</AppText>
        <AppText variant="caption" tone="muted" grow>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="small" weight="bold" tone="behind" tabular>
          {formatDuration(sec)}
        </AppText>
      </Row>
      <View style={[styles.bar, { width: `${(100 * sec) / largestSec}%` }]} />
    </Tap>
  );
}

function introOf({ gaps, untimed }) {
  if (gaps.length > 0) return 'Race-day time behind target, over the whole race.';
  return untimed.length < SPLIT_METRICS.length
    ? 'Every timed split is on target.'
    : 'Time a run or a station, and your gaps are ranked here.';
}

export default function GapsCard({ scoreboard: { rows, gaps }, onOpen }) {
  const untimed = SPLIT_METRICS.filter((metric) => !rows[metric].raceDaySec);
  return (
    <Card gap="sm" label="Where the time is">
      <Row spread wrap>
        <AppText role="heading" variant="heading">
          Where the time is
        </AppText>
        {gaps.length > 1 && (
          <Badge tone="behind" label={`${formatDuration(sumBy(gaps, 'sec'))} in all`} />
        )}
      </Row>
      <AppText variant="small" tone="secondary">
        {introOf({ gaps, untimed })}
      </AppText>
      {gaps.length > 0 && (
        <Column>
          {gaps.map((gap) => (
            <GapRow
              key={gap.metric}
              gap={gap}
              estimated={rows[gap.metric].best.kind === 'fresh'}
              largestSec={gaps[0].sec}
              onPress={() => onOpen(gap.metric)}
            />
          ))}
        </Column>
      )}
      {untimed.length > 0 && untimed.length < SPLIT_METRICS.length && (
        <AppText variant="caption" tone="secondary">
          No race-day figure yet for {listOf(untimed.map(workName))}.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: Spacing.xs },
  bar: { height: 6, minWidth: 6, borderRadius: Radius.pill, backgroundColor: Colors.accentFill },
});
