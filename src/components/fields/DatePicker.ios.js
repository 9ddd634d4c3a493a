// iOS: pressing the field opens the system calendar in a sheet.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/theme.js';
import { toDay } from '../../utils/days.js';
import AppButton from '../kit/AppButton.js';
import { pickerDates } from './pickerDates.js';
import Sheet from '../kit/Sheet.js';
import Tap from '../kit/Tap.js';

export default function DatePicker({ label, shown, onChange, style, children, ...days }) {
  const [open, setOpen] = useState(false);
  const dates = pickerDates(days);

  // The calendar reports no change for the day it opened on, so Done takes that day.
  function finish() {
    onChange(toDay(dates.value));
    setOpen(false);
  }

  return (
    <>
      <Tap label={label} aria-valuetext={shown} onPress={() => setOpen(true)} style={style}>
        {children}
      </Tap>
      <Sheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={<AppButton label="Done" onPress={finish} />}
      >
        <DateTimePicker
          mode="date"
          display="inline"
          themeVariant="dark"
          accentColor={Colors.accent}
          {...dates}
          onValueChange={(event, date) => onChange(toDay(date))}
          style={styles.calendar}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
