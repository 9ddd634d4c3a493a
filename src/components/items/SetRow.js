// One set: its number, last time's figures, its cells and its tick. A figure still as planned is
// grey, and so is one that follows from two others, which is never stored.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { completeEffort } from '../../domain/items/items.js';
import { FIGURES, readRange, showFigure } from '../../domain/workForm/figures.js';
import { cellText, readRow, unitsOf } from '../../domain/workForm/rows.js';
import { usePause } from '../../hooks/usePause.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import SetCell from './SetCell.js';
import { columnStyles, linesOf } from './setColumns.js';
import Tick from './Tick.js';

// Cells past the first line have no heading above them.
const SUFFIXES = { reps: 'reps', calories: 'cal', restSec: 'rest', rpe: 'RPE', heartRate: 'bpm' };

function suffixOf(field, { units, headed, unitsDiffer }) {
  if (headed && !(field === 'distanceM' && unitsDiffer)) return null;
  return field === 'paceSecPerKm' ? `/${units[field]}` : (SUFFIXES[field] ?? units[field]);
}

/** Its props are plain values, or kept from one key to the next, so that other rows do not redraw. */
export default function SetRow({
  row,
  index,
  name,
  sets,
  scales,
  repeated,
  columns,
  perLine,
  numbered,
  beside,
  unitsDiffer,
  lastTime,
  isLast,
  cellsRef,
  onText,
  onTick,
  onMenu,
}) {
  const [typingIn, setTypingIn] = useState(null);
  const { paused } = usePause(row.text);
  const fields = columns.split(' ');
  const units = unitsOf(row, { scales, repeated });
  const { set, inMinutes, ...reading } = readRow(row, { scales, repeated });
  const errors = { ...reading.errors, sets: readRange('sets', sets).error };
  const derived = completeEffort(set);
  const faults = fields.filter((field) => errors[field] && (paused || field !== typingIn));

  function drawCell(field, { place, headed }) {
    if (!field) return <View key={place} style={columnStyles.cell} />;
    const after = fields[fields.indexOf(field) + 1];
    const next = after ? `${index} ${after}` : !isLast && `${index + 1} ${fields[0]}`;
    const isTarget = row.target && !row.done && !row.own.includes(field);
    const blank = { reps: set.max && 'max', durationSec: !headed && 'time' }[field] || '–';
    return (
      <SetCell
        key={field}
        {...{ field, index, name, next, isTarget, cellsRef, onText }}
        hint={units[field]}
        unit={suffixOf(field, { units, headed, unitsDiffer })}
        inMinutes={field === 'durationSec' && inMinutes}
        value={field === 'sets' ? sets : cellText(row, field, units)}
        placeholder={showFigure(field, derived[field], units[field]) || blank}
        invalid={faults.includes(field)}
        onFocus={setTypingIn}
      />
    );
  }

  const lead = beside ? columnStyles.lastTime : columnStyles.number;
  const spoken = [name ?? 'set 1', set.warmUp && 'warm-up W', lastTime && `${lastTime} last time`];
  const number = (
    <Tap
      label={`Options for ${spoken.filter(Boolean).join(', ')}`}
      onPress={() => onMenu(index)}
      style={[lead, styles.lead]}
    >
      <AppText
        variant="small"
        weight="bold"
        tone={set.warmUp ? 'behind' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
        style={styles.number}
      >
        {set.warmUp ? 'W' : index + 1}
      </AppText>
      {beside && (
        <AppText variant="caption" tone="secondary" numberOfLines={2} grow>
          {lastTime || '–'}
        </AppText>
      )}
    </Tap>
  );
  const tick = onTick && (
    <Tick
      label={name ? `Done, ${name}` : 'Done'}
      done={row.done}
      onPress={() => onTick(index, !row.done)}
    />
  );

  return (
    <Column gap="xs">
      {linesOf(fields, perLine).map((line, at) => (
        <Row key={at} style={columnStyles.line}>
          {numbered && (at === 0 ? number : <View style={lead} />)}
          {line.map((field, place) => drawCell(field, { place, headed: at === 0 }))}
          {tick && (at === 0 ? tick : <View style={columnStyles.tick} />)}
        </Row>
      ))}
      {lastTime && !beside ? (
        <AppText variant="caption" tone="secondary" style={numbered && styles.beneath}>
          {`Last time ${lastTime}`}
        </AppText>
      ) : null}
      {faults.map((field) => (
        <FieldError key={field}>{`${FIGURES[field].label}: ${errors[field]}`}</FieldError>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: Spacing.xs + 2,
  },
  number: { width: Spacing.gutter },
  beneath: { marginLeft: Spacing.xxl },
});
