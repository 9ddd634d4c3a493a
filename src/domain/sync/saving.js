// Turns changes into the entries a device stores: { kind, record, pending, builtOn }, and `arrived`
// on one that came from another device.
import isMatch from 'lodash/isMatch.js';
import * as v from 'valibot';
import { exerciseFromAi } from '../library/library.js';
import { put, remove } from '../records/changes.js';
import { UNEDITED } from './conflicts.js';
import { replacedEdit } from './replaced.js';
import { contentSchema, inStages, keyOf, sameContent } from './versions.js';

const BUILT_ON_EACH_END = 8;

const isLive = (entry) => entry !== undefined && !entry.record.deleted;

/**
 * Gives the entries to store and the changes that undo them, or throws a sentence for the athlete.
 * `held` is the device's entries by kind and id, and `at` its best guess at server time.
 */
export function planSave(changes, { held, userId, at, newId }) {
  const wanted = new Map(changes.map((change) => [keyOf(change), change]));
  for (const change of sessionsOfRemovedBlocks(wanted, held)) wanted.set(keyOf(change), change);

  const entries = [];
  const undo = [];
  for (const change of wanted.values()) {
    const { kind, record, deleted } = change;
    if ((record.userId ?? userId) !== userId) throw new Error('This belongs to another account.');
    const content = checkContent(change);
    const previous = held[kind].get(content.id);
    if (kind === 'plannedSessions' && !deleted) checkBlock(content, { previous, wanted, held });
    if (previous && sameContent(previous.record, content)) continue;

    const writeId = newId();
    entries.push(entryOf(change, { content, previous, userId, at, writeId }));
    undo.push(
      isLive(previous)
        ? put(kind, { ...previous.record, writeId })
        : remove(kind, { ...content, writeId }),
    );
    if (overwritesUnseen(change, previous)) {
      const edit = replacedEdit(previous, at);
      entries.push(entryOf(put('replaced', edit), { content: edit, userId, at, writeId: newId() }));
    }
  }
  return { entries: inStages(entries).flat(), undo };
}

function sessionsOfRemovedBlocks(wanted, held) {
  return [...wanted.values()]
    .filter(({ kind, deleted }) => kind === 'blocks' && deleted)
    .flatMap(({ record: block }) =>
      [...held.plannedSessions.values()].filter(({ record }) => record.blockId === block.id),
    )
    .map(({ kind, record }) => remove(kind, record));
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

/** A form opened on one version is being saved over another, which arrived in the meantime. */
function overwritesUnseen({ kind, record }, previous) {
  if (kind === 'replaced' || !isLive(previous) || !previous.arrived) return false;
  return record.writeId !== undefined && record.writeId !== previous.record.writeId;
}

const isAsAiMadeIt = (exercise) =>
  isMatch(exercise, exerciseFromAi(exercise.name, { now: exercise.createdAt }));

function entryOf({ kind, record, deleted }, { content, previous, userId, at, writeId }) {
  const addedByAi = !previous && kind === 'exercises' && !deleted && isAsAiMadeIt(content);
  const updatedAt = addedByAi ? UNEDITED : Math.max(at, (previous?.record.updatedAt ?? 0) + 1);
  return {
    kind,
    record: { ...content, userId, updatedAt, writeId, deleted },
    pending: true,
    builtOn: ancestry(previous ?? { record, builtOn: [] }),
  };
}

/**
 * Any unconfirmed save may have reached the server, so each is remembered. Forgetting the middle of
 * a long run keeps an entry small, at worst for one needless replaced edit.
 */
function ancestry({ record, builtOn }) {
  const writeIds = record.writeId ? [...builtOn, record.writeId] : [];
  if (writeIds.length > 2 * BUILT_ON_EACH_END) writeIds.splice(BUILT_ON_EACH_END, 1);
  return writeIds;
}
