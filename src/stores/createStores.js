// Builds the stores that Today needs from the services. `extend` adds the others.
import once from 'lodash/once.js';
import { createAccountStore } from './accountStore.js';
import { createDraftsStore } from './draftsStore.js';
import { shareErrorReport } from './exportData.js';
import { createRecordsStore } from './recordsStore.js';
import { createRemindersStore } from './remindersStore.js';
import { createSyncStore } from './syncStore.js';
import { createTimerStore } from './timerStore.js';

export function createStores(services) {
  const parts = [createRecordsStore(), createDraftsStore(services), createSyncStore(services)];
  const [records, drafts, sync] = parts.map((part) => part.store);
  const account = createAccountStore({ services, parts, records, sync });
  // At a start this removes what a killed app left.
  account.subscribe(
    ({ user }, before) => user?.uid !== before.user?.uid && services.forgetSharedFiles(),
  );
  const stores = {
    account,
    records,
    sync,
    drafts,
    timer: createTimerStore({ services, account, records, drafts }),
    reminders: createRemindersStore({ services, account, records, drafts }),
    pickFiles: services.pickFiles,
    shareFile: services.shareFile,
    sharePicture: async ({ view, name }) =>
      services.shareFile({ name, bytes: await services.capturePng(view), mimeType: 'image/png' }),
    errors: services.errors,
    shareText: (text) => services.shareText(text),
    shareErrorReport: () => shareErrorReport(services),
    disclosure: services.disclosure,
    newId: services.newId,
    now: services.now,
    loadAfterPaint: services.loadAfterPaint,
    extend: once((createMore) => ({ ...stores, ...createMore({ ...stores, services }) })),
  };
  return stores;
}
