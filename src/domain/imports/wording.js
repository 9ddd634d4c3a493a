// What the import's preview and its receipt say.
import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { countOf, listOf } from '../../utils/words.js';
import { BACKUP_KINDS } from './backup.js';

const MOST_NAMES = 3;

/** "2 blocks, 60 planned sessions and 41 logs", or '' for no such changes. */
export function describeChanges(changes) {
  const counts = countBy(changes, 'kind');
  const kinds = Object.entries(BACKUP_KINDS).filter(([kind]) => counts[kind]);
  const words = compact([
    ...kinds.map(([kind, noun]) => countOf(counts[kind], noun)),
    counts.profile && 'your profile',
  ]);
  return listOf(words);
}

/** One { title, detail } for each cause, under the files that it concerns. */
export const describeRemarks = (remarks) =>
  Object.entries(groupBy(remarks, 'words')).map(([words, own]) => {
    const names = [...new Set(own.map(({ name }) => name))];
    const more = names.length - MOST_NAMES;
    const times = own.length > names.length ? ` (${own.length} times)` : '';
    return {
      title: listOf(more > 0 ? [...names.slice(0, MOST_NAMES), `${more} more`] : names),
      detail: `${upperFirst(words)}${times}.`,
    };
  });
