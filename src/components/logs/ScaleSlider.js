// A score from 1 up, which starts unset and can be cleared. `words` name each step.
import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp.js';
import { StyleSheet, View } from 'react-native';
import { Colors, Size, Spacing } from '../../constants/theme.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import { feelChoice } from '../kit/haptics.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import { sliderProps } from '../kit/sliderProps.js';

export default function ScaleSlider({ label, words, value, onChange }) {
  const max = words.length;
  const isSet = value !== null;

  function choose(next) {
    if (next === value) return;
    feelChoice();
    onChange(next);
  }
  const spokenSlider = sliderProps({
    label,
    max,
    value: value ?? 1,
    spoken: isSet ? `${value} of ${max}` : 'Not set',
    onStep: (by) => choose(clamp(value + by, 1, max)),
  });

  return (
    <Column>
      <Row>
        <AppText tone="secondary">{label}</AppText>
        <AppText variant="small" tone="secondary" align="right" grow>
          {isSet ? words[value - 1] : 'Not set'}
        </AppText>
        {isSet && (
          <AppText weight="bold" tabular>
            {`${value}/${max}`}
          </AppText>
        )}
      </Row>
      <Row gap="xs" style={styles.track}>
        {/* A phone's slider ignores aria props, and on iOS its label too, so a frame speaks for it. */}
        <View {...spokenSlider} style={styles.frame}>
          <View aria-hidden>
            <Slider
              tapToSeek
              minimumValue={1}
              maximumValue={max}
              step={1}
              value={value ?? 1}
              minimumTrackTintColor={Colors.accentFill}
              maximumTrackTintColor={Colors.edgeInput}
              thumbTintColor={isSet ? Colors.text : Colors.edgeInput}
              onValueChange={(next) => (isSet || next > 1) && choose(next)}
              onSlidingComplete={choose}
              style={styles.slider}
            />
          </View>
        </View>
        <RoundButton
          plain
          icon="close-circle-outline"
          label={`Clear ${label}`}
          disabled={!isSet}
          onPress={() => onChange(null)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { marginRight: -Spacing.md },
  frame: { flex: 1 },
  // This styles a wrapper. Only as a row does it stretch Android's slider to a thumb's height.
  slider: { flexDirection: 'row', height: Size.touch },
});
