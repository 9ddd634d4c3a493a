// The failures that this device has recorded, for the athlete to pass on.
import sumBy from 'lodash/sumBy.js';
import { useEffect, useState } from 'react';
import { useStores } from '../../hooks/useStores.js';
import { formatDay, toDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import ListRow from '../kit/ListRow.js';
import Sheet from '../kit/Sheet.js';
import ShareReportButton from './ShareReportButton.js';

export default function ErrorReportsRow() {
  const { errors } = useStores();
  const [reports, setReports] = useState([]);
  const [open, setOpen] = useState(false);
  useEffect(() => errors.watch(setReports), [errors]);

  const row = { divided: true, icon: 'bug', title: 'Error report' };
  if (reports.length === 0) return <ListRow {...row} detail="No errors on this device" />;

  const latest = formatDay(toDay(reports[0].lastAt));
  const summary = `${countOf(sumBy(reports, 'count'), 'error')}, last on ${latest}`;
  function clear() {
    setOpen(false);
    errors.clear();
  }
  const footer = (
    <>
      <ShareReportButton />
      <AppButton kind="secondary" label="Clear" onPress={clear} />
    </>
  );

  return (
    <>
      <ListRow {...row} detail={summary} onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Error report" footer={footer} onClose={() => setOpen(false)}>
        <AppText weight="semibold">{summary}</AppText>
        <AppText tone="secondary">
          The report says when each one happened and where in the app’s code. It holds none of your
          training, notes or messages, and leaves this device only if you share it.
        </AppText>
      </Sheet>
    </>
  );
}
