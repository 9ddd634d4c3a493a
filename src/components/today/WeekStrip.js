// This week, Monday to Sunday. A day opens beneath it.
import { StyleSheet, View } from 'react-native';
import { Size } from '../../constants/theme.js';
import { calendarDays } from '../../domain/blocks/calendarDays.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useTraining } from '../../hooks/useTraining.js';
import { formatDay, listDays, mondayOf } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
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
    <View style={styles.strip}>
      <View aria-hidden style={styles.row}>
        {days.map(({ day }) => (
          <AppText
            key={day}
            grow
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {formatDay(day, 'EEEEE')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="This week" style={styles.row}>
        {days.map((cell) => (
          <MonthDay
            key={cell.day}
            {...cell}
            isToday={cell.day === today}
            selected={cell.day === value}
            onPress={onChange}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones, seven thumb-wide days take some of the gutter.
  strip: { alignSelf: 'center', width: '100%', minWidth: 7 * Size.touch },
  row: { flexDirection: 'row' },
});
