// A choice of view that this phone keeps for the signed-in athlete, beside their drafts.
import { useStores, useStoreState } from './useStores.js';

export function useRemembered(name, usual) {
  const key = `choice/${name}`;
  const { drafts } = useStores();
  const kept = useStoreState('drafts', ({ all }) => all.get(key));
  return [kept?.choice ?? usual, (choice) => drafts.getState().write(key, { choice })];
}
