// What in a pasted plan needs a look. A plan repeats itself, so each doubt is asked and answered once.
import intersection from 'lodash/intersection.js';
import { replaceLine } from '../../parsing/lines.js';

const doubtsOf = ({ reading }) => [...reading.unread, ...reading.newExercises];
const keyOf = ({ exercise, text }) => exercise?.id ?? text.trim();

function keysOf(row) {
  if (row.problem) return [row.text];
  // "Active recovery or rest" has no amount to get wrong.
  return (/\d/.test(row.text) ? doubtsOf(row) : row.reading.newExercises).map(keyOf);
}

/** The first row with each doubt, as its session's `id` and how many `more` share one with it. */
export function needingLook(rows) {
  const keys = rows.map(keysOf);
  const asked = new Set();
  return rows.flatMap(({ session: { id } }, index) => {
    if (keys[index].every((key) => asked.has(key))) return [];
    keys[index].forEach((key) => asked.add(key));
    return { id, more: keys.filter((other) => intersection(other, keys[index]).length).length - 1 };
  });
}

/** Wherever the plan has the doubt that `row` has on this `line`: { pasted, line, typed, choices }. */
export function placesOf({ row, line }, rows) {
  const keys = doubtsOf(row)
    .filter((doubt) => doubt.line === line)
    .map(keyOf);
  return [row, ...rows.filter(({ pasted }) => pasted !== row.pasted)].flatMap((other) => {
    const alike = doubtsOf(other).filter((doubt) => keys.includes(keyOf(doubt)));
    const onLine = alike.filter((doubt) => doubt.line === (other === row ? line : alike[0].line));
    if (onLine.length === 0) return [];
    const choices = onLine.flatMap((doubt) => doubt.choices);
    return { pasted: other.pasted, line: onLine[0].line, typed: onLine[0].text.trim(), choices };
  });
}

/**
 * The form's `edits` once the first of these `places` reads `text`. The others take the same choice,
 * each with its own amounts, or the same words where they were typed the same.
 */
export function withFix(form, { places, text }) {
  const [first] = places;
  const chosen = first.choices.find((choice) => choice.text === text)?.label;
  const [before, edits] = [new Map(form.edits), new Map(form.edits)];
  for (const { pasted, line, typed, choices } of places) {
    const written =
      typed === first.typed ? text : choices.find(({ label }) => label === chosen)?.text;
    if (written !== undefined)
      edits.set(pasted, replaceLine(before.get(pasted) ?? pasted, line, written));
  }
  return { edits: [...edits] };
}

export const withText = (form, { pasted, text }) => ({
  edits: [...new Map(form.edits).set(pasted, text)],
});
