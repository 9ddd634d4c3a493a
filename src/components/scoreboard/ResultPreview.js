// The times read from a pasted result, laid out in race order.
import { StyleSheet } from 'react-native';
import { STATION_CODES, STATIONS } from '../../data/race.js';
import { resultByMetric } from '../../domain/race/resultReview.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Divider from '../kit/Divider.js';
import Figure from '../kit/Figure.js';
import Row from '../kit/Row.js';

const Total = ({ sec, ...figure }) => (
  <Figure grow align="center" value={timeOrDash(sec)} {...figure} />
);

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
        <Total label="Race time" sec={result.totalSec} tone="accent" />
        <Total label="Mean run" sec={resultByMetric(result).run1k} />
        <Total label="Transitions" sec={result.transitionsSec} />
      </Row>
      <Divider />
      {STATION_CODES.map((code, index) => (
        <Row key={code} gap="md">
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
