// A time as a headline, with its gap and target beside it.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Type } from '../../constants/theme.js';
import { NOT_TESTED, timeOrDash } from '../../domain/scoreboard/wording.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

// Any narrower, and the largest type would push the gap onto a line of its own.
const MIN_HERO_WIDTH = 360;

export default function Standing({ time, targetSec, gap, tone }) {
  const { width, fontScale } = useWindowDimensions();
  if (!time) {
    return (
      <Row spread wrap align="baseline">
        <AppText variant="title" tone="secondary">
          {NOT_TESTED}
        </AppText>
        <AppText variant="small" tone="secondary" style={styles.loneTarget}>
          Target{' '}
          <AppText variant="display" tone="accent" tabular>
            {timeOrDash(targetSec)}
          </AppText>
        </AppText>
      </Row>
    );
  }
  return (
    <Row spread wrap gap="xs">
      <AppText variant={width / fontScale < MIN_HERO_WIDTH ? 'display' : 'hero'} tone="accent">
        {time}
      </AppText>
      <Column align="flex-end" style={styles.beside}>
        <AppText variant="heading" weight="bold" tone={tone ?? 'secondary'} tabular>
          {gap}
        </AppText>
        <AppText variant="small" tone="secondary" tabular maxFontSizeMultiplier={1.2}>
          Target {timeOrDash(targetSec)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  loneTarget: { lineHeight: Type.display.lineHeight },
  beside: { flexGrow: 1 },
});
