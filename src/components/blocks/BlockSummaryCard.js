// The head of Block Detail: dates, progress, and the strip that jumps to a week.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeDates, describeLogged } from '../../domain/blocks/status.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import BlockBadges from './BlockBadges.js';
import VolumeStrip from './VolumeStrip.js';

export default function BlockSummaryCard({ block, sessions, weeks, shownWeek, compact, onJump }) {
  const today = useToday();
  const logs = useSessionLogs();
  return (
    <Card gap={compact ? 'xs' : 'sm'} style={compact ? styles.compact : styles.card}>
      <Column>
        <Row spread wrap gap="xs">
          <AppText variant="heading">{describeDates(block, today)}</AppText>
          <BlockBadges block={block} />
        </Row>
        <AppText variant="caption" tone="secondary">
          {describeLogged(sessions, logs)}
        </AppText>
      </Column>
      {block.description && !compact ? (
        <AppText variant="caption" tone="muted" numberOfLines={sessions.length ? 1 : 6}>
          {block.description}
        </AppText>
      ) : null}
      {sessions.length > 0 && weeks.length > 1 && (
        <VolumeStrip
          weeks={weeks.map((week) => ({ ...week, lit: week.number === shownWeek }))}
          height={compact ? 26 : 56}
          onPressWeek={onJump}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.md },
  compact: { paddingVertical: Spacing.sm },
});
