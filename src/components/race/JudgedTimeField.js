// A named time to type, with what `judge()` says of it once the typing stops.
import { StyleSheet } from 'react-native';
import { useVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

export default function JudgedTimeField({ metric, title, detail, text, judge, refused, ...cell }) {
  const { verdict, settle } = useVerdict(text, { judge, refused });
  return (
    <Column gap="xs">
      <Row>
        <MetricIcon metric={metric} />
        <Titled {...{ title, detail }} variant="small" weight="semibold" detailVariant="caption" />
        <TimeCell
          {...cell}
          label={title}
          value={text}
          invalid={Boolean(verdict?.error)}
          onBlur={settle}
          style={styles.cell}
        />
      </Row>
      <TimeVerdict verdict={verdict} onUse={(sec) => cell.onChange(formatDuration(sec))} />
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { width: 104 } });
