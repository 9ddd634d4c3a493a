// The cell for one figure, with the keypad that it needs.
import { FIGURES } from '../../domain/workForm/figures.js';
import Cell from '../fields/Cell.js';
import TimeCell from '../fields/TimeCell.js';

export default function FigureCell({ field, inMinutes, ...cell }) {
  const { kind, label } = FIGURES[field];
  if (kind === 'time') return <TimeCell label={label} inMinutes={inMinutes} {...cell} />;
  return <Cell label={label} inputMode={kind === 'count' ? 'numeric' : 'decimal'} {...cell} />;
}
