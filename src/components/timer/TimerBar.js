// The timer, shrunk to a bar: a rest between sets, or the way back to a workout.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Colors, Spacing } from '../../constants/theme.js';
import { logTitle } from '../../domain/logs/logs.js';
import { stepName } from '../../domain/timer/wording.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useTimer, useTiming } from '../../hooks/useTimer.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import Titled from '../kit/Titled.js';
import Clock from './Clock.js';
import { stepLook } from './stepLook.js';

const MORE_SEC = 15;
const STATUSES = { paused: 'Paused', ended: 'Finished, not saved yet' };

function TimeLeft() {
  const share = useStoreState('timer', ({ clocks }) => clocks?.shareLeft ?? 1);
  return (
    <View style={styles.track}>
      <View style={[styles.track, styles.left, { width: `${share * 100}%` }]} />
    </View>
  );
}

function Rest() {
  const { send } = useTimer();
  return (
    <Row style={styles.bar}>
      <AppText variant="small" tone="secondary">
        Rest
      </AppText>
      <Clock name="main" variant="figure" grow />
      <Chip label={`+${MORE_SEC} s`} onPress={() => send({ type: 'extend', sec: MORE_SEC })} />
      <Chip label="Skip" spokenLabel="Skip rest" onPress={() => send({ type: 'finish' })} />
    </Row>
  );
}

function Workout({ timing: { workout, steps, progress } }) {
  const navigation = useNavigation();
  const library = useLibrary();
  const step = steps[progress.index];
  const icon = progress.status === 'ended' ? 'flag' : stepLook(step, library).icon;
  return (
    <Tap
      accessibilityHint="Opens the timer"
      onPress={() => navigation.navigate(Routes.Timer)}
      style={styles.bar}
    >
      <Row gap="md">
        <Icon name={icon} size={26} tone="accent" />
        <Titled
          title={STATUSES[progress.status] ?? stepName(step, library)}
          detail={logTitle(workout.session, library)}
          detailVariant="caption"
          numberOfLines={1}
        />
        <Clock name="main" variant="figure" />
        <Icon name="chevron-up" tone="secondary" />
      </Row>
    </Tap>
  );
}

export default function TimerBar({ style }) {
  const timing = useTiming();
  if (!timing || timing.progress.status === 'ready') return null;
  return (
    <View style={style}>
      <TimeLeft />
      {timing.workout.session ? <Workout timing={timing} /> : <Rest />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, backgroundColor: Colors.edgeStrong },
  left: { backgroundColor: Colors.accentFill },
  bar: { paddingHorizontal: Spacing.gutter, paddingVertical: 6, backgroundColor: Colors.surface },
});
