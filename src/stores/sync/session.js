// Everything that belongs to one signed-in athlete, opened and closed together.
import { toDay } from '../../utils/days.js';
import { createReplica } from './replica.js';

/**
 * Loads the recent part of the device copy and attaches `parts`, the stores that show it. The
 * history follows, and the session's `whole` resolves then. It needs no network.
 */
export async function openSession(uid, { services, parts, onOutcome }) {
  const { device, cloudOf, errors, firstScreen, now, newId } = services;
  const copy = device.copyOf(uid);
  const stored = await copy.open(toDay(now()));

  /** A profile is not enough before the first pull has ended: the rest may still be missing. */
  const isUsable = () => replica.progress().pulledAt !== null && Boolean(replica.profile());

  async function readHistory() {
    if (isUsable()) await firstScreen;
    return stored.readHistory();
  }

  const replica = createReplica({ uid, copy, stored, readHistory, errors, now, newId });
  const cloud = cloudOf(uid);
  for (const part of parts) part.attach({ replica, cloud, copy, drafts: stored.drafts, onOutcome });

  return {
    whole: replica.whole,
    readAccount: cloud.readAccount,
    unsyncedCount: () => replica.pending.size,
    isUsable,
    whyProfileIsUnread: replica.whyProfileIsUnread,

    async close() {
      cloud.close();
      await replica.close();
      await Promise.all(parts.map((part) => part.detach()));
    },
  };
}
