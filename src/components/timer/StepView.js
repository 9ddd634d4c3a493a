// The step in hand, to be read from two metres away.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { itemName } from '../../domain/items/describe.js';
import { setsAt } from '../../domain/timer/progress.js';
import { describePace, describeSet, stepName } from '../../domain/timer/wording.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import TextButton from '../kit/TextButton.js';
import Clock from './Clock.js';
import { stepLook } from './stepLook.js';

const canChange = (sets) =>
  sets?.length === 1 && Boolean(sets[0].reps || sets[0].max || sets[0].loadKg);

function SetList({ sets }) {
  const itemFormat = useItemFormat();
  return (
    <Column gap="xs" style={styles.list}>
      {sets.map((set, index) => (
        <Row key={index} spread wrap>
          <AppText variant="title">{itemName(set, itemFormat.library)}</AppText>
          <AppText variant="title" tone="accent">
            {describeSet(set, itemFormat)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

/** `onChange(index)` asks to change the reps or load of that step. */
export default function StepView({ timing, onChange }) {
  const itemFormat = useItemFormat();
  const { height } = useWindowDimensions();
  const { steps, progress } = timing;
  const step = steps[progress.index];
  const sets = step.sets ? setsAt(progress.index, timing) : [];
  const [set] = sets;
  const isRound = set && step.part.group?.kind === 'amrap';
  const listed = isRound || sets.length > 1;
  const { words, stands, tone } = describePace(timing);
  const cue = set && !listed && (set.note || itemFormat.library.get(set.exerciseId)?.cue);
  const before = progress.laps.at(-1)?.index;
  const amount = set && (
    <AppText variant="figure" tabular={false} tone="accent" align="center" style={styles.shrinks}>
      {describeSet(set, itemFormat)}
    </AppText>
  );

  return (
    <Column align="center" gap="xs" style={styles.step}>
      {!listed && (
        <Icon name={stepLook(step, itemFormat.library).icon} size={height / 9} tone="accent" />
      )}
      <AppText
        role="heading"
        aria-live="polite"
        variant="display"
        align="center"
        style={styles.name}
      >
        {listed ? `Round ${set.round + 1}` : stepName(step, itemFormat.library)}
      </AppText>
      {listed && <SetList sets={sets} />}
      {!listed &&
        (canChange(step.sets) ? (
          <Tap
            label={`${describeSet(set, itemFormat)}: change`}
            onPress={() => onChange(progress.index)}
            style={styles.amount}
          >
            {amount}
            <Icon name="pencil" size={16} tone="secondary" />
          </Tap>
        ) : (
          amount
        ))}
      <Clock huge name="main" tone={progress.status === 'paused' ? 'muted' : 'text'} />
      {Boolean(words || stands) && (
        <AppText variant="title" weight="regular" tone="secondary" align="center">
          {words}
          {words && stands ? ' · ' : ''}
          {stands && (
            <AppText variant="title" weight="bold" tone={tone}>
              {stands}
            </AppText>
          )}
        </AppText>
      )}
      {cue ? (
        <AppText variant="small" tone="muted" align="center">
          {cue}
        </AppText>
      ) : null}
      {step.kind === 'rest' && canChange(steps[before]?.sets) && (
        <TextButton
          icon="pencil"
          label={`Last set: ${describeSet(setsAt(before, timing)[0], itemFormat)}`}
          onPress={() => onChange(before)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center' },
  name: { fontSize: 34, lineHeight: 40 },
  amount: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  shrinks: { flexShrink: 1 },
  list: { alignSelf: 'stretch', paddingVertical: Spacing.sm },
});
