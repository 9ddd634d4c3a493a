// Turns changes into the entries a device stores: { kind, record, pending, builtOn }. One that came
// from another device has `arrived`, one read from an earlier format `migrated`, and a pending
// profile the `bases` that it was made from.
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';
import * as v from 'valibot';
import { exerciseFromAi } from '../library/library.js';
import { discard, put, remove } from '../records/changes.js';
import { UNEDITED } from './conflicts.js';
import { consentOf } from './consent.js';
import { replacedEdit, trashedCopy } from './copies.js';
import { merge } from './merge.js';
import {
  COPY_KINDS,
  TRASHED_KINDS,
  contentOf,
  contentSchema,
  inStages,
  keyOf,
  sameContent,
} from './versions.js';

const ANCESTORS_EACH_END = 8;

const isLive = (entry) => entry !== undefined && !entry.record.deleted;

/**
 * Gives the entries to store and the changes that undo them, or throws a sentence for the athlete.
 * `held` is the device's entries by kind and id, and `at` its best guess at server time.
 */
export function planSave(changes, { held, userId, at, newId }) {
  const wanted = new Map();
  for (const asked of changes) {
    const { kind, record } = asked;
    if ((record.userId ?? userId) !== userId) throw new Error('This belongs to another account.');
    const latest = held[kind].get(record.id)?.record;
    const earlier = asked.only && wanted.get(keyOf(asked));
    const change = onto(earlier ? { ...earlier.record, deleted: earlier.deleted } : latest, asked);
    if (change) wanted.set(keyOf(change), change);
  }
  takeSessionsWithBlocks(wanted, held);

  const entries = [];
  const undo = [];
  function write(change) {
    const { kind, deleted } = change;
    const content = checkContent(change);
    const previous = held[kind].get(content.id);
    if (kind === 'plannedSessions' && !deleted) checkBlock(content, { previous, wanted, held });
    if (previous && sameContent(previous.record, content)) return;

    const entry = entryOf(change, { content, previous, userId, at, writeId: newId() });
    entries.push(entry);
    undo.push(inverseOf(entry, previous));
    if (goesToTrash(change, previous)) {
      const withBlock = wanted.get(`blocks/${content.blockId}`)?.deleted;
      write(put('trash', trashedCopy(previous, { deletedAt: at, withBlock })));
    } else if (overwritesUnseen(change, previous)) {
      const edit = replacedEdit(previous, at);
      entries.push(entryOf(put('replaced', edit), { content: edit, userId, at, writeId: newId() }));
    }
  }
  wanted.forEach(write);
  return { entries: inStages(entries).flat(), undo };
}

/** What a change comes to on the record's latest version, or null when nothing is left of it. */
function onto(latest, change) {
  const { kind, record, only, undoes } = change;
  if (!latest) return change;
  if (only) return latest.deleted ? null : put(kind, { ...latest, ...pick(record, only) });
  const whole = undoes && !sameContent(latest, undoes) ? undoOnto(latest, change) : change;
  if (kind !== 'profile') return whole;
  const { olderLogsDivision } = latest;
  return put(kind, { ...whole.record, ...consentOf(latest), olderLogsDivision });
}

function inverseOf({ kind, record: saved }, previous) {
  const { writeId } = saved;
  const change = isLive(previous)
    ? put(kind, { ...previous.record, writeId })
    : discard(kind, saved);
  return { ...change, undoes: saved };
}

/** The record has changed again since the action, and all of that stands. */
function undoOnto(latest, { kind, record, deleted, undoes }) {
  if (latest.deleted || undoes.deleted) return null;
  if (deleted) return TRASHED_KINDS.includes(kind) ? remove(kind, latest) : null;
  return put(kind, merge({ bases: [undoes], mine: record, theirs: latest }, 'theirs'));
}

function takeSessionsWithBlocks(wanted, held) {
  const blocks = [...wanted.values()].filter(({ kind, deleted }) => kind === 'blocks' && deleted);
  for (const block of blocks) {
    for (const session of held.plannedSessions.values()) {
      const { kind, record } = session;
      if (record.blockId !== block.record.id || record.deleted) continue;
      if (wanted.get(keyOf(session))?.deleted) continue;
      wanted.set(keyOf(session), remove(kind, record));
      // Nobody asked for this session to go, so it must have its block to come back to.
      wanted.set(keyOf(block), remove(block.kind, block.record));
    }
  }
}

function checkContent({ kind, record, deleted }) {
  return v.parse(contentSchema(kind, deleted), record, {
    message: 'This could not be saved, because one of its values is not valid.',
  });
}

function checkBlock({ blockId }, { previous, wanted, held }) {
  const change = wanted.get(`blocks/${blockId}`);
  if (change ? change.deleted : !isLive(held.blocks.get(blockId))) {
    throw new Error('This session’s block has been deleted.');
  }
  if (previous && previous.record.blockId !== blockId) {
    throw new Error('A session cannot move to another block.');
  }
}

const goesToTrash = ({ kind, deleted, forGood }, previous) =>
  deleted && !forGood && isLive(previous) && TRASHED_KINDS.includes(kind);

/** A form opened on one version is being saved over another, which arrived in the meantime. */
function overwritesUnseen({ kind, record, undoes }, previous) {
  if (COPY_KINDS.includes(kind) || undoes || !isLive(previous) || !previous.arrived) return false;
  return record.writeId !== undefined && record.writeId !== previous.record.writeId;
}

const isAsAiMadeIt = (exercise) =>
  isMatch(exercise, exerciseFromAi(exercise.name, { now: exercise.createdAt }));

function entryOf({ kind, record, deleted, givesWay }, { content, previous, userId, at, writeId }) {
  const addedByAi = kind === 'exercises' && !deleted && isAsAiMadeIt(content);
  const isUnedited = !previous && (givesWay || addedByAi);
  const updatedAt = isUnedited ? UNEDITED : Math.max(at, (previous?.record.updatedAt ?? 0) + 1);
  const parent = previous?.record.writeId ?? record.writeId;
  return {
    kind,
    record: { ...content, userId, updatedAt, writeId, deleted },
    pending: true,
    builtOn: parent ? extended(previous?.builtOn ?? [], parent) : [],
    bases: kind === 'profile' && previous ? basesAfter(previous) : undefined,
    migrated: previous?.migrated,
  };
}

/** Part of the line would hide the edits that came before it, so then none is kept. */
function basesAfter({ record, pending, bases }) {
  if (!pending) return [contentOf(record)];
  return bases && extended(bases, contentOf(record));
}

/**
 * Any unconfirmed save may have reached the server, so each is remembered. Forgetting the middle of
 * a long run keeps an entry small, at worst for one needless replaced edit.
 */
function extended(ancestors, parent) {
  const line = [...ancestors, parent];
  if (line.length > 2 * ANCESTORS_EACH_END) line.splice(ANCESTORS_EACH_END, 1);
  return line;
}
