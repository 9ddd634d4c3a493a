// Animation settings. The duration is zero when the athlete has asked for reduced motion.
import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { MOTION_MS } from '../constants/theme.js';

export const ReducedMotionContext = createContext(false);

/** The source of ReducedMotionContext. */
export function useReducedMotionSetting() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => changes.remove();
  }, []);
  return reduced;
}

export const useMotion = () => ({
  duration: use(ReducedMotionContext) ? 0 : MOTION_MS,
  useNativeDriver: Platform.OS !== 'web',
});
