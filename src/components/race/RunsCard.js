// The eight runs as bars, and how their fade compares with the usual.
import compact from 'lodash/compact.js';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { describeFade } from '../../domain/raceDay/reviewWording.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import { listOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

const HEIGHT = { fastest: 28, range: 52 };
// Even runs should look even, so the scale is never finer than this.
const LEAST_SPAN_SEC = 60;

export default function RunsCard({ runsSec, fade }) {
  const fastestSec = Math.min(...compact(runsSec));
  const spanSec = Math.max(LEAST_SPAN_SEC, Math.max(...runsSec) - fastestSec);
  const faded = fade?.faded ?? [];
  const barOf = (sec, run) => ({
    height: sec ? HEIGHT.fastest + (HEIGHT.range * (sec - fastestSec)) / spanSec : 0,
    backgroundColor: faded.includes(run) ? Colors.behind : Colors.run,
  });
  const spoken = runsSec.map((sec, run) => `Run ${run + 1} ${timeOrDash(sec)}`).join(', ');

  return (
    <Card gap="sm" label="Runs">
      <Row>
        <Titled role="heading" {...describeFade(fade)} detailVariant="caption" />
      </Row>
      <Row accessible role="img" aria-label={spoken} gap="xs" align="flex-end">
        {runsSec.map((sec, run) => (
          <Column key={run} grow gap="xs" align="center">
            <AppText variant="caption" allowFontScaling={false} style={styles.time}>
              {timeOrDash(sec)}
            </AppText>
            <View style={[styles.bar, barOf(sec, run)]} />
            <AppText variant="caption" tone="secondary">
              {run + 1}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" tone="secondary">
        {faded.length > 0 &&
          `You lost time on ${faded.length > 1 ? 'runs' : 'run'} ${listOf(faded.map((run) => run + 1))}. `}
        Runs 1 and 8 vary in length by venue.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', borderRadius: Radius.cell - 2 },
  time: { width: 44, textAlign: 'center', letterSpacing: -0.3 },
});
