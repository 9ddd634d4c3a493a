// Reads one session as the model wrote it, and makes it fit its slot.
import difference from 'lodash/difference.js';
import differenceBy from 'lodash/differenceBy.js';
import uniq from 'lodash/uniq.js';
import * as v from 'valibot';
import { listOf } from '../../utils/words.js';
import { fieldIn, textIn, Unreadable } from '../ai/written.js';
import { numberItems } from '../items/items.js';
import { buildLibrary, exerciseFromAi } from '../library/library.js';
import { singularOf, wordsOf } from '../library/names.js';
import { SLOT_KINDS } from '../plan/kinds.js';
import { LIMITS } from '../records/limits.js';
import { correctWork } from './correct.js';
import { WrittenSession } from './sessions.js';
import { writtenWork } from './writtenWork.js';

const SENTENCE = /.+?(?:[.!?]+\s+|$)/gs;

const keyWords = (text) =>
  wordsOf(text)
    .map(singularOf)
    .filter((word) => word.length > 2);
const wordsFor = (items) => items.flatMap(({ exerciseName }) => keyWords(exerciseName));

const problemOf = (breaches) => ({
  problem: breaches.map(({ message }) => message).join('; '),
  reasons: uniq(breaches.map(({ rule }) => rule)),
});
const misshapen = (message) => problemOf([{ rule: 'shape', message }]);
const outOfRange = ([issue]) => misshapen(`${v.getDotPath(issue)}: ${issue.message}`);

/** The session's words, without any that speak of an exercise which correction took out. */
function wordsLeft({ title, notes }, { gone, items, slot }) {
  const lost = difference(wordsFor(gone), wordsFor(items));
  const speaksOfIt = (text) => keyWords(text).some((word) => lost.includes(word));
  const sentences = (notes.match(SENTENCE) ?? []).filter((sentence) => !speaksOfIt(sentence));
  return {
    title: speaksOfIt(title) ? SLOT_KINDS[slot.kind].label : title,
    notes: sentences.join('').trim(),
  };
}

function correctSession(written, { slot, options, library }) {
  const madeUp = written.items
    .filter(({ exerciseId }) => !library.has(exerciseId))
    .map(({ exerciseName }) => exerciseFromAi(exerciseName, { now: 0 }));
  const { items, groups, breaches, remaining, usable } = correctWork(written, {
    slot,
    options,
    library: madeUp.length ? buildLibrary([...library.values(), ...madeUp]) : library,
    madeUp: madeUp.map(({ id }) => id),
  });

  const gone = differenceBy(written.items, items, 'exerciseId');
  const words = wordsLeft(written, { gone, items, slot });
  const names = listOf(uniq(gone.map(({ exerciseName }) => exerciseName)), 'or');
  const pointless = { rule: 'purpose', message: `This athlete cannot do ${names} on this day` };
  const keepsItsPoint = words.title === written.title;
  const wanting = keepsItsPoint ? remaining : [pointless, ...remaining];
  const wasSwapped = ({ id }) => items.some((item) => item.id === id);
  if (!usable || !(keepsItsPoint || gone.some(wasSwapped))) return problemOf(wanting);

  const session = v.safeParse(WrittenSession, {
    ...written,
    ...words,
    items: numberItems(items),
    groups,
  });
  if (!session.success) return outOfRange(session.issues);
  return { session: session.output, breaches, ...(wanting.length > 0 && problemOf(wanting)) };
}

/**
 * Gives the corrected `session` with its `breaches` as written, or the `problem` to ask again with,
 * or both when it would do but falls short. `reasons` name the problem without any of its text.
 */
export function readAnswer(answer, { slot, options, library }) {
  const wordsIn = (names, length) =>
    textIn(answer, names, length) || textIn(fieldIn(answer, 'session', 'workout'), names, length);
  try {
    const work = writtenWork(answer ?? {}, { library });
    if (work.items.length === 0) return misshapen('parts: list the work, as in the example');
    const written = v.safeParse(WrittenSession, {
      date: slot.date,
      title: wordsIn(['title', 'name'], LIMITS.sessionTitle) || SLOT_KINDS[slot.kind].label,
      notes: wordsIn(['notes', 'note', 'description'], LIMITS.sessionNotes),
      ...work,
    });
    if (!written.success) return outOfRange(written.issues);
    return correctSession(written.output, { slot, options, library });
  } catch (error) {
    if (error instanceof Unreadable) return misshapen(error.message);
    throw error;
  }
}
