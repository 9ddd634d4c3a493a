// A change to the plan that the coach proposes, worked out on the plan as it is now.
import { useState } from 'react';
import { readPlanCard } from '../../domain/chat/planCards.js';
import { ownAtStake } from '../../domain/suggestions/revise.js';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useStores, useStoreState } from '../../hooks/useStores.js';
import { useWholeTraining } from '../../hooks/useSuggestions.js';
import ItemLines from '../items/ItemLines.js';
import Divider from '../kit/Divider.js';
import TextButton from '../kit/TextButton.js';
import EditList from '../suggestions/EditList.js';
import NewFindings from '../suggestions/NewFindings.js';
import OwnSessionsSwitch from '../suggestions/OwnSessionsSwitch.js';
import Remark from '../suggestions/Remark.js';
import ActionButtons from './ActionButtons.js';
import CardFrame from './CardFrame.js';

const DAYS_SHOWN = 2;

function Pending({ message }) {
  const { intent } = message.proposedAction;
  const training = useWholeTraining();
  const [includesOwn, setIncludesOwn] = useState(false);
  const revision = readPlanCard(message.proposedAction, training, { includesOwn });
  const { edits, changes, problem } = revision;
  const own = problem ? [] : ownAtStake(intent, training);

  return (
    <>
      <Divider />
      {edits.length > 0 ? (
        <EditList {...{ revision, training }} shown={DAYS_SHOWN} totals={Boolean(intent.from)} />
      ) : (
        <Remark warns={Boolean(problem)}>{problem ?? 'No session changes.'}</Remark>
      )}
      {!problem && intent.workout && <ItemLines work={intent.workout} />}
      <Divider />
      {own.length > 0 && <OwnSessionsSwitch own={own} on={includesOwn} onChange={setIncludesOwn} />}
      <NewFindings revision={revision} training={training} />
      <ActionButtons
        card={message}
        choices={{ includesOwn }}
        disabled={!problem && changes.length === 0}
      />
    </>
  );
}

function UndoButton() {
  const { chat } = useStores();
  const showFailure = useShowFailure();
  return <TextButton label="Undo" onPress={() => chat.getState().undo().catch(showFailure)} />;
}

export default function PlanCard({ message }) {
  const { id, proposedAction, actionState } = message;
  const canUndo = useStoreState('chat', ({ undoable }) => undoable?.cardId === id);
  return (
    <CardFrame
      name="Plan change"
      done="Changed"
      message={message}
      title={proposedAction.summary}
      aside={canUndo && <UndoButton />}
    >
      {actionState === 'pending' && <Pending message={message} />}
    </CardFrame>
  );
}
