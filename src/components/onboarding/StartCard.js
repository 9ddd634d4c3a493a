// What the athlete has timed lately: a run of any length, or 2 km on an erg.
import { useState } from 'react';
import { metricInSentence } from '../../domain/race/standards.js';
import { RUN_DISTANCES } from '../../domain/targets/setupForm.js';
import FieldError from '../fields/FieldError.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import StartingTime from './StartingTime.js';

const CHOICES = { ...RUN_DISTANCES, other: 'Other', erg: 'Erg' };
const ERGS = { row: '2 km row', skiErg: '2 km SkiErg' };

function UntimedRun({ checked, onChange }) {
  return (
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
  );
}

function RunFields(fields) {
  const { form, errors, change } = fields;
  const [distance, unit] = form.otherRun ?? ['', form.distanceUnit];
  const named = RUN_DISTANCES[form.runDistance];
  return (
    <>
      {!named && (
        <TextField
          label={`Distance in ${unit}`}
          inputMode="decimal"
          enterKeyHint="done"
          value={distance}
          error={errors.otherRun}
          onChange={(text) => change({ otherRun: text ? [text, unit] : null })}
        />
      )}
      <StartingTime {...fields} metric="run1k" label={named ? `${named} run` : 'Run time'} />
      {form.recent.run1k.trim() === '' && (
        <UntimedRun checked={form.runUntimed} onChange={(runUntimed) => change({ runUntimed })} />
      )}
    </>
  );
}

export default function StartCard(fields) {
  const { form, errors, change } = fields;
  const timedErg = Object.keys(ERGS).find((metric) => form.recent[metric]);
  const [erg, setErg] = useState(form.recent.run1k ? null : timedErg);

  function choose(choice) {
    setErg(choice === 'erg' ? (timedErg ?? 'row') : null);
    if (choice !== 'erg') change({ runDistance: choice });
  }

  return (
    <Card selected gap="sm">
      <Segments
        inset
        label="What you timed"
        hideLabel
        choices={CHOICES}
        value={erg ? 'erg' : form.runDistance}
        onChange={choose}
      />
      {erg ? (
        <>
          <Segments
            inset
            label="Which erg"
            hideLabel
            choices={ERGS}
            value={erg}
            onChange={setErg}
          />
          <StartingTime
            key={erg}
            {...fields}
            metric={erg}
            label={`2 km ${metricInSentence(erg)} time`}
          />
        </>
      ) : (
        <RunFields {...fields} />
      )}
      {errors.runUntimed ? <FieldError>{errors.runUntimed}</FieldError> : null}
    </Card>
  );
}
