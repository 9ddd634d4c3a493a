// A labelled text input. Other props go to the TextInput.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import BareInput from './BareInput.js';
import Field from './Field.js';
import InputBox from './InputBox.js';

export default function TextField({
  label,
  hideLabel,
  error,
  hint,
  grow,
  icon,
  trailing,
  onChange,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, error, hint, grow, style }}>
      <InputBox icon={icon} focused={focused} invalid={Boolean(error)}>
        <BareInput
          label={label}
          invalid={Boolean(error)}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[input.multiline && styles.multiline, inputStyle]}
          {...input}
        />
        {trailing}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.md,
    textAlignVertical: 'top',
    // A phone's input grows with its text by itself; this makes a browser's do the same.
    fieldSizing: 'content',
  },
});
