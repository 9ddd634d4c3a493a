// Saving from a screen: `commit`, then a snackbar that says how it went.
import { useNotice } from './useNotice.js';
import { useStores } from './useStores.js';

/**
 * Gives `save(changes, { message, undo })`, which resolves to whether the changes were stored.
 * A failure is shown, so the caller has only to keep its form open.
 */
export function useSave() {
  const { records } = useStores();
  const notify = useNotice();

  return async function save(changes, { undo, ...notice } = {}) {
    try {
      const inverse = await records.getState().commit(changes);
      const onPress = () => save(inverse, { message: 'Undone' });
      if (notice.message) notify({ ...notice, action: undo && { label: 'Undo', onPress } });
      return true;
    } catch (error) {
      notify({ message: error.message, tone: 'error' });
      return false;
    }
  };
}
