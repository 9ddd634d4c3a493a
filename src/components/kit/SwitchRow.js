// A list row that is a switch. The whole row is the control, so the switch is only drawn.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import ListRow from './ListRow.js';

export default function SwitchRow({ on, onChange, ...row }) {
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      trailing={
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!on)}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: Radius.pill, backgroundColor: Colors.edgeInput },
  on: { alignItems: 'flex-end', backgroundColor: Colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: Radius.pill, backgroundColor: Colors.text },
});
