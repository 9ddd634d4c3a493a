// A replaced edit beside the version that stands, with the choice between them.
import isEqual from 'lodash/isEqual.js';
import { remove } from '../../domain/records/changes.js';
import { restoreChanges } from '../../domain/sync/copies.js';
import { describeVersion } from '../../domain/sync/describe.js';
import { useLibrary, useRecord } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Sheet from '../kit/Sheet.js';
import VersionCard from './VersionCard.js';

const DELETED = { deleted: true };

export default function ReplacedEditSheet({ edit, onClose }) {
  const { kind, record } = edit;
  const { records, sync } = useStores();
  const save = useSave();
  const current = useRecord(kind, record.id) ?? DELETED;
  const library = useLibrary();
  const shown = (one) => [describeVersion({ kind, record: one }, library), one.items, one.groups];

  function choose(changes, message) {
    onClose();
    save(changes, { message, undo: true });
  }

  const footer = (
    <>
      <AppButton
        label={record.deleted ? 'Delete again' : 'Restore'}
        onPress={() =>
          choose(
            restoreChanges(edit, { records: records.getState(), now: sync.getState().serverNow() }),
            record.deleted ? 'Deleted' : 'Edit restored',
          )
        }
      />
      <AppButton
        kind="secondary"
        label="Keep current"
        onPress={() => choose([remove('replaced', edit)], 'Replaced edit removed')}
      />
    </>
  );

  return (
    <Sheet visible title="Compare versions" onClose={onClose} footer={footer}>
      {isEqual(shown(record), shown(current)) && (
        <AppText variant="small" tone="secondary">
          These two agree on everything shown here. Any difference is in a finer setting.
        </AppText>
      )}
      <VersionCard label="Replaced" kind={kind} record={record} other={current} selected />
      <VersionCard label="Current" kind={kind} record={current} other={record} />
    </Sheet>
  );
}
