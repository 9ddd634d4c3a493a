// The pill button. While a promise from `onPress` is open it spins and ignores further taps.
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { Colors, Fonts, Radius, Size, Spacing, tint, Type } from '../../constants/theme.js';
import { useSteadyHandler } from '../../hooks/useSteadyHandler.js';
import { useRaiseTapShield } from '../../hooks/useTapShield.js';
import Icon from './Icon.js';

// A save on the device is over sooner, and a spinner would only flash and hold it up.
const SPIN_AFTER_MS = 200;

const KINDS = {
  primary: { mode: 'contained', buttonColor: Colors.accentFill, textColor: Colors.onAccent },
  secondary: { mode: 'outlined', buttonColor: Colors.surface, textColor: Colors.text },
  danger: { mode: 'contained', buttonColor: Colors.error, textColor: Colors.onAccent },
  text: { mode: 'text', textColor: Colors.accent },
};

export default function AppButton({
  label,
  spokenLabel,
  kind = 'primary',
  icon,
  busy,
  disabled,
  grow,
  onPress,
  style,
}) {
  const pressed = useRef(false);
  const [waiting, setWaiting] = useState(false);
  const raiseShield = useRaiseTapShield();

  const press = useSteadyHandler(async () => {
    raiseShield();
    const outcome = busy || pressed.current ? null : onPress();
    if (!outcome?.then) return;
    pressed.current = true;
    const spin = setTimeout(() => setWaiting(true), SPIN_AFTER_MS);
    await outcome.finally(() => {
      clearTimeout(spin);
      pressed.current = false;
      setWaiting(false);
      raiseShield();
    });
  });

  const spinning = busy || waiting;
  const drawIcon = ({ color }) =>
    spinning ? (
      <ActivityIndicator aria-hidden size={20} color={color} />
    ) : (
      <Icon name={icon} color={color} />
    );

  return (
    <Button
      {...KINDS[kind]}
      compact
      // Paper's own would darken the fill, and take a black label under AA contrast.
      rippleColor={tint('text', 0.16)}
      accessibilityLabel={spokenLabel ?? label}
      icon={spinning || icon ? drawIcon : undefined}
      disabled={disabled}
      onPress={press}
      maxFontSizeMultiplier={1.2}
      style={[styles.pill, grow && styles.grow, style]}
      contentStyle={[styles.content, !grow && styles.padded]}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: Radius.pill },
  // On iOS, Paper would hand a `flexBasis` to an inner layer, where it sets the height.
  grow: { flex: 1 },
  content: { minHeight: Size.control },
  padded: { paddingHorizontal: Spacing.sm },
  label: { ...Type.heading, fontFamily: Fonts.bold, letterSpacing: 0 },
});
