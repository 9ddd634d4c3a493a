// Children one above another. `gap` is a key of Spacing.
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';

export default function Column({ gap, align, grow, style, ...props }) {
  return (
    <View
      style={[{ gap: Spacing[gap], alignItems: align }, grow && styles.grow, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
