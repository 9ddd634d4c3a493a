// The race as a strip: eight runs and eight stations, each as wide as its time.
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { STATION_CODES } from '../../data/race.js';
import { SPLIT_METRICS, typicalSplits } from '../../domain/race/curves.js';

const MIDFIELD = typicalSplits('openMen', 5400);

/** `splits` are seconds by metric, and `lit` lists the metrics drawn in colour. */
export default function RaceStrip({ splits, lit = SPLIT_METRICS }) {
  const look = (metric) => [
    { flex: splits?.[metric] ?? MIDFIELD[metric] },
    !lit.includes(metric) && styles.unlit,
  ];
  return (
    <View aria-hidden style={styles.strip}>
      {STATION_CODES.map((code) => (
        <Fragment key={code}>
          <View style={[styles.run, look('run1k')]} />
          <View style={[styles.station, look(code)]} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2 },
  run: { height: 6, borderRadius: Radius.pill, backgroundColor: Colors.accentDeep },
  station: { height: 16, borderRadius: 5, backgroundColor: Colors.accent },
  unlit: { backgroundColor: Colors.edgeInput, opacity: 0.5 },
});
