// Children side by side. `gap` is a key of Spacing.
import { StyleSheet, View } from 'react-native';
import { alignments, gaps } from './flexStyles.js';

export default function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        alignments[align],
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
