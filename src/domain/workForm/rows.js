// A row is one set while it is being edited: its `stored` figures under the `text` typed over them.
import isEmpty from 'lodash/isEmpty.js';
import { formatDuration } from '../../utils/durations.js';
import { effortDisagrees, isTimedWork } from '../items/items.js';
import { isTooFast } from '../items/possible.js';
import { FIGURES, isBareTime, readRange, showFigure, showRange } from './figures.js';
import { distanceReading } from './scales.js';

/** In the order that cells are drawn, and read. */
export const ROW_FIELDS = [
  'loadKg',
  'assistKg',
  'reps',
  'distanceM',
  'calories',
  'durationSec',
  'paceSecPerKm',
  'restSec',
  'rpe',
  'heartRate',
];

// What each figure may have been worked out from, which no longer holds once it is typed over.
const SOURCES = { loadKg: 'loadShare', paceSecPerKm: 'effort' };
const MINUS = /^\s*[-−–]/;

/** The unit of each cell that has one. `setting` is the entry's { scales, repeated }. */
export const unitsOf = (row, setting) => ({
  loadKg: setting.scales.load,
  assistKg: setting.scales.load,
  distanceM: distanceReading(row, setting).unit,
  paceSecPerKm: setting.scales.pace,
});

// Only a range of counts fits a cell. The item's own line shows the others.
const showStored = ({ stored }, field, units) =>
  FIGURES[field].kind === 'count'
    ? showRange(stored[field], stored.upTo?.[field])
    : showFigure(field, stored[field], units[field]);

export const cellText = (row, field, units) => row.text[field] ?? showStored(row, field, units);

function meansMinutes(text, { set, scales, repeated }) {
  if (!isBareTime(text)) return false;
  if (set.distanceM) {
    return isTooFast({ distanceM: set.distanceM, durationSec: Number(text) }, scales.travel);
  }
  return isTimedWork(set) && Number(text) < scales.minutesBelow[repeated ? 1 : 0];
}

function withFigure(set, field, { value = null, top }) {
  const { [field]: oldTop, ...upTo } = set.upTo ?? {};
  if (top) upTo[field] = top;
  const timeWasPaced = field === 'durationSec' && set.durationSec && set.distanceM;
  const { [timeWasPaced ? 'effort' : SOURCES[field]]: source, ...kept } = set;
  return { ...kept, [field]: value, upTo: isEmpty(upTo) ? null : upTo };
}

function effortErrors(set, { row, units, travel }) {
  const retyped = ['distanceM', 'durationSec', 'paceSecPerKm'].some(
    (field) => (set[field] ?? null) !== (row.stored[field] ?? null),
  );
  if (!retyped) return {};
  if (effortDisagrees(set))
    return { paceSecPerKm: 'It does not fit the distance and time. Clear one' };
  if (!isTooFast(set, travel)) return {};
  if (set.paceSecPerKm) return { paceSecPerKm: 'Nobody is that fast' };
  const effort = `${cellText(row, 'distanceM', units)} ${units.distanceM} in ${formatDuration(set.durationSec)}`;
  return { durationSec: `Nobody covers ${effort}. The last two digits are seconds` };
}

/**
 * { set, errors, inMinutes }, with errors by field, and `inMinutes` when a bare time was read so.
 * A cell left as it was keeps its exact stored value.
 */
export function readRow(row, setting) {
  const units = unitsOf(row, setting);
  const errors = {};
  let set = row.stored;
  let inMinutes = false;
  for (const cell of ROW_FIELDS) {
    let text = row.text[cell];
    if (text === undefined || text === showStored(row, cell, units)) continue;
    // A load below zero is help.
    const field = cell === 'loadKg' && MINUS.test(text) ? 'assistKg' : cell;
    if (field === 'assistKg') text = text.replace(MINUS, '');
    if (field === 'durationSec' && meansMinutes(text, { set, ...setting })) {
      inMinutes = true;
      text += ' min';
    }
    const reading = readRange(field, text, units[field]);
    set = withFigure(field === cell ? set : withFigure(set, cell, {}), field, reading);
    if (reading.error) errors[cell] = reading.error;
  }
  const { travel } = setting.scales;
  return { set, inMinutes, errors: { ...effortErrors(set, { row, units, travel }), ...errors } };
}
