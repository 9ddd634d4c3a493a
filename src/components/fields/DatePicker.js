// Android: pressing the field opens the system's date dialog.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toDay } from '../../utils/days.js';
import { pickerDates } from './pickerDates.js';
import Tap from '../kit/Tap.js';

export default function DatePicker({ label, shown, onChange, style, children, ...days }) {
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...pickerDates(days),
      onValueChange: (event, date) => onChange(toDay(date)),
    });
  return (
    <Tap label={label} aria-valuetext={shown} onPress={open} style={style}>
      {children}
    </Tap>
  );
}
