// The baseline of the race or one of its splits: its standard, its time, and how that was set.
import { StyleSheet } from 'react-native';
import { METRICS } from '../../data/race.js';
import { describeStandard } from '../../domain/race/standards.js';
import { judgeBaseline } from '../../domain/targets/setupChecks.js';
import { useVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';
import KindSwitch from './KindSwitch.js';

const NAMES = { raceTotal: 'Race time', run1k: 'Run split' };

// No-break spaces keep each figure on one line with its unit.
const keepUnits = (text) => text.replace(/([\d×]) /g, '$1\u00a0');

export default function BaselineRow({ metric, form, errors, change }) {
  const { verdict, settle } = useVerdict(form.times[metric], {
    judge: () => judgeBaseline(form, metric),
    refused: metric in errors,
  });
  const setText = (text) => change(({ times }) => ({ times: { ...times, [metric]: text } }));

  return (
    <Column gap="xs">
      <Row wrap style={styles.row}>
        <Row style={styles.name}>
          <MetricIcon metric={metric} />
          <Titled
            title={NAMES[metric] ?? METRICS[metric].short}
            detail={metric === 'run1k' ? 'Average 1 km' : keepUnits(describeStandard(metric, form))}
            variant="small"
            weight="semibold"
            detailVariant="caption"
            maxFontSizeMultiplier={1.2}
          />
        </Row>
        <Row gap="xs">
          <KindSwitch {...{ metric, form, change }} />
          <TimeCell
            label={NAMES[metric] ?? METRICS[metric].label}
            value={form.times[metric]}
            invalid={Boolean(verdict?.error)}
            onChange={setText}
            onBlur={settle}
            style={metric === 'raceTotal' ? styles.withHours : styles.cell}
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
