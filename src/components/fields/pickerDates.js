// The Date props that both native pickers take.
import { toDate } from '../../utils/days.js';

export function pickerDates({ value, today, min, max }) {
  let opening = value ?? today;
  if (min && opening < min) opening = min;
  if (max && opening > max) opening = max;
  return {
    value: toDate(opening),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };
}
