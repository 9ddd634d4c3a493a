// The goal race time as typed, with where it ranks, or why it is doubtful.
import { StyleSheet } from 'react-native';
import { Colors, Type } from '../../constants/theme.js';
import { describeRank } from '../../domain/targets/goal.js';
import { choicesOf } from '../../domain/targets/setupForm.js';
import { useTimeVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import FieldError from '../fields/FieldError.js';
import TimeCell from '../fields/TimeCell.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

const HOW_TO_TYPE = 'Type 13000 for 1:30:00';

export default function GoalField({ title, form, errors, note, selected, onChange }) {
  const choices = choicesOf(form);
  const { verdict, settle } = useTimeVerdict(form.goal, {
    metric: 'raceTotal',
    division: form.division,
    refused: 'goal' in errors,
    note,
  });
  return (
    <Card gap="sm" selected={selected}>
      <Row>
        <Titled
          title={title}
          detail={choices.goalSec ? describeRank(choices) : HOW_TO_TYPE}
          detailVariant="caption"
        />
        <TimeCell
          label="Goal race time"
          placeholder="h:mm:ss"
          value={form.goal}
          invalid={Boolean(verdict?.error ?? errors.noGoal)}
          onChange={onChange}
          onBlur={settle}
          style={styles.cell}
          inputStyle={styles.figure}
        />
      </Row>
      <TimeVerdict verdict={verdict} onUse={(sec) => onChange(formatDuration(sec))} />
      {errors.noGoal ? <FieldError>{errors.noGoal}</FieldError> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { width: '38%', minWidth: 116 },
  figure: { ...Type.title, color: Colors.accent },
});
