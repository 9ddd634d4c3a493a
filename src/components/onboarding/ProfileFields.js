// The first part of setup: name, units and division.
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import Row from '../kit/Row.js';
import DivisionPicker from './DivisionPicker.js';

export default function ProfileFields({ form, change, errors }) {
  const field = (name) => ({
    value: form[name],
    error: errors[name],
    onChange: (value) => change({ [name]: value }),
  });
  return (
    <>
      <TextField
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        {...field('displayName')}
      />
      <Row gap="md" align="flex-end">
        <Segments
          grow
          label="Weight unit"
          choices={{ kg: 'kg', lb: 'lb' }}
          {...field('weightUnit')}
        />
        <Segments
          grow
          label="Distance unit"
          choices={{ km: 'km', mi: 'mi' }}
          {...field('distanceUnit')}
        />
      </Row>
      <DivisionPicker weightUnit={form.weightUnit} {...field('division')} />
    </>
  );
}
