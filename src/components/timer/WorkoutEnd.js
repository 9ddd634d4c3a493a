// A workout that is over, and not yet a log.
import { StyleSheet } from 'react-native';
import { canGoBack } from '../../domain/timer/progress.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { useTimer } from '../../hooks/useTimer.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import Clock from './Clock.js';

/** There is no `onLog` when nothing was done. */
export default function WorkoutEnd({ timing: { steps, progress }, onLog }) {
  const { send, discard } = useTimer();
  const notify = useNotice();
  useTapShield();
  const drop = () =>
    notify({ message: 'Workout discarded', action: { label: 'Undo', onPress: discard() } });
  const detail = progress.forgotten
    ? 'The timer was left running, so it ended at your last tap. You can correct the log.'
    : !onLog && 'No step was done, so there is nothing to log.';

  return (
    <>
      <Column align="center" gap="md" style={styles.summary}>
        <IconDisc icon="flag" tone="ahead" size={80} />
        <AppText role="heading" variant="display">
          Finished
        </AppText>
        <Clock huge name="total" />
        {detail && (
          <AppText tone="secondary" align="center">
            {detail}
          </AppText>
        )}
      </Column>
      {onLog && <AppButton label="Open the log" onPress={onLog} />}
      <Row gap="md">
        {canGoBack(progress, steps) && (
          <AppButton
            grow
            kind="secondary"
            icon="arrow-undo-outline"
            label="Carry on"
            onPress={() => send({ type: 'back' })}
          />
        )}
        <AppButton grow kind="secondary" icon="trash-outline" label="Discard" onPress={drop} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, justifyContent: 'center' } });
