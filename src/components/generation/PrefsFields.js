// The folded questions about a whole block.
import { WEEKDAYS } from '../../domain/generation/askForm.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import ChipsField from './ChipsField.js';
import LimitsFields from './LimitsFields.js';

const SESSION_MINUTES = { 0: 'Auto', 30: '30', 45: '45', 60: '60', 75: '75', 90: '90' };

export default function PrefsFields({ form, errors, runningIsFromLogs, onChange }) {
  const distanceField = (name, label) => (
    <TextField
      grow
      label={`${label} (${form.distanceUnit})`}
      inputMode="decimal"
      placeholder="Not sure"
      value={form[name]}
      error={errors[name]}
      onChange={(typed) => onChange({ [name]: typed })}
    />
  );
  return (
    <>
      <ChipsField
        fill
        label="Days you can train"
        choices={WEEKDAYS}
        values={form.trainingDays}
        error={errors.trainingDays}
        onChange={(trainingDays) => onChange({ trainingDays })}
      />
      <Segments
        label="Session length, up to (min)"
        choices={SESSION_MINUTES}
        value={String(form.sessionMinutes ?? 0)}
        onChange={(minutes) => onChange({ sessionMinutes: Number(minutes) || null })}
      />
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          {distanceField('weeklyRun', 'Weekly running')}
          {distanceField('longestRun', 'Longest run')}
        </Row>
        <AppText variant="caption" tone="secondary">
          {runningIsFromLogs
            ? 'Filled in from your recent logs. Week 1 starts from here.'
            : 'Over the last month. Left blank, the block starts gently.'}
        </AppText>
      </Column>
      <LimitsFields equipment={form.equipment} avoid={form.avoid} onChange={onChange} />
    </>
  );
}
