// What the chosen day holds, and the rest of its week.
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Routes } from '../../constants/routes.js';
import { plannedFromLog } from '../../domain/blocks/ownTemplates.js';
import { logTitle } from '../../domain/logs/logs.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary, useRecord } from '../../hooks/useRecords.js';
import { useTemplateAction } from '../../hooks/useTemplates.js';
import { formatDay } from '../../utils/days.js';
import CalendarSession from '../blocks/CalendarSession.js';
import DayRow from '../blocks/DayRow.js';
import RaceDayRow from '../blocks/RaceDayRow.js';
import SessionMenu from '../blocks/SessionMenu.js';
import Column from '../kit/Column.js';
import Later from '../kit/Later.js';
import MenuSheet from '../kit/MenuSheet.js';
import RoundButton from '../kit/RoundButton.js';

const FREE_LOOK = { icon: 'moon-outline', tone: 'muted' };

function LogMenu({ log, shown, onClose }) {
  const { openLog } = useOpenLog();
  const templateAction = useTemplateAction();
  const actions = [
    { icon: 'checkmark-circle', tone: 'ahead', title: 'Open its log', onPress: () => openLog(log) },
    templateAction(plannedFromLog(shown)),
  ];
  return <MenuSheet visible title={shown.title} actions={actions} onClose={onClose} />;
}

/** `days` are from `buildMonth`, the chosen one first. `onAdd` is there when a block covers it. */
export default function WeekAgenda({ days, onAdd }) {
  const navigation = useNavigation();
  const library = useLibrary();
  const { openLog } = useOpenLog();
  const [menu, setMenu] = useState({});
  const menuSession = useRecord('plannedSessions', menu.sessionId);
  const [chosen] = days;

  function drawEntry({ session, log, type, state }) {
    if (session) {
      const { id: sessionId, blockId } = session;
      return (
        <CalendarSession
          key={sessionId}
          {...{ session, state }}
          onOpen={() => navigation.navigate(Routes.SessionEditor, { blockId, sessionId })}
          onMenu={() => setMenu({ sessionId, visible: true })}
        />
      );
    }
    const shown = { ...log, type, title: logTitle(log, library) };
    return (
      <CalendarSession
        key={log.id}
        session={shown}
        state={state}
        onOpen={() => openLog(log)}
        {...(state === 'note'
          ? { look: { icon: 'document-text', tone: 'secondary' }, detail: log.debrief?.note }
          : { onMenu: () => setMenu({ log, shown }) })}
      />
    );
  }

  return (
    <Column gap="sm">
      {chosen.entries.length === 0 && !chosen.isRace && (
        <DayRow
          day={chosen.day}
          look={FREE_LOOK}
          title="Nothing planned"
          detail={onAdd ? 'A rest day' : 'No block covers this day'}
          action={
            onAdd && (
              <RoundButton
                plain
                tone="accent"
                icon="add"
                label={`Add to ${formatDay(chosen.day)}`}
                onPress={onAdd}
              />
            )
          }
        />
      )}
      <Later after={3}>
        {days.map(({ day, isRace, entries }) => (
          <Fragment key={day}>
            {isRace && <RaceDayRow day={day} />}
            {entries.map(drawEntry)}
          </Fragment>
        ))}
      </Later>
      {menuSession && (
        <SessionMenu
          session={menuSession}
          visible={menu.visible}
          onClose={() => setMenu({ sessionId: menu.sessionId })}
        />
      )}
      {menu.log && <LogMenu {...menu} onClose={() => setMenu({})} />}
    </Column>
  );
}
