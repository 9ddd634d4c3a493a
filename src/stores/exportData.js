// "Export my data": everything the athlete has stored, as one JSON file.
import { earlierPageEnd } from '../domain/chat/messages.js';
import { KINDS } from '../domain/records/schemas.js';
import { contentOf } from '../domain/sync/versions.js';
import { CHAT_KEPT } from './sync/pull.js';

const FILE_NAME = 'sledline-export.json';

export function createDataExport({ services, account, records, sync }) {
  account.subscribe(
    ({ user }, before) => before.user && !user && services.forgetSharedFile(FILE_NAME),
  );

  // The device holds only recent chat; the rest is on the server.
  async function wholeChat(known) {
    if (known.size < CHAT_KEPT) return known;
    const before = earlierPageEnd(known.values());
    const page = await sync.getState().loadEarlierChat({ before, limit: CHAT_KEPT });
    const more = new Map([...page.map((message) => [message.id, message]), ...known]);
    return more.size > known.size ? wholeChat(more) : known;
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
