// Fetches what changed on the server, then mends and tidies the copy.
import without from 'lodash/without.js';
import { expiryOf } from '../../domain/sync/copies.js';
import { orphanedSessions, repairChanges } from '../../domain/sync/repairs.js';
import { COPY_KINDS, SYNCED_KINDS } from '../../domain/sync/versions.js';
import { allFinished } from '../../utils/tasks.js';

/** A write can become visible after later ones, so each pull goes back over the end of the last. */
const OVERLAP_MS = 5 * 60_000;

export const CHAT_KEPT = 200;

const PLAIN_KINDS = without(SYNCED_KINDS, 'profile', 'blocks', 'plannedSessions', 'chatMessages');

/** Takes in whatever reached the server from its time `since`, and gives the live blocks' ids. */
export async function fetchChanges({ replica, cloud, since }) {
  const { held } = replica;
  const { blockIds: knownBlockIds } = replica.progress();

  const fetchKind = (kind, scope) =>
    cloud.readChanges({ kind, since, profile: replica.profile(), ...scope }, (page) =>
      replica.receive(kind, page),
    );
  const fetchSessions = (blockId) =>
    fetchKind('plannedSessions', { blockId, since: knownBlockIds.includes(blockId) ? since : 0 });
  async function fetchRecentChat() {
    const page = await cloud.readChat({ limit: CHAT_KEPT, profile: replica.profile() });
    await replica.receive('chatMessages', page);
  }

  // A profile and a block's tombstone are pushed last, so reading them first misses nothing of theirs.
  await allFinished([fetchKind('profile'), fetchKind('blocks')]);
  const blockIds = [...held.blocks.keys()].filter((id) => !held.blocks.get(id).record.deleted);
  await allFinished([
    ...PLAIN_KINDS.map((kind) => fetchKind(kind)),
    // A block deleted since the last pull is read once more, for sessions it would leave behind.
    ...[...new Set([...blockIds, ...knownBlockIds, ...blocksOfOrphans(held)])].map(fetchSessions),
    since ? fetchKind('chatMessages') : fetchRecentChat(),
  ]);
  return blockIds;
}

export async function pull({ replica, cloud, serverTime }) {
  const { held } = replica;
  const { pulledAt } = replica.progress();
  const since = pulledAt ? pulledAt - OVERLAP_MS : 0;
  if (!since) await replica.forgetUnread();
  const blockIds = await fetchChanges({ replica, cloud, since });

  // What looks like an orphan may belong to a block that was brought back a moment ago.
  if (orphanedSessions(held).length > 0) {
    await cloud.readChanges({ kind: 'blocks', since }, (page) => replica.receive('blocks', page));
  }
  // So may one whose block this release cannot read.
  if (!replica.countUnread().newer) await replica.save(repairChanges);
  await replica.forget(oldChat(held));
  await replica.advance({ pulledAt: serverTime, blockIds });
  await replica.listForLater();

  for (const entry of COPY_KINDS.flatMap((kind) => [...held[kind].values()])) {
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
