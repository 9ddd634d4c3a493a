// A pasted plan on its dates, one week open at a time.
import { useState } from 'react';
import { describeWeek } from '../../domain/blocks/calendar.js';
import { useUnits } from '../../hooks/useRecords.js';
import CalendarSession from '../blocks/CalendarSession.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';

export default function PlanWeeks({ weeks, onOpen }) {
  const units = useUnits();
  const [chosen, setChosen] = useState(null);
  const open =
    chosen ?? weeks.find(({ sessions }) => sessions.some(({ skipped }) => !skipped))?.number;

  return (
    <Column>
      {weeks.map((week) => (
        <Column key={week.number} gap="sm">
          <ListRow
            divided={week.number !== open + 1}
            title={`Week ${week.number}`}
            detail={describeWeek(week, units)}
            aria-expanded={week.number === open}
            trailing={
              <Icon
                name={week.number === open ? 'chevron-up' : 'chevron-down'}
                size={18}
                tone="secondary"
              />
            }
            onPress={() => setChosen(week.number === open ? 0 : week.number)}
          />
          {week.number === open &&
            week.sessions.map((session) => (
              <CalendarSession
                key={session.id}
                session={session}
                state={session.skipped ? 'skipped' : 'toCome'}
                onOpen={() => onOpen(session.id)}
              />
            ))}
        </Column>
      ))}
    </Column>
  );
}
