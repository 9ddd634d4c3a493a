// The state of sync in a few words.
import { countOf } from '../utils/words.js';
import { useStoreState } from './useStores.js';

/** { icon, label, needsAttention }. */
export function useSyncStatus() {
  const online = useStoreState('sync', (sync) => sync.online);
  const waiting = useStoreState('sync', (sync) => sync.phase === 'waiting');
  const storageFull = useStoreState('sync', (sync) => sync.storageFull);
  const pending = useStoreState('records', (records) => records.pending);
  const replaced = useStoreState('records', (records) => records.replaced.size);
  const refused = [...pending.values()].filter(({ refusal }) => refusal).length;
  const changes = countOf(pending.size, 'change');
  const trouble = { icon: 'alert-circle-outline', needsAttention: true };

  if (storageFull) return { ...trouble, label: 'This device’s storage is full' };
  if (refused) return { ...trouble, label: `${countOf(refused, 'change')} could not sync` };
  if (!online || waiting) {
    const state = online ? 'Reconnecting' : 'Offline';
    const label = pending.size ? `${state} · ${changes} waiting` : `${state} · nothing waiting`;
    return { icon: 'cloud-offline-outline', label };
  }
  if (pending.size) return { icon: 'cloud-upload-outline', label: `Syncing ${changes}` };
  const restorable = replaced ? ` · ${countOf(replaced, 'replaced edit')}` : '';
  return { icon: 'cloud-done-outline', label: `All synced${restorable}` };
}
