// A block with no sessions, and the ways to fill it.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { useOnline } from '../../hooks/useStores.js';
import FootNote from '../generation/FootNote.js';
import AppButton from '../kit/AppButton.js';
import EmptyState from '../kit/EmptyState.js';
import FormScroll from '../kit/FormScroll.js';

export default function EmptyBlock({ block }) {
  const navigation = useNavigation();
  const online = useOnline();
  const canGenerate = block.genStatus !== 'generating';
  return (
    <FormScroll>
      <EmptyState
        icon="copy-outline"
        title="Plan one week, then repeat it"
        message="Add a week of sessions from templates or from scratch. One more step copies it across the block."
      >
        <AppButton
          kind="text"
          icon="clipboard-outline"
          label="Paste a plan"
          onPress={() => navigation.navigate(Routes.PastePlan, { blockId: block.id })}
        />
        {canGenerate && (
          <AppButton
            kind="text"
            icon="construct-outline"
            label="Build it for me"
            onPress={() =>
              navigation.navigate(Routes.GenerateAsk, { blockId: block.id, mode: 'build' })
            }
          />
        )}
        {canGenerate && (
          <AppButton
            kind="text"
            icon="sparkles"
            label="Generate with AI"
            disabled={!online}
            onPress={() => navigation.navigate(Routes.GenerateAsk, { blockId: block.id })}
          />
        )}
        {canGenerate && !online && <FootNote warns>Generating needs a connection</FootNote>}
      </EmptyState>
    </FormScroll>
  );
}
