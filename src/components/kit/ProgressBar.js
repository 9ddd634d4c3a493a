// How far along something is, from 0 to 1.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';

export default function ProgressBar({ share, label, tone = 'accentFill' }) {
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: Colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: Radius.pill, backgroundColor: Colors.edgeStrong },
});
