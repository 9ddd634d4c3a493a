// A block's shape: a bar for each week, as tall as its minutes and coloured by its phase.
import { StyleSheet, View } from 'react-native';
import { Colors, PhaseTone, Spacing, tint } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { formatMinutes } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import WeekScrubber from './WeekScrubber.js';

const EMPTY_BAR = 4;
const CROWDED_WEEKS = 16;
// How much of the narrowest strip one letter of a label takes.
const LETTER_SHARE = 1 / 50;

function phaseSpans(weeks) {
  const spans = [];
  weeks.forEach(({ phase }, index) => {
    if (index > 0 && weeks[index - 1].phase === phase) spans.at(-1).length += 1;
    else spans.push({ label: PHASES[phase] ?? '', length: 1 });
  });
  const fits = ({ label, length }) => length / weeks.length >= label.length * LETTER_SHARE;
  return spans.map((span) => (fits(span) ? span : { ...span, label: span.label[0] }));
}

function numberSpans(weeks) {
  const every = weeks.length > CROWDED_WEEKS ? 4 : 1;
  return weeks.map((_, index) => ({ label: index % every ? '' : String(index + 1), length: 1 }));
}

function barColour({ minutes, phase, lit }) {
  const tone = PhaseTone[phase] ?? 'accent';
  if (lit) return Colors[tone];
  return minutes ? tint(tone, 0.35) : Colors.edgeStrong;
}

/** `weeks` are { minutes, phase, lit }. `onPressWeek` is given a week's number, from 1. */
export default function VolumeStrip({ weeks, height = 64, onPressWeek }) {
  const peak = Math.max(...weeks.map((week) => week.minutes));
  const spans = weeks.some((week) => week.phase) ? phaseSpans(weeks) : numberSpans(weeks);
  const crowded = weeks.length > CROWDED_WEEKS;

  const picture = (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.bars, { height }]}>
        {weeks.map((week, index) => (
          <View
            key={index}
            style={[
              crowded ? styles.thinBar : styles.bar,
              {
                height: Math.max(EMPTY_BAR, peak && (height * week.minutes) / peak),
                backgroundColor: barColour(week),
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {spans.map(({ label, length }, index) => (
          <View key={index} style={{ flex: length }}>
            {label ? (
              <AppText
                variant="caption"
                tone="secondary"
                align="center"
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {label}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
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
  labels: { flexDirection: 'row' },
  // A label may be a little wider than its bars.
  label: { marginHorizontal: -Spacing.md },
});
