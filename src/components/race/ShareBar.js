// A station as one bar: the athlete's part, then the partner's.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { raceAmountOf } from '../../data/race.js';
import AppText from '../kit/AppText.js';
import Row from '../kit/Row.js';

function Part({ percent, tone, align }) {
  if (percent === 0) return null;
  return (
    <View style={[styles.part, { flex: percent, backgroundColor: Colors[tone] }]}>
      <AppText
        variant="caption"
        weight="bold"
        tone="onAccent"
        align={align}
        maxFontSizeMultiplier={1.2}
      >
        {`${percent}%`}
      </AppText>
    </View>
  );
}

export default function ShareBar({ code, own }) {
  const percent = Math.round((100 * own) / raceAmountOf(code));
  return (
    <Row style={styles.bar}>
      <Part percent={percent} tone="accent" />
      <Part percent={100 - percent} tone="run" align="right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  part: {
    minWidth: 52,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
    borderRadius: Radius.cell - 2,
  },
});
