// One of the timer's clocks, 'main' or 'total'. It is all that redraws as the seconds pass.
import { useWindowDimensions } from 'react-native';
import { Size, Spacing, Type } from '../../constants/theme.js';
import { useStoreState } from '../../hooks/useStores.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';

const DIGIT_WIDTH = 0.6;

export default function Clock({ name, huge, ...text }) {
  const shown = useStoreState('timer', ({ clocks }) => formatDuration(clocks?.[name] ?? 0));
  const { width, height } = useWindowDimensions();
  const room = Math.min(width, Size.column) - 2 * Spacing.gutter;
  const fontSize = Math.min(Type.clock.fontSize, height / 8, room / (shown.length * DIGIT_WIDTH));
  const filling = {
    variant: 'clock',
    maxFontSizeMultiplier: 1,
    style: { fontSize, lineHeight: fontSize * 1.1 },
  };
  return (
    <AppText role="timer" tabular {...(huge && filling)} {...text}>
      {shown}
    </AppText>
  );
}
