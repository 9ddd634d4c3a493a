// The Date props that both native pickers take.
import { nearestDayIn } from '../../domain/calendar/weeks.js';
import { toDate } from '../../utils/days.js';

export function pickerDates({ value, today, min, max }) {
  const opening = nearestDayIn({ startDate: min, endDate: max }, value ?? today);
  return {
    value: toDate(opening),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };
}
