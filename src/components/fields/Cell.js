// A black cell for one figure, with its unit beside it. It holds text; the form reads it.
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Colors, Fonts, Radius, Size, Spacing } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import BareInput from './BareInput.js';
import InputBox from './InputBox.js';

// On web, selectTextOnFocus selects a moment late, and a quick second key then replaces the first.
const IN_BROWSER = Platform.OS === 'web';

export default function Cell({
  unit,
  invalid,
  onChange,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} invalid={invalid} style={[styles.cell, style]}>
      <BareInput
        invalid={invalid}
        inputMode="decimal"
        // This gives iOS's number pad a Done button.
        enterKeyHint="done"
        placeholder="–"
        selectTextOnFocus={!IN_BROWSER}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={onChange}
        onFocus={(event) => {
          if (IN_BROWSER) event.target.select();
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.figure, inputStyle]}
        {...input}
      />
      {unit ? (
        <AppText aria-hidden variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
          {unit}
        </AppText>
      ) : null}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  cell: {
    gap: 0,
    minHeight: Size.touch,
    paddingHorizontal: Spacing.xs + 2,
    borderRadius: Radius.cell,
    backgroundColor: Colors.page,
  },
  figure: { textAlign: 'center', fontFamily: Fonts.semibold, fontVariant: ['tabular-nums'] },
});
