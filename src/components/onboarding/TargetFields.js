// The third part of setup: the goal, the race date, and splits that add up to the goal.
import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { SPLIT_METRICS } from '../../domain/race/curves.js';
import { buildRows } from '../../domain/scoreboard/scoreboard.js';
import { bestsSoFar, describeNow, explainSplits, planGoal } from '../../domain/targets/goal.js';
import { choicesOf } from '../../domain/targets/setupForm.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { daysBetween } from '../../utils/days.js';
import { formatDuration } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import DateField from '../fields/DateField.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';
import GoalCard from './GoalCard.js';
import SplitRow from './SplitRow.js';

const SEGMENTS = [...SPLIT_METRICS, 'transitions'];

function describeWait(days) {
  if (days <= 0) return days === 0 ? 'Race day' : 'Past';
  return `${days < 14 ? countOf(days, 'day') : countOf(Math.round(days / 7), 'week')} away`;
}

function readGoal(form, loggedRows) {
  const choices = choicesOf(form);
  const bests = bestsSoFar(choices, loggedRows);
  return { ...planGoal(choices), choices, bests, now: describeNow(choices, bests) };
}

export default function TargetFields({ form, change, errors }) {
  const today = useToday();
  const { division } = form;
  const logs = useRecordList('loggedSessions');
  const loggedRows = buildRows({ division, targets: new Map(), logs });
  // The key is drawn first, and the splits follow it.
  const settled = useDeferredValue(form);
  const { choices, splits, problem, bests, now } = readGoal(settled, loggedRows);
  // The problem shows where the athlete is looking: under the goal they typed last.
  const problemRow = form.lastTyped in choices.typed ? form.lastTyped : null;

  return (
    <>
      <GoalCard
        text={form.goal}
        {...{ choices, bests, errors }}
        splits={problem ? null : splits}
        onChange={(goal) => change({ goal })}
      />
      <DateField
        label="Race date"
        hideLabel
        clearable
        icon="flag-outline"
        placeholder="Race date (optional)"
        min={today}
        aside={form.raceDate && describeWait(daysBetween(today, form.raceDate))}
        value={form.raceDate}
        error={errors.raceDate}
        onChange={(raceDate) => change({ raceDate })}
      />
      <Card label="Splits" style={styles.splits}>
        <Column gap="sm" style={styles.head}>
          <Row spread wrap gap="xs">
            <AppText role="heading" variant="heading" weight="bold">
              {splits ? `Your splits for ${formatDuration(choices.goalSec)}` : 'Your splits'}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {splits ? 'Tap to change' : 'They follow your goal'}
            </AppText>
          </Row>
          {problem && !problemRow && <FieldError>{problem}</FieldError>}
        </Column>
        {SEGMENTS.map((segment) => (
          <SplitRow
            key={segment}
            segment={segment}
            now={now[segment]}
            sec={splits?.[segment]}
            usable={Boolean(splits) && !problem}
            text={form.goals[segment]}
            division={division}
            problem={segment === problemRow ? problem : null}
            refused={segment in errors}
            change={change}
          />
        ))}
      </Card>
      <AppText variant="caption" tone="secondary">
        {explainSplits(choices, bests)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  splits: { paddingBottom: Spacing.xs },
  head: { paddingBottom: Spacing.md },
});
