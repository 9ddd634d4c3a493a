// The first part of setup: name, units and division.
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import { bindFields } from '../fields/bindFields.js';
import Row from '../kit/Row.js';
import DivisionPicker from './DivisionPicker.js';

export default function ProfileFields({ form, change, errors }) {
  const bind = bindFields({ form, errors, change });
  return (
    <>
      <TextField
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        {...bind('displayName')}
      />
      <Row gap="md" align="flex-end">
        <Segments
          grow
          label="Weight unit"
          choices={{ kg: 'kg', lb: 'lb' }}
          {...bind('weightUnit')}
        />
        <Segments
          grow
          label="Distance unit"
          choices={{ km: 'km', mi: 'mi' }}
          {...bind('distanceUnit')}
        />
      </Row>
      <DivisionPicker weightUnit={form.weightUnit} {...bind('division')} />
    </>
  );
}
