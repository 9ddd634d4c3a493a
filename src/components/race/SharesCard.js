// Each station's shares, swaps and time. A row opens to change them.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { STATION_CODES, STATIONS } from '../../data/race.js';
import { describeShare, describeSwaps } from '../../domain/raceDay/planWording.js';
import { formatDuration } from '../../utils/durations.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import ShareBar from './ShareBar.js';

export default function SharesCard({ scoreboard: { pair, projection }, onOpen }) {
  const timeAt = (code) => formatDuration((projection?.parts ?? pair.stations)[code].sec);
  return (
    <Card label="Shares">
      <Row spread>
        <AppText variant="caption" weight="semibold" tone="accent">
          You
        </AppText>
        <AppText grow variant="caption" weight="semibold" tone="run" align="right">
          {pair.name}
        </AppText>
      </Row>
      {STATION_CODES.map((code) => (
        <Tap
          key={code}
          accessibilityHint={describeShare(code, pair)}
          onPress={() => onOpen(code)}
          style={styles.station}
        >
          <Row>
            <MetricIcon metric={code} />
            <Row grow wrap align="baseline" style={styles.words}>
              <AppText variant="small" weight="semibold">
                {STATIONS[code].short}
              </AppText>
              <AppText variant="caption" tone="secondary" style={styles.swaps}>
                {describeSwaps(code, pair)}
              </AppText>
            </Row>
            <AppText variant="small" tabular>
              {timeAt(code)}
            </AppText>
            <Icon name="chevron-forward" size={14} tone="secondary" style={styles.chevron} />
          </Row>
          <ShareBar code={code} own={pair.stations[code].own} />
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  station: { gap: Spacing.xs + 2, paddingVertical: Spacing.sm },
  words: { rowGap: 0 },
  swaps: { flexShrink: 1 },
  chevron: { marginHorizontal: -Spacing.xs },
});
