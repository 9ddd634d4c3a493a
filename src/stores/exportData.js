// "Export my data": everything the athlete has stored, as one JSON file.
import { earlierPageEnd } from '../domain/chat/messages.js';
import { FORMAT } from '../domain/records/format.js';
import { SYNCED_KINDS, contentOf } from '../domain/sync/versions.js';
import { countOf } from '../utils/words.js';
import { CHAT_KEPT } from './sync/pull.js';

const NOT_SYNCED = 'Changes on other devices since this one last synced. They need a connection.';
const NO_EARLIER_CHAT = 'Earlier chat messages. They need a connection.';

const whatIsUnread = ({ newer, damaged }) => [
  newer && `${countOf(newer, 'record')} saved by a later version of Sledline. Update the app.`,
  damaged && `${countOf(damaged, 'damaged record')} in your account.`,
];

/**
 * Makes `prepareExport()`, which syncs and then resolves to { missing, share }, or to null if the
 * athlete signed out meanwhile. `missing` is a sentence for each thing that the file leaves out.
 */
export function createDataExport({ services, account, records, sync }) {
  // The device holds only recent chat; the rest is on the server.
  async function wholeChat(known) {
    const before = known.size > 0 ? earlierPageEnd(known.values()) : undefined;
    const page = await sync.getState().loadEarlierChat({ before, limit: CHAT_KEPT });
    const more = new Map([...page.map((message) => [message.id, message]), ...known]);
    return more.size > known.size ? wholeChat(more) : known;
  }

  return async function prepareExport() {
    const { user } = account.getState();
    await sync.getState().syncNow();
    const isSynced = sync.getState().outcome === 'synced';
    const serverChat = isSynced && (await wholeChat(new Map()).catch(() => null));
    if (account.getState().user?.uid !== user.uid) return null;

    const stored = records.getState();
    const earlier = [...(serverChat || [])].filter(
      ([id]) => !stored.pending.has(`chatMessages/${id}`),
    );
    const whole = { ...stored, chatMessages: new Map([...earlier, ...stored.chatMessages]) };
    const missing = [
      !isSynced && NOT_SYNCED,
      !serverChat && stored.chatMessages.size >= CHAT_KEPT && NO_EARLIER_CHAT,
      ...whatIsUnread(sync.getState().unread),
    ].filter(Boolean);
    const data = {
      format: 'sledline-export',
      version: FORMAT,
      exportedAt: new Date(services.now()).toISOString(),
      email: user.email,
      missing,
      ...Object.fromEntries(
        SYNCED_KINDS.map((kind) => [kind, [...whole[kind].values()].map(contentOf)]),
      ),
    };
    return { missing, share: () => shareJson(services, 'sledline-export.json', data) };
  };
}

/** Shares every recorded failure, with the release and system that it came from. */
export async function shareErrorReport(services) {
  const errors = (await services.errors.list()).map(({ failure, count, lastAt }) => ({
    lastAt: new Date(lastAt).toISOString(),
    count,
    ...failure,
  }));
  await shareJson(services, 'sledline-errors.json', { ...services.release, errors });
}

async function shareJson({ shareFile, errors }, name, data) {
  try {
    await shareFile({ name, text: JSON.stringify(data, null, 2), mimeType: 'application/json' });
  } catch (error) {
    errors.report('share', error);
    throw error;
  }
}
