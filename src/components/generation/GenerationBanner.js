// What Block Detail says about a block that is being written or still has empty days.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { leftAsItIs } from '../../domain/generation/openings.js';
import { describeProgress, describeUnchanged } from '../../domain/generation/progress.js';
import { put } from '../../domain/records/changes.js';
import { useGeneration, useRun } from '../../hooks/useGeneration.js';
import { useSave } from '../../hooks/useSave.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';
import Card from '../kit/Card.js';
import Icon from '../kit/Icon.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';
import FinishButtons from './FinishButtons.js';

const ENDINGS = { complete: 'Skipped by the AI', failed: 'Failed' };

function Trouble({ title, detail, closeLabel, onClose, children }) {
  return (
    <Card tone="behind" gap="sm">
      <Row gap="md">
        <Icon name="alert-circle" size={22} tone="behind" />
        <Titled title={title} detail={detail} variant="small" weight="semibold" />
        <RoundButton plain icon="close" label={closeLabel} onPress={onClose} style={styles.close} />
      </Row>
      {children}
    </Card>
  );
}

export default function GenerationBanner({ block }) {
  const navigation = useNavigation();
  const stores = useStores();
  const generation = useGeneration(block.id);
  const run = useRun(block.id);
  const online = useOnline();
  const save = useSave();

  if (run.unchanged) {
    return (
      <Trouble
        title={describeUnchanged(run)}
        detail={run.error}
        closeLabel="Dismiss"
        onClose={() => stores.generation.getState().dismiss(block.id)}
      />
    );
  }
  if (!generation) return null;

  const watch = () => navigation.navigate(Routes.Generation, { blockId: block.id });
  if (generation.stage !== 'ended') {
    return (
      <Banner
        tone="accent"
        icon="sparkles"
        title={generation.stage === 'writing' ? 'Writing sessions' : 'Writing on another device'}
        detail={describeProgress(generation) + (run.slow ? ' · taking longer than usual' : '')}
        onPress={watch}
      />
    );
  }
  if (generation.empty === 0) return null;

  const left = `${countOf(generation.empty, 'session')} still to ${generation.replans ? 'replan' : 'write'}`;
  return (
    <Trouble
      title={`${ENDINGS[block.genStatus] ?? 'Partial'}: ${left}`}
      detail={online ? run.error : 'Retrying needs a connection'}
      closeLabel="Leave the block as it is"
      onClose={() =>
        save([put('blocks', leftAsItIs(block))], { message: 'Block left as it is', undo: true })
      }
    >
      <FinishButtons plan={generation.plan} onRetrying={watch} />
    </Trouble>
  );
}

const styles = StyleSheet.create({ close: { margin: -Spacing.sm } });
