// Form state that survives Back and a killed app.
import { useRef, useState } from 'react';
import { useStores } from './useStores.js';

/**
 * Gives { form, change, restored, discard, finish }. `change` takes fields to merge, or a function
 * from the form to them. Call `finish` once the form is saved. `revive` brings a kept draft up to
 * date, or gives null for one that no longer applies.
 */
export function useDraft(key, makeForm, { revive = (draft) => draft } = {}) {
  const { drafts } = useStores();
  const [kept] = useState(() => {
    const draft = drafts.getState().read(key);
    return draft && revive(draft);
  });
  const [form, setForm] = useState(() => kept ?? makeForm());
  const [restored, setRestored] = useState(Boolean(kept));
  const latest = useRef(form);
  const finished = useRef(false);

  const change = (update) => {
    const fields = typeof update === 'function' ? update(latest.current) : update;
    latest.current = { ...latest.current, ...fields };
    setForm(latest.current);
    // A field tidies its text as it loses focus, which can come after the save.
    if (!finished.current) drafts.getState().write(key, latest.current);
  };

  function discard() {
    drafts.getState().clear(key);
    latest.current = makeForm();
    setForm(latest.current);
    setRestored(false);
  }

  function finish() {
    finished.current = true;
    drafts.getState().clear(key);
  }

  return { form, change, restored, discard, finish };
}
