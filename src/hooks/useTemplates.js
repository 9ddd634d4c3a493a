// The built-in templates and the athlete's own.
import { listTemplates, saveAsTemplate } from '../domain/blocks/ownTemplates.js';
import { useAthleteFacts } from './useGeneration.js';
import { useItemFormat, useRecordList } from './useRecords.js';
import { useSave } from './useSave.js';
import { useStores } from './useStores.js';

export function useTemplates() {
  const templates = useRecordList('templates');
  const facts = useAthleteFacts();
  const itemFormat = useItemFormat();
  return listTemplates({ templates, facts, ...itemFormat });
}

/** Gives the menu action that keeps a session as a template. */
export function useTemplateAction() {
  const templates = useRecordList('templates');
  const { newId, now } = useStores();
  const save = useSave();
  return (session) => ({
    icon: 'bookmark-outline',
    title: 'Save as template',
    onPress: () =>
      save(saveAsTemplate(session, { templates, id: newId(), now: now() }), {
        message: 'Saved under Add session',
        undo: true,
      }),
  });
}
