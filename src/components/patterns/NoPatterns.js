// Patterns before the first log.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import AppButton from '../kit/AppButton.js';
import EmptyState from '../kit/EmptyState.js';

export default function NoPatterns({ compact }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      compact={compact}
      icon="pulse"
      title="No debriefs yet"
      message="Note how each day felt, and your weeks start to show what helps and what hurts."
    >
      <AppButton
        kind={compact ? 'secondary' : 'primary'}
        icon="create-outline"
        label="Write a debrief"
        onPress={() => navigation.navigate(Routes.LogSession)}
      />
    </EmptyState>
  );
}
