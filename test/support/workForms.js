// Work and its forms, as tests write and edit them.
import { assembleWork, newItem } from '../../src/domain/items/items.js';
import { foldSets, setsOf } from '../../src/domain/items/sets.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';
import { typeInSet } from '../../src/domain/workForm/setEdits.js';
import { readWork, workFrom } from '../../src/domain/workForm/workForm.js';

export const METRIC = { library, units: { weightUnit: 'kg', distanceUnit: 'km' } };
export const IMPERIAL = { library, units: { weightUnit: 'lb', distanceUnit: 'mi' } };

export const item = (id, values) => newItem(library.get(id) ?? { id, name: id }, values);
export const inSets = (id, sets) => item(id, { sets: sets.length, ...foldSets(sets) });

export const formOf = (items, itemFormat = METRIC, options = {}) =>
  workFrom(assembleWork(items), itemFormat, options);

/** Types into one set's cells, a key at a time. */
export function typeIn(work, cells, { key = 1, index = 0 } = {}) {
  let now = work;
  for (const [field, whole] of Object.entries(cells)) {
    for (let length = 0; length <= whole.length; length += 1)
      now = typeInSet(now, { key, index, field, text: whole.slice(0, length) });
  }
  return now;
}

/** One figure of each set that the form would save. */
export const savedSets = (work, field) =>
  setsOf(readWork(work, METRIC)).map((set) => set[field] ?? null);
