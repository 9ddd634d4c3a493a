// What a screen shows once its block or session has been deleted, here or on another device.
import EmptyState from '../kit/EmptyState.js';
import Screen from '../kit/Screen.js';

export default function GoneScreen({ what = 'block' }) {
  return (
    <Screen title="Plan">
      <EmptyState
        icon="calendar-clear-outline"
        title={`This ${what} was deleted`}
        message="Anything you logged from it is still in History."
      />
    </Screen>
  );
}
