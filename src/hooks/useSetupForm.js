// The setup form's state for onboarding, which edits all its parts, or Settings, which edits one.
import { useState } from 'react';
import { checkSetup } from '../domain/targets/setupChecks.js';
import { setupChanges, setupFormOf } from '../domain/targets/setupForm.js';
import { useDraft } from './useDraft.js';
import { useProfile, useRecords } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores, useStoreState } from './useStores.js';
import { useToday } from './useToday.js';

/**
 * Gives { form, draft, fieldsOf(part), check(part), save(options) }. The draft holds only the
 * fields that were changed, so an old one never undoes what was saved elsewhere.
 */
export function useSetupForm(draftKey) {
  const { now } = useStores();
  const commit = useSave();
  const today = useToday();
  const profile = useProfile();
  const targets = useRecords('targets');
  const displayName = useStoreState('account', (state) => state.user?.displayName);
  const draft = useDraft(draftKey, () => ({}));
  const [refusedPart, setRefusedPart] = useState(null);

  const saved = setupFormOf({ profile: profile ?? { displayName }, targets });
  const form = { ...saved, ...draft.form };
  const { change: changeDraft } = draft;
  const change = (update) =>
    changeDraft((edits) =>
      typeof update === 'function' ? update({ ...saved, ...edits }) : update,
    );
  const errorsOf = (part) => checkSetup(form, { part, today, savedRaceDate: saved.raceDate });

  /** Whether the part is sound. If not, its errors show until they are put right. */
  function check(part) {
    const sound = Object.keys(errorsOf(part)).length === 0;
    setRefusedPart(sound ? null : part);
    return sound;
  }

  async function save({ message, cleared }) {
    const changes = setupChanges(form, { profile, targets, cleared, now: now() });
    const stored = await commit(changes, { message });
    if (stored) draft.finish();
    return stored;
  }

  /** The props of a part's fields. */
  const fieldsOf = (part) => ({
    form,
    change,
    errors: refusedPart === part ? errorsOf(part) : {},
  });

  return { form, draft, fieldsOf, check, save };
}
