// The Session Editor's own fields, above and below its items, which are the `children`.
import { StyleSheet } from 'react-native';
import { INTENSITIES, PHASES, PURPOSES, SESSION_TYPES } from '../../data/vocabulary.js';
import { NO_PHASE } from '../../domain/blocks/sessionForm.js';
import { formatDay } from '../../utils/days.js';
import DateField from '../fields/DateField.js';
import Field from '../fields/Field.js';
import InputBox from '../fields/InputBox.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import { bindFields } from '../fields/bindFields.js';
import AppText from '../kit/AppText.js';
import Later from '../kit/Later.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';

const PHASE_CHOICES = { [NO_PHASE]: 'Not set', ...PHASES };
const shortDay = (day) => formatDay(day);

export default function SessionFields({
  block,
  logged,
  form,
  errors,
  estimatedMinutes,
  change,
  children,
}) {
  const bind = bindFields({ form, errors, change });

  return (
    <>
      <TextField label="Title" placeholder="Sleds and wall balls" {...bind('title')} />
      <Row wrap align="flex-start">
        {logged ? (
          <Field label="Date" hint="Logged, so it stays" style={styles.half}>
            <InputBox icon="checkmark-circle">
              <AppText tone="secondary">{formatDay(form.date)}</AppText>
            </InputBox>
          </Field>
        ) : (
          <DateField
            label="Date"
            format={shortDay}
            min={block.startDate}
            max={block.endDate}
            style={styles.half}
            {...bind('date')}
          />
        )}
        <SelectField label="Type" choices={SESSION_TYPES} style={styles.type} {...bind('type')} />
      </Row>
      {children}
      <Later>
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
        <Row wrap align="flex-start">
          <SelectField
            style={styles.half}
            label="Purpose"
            choices={PURPOSES}
            {...bind('purpose')}
          />
          <SelectField
            style={styles.half}
            label="Phase"
            choices={PHASE_CHOICES}
            {...bind('phase')}
          />
        </Row>
        <TextField
          label="Minutes"
          icon="time-outline"
          inputMode="numeric"
          placeholder={estimatedMinutes ? `About ${estimatedMinutes}` : 'Optional'}
          hint="Left blank, it is worked out from the items."
          {...bind('minutes')}
        />
      </Later>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 150 },
  type: { flexGrow: 1, flexBasis: 192 },
});
