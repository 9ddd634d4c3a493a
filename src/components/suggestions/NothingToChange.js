// What a preview shows once its reason has gone, here or on another device.
import EmptyState from '../kit/EmptyState.js';
import Screen from '../kit/Screen.js';

export default function NothingToChange() {
  return (
    <Screen title="Suggested change">
      <EmptyState
        icon="checkmark-circle"
        tone="ahead"
        title="Nothing to change"
        message="This has been dealt with, or no longer applies."
      />
    </Screen>
  );
}
