// A change that the coach proposes, and what became of it.
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/theme.js';
import { newExerciseNames } from '../../domain/chat/actions.js';
import { logTitle } from '../../domain/logs/logs.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import { listOf } from '../../utils/words.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Divider from '../kit/Divider.js';
import ActionButtons from './ActionButtons.js';
import LogDifferences from './LogDifferences.js';
import ScoreboardEffect from './ScoreboardEffect.js';
import WholeLog from './WholeLog.js';

const WORDS = {
  log: { name: 'Log', done: 'Logged' },
  edit: { name: 'Edit', done: 'Edited' },
  delete: { name: 'Delete', done: 'Deleted' },
  debrief: { name: 'Debrief', done: 'Saved' },
};

export default function ActionCard({ message }) {
  const { proposedAction: action, actionState } = message;
  const { type, before, after, problem } = action;
  const library = useLibrary();
  const today = useToday();
  const log = before ?? after;
  const pending = actionState === 'pending';
  const tone = pending || actionState === 'confirmed' ? 'accent' : 'secondary';
  const newNames = pending ? newExerciseNames(action, library) : [];
  const outcome = {
    confirmed: { label: WORDS[type].done, icon: 'checkmark', tone: 'ahead' },
    cancelled: { label: 'Cancelled', icon: 'close', tone: 'secondary' },
    failed: { label: 'Failed', icon: 'close', tone: 'error' },
  }[actionState];

  return (
    <Card
      label={`${WORDS[type].name} card`}
      selected={pending}
      gap="md"
      style={[styles.card, pending && !after && styles.deleting]}
    >
      <Column gap="xs">
        <AppText variant="overline" tone="secondary">
          {WORDS[type].name} · {formatDayFrom(log.date, today)}
        </AppText>
        <AppText variant="title">{logTitle(log, library)}</AppText>
      </Column>
      <Divider />
      {before && after ? (
        <LogDifferences action={action} tone={tone} />
      ) : (
        <WholeLog log={log} tone={after ? tone : 'secondary'} />
      )}
      <Divider />
      {newNames.length > 0 && (
        <AppText variant="caption" tone="secondary">
          Adds {listOf(newNames)} to your library
        </AppText>
      )}
      {pending && type !== 'debrief' && <ScoreboardEffect action={action} />}
      {pending && <ActionButtons card={message} />}
      {outcome && <Badge {...outcome} style={styles.outcome} />}
      {actionState === 'failed' && <FieldError>{problem} Nothing was saved.</FieldError>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', minWidth: 280, backgroundColor: Colors.surface },
  deleting: { borderColor: Colors.error },
  outcome: { alignSelf: 'flex-start' },
});
