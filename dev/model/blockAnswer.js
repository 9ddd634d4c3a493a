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
        { exercise: 'wall balls', reps: 11, note: 'Spelt another way' },
        { exercise: 'Wall-Ball', reps: 13, note: 'Spelt another way' },
        { exercise: 'Tyre flip and hop', reps: 6 },
      ]),
    numbers: (session) =>
      mapItems(session, (item) => ({
        ...item,
        loadKg: scaled(item.loadKg, 2),
        paceSecPerKm: scaled(item.paceSecPerKm, 0.5),
        effort: undefined,
      })),
  }),
);

const flatItem = ({ exercise, ...item }) => ({ name: exercise, ...item });
const flatSession = ({ parts, ...session }) => ({
  ...session,
  items: [parts]
    .flat()
    .flatMap(({ items = [], ...part }) =>
      part.kind ? { ...part, items: items.map(flatItem) } : items.map(flatItem),
    ),
});

const exact = (sessions) => JSON.stringify({ sessions });

/** The ways in which models send good sessions. */
export const SHAPES = {
  exact,
  fence: (sessions) => `\`\`\`json\n${JSON.stringify({ sessions }, null, 2)}\n\`\`\``,
  reordered: (sessions) => exact(sessions.map(({ parts, ...words }) => ({ parts, ...words }))),
  chatty: (sessions) =>
    `Here's your "week" {as asked}:\n${exact(sessions)}\nTell me what to change!`,
  think: (sessions) => {
    const drafts = sessions.map((session) => ({ ...session, title: 'A first thought' }));
    return `<think>${exact(drafts)}</think>${exact(sessions)}`;
  },
  array: (sessions) => JSON.stringify(sessions),
  elements: (elements) => JSON.stringify({ elements }),
  lines: (sessions) => sessions.map((session) => JSON.stringify(session)).join('\n'),
  byDate: (sessions) =>
    JSON.stringify(Object.fromEntries(sessions.map(({ date, ...session }) => [date, session]))),
  flat: (sessions) => exact(sessions.map(flatSession)),
  loose: (sessions) => exact(sessions).replaceAll('}]', '}, // and so on\n]'),
};

const scaled = (figure, factor) =>
  Array.isArray(figure) ? figure.map((each) => each * factor) : figure && figure * factor;

/**
 * Gives { text, breakAt }. A fault touches the session dated `on`, those from `from`, or all, and
 * `breakAt` is inside the first it touches, or null. With `once`, a second ask is answered well.
 */
export function answerBlock(brief, { fault, on, from = '', once, shape = 'exact' }) {
  const spared = once !== undefined && brief.problems.length > 0;
  const touches = ({ date }) => !spared && (on ? date === on : date >= from);
  const mistake = MISTAKES.get(fault);
  const sessions = writeSessions(brief)
    .filter((session) => !(fault === 'short' && touches(session)))
    .map((session) => (mistake && touches(session) ? mistake(session) : session));
  const text = (SHAPES[fault] ?? SHAPES[shape])(sessions);
  const first = sessions.find(touches);
  return { text, breakAt: first ? text.lastIndexOf(first.date) + 50 : null };
}
