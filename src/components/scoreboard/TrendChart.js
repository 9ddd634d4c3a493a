// The plot of a trend: its line, a time scale, the target, and a tap that picks the nearest point.
import minBy from 'lodash/minBy.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Line, Svg } from 'react-native-svg';
import { Colors, Radius, Spacing, tint } from '../../constants/theme.js';
import { formatDuration } from '../../utils/durations.js';
import Column from '../kit/Column.js';
import Later from '../kit/Later.js';
import Row from '../kit/Row.js';
import ChartLabel, { LABEL_HEIGHT } from './ChartLabel.js';

const HEIGHT = 140;
// The chart leaves this much above its highest value; the same at the sides keeps end dots whole.
const INSET = 10;
const RING = 18;
const MAX_DOTS = 24;

function Plot({ trend: { points, ticks }, targetSec, selected, width, onSelect }) {
  const [lowSec, highSec] = [ticks[0], ticks.at(-1)];
  const xOf = (point) => INSET + point.share * (width - 2 * INSET);
  const yOf = (sec) => INSET + (HEIGHT * (highSec - sec)) / (highSec - lowSec);
  const rule = (sec) => ({ x1: 0, x2: width, y1: yOf(sec), y2: yOf(sec) });
  const data = points.map((point, index) => ({
    value: point.plotSec - lowSec,
    spacing: xOf(points[index + 1] ?? point) - xOf(point),
    labelComponent: () => null,
  }));
  const targetIsAbove = targetSec > points.at(-1).plotSec;

  return (
    <>
      <Svg width={width} height={HEIGHT + 2 * INSET} style={styles.layer}>
        {ticks.map((sec) => (
          <Line key={sec} {...rule(sec)} stroke={Colors.edgeStrong} />
        ))}
        {targetSec && <Line {...rule(targetSec)} stroke={Colors.ahead} strokeDasharray="4 4" />}
      </Svg>
      <LineChart
        areaChart={points.length > 1}
        hideAxesAndRules
        disableScroll
        data={data}
        width={width}
        height={HEIGHT}
        maxValue={highSec - lowSec}
        noOfSections={ticks.length - 1}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={INSET}
        xAxisThickness={0}
        initialSpacing={xOf(points[0])}
        // The area closes where even spacing would end, so that must be the last point.
        spacing={(width - 2 * INSET) / Math.max(1, points.length - 1)}
        endSpacing={INSET}
        thickness={points.length > MAX_DOTS ? 2 : 3}
        color={Colors.accent}
        startFillColor={Colors.accentFill}
        endFillColor={Colors.accentFill}
        startOpacity={0.28}
        endOpacity={0.04}
        hideDataPoints={points.length > MAX_DOTS}
        dataPointsColor={Colors.accent}
        dataPointsRadius={4.5}
      />
      {targetSec && (
        <ChartLabel
          tone="ahead"
          style={[styles.target, { top: yOf(targetSec) + (targetIsAbove ? -LABEL_HEIGHT - 1 : 1) }]}
        >
          Target {formatDuration(targetSec)}
        </ChartLabel>
      )}
      <View style={[styles.ring, { left: xOf(selected), top: yOf(selected.plotSec) }]} />
      <View
        style={styles.layer}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onSelect(minBy(points, (point) => Math.abs(xOf(point) - nativeEvent.locationX)))
        }
      />
    </>
  );
}

/** `label` is the chart in words, and `format` words the scale's values. */
export default function TrendChart({ label, format = formatDuration, ...plot }) {
  const [width, setWidth] = useState(0);
  const { ticks, dateLabels } = plot.trend;
  return (
    <Row accessible role="img" aria-label={label} align="flex-start">
      <View style={styles.scale}>
        {ticks.map((sec) => (
          <ChartLabel key={sec}>{format(sec)}</ChartLabel>
        ))}
      </View>
      <Column grow gap="xs">
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Later>
              <Plot width={width} {...plot} />
            </Later>
          )}
        </View>
        <Row spread style={dateLabels.length === 1 && styles.centred}>
          {dateLabels.map((text) => (
            <ChartLabel key={text}>{text}</ChartLabel>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: HEIGHT + LABEL_HEIGHT,
    marginTop: INSET - LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: HEIGHT + 2 * INSET },
  layer: { position: 'absolute', inset: 0 },
  target: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: Spacing.xs,
    borderRadius: Spacing.xs,
    backgroundColor: tint('card', 0.8),
  },
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: Colors.text,
  },
  centred: { justifyContent: 'center' },
});
