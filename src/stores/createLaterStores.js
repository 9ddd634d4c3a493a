// The stores that Today does without, which are loaded after it.
import { createChatStore } from './chatStore.js';
import { createDataExport } from './exportData.js';
import { createGenerationStore } from './generationStore.js';
import { createImporter } from './importer.js';

export const createLaterStores = (first) => ({
  generation: createGenerationStore(first),
  chat: createChatStore(first),
  importer: createImporter(first),
  prepareExport: createDataExport(first),
});
