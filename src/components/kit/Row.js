// Children side by side. `gap` is a key of Spacing.
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';

export default function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: Spacing[gap] ?? 0, alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
