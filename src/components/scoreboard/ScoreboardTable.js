// Baseline, latest, target and gap for the race and each of its parts. A row opens its metric.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { METRIC_CODES, METRICS } from '../../data/race.js';
import { NOT_TESTED, tagOfRow, timeOrDash } from '../../domain/scoreboard/wording.js';
import { useUnits } from '../../hooks/useRecords.js';
import { formatDuration, formatGap } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import MetricIcon from './MetricIcon.js';

// Any narrower, and a name goes above its four figures.
const MIN_ONE_LINE_WIDTH = 370;
const GLYPH = 20;
const HEADINGS = { baseline: 'Baseline', latest: 'Latest', target: 'Target', gap: 'Gap' };

function TableCell({ column, ...props }) {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      align="right"
      tabular
      maxFontSizeMultiplier={1.15}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles[column]}
      {...props}
    />
  );
}

function MetricRow({ row, stacked, onPress }) {
  const { metric, baselineSec, latestSec, targetSec, gapSec, standing } = row;
  const tag = tagOfRow(row, useUnits());
  // A screen reader takes the row as one sentence, so each figure says its column.
  const figure = (column, text) => ({
    column: stacked ? 'quarter' : column,
    'aria-label': `${column} ${text ?? 'none'}`,
    children: text ?? (latestSec && '–'),
  });
  return (
    <Tap onPress={onPress} style={styles.row}>
      <Row gap="none" wrap style={styles.line}>
        <Row style={stacked ? styles.ownLine : styles.name}>
          <MetricIcon metric={metric} size={GLYPH} />
          <AppText variant="small" weight={metric === 'raceTotal' ? 'bold' : 'regular'} grow>
            {METRICS[metric].short}
          </AppText>
        </Row>
        <Row gap="none" style={stacked && styles.ownLine}>
          <TableCell {...figure('baseline', baselineSec && formatDuration(baselineSec))} />
          {latestSec ? (
            <TableCell
              {...figure('latest', formatDuration(latestSec))}
              variant="small"
              weight="bold"
              tone="text"
            />
          ) : (
            <TableCell {...figure('latest', NOT_TESTED)} tabular={false} />
          )}
          <TableCell {...figure('target', timeOrDash(targetSec))} />
          <TableCell
            {...figure('gap', gapSec === null ? null : formatGap(gapSec))}
            variant="small"
            weight="bold"
            tone={standing ?? 'secondary'}
          />
        </Row>
      </Row>
      {tag && (
        <AppText variant="caption" tone="muted" style={styles.tag}>
          {tag}
        </AppText>
      )}
    </Tap>
  );
}

export default function ScoreboardTable({ rows, onOpen }) {
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < MIN_ONE_LINE_WIDTH;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Scoreboard
      </AppText>
      <Row aria-hidden gap="none" style={styles.head}>
        {Object.entries(HEADINGS).map(([column, heading]) => (
          <TableCell key={column} column={stacked ? 'quarter' : column}>
            {heading}
          </TableCell>
        ))}
      </Row>
      {METRIC_CODES.map((metric) => (
        <MetricRow
          key={metric}
          row={rows[metric]}
          stacked={stacked}
          onPress={() => onOpen(metric)}
        />
      ))}
      {Object.values(rows).some(({ latestKind }) => latestKind === 'fresh') && (
        <AppText variant="caption" tone="muted" style={styles.note}>
          Targets are for race day, on tired legs, so a fresh time’s gap is grey.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.md + 2, paddingBottom: Spacing.xs },
  head: { justifyContent: 'flex-end', paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
  row: { paddingVertical: Spacing.sm, borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
  line: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 76, paddingRight: Spacing.xs },
  tag: { marginLeft: GLYPH + Spacing.sm },
  note: { paddingBottom: Spacing.md },
  latest: { minWidth: 62, paddingLeft: Spacing.xs },
  target: { minWidth: 54, paddingLeft: Spacing.xs },
  gap: { minWidth: 54, paddingLeft: Spacing.xs },
  ownLine: { width: '100%' },
  quarter: { width: '25%' },
});
