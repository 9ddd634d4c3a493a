// How sync stands, for a line on a screen.
import { syncStatus } from '../domain/sync/status.js';
import { useStoreState } from './useStores.js';

const failureOf = ({ outcome }) => (['failed', 'unreachable'].includes(outcome) ? outcome : null);

/** { icon, label, needsAttention }. */
export function useSyncStatus() {
  const online = useStoreState('sync', (sync) => sync.online);
  const failure = useStoreState('sync', failureOf);
  const storageFull = useStoreState('sync', (sync) => sync.storageFull);
  const unread = useStoreState('sync', (sync) => sync.unread);
  const pending = useStoreState('records', (records) => records.pending);
  const replaced = useStoreState('records', (records) => records.replaced);
  return syncStatus({ online, failure, storageFull, unread, pending, replaced });
}
