// All text. `variant` is a key of Type, `tone` of Colors and `weight` of Fonts.
import { StyleSheet, Text } from 'react-native';
import { Fonts, Type } from '../../constants/theme.js';
import { tones } from './tones.js';

const LARGE = new Set(['hero', 'display', 'figure']);
const FIGURES = new Set(['hero', 'figure']);

export default function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular,
  grow,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={LARGE.has(variant) ? 1.2 : 1.6}
      style={[
        styles[variant],
        tones[tone],
        weight && styles[weight],
        align && styles[align],
        (tabular ?? FIGURES.has(variant)) && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...Type,
  regular: { fontFamily: Fonts.regular },
  semibold: { fontFamily: Fonts.semibold },
  bold: { fontFamily: Fonts.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
