// The athlete's best at an exercise, and a chart of whichever of their bests they choose.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Radius, Spacing, tint } from '../../constants/theme.js';
import { bestsOf, ONE_REP_MAX } from '../../domain/bests/exerciseBests.js';
import { useProfile, useUnits } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDayFrom } from '../../utils/days.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Later from '../kit/Later.js';
import Tap from '../kit/Tap.js';
import ExerciseChart from './ExerciseChart.js';

function BestChoice({ best: { label, value }, selected, onPress }) {
  return (
    <Tap
      role="radio"
      label={`${label}, ${value}`}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, selected && styles.selected]}
    >
      <AppText variant="small" weight={selected ? 'semibold' : 'regular'} grow>
        {label}
      </AppText>
      <AppText weight="semibold" tabular>
        {value}
      </AppText>
    </Tap>
  );
}

export default function ExerciseBests({ exercise, logs }) {
  const { division } = useProfile();
  const units = useUnits();
  const today = useToday();
  const [chosen, setChosen] = useState(ONE_REP_MAX);
  const bests = bestsOf(exercise, { logs, division, units });
  const charted = bests.find(({ label }) => label === chosen) ?? bests[0];
  if (!charted) return null;

  return (
    <Card label="Your best" gap="md">
      <Column accessible>
        <AppText variant="overline" tone="secondary">
          Your best
        </AppText>
        <AppText variant="hero" tone="accent">
          {charted.value}
        </AppText>
        <AppText variant="small" tone="secondary">
          {`${charted.label} · ${formatDayFrom(charted.date, today)}`}
        </AppText>
      </Column>
      {bests.length > 1 && (
        <Column role="radiogroup" aria-label="Best to chart">
          {bests.map((each) => (
            <BestChoice
              key={each.label}
              best={each}
              selected={each === charted}
              onPress={() => setChosen(each.label)}
            />
          ))}
        </Column>
      )}
      <Later>
        <ExerciseChart key={charted.label} best={charted} />
      </Later>
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    marginHorizontal: -Spacing.sm,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.cell,
  },
  selected: { backgroundColor: tint('accent', 0.18) },
});
