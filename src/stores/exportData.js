// "Export my data": everything the athlete has stored, as one JSON file.
import { KINDS } from '../domain/records/schemas.js';
import { contentOf } from '../domain/sync/versions.js';
import { CHAT_KEPT } from './sync/pull.js';

const FILE_NAME = 'sledline-export.json';

export function createDataExport({ services, account, records, sync }) {
  account.subscribe(
    ({ user }, before) => before.user && !user && services.forgetSharedFile(FILE_NAME),
  );

  // The device holds only recent chat; the rest is on the server.
  async function wholeChat(recent) {
    const messages = new Map(recent);
    if (messages.size < CHAT_KEPT) return messages;
    let before = Math.min(...[...messages.values()].map(({ createdAt }) => createdAt));
    for (;;) {
      const page = await sync.getState().loadEarlierChat({ before, limit: CHAT_KEPT });
      if (page.length === 0) return messages;
      for (const message of page) messages.set(message.id, message);
      before = page[0].createdAt;
    }
  }

  return async function exportData() {
    const stored = records.getState();
    const whole = { ...stored, chatMessages: await wholeChat(stored.chatMessages) };
    const data = {
      format: 'sledline-export',
      version: 1,
      exportedAt: new Date(services.now()).toISOString(),
      email: account.getState().user.email,
      ...Object.fromEntries(KINDS.map((kind) => [kind, [...whole[kind].values()].map(contentOf)])),
    };
    await services.shareFile({ name: FILE_NAME, text: JSON.stringify(data, null, 2) });
  };
}
