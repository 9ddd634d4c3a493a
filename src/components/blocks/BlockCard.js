// A block in the Plan list.
import { describeDates, describeLogged } from '../../domain/blocks/status.js';
import { coversDay, weekCountOf, weekNumberOf } from '../../domain/calendar/weeks.js';
import { useBlockSessions, useSessionLogs } from '../../hooks/useBlocks.js';
import { useBlockWeeks } from '../../hooks/useBlockWeeks.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import BlockBadges from './BlockBadges.js';
import VolumeStrip from './VolumeStrip.js';

function Weeks({ block, litWeek }) {
  const weeks = useBlockWeeks(block).map((week) => ({ ...week, lit: week.number === litWeek }));
  return <VolumeStrip height={44} weeks={weeks} />;
}

export default function BlockCard({ block, onOpen }) {
  const today = useToday();
  const sessions = useBlockSessions(block.id);
  const logs = useSessionLogs();
  const weekCount = weekCountOf(block);

  const active = coversDay(block, today);
  const weekNumber = active ? weekNumberOf(block, today) : null;
  const length = active ? `Week ${weekNumber} of ${weekCount}` : countOf(weekCount, 'week');
  const next = sessions.find(({ id, date, skipped }) => date >= today && !skipped && !logs.has(id));

  return (
    <Card gap="md" selected={active} onPress={() => onOpen(block.id)}>
      <Column gap="xs">
        <Row spread wrap>
          <AppText variant="overline" tone="secondary">
            {length}
          </AppText>
          <BlockBadges block={block} />
        </Row>
        <AppText variant="title" weight="bold">
          {block.name}
        </AppText>
        <AppText variant="small" tone="secondary">
          {describeDates(block, today)} · {describeLogged(sessions, logs)}
        </AppText>
        {block.description ? (
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {block.description}
          </AppText>
        ) : null}
      </Column>
      {next && (
        <>
          <Weeks block={block} litWeek={weekNumber} />
          <Row>
            <Column grow>
              <AppText variant="caption" tone="secondary">
                Next · {formatDayFrom(next.date, today)}
              </AppText>
              <AppText variant="heading" numberOfLines={1}>
                {next.title}
              </AppText>
            </Column>
            <Icon name="chevron-forward" size={18} tone="secondary" />
          </Row>
        </>
      )}
    </Card>
  );
}
