// Fades and lifts its children in as they mount, unless the athlete asked for reduced motion.
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useMotion } from '../../hooks/useMotion.js';

export default function Appear({ rise = 12, style, ...props }) {
  const { duration, useNativeDriver } = useMotion();
  const [progress] = useState(() => new Animated.Value(duration ? 0 : 1));

  useEffect(() => {
    if (!duration) return progress.setValue(1);
    const easing = Easing.out(Easing.cubic);
    const entrance = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver });
    entrance.start();
    return entrance.stop;
  }, [progress, duration, useNativeDriver]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
}
