// The projected finish with its range, or the test that would give one.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, tint } from '../../constants/theme.js';
import { describeStandard, metricInSentence } from '../../domain/race/standards.js';
import { describeBasis, describeGap, describeRange } from '../../domain/scoreboard/wording.js';
import { useProfile } from '../../hooks/useRecords.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import ListRow from '../kit/ListRow.js';
import Row from '../kit/Row.js';

/** The likely range as a band, with a dot at the projection and a mark at the target. */
function RangeBar({ projection: { sec, lowSec, highSec }, targetSec }) {
  const [fastest, slowest] = [Math.min(lowSec, targetSec), Math.max(highSec, targetSec)];
  const percent = (time) => 5 + (90 * (time - fastest)) / (slowest - fastest);
  const band = { left: `${percent(lowSec)}%`, right: `${100 - percent(highSec)}%` };
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track} />
      <View style={[styles.track, styles.band, band]} />
      <View style={[styles.dot, { left: `${percent(sec)}%` }]} />
      <View style={[styles.target, { left: `${percent(targetSec)}%` }]} />
    </View>
  );
}

function Estimate({ projection, targetSec }) {
  const { sec, highSec } = projection;
  // Green is kept for a goal that the whole range beats.
  const toneAhead = highSec <= targetSec ? 'ahead' : 'secondary';
  return (
    <>
      <Row spread wrap align="baseline">
        <AppText variant="hero" tone="accent">
          {formatDuration(sec)}
        </AppText>
        <AppText variant="heading" tone={sec > targetSec ? 'behind' : toneAhead}>
          {describeGap(sec - targetSec)}
        </AppText>
      </Row>
      <Column gap="xs">
        <RangeBar projection={projection} targetSec={targetSec} />
        <Row spread wrap gap="xs" style={targetSec < sec && styles.goalFirst}>
          <AppText variant="small" tabular>
            Likely {describeRange(projection)}
          </AppText>
          <AppText variant="small" tone="ahead" tabular>
            Goal {formatDuration(targetSec)}
          </AppText>
        </Row>
      </Column>
      <AppText variant="caption" tone="secondary">
        {describeBasis(projection, { distanceUnit: 'km' })}
      </AppText>
    </>
  );
}

export default function ProjectionCard({ scoreboard: { rows, projection, nextTest }, onOpen }) {
  const profile = useProfile();
  return (
    <Card gap="sm" label="Projected finish">
      <Row spread wrap>
        <AppText role="heading" variant="heading">
          Projected finish
        </AppText>
        <Badge label="Estimate" />
      </Row>
      {projection ? (
        <Estimate projection={projection} targetSec={rows.raceTotal.targetSec} />
      ) : (
        <AppText variant="small" tone="secondary">
          Too little is timed to give an honest number yet.
        </AppText>
      )}
      {nextTest && (
        <ListRow
          divided
          icon="stopwatch"
          title={`Time your ${metricInSentence(nextTest)} next`}
          detail={describeStandard(nextTest, profile)}
          onPress={() => onOpen(nextTest)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each label sits on the same side as its mark.
  goalFirst: { flexDirection: 'row-reverse' },
  scale: { height: 22, justifyContent: 'center' },
  track: { height: 8, borderRadius: Radius.pill, backgroundColor: Colors.edgeStrong },
  band: { position: 'absolute', backgroundColor: tint('accentFill', 0.7) },
  dot: {
    position: 'absolute',
    width: 16,
    height: 16,
    marginLeft: -8,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: Colors.card,
    backgroundColor: Colors.text,
  },
  target: {
    position: 'absolute',
    width: 4,
    height: 22,
    marginLeft: -2,
    borderRadius: Radius.pill,
    backgroundColor: Colors.ahead,
  },
});
