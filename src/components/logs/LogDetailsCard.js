// A logged session's title, length and type. The first two are all that a class needs.
import { StyleSheet } from 'react-native';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import { readMinutes } from '../../utils/durations.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';

const TYPES = { none: 'Not set', ...SESSION_TYPES };

export default function LogDetailsCard({ log, minutes, errors, change }) {
  const setLog = (fields) => change((form) => ({ log: { ...form.log, ...fields } }));

  function tidyMinutes() {
    const { value } = readMinutes(minutes);
    if (value) change({ minutes: String(value) });
  }

  return (
    <Card gap="md" label="Details">
      <Row align="flex-start">
        <TextField
          grow
          label="Title"
          placeholder="Gym class"
          value={log.title}
          error={errors?.title}
          onChange={(title) => setLog({ title })}
        />
        <TextField
          label="Minutes"
          placeholder="–"
          inputMode="numeric"
          value={minutes}
          error={errors?.minutes}
          onChange={(typed) => change({ minutes: typed })}
          onBlur={tidyMinutes}
          style={styles.minutes}
        />
      </Row>
      <SelectField
        label="Type"
        hint={log.type === 'compromisedRun' ? 'Its times count as race-day times.' : undefined}
        choices={TYPES}
        value={log.type ?? 'none'}
        onChange={(type) => setLog({ type: type === 'none' ? null : type })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ minutes: { width: 84 } });
