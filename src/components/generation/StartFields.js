// The running and the lifts that week 1 starts from.
import { StyleSheet } from 'react-native';
import { errorsUnder } from '../../domain/generation/lifeForm.js';
import { useLibrary } from '../../hooks/useRecords.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

export default function StartFields({ form, errors, runningIsFromLogs, onChange }) {
  const library = useLibrary();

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

  function liftRow([id, lift]) {
    const { name } = library.get(id);
    const wrong = errorsUnder(errors, `lifts.${id}`);
    const change = (fields) => onChange({ lifts: { ...form.lifts, [id]: { ...lift, ...fields } } });
    return (
      <Row key={id} gap="md" align="flex-start">
        <TextField
          grow
          label={`${name} (${form.weightUnit})`}
          inputMode="decimal"
          placeholder="Not sure"
          value={lift.load}
          error={wrong.loadKg}
          onChange={(load) => change({ load })}
        />
        <TextField
          label="Reps"
          aria-label={`${name} reps`}
          inputMode="numeric"
          placeholder="5"
          value={lift.reps}
          error={wrong.reps}
          onChange={(reps) => change({ reps })}
          style={styles.reps}
        />
      </Row>
    );
  }

  return (
    <>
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
      <Column gap="sm">
        {Object.entries(form.lifts).map(liftRow)}
        <AppText variant="caption" tone="secondary">
          A set you can do now, with a rep or two to spare. Fill in only those you know.
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ reps: { width: 84 } });
