// A block being written: its outline at once, then each session as it is saved.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import FinishButtons from '../../components/generation/FinishButtons.js';
import FootNote from '../../components/generation/FootNote.js';
import ProgressCard from '../../components/generation/ProgressCard.js';
import SlotList from '../../components/generation/SlotList.js';
import UnchangedPlan from '../../components/generation/UnchangedPlan.js';
import AppButton from '../../components/kit/AppButton.js';
import Banner from '../../components/kit/Banner.js';
import Column from '../../components/kit/Column.js';
import { feelSuccess } from '../../components/kit/haptics.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { outlineRemaining } from '../../domain/generation/outlining.js';
import { inWeeks, withSlots } from '../../domain/generation/progress.js';
import {
  useAthleteFacts,
  useGeneration,
  useRun,
  useUndoReplan,
} from '../../hooks/useGeneration.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { countOf } from '../../utils/words.js';

const LINGER_MS = 1500;

export default function GenerationScreen({ navigation, route }) {
  const { blockId } = route.params;
  const stores = useStores();
  const generation = useGeneration(blockId);
  const run = useRun(blockId);
  const undo = useUndoReplan(blockId);
  const facts = useAthleteFacts({ skip: run.running });
  const online = useOnline();
  const focused = useIsFocused();
  const notify = useNotice();
  useTapShield(generation?.stage);

  const showBlock = () => navigation.popTo(Routes.BlockDetail, { blockId });
  const openSession = ({ id }) =>
    navigation.navigate(Routes.SessionEditor, { blockId, sessionId: id });

  const isDone = generation?.stage === 'ended' && generation.empty === 0 && !run.unchanged;
  const moveOn = useEffectEvent(() => {
    const action = undo && { label: 'Undo', onPress: undo };
    notify({ message: `${countOf(generation?.written, 'session')} saved`, action });
    showBlock();
  });
  useEffect(() => {
    if (!isDone || !focused) return undefined;
    feelSuccess();
    const timer = setTimeout(moveOn, LINGER_MS);
    return () => clearTimeout(timer);
  }, [isDone, focused]);

  if (run.unchanged) return <UnchangedPlan blockId={blockId} run={run} onLeave={showBlock} />;
  // A failed replan gives a manual block back a moment before its run ends.
  if (!generation) return run.running ? null : <GoneScreen />;

  const { plan, stage, empty, nextDay } = generation;
  const { block } = plan;
  const outline = run.running ? run.outline : outlineRemaining(plan, { facts });
  const weeks = inWeeks(block, withSlots(generation.days, outline));
  const canRetry = stage === 'ended' && empty > 0;
  const header = (
    <Column gap="sm" style={styles.header}>
      <ProgressCard generation={generation} weeks={weeks} />
      {canRetry && run.error && <Banner tone="error" title={run.error} />}
    </Column>
  );
  const footer =
    stage === 'writing' ? (
      <>
        <AppButton
          kind="secondary"
          icon="stop"
          label="Stop"
          onPress={() => stores.generation.getState().stop(blockId)}
        />
        <FootNote>Sessions are saved as they arrive</FootNote>
      </>
    ) : (
      <>
        {canRetry && <FinishButtons plan={plan} onBuilt={showBlock} />}
        {canRetry && !online && <FootNote warns>Retrying needs a connection</FootNote>}
        <AppButton kind={isDone ? 'primary' : 'secondary'} label="View block" onPress={showBlock} />
      </>
    );

  return (
    <Screen title={block.name} onBack={showBlock} scroll={false} header={header} footer={footer}>
      <SlotList weeks={weeks} nextDay={stage === 'writing' ? nextDay : null} onOpen={openSession} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
});
