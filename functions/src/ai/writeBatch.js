// Asks the model for a few sessions, and once more for any it left out or got wrong.
import { dayIn } from '../../../src/domain/ai/written.js';
import { readAnswer } from '../../../src/domain/generation/answer.js';
import { blockPrompts } from './blockPrompt.js';
import { createObjectFinder, readObject } from './jsonObjects.js';
import { ModelFailure } from './modelFailure.js';

const ASKS = 2;
const HOLDS_A_DAY = /\d{4}-\d\d-\d\d/;
const KEYED_BY_DAY = /(\d{4}-\d\d-\d\d)["']\s*:\s*$/;

/** A session is any object with a date, so what wraps the sessions does not matter. */
function sessionIn({ source, before }) {
  const [, key] = KEYED_BY_DAY.exec(before) ?? [];
  const written = (key || HOLDS_A_DAY.test(source)) && readObject(source);
  const date = written && (dayIn(written) ?? key);
  return date ? { date, written } : [];
}

/**
 * Yields a `session` or `skipped` line for each slot that the model answered, as each is settled.
 * Throws, after those, when the model cannot be asked at all.
 */
export async function* writeBatch(slots, { request, library, caller, task }) {
  const open = new Map(slots.map((slot) => [slot.date, { slot, asks: 0 }]));
  const wanted = () => [...open.values()].filter(({ asks }) => asks < ASKS);

  function settle({ slot: { date }, fallback, reasons }) {
    open.delete(date);
    if (fallback) caller.deliver(task);
    else caller.log('A session was skipped', { details: { reasons } });
    return fallback ? { type: 'session', ...fallback } : { type: 'skipped', date };
  }

  /** A session that falls short of its slot is kept in hand while a better one is asked for. */
  function* take(entry, written) {
    const { options, rewrite } = request;
    const read = readAnswer(written, { slot: entry.slot, options, library });
    const { session, breaches, problem, reasons } = read;
    Object.assign(entry, { problem, reasons }, session && { fallback: { session, breaches } });
    if (session && (!problem || rewrite || entry.asks === ASKS - 1)) yield settle(entry);
  }

  async function* askOnce(entries) {
    const reached = new Set();
    let asked = [];
    let findObjects;
    let hasStrayDate = false;
    try {
      for await (const part of caller.ask(() => blockPrompts(request, entries), task)) {
        if (part.type === 'prompt') asked = entries.slice(0, part.prompt.sessionCount);
        if (part.type !== 'text') findObjects = createObjectFinder();
        for (const { date, written } of findObjects(part.text ?? '').flatMap(sessionIn)) {
          hasStrayDate ||= !slots.some((slot) => slot.date === date);
          if (!open.has(date)) continue;
          reached.add(open.get(date));
          yield* take(open.get(date), written);
        }
      }
    } catch (error) {
      if (!(error instanceof ModelFailure && (error.brokeOff || reached.size > 0))) throw error;
    }
    const missed = asked.filter((entry) => !reached.has(entry));
    for (const entry of hasStrayDate ? missed : []) {
      Object.assign(entry, { problem: `date: must be ${entry.slot.date}`, reasons: ['date'] });
    }
    if (reached.size === 0) caller.log('An answer held no session', { details: { why: 'empty' } });
    // An answer that ran out of room is no mark against the sessions that it never reached.
    for (const entry of reached.size > 0 ? reached : asked) entry.asks += 1;
  }

  try {
    while (wanted().length > 0) yield* askOnce(wanted());
  } finally {
    yield* [...open.values()].filter(({ problem }) => problem).map(settle);
  }
}
