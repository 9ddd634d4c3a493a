// A reading as one line in the app's words: "Run 600 m | 3 rounds [Burpees 12 reps | Sit-ups 16 reps]".
import { describeGroup, describeItem } from '../../src/domain/items/describe.js';
import { partsOf } from '../../src/domain/items/items.js';
import { BUILT_IN_LIBRARY as library } from '../../src/domain/library/library.js';

const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };

export function workInWords(work, units = METRIC) {
  const inWords = (item) => `${item.exerciseName} ${describeItem(item, { library, units })}`.trim();
  return partsOf(work)
    .map(({ group, items }) =>
      group ? `${describeGroup(group)} [${items.map(inWords).join(' | ')}]` : inWords(items[0]),
    )
    .join(' | ');
}
