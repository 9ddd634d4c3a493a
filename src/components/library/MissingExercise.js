// Stands where an exercise's screen was when the exercise is deleted, here or on another device.
import EmptyState from '../kit/EmptyState.js';
import Screen from '../kit/Screen.js';

export default function MissingExercise() {
  return (
    <Screen title="Exercise">
      <EmptyState
        icon="barbell-outline"
        title="This exercise was deleted"
        message="Go back to see what is in your library."
      />
    </Screen>
  );
}
