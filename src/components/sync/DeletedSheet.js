// Something in Recently deleted, with the choice to bring it back or be rid of it.
import { useState } from 'react';
import { deletedBlockOf, purgeChanges, undeleteChanges } from '../../domain/sync/copies.js';
import { useSave } from '../../hooks/useSave.js';
import { useStoreState } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import Sheet from '../kit/Sheet.js';
import VersionCard from './VersionCard.js';

const NOUNS = { blocks: 'Block', plannedSessions: 'Session', loggedSessions: 'Log' };

export default function DeletedSheet({ deleted, onClose }) {
  const { kind, record, sessions } = deleted;
  const records = useStoreState('records');
  const serverNow = useStoreState('sync', (sync) => sync.serverNow);
  const save = useSave();
  const [confirming, setConfirming] = useState(false);
  const noun = NOUNS[kind];
  const block = deletedBlockOf(deleted, records);
  const alongWith = block
    ? `Its block, ${block.record.name}, was deleted too and comes back with it.`
    : sessions.length > 0 && `It comes back with ${countOf(sessions.length, 'session')}.`;

  function choose(changes, notice) {
    onClose();
    save(changes, notice);
  }
  const restore = () =>
    choose(undeleteChanges(deleted, { records, now: serverNow() }), {
      message: `${noun} restored`,
      undo: true,
    });

  if (confirming) {
    return (
      <ConfirmSheet
        visible
        title={`Delete this ${noun.toLowerCase()} for good?`}
        message="It goes from every device and from your account. This cannot be undone."
        confirmLabel="Delete for good"
        onConfirm={() => choose(purgeChanges([deleted], records), { message: 'Deleted for good' })}
        onClose={() => setConfirming(false)}
      />
    );
  }
  const footer = (
    <>
      <AppButton icon="arrow-undo" label="Restore" onPress={restore} />
      <AppButton kind="secondary" label="Delete now" onPress={() => setConfirming(true)} />
    </>
  );
  return (
    <Sheet visible title={`Deleted ${noun.toLowerCase()}`} onClose={onClose} footer={footer}>
      <VersionCard kind={kind} record={record} />
      {alongWith && (
        <AppText variant="small" tone="secondary">
          {alongWith}
        </AppText>
      )}
    </Sheet>
  );
}
