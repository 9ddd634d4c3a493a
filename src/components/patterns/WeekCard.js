// One calendar week: its averages, and the debrief notes written in it.
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { logTitle } from '../../domain/logs/logs.js';
import { describeDone } from '../../domain/patterns/weeks.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { addDays, daysBetween, formatDay, formatDayRange } from '../../utils/days.js';
import { inOneLine } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Figure from '../kit/Figure.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';

export default function WeekCard({ week }) {
  const library = useLibrary();
  const { openLog } = useOpenLog();
  const weeksAgo = Math.floor(daysBetween(week.monday, useToday()) / 7);
  const done = week.planned && week.extra ? `Done +${week.extra}` : 'Done';
  const figures = {
    'Avg RPE': week.rpe?.toFixed(1),
    Energy: week.energy?.toFixed(1),
    Sleep: week.sleepHours === null ? null : `${week.sleepHours.toFixed(1)} h`,
    [done]: describeDone(week),
  };

  return (
    <Card gap="md">
      <Row spread wrap>
        <AppText variant="heading">
          {['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`}
        </AppText>
        <AppText variant="small" tone="secondary">
          {formatDayRange(week.monday, addDays(week.monday, 6))}
        </AppText>
      </Row>
      <Row spread wrap align="flex-start">
        {Object.entries(figures).map(([caption, figure], index) => (
          <Figure
            key={caption}
            label={caption}
            value={figure ?? '–'}
            tone={index === 0 ? 'accent' : 'text'}
          />
        ))}
      </Row>
      {week.notes.map((log) => (
        <Tap key={log.id} onPress={() => openLog(log)} style={styles.note}>
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {inOneLine([
              formatDay(log.date),
              log.debrief.rpe && `RPE ${log.debrief.rpe}`,
              logTitle(log, library),
            ])}
          </AppText>
          <AppText variant="small" numberOfLines={4}>
            {log.debrief.note}
          </AppText>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingTop: Spacing.md, borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
});
