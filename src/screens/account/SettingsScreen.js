// Settings: the athlete, the AI, their data and their account.
import { StyleSheet } from 'react-native';
import AccountActions from '../../components/account/AccountActions.js';
import AiSettings from '../../components/account/AiSettings.js';
import DataSettings from '../../components/account/DataSettings.js';
import AppText from '../../components/kit/AppText.js';
import ListCard from '../../components/kit/ListCard.js';
import ListRow from '../../components/kit/ListRow.js';
import Screen from '../../components/kit/Screen.js';
import SectionTitle from '../../components/kit/SectionTitle.js';
import ReminderSettings from '../../components/today/ReminderSettings.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { DIVISIONS } from '../../data/race.js';
import { useProfile, useRecord, useRecordList } from '../../hooks/useRecords.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';

export default function SettingsScreen({ navigation }) {
  const { displayName, division, weightUnit, distanceUnit, raceDate } = useProfile();
  const targets = useRecordList('targets');
  const goalSec = useRecord('targets', 'raceTotal')?.targetSec;
  const timed = targets.filter((target) => target.baselineSec ?? target.otherBaseline).length;
  const open = (route) => () => navigation.navigate(route);
  const goal = [
    goalSec && formatDuration(goalSec),
    raceDate ? formatDay(raceDate, 'd MMM yyyy') : 'No race date',
  ];

  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          icon="person"
          title="Profile and units"
          detail={`${displayName} · ${DIVISIONS[division].label} · ${weightUnit}, ${distanceUnit}`}
          onPress={open(Routes.EditProfile)}
        />
        <ListRow
          divided
          icon="stopwatch"
          title="Baseline"
          detail={`${timed} of ${targets.length} timed`}
          onPress={open(Routes.EditBaseline)}
        />
        <ListRow
          divided
          icon="flag"
          title="Targets"
          detail={inOneLine(goal)}
          onPress={open(Routes.EditTargets)}
        />
      </ListCard>

      <ReminderSettings />

      <SectionTitle small title="AI" />
      <AiSettings />

      <SectionTitle small title="Your data" />
      <DataSettings />

      <SectionTitle small title="Account" />
      <AccountActions />

      <AppText variant="caption" tone="muted" align="center" style={styles.legal}>
        Sledline is independent. It is not affiliated with or endorsed by HYROX.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legal: { padding: Spacing.md },
});
