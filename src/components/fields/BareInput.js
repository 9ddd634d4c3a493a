// A text input in the app's type and colours, with no box of its own.
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Colors, Fonts, Size, Type } from '../../constants/theme.js';

export default function BareInput({ label, invalid, style, ...props }) {
  return (
    <View style={styles.slot}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance="dark"
        placeholderTextColor={Colors.muted}
        selectionColor={Colors.accentFill}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, !props.multiline && styles.line, style]}
        {...props}
      />
    </View>
  );
}

// Unless an input is a self-contained block, a browser lays out the whole page for each key.
const inBrowser = (web) => Platform.select({ web, default: {} });

const styles = StyleSheet.create({
  slot: { flex: 1, ...inBrowser({ display: 'block' }) },
  line: inBrowser({ contain: 'strict', height: Size.touch }),
  input: {
    ...inBrowser({ display: 'block' }),
    width: '100%',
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
