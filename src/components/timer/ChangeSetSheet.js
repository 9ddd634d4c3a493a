// Changes a set's reps or load while the clock runs.
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { setsAt } from '../../domain/timer/progress.js';
import { stepName } from '../../domain/timer/wording.js';
import { readFigure, showFigure } from '../../domain/workForm/figures.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { useTimer } from '../../hooks/useTimer.js';
import { formatNumber, readNumber } from '../../utils/numbers.js';
import Cell from '../fields/Cell.js';
import FieldError from '../fields/FieldError.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';

const LOAD_STEP = { kg: 2.5, lb: 5 };

function Stepper({ label, step, error, ...cell }) {
  const nudge = (by) => () =>
    cell.onChange(formatNumber(Math.max(0, (readNumber(cell.value).value ?? 0) + by)));
  return (
    <>
      <Row gap="md">
        <AppText variant="heading" grow>
          {label}
        </AppText>
        <RoundButton icon="remove" label={`${label} down`} onPress={nudge(-step)} />
        <Cell label={label} invalid={Boolean(error)} style={styles.cell} {...cell} />
        <RoundButton icon="add" label={`${label} up`} onPress={nudge(step)} />
      </Row>
      {error && <FieldError>{error}</FieldError>}
    </>
  );
}

export default function ChangeSetSheet({ timing, index, onClose }) {
  const { library, units } = useItemFormat();
  const { send } = useTimer();
  const [set] = setsAt(index, timing);
  const [typed, setTyped] = useState({});
  const readings = mapValues(typed, (text, field) => readFigure(field, text, units.weightUnit));
  const fieldOf = (field) => ({
    value: typed[field] ?? showFigure(field, set[field], units.weightUnit),
    error: readings[field]?.error,
    onChange: (text) => setTyped({ ...typed, [field]: text }),
  });

  function apply() {
    send({ type: 'adjust', index, values: mapValues(readings, 'value') });
    onClose();
  }

  return (
    <Sheet
      visible
      title={stepName(timing.steps[index], library)}
      onClose={onClose}
      footer={
        <AppButton
          label="Change"
          disabled={Object.values(readings).some(({ error }) => error)}
          onPress={apply}
        />
      }
    >
      {Boolean(set.reps || set.max) && (
        <Stepper label="Reps" step={1} inputMode="numeric" {...fieldOf('reps')} />
      )}
      <Stepper
        label="Load"
        step={LOAD_STEP[units.weightUnit]}
        unit={units.weightUnit}
        {...fieldOf('loadKg')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cell: { width: 96 } });
