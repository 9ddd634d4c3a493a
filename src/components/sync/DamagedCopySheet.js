// The choice to send an unsynced record over the account's damaged copy of it.
import { useStoreState } from '../../hooks/useStores.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import VersionCard from './VersionCard.js';

export default function DamagedCopySheet({ entry, onClose }) {
  const replaceDamaged = useStoreState('sync', (sync) => sync.replaceDamaged);
  return (
    <ConfirmSheet
      visible
      title="Replace the damaged copy?"
      message="Your account’s copy of this cannot be read, so it has been left alone. Replacing it with this device’s version cannot be undone."
      confirmLabel="Replace it"
      onConfirm={() => replaceDamaged(entry).then(onClose)}
      onClose={onClose}
    >
      <VersionCard label="On this device" kind={entry.kind} record={entry.record} />
    </ConfirmSheet>
  );
}
