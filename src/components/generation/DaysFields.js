// When the athlete can train, for how long, and with what.
import { WEEKDAYS } from '../../domain/generation/askForm.js';
import { DAY_NAMES } from '../../domain/generation/askWording.js';
import ChipsField from '../fields/ChipsField.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import Banner from '../kit/Banner.js';
import LimitsFields from './LimitsFields.js';

const SESSION_MINUTES = { 0: 'Auto', 30: '30', 45: '45', 60: '60', 75: '75', 90: '90' };
const LONG_MINUTES = { 0: 'No', 60: '1 h', 90: '1½ h', 120: '2 h' };
const LONG_DAYS = { 0: 'The weekend, if possible', ...DAY_NAMES };

export default function DaysFields({ form, errors, noteNamesDays, onChange }) {
  const numberOrNone = (name) => ({
    value: String(form[name] ?? 0),
    error: errors[name],
    onChange: (chosen) => onChange({ [name]: Number(chosen) || null }),
  });
  return (
    <>
      {noteNamesDays && (
        <Banner
          icon="calendar"
          title="Days are set here"
          detail="Your note shapes the sessions, but it cannot move them."
        />
      )}
      <ChipsField
        fill
        label="Days you can train"
        choices={WEEKDAYS}
        values={form.trainingDays}
        error={errors.trainingDays}
        onChange={(trainingDays) => onChange({ trainingDays })}
      />
      <SelectField label="Long day" choices={LONG_DAYS} {...numberOrNone('longDay')} />
      <Segments
        label="Session length, up to (min)"
        choices={SESSION_MINUTES}
        {...numberOrNone('sessionMinutes')}
      />
      <Segments
        label="One longer session a week"
        choices={LONG_MINUTES}
        {...numberOrNone('longMinutes')}
      />
      <LimitsFields equipment={form.equipment} avoid={form.avoid} onChange={onChange} />
    </>
  );
}
