// Building on the phone, which needs no connection, consent or allowance.
import { buildChanges } from '../domain/generation/build.js';
import { patch } from '../domain/records/changes.js';
import { countOf } from '../utils/words.js';
import { useLibrary, useProfile } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';

/**
 * Gives `build(plan, { outline, remember, undo })`, which resolves to whether the sessions were
 * saved. The prefs to `remember` are saved apart, so that Undo keeps the athlete's answers.
 */
export function useBuild() {
  const { generation, now } = useStores();
  const profile = useProfile();
  const library = useLibrary();
  const save = useSave();

  return async function build(plan, { outline, remember, undo = true }) {
    const message = `${countOf(outline.slots.length + outline.commitments.length, 'session')} planned`;
    const changes = buildChanges(plan, { outline, library, now: now() });
    if (!(await save(changes, { message, undo }))) return false;
    if (remember) save([patch('profile', profile, { planPrefs: remember })]);
    generation.getState().dismiss(plan.block.id);
    return true;
  };
}
