// Before a change of division is saved: the goal there, what is set aside, and what comes back.
import { useState } from 'react';
import { DIVISIONS } from '../../data/race.js';
import { checkSetup } from '../../domain/targets/setupChecks.js';
import { formatDuration } from '../../utils/durations.js';
import FieldError from '../fields/FieldError.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';
import MetricIcon from '../scoreboard/MetricIcon.js';
import GoalField from './GoalField.js';

const errorsWith = (form, goal) =>
  checkSetup({ ...form, goal }, { part: 'targets', savedRaceDate: form.raceDate });

function Times({ title, times }) {
  if (times.length === 0) return null;
  return (
    <Card gap="sm" label={title}>
      <AppText variant="overline" tone="secondary">
        {title}
      </AppText>
      {times.map(({ id, metric, label, sec }) => (
        <Row key={id} accessible>
          <MetricIcon metric={metric} size={18} />
          <AppText variant="small" grow>
            {label}
          </AppText>
          <AppText variant="small" weight="semibold" tabular>
            {formatDuration(sec)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

// A sheet hears of its owner's state a moment late, which would undo each key, so this keeps its own text.
function NewGoal({ form, onChange }) {
  const [goal, setGoal] = useState(form.goal);
  const { noGoal, splits } = errorsWith(form, goal);
  function type(text) {
    setGoal(text);
    onChange(text);
  }
  return (
    <>
      <GoalField
        title="Your goal there"
        form={{ ...form, goal }}
        errors={{ noGoal }}
        onChange={type}
      />
      {splits ? <FieldError>{splits}</FieldError> : null}
    </>
  );
}

export default function DivisionChangeSheet({ form, review, onSave, onClose }) {
  const [goal, setGoal] = useState(form.goal);
  const footer = (
    <AppButton
      label="Change division"
      disabled={Object.keys(errorsWith(form, goal)).length > 0}
      onPress={() => onSave({ goal })}
    />
  );
  return (
    <Sheet visible title={`Change to ${DIVISIONS[form.division].label}`} {...{ footer, onClose }}>
      <AppText variant="small" tone="secondary">
        The work is different, so some times no longer compare. Nothing is deleted: change back, and
        they return.
      </AppText>
      <NewGoal form={form} onChange={setGoal} />
      <Times title="Restored" times={review.restored} />
      <Times title="Set aside" times={review.setAside} />
    </Sheet>
  );
}
