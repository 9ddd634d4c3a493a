// A text input in the app's type and colours, with no box of its own.
import { StyleSheet, TextInput } from 'react-native';
import { Colors, Fonts, Size, Type } from '../../constants/theme.js';

export default function BareInput({ label, invalid, style, ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      keyboardAppearance="dark"
      placeholderTextColor={Colors.muted}
      selectionColor={Colors.accentFill}
      maxFontSizeMultiplier={1.3}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Size.touch,
    padding: 0,
    color: Colors.text,
    fontFamily: Fonts.regular,
    fontSize: Type.body.fontSize,
    // The box around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
