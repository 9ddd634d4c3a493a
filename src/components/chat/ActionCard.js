// A change to a log that the coach proposes.
import { useState } from 'react';
import { newExerciseNames } from '../../domain/chat/actions.js';
import { asChosen } from '../../domain/chat/linking.js';
import { logTitle } from '../../domain/logs/logs.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { listOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Divider from '../kit/Divider.js';
import ActionButtons from './ActionButtons.js';
import CardFrame from './CardFrame.js';
import LogDifferences from './LogDifferences.js';
import PlanLink from './PlanLink.js';
import ScoreboardEffect from './ScoreboardEffect.js';
import WholeLog from './WholeLog.js';

const WORDS = {
  log: { name: 'Log', done: 'Logged' },
  edit: { name: 'Edit', done: 'Edited' },
  delete: { name: 'Delete', done: 'Deleted' },
  debrief: { name: 'Debrief', done: 'Saved' },
};

export default function ActionCard({ message }) {
  const { proposedAction: proposed, actionState } = message;
  const [unlinks, setUnlinks] = useState(false);
  const action = asChosen(proposed, { unlinks });
  const { type, before, after } = action;
  const library = useLibrary();
  const today = useToday();
  const log = before ?? after;
  const pending = actionState === 'pending';
  const tone = pending || actionState === 'confirmed' ? 'accent' : 'secondary';
  const newNames = pending ? newExerciseNames(action, library) : [];

  return (
    <CardFrame
      {...WORDS[type]}
      message={message}
      detail={formatDayFrom(log.date, today)}
      title={logTitle(log, library)}
    >
      <Divider />
      {before && after ? (
        <LogDifferences action={action} tone={tone} />
      ) : (
        <WholeLog log={log} tone={after ? tone : 'secondary'} />
      )}
      <Divider />
      {pending && proposed.unlinked && (
        <PlanLink action={proposed} linked={!unlinks} onToggle={() => setUnlinks(!unlinks)} />
      )}
      {newNames.length > 0 && (
        <AppText variant="caption" tone="secondary">
          Adds {listOf(newNames)} to your library
        </AppText>
      )}
      {pending && type !== 'debrief' && <ScoreboardEffect action={action} />}
      {pending && <ActionButtons card={message} choices={{ unlinks }} />}
    </CardFrame>
  );
}
