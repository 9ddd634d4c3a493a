// One exercise: its cue, the athlete's best, and every log that holds it.
import { StyleSheet } from 'react-native';
import Card from '../../components/kit/Card.js';
import CardList from '../../components/kit/CardList.js';
import Column from '../../components/kit/Column.js';
import EmptyState from '../../components/kit/EmptyState.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Later from '../../components/kit/Later.js';
import Screen from '../../components/kit/Screen.js';
import SectionTitle from '../../components/kit/SectionTitle.js';
import ExerciseActions from '../../components/library/ExerciseActions.js';
import ExerciseBests from '../../components/library/ExerciseBests.js';
import ExerciseSummary from '../../components/library/ExerciseSummary.js';
import MissingExercise from '../../components/library/MissingExercise.js';
import Substitutes from '../../components/library/Substitutes.js';
import LogCard from '../../components/logs/LogCard.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { sessionsWith } from '../../domain/library/usage.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary, useLogs } from '../../hooks/useRecords.js';

export default function ExerciseDetailScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  const exercise = useLibrary().get(exerciseId);
  const everyLog = useLogs();
  const logs = sessionsWith(everyLog, exerciseId);
  const isPainted = useAfterPaint(true, false);
  const { openLog } = useOpenLog();
  if (!exercise) return <MissingExercise />;

  const edit = () => navigation.navigate(Routes.ExerciseForm, { exerciseId });

  return (
    <Screen
      title="Exercise"
      scroll={false}
      action={<RoundButton icon="create-outline" label="Edit exercise" onPress={edit} />}
      footer={<ExerciseActions exercise={exercise} logs={logs} />}
    >
      <CardList
        data={isPainted ? logs : []}
        initialNumToRender={1}
        renderItem={({ item }) => <LogCard log={item} exerciseId={exerciseId} onPress={openLog} />}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <ExerciseSummary exercise={exercise} />
            <ExerciseBests exercise={exercise} logs={logs} />
            <Later>
              <Substitutes exerciseId={exerciseId} />
              <SectionTitle small title="Past logs" />
            </Later>
          </Column>
        }
        ListEmptyComponent={
          logs.length === 0 ? (
            <Card>
              <EmptyState
                compact
                icon="time-outline"
                title="Not logged yet"
                message="Log it in a session, and your best and its history appear here."
              />
            </Card>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: Spacing.md },
});
