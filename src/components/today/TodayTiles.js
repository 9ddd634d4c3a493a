// Three figures: the countdown, this week's sessions, and this week's effort.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { describeDone } from '../../domain/patterns/weeks.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { daysBetween } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';

function countdown(today, raceDate) {
  if (!raceDate || raceDate < today) return { figure: '–', caption: 'set race date' };
  const days = daysBetween(today, raceDate);
  if (days === 0) return { figure: 'Today', caption: 'race day' };
  return { figure: String(days), caption: days === 1 ? 'day to race' : 'days to race' };
}

function Tile({ icon, tone, figure, caption, route }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate(route)} style={styles.tile}>
      <Icon name={icon} size={22} tone={tone} />
      <AppText variant="figure" tabular={false} align="center" style={styles.figure}>
        {figure}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

export default function TodayTiles({ week }) {
  const extra = week.planned && week.extra ? ` +${week.extra}` : '';
  return (
    <Row align="stretch">
      <Tile
        icon="flag"
        tone="behind"
        route={Routes.EditTargets}
        {...countdown(useToday(), useProfile().raceDate)}
      />
      <Tile
        icon="checkmark-circle"
        tone="ahead"
        route={Routes.History}
        figure={describeDone(week)}
        caption={`this week${extra}`}
      />
      <Tile
        icon="pulse"
        tone="accent"
        route={Routes.Patterns}
        figure={week.rpe?.toFixed(1) ?? '–'}
        caption="average RPE"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: Spacing.xs,
    paddingVertical: Spacing.md,
  },
  figure: { marginTop: 2 },
});
