// A day's planned sessions, with moving and skipping them.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Routes } from '../../constants/routes.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useToggleSkip } from '../../hooks/usePlanning.js';
import { useUnfinishedLogs } from '../../hooks/useUnfinishedLogs.js';
import SessionRow from '../blocks/SessionRow.js';
import { laterPart } from '../kit/laterPart.js';
import MenuSheet from '../kit/MenuSheet.js';
import LogCard from '../logs/LogCard.js';
import PlannedCard from './PlannedCard.js';
import UnfinishedLog from './UnfinishedLog.js';

const MoveSessionSheet = laterPart('MoveSessionSheet');

export default function TodaySessions({ due, skipped, doneAnotherDay, isToday }) {
  const navigation = useNavigation();
  const toggleSkip = useToggleSkip();
  const [chosen, setChosen] = useState(null);
  const [moving, setMoving] = useState(null);
  const unfinished = useUnfinishedLogs();
  const logOf = useSessionLogs();
  const { openLog } = useOpenLog();
  const begunOf = (session) => unfinished.find(({ log }) => log.plannedSessionId === session.id);

  const edit = ({ blockId, id }) =>
    navigation.navigate(Routes.SessionEditor, { blockId, sessionId: id });

  return (
    <>
      {unfinished
        .filter((begun) => isToday && !due.some((session) => begun === begunOf(session)))
        .map((begun) => (
          <UnfinishedLog key={begun.key} unfinished={begun} />
        ))}
      {due.map((session) => (
        <PlannedCard
          key={session.id}
          session={session}
          unfinished={begunOf(session)}
          onOptions={setChosen}
        />
      ))}
      {skipped.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          state="skipped"
          onPress={() => setChosen(session)}
        />
      ))}
      {doneAnotherDay.map(({ id }) => (
        <LogCard key={id} ticked log={logOf.get(id)} onPress={openLog} />
      ))}
      <MenuSheet
        visible={Boolean(chosen)}
        title={chosen?.title}
        onClose={() => setChosen(null)}
        actions={[
          { icon: 'create', title: 'Edit session', onPress: () => edit(chosen) },
          { icon: 'calendar', title: 'Move to another day', onPress: () => setMoving(chosen) },
          {
            icon: chosen?.skipped ? 'arrow-undo' : 'play-skip-forward',
            title: chosen?.skipped ? 'Do it after all' : 'Skip',
            onPress: () => toggleSkip(chosen),
          },
        ]}
      />
      <MoveSessionSheet session={moving} onClose={() => setMoving(null)} />
    </>
  );
}
