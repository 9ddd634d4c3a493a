// "Export my data", which asks first when the file would not be whole.
import { useState } from 'react';
import { useNotice } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import Banner from '../kit/Banner.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import ListRow from '../kit/ListRow.js';

export default function ExportRow() {
  const { prepareExport } = useStores();
  const notify = useNotice();
  const [preparing, setPreparing] = useState(false);
  const [partial, setPartial] = useState(null);

  const share = (file) =>
    file
      .share()
      .catch(() => notify({ message: 'Nothing was exported. Try again.', tone: 'error' }));

  async function begin() {
    setPreparing(true);
    const file = await prepareExport();
    if (file?.missing.length > 0) setPartial(file);
    else if (file) await share(file);
    setPreparing(false);
  }

  function shareAnyway() {
    setPartial(null);
    share(partial);
  }

  return (
    <>
      <ListRow
        divided
        icon="download"
        title="Export my data"
        detail={preparing ? 'Gathering everything…' : 'Everything, as one JSON file'}
        disabled={preparing}
        onPress={begin}
      />
      <ConfirmSheet
        visible={partial !== null}
        kind="primary"
        title="This export would not be whole"
        message="It would hold everything on this device, but leave out:"
        confirmLabel="Export anyway"
        onConfirm={shareAnyway}
        onClose={() => setPartial(null)}
      >
        {partial?.missing.map((what) => (
          <Banner key={what} title={what} />
        ))}
      </ConfirmSheet>
    </>
  );
}
