// Baseline, latest, target and gap for the race and each of its parts. A row opens its metric.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { METRIC_CODES, METRICS } from '../../data/race.js';
import { describeLatest, NOT_TESTED, timeOrDash } from '../../domain/scoreboard/wording.js';
import { formatDuration, formatGap } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';

// Any narrower, and a name goes above its four figures.
const MIN_ONE_LINE_WIDTH = 375;

function Line({ name, stacked, children }) {
  return (
    <Row gap="none" wrap={stacked}>
      {name}
      <Row gap="none" style={stacked ? styles.whole : styles.figures}>
        {children}
      </Row>
    </Row>
  );
}

function Figure({ wide, ...props }) {
  return (
    <AppText
      variant="small"
      tone="secondary"
      align="right"
      tabular
      maxFontSizeMultiplier={1.15}
      style={wide ? styles.wide : styles.figure}
      {...props}
    />
  );
}

const footnoteOf = (row) => row.latest && row.latestKind !== 'raceDay' && describeLatest(row);

function speak(row) {
  const { metric, baselineSec, latestSec, targetSec, gapSec } = row;
  return [
    METRICS[metric].label,
    baselineSec && `baseline ${formatDuration(baselineSec)}`,
    latestSec ? `latest ${formatDuration(latestSec)}` : NOT_TESTED,
    `target ${timeOrDash(targetSec)}`,
    latestSec && `gap ${formatGap(gapSec)}`,
    footnoteOf(row),
  ]
    .filter(Boolean)
    .join(', ');
}

function MetricRow({ row, stacked, onPress }) {
  const { metric, baselineSec, latestSec, targetSec, gapSec, standing } = row;
  const footnote = footnoteOf(row);
  const name = (
    <AppText variant="small" weight={metric === 'raceTotal' ? 'bold' : 'regular'} grow={!stacked}>
      {METRICS[metric].short}
    </AppText>
  );
  return (
    <Tap label={speak(row)} onPress={onPress} style={styles.row}>
      <Line name={name} stacked={stacked}>
        <Figure>{timeOrDash(baselineSec)}</Figure>
        {latestSec ? (
          <Figure wide weight="bold" tone="text">
            {formatDuration(latestSec)}
          </Figure>
        ) : (
          <Figure wide variant="caption" tabular={false}>
            {NOT_TESTED}
          </Figure>
        )}
        <Figure>{timeOrDash(targetSec)}</Figure>
        <Figure weight={latestSec && 'bold'} tone={standing ?? 'secondary'}>
          {gapSec === null ? '–' : formatGap(gapSec)}
        </Figure>
      </Line>
      {footnote && (
        <AppText variant="caption" tone="muted" align="right">
          {footnote}
        </AppText>
      )}
    </Tap>
  );
}

export default function ScoreboardTable({ rows, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < MIN_ONE_LINE_WIDTH;
  const title = (
    <AppText role="heading" variant="caption" tone="secondary" grow={!stacked}>
      Scoreboard
    </AppText>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Line name={title} stacked={stacked}>
          {['Baseline', 'Latest', 'Target', 'Gap'].map((heading) => (
            <Figure key={heading} variant="caption" wide={heading === 'Latest'}>
              {heading}
            </Figure>
          ))}
        </Line>
      </View>
      {METRIC_CODES.map((metric) => (
        <MetricRow
          key={metric}
          row={rows[metric]}
          stacked={stacked}
          onPress={() => onOpen(metric)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.xs },
  head: { paddingBottom: Spacing.sm },
  row: { paddingVertical: Spacing.sm, borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
  figures: { width: 232 },
  whole: { width: '100%' },
  figure: { flex: 1 },
  wide: { flex: 1.14 },
});
