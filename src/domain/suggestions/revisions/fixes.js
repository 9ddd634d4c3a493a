// Carries out the `fix` that Plan check gives a fault.
import once from 'lodash/once.js';
import partition from 'lodash/partition.js';
import { withItems } from '../../items/items.js';
import { isHard } from '../../plan/volume.js';
import { asRevised, faultKey, faultsIn } from '../faults.js';
import { sessionsAfter, sparingTheTaper } from '../training.js';
import { easyInstead, recoveryInstead, trimmed, withLightLegs } from './lighten.js';

const FIXES = {
  skip: (session) => ({ ...session, skipped: true }),
  recover: recoveryInstead,
  ease: (session, training) => (isHard(session) ? easyInstead(session, training) : session),
  lightLegs: withLightLegs,
  replaceItem(session, training, { item, fixed }) {
    const items = session.items.flatMap((one) => (one.id === item.id ? (fixed ?? []) : one));
    return items.length > 0 ? withItems(session, items) : { ...session, skipped: true };
  },
};

const keyOf = ({ kind, weeks, session, sessions, item }) =>
  `${kind} ${weeks?.[0].number ?? sessions?.[0].id ?? session.id} ${item?.id}`;

/**
 * The sessions once each of a block's faults that `isWanted` has been fixed. Cutting one week
 * lowers what the next may hold, so the block is checked again after every cut.
 */
export function withFixes(block, isWanted, training) {
  const tried = new Set();
  let { sessions } = training;
  const current = ({ id }) => sessions.find((session) => session.id === id);

  function revisedFor(fault) {
    if (fault.fix === 'trim') return trimmed(fault.sessions.map(current), fault.limit, training);
    const session = current(fault.session);
    return training.mayChange(session) ? [FIXES[fault.fix](session, training, fault)] : [];
  }

  for (;;) {
    const faults = faultsIn(block, { ...training, sessions }).filter(
      (fault) => fault.fix && isWanted(fault) && !tried.has(keyOf(fault)),
    );
    if (faults.length === 0) return sessions;
    const [cuts, others] = partition(faults, { fix: 'trim' });
    for (const fault of others.length > 0 ? others : cuts.slice(0, 1)) {
      tried.add(keyOf(fault));
      sessions = sessionsAfter(sessions, { revised: revisedFor(fault) });
    }
  }
}

/** Fixes one finding in every week it names, and what is left of it: four hard days may leave two. */
export function fix({ blockId, kind }, training) {
  const block = training.blocks.get(blockId);
  const found = block ? faultsIn(block, training) : [];
  const { rule } = found.find((fault) => fault.kind === kind) ?? {};
  if (!rule) return {};
  const isWanted = (fault) =>
    fault.kind === kind || (fault.rule === rule && !found.some((old) => old.kind === fault.kind));
  return { revised: withFixes(block, isWanted, training) };
}

/** A revision's sessions, with any later week cut that would now be too big a jump. */
export function withoutNewJumps(revision, training) {
  const revised = asRevised(revision, sparingTheTaper(training));
  return revised.blocks.reduce((sessions, [before, after]) => {
    const known = once(() => faultsIn(before, { ...training, onlyJumps: true }).map(faultKey));
    const isNewJump = (fault) => !known().includes(faultKey(fault));
    return withFixes(after, isNewJump, { ...revised.training, sessions, onlyJumps: true });
  }, revision.sessions);
}
