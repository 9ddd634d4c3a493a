// The second part of setup: the times an athlete starts from, typed or pasted.
import { DIVISIONS, METRIC_CODES } from '../../data/race.js';
import { baselineKind, withResult } from '../../domain/targets/setupForm.js';
import FieldError from '../fields/FieldError.js';
import Segments from '../fields/Segments.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import PasteResultCard from '../scoreboard/PasteResultCard.js';
import BaselineRow from './BaselineRow.js';

const KINDS = { fresh: 'Timed fresh', raceDay: 'From a race' };
const DOUBLES_HINT = 'A station from a race is your team’s time. A fresh one is kept as solo.';

function UntimedRun({ checked, error, onChange }) {
  return (
    <>
      <Tap role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
        <Row>
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            tone={checked ? 'accent' : 'secondary'}
          />
          <AppText variant="small" tone={checked ? 'text' : 'secondary'} grow>
            I haven&apos;t timed it
          </AppText>
        </Row>
      </Tap>
      {error ? <FieldError>{error}</FieldError> : null}
    </>
  );
}

export default function BaselineFields({ form, change, errors }) {
  const { division, weightUnit } = form;
  return (
    <>
      <PasteResultCard onApply={(result) => change(withResult(form, result))} />
      <Segments
        label="How your times were set"
        hideLabel
        hint={DIVISIONS[division].doubles ? DOUBLES_HINT : undefined}
        choices={KINDS}
        value={form.defaultKind}
        onChange={(defaultKind) => change({ defaultKind })}
      />
      <Card gap="md">
        {METRIC_CODES.map((metric) => (
          <Column key={metric}>
            <BaselineRow
              {...{ metric, division, weightUnit, change }}
              text={form.times[metric]}
              kind={baselineKind(form, metric)}
              refused={metric in errors}
            />
            {metric === 'run1k' && form.times.run1k.trim() === '' && (
              <UntimedRun
                checked={form.runUntimed}
                error={errors.runUntimed}
                onChange={(runUntimed) => change({ runUntimed })}
              />
            )}
          </Column>
        ))}
      </Card>
    </>
  );
}
