// One choice among a few. `choices` maps each value to its label. In a card it is `inset`.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../../constants/theme.js';
import Chip from '../kit/Chip.js';
import Field from './Field.js';
import Row from '../kit/Row.js';

// Choices with less of the screen than this each share it by the length of their words.
const EQUAL_WIDTH = 100;

export default function Segments({ choices, value, onChange, inset, wrap, ...field }) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, Size.column) / fontScale / Object.keys(choices).length;
  return (
    <Field {...field}>
      <Row
        role="radiogroup"
        aria-label={field.label}
        wrap={wrap}
        gap="none"
        align="stretch"
        style={[styles.track, inset && styles.inset]}
      >
        {Object.entries(choices).map(([choice, label]) => (
          <Chip
            key={choice}
            label={label}
            selected={choice === value}
            onPress={() => onChange(choice)}
            style={[styles.segment, room < EQUAL_WIDTH ? styles.fitted : styles.equal]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: Colors.card, borderRadius: Radius.card, padding: Spacing.xs },
  inset: { backgroundColor: Colors.surface },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: {
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.input,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});
