// The optional facts of a logged session.
import { SESSION_TYPES } from '../../data/vocabulary.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';

const TYPES = { none: 'Not set', ...SESSION_TYPES };

export default function LogDetailsCard({ editing: { draft, errors, setLog } }) {
  const { log, minutes } = draft.form;
  return (
    <Card gap="md">
      <AppText role="heading" variant="heading">
        Details
      </AppText>
      <TextField
        label="Title"
        placeholder="Optional"
        value={log.title}
        error={errors.title}
        onChange={(title) => setLog({ title })}
      />
      <SelectField
        label="Type"
        hint="Times from a compromised run count as race-day times."
        choices={TYPES}
        value={log.type ?? 'none'}
        onChange={(type) => setLog({ type: type === 'none' ? null : type })}
      />
      <TextField
        label="Minutes"
        placeholder="Optional"
        inputMode="numeric"
        value={minutes}
        error={errors.minutes}
        onChange={(typed) => draft.change({ minutes: typed })}
      />
    </Card>
  );
}
