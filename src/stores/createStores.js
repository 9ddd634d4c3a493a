// Builds every store from the services.
import { createAccountStore } from './accountStore.js';
import { createChatStore } from './chatStore.js';
import { createDraftsStore } from './draftsStore.js';
import { createDataExport, shareErrorReport } from './exportData.js';
import { createGenerationStore } from './generationStore.js';
import { createImporter } from './importer.js';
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
  return {
    account,
    records,
    sync,
    drafts,
    generation: createGenerationStore({ services, account, records, sync, drafts }),
    chat: createChatStore({ services, account, records, sync, drafts }),
    timer: createTimerStore({ services, account, records, drafts }),
    reminders: createRemindersStore({ services, account, records, drafts }),
    importer: createImporter({ services, records, drafts }),
    prepareExport: createDataExport({ services, account, records, sync }),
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
  };
}
