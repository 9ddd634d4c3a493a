// One metric's times over a chosen range. With `onChooseMetric`, its title picks the metric.
import mapValues from 'lodash/mapValues.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Size } from '../../constants/theme.js';
import { METRICS } from '../../data/race.js';
import { describeStandard } from '../../domain/race/standards.js';
import { estimatesUsed, projectedChange } from '../../domain/scoreboard/course.js';
import { buildTrend } from '../../domain/scoreboard/trend.js';
import { describeChange, describeTrend, trendNotes } from '../../domain/scoreboard/wording.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useEfforts, useScoreboard, useScoreboardInputs } from '../../hooks/useScoreboard.js';
import { addDays, toDay } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import ChoiceChips from '../fields/ChoiceChips.js';
import ChoicePicker from '../fields/ChoicePicker';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import EmptyState from '../kit/EmptyState.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import MetricIcon from './MetricIcon.js';
import { toneOfGap } from './toneOfGap.js';
import TrendChart from './TrendChart.js';
import TrendReadout from './TrendReadout.js';

const RANGE_DAYS = { '4 weeks': 28, '3 months': 91, All: null };
const RANGES = mapValues(RANGE_DAYS, (_, range) => range);
const METRIC_CHOICES = mapValues(METRICS, 'label');

function Title({ metric, onChoose }) {
  if (!onChoose) {
    return (
      <AppText role="heading" variant="heading">
        Trend
      </AppText>
    );
  }
  return (
    <View style={styles.picker}>
      <ChoicePicker
        label="Chart metric"
        choices={METRIC_CHOICES}
        value={metric}
        onChange={onChoose}
      >
        <Row style={styles.choice}>
          <MetricIcon metric={metric} />
          <AppText variant="heading">{METRICS[metric].short}</AppText>
          <Icon name="chevron-down" size={18} tone="secondary" />
        </Row>
      </ChoicePicker>
    </View>
  );
}

function Trend({ metric, trend, targetSec }) {
  const [picked, setPicked] = useState(null);
  const { points } = trend;
  const selection = {
    selected: points.includes(picked) ? picked : points.at(-1),
    onSelect: setPicked,
  };
  const label = describeTrend(trend, { metric, targetSec });
  const notes = trendNotes(trend);
  return (
    <>
      <TrendChart {...{ label, trend, targetSec }} {...selection} />
      <Divider />
      <TrendReadout points={points} {...selection} />
      {notes ? (
        <AppText variant="caption" tone="muted">
          {notes}
        </AppText>
      ) : null}
    </>
  );
}

export default function TrendCard({ metric, onChooseMetric }) {
  const athlete = useScoreboardInputs();
  const profile = useProfile();
  const efforts = [...useEfforts(metric), ...estimatesUsed(metric, athlete)];
  const { baseline, otherBaseline, targetSec } = useScoreboard().rows[metric];
  const start = baseline ?? otherBaseline;
  const hasTimes = Boolean(start) || efforts.length > 0;
  const [range, setRange] = useState('3 months');

  const joinedOn = toDay(profile.onboardedAt);
  const since = RANGE_DAYS[range] ? addDays(athlete.today, -RANGE_DAYS[range]) : undefined;
  const trend = buildTrend({
    efforts,
    baseline: start && { ...start, date: start.date ?? joinedOn },
    targetSec,
    since,
  });
  const changeSec = projectedChange(metric, { ...athlete, joinedOn, since });
  const test = `Log a timed effort (${describeStandard(metric, profile)})`;

  return (
    <Card gap="md" label="Trend">
      <Row spread wrap>
        <Title metric={metric} onChoose={onChooseMetric} />
        {changeSec !== 0 && (
          <Badge tone={toneOfGap(changeSec)} label={`Projected ${describeChange(changeSec)}`} />
        )}
      </Row>
      {hasTimes && (
        <ChoiceChips label="Chart range" choices={RANGES} value={range} onChange={setRange} />
      )}
      {trend ? (
        <Trend {...{ metric, trend, targetSec }} />
      ) : (
        <EmptyState
          compact
          icon="trending-down"
          title={hasTimes ? `Nothing in the last ${range}` : 'No times yet'}
          message={`${test} to see it against your ${formatDuration(targetSec)} target.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The picker is thumb-high without making the heading taller than its text.
  picker: { marginVertical: -11 },
  choice: { minHeight: Size.touch },
});
