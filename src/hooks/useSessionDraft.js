// The Session Editor's form: its draft, what is wrong with it, and saving it.
import { useState } from 'react';
import {
  BLANK_SESSION,
  readSessionForm,
  sessionChanges,
  sessionDraftKey,
  sessionToForm,
} from '../domain/blocks/sessionForm.js';
import { sessionFromTemplate } from '../domain/blocks/templates.js';
import { nearestDayIn } from '../domain/calendar/weeks.js';
import { readWork } from '../domain/workForm/workForm.js';
import { sessionMinutes } from '../domain/plan/volume.js';
import { useBlockSessions } from './useBlocks.js';
import { useDraft } from './useDraft.js';
import { useAthleteFacts } from './useGeneration.js';
import { useItemFormat } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

/** Edits the `stored` session, or starts one from the route's `templateId` and `date`. */
export function useSessionDraft({ block, stored, params }) {
  const sessions = useBlockSessions(block.id);
  const itemFormat = useItemFormat();
  const facts = useAthleteFacts();
  const today = useToday();
  const save = useSave();
  const [id] = useState(useStores().newId);

  function makeForm() {
    if (stored) return sessionToForm(stored, { itemFormat });
    const { templateId, date = today } = params;
    const start = templateId
      ? sessionFromTemplate(templateId, { facts, ...itemFormat })
      : BLANK_SESSION;
    return sessionToForm(start, { date: nearestDayIn(block, date), itemFormat });
  }
  const draft = useDraft(sessionDraftKey(params), makeForm, {
    record: stored,
    chosen: !stored && params.date ? { date: nearestDayIn(block, params.date) } : {},
  });
  const { form } = draft;

  const { items, groups, problem } = readWork(form.work, itemFormat);
  const session = stored ?? { id, blockId: block.id };
  const { value, errors = {} } = readSessionForm(form, { session, block });

  /** Resolves to whether the session was saved. */
  async function submit() {
    if (!value || !items) return false;
    const changes = sessionChanges({ ...value, items, groups }, { stored, block, sessions });
    const saved = await save(changes, { message: 'Session saved' });
    if (saved) draft.finish();
    return saved;
  }

  return {
    draft,
    errors,
    problem,
    submit,
    estimatedMinutes: items && sessionMinutes({ items, groups }, itemFormat.library),
    isUnsaved: draft.isUnsaved,
  };
}
