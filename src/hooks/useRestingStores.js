// The same stores, for a screen that need not redraw while nobody can see it.
import mapValues from 'lodash/mapValues.js';
import { useLayoutEffect } from 'react';
import { useStores } from './useStores.js';

function holdUpdates(stores) {
  const missed = new Set();
  let resting = false;

  const held = (store) => ({
    ...store,
    subscribe(listener) {
      const stop = store.subscribe(() => (resting ? missed.add(listener) : listener()));
      return () => {
        missed.delete(listener);
        stop();
      };
    },
  });

  function setResting(next) {
    resting = next;
    if (resting) return;
    for (const listener of missed) listener();
    missed.clear();
  }

  return { setResting, stores: mapValues(stores, (each) => (each.subscribe ? held(each) : each)) };
}

/** While `resting`, subscribers hear nothing; they catch up before the screen is next painted. */
export function useRestingStores(resting) {
  const live = useStores();
  const { stores, setResting } = holdUpdates(live);
  useLayoutEffect(() => setResting(resting), [setResting, resting]);
  return stores;
}
