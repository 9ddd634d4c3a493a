// Any number of choices as chips. `choices` maps each value to its label; `fill` keeps them in one row.
import intersection from 'lodash/intersection.js';
import xor from 'lodash/xor.js';
import { StyleSheet } from 'react-native';
import Field from './Field.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

/** With `most`, one choice too many takes the place of the oldest. */
export default function ChipsField({ choices, values, onChange, fill, most, ...field }) {
  function toggle(choice) {
    const chosen = xor(values, [choice]);
    onChange(most ? chosen.slice(-most) : intersection(Object.keys(choices), chosen));
  }
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap={fill ? 'xs' : 'sm'} wrap>
        {Object.entries(choices).map(([choice, label]) => (
          <Chip
            key={choice}
            role="checkbox"
            label={label}
            icon={!fill && values.includes(choice) ? 'checkmark' : undefined}
            selected={values.includes(choice)}
            onPress={() => toggle(choice)}
            style={fill && styles.filling}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1, maxWidth: 68, paddingHorizontal: 0 } });
