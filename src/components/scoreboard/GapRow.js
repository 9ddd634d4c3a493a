// Seconds lost or gained at one part of the race, as a bar and a figure.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../../constants/theme.js';
import { formatGap } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import Titled from '../kit/Titled.js';
import { toneOfGap } from './toneOfGap.js';

export default function GapRow({ icon, name, tag, sec, largestSec, faint, onPress }) {
  const tone = sec === 0 ? 'secondary' : toneOfGap(sec);
  const width = `${Math.min(100, (100 * Math.abs(sec)) / largestSec)}%`;
  // The bar gives way to a name in large text.
  const track = { width: useWindowDimensions().fontScale > 1.2 ? '12%' : '28%' };
  const Frame = onPress ? Tap : View;
  return (
    <Frame accessible onPress={onPress}>
      <Row style={styles.row}>
        <Icon name={icon} size={22} tone="accent" />
        <Titled title={name} detail={tag} variant="small" detailVariant="caption" />
        <View style={track}>
          <View
            style={[styles.bar, faint && styles.faint, { width, backgroundColor: Colors[tone] }]}
          />
        </View>
        <AppText variant="small" weight="bold" tone={tone} align="right" tabular style={styles.gap}>
          {formatGap(sec)}
        </AppText>
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Size.touch, paddingVertical: Spacing.xs },
  bar: { height: 8, minWidth: 8, borderRadius: Radius.pill },
  faint: { opacity: 0.45 },
  gap: { minWidth: 52 },
});
