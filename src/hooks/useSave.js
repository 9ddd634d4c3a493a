// Saving from a screen: `commit`, then a snackbar that says how it went.
import { useNotice } from './useNotice.js';
import { useStores } from './useStores.js';

const saveWith = ({ records, notify }) =>
  async function save(changes, { undo, onUndone, ...notice } = {}) {
    try {
      const inverse = await records.getState().commit(changes);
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
  const { records } = useStores();
  const notify = useNotice();
  return saveWith({ records, notify });
}
