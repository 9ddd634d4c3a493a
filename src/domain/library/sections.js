// Exercises as the titled sections of a list.
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import { CATEGORIES } from '../../data/vocabulary.js';
import { isListed } from './library.js';
import { foldText } from './names.js';
import { searchExercises } from './search.js';

/** Stations stay in race order, and Run ahead of its variants. */
const KEEPS_ORDER = ['run', 'station'];

const byName = (exercises) => sortBy(exercises, ({ name }) => foldText(name));

function browse(exercises, recentIds) {
  const [recent, others] = partition(exercises, ({ id }) => recentIds.includes(id));
  const groups = groupBy(others, 'category');
  return [
    { title: 'Recent', data: sortBy(recent, ({ id }) => recentIds.indexOf(id)) },
    ...Object.entries(CATEGORIES).map(([category, title]) => {
      const members = groups[category] ?? [];
      return { title, data: KEEPS_ORDER.includes(category) ? members : byName(members) };
    }),
  ];
}

/** Matches for a query, else recent exercises and then each category. Archived ones come last. */
export function exerciseSections(exercises, { query, recentIds = [] }) {
  const searching = query.trim() !== '';
  const listed = exercises.filter(isListed);
  const shown = searching ? searchExercises(listed, query) : listed;
  const [archived, active] = partition(shown, 'archived');
  return [
    ...(searching ? [{ title: 'Matches', data: active }] : browse(active, recentIds)),
    { title: 'Archived', data: byName(archived) },
  ].filter(({ data }) => data.length > 0);
}
