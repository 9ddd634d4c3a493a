// History: every log, newest first, filtered by exercise.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import CardList from '../../components/kit/CardList.js';
import Chip from '../../components/kit/Chip.js';
import EmptyState from '../../components/kit/EmptyState.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import ExercisePicker from '../../components/library/ExercisePicker.js';
import LogCard from '../../components/logs/LogCard.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { sessionsWith } from '../../domain/library/usage.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary, useLogs } from '../../hooks/useRecords.js';
import { countOf } from '../../utils/words.js';

const exercisesIn = (log) => log.items.map((item) => item.exerciseId);

export default function HistoryScreen({ navigation, route }) {
  const logs = useLogs();
  const exercise = useLibrary().get(route.params?.exerciseId);
  const { openLog } = useOpenLog();
  const [picking, setPicking] = useState(false);
  const shown = exercise ? sessionsWith(logs, exercise.id) : logs;

  function filterBy(exerciseId) {
    navigation.setParams({ exerciseId });
    setPicking(false);
  }
  const logSession = () => navigation.navigate(Routes.LogSession);
  const importFiles = () => navigation.navigate(Routes.Import);

  const filter = logs.length > 0 && (
    <Row gap="xs" style={styles.filter}>
      <Chip
        icon="funnel-outline"
        label={exercise?.name ?? 'All exercises'}
        spokenLabel={`Filter by exercise: ${exercise?.name ?? 'All exercises'}`}
        onPress={() => setPicking(true)}
        style={styles.chip}
      />
      {exercise && (
        <RoundButton
          plain
          icon="close-circle"
          label="Clear filter"
          onPress={() => filterBy(undefined)}
        />
      )}
      <AppText variant="small" tone="secondary" align="right" style={styles.count}>
        {countOf(shown.length, 'log')}
      </AppText>
      <RoundButton plain icon="download-outline" label="Import" onPress={importFiles} />
    </Row>
  );

  return (
    <Screen
      title="History"
      scroll={false}
      header={filter}
      action={<RoundButton icon="add" label="New log" onPress={logSession} />}
    >
      <CardList
        key={exercise?.id}
        data={shown}
        renderItem={({ item }) => (
          <LogCard log={item} exerciseId={exercise?.id} onPress={openLog} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="time"
            title={exercise ? `No logs of ${exercise.name}` : 'Nothing logged yet'}
            message="Each session you log is kept here, with its debrief."
          >
            <AppButton icon="add" label="Log a session" onPress={logSession} />
            <AppButton
              kind="secondary"
              icon="download-outline"
              label="Import"
              onPress={importFiles}
            />
          </EmptyState>
        }
      />
      {picking && (
        <ExercisePicker
          visible
          only={new Set(logs.flatMap(exercisesIn))}
          onPick={({ id }) => filterBy(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.md },
  chip: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0 },
});
