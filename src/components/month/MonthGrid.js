// A month to choose a day from, with each week's running beside it and time away shaded.
import uniq from 'lodash/uniq.js';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Size, Spacing, tint } from '../../constants/theme.js';
import { firstOfMonth, turnMonth } from '../../domain/blocks/month.js';
import { awayOn } from '../../domain/plan/life.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { fromMetres } from '../../utils/units.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import { feelChoice } from '../kit/haptics.js';
import Icon from '../kit/Icon.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import MonthDay from './MonthDay.js';

const DAYS_WIDTH = 7 * Size.touch;
const TOTAL_WIDTH = 32;
// Below this the days need all the room, and the list beneath gives the week's running.
const ROOMY_WIDTH = DAYS_WIDTH + TOTAL_WIDTH + 2 * (Spacing.gutter + Spacing.xs + 1);

function trainingAway(kit) {
  if (!kit) return 'no training';
  return kit.length ? 'with the kit there' : 'no kit';
}

function Small({ style, children }) {
  return (
    <AppText
      aria-hidden
      tabular
      variant="caption"
      tone="secondary"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={style}
    >
      {children}
    </AppText>
  );
}

export default function MonthGrid({ weeks, value, onChange }) {
  const today = useToday();
  const { planPrefs, distanceUnit } = useProfile();
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const tripOn = (cell) => cell && awayOn(cell.day, planPrefs ?? {});
  const trips = uniq(weeks.flatMap(({ days }) => days.flatMap((cell) => tripOn(cell) ?? [])));

  function choose(day) {
    feelChoice();
    onChange(day);
  }
  const turn = (count) => choose(turnMonth(value, { count, today }));

  const drawDay = (cell, index, days) => (
    <MonthDay
      key={cell.day}
      {...cell}
      isToday={cell.day === today}
      outside={firstOfMonth(cell.day) !== firstOfMonth(value)}
      selected={cell.day === value}
      onPress={choose}
      style={
        tripOn(cell) && [
          styles.away,
          tripOn(days[index - 1]) && styles.joinsLeft,
          tripOn(days[index + 1]) && styles.joinsRight,
        ]
      }
    />
  );

  return (
    <Card style={[styles.card, !roomy && styles.tight]}>
      <Row>
        <RoundButton plain icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <AppText role="heading" aria-live="polite" variant="heading" align="center" grow>
          {formatDay(value, value.slice(0, 4) === today.slice(0, 4) ? 'MMMM' : 'MMMM yyyy')}
        </AppText>
        <RoundButton plain icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </Row>
      <View style={styles.week}>
        {weeks[0].days.map(({ day }) => (
          <Small key={day} style={styles.day}>
            {formatDay(day, 'EEEEE')}
          </Small>
        ))}
        {roomy && <Small style={styles.total}>{distanceUnit}</Small>}
      </View>
      <View role="radiogroup" aria-label="Days">
        {weeks.map(({ days, runM }) => (
          <View key={days[0].day} style={styles.week}>
            {days.map(drawDay)}
            {roomy && (
              <Small style={styles.total}>{Math.round(fromMetres(runM, distanceUnit)) || ''}</Small>
            )}
          </View>
        ))}
      </View>
      {trips.map(({ from, to, kit }) => (
        <Row key={from + to} style={styles.trip}>
          <Icon name="airplane-outline" size={16} tone="secondary" />
          <AppText variant="caption" tone="secondary" grow>
            Away {formatDayRange(from, to)} · {trainingAway(kit)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Spacing.xs, paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
  // On the narrowest phones, seven thumb-wide days take some of the gutter.
  tight: { paddingHorizontal: 0, alignSelf: 'center', width: '100%', minWidth: DAYS_WIDTH + 2 },
  week: { flexDirection: 'row', alignItems: 'center', marginBottom: 2 },
  day: { flex: 1, flexDirection: 'row' },
  total: { width: TOTAL_WIDTH },
  away: { backgroundColor: tint('text', 0.05) },
  joinsLeft: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinsRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  trip: { paddingHorizontal: Spacing.md, paddingVertical: Spacing.xs },
});
