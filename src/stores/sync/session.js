// Everything that belongs to one signed-in athlete, opened and closed together.
import { createReplica } from './replica.js';

/** Loads the device copy and attaches `parts`, the stores that show it. It needs no network. */
export async function openSession(uid, { services, parts, onOutcome }) {
  const { device, cloudOf, errors, now, newId } = services;
  const copy = device.copyOf(uid);
  const stored = await copy.read();
  const replica = createReplica({ uid, copy, stored, errors, now, newId });
  const cloud = cloudOf(uid);
  for (const part of parts) part.attach({ replica, cloud, copy, drafts: stored.drafts, onOutcome });

  return {
    readAccount: cloud.readAccount,
    unsyncedCount: () => replica.pending.size,

    /** A profile is not enough before the first pull has ended: the rest may still be missing. */
    isUsable: () => replica.progress().pulledAt !== null && Boolean(replica.profile()),
    whyProfileIsUnread: replica.whyProfileIsUnread,

    async close() {
      cloud.close();
      await replica.close();
      await Promise.all(parts.map((part) => part.detach()));
    },
  };
}
