// The state of sync in a few words.
import { countOf } from '../../utils/words.js';

const trouble = (label) => ({ icon: 'alert-circle-outline', label, needsAttention: true });

/** An edit that the athlete set aside by restoring another is no news to them. */
export const editsToReview = (replaced) => [...replaced.values()].filter((edit) => !edit.byRestore);

/** Gives { icon, label, needsAttention }. `failure` is the last pass's outcome, when it must be retried. */
export function syncStatus({ online, failure, storageFull, unread, pending, replaced }) {
  const refused = [...pending.values()].filter(({ refusal }) => refusal).length;
  const toReview = editsToReview(replaced).length;
  const changes = countOf(pending.size, 'change');
  const waiting = pending.size ? `${changes} waiting` : 'nothing waiting';

  if (storageFull) return trouble('This device’s storage is full');
  if (unread.newer) return trouble('Update Sledline to see everything');
  if (refused) return trouble(`${countOf(refused, 'change')} could not sync`);
  if (online && failure === 'failed') return trouble(`Sync error · ${waiting}`);
  if (!online || failure) {
    const label = `${online ? 'Reconnecting' : 'Offline'} · ${waiting}`;
    return { icon: 'cloud-offline-outline', label };
  }
  if (pending.size) return { icon: 'cloud-upload-outline', label: `Syncing ${changes}` };
  if (toReview) return trouble(`${countOf(toReview, 'replaced edit')} to review`);
  if (unread.damaged) return trouble(`${countOf(unread.damaged, 'record')} could not be read`);
  return { icon: 'cloud-done-outline', label: 'All synced' };
}
