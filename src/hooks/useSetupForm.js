// The setup form's state for onboarding, which edits all its parts, or Settings, which edits one.
import { useState } from 'react';
import { describeMove } from '../domain/scoreboard/effect.js';
import { rememberAims } from '../domain/suggestions/aim.js';
import { baselinesAsSaved, setupChanges } from '../domain/targets/setupChanges.js';
import { checkSetup } from '../domain/targets/setupChecks.js';
import { applyEdit, formWithEdits } from '../domain/targets/setupDraft.js';
import { useDraft } from './useDraft.js';
import { useProfile, useRecordList, useRecords } from './useRecords.js';
import { useSave } from './useSave.js';
import { useSteadyHandler } from './useSteadyHandler.js';
import { useStores, useStoreState } from './useStores.js';
import { useToday } from './useToday.js';

const NO_ERRORS = {};

/** Gives { form, draft, fieldsOf(part), check(part), save(options) }. */
export function useSetupForm(draftKey) {
  const { now } = useStores();
  const commit = useSave();
  const today = useToday();
  const profile = useProfile();
  const targets = useRecords('targets');
  const blocks = useRecords('blocks');
  const logs = useRecordList('loggedSessions');
  const displayName = useStoreState('account', (state) => state.user?.displayName);
  const draft = useDraft(draftKey, () => ({}));
  const [refusedPart, setRefusedPart] = useState(null);

  const account = { profile: profile ?? { displayName }, targets };
  const form = formWithEdits(draft.form, account);
  const change = useSteadyHandler((update) =>
    draft.change((edits) => applyEdit(edits, { update, account })),
  );
  const errorsOf = (part) => checkSetup(form, { part, today, savedRaceDate: profile?.raceDate });

  /** Whether the part is sound. If not, its errors show until they are put right. */
  function check(part) {
    const sound = Object.keys(errorsOf(part)).length === 0;
    setRefusedPart(sound ? null : part);
    return sound;
  }

  /** `fields` are saved over the form's. */
  async function save({ message, fields }) {
    const changes = setupChanges({ ...form, ...fields }, { profile, targets, now: now() });
    if (profile) changes.push(...rememberAims(changes, { profile, targets, blocks, today }));
    const { division } = form;
    const moved =
      division === profile?.division &&
      describeMove(
        [targets, baselinesAsSaved(form, { profile, targets, today })].map((each) => ({
          division,
          partner: profile.partner,
          targets: each,
          logs,
          today,
        })),
      );
    const stored = await commit(changes, { message: moved ? `${message}. ${moved}` : message });
    if (stored) draft.finish();
    return stored;
  }

  /** The props of a part's fields. */
  const fieldsOf = (part) => ({
    form,
    change,
    errors: refusedPart === part ? errorsOf(part) : NO_ERRORS,
  });

  return { form, draft, fieldsOf, check, save };
}
