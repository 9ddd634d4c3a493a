// Today: the session first, under a week whose days open, and then where the athlete stands.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import BuildPlanCard from '../../components/generation/BuildPlanCard.js';
import AppButton from '../../components/kit/AppButton.js';
import { laterPart } from '../../components/kit/laterPart.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import SectionTitle from '../../components/kit/SectionTitle.js';
import TextButton from '../../components/kit/TextButton.js';
import LogCard from '../../components/logs/LogCard.js';
import HurtOrIllButton from '../../components/suggestions/HurtOrIllButton.js';
import Greeting from '../../components/today/Greeting.js';
import NothingPlanned from '../../components/today/NothingPlanned.js';
import TodaySessions from '../../components/today/TodaySessions.js';
import WaitingCard from '../../components/today/WaitingCard.js';
import WeekStrip from '../../components/today/WeekStrip.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { sessionsDoneInWeek } from '../../domain/patterns/weeks.js';
import { besideRace, raceStage } from '../../domain/raceDay/raceWeek.js';
import { agendaOf, placeInBlock } from '../../domain/today/agenda.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useHasHistory } from '../../hooks/useStores.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTraining } from '../../hooks/useTraining.js';
import { formatDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';

const RaceToday = laterPart('RaceToday');
const ScoreboardCard = laterPart('ScoreboardCard', WaitingCard);
const SuggestionBanner = laterPart('SuggestionBanner');

function SyncLine({ onPress }) {
  const { icon, label, needsAttention } = useSyncStatus();
  return <TextButton {...{ icon, label, onPress }} tone={needsAttention ? 'behind' : 'muted'} />;
}

export default function TodayScreen({ navigation }) {
  const { today, sessions, logs } = useTraining();
  const blocks = useRecordList('blocks');
  const hasHistory = useHasHistory();
  const { openLog } = useOpenLog();
  const [chosen, setChosen] = useState({});
  // A day chosen yesterday is no longer wanted.
  const day = chosen[today] ?? today;
  const isToday = day === today;
  const profile = useProfile();
  const race = raceStage({ profile, logs, today });
  const isRaceDay = isToday && race.isToday;
  const planned = agendaOf(day, {
    sessions,
    logs,
    logOf: useSessionLogs(),
    profile,
    onlyRecent: !hasHistory,
  });
  const agenda = isRaceDay ? besideRace(planned, race) : planned;
  const needsPlan = !race.stage && !blocks.some(({ endDate }) => endDate >= today);
  const items = [...agenda.due, ...agenda.logs].flatMap((session) => session.items);

  const open = (route, params) => () => navigation.navigate(route, params);
  const logUnplanned = day <= today && (
    <AppButton
      kind="secondary"
      icon="add"
      label="Log unplanned"
      onPress={open(Routes.LogSession, isToday ? undefined : { date: day })}
      style={agenda.nothingPlanned && styles.fills}
    />
  );

  return (
    <Screen
      tab
      underStatusBar
      header={
        <Greeting
          place={placeInBlock(today, { blocks, sessions })}
          onSettings={open(Routes.Settings)}
        />
      }
      contentStyle={styles.content}
    >
      <WeekStrip value={day} onChange={(next) => setChosen({ [today]: next })} />
      {!isToday && (
        <SectionTitle title={formatDay(day, 'EEEE d MMMM')}>
          <TextButton label="Today" spokenLabel="Show today" onPress={() => setChosen({})} />
        </SectionTitle>
      )}
      <TodaySessions {...agenda} isToday={isToday} />
      {isToday && race.stage && <RaceToday {...race} />}
      {agenda.logs.length > 0 && <SectionTitle small title={isToday ? 'Logged today' : 'Logged'} />}
      {agenda.logs.map((log) => (
        <LogCard key={log.id} ticked undated log={log} onPress={openLog} />
      ))}
      {isToday && needsPlan && <BuildPlanCard />}
      {agenda.nothingPlanned && (
        <NothingPlanned day={day} next={agenda.next}>
          {logUnplanned}
        </NothingPlanned>
      )}
      {isToday && <SuggestionBanner missed={agenda.missed} />}
      {isToday && !isRaceDay && (
        <ScoreboardCard items={items} raceLog={race.log} onPress={open(Routes.Progress)} />
      )}
      {!agenda.nothingPlanned && logUnplanned}
      <HurtOrIllButton />
      <Row spread wrap>
        <TextButton
          tone="muted"
          icon="time-outline"
          label={`${countOf(sessionsDoneInWeek(logs, today), 'session')} this week`}
          onPress={open(Routes.History)}
        />
        {hasHistory && <SyncLine onPress={open(Routes.Sync)} />}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: Spacing.md }, fills: { flexGrow: 1 } });
