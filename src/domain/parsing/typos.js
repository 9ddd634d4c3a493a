// Puts right the slips of a thumb in an exercise's name, a day or a unit. A changed letter is never
// one, since that is all that parts "row" from "now" and "ran" from "can".
import { weakMemo } from '../../utils/weakMemo.js';
import { singularOf, wordsOf } from '../library/names.js';

const DAYS_AND_UNITS = `today yesterday morning monday tuesday wednesday thursday friday saturday
  sunday minutes seconds metres meters kilometres kilometers miles pounds`.split(/\s+/);
const REAL_WORDS = ['trial'];
const SHORTEST_TO_LOSE_A_LETTER = 8;

/** The word with two neighbours swapped, a letter doubled or one left out, but never its first. */
const slipsOf = (word) =>
  [...word].flatMap((letter, index) => {
    if (index === 0) return [];
    const [before, after] = [word.slice(0, index), word.slice(index + 1)];
    const mayLose = after[0] === letter || word.length >= SHORTEST_TO_LOSE_A_LETTER;
    return [
      before + after.slice(0, 1) + letter + after.slice(1),
      before + letter + letter + after,
      ...(mayLose ? [before + after] : []),
    ];
  });

const spellings = weakMemo((library) => {
  const names = [...library.values()].flatMap(({ name, aliases }) => [name, ...aliases]);
  const words = [
    ...names.flatMap(wordsOf).flatMap((word) => [word, singularOf(word)]),
    ...DAYS_AND_UNITS,
  ];
  return new Map([
    ...words.flatMap((word) => slipsOf(word).map((slip) => [slip, word])),
    ...[...words, ...REAL_WORDS].map((word) => [word, null]),
  ]);
});

/** The line's `text` with each of its unknown words that is a slip spelt as it was meant. */
export function respell({ text, tokens }, library) {
  const unknown = new Set(tokens.filter(({ type }) => type === 'unknown').map((each) => each.text));
  return text.replace(
    /[a-z]{3,}/g,
    (word) => (unknown.has(word) && spellings(library).get(word)) || word,
  );
}
