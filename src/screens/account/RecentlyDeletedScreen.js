// Logs, sessions and blocks that were deleted and can still come back.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import CardList from '../../components/kit/CardList.js';
import ConfirmSheet from '../../components/kit/ConfirmSheet.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import DeletedSheet from '../../components/sync/DeletedSheet.js';
import SyncRecordCard from '../../components/sync/SyncRecordCard.js';
import { Spacing } from '../../constants/theme.js';
import { KEPT_DAYS, daysLeft, purgeChanges, recentlyDeleted } from '../../domain/sync/copies.js';
import { useSave } from '../../hooks/useSave.js';
import { useStoreState } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';

const LAST_DAYS = 3;

export default function RecentlyDeletedScreen() {
  const records = useStoreState('records');
  const serverNow = useStoreState('sync', (sync) => sync.serverNow);
  const save = useSave();
  const [openId, setOpenId] = useState(null);
  const [emptying, setEmptying] = useState(false);
  const all = recentlyDeleted(records);
  const open = all.find(({ id }) => id === openId);

  function drawCard({ item: deleted }) {
    const days = daysLeft(deleted, serverNow());
    const sessions = deleted.sessions.length;
    return (
      <SyncRecordCard
        version={deleted}
        more={sessions > 0 && countOf(sessions, 'session')}
        note={`${countOf(days, 'day')} left to restore`}
        noteTone={days > LAST_DAYS ? 'accent' : 'behind'}
        onPress={() => setOpenId(deleted.id)}
      />
    );
  }

  function empty() {
    setEmptying(false);
    save(purgeChanges(all, records), { message: 'Deleted for good' });
  }

  return (
    <Screen
      title="Recently deleted"
      scroll={false}
      footer={
        all.length > 1 && (
          <AppButton kind="secondary" label="Delete all now" onPress={() => setEmptying(true)} />
        )
      }
    >
      <CardList
        data={all}
        initialNumToRender={8}
        renderItem={drawCard}
        ListHeaderComponent={
          all.length > 0 && (
            <AppText variant="small" tone="secondary" style={styles.about}>
              {`These are left out of your plan and progress, and go for good after ${KEPT_DAYS} days.`}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash"
            title="Nothing deleted lately"
            message={`A log, session or block that you delete waits here for ${KEPT_DAYS} days, in case you want it back.`}
          />
        }
      />
      {open && <DeletedSheet deleted={open} onClose={() => setOpenId(null)} />}
      <ConfirmSheet
        visible={emptying}
        title={`Delete all ${all.length} for good?`}
        message="They go from every device and from your account. This cannot be undone."
        confirmLabel="Delete for good"
        onConfirm={empty}
        onClose={() => setEmptying(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { paddingBottom: Spacing.md } });
