// Chooses a day of a block, a week at a time, showing what each day holds in any block.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, SessionLook, Size } from '../../constants/theme.js';
import {
  daysOfWeek,
  nearestDayIn,
  weekCountOf,
  weekNumberOf,
} from '../../domain/calendar/weeks.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, formatDay, formatDayRange } from '../../utils/days.js';
import DatePicker from '../fields/DatePicker';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import { feelChoice } from '../kit/haptics.js';
import Icon from '../kit/Icon.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import DayMark from './DayMark.js';

const MOST_MARKS = 2;

function DayCell({ day, marks, isToday, selected, onPress }) {
  const holds = marks.map((mark) => mark.title).join(', ') || 'free';
  const chosenTone = selected ? 'onAccent' : undefined;
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      label={`${formatDay(day)}, ${holds}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.pill, isToday && styles.today, selected && styles.selected]}>
        <DayMark day={day} tone={chosenTone} />
        <Row style={styles.marks}>
          {marks.slice(0, MOST_MARKS).map(({ icon, tone }, index) => (
            <Icon key={index} name={icon} size={14} tone={chosenTone ?? tone} />
          ))}
        </Row>
      </View>
    </Tap>
  );
}

export default function WeekDayPicker({ block, value, onChange }) {
  const sessions = useRecordList('plannedSessions');
  const today = useToday();
  const raceDate = useProfile()?.raceDate;
  const weekNumber = weekNumberOf(block, value);
  const days = daysOfWeek(block, weekNumber);

  function choose(day) {
    feelChoice();
    onChange(nearestDayIn(block, day));
  }

  const marksOn = (day) => [
    ...(day === raceDate ? [{ title: 'Race day', icon: 'flag', tone: 'behind' }] : []),
    ...sessions
      .filter((session) => session.date === day && !session.skipped)
      .map(({ title, type }) => ({ title, ...SessionLook[type] })),
  ];

  return (
    <Column gap="xs">
      <Row gap="xs">
        <RoundButton
          plain
          icon="chevron-back"
          label="Previous week"
          disabled={weekNumber === 1}
          onPress={() => choose(addDays(value, -7))}
        />
        <DatePicker
          label="Day"
          shown={formatDay(value)}
          min={block.startDate}
          max={block.endDate}
          onChange={choose}
          style={styles.title}
          {...{ value, today }}
        >
          <AppText variant="heading" align="center">
            Week {weekNumber}
          </AppText>
          <AppText variant="small" tone="secondary" align="center">
            {formatDayRange(days[0], days.at(-1))}
          </AppText>
        </DatePicker>
        <RoundButton
          plain
          icon="chevron-forward"
          label="Next week"
          disabled={weekNumber === weekCountOf(block)}
          onPress={() => choose(addDays(value, 7))}
        />
      </Row>
      <View role="radiogroup" aria-label={`Days of week ${weekNumber}`} style={styles.days}>
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            marks={marksOn(day)}
            isToday={day === today}
            selected={day === value}
            onPress={() => choose(day)}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  // On the narrowest phones, seven thumb-wide days take some of the gutter.
  days: { flexDirection: 'row', alignSelf: 'center', width: '101%', minWidth: 7 * Size.touch },
  cell: { width: `${100 / 7}%`, paddingHorizontal: 2 },
  pill: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: Radius.input,
    borderWidth: 1,
    borderColor: Colors.card,
    backgroundColor: Colors.card,
  },
  today: { borderColor: Colors.accent },
  selected: { backgroundColor: Colors.accentFill, borderColor: Colors.accentFill },
  marks: { gap: 2, minHeight: 16 },
});
