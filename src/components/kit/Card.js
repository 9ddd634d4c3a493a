// The charcoal card. `selected` gives it the accent edge; `tone` washes it in that colour.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Colors, Radius, Spacing, tint } from '../../constants/theme.js';
import { gaps } from './flexStyles.js';

export default function Card({ gap, selected, tone, label, onPress, style, children, ...props }) {
  const look = [
    styles.card,
    gaps[gap],
    tone && { backgroundColor: tint(tone, 0.08), borderColor: tint(tone, 0.4) },
    selected && styles.selected,
    style,
  ];
  if (!onPress) {
    return (
      <View role={label && 'group'} aria-label={label} style={look} {...props}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={look}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: Colors.card,
    borderColor: Colors.edge,
    borderWidth: 1,
    borderRadius: Radius.card,
    padding: Spacing.lg,
  },
  selected: { borderColor: Colors.accentFill, borderWidth: 2, padding: Spacing.lg - 1 },
});
