// The baseline of the race or a station: its standard, its time, and how that was set.
import { StyleSheet } from 'react-native';
import { METRICS } from '../../data/race.js';
import { describeStandard } from '../../domain/race/standards.js';
import { baselineDistanceM, withTime } from '../../domain/targets/setupForm.js';
import { useBaselineVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import TimeCell from '../fields/TimeCell.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';
import KindSwitch from './KindSwitch.js';

export default function BaselineRow({ metric, form, errors, change }) {
  const { verdict, settle } = useBaselineVerdict(metric, { form, errors });
  const isRace = metric === 'raceTotal';
  const distanceM = baselineDistanceM(form, metric);
  const setText = (text) => change((latest) => withTime(latest, { metric, text }));

  return (
    <Column gap="xs">
      <Row wrap style={styles.row}>
        <Row style={styles.name}>
          <MetricIcon metric={metric} />
          <Titled
            title={isRace ? 'Race time' : METRICS[metric].short}
            detail={distanceM ? formatDistance(distanceM, 'm') : describeStandard(metric, form)}
            variant="small"
            weight="semibold"
            detailVariant="caption"
            maxFontSizeMultiplier={1.2}
          />
        </Row>
        <Row gap="xs">
          <KindSwitch {...{ metric, form, change }} />
          <TimeCell
            label={isRace ? 'Race time' : METRICS[metric].label}
            value={form.times[metric]}
            invalid={Boolean(verdict?.error)}
            onChange={setText}
            onBlur={settle}
            style={isRace ? styles.withHours : styles.cell}
          />
        </Row>
      </Row>
      <TimeVerdict verdict={verdict} onUse={(sec) => setText(formatDuration(sec))} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
  cell: { width: 78 },
  withHours: { width: 104 },
});
