// One exercise in a list. The rows of a section join up into a single card.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { describeExercise } from '../../domain/scoreboard/exerciseWording.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';
import { exerciseLook } from './exerciseLook.js';

export default function ExerciseRow({ exercise, profile, first, last, actionIcon, onPress }) {
  const look = exercise.archived ? { icon: 'archive', tone: 'secondary' } : exerciseLook(exercise);
  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <ListRow
        {...look}
        title={exercise.name}
        detail={describeExercise(exercise, profile)}
        divided={!first}
        trailing={<Icon name={actionIcon} size={18} tone="secondary" />}
        onPress={() => onPress(exercise)}
      />
    </View>
  );
}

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
