// A race plan the size of the screen, clear of a lock screen's clock and buttons.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors, Size, Spacing, Type } from '../../constants/theme.js';
import { STATIONS } from '../../data/race.js';
import {
  describeAmount,
  describeRhythm,
  describeTransitions,
} from '../../domain/raceDay/planWording.js';
import { formatDuration } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

const COLUMNS = [
  { title: 'Run', field: 'runSec', width: '14%' },
  { title: 'Station', field: 'stationSec', width: '18%' },
  { title: 'Clock', field: 'clockSec', width: '24%', tone: 'accent' },
];

const DRAWN_FOR = { width: 370, height: 790 };

// A picture's text follows the size of the screen, whatever the phone's text setting.
function Text({ style, ...props }) {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(Math.min(width, Size.column) / DRAWN_FOR.width, height / DRAWN_FOR.height);
  const { fontSize, lineHeight } = Type[props.variant];
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <AppText allowFontScaling={false} style={[size, style]} {...props} />;
}

function cueOf(leg, plan) {
  const shared = plan.pair?.stations[leg.station];
  if (!shared) return describeRhythm(leg, plan);
  return `${describeAmount(leg.station, shared.own)}, ${countOf(shared.swaps, 'swap')}`;
}

export default function LockScreenPicture({ ref, plan }) {
  return (
    // Android captures only a view that it has not merged into its parent.
    <View ref={ref} collapsable={false} style={styles.picture}>
      <View style={styles.table}>
        <Row gap="none" style={styles.heading}>
          <Text grow variant="heading" weight="bold" tone="accent">
            {formatDuration(plan.finishSec)}
          </Text>
          {COLUMNS.map(({ title, width }) => (
            <Text key={title} variant="caption" tone="secondary" align="right" style={{ width }}>
              {title}
            </Text>
          ))}
        </Row>
        {plan.legs.map((leg) => (
          <Row key={leg.station} grow gap="none" style={styles.leg}>
            <Column grow>
              <Text variant="small" weight="semibold">
                {STATIONS[leg.station].short}
              </Text>
              <Text variant="caption" tone="secondary">
                {cueOf(leg, plan)}
              </Text>
            </Column>
            {COLUMNS.map(({ field, width, tone }) => (
              <Text key={field} variant="heading" tone={tone} align="right" style={{ width }}>
                {formatDuration(leg[field])}
              </Text>
            ))}
          </Row>
        ))}
        <Text variant="caption" tone="secondary" align="center">
          {describeTransitions(plan)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, backgroundColor: Colors.page },
  table: {
    position: 'absolute',
    top: '31%',
    bottom: '14%',
    left: Spacing.gutter,
    right: Spacing.gutter,
  },
  heading: { paddingBottom: Spacing.xs },
  leg: { borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
});
