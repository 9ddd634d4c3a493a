// Opens a week in Block Detail: its number, phase and totals, with buttons to add to it or repeat it.
import { StyleSheet } from 'react-native';
import { PhaseTone } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { useUnits } from '../../hooks/useRecords.js';
import { formatDayRange } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Chip from '../kit/Chip.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

/** `beforeGap` spells Repeat out, since with the next week empty it is the likely next step. */
export default function WeekHeading({ week, beforeGap, onAdd, onRepeat }) {
  const { distanceUnit } = useUnits();
  const { number, days, phase, minutes, runM, sessions } = week;
  const totals = [
    formatDayRange(days[0], days.at(-1)),
    runM && formatDistance(runM, distanceUnit, runM < 10_000 ? 1 : 0),
    minutes && formatMinutes(minutes),
    sessions.length === 0 && 'Nothing planned',
  ];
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
          {totals.filter(Boolean).join(' · ')}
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
