// Whether a card's new log ticks off a planned session.
import { isLoggedElsewhere } from '../../domain/chat/linking.js';
import { useRecord, useRecords } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import SwitchRow from '../kit/SwitchRow.js';

export default function PlanLink({ action, linked, onToggle }) {
  const session = useRecord('plannedSessions', action.after.plannedSessionId);
  const logs = useRecords('loggedSessions');
  if (!session) return null;
  const state = isLoggedElsewhere(action, logs) ? 'already logged' : formatDay(session.date);
  return (
    <SwitchRow
      title="Tick off the plan"
      detail={`${session.title}, ${state}`}
      on={linked}
      onChange={onToggle}
    />
  );
}
