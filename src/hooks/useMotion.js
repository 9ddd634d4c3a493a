// Animation settings. Paper's scale is zero under reduced motion, and so is the duration.
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MOTION_MS } from '../constants/theme.js';

export const useMotion = () => ({
  duration: useTheme().animation.scale * MOTION_MS,
  useNativeDriver: Platform.OS !== 'web',
});
