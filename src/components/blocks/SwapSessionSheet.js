// Swaps a planned session's day with that of another near it, from any block.
import { swapSessions } from '../../domain/blocks/reschedule.js';
import { inDateOrder } from '../../domain/blocks/schedule.js';
import { sessionState } from '../../domain/blocks/status.js';
import { useReschedule, useWholePlan } from '../../hooks/usePlanning.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, formatDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import EmptyState from '../kit/EmptyState.js';
import Sheet from '../kit/Sheet.js';
import CalendarSession from './CalendarSession.js';

export default function SwapSessionSheet({ session, onClose }) {
  const plan = useWholePlan();
  const today = useToday();
  const apply = useReschedule();
  const [from, to] = [addDays(session.date, -7), addDays(session.date, 7)];
  const others = inDateOrder(
    plan.sessions.filter(({ date }) => date >= from && date <= to && date >= today),
  ).filter((other) => !other.skipped && swapSessions(session, other, plan).changes);

  async function swapWith(other) {
    if (await apply(swapSessions(session, other, plan), 'Sessions swapped')) onClose();
  }

  return (
    <Sheet visible title={`Swap “${session.title}”`} onClose={onClose}>
      {others.length === 0 ? (
        <EmptyState
          compact
          icon="swap-horizontal"
          title="Nothing to swap with"
          message="No session is still to come within a week of it. Use Move instead."
        />
      ) : (
        <Column gap="sm">
          <AppText variant="small" tone="secondary">
            The one you choose moves to {formatDay(session.date)}.
          </AppText>
          {others.map((other) => (
            <CalendarSession
              key={other.id}
              session={other}
              state={sessionState(other, { today })}
              onOpen={() => swapWith(other)}
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
