// An entry's figures. The one that follows from two others is shown in grey and never stored.
import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { showFigure, unitsOf } from '../../domain/workForm/itemForm.js';
import { completeEffort } from '../../domain/items/items.js';
import { FIELD_LABELS, readingOf } from '../../domain/workForm/workForm.js';
import { usePause } from '../../hooks/usePause.js';
import Cell from '../fields/Cell.js';
import FieldError from '../fields/FieldError.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

const TIMES = new Set(['durationSec', 'paceSecPerKm', 'restSec']);
const PER_SET = { reps: 'Reps', distanceM: 'Dist.', durationSec: 'Time' };
const NARROW_WIDTH = 360;

function captionOf(field, { unit, per }) {
  if (unit === '500 m') return 'Pace/500 m';
  return per && PER_SET[field] ? `${PER_SET[field]}/${per}` : FIELD_LABELS[field];
}

function suffixOf(field, unit) {
  if (field !== 'paceSecPerKm') return unit;
  return unit === '500 m' ? null : `/${unit}`;
}

export default function ItemCells({ entry, fields, onText }) {
  const { width, fontScale } = useWindowDimensions();
  const [typingIn, setTypingIn] = useState(null);
  const { paused } = usePause(entry.text);
  const { item, errors } = readingOf(entry);
  const derived = completeEffort(item);
  const units = unitsOf(entry);
  const per = item.sets > 1 ? 'set' : entry.group && 'round';
  const most = width / fontScale < NARROW_WIDTH ? 3 : 4;
  const rows = chunk(fields, Math.ceil(fields.length / Math.ceil(fields.length / most)));
  const faults = fields.filter((field) => errors[field] && (paused || field !== typingIn));

  function drawCell(field) {
    const Input = TIMES.has(field) ? TimeCell : Cell;
    const unit = units[field];
    return (
      <Column key={field} gap="xs" style={[styles[field], per === 'round' && styles.even]}>
        <AppText aria-hidden variant="caption" tone="secondary" align="center" numberOfLines={1}>
          {captionOf(field, { unit, per })}
        </AppText>
        <Input
          label={FIELD_LABELS[field]}
          accessibilityHint={[unit, PER_SET[field] && 'per set'].filter(Boolean).join(' ')}
          {...((field === 'sets' || field === 'reps') && { inputMode: 'numeric' })}
          unit={suffixOf(field, unit)}
          value={entry.text[field]}
          placeholder={showFigure(field, derived[field], unit) || '–'}
          invalid={faults.includes(field)}
          onChange={(text) => onText(field, text)}
          onFocus={() => setTypingIn(field)}
        />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {rows.map((row, index) => (
        <Row key={index} style={styles.row}>
          {row.map(drawCell)}
        </Row>
      ))}
      {faults.map((field) => (
        <FieldError key={field}>{`${FIELD_LABELS[field]}: ${errors[field]}`}</FieldError>
      ))}
    </Column>
  );
}

// Each cell is as wide as its usual figure needs.
const styles = StyleSheet.create({
  row: { gap: 6 },
  even: { flex: 1 },
  sets: { flex: 7, minWidth: 48 },
  reps: { flex: 9 },
  distanceM: { flex: 12 },
  loadKg: { flex: 12 },
  paceSecPerKm: { flex: 12, minWidth: 80 },
  durationSec: { flex: 12 },
  restSec: { flex: 10 },
});
