// Finds exercises from the first few letters of a name or an alias.
import sortBy from 'lodash/sortBy.js';
import { STATIONS } from '../../data/race.js';
import { CATEGORIES, EQUIPMENT } from '../../data/vocabulary.js';
import { weakMemo } from '../../utils/weakMemo.js';
import { findExercise } from './library.js';
import { nameKey, singularOf, wordsOf } from './names.js';

/** A phrase's words and the phrase run together, each as written and in the singular. */
const spellings = (phrase) => {
  const words = wordsOf(phrase);
  return { whole: [nameKey(phrase), words.join('')], words: [...words, ...words.map(singularOf)] };
};

const termsOf = weakMemo(({ id, name, aliases, category, equipment, standsInFor }) => ({
  name: spellings(name),
  aliases: aliases.map(spellings),
  about: [
    CATEGORIES[category],
    STATIONS[standsInFor]?.label,
    ...(id === 'race' ? [] : equipment).map((kit) => EQUIPMENT[kit]),
  ]
    .filter(Boolean)
    .map(spellings),
}));

/** Does the slow part of the first search ahead of the first key. */
export const prepareSearch = (library) => library.forEach((exercise) => termsOf(exercise));

/** Best first: the exact name or alias, names, aliases, then kit, category and station. */
export function searchExercises(exercises, query) {
  const key = nameKey(query);
  const typed = wordsOf(query).map(singularOf);
  const equals = ({ whole }) => whole.includes(key);
  const opens = ({ whole }) => whole.some((each) => each.startsWith(key));
  const holds = ({ words }) =>
    typed.length > 0 && typed.every((part) => words.some((word) => word.startsWith(part)));
  const fits = (phrase) => opens(phrase) || holds(phrase);

  const ranked = exercises.map((exercise) => {
    const { name, aliases, about } = termsOf(exercise);
    const tests = [
      [name, ...aliases].some(equals),
      opens(name),
      holds(name),
      aliases.some(fits),
      about.some(fits),
    ];
    return { exercise, rank: tests.indexOf(true) };
  });
  return sortBy(
    ranked.filter(({ rank }) => rank >= 0),
    'rank',
  ).map(({ exercise }) => exercise);
}

const MOST_NEAREST = 2;
const LEAST_LIKENESS = 0.45;

const pairsIn = (key) =>
  new Set(Array.from(key.slice(1), (_, index) => key.slice(index, index + 2)));
const letterPairsOf = weakMemo(({ name, aliases }) =>
  [name, ...aliases].map((each) => pairsIn(nameKey(each))),
);

/** The exercises that an unknown name is most like, by the pairs of letters that they share. */
export function nearestExercises(library, name) {
  const typed = [...pairsIn(nameKey(name))];
  const likeness = (pairs) =>
    (2 * typed.filter((pair) => pairs.has(pair)).length) / (typed.length + pairs.size);
  // "Zercher squat" is first of all a squat.
  const plain = wordsOf(name)
    .map((_, index, words) => findExercise(library, words.slice(index).join(' ')))
    .find(Boolean);
  const alike = [...library.values()]
    .filter(({ archived }) => !archived)
    .map((exercise) => ({
      exercise,
      score: exercise === plain ? 1 : Math.max(...letterPairsOf(exercise).map(likeness)),
    }))
    .filter(({ score }) => score >= LEAST_LIKENESS);
  return sortBy(alike, ({ score }) => -score)
    .slice(0, MOST_NEAREST)
    .map(({ exercise }) => exercise);
}
