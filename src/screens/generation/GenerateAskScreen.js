// What is to be planned: a whole block, the rest of one, or one session again.
import { useState } from 'react';
import BlockAsk from '../../components/generation/BlockAsk.js';
import RewriteAsk from '../../components/generation/RewriteAsk.js';
import AppButton from '../../components/kit/AppButton.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { suggestedBlock } from '../../domain/blocks/blockForm.js';
import { reasonToKeep } from '../../domain/generation/openings.js';
import { usePlan } from '../../hooks/useGeneration.js';
import { useNewRecord } from '../../hooks/useNewRecord.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';

const BY_HAND = 'You can still edit it by hand.';
const OBSTACLES = {
  gone: { icon: 'trash-outline', title: 'Nothing to write', message: 'It has been deleted.' },
  busy: {
    icon: 'sparkles',
    title: 'This block is being written',
    message: 'Let it finish or stop it, then come back.',
  },
  logged: {
    icon: 'checkmark-circle',
    title: 'This session is logged',
    message: `AI leaves logged sessions as they are. ${BY_HAND}`,
  },
  started: {
    icon: 'play',
    title: 'You have started this session',
    message: 'Finish its log or discard it first.',
  },
  past: {
    icon: 'time',
    title: 'This session’s day has passed',
    message: 'Move it to today or later to have it rewritten.',
  },
  race: { icon: 'flag', title: 'This is your race', message: `AI leaves it as it is. ${BY_HAND}` },
};

/** A block through race day, which is saved only once it is built. */
function FirstPlan({ navigation, route }) {
  const { raceDate } = useProfile();
  const today = useToday();
  const made = useNewRecord();
  const block = {
    ...suggestedBlock({ today: route.params.startDate ?? today, raceDate }),
    ...made,
  };
  const plan = { block, sessions: [], logs: [], today };
  return <BlockAsk isNew plan={plan} firstWriter="planner" onLeave={() => navigation.goBack()} />;
}

function SavedBlock({ navigation, route }) {
  const { blockId, mode, sessionId, writer } = route.params;
  const plan = usePlan(blockId);
  const running = useStoreState('generation', (state) => state.runs.get(blockId)?.running);
  const [wasRunning] = useState(running);
  const session = plan?.sessions.find(({ id }) => id === sessionId);
  const showBlock = () => navigation.popTo(Routes.BlockDetail, { blockId });

  function findObstacle() {
    if (mode === 'rewrite') return session ? reasonToKeep(session, plan) : 'gone';
    if (!plan) return 'gone';
    return wasRunning && running ? 'busy' : null;
  }

  const obstacle = findObstacle();
  if (obstacle) {
    return (
      <Screen title={mode === 'rewrite' ? 'Rewrite session' : 'Generate with AI'}>
        <EmptyState {...OBSTACLES[obstacle]}>
          <AppButton kind="secondary" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (mode === 'rewrite') return <RewriteAsk block={plan.block} session={session} />;
  const replan = mode === 'replan';
  const builds = mode === 'build' || (replan && plan.block.source !== 'ai');
  const firstWriter = writer ?? (builds ? 'planner' : 'ai');
  return <BlockAsk {...{ plan, replan, firstWriter }} onLeave={showBlock} />;
}

export default function GenerateAskScreen(props) {
  return props.route.params.blockId ? <SavedBlock {...props} /> : <FirstPlan {...props} />;
}
