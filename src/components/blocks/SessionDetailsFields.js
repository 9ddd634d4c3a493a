// The Session Editor's fields below the items: notes, and what totals and Plan check go by.
import { INTENSITIES, PHASES, PURPOSES } from '../../data/vocabulary.js';
import { NO_PHASE } from '../../domain/blocks/sessionForm.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

const PHASE_CHOICES = { [NO_PHASE]: 'Not set', ...PHASES };

export default function SessionDetailsFields({ form, errors, estimatedMinutes, change }) {
  const bind = (name) => ({
    value: form[name],
    error: errors[name],
    onChange: (value) => change({ [name]: value }),
  });

  return (
    <>
      <SectionTitle title="Details" />
      <TextField
        label="Notes"
        multiline
        placeholder="What this session is for"
        {...bind('notes')}
      />
      <Segments
        label="Effort"
        choices={INTENSITIES}
        hint="Hard is 7 out of 10 or more."
        {...bind('intensity')}
      />
      <Row align="flex-start">
        <SelectField grow label="Purpose" choices={PURPOSES} {...bind('purpose')} />
        <SelectField grow label="Phase" choices={PHASE_CHOICES} {...bind('phase')} />
      </Row>
      <TextField
        label="Minutes"
        icon="time-outline"
        inputMode="numeric"
        placeholder={estimatedMinutes ? `About ${estimatedMinutes}` : 'Optional'}
        hint="Left blank, it is worked out from the items."
        {...bind('minutes')}
      />
    </>
  );
}
