// Three pulsing dots.
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { useMotion } from '../../hooks/useMotion.js';
import Row from './Row.js';

const PEAKS = [0.25, 0.5, 0.75];

export default function WaitingDots({ label = 'Working', style }) {
  const { duration, useNativeDriver } = useMotion();
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!duration) return undefined;
    const step = { toValue: 1, duration: duration * 6, easing: Easing.linear, useNativeDriver };
    const pulse = Animated.loop(Animated.timing(beat, { ...step, isInteraction: false }));
    pulse.start();
    return pulse.stop;
  }, [beat, duration, useNativeDriver]);

  const opacityAt = (peak) =>
    beat.interpolate({
      inputRange: [peak - 0.25, peak, peak + 0.25],
      outputRange: [0.4, 1, 0.4],
      extrapolate: 'clamp',
    });
  return (
    <Row accessible role="progressbar" aria-label={label} style={[styles.dots, style]}>
      {PEAKS.map((peak) => (
        <Animated.View key={peak} style={[styles.dot, { opacity: opacityAt(peak) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: { gap: 6, minHeight: 22 },
  dot: { width: 8, height: 8, borderRadius: Radius.pill, backgroundColor: Colors.accent },
});
