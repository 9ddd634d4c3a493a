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
    style: styles.weeks,
  }));
  if (canReachRace(form.startDate, raceDate)) {
    lengths.push({ label: 'Through race day', icon: 'flag', dates: withEnd(raceDate) });
  }
  // Race day can fall exactly on one of the lengths.
  const matching = lengths.filter(({ dates }) => dates.endDate === form.endDate);
  const chosen = matching.find(({ dates }) => dates.weeks === form.weeks) ?? matching[0];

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
      <Row wrap role="radiogroup" aria-label="Length">
        {lengths.map(({ dates, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            selected={dates === chosen?.dates}
            onPress={() => change(dates)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ weeks: { flexGrow: 1, paddingHorizontal: Spacing.sm } });
