// Opens a week in Block Detail: its number, phase and totals, with buttons to add to it or repeat it.
import { StyleSheet } from 'react-native';
import { PhaseTone } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { describeWeek } from '../../domain/blocks/calendar.js';
import { useUnits } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

/** `beforeGap` spells Repeat out, since with the next week empty it is the likely next step. */
export default function WeekHeading({ week, beforeGap, onAdd, onRepeat }) {
  const units = useUnits();
  const { number, phase, sessions } = week;
  const repeatLabel = `Repeat week ${number}`;

  return (
    <Row gap="xs" style={styles.row}>
      <Column grow>
        <Row>
          <AppText role="heading" variant="title" weight="bold" maxFontSizeMultiplier={1.3}>
            Week {number}
          </AppText>
          {phase && <Badge label={PHASES[phase]} tone={PhaseTone[phase]} />}
        </Row>
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
          {describeWeek(week, units)}
        </AppText>
      </Column>
      {sessions.length > 0 &&
        (beforeGap ? (
          <Chip icon="copy-outline" label="Repeat" spokenLabel={repeatLabel} onPress={onRepeat} />
        ) : (
          <RoundButton icon="copy-outline" label={repeatLabel} onPress={onRepeat} />
        ))}
      <RoundButton icon="add" label={`Add to week ${number}`} onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 } });
