// The timer: a workout about to start, under way, or over and waiting for its log.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

function Workout({ timing }) {
  const library = useLibrary();
  const { start } = useTimer();
  const { openTimedLog } = useOpenLog();
  const [changing, setChanging] = useState(null);
  const { status, forgotten } = timing.progress;
  const { log } = status === 'ended' ? timedLog(timing, library) : {};
  const frame = { title: logTitle(timing.workout.session, library), action: <MuteButton /> };

  const hadEnded = useRef(status === 'ended');
  const onStatus = useEffectEvent(() => {
    if (log?.items.length > 0 && !hadEnded.current && !forgotten) openTimedLog(log);
    hadEnded.current = status === 'ended';
  });
  useEffect(() => onStatus(), [status]);

  if (status === 'ready') {
    return (
      <Screen {...frame} footer={<HugeButton label="Start" onPress={start} />}>
        <WorkoutOverview workout={timing.workout} />
      </Screen>
    );
  }
  if (log) {
    return (
      <Screen {...frame} back={SHRINK}>
        <WorkoutEnd timing={timing} onLog={log.items.length > 0 && (() => openTimedLog(log))} />
      </Screen>
    );
  }

  const header = (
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
  return (
    <Screen {...frame} back={SHRINK} header={header} footer={<TimerControls timing={timing} />}>
      <StepView timing={timing} onChange={setChanging} />
      {changing !== null && (
        <ChangeSetSheet timing={timing} index={changing} onClose={() => setChanging(null)} />
      )}
    </Screen>
  );
}

export default function TimerScreen() {
  const timing = useTiming();
  useLeaveWhen(!timing?.workout.session);
  return timing?.workout.session ? <Workout timing={timing} /> : <Screen />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: Spacing.gutter } });
