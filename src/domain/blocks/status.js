// Where a block and its sessions stand today.
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { formatDayRange } from '../../utils/days.js';
import { countOf } from '../../utils/words.js';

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

/** "22 of 58 sessions logged", leaving out those skipped. */
export function describeLogged(all, loggedIds) {
  if (all.length === 0) return 'No sessions yet';
  const sessions = all.filter(({ id, skipped }) => !skipped || loggedIds.has(id));
  const logged = sessions.filter((session) => loggedIds.has(session.id));
  return `${logged.length} of ${countOf(sessions.length, 'session')} logged`;
}

/** "11 Jan – 3 Apr", with the year it ends in when that is not this one. */
export function describeDates({ startDate, endDate }, today) {
  const year = endDate.slice(0, 4);
  return formatDayRange(startDate, endDate) + (today.startsWith(year) ? '' : ` ${year}`);
}

/** Active blocks, then upcoming ones soonest first, then finished ones latest first. */
export function inPlanOrder(blocks, today) {
  const [finished, open] = partition(blocks, (block) => blockStatus(block, today) === 'finished');
  return [...sortBy(open, 'startDate', 'createdAt'), ...sortBy(finished, 'endDate').reverse()];
}
