// Rules describe a write as a list of changes, and `commit` carries it out.

export const put = (kind, record) => ({ kind, record, deleted: false });

/** Adds what another device may have added too. Whatever that one has done with it since stands. */
export const addOnce = (kind, record) => ({ ...put(kind, record), givesWay: true });

/** Writes these fields alone, onto whichever version is the latest by then. */
export const patch = (kind, record, fields) => ({
  ...put(kind, { ...record, ...fields }),
  only: Object.keys(fields),
});

/** A log, session or block then waits in Recently deleted. */
export const remove = (kind, record) => ({ kind, record, deleted: true });

/** Deletes with no copy, for what the athlete would not look for again. */
export const discard = (kind, record) => ({ ...remove(kind, record), forGood: true });
