// A projection that has not moved yet: where it and the target lie in its likely range.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { formatDuration } from '../../utils/durations.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import ChartLabel from './ChartLabel.js';

const HEIGHT = 24;
const BAND = 14;
const MARGIN = 0.04;

export default function RangeBar({ projection: { sec, lowSec, highSec }, targetSec }) {
  const [fastest, slowest] = [Math.min(lowSec, targetSec), Math.max(highSec, targetSec)];
  const shareOf = (time) => MARGIN + ((1 - 2 * MARGIN) * (time - fastest)) / (slowest - fastest);
  const at = (time) => ({ left: `${100 * shareOf(time)}%` });
  return (
    <Column>
      <Row gap="none">
        <View style={{ flex: shareOf(targetSec) }} />
        <ChartLabel tone="ahead">Target {formatDuration(targetSec)}</ChartLabel>
        <View style={{ flex: 1 - shareOf(targetSec) }} />
      </Row>
      <View aria-hidden style={styles.bar}>
        <View style={styles.track} />
        <View style={[styles.band, at(lowSec), { right: `${100 * (1 - shareOf(highSec))}%` }]} />
        <View style={[styles.target, at(targetSec)]} />
        <View style={[styles.now, at(sec)]} />
      </View>
    </Column>
  );
}

const mark = { position: 'absolute', borderRadius: Radius.pill };
const styles = StyleSheet.create({
  bar: { height: HEIGHT, justifyContent: 'center' },
  track: { height: 2, backgroundColor: Colors.edgeStrong },
  band: { ...mark, height: BAND, backgroundColor: Colors.accentDeep },
  target: { ...mark, width: 3, height: HEIGHT, marginLeft: -1.5, backgroundColor: Colors.ahead },
  now: { ...mark, width: BAND, height: BAND, marginLeft: -BAND / 2, backgroundColor: Colors.text },
});
