// Running or hours for each of the last weeks: what was done, inside what was planned.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { pacesOfProjection } from '../../domain/plan/impliedPaces.js';
import { weeklyVolume } from '../../domain/plan/weeklyVolume.js';
import { useLibrary, useUnits } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { useTraining } from '../../hooks/useTraining.js';
import { formatDay } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { formatNumber } from '../../utils/numbers.js';
import { formatDistance, fromMetres } from '../../utils/units.js';
import Segments from '../fields/Segments.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import ChartLabel from './ChartLabel.js';

const HEIGHT = 88;
const CHOICES = { runM: 'Running', minutes: 'Hours' };
const MEASURES = {
  runM: {
    tone: 'run',
    inFull: (metres, unit) => formatDistance(metres, unit, 1),
    inShort: (metres, unit) => formatNumber(fromMetres(metres, unit), 0),
  },
  minutes: {
    tone: 'accent',
    inFull: formatMinutes,
    inShort: (minutes) => formatNumber(minutes / 60, 1),
  },
};

export default function WeeklyVolumeCard() {
  const [field, setField] = useState('runM');
  const { distanceUnit } = useUnits();
  const library = useLibrary();
  const { sessions, logs, today } = useTraining();
  const paces = pacesOfProjection(useScoreboard().projection);
  const weeks = weeklyVolume({ sessions, logs, today, library, paces });
  if (weeks.length === 0) return null;

  const { tone, inFull, inShort } = MEASURES[field];
  const most = Math.max(1, ...weeks.flatMap(({ planned, done }) => [planned[field], done[field]]));
  const doneLook = { backgroundColor: Colors[tone] };
  const heightOf = (side) => ({ height: (HEIGHT * side[field]) / most });
  const say = ({ planned, done }) =>
    inFull(done[field], distanceUnit) +
    (planned[field] ? ` of ${inFull(planned[field], distanceUnit)} planned` : '');

  return (
    <Card gap="md" label="Planned and done">
      <Column>
        <AppText role="heading" variant="heading">
          Planned and done
        </AppText>
        <AppText variant="small" tone="secondary">
          This week: {say(weeks.at(-1))}
        </AppText>
      </Column>
      <Segments
        inset
        label="Weekly measure"
        hideLabel
        choices={CHOICES}
        value={field}
        onChange={setField}
      />
      <Column gap="xs">
        <Row gap="xs">
          {weeks.map((week) => (
            <Column
              key={week.monday}
              grow
              accessible
              role="img"
              aria-label={`Week of ${formatDay(week.monday, 'd MMMM')}: ${say(week)}`}
              align="center"
              gap="xs"
            >
              <View style={styles.pair}>
                <View style={[styles.bar, styles.planned, heightOf(week.planned)]} />
                <View style={[styles.bar, doneLook, heightOf(week.done)]} />
              </View>
              <ChartLabel tone="text">{inShort(week.done[field], distanceUnit)}</ChartLabel>
            </Column>
          ))}
        </Row>
        <Row spread aria-hidden>
          <ChartLabel>{formatDay(weeks[0].monday, 'd MMM')}</ChartLabel>
          <Row gap="xs">
            <View style={[styles.swatch, styles.planned]} />
            <ChartLabel>Planned</ChartLabel>
            <View style={[styles.swatch, doneLook]} />
            <ChartLabel>Done</ChartLabel>
          </Row>
          <ChartLabel>Now</ChartLabel>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: {
    height: HEIGHT,
    width: '84%',
    maxWidth: 40,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
  },
  bar: { flex: 1, minHeight: 2, borderRadius: Spacing.xs },
  planned: { backgroundColor: Colors.edgeInput },
  swatch: { width: Spacing.sm, height: Spacing.sm, marginLeft: Spacing.xs, borderRadius: 2 },
});
