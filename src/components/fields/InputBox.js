// The bordered box that text, date and choice inputs are drawn in.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../../constants/theme.js';
import Icon from '../kit/Icon.js';

export default function InputBox({ icon, focused, invalid, style, children }) {
  return (
    <View style={[styles.box, style, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} tone="accent" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: Size.control,
    paddingHorizontal: Spacing.md + 2,
    borderRadius: Radius.input,
    borderWidth: 1,
    borderColor: Colors.edgeInput,
    backgroundColor: Colors.surface,
  },
  focused: { borderColor: Colors.accent },
  invalid: { borderColor: Colors.error },
});
