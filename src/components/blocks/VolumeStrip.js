// A block's shape: a bar for each week, as tall as its minutes and coloured by its phase.
import { StyleSheet, View } from 'react-native';
import { Colors, PhaseTone, Spacing, tint } from '../../constants/theme.js';
import { formatMinutes } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import StripLabels from './StripLabels.js';
import WeekScrubber from './WeekScrubber.js';

const EMPTY_BAR = 4;
const CROWDED_WEEKS = 16;

function barColour({ minutes, phase, lit }) {
  const tone = PhaseTone[phase] ?? 'accent';
  if (lit) return Colors[tone];
  return minutes ? tint(tone, 0.35) : Colors.edgeStrong;
}

function Bar({ thin, ...look }) {
  return <View style={[thin ? styles.thinBar : styles.bar, look]} />;
}

/** `weeks` are { minutes, phase, lit }. `onPressWeek` is given a week's number, from 1. */
export default function VolumeStrip({ weeks, height = 64, onPressWeek }) {
  const peak = Math.max(...weeks.map((week) => week.minutes));
  const crowded = weeks.length > CROWDED_WEEKS;

  const picture = (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.bars, { height }]}>
        {weeks.map((week, index) => (
          <Bar
            key={index}
            thin={crowded}
            height={Math.max(EMPTY_BAR, peak && (height * week.minutes) / peak)}
            backgroundColor={barColour(week)}
          />
        ))}
      </View>
      <StripLabels phases={weeks.map((week) => week.phase)} crowded={crowded} />
    </View>
  );

  if (onPressWeek) {
    return (
      <WeekScrubber weeks={weeks} onPick={onPressWeek}>
        {picture}
      </WeekScrubber>
    );
  }
  const spoken = `Volume over ${countOf(weeks.length, 'week')}, peaking at ${formatMinutes(peak)}`;
  return (
    <View accessible role="img" aria-label={spoken}>
      {picture}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: Spacing.xs, pointerEvents: 'none' },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 2, borderRadius: 6 },
  thinBar: { flex: 1, marginHorizontal: 1, borderRadius: 3 },
});
