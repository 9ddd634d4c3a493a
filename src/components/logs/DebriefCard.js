// How the day felt. `change` is the draft's, whose form holds `debrief`.
import { StyleSheet } from 'react-native';
import { readDebriefForm } from '../../domain/logs/debriefForm.js';
import Cell from '../fields/Cell.js';
import FieldError from '../fields/FieldError.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import ScaleSlider from './ScaleSlider.js';

const EFFORTS = [
  'Barely moving',
  'Very easy',
  'Easy',
  'Comfortable',
  'Steady',
  'Working',
  'Hard',
  'Very hard',
  'Near my limit',
  'All out',
];
const ENERGIES = ['Drained', 'Low', 'Normal', 'Good', 'Flying'];

export default function DebriefCard({ debrief, change }) {
  const { errors = {} } = readDebriefForm(debrief);
  const bind = (field) => ({
    value: debrief[field],
    onChange: (value) => change((form) => ({ debrief: { ...form.debrief, [field]: value } })),
  });

  return (
    <Card gap="sm">
      <AppText role="heading" variant="heading">
        Debrief
      </AppText>
      <ScaleSlider label="RPE" words={EFFORTS} {...bind('rpe')} />
      <ScaleSlider label="Energy" words={ENERGIES} {...bind('energy')} />
      <Row spread>
        <AppText tone="secondary">Sleep</AppText>
        <Cell
          label="Sleep hours"
          unit="h"
          invalid={Boolean(errors.sleepHours)}
          style={styles.sleep}
          {...bind('sleepHours')}
        />
      </Row>
      {errors.sleepHours && <FieldError>{errors.sleepHours}</FieldError>}
      <TextField
        hideLabel
        multiline
        label="Debrief note"
        placeholder="What went well, and what gave out first?"
        error={errors.note}
        {...bind('note')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ sleep: { width: 96 } });
