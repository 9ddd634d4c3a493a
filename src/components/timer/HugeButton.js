// The button for a wet thumb.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Colors } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import { feelChoice } from '../kit/haptics.js';
import Tap from '../kit/Tap.js';

export default function HugeButton({ label, onPress }) {
  const { height } = useWindowDimensions();
  function press() {
    onPress();
    feelChoice();
  }
  return (
    <Tap label={label} onPress={press} style={[styles.button, { height: height / 7.5 }]}>
      <AppText variant="display" tone="onAccent" align="center">
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 28, backgroundColor: Colors.accentFill },
});
