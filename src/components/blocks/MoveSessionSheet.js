// Moves a planned session to another day of its block, or swaps it with one there. It is closed
// while `session` is null.
import { moveSession, swapSessions } from '../../domain/blocks/reschedule.js';
import { useReschedule, useWholePlan } from '../../hooks/usePlanning.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, formatDay } from '../../utils/days.js';
import AppButton from '../kit/AppButton.js';
import SessionDaySheet from './SessionDaySheet.js';

function OpenSheet({ session, onClose }) {
  const plan = useWholePlan();
  const today = useToday();
  const apply = useReschedule();

  function drawSwap(other) {
    const swap = swapSessions(session, other, plan);
    if (swap.error) return null;
    const confirm = async () => (await apply(swap, 'Sessions swapped')) && onClose();
    return (
      <AppButton
        key={other.id}
        kind="secondary"
        icon="swap-horizontal"
        label={`Swap with ${other.title}`}
        onPress={confirm}
      />
    );
  }

  return (
    <SessionDaySheet
      verb="Move"
      firstDay={session.date < today ? today : addDays(session.date, 1)}
      currentDay={session.date}
      onChoose={(date) => apply(moveSession(session, date, plan), `Moved to ${formatDay(date)}`)}
      drawOther={drawSwap}
      {...{ session, onClose }}
    />
  );
}

export default function MoveSessionSheet({ session, onClose }) {
  return session ? <OpenSheet session={session} onClose={onClose} /> : null;
}
