// The picture of a switch, for a row that is itself the control.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';

export default function SwitchMark({ on }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: Radius.pill, backgroundColor: Colors.edgeInput },
  on: { alignItems: 'flex-end', backgroundColor: Colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: Radius.pill, backgroundColor: Colors.text },
});
