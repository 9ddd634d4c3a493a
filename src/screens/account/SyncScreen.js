// What has not synced and why, and the edits that another device's replaced.
import orderBy from 'lodash/orderBy.js';
import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Column from '../../components/kit/Column.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import SectionTitle from '../../components/kit/SectionTitle.js';
import DamagedCopySheet from '../../components/sync/DamagedCopySheet.js';
import ReplacedEditSheet from '../../components/sync/ReplacedEditSheet.js';
import SyncRecordCard from '../../components/sync/SyncRecordCard.js';
import SyncStatusCard from '../../components/sync/SyncStatusCard.js';
import { Spacing } from '../../constants/theme.js';
import { unsyncedReason } from '../../domain/sync/describe.js';
import { KEPT_DAYS, daysLeft } from '../../domain/sync/copies.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useStoreState, useStores } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';

export default function SyncScreen() {
  const { records, sync } = useStores();
  const notify = useNotice();
  const { online, phase, outcome, syncNow, serverNow } = useStoreState('sync');
  const unsynced = orderBy(
    useRecordList('pending'),
    ['refusal', 'record.updatedAt'],
    ['asc', 'desc'],
  );
  const replaced = orderBy(useRecordList('replaced'), 'replacedAt', 'desc');
  const [openId, setOpenId] = useState(null);
  const [sendingId, setSendingId] = useState(null);
  const openEdit = replaced.find(({ id }) => id === openId);
  const damaged = unsynced.find(({ record }) => record.writeId === sendingId);

  async function retry() {
    await syncNow();
    const left = records.getState().pending.size;
    if (left > 0) notify({ message: `${countOf(left, 'change')} still not synced`, tone: 'error' });
    else if (sync.getState().outcome === 'failed')
      notify({ message: 'An error stopped syncing. Settings has the report.', tone: 'error' });
    else if (sync.getState().phase === 'waiting')
      notify({ message: 'Syncing needs a connection', tone: 'error' });
    else notify({ message: 'Synced' });
  }

  const sections = [
    {
      key: 'Not synced yet',
      about: 'These are saved on this device, and stay here until they reach your account.',
      data: unsynced,
      renderItem: ({ item: entry }) => (
        <SyncRecordCard
          version={entry}
          note={unsyncedReason(entry, { online, phase, outcome })}
          noteTone={entry.refusal ? 'error' : 'behind'}
          onPress={
            entry.refusal === 'damaged' ? () => setSendingId(entry.record.writeId) : undefined
          }
        />
      ),
    },
    {
      key: 'Replaced edits',
      about: `When two devices change the same thing, one version is kept. The other waits here for ${KEPT_DAYS} days.`,
      data: replaced,
      renderItem: ({ item: edit }) => (
        <SyncRecordCard
          version={edit}
          note={`${countOf(daysLeft(edit, serverNow()), 'day')} left to restore`}
          noteTone="accent"
          onPress={() => setOpenId(edit.id)}
        />
      ),
    },
  ];

  return (
    <Screen
      title="Sync"
      scroll={false}
      footer={
        <AppButton label={unsynced.length ? 'Retry' : 'Sync now'} icon="sync" onPress={retry} />
      }
    >
      <SectionList
        tabIndex={0}
        sections={sections.filter(({ data }) => data.length > 0)}
        keyExtractor={({ record }) => record.writeId}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={SyncStatusCard}
        renderSectionHeader={({ section }) => (
          <Column gap="xs">
            <SectionTitle title={section.key} />
            <AppText variant="small" tone="secondary">
              {section.about}
            </AppText>
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="shield-checkmark"
            title="Nothing is waiting"
            message="Everything you save goes to this device first, then to your account as soon as there is a connection."
          />
        }
      />
      {openEdit && <ReplacedEditSheet edit={openEdit} onClose={() => setOpenId(null)} />}
      {damaged && <DamagedCopySheet entry={damaged} onClose={() => setSendingId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: Spacing.md,
    paddingHorizontal: Spacing.gutter,
    paddingBottom: Spacing.md,
  },
});
