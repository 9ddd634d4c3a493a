// The "Your data" part of Settings.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { KEPT_DAYS, recentlyDeleted } from '../../domain/sync/copies.js';
import { useLogs } from '../../hooks/useRecords.js';
import { useShare } from '../../hooks/useShare.js';
import { useStoreState } from '../../hooks/useStores.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import ErrorReportsRow from './ErrorReportsRow.js';
import ExportRow from './ExportRow.js';

export default function DataSettings() {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const deleted = useStoreState('records', (records) => recentlyDeleted(records).length);
  const logs = useLogs();
  const { shareLogs } = useShare();
  const open = (route) => () => navigation.navigate(route);
  return (
    <ListCard>
      <ListRow
        icon={syncStatus.icon}
        tone={syncStatus.needsAttention ? 'behind' : 'accent'}
        title="Sync"
        detail={syncStatus.label}
        onPress={open(Routes.Sync)}
      />
      <ListRow
        divided
        icon="trash"
        title="Recently deleted"
        detail={deleted ? `${deleted} can be restored` : `Kept for ${KEPT_DAYS} days`}
        onPress={open(Routes.RecentlyDeleted)}
      />
      <ListRow
        divided
        icon="watch"
        title="Import"
        detail="From a watch, Strong, Hevy or a backup"
        onPress={open(Routes.Import)}
      />
      <ExportRow />
      {logs.length > 0 && (
        <ListRow
          divided
          icon="grid"
          title="Logs as a spreadsheet"
          detail="A CSV with a row for each set"
          onPress={() => shareLogs(logs)}
        />
      )}
      <ListRow
        divided
        icon="shield-checkmark"
        title="How your data is used"
        onPress={open(Routes.DataUse)}
      />
      <ErrorReportsRow />
    </ListCard>
  );
}
