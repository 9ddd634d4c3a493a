// How the day felt. `change` is the draft's, whose form holds `debrief`.
import { readDebriefForm } from '../../domain/logs/debriefForm.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import ScaleSlider from './ScaleSlider.js';
import SleepRow from './SleepRow.js';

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

export default function DebriefCard({ log, debrief, change }) {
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
      <SleepRow log={log} error={errors.sleepHours} {...bind('sleepHours')} />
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
