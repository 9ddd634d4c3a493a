// A row of a table of times: a part of the race, its figures, and any lines beneath.
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import MetricIcon from '../scoreboard/MetricIcon.js';

const ICON = 22;

function Cells({ columns, cells, ...text }) {
  return (
    <Row gap="xs" style={styles.cells}>
      {cells.map(({ value, ...look }, index) => (
        <AppText
          key={index}
          tabular
          align="right"
          maxFontSizeMultiplier={1.2}
          style={{ minWidth: columns[index].width }}
          {...text}
          {...look}
        >
          {value}
        </AppText>
      ))}
    </Row>
  );
}

/** `columns` are { title, width }. Each row speaks their titles itself. */
export function TimesHeading({ columns }) {
  const cells = columns.map(({ title }) => ({ value: title }));
  return (
    <Row aria-hidden style={styles.heading}>
      <Cells columns={columns} cells={cells} variant="caption" tone="secondary" />
    </Row>
  );
}

/** `cells` are a `value` for each column, with any props of its text. */
export default function TimesRow({ metric, name, columns, cells, notes = [] }) {
  const figures = cells.map(({ value }, index) => `${columns[index].title} ${value}`);
  return (
    <Column
      accessible
      role="group"
      aria-label={[name, ...figures, ...notes].join(', ')}
      style={styles.row}
    >
      <Row wrap gap="none">
        <Row style={styles.name}>
          <MetricIcon metric={metric} size={ICON} />
          <AppText grow variant="small">
            {name}
          </AppText>
        </Row>
        <Cells columns={columns} cells={cells} variant="small" />
      </Row>
      {notes.map((note) => (
        <AppText key={note} variant="caption" tone="secondary" style={styles.note}>
          {note}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: Spacing.sm },
  row: { paddingVertical: Spacing.sm - 1, borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
  name: { flexGrow: 1, flexBasis: 89 },
  cells: { marginLeft: 'auto' },
  note: { marginLeft: ICON + Spacing.sm },
});
