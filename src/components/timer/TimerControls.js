// What comes next, one huge button, and the three small ones.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { canGoBack } from '../../domain/timer/progress.js';
import { nextWork } from '../../domain/timer/wording.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import { useTimer, useTiming } from '../../hooks/useTimer.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import HugeButton from './HugeButton.js';
import { stepLook } from './stepLook.js';

const ROOM_FOR_ICONS = 360;
const DONE_LABELS = { rest: 'End rest', transition: 'Go', leadIn: 'Go now' };

function NextLine({ timing }) {
  const itemFormat = useItemFormat();
  const next = nextWork(timing, itemFormat);
  const { icon, tone } = next
    ? stepLook(next.step, itemFormat.library)
    : { icon: 'flag', tone: 'ahead' };
  return (
    <Row gap="md" style={styles.next}>
      <AppText variant="overline" tone="secondary">
        Next
      </AppText>
      <Icon name={icon} size={24} tone={tone} />
      <AppText variant="heading" numberOfLines={2} grow>
        {next?.words ?? 'Finish'}
      </AppText>
    </Row>
  );
}

function SmallButtons({ paused, canBack }) {
  const { send } = useTimer();
  const hasRoom = useWindowDimensions().width >= ROOM_FOR_ICONS;
  const button = (type, icon, label) => ({
    grow: true,
    kind: 'secondary',
    icon: hasRoom ? icon : undefined,
    label,
    onPress: () => send({ type }),
  });
  return (
    <Row>
      <AppButton {...button('back', 'arrow-undo-outline', 'Back')} disabled={!canBack} />
      <AppButton
        {...(paused ? button('finish', 'stop', 'Finish') : button('pause', 'pause', 'Pause'))}
      />
      <AppButton {...button('skip', 'play-skip-forward-outline', 'Skip')} />
    </Row>
  );
}

export default function TimerControls() {
  const timing = useTiming();
  const { send } = useTimer();
  const { steps, progress } = timing;
  const { kind, part } = steps[progress.index];
  const paused = progress.status === 'paused';
  const done = DONE_LABELS[kind] ?? (part.group?.kind === 'amrap' ? 'Round done' : 'Done');
  return (
    <>
      <NextLine timing={timing} />
      <HugeButton
        label={paused ? 'Resume' : done}
        onPress={() => send({ type: paused ? 'resume' : 'done' })}
      />
      <SmallButtons paused={paused} canBack={canGoBack(progress, steps)} />
    </>
  );
}

const styles = StyleSheet.create({
  next: {
    minHeight: 48,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.card,
    backgroundColor: Colors.card,
  },
});
