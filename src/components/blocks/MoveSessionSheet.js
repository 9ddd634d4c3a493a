// Moves a planned session to another day of its block. It is closed while `session` is null.
import { moveSession } from '../../domain/blocks/schedule.js';
import { put } from '../../domain/records/changes.js';
import { useBlockSessions } from '../../hooks/useBlocks.js';
import { useSave } from '../../hooks/useSave.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, formatDay } from '../../utils/days.js';
import SessionDaySheet from './SessionDaySheet.js';

export default function MoveSessionSheet({ session, onClose }) {
  const sessions = useBlockSessions(session?.blockId);
  const today = useToday();
  const save = useSave();
  if (!session) return null;

  const move = (date) =>
    save([put('plannedSessions', moveSession(session, { date, sessions }))], {
      message: `Moved to ${formatDay(date)}`,
      undo: true,
    });

  return (
    <SessionDaySheet
      verb="Move"
      firstDay={session.date < today ? today : addDays(session.date, 1)}
      currentDay={session.date}
      onChoose={move}
      {...{ session, sessions, onClose }}
    />
  );
}
