// The head of a group: its kind, what it is set up with, and in a log how it went.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { GROUP_KINDS } from '../../data/vocabulary.js';
import { describeGroup } from '../../domain/items/describe.js';
import { changeGroup } from '../../domain/workForm/arrange.js';
import { FIGURES } from '../../domain/workForm/figures.js';
import {
  GROUP_FIELDS,
  groupCellText,
  isInMinutes,
  readGroup,
  RESULT_FIELDS,
  settingsOf,
} from '../../domain/workForm/groupForm.js';
import { usePause } from '../../hooks/usePause.js';
import FieldError from '../fields/FieldError.js';
import Segments from '../fields/Segments.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import FigureCell from './FigureCell.js';

function labelOf(field, kind) {
  if (field === 'restSec') return 'Rest between rounds';
  return field === 'capSec' && kind === 'amrap' ? 'Length' : FIGURES[field].label;
}

function captionOf(field, kind) {
  if (field === 'restSec') return 'Rest between';
  return field === 'roundsDone' && kind === 'forTime' ? 'Or rounds done' : labelOf(field, kind);
}

export default function GroupHeader({ group: form, itemCount, logged, planned, edit }) {
  const { id, kind } = form;
  const { group, errors } = readGroup(form);
  const { paused } = usePause(form.text);
  // A group that was only just started has yet to be given its kind.
  const [open, setOpen] = useState(!('restSec' in form.stored));
  const change = (changes) => edit(changeGroup, { id, ...changes });

  const isUsual = (field) => !planned && (GROUP_FIELDS[kind].includes(field) || form.stored[field]);
  const settings = settingsOf(form).filter((field) => open || errors[field] || isUsual(field));
  const canBeCapped = kind === 'amrap' || group.capSec || form.stored.result?.rounds >= 0;
  const results = RESULT_FIELDS[kind].filter((field) => field === 'finishSec' || canBeCapped);

  const drawCells = (fields) =>
    fields.length > 0 && (
      <Row align="flex-end" style={styles.cells}>
        {fields.map((field) => (
          <Column key={field} grow gap="xs">
            <AppText aria-hidden variant="caption" tone="secondary" align="center">
              {captionOf(field, kind)}
            </AppText>
            <FigureCell
              field={field}
              label={labelOf(field, kind)}
              value={groupCellText(form, field)}
              {...(field === 'intervalSec' && { placeholder: '1:00' })}
              inMinutes={isInMinutes(field, groupCellText(form, field))}
              invalid={paused && Boolean(errors[field])}
              onChange={(text) => change({ text: { [field]: text } })}
              style={styles.cell}
            />
          </Column>
        ))}
      </Row>
    );

  return (
    <Column>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.title}>
        <AppText variant="overline" tone="accent" grow>
          {describeGroup(group)}
        </AppText>
        <Icon name={open ? 'chevron-up' : 'options-outline'} size={18} tone="secondary" />
      </Tap>
      {open && (
        <Segments
          wrap
          hideLabel
          label="Kind of group"
          choices={GROUP_KINDS}
          value={kind}
          onChange={(chosen) => change({ kind: chosen })}
          style={styles.spaced}
        />
      )}
      {drawCells(settings)}
      {open && kind === 'emom' && itemCount > 1 && (
        <Chip
          role="checkbox"
          label="One exercise each interval"
          selected={group.intervalsPerRound > 1}
          onPress={() =>
            change({ stored: { intervalsPerRound: group.intervalsPerRound > 1 ? 1 : itemCount } })
          }
          style={[styles.spaced, styles.chip]}
        />
      )}
      {logged && drawCells(results)}
      {paused &&
        Object.entries(errors).map(([field, error]) => (
          <FieldError key={field}>{`${labelOf(field, kind)}: ${error}`}</FieldError>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  cells: { gap: 6, marginBottom: Spacing.md },
  cell: { paddingHorizontal: 3 },
  spaced: { marginBottom: Spacing.sm },
  chip: { alignSelf: 'flex-start' },
});
