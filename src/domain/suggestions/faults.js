// What Plan check finds in a plan as it is, or as a change would leave it.
import differenceBy from 'lodash/differenceBy.js';
import uniq from 'lodash/uniq.js';
import { findingsOf, planFaults } from '../plan/planCheck.js';

// The others say that some work is lacking, which is the very point of easing off.
const RISKS = [
  'avoidAndReturn',
  'calendar',
  'life',
  'taper',
  'hardDays',
  'weeklyGrowth',
  'longestRun',
];

export const faultsIn = (block, { sessions, profile, facts, library, units, onlyJumps }) =>
  planFaults({
    block,
    onlyJumps,
    library,
    units,
    sessions: sessions.filter(({ blockId }) => blockId === block.id),
    others: sessions.filter(({ blockId }) => blockId !== block.id),
    options: { ...profile.planPrefs, ...facts },
  });

/** Alike for one fault before and after a change. A lighter week that falls due later is no new one. */
export const faultKey = ({ rule, kind, headline, weekNumbers }) =>
  headline || rule === 'deload' ? kind : `${kind} ${weekNumbers.at(-1)}`;

/** The `training` once a revision is applied, and the `blocks` that it touches as [before, after]. */
export function asRevised({ edits, sessions, changes }, training) {
  const latest = (kind, record) =>
    changes.find((change) => change.kind === kind && change.record.id === record.id)?.record ??
    record;
  return {
    training: { ...training, sessions, profile: latest('profile', training.profile) },
    blocks: uniq(edits.map(({ before, after }) => (after ?? before).blockId))
      .map((id) => training.blocks.get(id))
      .map((block) => [block, latest('blocks', block)]),
  };
}

/** The findings that a revision would add, or with `risksOnly` those of them that ask too much. */
export function newFindings(revision, training, { risksOnly } = {}) {
  const revised = asRevised(revision, training);
  const faults = revised.blocks
    .flatMap(([before, after]) =>
      differenceBy(faultsIn(after, revised.training), faultsIn(before, training), faultKey),
    )
    .filter(({ rule, fix }) => !risksOnly || (fix && RISKS.includes(rule)));
  return findingsOf(faults);
}
