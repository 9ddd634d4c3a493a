// One split of the goal. It shows the suggestion until it is tapped, and then takes a typed goal.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, Size, Spacing } from '../../constants/theme.js';
import { METRICS, RUN_COUNT } from '../../data/race.js';
import { timeOrDash } from '../../domain/scoreboard/wording.js';
import { useTimeVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

function Suggestion({ metric, name, now, sec, usable }) {
  return (
    <Row style={styles.line}>
      <MetricIcon metric={metric} />
      <AppText variant="small" grow>
        {name}
      </AppText>
      <AppText variant="caption" tone="secondary" tabular>
        {now}
      </AppText>
      <AppText
        weight="bold"
        tone={usable ? 'accent' : 'muted'}
        align="right"
        tabular
        style={styles.time}
      >
        {timeOrDash(sec)}
      </AppText>
    </Row>
  );
}

function TypedGoal({
  metric,
  name,
  now,
  sec,
  text,
  division,
  refused,
  problem,
  note,
  onChange,
  ...cell
}) {
  const { verdict, settle } = useTimeVerdict(text, { metric, division, refused, note });
  const { label } = METRICS[metric];
  return (
    <Column gap="xs" style={styles.typed}>
      <Row gap="none">
        <MetricIcon metric={metric} />
        <Column grow style={styles.name}>
          <AppText variant="small">{name}</AppText>
          <AppText variant="caption" tone="secondary" tabular>
            {now ? `Your goal · ${now}` : 'Your goal'}
          </AppText>
        </Column>
        {text !== '' && (
          <RoundButton
            plain
            icon="refresh"
            label={`Use the suggested ${label} split`}
            onPress={() => onChange('')}
          />
        )}
        <TimeCell
          {...cell}
          label={`${label} goal`}
          placeholder={timeOrDash(sec)}
          value={text}
          invalid={Boolean(verdict?.error)}
          onChange={onChange}
          onBlur={() => {
            settle();
            cell.onBlur();
          }}
          style={styles.cell}
        />
      </Row>
      <TimeVerdict
        verdict={problem ? { error: problem } : verdict}
        onUse={(likelySec) => onChange(formatDuration(likelySec))}
      />
    </Column>
  );
}

export default function SplitRow({ metric, now, sec, usable, text, ...typing }) {
  const [editing, setEditing] = useState(false);
  if (metric === 'transitions') {
    return (
      <Column accessible style={styles.row}>
        <Suggestion name="Transitions" {...{ metric, now, sec, usable }} />
      </Column>
    );
  }

  const { short } = METRICS[metric];
  const split = { name: metric === 'run1k' ? `${short} × ${RUN_COUNT}` : short, metric, now, sec };
  return (
    <Column style={styles.row}>
      {editing || text !== '' ? (
        <TypedGoal
          {...split}
          {...typing}
          text={text}
          autoFocus={editing}
          onFocus={() => setEditing(true)}
          onBlur={() => setEditing(false)}
        />
      ) : (
        <Tap accessibilityHint="Sets your own goal" onPress={() => setEditing(true)}>
          <Suggestion {...split} usable={usable} />
        </Tap>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
  line: { minHeight: Size.touch },
  name: { marginLeft: Spacing.sm },
  time: { minWidth: 52 },
  typed: { paddingVertical: Spacing.xs },
  cell: { width: '28%', minWidth: 72 },
});
