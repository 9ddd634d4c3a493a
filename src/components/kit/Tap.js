// Anything pressable that is not a button or a card: it dims while pressed and is thumb-high.
import { Pressable, StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';

export default function Tap({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: Size.touch, minWidth: Size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
