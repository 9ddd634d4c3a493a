// The violet band at the top of Today.
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { describeCountdown } from '../../domain/scoreboard/contribution.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useStores } from '../../hooks/useStores.js';
import { useClock, useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';
import { inOneLine } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';

function partOfDay(moment) {
  const hour = new Date(moment).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export default function Greeting({ place, onSettings }) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const today = useToday();
  const { displayName, raceDate } = useProfile();
  const [firstName] = displayName.split(/\s+/);
  const part = useClock(useStores().now, partOfDay);
  const line = [
    place ? `Week ${place.week} of ${place.weeks}` : formatDay(today),
    raceDate !== today && PHASES[place?.phase],
    raceDate >= today && describeCountdown({ today, raceDate }),
  ];

  return (
    <LinearGradient
      colors={[Colors.accentFill, Colors.accent]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.band, { paddingTop: insets.top + Spacing.gutter }]}
    >
      {focused && <StatusBar style="dark" />}
      <Column grow gap="xs">
        <AppText role="heading" variant="figure" tabular={false} tone="onAccent" numberOfLines={2}>
          {`Good ${part}, ${firstName}`}
        </AppText>
        <AppText variant="small" weight="semibold" tone="onAccent">
          {inOneLine(line)}
        </AppText>
      </Column>
      <RoundButton
        plain
        icon="settings-outline"
        tone="onAccent"
        label="Settings"
        onPress={onSettings}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.gutter,
    paddingRight: Spacing.sm,
    paddingBottom: Spacing.lg,
    borderBottomLeftRadius: Radius.hero,
    borderBottomRightRadius: Radius.hero,
  },
});
