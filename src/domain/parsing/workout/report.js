// Collects all that a reading has to say besides its work, so that nothing typed goes unmentioned.
import sortBy from 'lodash/sortBy.js';
import { nearestExercises } from '../../library/search.js';
import { choice } from '../refusal.js';
import { noteOf } from './notes.js';

/** A choice as the whole line that it would leave. */
const asAnswer = ({ label, span: { line, start, end }, text }) => ({
  label,
  text: line.typed.slice(0, start) + text + line.typed.slice(end),
});

export function startReport(library) {
  const doubts = new Map();
  const remarks = new Map();
  const offers = new Map();
  function note(span) {
    remarks.set(span.line, [...(remarks.get(span.line) ?? []), span]);
  }

  return {
    /** A line keeps its first doubt, since answering that may settle the others. */
    doubt(line, reason, choices = []) {
      if (doubts.has(line)) return;
      const answers = choices.filter(({ span }) => span.line === line).map(asAnswer);
      doubts.set(line, { line: line.number, text: line.typed, reason, choices: answers });
    },

    doubts: (line) => doubts.has(line),

    note,

    noteLine: (line) => note({ line, start: line.spans[0]?.start ?? 0, end: line.typed.length }),

    offer(exercise, span) {
      if (offers.has(exercise.id)) return;
      const choices = nearestExercises(library, exercise.name).map(({ name }) =>
        asAnswer(choice(name, span)),
      );
      offers.set(exercise.id, { exercise, line: span.line.number, text: span.line.typed, choices });
    },

    /** `working` holds the lines that gave work. Any other line is a note, whole. */
    finish(lines, working) {
      const unread = sortBy([...doubts.values()], 'line');
      const noteFor = (line) =>
        doubts.has(line) || !working.has(line) || line.isVariant
          ? line.typed.trim()
          : noteOf(remarks.get(line) ?? []);
      return {
        notes: lines.map(noteFor).filter(Boolean),
        unread,
        questions: unread.filter(({ choices }) => choices.length > 0),
        newExercises: [...offers.values()],
      };
    },
  };
}
