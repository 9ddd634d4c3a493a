// A planned session as done. A target never becomes a result, so only the work itself is kept.
import pick from 'lodash/pick.js';
import { isTimedWork } from '../items/items.js';
import { setsOf } from '../items/sets.js';
import { changeSets } from '../plan/itemRules.js';

const WORK = ['reps', 'distanceM', 'calories', 'loadKg', 'assistKg', 'perSide', 'warmUp'];

const workOf = (set) => pick(set, WORK, isTimedWork(set) ? 'durationSec' : []);

export const workAsPlanned = (session) => ({
  items: session.items.map((item) => {
    const each = setsOf(session).filter((set) => set.item === item);
    return { ...changeSets({ ...item, each, note: '' }, workOf), plannedItemId: item.id };
  }),
  groups: session.groups,
});
