// The head of a group: how many rounds, and the rest between them.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { changeGroup } from '../../domain/workForm/arrange.js';
import { FIELD_LABELS, readGroup } from '../../domain/workForm/workForm.js';
import Cell from '../fields/Cell.js';
import FieldError from '../fields/FieldError.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

export default function RoundsHeader({ group, edit }) {
  const { errors } = readGroup(group);
  const cell = (field) => ({
    value: group[field],
    invalid: Boolean(errors[field]),
    onChange: (typed) => edit(changeGroup, { id: group.id, text: { [field]: typed } }),
    style: styles[field],
  });

  return (
    <Column gap="xs" style={styles.header}>
      <Row>
        <Cell label="Rounds" inputMode="numeric" {...cell('rounds')} />
        <AppText variant="overline" tone="accent">
          Rounds
        </AppText>
        <AppText variant="caption" tone="secondary" align="right" grow>
          Rest between
        </AppText>
        <TimeCell label="Rest between rounds" {...cell('restSec')} />
      </Row>
      {Object.entries(errors).map(([field, error]) => (
        <FieldError key={field}>{`${FIELD_LABELS[field]}: ${error}`}</FieldError>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: Spacing.md },
  rounds: { width: 58 },
  restSec: { width: 72 },
});
