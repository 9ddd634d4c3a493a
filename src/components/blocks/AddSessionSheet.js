// Adds a session to a block: choose the day, then a template, a blank session or an unsaved draft.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Colors, Spacing } from '../../constants/theme.js';
import { addSession } from '../../domain/blocks/schedule.js';
import { sessionDraftKey } from '../../domain/blocks/sessionForm.js';
import { readDraft } from '../../domain/drafts/stored.js';
import { put, remove } from '../../domain/records/changes.js';
import { useBlockSessions } from '../../hooks/useBlocks.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import { useTemplates } from '../../hooks/useTemplates.js';
import { formatDay } from '../../utils/days.js';
import Card from '../kit/Card.js';
import ListRow from '../kit/ListRow.js';
import Sheet from '../kit/Sheet.js';
import TemplateList from './TemplateList.js';
import WeekDayPicker from './WeekDayPicker.js';

const readDrafts = (drafts, { blockId, templates }) =>
  [undefined, ...templates.map(({ id }) => id)]
    .map((templateId) => {
      const key = sessionDraftKey({ blockId, templateId });
      return { templateId, form: readDraft(key, drafts.read(key))?.form };
    })
    .filter(({ form }) => form);

/** `onChosen(day)` follows a template added as it is, or the editor opening. */
export default function AddSessionSheet({ block, firstDay, onChosen, onClose }) {
  const blockId = block.id;
  const navigation = useNavigation();
  const sessions = useBlockSessions(blockId);
  const templates = useTemplates();
  const { drafts, newId } = useStores();
  const save = useSave();
  const [date, setDate] = useState(firstDay);
  // One id for the life of the sheet, so a double tap cannot add two sessions.
  const [id] = useState(newId);
  const [unsaved] = useState(() => readDrafts(drafts.getState(), { blockId, templates }));

  async function add(template) {
    const session = addSession({ ...template, id }, { block, date, sessions });
    const message = `Added to ${formatDay(date)}`;
    if (await save([put('plannedSessions', session)], { message, undo: true })) onChosen(date);
  }

  function edit(start) {
    onChosen(start.date);
    navigation.navigate(Routes.SessionEditor, { blockId, ...start });
  }

  // A sheet covers the snackbar, and with it Undo.
  async function forget(template) {
    if (await save([remove('templates', template)], { message: 'Template deleted', undo: true }))
      onClose();
  }

  return (
    <Sheet visible tall scroll={false} title="Add session" onClose={onClose}>
      <View style={styles.picker}>
        <WeekDayPicker block={block} value={date} onChange={setDate} />
      </View>
      <TemplateList
        templates={templates}
        onAdd={add}
        onDelete={forget}
        onEdit={(templateId) => edit({ date, templateId })}
      >
        <Card style={styles.starts}>
          <ListRow
            icon="create-outline"
            title="Blank session"
            label="Blank session"
            onPress={() => edit({ date })}
          />
          {unsaved.map(({ templateId, form }) => (
            <ListRow
              key={templateId ?? 'blank'}
              divided
              icon="document-text-outline"
              title="Continue your draft"
              detail={`${form.title.trim() || 'Untitled'} · ${formatDay(form.date)}`}
              onPress={() => edit({ date: form.date, templateId })}
            />
          ))}
        </Card>
      </TemplateList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {
    paddingHorizontal: Spacing.gutter,
    paddingBottom: Spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: Colors.edge,
  },
  starts: { marginTop: Spacing.md, paddingHorizontal: Spacing.md + 2, paddingVertical: 0 },
});
