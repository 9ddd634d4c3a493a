// Adds a session to a block: choose the day, then a template, a blank session or an unsaved draft.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { TEMPLATES } from '../../data/templates.js';
import { addSession } from '../../domain/blocks/schedule.js';
import { sessionDraftKey } from '../../domain/blocks/sessionForm.js';
import { readDraft } from '../../domain/drafts/stored.js';
import { put } from '../../domain/records/changes.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import { formatDay } from '../../utils/days.js';
import Card from '../kit/Card.js';
import ListRow from '../kit/ListRow.js';
import Sheet from '../kit/Sheet.js';
import TemplateList from './TemplateList.js';
import WeekDayPicker from './WeekDayPicker.js';

const readDrafts = (drafts, blockId) =>
  [undefined, ...TEMPLATES.keys()]
    .map((templateId) => {
      const key = sessionDraftKey({ blockId, templateId });
      return { templateId, form: readDraft(key, drafts.read(key))?.form };
    })
    .filter(({ form }) => form);

/** `onEdit({ date, templateId })` opens the editor; `onAdded(day)` follows a template added as it is. */
export default function AddSessionSheet({ block, sessions, firstDay, onEdit, onAdded, onClose }) {
  const { drafts, newId } = useStores();
  const save = useSave();
  const [date, setDate] = useState(firstDay);
  // One id for the life of the sheet, so a double tap cannot add two sessions.
  const [id] = useState(newId);
  const [unsaved] = useState(() => readDrafts(drafts.getState(), block.id));

  async function add(template) {
    const session = addSession({ ...template, id }, { block, date, sessions });
    const message = `Added to ${formatDay(date)}`;
    if (await save([put('plannedSessions', session)], { message, undo: true })) onAdded(date);
  }

  return (
    <Sheet visible tall scroll={false} title="Add session" onClose={onClose}>
      <View style={styles.picker}>
        <WeekDayPicker block={block} sessions={sessions} value={date} onChange={setDate} />
      </View>
      <TemplateList onAdd={add} onEdit={(templateId) => onEdit({ date, templateId })}>
        <Card style={styles.starts}>
          <ListRow
            icon="create-outline"
            title="Blank session"
            label="Blank session"
            onPress={() => onEdit({ date })}
          />
          {unsaved.map(({ templateId, form }) => (
            <ListRow
              key={templateId ?? 'blank'}
              divided
              icon="document-text-outline"
              title="Continue your draft"
              detail={`${form.title.trim() || 'Untitled'} · ${formatDay(form.date)}`}
              onPress={() => onEdit({ date: form.date, templateId })}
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
