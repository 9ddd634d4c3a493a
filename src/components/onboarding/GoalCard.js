// The goal race time, large, with what it asks and where it ranks.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Spacing, Type } from '../../constants/theme.js';
import { describeRank, describeStart, describeStretch } from '../../domain/targets/goal.js';
import { useTimeVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import FieldError from '../fields/FieldError.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import RaceStrip from '../scoreboard/RaceStrip.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

const HOW_TO_TYPE = 'Type 13000 for 1:30:00';

export default function GoalCard({ text, choices, bests, splits, errors, onChange }) {
  const { verdict, settle } = useTimeVerdict(text, {
    metric: 'raceTotal',
    division: choices.division,
    refused: 'goal' in errors,
  });
  const invalid = Boolean(verdict?.error ?? errors.noGoal);
  const lines = choices.goalSec
    ? [describeStretch(choices, bests), describeRank(choices)]
    : [HOW_TO_TYPE, describeStart(choices, bests)];

  return (
    <Card selected gap="md" style={invalid && styles.invalid}>
      <Column>
        <AppText aria-hidden variant="overline" tone="secondary" align="center">
          Goal race time
        </AppText>
        <TimeCell
          label="Goal race time"
          placeholder="h:mm:ss"
          value={text}
          {...{ invalid, onChange }}
          onBlur={settle}
          style={[styles.cell, choices.goalSec && styles.filled]}
          inputStyle={styles.figure}
        />
        {lines.filter(Boolean).map((line) => (
          <AppText key={line} variant="small" tone="secondary" align="center">
            {line}
          </AppText>
        ))}
      </Column>
      <RaceStrip splits={splits} lit={splits ? undefined : []} />
      <TimeVerdict verdict={verdict} onUse={(sec) => onChange(formatDuration(sec))} />
      {errors.noGoal ? <FieldError>{errors.noGoal}</FieldError> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: Colors.error },
  cell: { marginVertical: Spacing.xs, borderRadius: Radius.input },
  filled: { borderColor: Colors.card, backgroundColor: Colors.card },
  figure: { ...Type.hero, minHeight: Type.hero.lineHeight, color: Colors.accent },
});
