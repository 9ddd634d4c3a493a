// Android and web: the system's picker lies unseen over whatever draws the current choice.
import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import Later from '../kit/Later.js';

export default function ChoicePicker({ label, choices, value, onChange, children }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Later>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(choice) => onChange(choice)}
          style={styles.overlay}
        >
          {Object.entries(choices).map(([choice, text]) => (
            <Picker.Item key={choice} value={choice} label={text} />
          ))}
        </Picker>
      </Later>
    </View>
  );
}

// Android's screen reader skips a view that is wholly transparent.
const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.select({ android: 0.011, web: 0 }),
  },
});
