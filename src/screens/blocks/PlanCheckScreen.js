// Plan check: what the plan rules find in a block. It advises and never blocks.
import GoneScreen from '../../components/blocks/GoneScreen.js';
import PlanFindings from '../../components/blocks/PlanFindings.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { useBlockSessions } from '../../hooks/useBlocks.js';
import { useRecord } from '../../hooks/useRecords.js';

export default function PlanCheckScreen({ navigation, route }) {
  const { blockId } = route.params;
  const block = useRecord('blocks', blockId);
  const sessions = useBlockSessions(blockId);
  if (!block) return <GoneScreen />;

  return (
    <Screen title="Plan check">
      <PlanFindings
        block={block}
        sessions={sessions}
        onFix={({ kind }) => navigation.navigate(Routes.PlanFix, { blockId, kind })}
        onOpen={(session) =>
          navigation.navigate(Routes.SessionEditor, {
            blockId: session.blockId,
            sessionId: session.id,
          })
        }
      />
    </Screen>
  );
}
