// Shares the errors that this device has recorded.
import { useNotice } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import AppButton from '../kit/AppButton.js';

export default function ShareReportButton({ kind }) {
  const { shareErrorReport } = useStores();
  const notify = useNotice();
  const share = () =>
    shareErrorReport().catch(() =>
      notify({ message: 'Nothing was shared. Try again.', tone: 'error' }),
    );
  return <AppButton kind={kind} icon="share-outline" label="Share error report" onPress={share} />;
}
