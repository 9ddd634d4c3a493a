// A day, chosen in the platform's own picker. `min` and `max` are days too.
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import DatePicker from './DatePicker';
import Field from './Field.js';
import InputBox from './InputBox.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

export default function DateField({
  value,
  onChange,
  min,
  max,
  icon = 'calendar-outline',
  placeholder = 'Choose a date',
  format = formatDayFrom,
  aside,
  clearable,
  ...field
}) {
  const today = useToday();
  const shown = value ? format(value, today) : placeholder;
  return (
    <Field {...field}>
      <Row gap="xs">
        <DatePicker
          {...{ value, shown, today, min, max, onChange }}
          label={field.label}
          style={styles.picker}
        >
          <InputBox icon={icon} invalid={Boolean(field.error)}>
            <Row grow spread wrap style={styles.words}>
              <AppText tone={value ? 'text' : 'muted'} style={styles.day}>
                {shown}
              </AppText>
              {aside ? (
                <AppText variant="caption" tone="secondary">
                  {aside}
                </AppText>
              ) : null}
            </Row>
          </InputBox>
        </DatePicker>
        {clearable && value ? (
          <RoundButton
            plain
            icon="close-circle"
            label={`Clear ${field.label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  words: { rowGap: 0 },
  day: { flexShrink: 1 },
});
