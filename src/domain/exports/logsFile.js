// Logs as a spreadsheet, with a row for each set.
import { csvFormatRows } from 'd3-dsv';
import { unicodePattern } from '../../utils/letters.js';
import { fromKg } from '../../utils/units.js';
import { itemName } from '../items/describe.js';
import { setsOf } from '../items/sets.js';
import { logTitle } from '../logs/logs.js';

// A spreadsheet would run the first as a formula, and turn the second into a number or a date.
const NOT_PLAIN = unicodePattern(String.raw`^\s*[=+\-@]|^[\t\r]|^[^\p{L}]*\d[^\p{L}]*$`);
// Excel reads a file as UTF-8 only after this mark.
const BYTE_ORDER_MARK = '\uFEFF';

const asText = (text = '') => (NOT_PLAIN.test(text) ? `'${text}` : text);

export function logsFile(logs, { library, units: { weightUnit } }) {
  const load = (kg) => kg && fromKg(kg, weightUnit);
  const columns = {
    Day: (log) => log.date,
    Session: (log) => asText(logTitle(log, library)),
    Exercise: (_, set) => set.item && asText(itemName(set, library)),
    Round: (_, set) => set.groupId && set.round + 1,
    Set: (_, set) => set.item && set.index + 1,
    'Warm-up': (_, set) => (set.warmUp ? 'yes' : ''),
    Reps: (_, set) => set.reps,
    [`Load (${weightUnit})`]: (_, set) => load(set.loadKg),
    [`Assistance (${weightUnit})`]: (_, set) => load(set.assistKg),
    'Distance (m)': (_, set) => set.distanceM,
    'Time (s)': (_, set) => set.durationSec,
    'Pace (s/km)': (_, set) => set.paceSecPerKm,
    Calories: (_, set) => set.calories,
    'Heart rate': (log, set) => set.heartRate ?? log.heartRate,
    'Set RPE': (_, set) => set.rpe,
    'Exercise note': (_, set) => asText(set.note),
    'Session minutes': (log) => log.minutes,
    'Session RPE': (log) => log.debrief?.rpe,
    Energy: (log) => log.debrief?.energy,
    'Sleep (h)': (log) => log.debrief?.sleepHours,
    Debrief: (log) => asText(log.debrief?.note),
  };
  const rows = logs.flatMap((log) =>
    (setsOf(log).length > 0 ? setsOf(log) : [{}]).map((set) =>
      Object.values(columns).map((cellOf) => cellOf(log, set)),
    ),
  );
  return {
    name: 'sledline-logs.csv',
    mimeType: 'text/csv',
    text: BYTE_ORDER_MARK + csvFormatRows([Object.keys(columns), ...rows]),
  };
}
