// Narrows the library to one category, or to what is archived.
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { CATEGORIES } from '../../data/vocabulary.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

const SHELVES = { all: 'All', ...CATEGORIES, archived: 'Archived' };

export default function ShelfChips({ value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="radiogroup" aria-label="Show" style={styles.chips}>
        {Object.entries(SHELVES).map(([shelf, label]) => (
          <Chip
            key={shelf}
            label={label}
            selected={shelf === value}
            onPress={() => onChange(shelf)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: Spacing.gutter, paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
});
