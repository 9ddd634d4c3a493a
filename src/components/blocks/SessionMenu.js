// What can be done with a planned session, and the sheets that those actions lead to.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Routes } from '../../constants/routes.js';
import { copySession } from '../../domain/blocks/schedule.js';
import { reasonToKeep } from '../../domain/generation/openings.js';
import { put, remove } from '../../domain/records/changes.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useReschedule, useToggleSkip, useWholePlan } from '../../hooks/usePlanning.js';
import { useSave } from '../../hooks/useSave.js';
import { useShare } from '../../hooks/useShare.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { useTemplateAction } from '../../hooks/useTemplates.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, formatDay } from '../../utils/days.js';
import MenuSheet from '../kit/MenuSheet.js';
import MoveSessionSheet from './MoveSessionSheet.js';
import SessionDaySheet from './SessionDaySheet.js';
import SwapSessionSheet from './SwapSessionSheet.js';

const OFFLINE = { disabled: true, detail: 'Rewriting needs a connection' };
const UNSAVED = { disabled: true, detail: 'Save your changes first' };

/** `unsaved` holds back the actions that would use the session without the editor's changes. */
export default function SessionMenu({ session, visible, unsaved, onDeleted, onClose }) {
  const navigation = useNavigation();
  const { id: sessionId, blockId, skipped } = session;
  const plan = useWholePlan();
  const log = plan.loggedIds.get(sessionId);
  const apply = useReschedule();
  const toggleSkip = useToggleSkip();
  const templateAction = useTemplateAction();
  const today = useToday();
  const online = useOnline();
  const { startLog, openLog } = useOpenLog();
  const { newId } = useStores();
  const save = useSave();
  const { shareSession } = useShare();
  const [asking, setAsking] = useState(null);
  const stopAsking = () => setAsking(null);

  function duplicate(date) {
    const copy = copySession(session, { id: newId(), date, sessions: plan.sessions });
    return apply({ changes: [put('plannedSessions', copy)] }, `Copied to ${formatDay(date)}`);
  }

  async function deleteSession() {
    const notice = { message: 'Session deleted', undo: true };
    if (await save([remove('plannedSessions', session)], notice)) onDeleted?.();
  }

  const onceSaved = unsaved && UNSAVED;
  const asks = (sheet) => ({ ...onceSaved, onPress: () => setAsking(sheet) });
  const actions = [
    log && {
      icon: 'checkmark-circle',
      tone: 'ahead',
      title: 'Open its log',
      onPress: () => openLog(log),
    },
    !log &&
      session.date <= today && {
        icon: 'play',
        title: 'Start/Log',
        onPress: () => startLog(session),
        ...onceSaved,
      },
    !log && { icon: 'calendar-outline', title: 'Move', ...asks('move') },
    !log && { icon: 'swap-horizontal', title: 'Swap', ...asks('swap') },
    { icon: 'copy-outline', title: 'Duplicate', ...asks('copy') },
    !log && {
      icon: skipped ? 'arrow-undo' : 'play-skip-forward-outline',
      title: skipped ? 'Put back in the plan' : 'Skip',
      onPress: () => toggleSkip(session),
    },
    { ...templateAction(session), ...onceSaved },
    !reasonToKeep(session, { logs: log ? [log] : [], today }) && {
      icon: 'sparkles',
      title: 'Rewrite with AI',
      onPress: () =>
        navigation.navigate(Routes.GenerateAsk, { blockId, mode: 'rewrite', sessionId }),
      ...onceSaved,
      ...(!online && OFFLINE),
    },
    {
      icon: 'share-outline',
      title: 'Share as text',
      onPress: () => shareSession(session),
      ...onceSaved,
    },
    { icon: 'trash-outline', tone: 'error', title: 'Delete session', onPress: deleteSession },
  ];

  return (
    <>
      <MenuSheet title={session.title} {...{ visible, actions, onClose }} />
      <MoveSessionSheet session={asking === 'move' ? session : null} onClose={stopAsking} />
      {asking === 'swap' && <SwapSessionSheet session={session} onClose={stopAsking} />}
      {asking === 'copy' && (
        <SessionDaySheet
          verb="Duplicate"
          firstDay={addDays(session.date, 7)}
          onChoose={duplicate}
          onClose={stopAsking}
          session={session}
        />
      )}
    </>
  );
}
