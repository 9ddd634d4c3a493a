// What is left of a replan that saved nothing: why, and the ways on.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { describeUnchanged } from '../../domain/generation/progress.js';
import SignInAgainButton from '../account/SignInAgainButton.js';
import AppButton from '../kit/AppButton.js';
import EmptyState from '../kit/EmptyState.js';
import Screen from '../kit/Screen.js';

export default function UnchangedPlan({ blockId, run, onLeave }) {
  const navigation = useNavigation();
  const replanWith = (writer) =>
    navigation.replace(Routes.GenerateAsk, { blockId, mode: 'replan', writer });
  const footer = (
    <>
      <AppButton icon="flash" label="Build it for me" onPress={() => replanWith('planner')} />
      {run.needsSignIn ? (
        <SignInAgainButton kind="secondary" />
      ) : (
        <AppButton
          kind="secondary"
          icon="sparkles"
          label="Try AI again"
          onPress={() => replanWith('ai')}
        />
      )}
      <AppButton kind="text" label="View block" onPress={onLeave} />
    </>
  );
  return (
    <Screen title="Replan from today" onBack={onLeave} footer={footer}>
      <EmptyState
        icon="shield-checkmark"
        title={describeUnchanged(run)}
        message={run.error ?? 'No new session was saved.'}
      />
    </Screen>
  );
}
