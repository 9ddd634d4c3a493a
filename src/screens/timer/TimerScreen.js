// The timer: a workout about to start, under way, or over and waiting for its log.
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/kit/AppText.js';
import Column from '../../components/kit/Column.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import ChangeSetSheet from '../../components/timer/ChangeSetSheet.js';
import Clock from '../../components/timer/Clock.js';
import HugeButton from '../../components/timer/HugeButton.js';
import StepStrip from '../../components/timer/StepStrip.js';
import StepView from '../../components/timer/StepView.js';
import TimerControls from '../../components/timer/TimerControls.js';
import WorkoutEnd from '../../components/timer/WorkoutEnd.js';
import WorkoutOverview from '../../components/timer/WorkoutOverview.js';
import { Spacing } from '../../constants/theme.js';
import { logTitle } from '../../domain/logs/logs.js';
import { timedLog } from '../../domain/timer/timedLog.js';
import { describePlace } from '../../domain/timer/wording.js';
import { useLeaveWhen } from '../../hooks/useLeaveWhen.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useTimer, useTiming } from '../../hooks/useTimer.js';

const SHRINK = { icon: 'chevron-down', label: 'Shrink the timer' };

function MuteButton() {
  const muted = useStoreState('timer', (timer) => timer.muted);
  const { setMuted } = useTimer();
  return (
    <RoundButton
      role="switch"
      aria-checked={!muted}
      label="Sound"
      icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
      onPress={() => setMuted(!muted)}
    />
  );
}

function Place() {
  const timing = useTiming();
  return (
    <Column gap="xs" style={styles.header}>
      <StepStrip timing={timing} />
      <Row spread>
        <AppText variant="small" tone="secondary">
          {describePlace(timing)}
        </AppText>
        <Clock name="total" variant="small" tone="secondary" />
      </Row>
    </Column>
  );
}

function Step() {
  const timing = useTiming();
  const [changing, setChanging] = useState(null);
  return (
    <>
      <StepView timing={timing} onChange={setChanging} />
      {changing !== null && (
        <ChangeSetSheet timing={timing} index={changing} onClose={() => setChanging(null)} />
      )}
    </>
  );
}

/** A workout that has `justEnded` goes straight on to its log. */
function End({ justEnded }) {
  const timing = useTiming();
  const { openTimedLog } = useOpenLog();
  const { log } = timedLog(timing, useLibrary());
  const openLog = log.items.length > 0 && (() => openTimedLog(log));
  const onShown = useEffectEvent(() => {
    if (justEnded && openLog && !timing.progress.forgotten) openLog();
  });
  useEffect(() => onShown(), []);
  return <WorkoutEnd timing={timing} onLog={openLog} />;
}

// Its parts follow the timer themselves, so that the frame does not redraw between steps.
export default function TimerScreen() {
  const library = useLibrary();
  const { start } = useTimer();
  const workout = useStoreState('timer', ({ timing }) => timing?.workout);
  const status = useStoreState('timer', ({ timing }) => timing?.progress.status);
  const [hasRun, setHasRun] = useState(false);
  if (!hasRun && status !== 'ended') setHasRun(true);
  useLeaveWhen(!workout?.session);
  if (!workout?.session) return <Screen />;

  const frame = { title: logTitle(workout.session, library), action: <MuteButton /> };
  if (status === 'ready') {
    return (
      <Screen {...frame} footer={<HugeButton label="Start" onPress={start} />}>
        <WorkoutOverview workout={workout} />
      </Screen>
    );
  }
  if (status === 'ended') {
    return (
      <Screen {...frame} back={SHRINK}>
        <End justEnded={hasRun} />
      </Screen>
    );
  }
  return (
    <Screen {...frame} back={SHRINK} header={<Place />} footer={<TimerControls />}>
      <Step />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: Spacing.gutter } });
