// What Block Detail says about a block that is being written or still has empty slots.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { leftAsItIs } from '../../domain/generation/openings.js';
import { describeProgress } from '../../domain/generation/progress.js';
import { put } from '../../domain/records/changes.js';
import { useGeneration } from '../../hooks/useGeneration.js';
import { useSave } from '../../hooks/useSave.js';
import { useOnline } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import RetryButton from './RetryButton.js';

const ENDINGS = { complete: 'Skipped by the AI', failed: 'Failed' };

export default function GenerationBanner({ block }) {
  const navigation = useNavigation();
  const generation = useGeneration(block.id);
  const online = useOnline();
  const save = useSave();
  if (!generation) return null;

  const watch = () => navigation.navigate(Routes.Generation, { blockId: block.id });
  if (generation.stage !== 'ended') {
    return (
      <Banner
        tone="accent"
        icon="sparkles"
        title={generation.stage === 'writing' ? 'Writing sessions' : 'Writing on another device'}
        detail={describeProgress(generation)}
        onPress={watch}
      />
    );
  }
  if (generation.empty === 0) return null;

  const leave = () =>
    save([put('blocks', leftAsItIs(block))], { message: 'Block left as it is', undo: true });
  return (
    <Banner
      title={`${ENDINGS[block.genStatus] ?? 'Partial'}: ${countOf(generation.empty, 'session')} still to write`}
      detail={online ? generation.error : 'Retrying needs a connection'}
    >
      <Row>
        <RetryButton blockId={block.id} grow onStarted={watch} />
        <RoundButton icon="close" label="Leave the block as it is" onPress={leave} />
      </Row>
    </Banner>
  );
}
