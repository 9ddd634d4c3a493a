// Adds an exercise to the library, or edits one.
import ExerciseForm from '../../components/library/ExerciseForm.js';
import MissingExercise from '../../components/library/MissingExercise.js';
import { useLibrary } from '../../hooks/useRecords.js';

export default function ExerciseFormScreen({ route }) {
  const { exerciseId, name } = route.params ?? {};
  const exercise = useLibrary().get(exerciseId);
  if (exerciseId && !exercise) return <MissingExercise />;
  return <ExerciseForm exercise={exercise} suggestedName={name} />;
}
