// A block's start and end, with chips for the usual lengths.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import {
  WEEK_CHOICES,
  canReachRace,
  describeLength,
  withEnd,
  withLength,
  withStart,
} from '../../domain/blocks/blockForm.js';
import DateField from '../fields/DateField.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

export default function BlockDatesFields({ form, errors, raceDate, change }) {
  const lengths = WEEK_CHOICES.map((weeks) => ({
    label: `${weeks} weeks`,
    dates: withLength(form, weeks),
  }));
  if (canReachRace(form.startDate, raceDate)) {
    lengths.push({ label: 'Through race day', icon: 'flag', dates: withEnd(raceDate) });
  }

  return (
    <>
      <DateField
        label="Start date"
        value={form.startDate}
        error={errors.startDate}
        onChange={(startDate) => change(withStart(form, startDate))}
      />
      <DateField
        label="End date"
        value={form.endDate}
        error={errors.endDate}
        hint={describeLength(form, raceDate)}
        onChange={(endDate) => change(withEnd(endDate))}
      />
      <Row wrap gap="xs" role="radiogroup" aria-label="Length">
        {lengths.map(({ dates, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            selected={dates.endDate === form.endDate}
            onPress={() => change(dates)}
            style={styles.length}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ length: { flexGrow: 1, paddingHorizontal: Spacing.sm } });
