// The stand-in's answer to a block prompt, with the mistakes a real model can make in one.
import { addDays, weekdayOf } from '../../src/utils/days.js';
import { writeSessions } from './sessions.js';

const withItems = (session, items) => ({
  ...session,
  parts: session.parts.toSpliced(1, 0, { items }),
});

const mapItems = (session, change) => ({
  ...session,
  parts: session.parts.map((part) => ({ ...part, items: part.items.map(change) })),
});

const MISTAKES = new Map(
  Object.entries({
    invalid: (session) => ({ ...session, parts: 'See the notes' }),
    sunday: (session) => ({ ...session, date: addDays(session.date, 7 - weekdayOf(session.date)) }),
    split: (session) => ({ ...session, notes: `Zügig – 4 × 1 km 🏃 ${session.notes}` }),
    names: (session) =>
      withItems(session, [
        { exercise: 'wall balls', reps: 11 },
        { exercise: 'Wall-Ball', reps: 13 },
        { exercise: 'Tyre flip and hop', reps: 6 },
      ]),
    numbers: (session) =>
      mapItems(session, (item) => ({
        ...item,
        loadKg: item.loadKg && item.loadKg * 2,
        paceSecPerKm: item.paceSecPerKm && item.paceSecPerKm / 2,
      })),
  }),
);

/**
 * Gives { text, breakAt }. A fault touches the session dated `on`, those from `from`, or all, and
 * `breakAt` is inside the first it touches, or null. With `once`, a second ask is answered well.
 */
export function answerBlock(brief, { fault, on, from = '', once }) {
  const spared = once !== undefined && brief.problems.length > 0;
  const touches = ({ date }) => !spared && (on ? date === on : date >= from);
  const mistake = MISTAKES.get(fault);
  const sessions = writeSessions(brief)
    .filter((session) => !(fault === 'short' && touches(session)))
    .map((session) => (mistake && touches(session) ? mistake(session) : session));
  const json = JSON.stringify({ elements: sessions });
  const first = sessions.find(touches);
  return {
    text: fault === 'fence' ? `\`\`\`json\n${json}\n\`\`\`` : json,
    breakAt: first ? json.indexOf(JSON.stringify(first)) + 60 : null,
  };
}
