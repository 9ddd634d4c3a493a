// The times read from a pasted result, laid out in race order.
import { StyleSheet } from 'react-native';
import { STATION_CODES, STATIONS } from '../../data/race.js';
import { resultByMetric } from '../../domain/race/resultReview.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import Row from '../kit/Row.js';
import Stat from './Stat.js';

function Split({ label, sec, style }) {
  return (
    <Row accessible gap="xs" style={style}>
      <AppText variant="small" tone="secondary" grow>
        {label}
      </AppText>
      <AppText variant="small" weight="semibold" tone={sec ? 'text' : 'behind'} tabular>
        {timeOrDash(sec)}
      </AppText>
    </Row>
  );
}

export default function ResultPreview({ result }) {
  return (
    <Card gap="sm" label="Times read">
      <Row align="flex-start">
        <Stat label="Race time" value={timeOrDash(result.totalSec)} tone="accent" />
        <Stat label="Mean run" value={timeOrDash(resultByMetric(result).run1k)} />
        <Stat label="Transitions" value={timeOrDash(result.transitionsSec)} />
      </Row>
      <Divider />
      {STATION_CODES.map((code, index) => (
        <Row key={code} gap="gutter">
          <Split label={`Run ${index + 1}`} sec={result.runsSec[index]} style={styles.run} />
          <Split
            label={STATIONS[code].short}
            sec={result.stationsSec[code]}
            style={styles.station}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ run: { flex: 2 }, station: { flex: 3 } });
