// A weekday over its day of the month, at the start of a calendar row.
import { StyleSheet } from 'react-native';
import { formatDay } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';

export default function DayMark({ day, tone }) {
  return (
    <Column align="center" style={styles.mark}>
      <AppText variant="caption" tone={tone ?? 'secondary'} maxFontSizeMultiplier={1.2}>
        {formatDay(day, 'EEE')}
      </AppText>
      <AppText variant="heading" weight="bold" tone={tone} tabular maxFontSizeMultiplier={1.2}>
        {Number(day.slice(8))}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ mark: { minWidth: 32 } });
