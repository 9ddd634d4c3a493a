// What can be done to one set, from a tap on its number.
import { rowsOf, setsPerRound } from '../../domain/workForm/entries.js';
import { fillSet, markSets, removeSet } from '../../domain/workForm/setEdits.js';
import MenuSheet from '../kit/MenuSheet.js';

export default function SetMenu({ entry, index, name, lastTime, onArrange, onClose }) {
  const { group } = entry;
  const { warmUp, max } = entry.rows[index].stored;
  const toggle = (mark, on) => () => onArrange(markSets, { index, mark, on });
  const isSpare = rowsOf(entry).length > (group ? setsPerRound(entry) : 1);

  const actions = [
    lastTime && {
      icon: 'copy-outline',
      title: 'Same as last time',
      detail: lastTime.text,
      onPress: () => onArrange(fillSet, { index, values: lastTime.values }),
    },
    {
      icon: 'flame-outline',
      title: warmUp ? 'Make it a working set' : 'Mark as warm-up',
      onPress: toggle('warmUp', !warmUp),
    },
    {
      icon: 'flash-outline',
      title: max ? 'Not a max effort' : 'Mark as max effort',
      onPress: toggle('max', !max),
    },
    isSpare &&
      group?.kind !== 'amrap' && {
        icon: 'trash-outline',
        tone: 'error',
        title: group ? 'Remove round' : 'Remove set',
        detail: group ? 'From every exercise in it' : undefined,
        onPress: () => onArrange(removeSet, { index }),
      },
  ];
  return (
    <MenuSheet visible title={`${name}, set ${index + 1}`} actions={actions} onClose={onClose} />
  );
}
