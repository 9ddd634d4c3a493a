// How sync stands, when it last succeeded, and anything that could not be stored or read.
import { format } from 'date-fns/format';
import { useStoreState } from '../../hooks/useStores.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, toDay } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import IconDisc from '../kit/IconDisc.js';
import Row from '../kit/Row.js';
import Titled from '../kit/Titled.js';

function lastSynced(moment, today) {
  if (!moment) return 'Not synced on this device yet';
  const day = toDay(moment);
  return `Last synced ${day === today ? 'today' : formatDay(day)} at ${format(moment, 'HH:mm')}`;
}

export default function SyncStatusCard() {
  const today = useToday();
  const { label, icon, needsAttention } = useSyncStatus();
  const { lastSyncedAt, storageFull, damagedCount, unread } = useStoreState('sync');

  return (
    <Column gap="md">
      <Card>
        <Row gap="lg" role="status">
          <IconDisc icon={icon} tone={needsAttention ? 'behind' : 'accent'} size={52} />
          <Titled variant="title" title={label} detail={lastSynced(lastSyncedAt, today)} />
        </Row>
      </Card>
      {storageFull && (
        <Banner
          tone="error"
          title="Not everything fits on this device"
          detail="Synced records are safe in your account, but not all of them will open offline. Free some space, then reopen the app."
        />
      )}
      {unread.newer > 0 && (
        <Banner
          icon="arrow-up-circle"
          title={`${countOf(unread.newer, 'record was', 'records were')} saved by a later version`}
          detail="Nothing is lost. Update Sledline on this device to see the latest."
        />
      )}
      {unread.damaged > 0 && (
        <Banner
          title={`${countOf(unread.damaged, 'record in your account is', 'records in your account are')} damaged`}
          detail="Nothing damaged is shown or overwritten. An update may be able to read it."
        />
      )}
      {damagedCount > 0 && (
        <Banner
          title={`${countOf(damagedCount, 'record')} on this device could not be read`}
          detail="Anything that had synced comes back from your account."
        />
      )}
    </Column>
  );
}
