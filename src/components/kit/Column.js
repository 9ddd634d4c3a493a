// Children one above another. `gap` is a key of Spacing.
import { StyleSheet, View } from 'react-native';
import { alignments, gaps } from './flexStyles.js';

export default function Column({ gap, align, grow, style, ...props }) {
  return <View style={[gaps[gap], alignments[align], grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
