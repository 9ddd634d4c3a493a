// Looks for other devices' changes as screens change, and says so when one has replaced an edit.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Routes } from '../../constants/routes.js';
import { editsToReview } from '../../domain/sync/status.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';

export default function SyncWatcher() {
  const navigation = useNavigation();
  const { account, records, sync } = useStores();
  const notify = useNotice();

  useEffect(() => {
    let shown = null;
    return navigation.addListener('state', () => {
      const before = shown;
      shown = account.getState().status === 'ready' ? navigation.getCurrentRoute()?.key : null;
      // The first screen opens with a sync of its own.
      if (before && shown !== before) sync.getState().glance();
    });
  }, [account, navigation, sync]);

  useEffect(() => {
    const known = new Set(records.getState().replaced.keys());
    return sync.subscribe(({ phase }, before) => {
      const isReady = account.getState().status === 'ready';
      // Waiting for the end of a pass lets the save's own snackbar come first.
      if (isReady && (phase === 'syncing' || before.phase !== 'syncing')) return;
      const news = editsToReview(records.getState().replaced).filter(({ id }) => !known.has(id));
      for (const { id } of news) known.add(id);
      if (!isReady || news.length === 0) return;
      notify({
        tone: 'behind',
        icon: 'git-compare',
        message: `${countOf(news.length, 'edit was', 'edits were')} replaced while syncing`,
        action: { label: 'Review', onPress: () => navigation.navigate(Routes.Sync) },
      });
    });
  }, [account, navigation, notify, records, sync]);

  return null;
}
