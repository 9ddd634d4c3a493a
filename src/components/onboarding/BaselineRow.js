// One baseline: its race standard, its time, and whether that was fresh or from a race.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { METRICS } from '../../data/race.js';
import { describeStandard, isTeamStation } from '../../domain/race/standards.js';
import { useTimeVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';
import { feelChoice } from '../kit/haptics.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import Titled from '../kit/Titled.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

function hintOf(metric, { kind, ...options }) {
  if (metric === 'raceTotal') return 'Optional';
  if (metric === 'run1k') return kind === 'fresh' ? 'Your best effort' : 'Mean of the runs';
  return describeStandard(metric, options);
}

export default function BaselineRow({ metric, text, kind, division, weightUnit, refused, change }) {
  const { verdict, settle } = useTimeVerdict(text, { metric, division, refused });
  const label = metric === 'raceTotal' ? 'Race time' : METRICS[metric].label;
  const fromRace = kind === 'raceDay';
  const alone = isTeamStation(metric, division) ? 'Solo' : 'Fresh';

  const setText = (next) => change(({ times }) => ({ times: { ...times, [metric]: next } }));
  function switchKind() {
    feelChoice();
    change(({ kinds }) => ({ kinds: { ...kinds, [metric]: fromRace ? 'fresh' : 'raceDay' } }));
  }

  return (
    <Column gap="xs">
      <Row>
        <Titled
          title={label}
          detail={hintOf(metric, { kind, division, weightUnit })}
          detailVariant="caption"
          maxFontSizeMultiplier={1.2}
        />
        {text !== '' && metric !== 'raceTotal' && (
          <Tap
            role="switch"
            aria-checked={fromRace}
            label={`From a race: ${label}`}
            onPress={switchKind}
          >
            <Badge
              icon="swap-horizontal"
              label={fromRace ? 'Race' : alone}
              tone={fromRace ? 'accent' : 'run'}
              style={styles.kind}
            />
          </Tap>
        )}
        <TimeCell
          label={label}
          value={text}
          invalid={Boolean(verdict?.error)}
          onChange={setText}
          onBlur={settle}
          style={[styles.cell, metric === 'raceTotal' && styles.withHours]}
        />
      </Row>
      <TimeVerdict verdict={verdict} onUse={(sec) => setText(formatDuration(sec))} />
    </Column>
  );
}

const styles = StyleSheet.create({
  kind: { paddingHorizontal: Spacing.xs + 2 },
  cell: { width: '31%', minWidth: 80 },
  withHours: { minWidth: 98 },
});
