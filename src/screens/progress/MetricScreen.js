// One row of the scoreboard opened up: where its numbers came from, and what did not count.
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Card from '../../components/kit/Card.js';
import Column from '../../components/kit/Column.js';
import Divider from '../../components/kit/Divider.js';
import Later from '../../components/kit/Later.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import MetricEfforts from '../../components/scoreboard/MetricEfforts.js';
import MetricIcon from '../../components/scoreboard/MetricIcon.js';
import MetricSources from '../../components/scoreboard/MetricSources.js';
import Standing from '../../components/scoreboard/Standing.js';
import TrendCard from '../../components/scoreboard/TrendCard.js';
import { Routes } from '../../constants/routes.js';
import { METRICS } from '../../data/race.js';
import { describeWhatCounts, tagOfRow } from '../../domain/scoreboard/wording.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { durationText, formatGap } from '../../utils/durations.js';

export default function MetricScreen({ navigation, route }) {
  const { metric } = route.params;
  const { label, exerciseId } = METRICS[metric];
  const profile = useProfile();
  const logs = useRecords('loggedSessions');
  const { rows, projection } = useScoreboard();
  const row = rows[metric];
  const tag = tagOfRow(row, profile);
  const { openLog } = useOpenLog();
  const openLogById = (id) => openLog(logs.get(id));

  const history = (
    <RoundButton
      icon="time-outline"
      label={`${label} history`}
      onPress={() => navigation.navigate(Routes.History, { exerciseId })}
    />
  );
  const footer =
    metric === 'raceTotal' ? (
      <AppButton
        label="Log a race or simulation"
        onPress={() => navigation.navigate(Routes.LogRace)}
      />
    ) : (
      <AppButton
        icon="stopwatch"
        label="Log a test"
        onPress={() => navigation.navigate(Routes.LogSession, { testMetric: metric })}
      />
    );

  return (
    <Screen title={label} action={history} footer={footer}>
      <Card gap="md" label="Standing">
        <Column>
          <Row>
            <MetricIcon metric={metric} />
            <AppText variant="overline" tone="secondary">
              Latest
            </AppText>
          </Row>
          <Standing
            time={durationText(row.latestSec)}
            targetSec={row.targetSec}
            gap={row.gapSec === null ? null : formatGap(row.gapSec)}
            tone={row.standing}
          />
          {tag && (
            <AppText variant="small" tone="secondary">
              {tag}
            </AppText>
          )}
        </Column>
        <Divider />
        <AppText variant="caption" tone="secondary">
          {describeWhatCounts(metric, profile)}
        </AppText>
      </Card>
      <MetricSources row={row} part={projection?.parts[metric]} onOpenLog={openLogById} />
      <TrendCard metric={metric} />
      <Later>
        <MetricEfforts metric={metric} onOpenLog={openLogById} />
      </Later>
    </Screen>
  );
}
