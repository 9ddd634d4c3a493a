// Reads one session as the model wrote it, and makes it fit its slot.
import * as v from 'valibot';
import { upTo } from '../../utils/upTo.js';
import { assembleWork, newItem, numberItems } from '../items/items.js';
import { buildLibrary, exerciseNamed } from '../library/library.js';
import { correctItems } from '../plan/correct.js';
import { name } from '../records/fields.js';
import { LIMITS } from '../records/limits.js';
import { WrittenSession } from './sessions.js';
import { shorten } from '../ai/shorten.js';

const number = v.nullish(v.number());
const atMost = (most) => v.nullish(v.pipe(v.number(), v.maxValue(most)));
const words = v.nullish(v.string());
const someOf = (schema) => v.pipe(upTo(LIMITS.sessionItems, schema), v.nonEmpty());

const AnswerItem = v.object({
  exercise: name(LIMITS.exerciseName),
  sets: atMost(LIMITS.sets),
  reps: number,
  distanceM: number,
  durationSec: number,
  loadKg: number,
  paceSecPerKm: number,
  restSec: number,
  easy: v.nullish(v.boolean()),
  note: words,
});

/** The shape the model is asked for. Ranges are left to the item rules, which can correct them. */
export const AnswerSession = v.object({
  date: v.string(),
  title: v.string(),
  notes: words,
  parts: someOf(
    v.object({ rounds: atMost(LIMITS.rounds), restSec: number, items: someOf(AnswerItem) }),
  ),
});

// Models write 0 for a field that does not apply.
const amountOf = (written) => written || null;
const wholeOf = (written) => Math.round(written) || null;
const textOf = (written, length) => shorten(written?.trim() ?? '', length);

function itemsOf(part, { index, exerciseOf }) {
  const rounds = wholeOf(part.rounds);
  const group = rounds > 1 ? { id: `g${index + 1}`, rounds, restSec: wholeOf(part.restSec) } : null;
  return part.items.map((item) =>
    newItem(exerciseOf(item), {
      sets: wholeOf(item.sets),
      reps: wholeOf(item.reps),
      distanceM: amountOf(item.distanceM),
      durationSec: wholeOf(item.durationSec),
      loadKg: amountOf(item.loadKg),
      paceSecPerKm: amountOf(item.paceSecPerKm),
      restSec: wholeOf(item.restSec),
      easy: item.easy ?? false,
      note: textOf(item.note, LIMITS.itemNote),
      group,
    }),
  );
}

const problemOf = ([issue]) => ({ problem: `${v.getDotPath(issue)}: ${issue.message}` });

/** Gives { session, breaches } with every breach corrected, or the { problem } to ask again with. */
export function readAnswer(written, { slot, options, library }) {
  const answer = v.safeParse(AnswerSession, written);
  if (!answer.success) return problemOf(answer.issues);
  const { title, notes, parts } = answer.output;

  const exerciseOf = (item) => exerciseNamed(item.exercise, { library, now: 0 });
  const unknown = parts
    .flatMap((part) => part.items.map(exerciseOf))
    .filter(({ id }) => !library.has(id));
  const work = assembleWork(parts.flatMap((part, index) => itemsOf(part, { index, exerciseOf })));
  const { items, breaches, usable } = correctItems(work.items, {
    groups: work.groups,
    slot,
    options,
    library: unknown.length ? buildLibrary([...library.values(), ...unknown]) : library,
  });
  if (!usable) return { problem: breaches.map(({ message }) => message).join('; ') };

  const session = v.safeParse(WrittenSession, {
    date: slot.date,
    title: textOf(title, LIMITS.sessionTitle),
    notes: textOf(notes, LIMITS.sessionNotes),
    items: numberItems(items),
    groups: work.groups,
  });
  return session.success ? { session: session.output, breaches } : problemOf(session.issues);
}
