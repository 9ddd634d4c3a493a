// The projection over time: its line inside its likely range, and the target.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { Colors, Spacing, tint } from '../../constants/theme.js';
import { formatFinish } from '../../domain/scoreboard/wording.js';
import { formatDay } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import ChartLabel, { LABEL_HEIGHT } from './ChartLabel.js';

const HEIGHT = 120;
const DOT = 5;

function Plot({ points, targetSec, width }) {
  const fastest = Math.min(targetSec, ...points.map(({ lowSec }) => lowSec));
  const slowest = Math.max(targetSec, ...points.map(({ highSec }) => highSec));
  const yOf = (sec) => DOT + ((HEIGHT - 2 * DOT) * (slowest - sec)) / (slowest - fastest);
  const drawn = [{ ...points[0], share: 0 }, ...points];
  const trace = (field) =>
    drawn.map((point) => `${point.share * (width - DOT)},${yOf(point[field])}`);
  const targetY = yOf(targetSec);
  // The label goes on the side away from the line, where it has the room.
  const labelIsBelow =
    points[0].sec > targetSec ? targetY < HEIGHT - LABEL_HEIGHT : targetY < LABEL_HEIGHT;
  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={[...trace('highSec'), ...trace('lowSec').reverse()].join(' ')}
          fill={tint('accentFill', 0.2)}
        />
        <Line
          x1={0}
          x2={width}
          y1={targetY}
          y2={targetY}
          stroke={Colors.ahead}
          strokeDasharray="4 4"
        />
        <Polyline
          points={trace('sec').join(' ')}
          fill="none"
          stroke={Colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={width - DOT} cy={yOf(points.at(-1).sec)} r={DOT} fill={Colors.text} />
      </Svg>
      <ChartLabel
        tone="ahead"
        style={[styles.target, { top: targetY + (labelIsBelow ? 2 : -LABEL_HEIGHT - 2) }]}
      >
        Target {formatDuration(targetSec)}
      </ChartLabel>
    </>
  );
}

export default function ProjectionChart({ points, targetSec }) {
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  const start = `${formatFinish(first)} on ${formatDay(first.date, 'd MMMM')}`;
  const label = `Projection chart: from ${start} to ${formatFinish(last)} today. The target is ${formatDuration(targetSec)}.`;
  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot {...{ points, targetSec, width }} />}
      </View>
      <Row spread>
        <ChartLabel>{first !== last && formatDay(first.date, 'd MMM')}</ChartLabel>
        <ChartLabel>Today</ChartLabel>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  target: {
    position: 'absolute',
    paddingRight: Spacing.xs,
    borderRadius: Spacing.xs,
    backgroundColor: tint('card', 0.8),
  },
});
