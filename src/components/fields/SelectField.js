// One choice among many, in the platform's own picker. `choices` maps each value to its label.
import AppText from '../kit/AppText.js';
import ChoicePicker from './ChoicePicker';
import Field from './Field.js';
import Icon from '../kit/Icon.js';
import InputBox from './InputBox.js';

export default function SelectField({ choices, value, onChange, ...field }) {
  return (
    <Field {...field}>
      <ChoicePicker label={field.label} {...{ choices, value, onChange }}>
        <InputBox invalid={Boolean(field.error)}>
          <AppText grow>{choices[value]}</AppText>
          <Icon name="chevron-down" size={18} tone="secondary" />
        </InputBox>
      </ChoicePicker>
    </Field>
  );
}
