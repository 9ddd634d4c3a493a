// Form state that survives Back and a killed app, and keeps up with the record it edits.
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { draftOf, followRecord, holdsNothing, reopenDraft } from '../domain/drafts/catchUp.js';
import { readDraft, storedDraft } from '../domain/drafts/stored.js';
import { useNotice } from './useNotice.js';
import { useStores } from './useStores.js';

/**
 * Gives { form, change, finish } and what a DraftBanner needs. `change` takes fields to merge, or a
 * function from the form to them. Call `finish` once the form is saved.
 *
 * `makeForm(before)` opens the form, given what a kept draft of it was opened as. It opens again
 * whenever `record` changes. A kept draft is dropped if it `isSpent`; `together` and `chosen` are
 * those of `reopenDraft`.
 */
export function useDraft(key, makeForm, { record, together, chosen, isSpent } = {}) {
  const { drafts } = useStores();
  const notify = useNotice();
  const [draft, setDraft] = useState(() => {
    const kept = readDraft(key, drafts.getState().read(key));
    if (!kept || isSpent?.(kept.form)) return draftOf(makeForm());
    return reopenDraft(kept, { current: makeForm(kept.opened), together, chosen });
  });
  const [restored, setRestored] = useState(() => !holdsNothing(draft));
  const latest = useRef(draft);
  const followed = useRef(record);
  const finished = useRef(false);

  function keep(next) {
    latest.current = next;
    setDraft(next);
    // A field tidies its text as it loses focus, which can come after the save.
    if (finished.current) return;
    if (holdsNothing(next)) drafts.getState().clear(key);
    else drafts.getState().write(key, storedDraft(next));
  }

  const follow = useEffectEvent(() => {
    const current = makeForm(latest.current.opened);
    keep(followRecord(latest.current, { current, together }));
  });
  useLayoutEffect(() => {
    if (record && record !== followed.current) follow();
    followed.current = record;
  }, [record]);

  function change(update) {
    const { form } = latest.current;
    const fields = typeof update === 'function' ? update(form) : update;
    keep({ ...latest.current, form: { ...form, ...fields } });
  }

  function replace(next, message) {
    const before = latest.current;
    const show = (shown) => {
      keep(shown);
      setRestored(!holdsNothing(shown));
    };
    show(next);
    notify({ message, action: { label: 'Undo', onPress: () => show(before) } });
  }

  return {
    form: draft.form,
    change,
    restored,
    isUnsaved: () => !holdsNothing(draft),
    discard: () => replace(draftOf(makeForm()), 'Draft discarded'),
    takeBack:
      draft.setAside &&
      (() => replace({ form: draft.setAside, opened: draft.opened }, 'Showing your draft')),
    finish() {
      finished.current = true;
      drafts.getState().clear(key);
    },
  };
}
