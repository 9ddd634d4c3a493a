// Archive or Restore, and Delete for an exercise that nothing depends on.
import { useNavigation } from '@react-navigation/native';
import { archiveChanges, reasonNotToDelete } from '../../domain/library/editing.js';
import { remove } from '../../domain/records/changes.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Row from '../kit/Row.js';

export default function ExerciseActions({ exercise, logs }) {
  const navigation = useNavigation();
  const save = useSave();
  const sessions = useRecordList('plannedSessions');
  const templates = useRecordList('templates');
  const reason = reasonNotToDelete(exercise, { logs, sessions, templates });
  const { archived } = exercise;
  const note = archived ? 'It stays in your plans and history, but pickers leave it out.' : reason;

  const toggleArchived = () =>
    save(archiveChanges(exercise, !archived), {
      message: archived ? 'Exercise restored' : 'Exercise archived',
    });

  async function deleteExercise() {
    if (await save([remove('exercises', exercise)], { message: 'Exercise deleted', undo: true }))
      navigation.goBack();
  }

  return (
    <>
      {note && (
        <AppText variant="caption" tone="secondary" align="center">
          {note}
        </AppText>
      )}
      <Row>
        <AppButton
          grow
          kind={archived ? 'primary' : 'secondary'}
          icon={archived ? 'arrow-undo' : 'archive-outline'}
          label={archived ? 'Restore' : 'Archive'}
          onPress={toggleArchived}
        />
        {!reason && (
          <AppButton
            grow
            kind="secondary"
            icon="trash-outline"
            label="Delete"
            onPress={deleteExercise}
          />
        )}
      </Row>
    </>
  );
}
