// The race date, division and goal that a block was made for, once they are no longer the athlete's.
import isEqual from 'lodash/isEqual.js';
import { patch } from '../records/changes.js';

export const aimOf = ({ profile: { raceDate, division }, targets }) => ({
  raceDate,
  division,
  goalSec: targets.get('raceTotal')?.targetSec ?? null,
});

// A replan begins a new round, for whatever the aim is by then.
const roundOf = (block) => block.generation?.round ?? 0;
const formerAimOf = (block) => (block.madeFor?.round === roundOf(block) ? block.madeFor : null);

/** Which of 'raceDate', 'division' and 'goalSec' have changed since a block was made. */
export function aimsChanged(block, training) {
  const [was, now] = [formerAimOf(block), aimOf(training)];
  if (!was || block.endDate < training.today) return [];
  // After a race, a new date is the next race and not a move of that one.
  const wasRaced =
    was.raceDate && was.raceDate >= block.startDate && was.raceDate <= training.today;
  return Object.keys(now).filter(
    (part) => was[part] !== now[part] && !(part === 'raceDate' && wasRaced),
  );
}

/** What to save beside `changes` that alter the aim, so that each unfinished block remembers its own. */
export function rememberAims(changes, { blocks, today, ...athlete }) {
  const saved = (kind) => changes.flatMap((change) => (change.kind === kind ? change.record : []));
  const was = aimOf(athlete);
  const now = aimOf({
    profile: saved('profile')[0] ?? athlete.profile,
    targets: new Map([...athlete.targets, ...saved('targets').map((one) => [one.id, one])]),
  });
  if (isEqual(was, now)) return [];
  return [...blocks.values()]
    .filter((block) => block.endDate >= today && !formerAimOf(block))
    .map((block) => patch('blocks', block, { madeFor: { ...was, round: roundOf(block) } }));
}
