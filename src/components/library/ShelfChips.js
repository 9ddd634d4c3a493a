// Narrows the library to one category, or to what is archived.
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { CATEGORIES } from '../../data/vocabulary.js';
import ChoiceChips from '../fields/ChoiceChips.js';

const SHELVES = { all: 'All', ...CATEGORIES, archived: 'Archived' };

export default function ShelfChips(choice) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <ChoiceChips wrap={false} label="Show" choices={SHELVES} style={styles.chips} {...choice} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: Spacing.gutter, paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
});
