// One exercise in a list. The rows of a section join up into a single card.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryLook, Colors, Radius, Spacing } from '../../constants/theme.js';
import { describeExercise } from '../../domain/library/wording.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';

function ExerciseRow({ exercise, profile, first, last, actionIcon, onPress }) {
  const detail = describeExercise(exercise, profile);
  const look = exercise.archived
    ? { icon: 'archive', tone: 'secondary' }
    : CategoryLook[exercise.category];
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <ListRow
        {...look}
        title={exercise.name}
        detail={detail}
        label={exercise.name}
        accessibilityHint={detail}
        divided={!first}
        trailing={<Icon name={actionIcon} size={18} tone="secondary" />}
        onPress={() => onPress(exercise)}
      />
    </View>
  );
}

export default memo(ExerciseRow);

const styles = StyleSheet.create({
  row: { backgroundColor: Colors.card, paddingHorizontal: Spacing.lg },
  first: {
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
    marginTop: Spacing.sm,
  },
  last: {
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
    marginBottom: Spacing.md,
  },
});
