// How far a device has synced: its clock's offset, its last pull, and the blocks that pull covered.

export const NEVER_PULLED = { offsetMs: 0, pulledAt: null, blockIds: [] };

/** Pulling from the beginning brings back whatever the device has lost, or could not hold or read. */
export const rewound = (progress) => ({ ...progress, pulledAt: progress.pulledAt && 0 });
