// Building on the phone, which needs no connection, consent or allowance.
import { buildChanges } from '../domain/generation/build.js';
import { patch } from '../domain/records/changes.js';
import { countOf } from '../utils/words.js';
import { useLibrary, useProfile } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';

/** Gives `build(plan, { outline, remember })`, which resolves to whether the sessions were saved. */
export function useBuild() {
  const { generation, now } = useStores();
  const profile = useProfile();
  const library = useLibrary();
  const save = useSave();

  return async function build(plan, { outline, remember }) {
    const changes = buildChanges(plan, { outline, library, now: now() });
    if (remember) changes.push(patch('profile', profile, { planPrefs: outline.generation.prefs }));
    const count = outline.slots.length + outline.commitments.length;
    const saved = await save(changes, {
      message: `${countOf(count, 'session')} planned`,
      undo: true,
    });
    if (saved) generation.getState().dismiss(plan.block.id);
    return saved;
  };
}
