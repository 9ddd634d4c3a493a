// The fields of one weekly class, one trip or one other race.
import { StyleSheet } from 'react-native';
import { EQUIPMENT, INTENSITIES, SESSION_TYPES } from '../../data/vocabulary.js';
import { DAY_NAMES } from '../../domain/generation/askWording.js';
import { TRAINING_AWAY, usualTitleOf, withFirstDay } from '../../domain/generation/lifeForm.js';
import { useToday } from '../../hooks/useToday.js';
import ChipsField from '../fields/ChipsField.js';
import DateField from '../fields/DateField.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import { bindFields } from '../fields/bindFields.js';
import Row from '../kit/Row.js';

export default function LifeEntryFields({ list, entry, errors, onChange }) {
  const today = useToday();
  const bind = bindFields({ form: entry, errors, change: onChange });

  if (list === 'fixedSessions') {
    return (
      <>
        <TextField label="Class name" placeholder={usualTitleOf(entry)} {...bind('title')} />
        <Row gap="md" align="flex-start">
          <SelectField
            grow
            label="Every"
            choices={DAY_NAMES}
            value={String(entry.weekday)}
            onChange={(weekday) => onChange({ weekday: Number(weekday) })}
          />
          <TextField
            label="Minutes"
            inputMode="numeric"
            placeholder="60"
            style={styles.minutes}
            {...bind('minutes')}
          />
        </Row>
        <SelectField label="Type" choices={SESSION_TYPES} {...bind('type')} />
        <Segments inset label="Effort" choices={INTENSITIES} {...bind('intensity')} />
      </>
    );
  }
  if (list === 'away') {
    return (
      <>
        <DateField
          label="First day away"
          {...bind('from')}
          onChange={(from) => onChange(withFirstDay(entry, from))}
        />
        <DateField label="Last day away" min={entry.from ?? today} {...bind('to')} />
        <Segments inset label="Training there" choices={TRAINING_AWAY} {...bind('training')} />
        {entry.training === 'kit' && (
          <ChipsField
            label="Equipment there"
            choices={EQUIPMENT}
            values={entry.kit}
            onChange={(kit) => onChange({ kit })}
          />
        )}
      </>
    );
  }
  return (
    <>
      <DateField
        label="Race day"
        min={today}
        hint="It gets two easy days before and three after."
        {...bind('date')}
      />
      <TextField label="Race name (optional)" placeholder="Half marathon" {...bind('title')} />
    </>
  );
}

const styles = StyleSheet.create({ minutes: { width: 84 } });
