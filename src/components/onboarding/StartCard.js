// What the athlete has timed lately: a run of any length, or 2 km on an erg.
import findKey from 'lodash/findKey.js';
import { useState } from 'react';
import { metricInSentence } from '../../domain/race/standards.js';
import { RUN_DISTANCES, withTime } from '../../domain/targets/setupForm.js';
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
      <StartingTime
        {...fields}
        metric="run1k"
        label={named ? `${named} run` : 'Run time'}
        text={form.times.run1k}
        onChange={(text) => change((latest) => withTime(latest, { metric: 'run1k', text }))}
      />
      {form.times.run1k.trim() === '' && (
        <UntimedRun checked={form.runUntimed} onChange={(runUntimed) => change({ runUntimed })} />
      )}
    </>
  );
}

export default function StartCard(fields) {
  const { form, errors, change } = fields;
  const timedErg = findKey(form.longErgs);
  const [erg, setErg] = useState(form.times.run1k ? null : timedErg);

  function choose(choice) {
    setErg(choice === 'erg' ? (timedErg ?? 'row') : null);
    if (choice !== 'erg') change({ runDistance: choice });
  }

  return (
    <Card selected gap="sm">
      <Segments
        label="What you timed"
        hideLabel
        choices={CHOICES}
        value={erg ? 'erg' : form.runDistance}
        onChange={choose}
      />
      {erg ? (
        <>
          <Segments label="Which erg" hideLabel choices={ERGS} value={erg} onChange={setErg} />
          <StartingTime
            {...fields}
            metric={erg}
            label={`2 km ${metricInSentence(erg)} time`}
            text={form.longErgs[erg] ? form.times[erg] : ''}
            onChange={(text) =>
              change((latest) => withTime(latest, { metric: erg, text, isLong: true }))
            }
          />
        </>
      ) : (
        <RunFields {...fields} />
      )}
      {errors.runUntimed ? <FieldError>{errors.runUntimed}</FieldError> : null}
    </Card>
  );
}
