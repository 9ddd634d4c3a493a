// Where a block and its sessions stand today.

/** 'upcoming', 'active' or 'finished'. */
export function blockStatus(block, today) {
  if (today < block.startDate) return 'upcoming';
  return today > block.endDate ? 'finished' : 'active';
}

/** `logged` says whether a log links to the session, which outranks having skipped it. */
export function sessionState(session, { today, logged }) {
  if (logged) return 'logged';
  if (session.skipped) return 'skipped';
  if (session.date === today) return 'today';
  return session.date < today ? 'missed' : 'toCome';
}
