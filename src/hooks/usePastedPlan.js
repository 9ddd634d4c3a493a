// Paste a plan's form: its draft, what was read from it, and saving that.
import { useState } from 'react';
import { BLANK_PASTE, dayReader, readPasteForm } from '../domain/blocks/paste/pasteForm.js';
import { readPlan } from '../domain/blocks/paste/readPlan.js';
import { countOf } from '../utils/words.js';
import { useBlockSessions } from './useBlocks.js';
import { useDraft } from './useDraft.js';
import { useAthleteFacts } from './useGeneration.js';
import { useNewRecord } from './useNewRecord.js';
import { useItemFormat, useUnits } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

// Hooks of their own, so that each is worked out again only when what it reads has changed.
function usePlanIn(text) {
  const today = useToday();
  const units = useUnits();
  return text.trim() ? readPlan(text, { today, units }) : {};
}

function useDayReader(facts, now) {
  const itemFormat = useItemFormat();
  return dayReader({ ...itemFormat, facts, division: facts.division, now });
}

/** Pastes into the `stored` block, or makes a new one. There is a `preview` once the text is a plan. */
export function usePastedPlan(stored, { previewing }) {
  const { drafts } = useStores();
  const fresh = useNewRecord();
  // As they were on opening, so that saving does not push the preview past its own sessions.
  const [sessions] = useState(useBlockSessions(stored?.id));
  const { library, units } = useItemFormat();
  const facts = useAthleteFacts();
  const save = useSave();
  const key = `paste/${stored?.id ?? 'new'}`;
  const draft = useDraft(key, () => BLANK_PASTE);

  const { today, raceDate } = facts;
  const plan = usePlanIn(previewing ? draft.form.text : '');
  const readDay = useDayReader(facts, fresh.createdAt);
  const preview =
    plan.entries &&
    readPasteForm(draft.form, {
      ...{ plan, sessions, readDay, today, raceDate, facts, library, units },
      block: stored ?? fresh,
      batchId: fresh.id,
    });

  /** Resolves to whether the plan was saved. */
  async function submit() {
    const message = `Added ${countOf(preview.rows.length, 'session')}`;
    const kept = drafts.getState().read(key);
    const onUndone = () => drafts.getState().write(key, kept);
    const saved = await save(preview.changes, { message, undo: true, onUndone });
    if (saved) draft.finish();
    return saved;
  }

  return { draft, error: plan.error, preview, submit };
}
