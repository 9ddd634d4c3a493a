// Derivations that are worked out once for each version of their source.
import memoize from 'lodash/memoize.js';

/** Remembers `derive(source)` for as long as that source object lives. */
export const weakMemo = (derive) => Object.assign(memoize(derive), { cache: new WeakMap() });
