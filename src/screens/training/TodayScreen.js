// Today: where the athlete stands, what is planned, and what has been logged.
import { StyleSheet } from 'react-native';
import SessionRow from '../../components/blocks/SessionRow.js';
import AppButton from '../../components/kit/AppButton.js';
import Card from '../../components/kit/Card.js';
import Column from '../../components/kit/Column.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import SectionTitle from '../../components/kit/SectionTitle.js';
import TextButton from '../../components/kit/TextButton.js';
import LogCard from '../../components/logs/LogCard.js';
import ScoreboardCard from '../../components/scoreboard/ScoreboardCard.js';
import Greeting from '../../components/today/Greeting.js';
import TodaySessions from '../../components/today/TodaySessions.js';
import TodayTiles from '../../components/today/TodayTiles.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { todayAgenda } from '../../domain/logs/agenda.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTraining } from '../../hooks/useTraining.js';

function SyncLine({ onPress }) {
  const { icon, label, needsAttention } = useSyncStatus();
  return <TextButton {...{ icon, label, onPress }} tone={needsAttention ? 'behind' : 'muted'} />;
}

export default function TodayScreen({ navigation }) {
  const training = useTraining();
  const blocks = useRecordList('blocks');
  const { openLog } = useOpenLog();
  const agenda = todayAgenda({ ...training, blocks });
  const { due, skipped, missed, logs, next, nothingPlanned } = agenda;
  const items = [...due, ...logs].flatMap((session) => session.items);

  const open = (route, params) => () => navigation.navigate(route, params);
  const logUnplanned = (
    <AppButton
      kind="secondary"
      icon="add"
      label="Log unplanned"
      onPress={open(Routes.LogSession)}
    />
  );

  return (
    <Screen
      tab
      underStatusBar
      header={<Greeting place={agenda.place} onSettings={open(Routes.Settings)} />}
      contentStyle={styles.content}
    >
      <ScoreboardCard items={items} onPress={open(Routes.Progress)} />
      <TodayTiles week={agenda.week} />
      <TodaySessions {...{ due, skipped, missed }} />
      {logs.length > 0 && <SectionTitle small title="Logged today" />}
      {logs.map((log) => (
        <LogCard key={log.id} log={log} onPress={openLog} />
      ))}
      {nothingPlanned ? (
        <Card>
          <EmptyState
            compact
            icon={next ? 'cafe' : 'calendar'}
            title="No session planned today"
            message={
              next ? 'Rest is where the work sinks in.' : 'Build a block by hand, or with AI.'
            }
          >
            <Column gap="sm">
              <AppButton
                kind={next ? 'secondary' : 'primary'}
                icon="calendar-outline"
                label="Plan"
                onPress={open(Routes.Plan)}
              />
              {logUnplanned}
            </Column>
          </EmptyState>
        </Card>
      ) : (
        logUnplanned
      )}
      {next && due.length === 0 && (
        <>
          <SectionTitle small title="Next session" />
          <SessionRow
            session={next}
            onPress={open(Routes.SessionEditor, { blockId: next.blockId, sessionId: next.id })}
          />
        </>
      )}
      <SyncLine onPress={open(Routes.Sync)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: Spacing.md } });
