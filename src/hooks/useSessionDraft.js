// The Session Editor's form: its draft, what is wrong with it, and saving it.
import { useState } from 'react';
import { listTemplates } from '../domain/blocks/ownTemplates.js';
import {
  BLANK_SESSION,
  dateInForm,
  readSessionForm,
  handEditChanges,
  sessionDraftKey,
  sessionToForm,
} from '../domain/blocks/sessionForm.js';
import { nearestDayIn } from '../domain/calendar/weeks.js';
import { readWork, withNotes } from '../domain/workForm/workForm.js';
import { sessionMinutes } from '../domain/plan/volume.js';
import { useBlockSessions, useSessionLogs } from './useBlocks.js';
import { useDraft } from './useDraft.js';
import { useAthleteFacts } from './useGeneration.js';
import { useItemFormat, useRecordList } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

/** Edits the `stored` session, or starts one from the route's `templateId` and `date`. */
export function useSessionDraft({ block, stored, params }) {
  const sessions = useBlockSessions(block.id);
  const itemFormat = useItemFormat();
  const facts = useAthleteFacts();
  const templates = useRecordList('templates');
  const logged = useSessionLogs().has(stored?.id);
  const today = useToday();
  const save = useSave();
  const [id] = useState(useStores().newId);

  function makeForm() {
    if (stored) return sessionToForm(stored, { itemFormat });
    const { templateId, date = today } = params;
    const listed = listTemplates({ templates, facts, ...itemFormat });
    const start = listed.find((each) => each.id === templateId)?.session ?? BLANK_SESSION;
    return sessionToForm(start, { date: nearestDayIn(block, date), itemFormat });
  }
  const draft = useDraft(sessionDraftKey(params), makeForm, {
    record: stored,
    chosen: !stored && params.date ? { date: nearestDayIn(block, params.date) } : {},
  });
  const { form } = draft;

  const deleted = !sessions.some((each) => each.id === stored?.id);
  const session = stored ?? { id, blockId: block.id };
  const date = dateInForm(form, { session, logged });
  const athlete = { facts, division: facts.division, date };
  const { items, groups, notes, problem } = readWork(form.work, itemFormat, athlete);
  const { value, errors = {} } = readSessionForm(
    { ...form, notes: withNotes(form.notes, notes) },
    { session, block, logged },
  );

  /** Resolves to whether the session was saved. */
  async function submit() {
    if (!value || !items) return false;
    // Looking at a session and pressing Save does not make it one that was edited by hand.
    if (stored && !deleted && !draft.isUnsaved()) return true;
    const changes = handEditChanges({ ...value, items, groups }, { stored, block, sessions });
    const saved = await save(changes, { message: 'Session saved' });
    if (saved) draft.finish();
    return saved;
  }

  return {
    draft,
    date,
    logged,
    errors,
    problem,
    submit,
    estimatedMinutes: items && sessionMinutes({ items, groups }, itemFormat.library),
  };
}
