// What can be done with a whole block, and the sheets that those actions lead to.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Routes } from '../../constants/routes.js';
import { blockStatus } from '../../domain/blocks/status.js';
import { remove } from '../../domain/records/changes.js';
import { useUndoReplan } from '../../hooks/useGeneration.js';
import { useSave } from '../../hooks/useSave.js';
import { useShare } from '../../hooks/useShare.js';
import { useToday } from '../../hooks/useToday.js';
import { countOf } from '../../utils/words.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import MenuSheet from '../kit/MenuSheet.js';
import ShiftSheet from './ShiftSheet.js';

export default function BlockMenu({ block, sessions, visible, onClose }) {
  const navigation = useNavigation();
  const today = useToday();
  const save = useSave();
  const { shareBlock } = useShare();
  const undoReplan = useUndoReplan(block.id);
  const [asking, setAsking] = useState(null);
  const stopAsking = () => setAsking(null);
  const open = (route, params) => navigation.navigate(route, { blockId: block.id, ...params });

  async function deleteBlock() {
    const changes = [
      ...sessions.map((session) => remove('plannedSessions', session)),
      remove('blocks', block),
    ];
    if (await save(changes, { message: 'Block deleted', undo: true })) navigation.goBack();
  }

  const filled = sessions.length > 0;
  const canReplan =
    filled && block.genStatus !== 'generating' && blockStatus(block, today) !== 'finished';
  const actions = [
    {
      icon: 'create-outline',
      title: 'Edit block',
      detail: 'Name, description and dates',
      onPress: () => open(Routes.BlockForm),
    },
    filled && {
      icon: 'checkmark-done',
      title: 'Check the plan',
      detail: 'A coach’s rules of thumb',
      onPress: () => open(Routes.PlanCheck),
    },
    filled && {
      icon: 'swap-horizontal',
      title: 'Shift remaining sessions',
      detail: 'After illness, travel or a moved race',
      onPress: () => setAsking('shift'),
    },
    {
      icon: 'clipboard-outline',
      title: 'Paste sessions',
      detail: 'A week or more, as text or a spreadsheet',
      onPress: () => open(Routes.PastePlan),
    },
    canReplan && {
      icon: 'refresh',
      title: 'Replan from today',
      detail: 'Rebuild what is left',
      onPress: () => open(Routes.GenerateAsk, { mode: 'replan' }),
    },
    filled && {
      icon: 'share-outline',
      title: 'Add to your calendar',
      detail: 'A file with an event for each session',
      onPress: () => shareBlock(block, sessions),
    },
    undoReplan && {
      icon: 'arrow-undo',
      title: 'Undo the replan',
      detail: 'Bring back the sessions it replaced',
      onPress: undoReplan,
    },
    {
      icon: 'trash-outline',
      tone: 'error',
      title: 'Delete block',
      onPress: () => setAsking('delete'),
    },
  ];

  return (
    <>
      <MenuSheet title={block.name} {...{ visible, actions, onClose }} />
      {asking === 'shift' && <ShiftSheet block={block} sessions={sessions} onClose={stopAsking} />}
      <ConfirmSheet
        visible={asking === 'delete'}
        title={`Delete “${block.name}”?`}
        message={
          filled
            ? `This also deletes its ${countOf(sessions.length, 'planned session')}. What you logged stays in History.`
            : 'It has no sessions.'
        }
        confirmLabel="Delete block"
        onConfirm={deleteBlock}
        onClose={stopAsking}
      />
    </>
  );
}
