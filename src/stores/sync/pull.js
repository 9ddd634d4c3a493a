// Fetches what changed on the server, then mends and tidies the copy.
import { orphanedSessions, repairChanges } from '../../domain/sync/repairs.js';
import { expiryOf } from '../../domain/sync/replaced.js';
import { allFinished } from './tasks.js';

/** A write can become visible after later ones, so each pull goes back over the end of the last. */
const OVERLAP_MS = 5 * 60_000;

export const CHAT_KEPT = 200;

export async function pull({ replica, cloud, serverTime }) {
  const { held } = replica;
  const { pulledAt, blockIds: knownBlockIds } = replica.progress();
  const since = pulledAt ? pulledAt - OVERLAP_MS : 0;

  const fetchKind = (kind, scope) =>
    cloud.readChanges({ kind, since, ...scope }, (records) => replica.receive(kind, records));
  const fetchSessions = (blockId) =>
    fetchKind('plannedSessions', { blockId, since: knownBlockIds.includes(blockId) ? since : 0 });
  const fetchRecentChat = async () =>
    replica.receive('chatMessages', await cloud.readChat({ limit: CHAT_KEPT }));

  // A profile and a block's tombstone are pushed last, so reading them first misses nothing of theirs.
  await allFinished([fetchKind('profile'), fetchKind('blocks')]);
  const blockIds = [...held.blocks.keys()].filter((id) => !held.blocks.get(id).record.deleted);
  await allFinished([
    ...['targets', 'exercises', 'loggedSessions', 'replaced'].map((kind) => fetchKind(kind)),
    // A block deleted since the last pull is read once more, for sessions it would leave behind.
    ...[...new Set([...blockIds, ...knownBlockIds, ...blocksOfOrphans(held)])].map(fetchSessions),
    since ? fetchKind('chatMessages') : fetchRecentChat(),
  ]);

  // What looks like an orphan may belong to a block that was brought back a moment ago.
  if (orphanedSessions(held).length > 0) await fetchKind('blocks');
  await replica.save(repairChanges);
  await replica.forget(oldChat(held));
  await replica.advance({ pulledAt: serverTime, blockIds });

  for (const entry of [...held.replaced.values()]) {
    if (expiryOf(entry.record) > serverTime) continue;
    await cloud.erase(entry);
    await replica.forget([entry]);
  }
}

const blocksOfOrphans = (held) => orphanedSessions(held).map(({ record }) => record.blockId);

const oldChat = (held) =>
  [...held.chatMessages.values()]
    .sort((one, other) => (other.record.createdAt ?? 0) - (one.record.createdAt ?? 0))
    .slice(CHAT_KEPT);
