// The Session Editor's own fields, above and below its items, which are the `children`.
import { StyleSheet } from 'react-native';
import { INTENSITIES, PHASES, PURPOSES, SESSION_TYPES } from '../../data/vocabulary.js';
import { NO_PHASE } from '../../domain/blocks/sessionForm.js';
import { formatDay } from '../../utils/days.js';
import DateField from '../fields/DateField.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import Row from '../kit/Row.js';
import SectionTitle from '../kit/SectionTitle.js';
import DraftField from './DraftField.js';

const PHASE_CHOICES = { [NO_PHASE]: 'Not set', ...PHASES };
const shortDay = (day) => formatDay(day);

export default function SessionFields({ block, form, errors, estimatedMinutes, change, children }) {
  const bind = (name) => ({ name, change, value: form[name], error: errors[name] });

  return (
    <>
      <DraftField
        as={TextField}
        label="Title"
        placeholder="Sleds and wall balls"
        {...bind('title')}
      />
      <Row wrap align="flex-start">
        <DraftField
          as={DateField}
          label="Date"
          format={shortDay}
          min={block.startDate}
          max={block.endDate}
          style={styles.date}
          {...bind('date')}
        />
        <DraftField
          as={SelectField}
          label="Type"
          choices={SESSION_TYPES}
          style={styles.type}
          {...bind('type')}
        />
      </Row>
      {children}
      <SectionTitle title="Details" />
      <DraftField
        as={TextField}
        label="Notes"
        multiline
        placeholder="What this session is for"
        {...bind('notes')}
      />
      <DraftField
        as={Segments}
        label="Effort"
        choices={INTENSITIES}
        hint="Hard is 7 out of 10 or more."
        {...bind('intensity')}
      />
      <Row align="flex-start">
        <DraftField as={SelectField} grow label="Purpose" choices={PURPOSES} {...bind('purpose')} />
        <DraftField
          as={SelectField}
          grow
          label="Phase"
          choices={PHASE_CHOICES}
          {...bind('phase')}
        />
      </Row>
      <DraftField
        as={TextField}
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

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 150 },
  type: { flexGrow: 1, flexBasis: 192 },
});
