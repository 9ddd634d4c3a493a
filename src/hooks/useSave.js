// Saving from a screen: `commit`, then a snackbar that says how it went.
import { nextPaint } from '../utils/nextPaint.js';
import { useNotice } from './useNotice.js';
import { useStores } from './useStores.js';

const saveWith = ({ records, sync, notify }) =>
  async function save(changes, { undo, onUndone, ...notice } = {}) {
    try {
      const committing = records.getState().commit(changes);
      // The screen shows a save before it is sent.
      sync.getState().holdDuring(committing.then(nextPaint, nextPaint));
      const inverse = await committing;
      const onPress = async () => (await save(inverse, { message: 'Undone' })) && onUndone?.();
      if (notice.message) notify({ ...notice, action: undo && { label: 'Undo', onPress } });
      return true;
    } catch (error) {
      notify({ message: error.message, tone: 'error' });
      return false;
    }
  };

/**
 * Gives `save(changes, { message, undo, onUndone })`, which resolves to whether they were stored.
 * A failure is shown, so the caller has only to keep its form open.
 */
export function useSave() {
  const { records, sync } = useStores();
  const notify = useNotice();
  return saveWith({ records, sync, notify });
}
