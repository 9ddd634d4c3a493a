// The running and the lifts that week 1 starts from.
import lowerFirst from 'lodash/lowerFirst.js';
import { StyleSheet } from 'react-native';
import { errorsUnder } from '../../domain/generation/lifeForm.js';
import { useLibrary } from '../../hooks/useRecords.js';
import FieldError from '../fields/FieldError.js';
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
    const error = wrong.loadKg ?? (wrong.reps && `Reps: ${lowerFirst(wrong.reps)}`);
    return (
      <Column key={id} gap="xs">
        <Row wrap>
          <AppText variant="small" weight="semibold">
            {name}
          </AppText>
          <Row style={styles.figures}>
            <TextField
              hideLabel
              label={`${name} (${form.weightUnit})`}
              inputMode="decimal"
              placeholder={form.weightUnit}
              value={lift.load}
              onChange={(load) => change({ load })}
              style={styles.figure}
            />
            <AppText aria-hidden tone="secondary">
              ×
            </AppText>
            <TextField
              hideLabel
              label={`${name} reps`}
              inputMode="numeric"
              placeholder="5"
              value={lift.reps}
              onChange={(reps) => change({ reps })}
              style={styles.figure}
            />
          </Row>
        </Row>
        {error && <FieldError>{error}</FieldError>}
      </Column>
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
        <AppText variant="small" tone="secondary">
          A set you can do now ({form.weightUnit} × reps)
        </AppText>
        {Object.entries(form.lifts).map(liftRow)}
        <AppText variant="caption" tone="secondary">
          With a rep or two to spare. Fill in only those you know.
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ figures: { marginLeft: 'auto' }, figure: { width: 76 } });
