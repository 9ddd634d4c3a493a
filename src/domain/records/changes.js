// Rules describe a write as a list of changes, and `commit` carries it out.

export const put = (kind, record) => ({ kind, record, deleted: false });
export const remove = (kind, record) => ({ kind, record, deleted: true });
