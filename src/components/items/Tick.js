// The square that says a set is done. `plain` draws it as a small disc, for a folded line.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Size } from '../../constants/theme.js';
import { feelChoice } from '../kit/haptics.js';
import Icon from '../kit/Icon.js';
import Tap from '../kit/Tap.js';

export default function Tick({ label, done, plain, onPress }) {
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={done}
      onPress={() => {
        feelChoice();
        onPress();
      }}
      style={[styles.tick, !plain && styles.square, !plain && done && styles.done]}
    >
      {plain ? (
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={done ? 'ahead' : 'muted'}
        />
      ) : (
        <Icon name="checkmark" size={22} tone={done ? 'onAccent' : 'secondary'} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tick: { width: Size.touch, alignItems: 'center' },
  square: {
    alignSelf: 'stretch',
    borderRadius: Radius.cell,
    borderWidth: 1,
    borderColor: Colors.edgeInput,
    backgroundColor: Colors.surface,
  },
  done: { backgroundColor: Colors.ahead, borderColor: Colors.ahead },
});
