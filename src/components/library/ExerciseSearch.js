// The search field above a list of exercises. Other props go to the input.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { prepareSearch } from '../../domain/library/search.js';
import { useLibrary } from '../../hooks/useRecords.js';
import TextField from '../fields/TextField.js';
import RoundButton from '../kit/RoundButton.js';

export default function ExerciseSearch({ value, onChange, ...input }) {
  const library = useLibrary();
  return (
    <TextField
      hideLabel
      icon="search"
      label="Search exercises"
      placeholder="Search exercises"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onFocus={() => prepareSearch(library)}
      trailing={
        value !== '' && (
          <RoundButton
            plain
            icon="close-circle"
            label="Clear search"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
      style={styles.field}
      {...{ value, onChange }}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
  clear: { marginRight: -Spacing.md },
});
