// This week, Monday to Sunday. A day opens beneath it.
import { StyleSheet, View } from 'react-native';
import { Size } from '../../constants/theme.js';
import { calendarDays } from '../../domain/blocks/calendarDays.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useTraining } from '../../hooks/useTraining.js';
import { listDays, mondayOf } from '../../utils/days.js';
import MonthDay from '../month/MonthDay.js';

export default function WeekStrip({ value, onChange }) {
  const { today, sessions, logs } = useTraining();
  const days = calendarDays(listDays(mondayOf(today), 7), {
    ...{ today, sessions, logs },
    loggedIds: useSessionLogs(),
    raceDate: useProfile().raceDate,
    library: useLibrary(),
  });

  return (
    <View role="radiogroup" aria-label="This week" style={styles.strip}>
      {days.map((cell) => (
        <MonthDay
          key={cell.day}
          {...cell}
          withWeekday
          isToday={cell.day === today}
          selected={cell.day === value}
          onPress={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven thumb-wide days take some of the gutter.
  strip: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * Size.touch },
});
