// An entry's rows, under the names of their columns.
import uniq from 'lodash/uniq.js';
import { useWindowDimensions, View } from 'react-native';
import { Size, Spacing } from '../../constants/theme.js';
import { isRepeated, rowsOf, setsPerRound, settingOf } from '../../domain/workForm/entries.js';
import { FIGURES } from '../../domain/workForm/figures.js';
import { distanceReading } from '../../domain/workForm/scales.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import { columnStyles, fitCells } from './setColumns.js';
import SetRow from './SetRow.js';

const INSET = 2 * (Spacing.gutter + Spacing.md);
const LARGEST_CELL_TEXT = 1.3;
// One row for all sets reads as a coach writes it: 3 × 5 at 100 kg.
const AMOUNTS = ['sets', 'reps', 'distanceM', 'calories'];

const DISTANCE_CAPTIONS = { m: 'Metres', km: 'km', mi: 'Miles' };

function captionOf(field, { load, pace, distanceUnit }) {
  if (field === 'distanceM' && distanceUnit) return DISTANCE_CAPTIONS[distanceUnit];
  if (field === 'loadKg') return load;
  if (field === 'assistKg') return `Assist ${load}`;
  return field === 'paceSecPerKm'
    ? `${pace === '500 m' ? '' : 'Pace'}/${pace}`
    : FIGURES[field].label;
}

function Caption(props) {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}

function Heading({ columns, perLine, scales, distanceUnit, lead, beside, ticked }) {
  return (
    <Row aria-hidden style={columnStyles.line}>
      {lead && (
        <Caption style={beside ? columnStyles.lastTime : columnStyles.number}>
          {beside ? `${lead}\u2002${perLine > 2 ? 'Last' : 'Last time'}` : lead}
        </Caption>
      )}
      {columns.split(' ', perLine).map((field) => (
        <Caption key={field} align="center" style={columnStyles.cell}>
          {captionOf(field, { ...scales, distanceUnit })}
        </Caption>
      ))}
      {ticked && <View style={columnStyles.tick} />}
    </Row>
  );
}

function inOneRow(entry, fields) {
  const counted = !entry.group || entry.sets || entry.item.sets ? ['sets', ...fields] : fields;
  return [...new Set([...AMOUNTS.filter((field) => counted.includes(field)), ...fields])];
}

export default function SetTable({ entry, fields, lastTimes, cellsRef, onText, onTick, onMenu }) {
  const { width, fontScale } = useWindowDimensions();
  const { scales, bySet } = entry;
  const rows = rowsOf(entry);
  const shown = bySet ? fields : inOneRow(entry, fields);
  const columns = shown.join(' ');
  const ticked = Boolean(onTick);
  const fit = fitCells(shown.length, {
    width: (Math.min(width, Size.column) - INSET) / Math.min(fontScale, LARGEST_CELL_TEXT),
    numbered: bySet,
    ticked,
  });
  const { perLine } = fit;
  const beside = bySet && fit.beside && lastTimes.length > 0;
  const measured = rows.filter(({ text, stored }) => text.distanceM ?? stored.distanceM);
  const distanceUnits = uniq(measured.map((row) => distanceReading(row, settingOf(entry)).unit));
  const isRound = Boolean(entry.group) && setsPerRound(entry) === 1;

  return (
    <Column style={columnStyles.line}>
      <Heading
        columns={columns}
        perLine={perLine}
        scales={scales}
        distanceUnit={distanceUnits.length === 1 ? distanceUnits[0] : null}
        lead={bySet && (isRound ? 'Rd' : 'Set')}
        beside={beside}
        ticked={ticked}
      />
      {rows.map((row, index) => (
        <SetRow
          key={row.key}
          {...{ row, index, scales, columns, perLine, beside, cellsRef, onText, onTick, onMenu }}
          name={rows.length > 1 ? `${isRound ? 'round' : 'set'} ${index + 1}` : null}
          sets={bySet ? '' : entry.sets}
          repeated={isRepeated(entry)}
          numbered={bySet}
          unitsDiffer={distanceUnits.length > 1}
          lastTime={lastTimes[index]?.text}
          isLast={index === rows.length - 1}
        />
      ))}
    </Column>
  );
}
