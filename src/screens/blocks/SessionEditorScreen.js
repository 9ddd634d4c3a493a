// Writes or edits one planned session. Unsaved work is kept as a draft.
import isEqual from 'lodash/isEqual.js';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import SessionDetailsFields from '../../components/blocks/SessionDetailsFields.js';
import SessionMenu from '../../components/blocks/SessionMenu.js';
import DateField from '../../components/fields/DateField.js';
import FieldError from '../../components/fields/FieldError.js';
import SelectField from '../../components/fields/SelectField.js';
import TextField from '../../components/fields/TextField.js';
import ItemsEditor from '../../components/items/ItemsEditor.js';
import AppButton from '../../components/kit/AppButton.js';
import Card from '../../components/kit/Card.js';
import DraftBanner from '../../components/kit/DraftBanner.js';
import EmptyState from '../../components/kit/EmptyState.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import {
  BLANK_SESSION,
  readSessionForm,
  sessionChanges,
  sessionDraftKey,
  sessionToForm,
} from '../../domain/blocks/sessionForm.js';
import { sessionFromTemplate } from '../../domain/blocks/templates.js';
import { nearestDayIn } from '../../domain/blocks/weeks.js';
import { readWork } from '../../domain/items/workForm.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useBlockSessions } from '../../hooks/useBlocks.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useRecord, useView } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay } from '../../utils/days.js';

function SessionEditor({ block, stored, params, navigation }) {
  const sessions = useBlockSessions(block.id);
  const view = useView();
  const facts = useAthleteFacts();
  const today = useToday();
  const { newId } = useStores();
  const save = useSave();
  const scroll = useRef(null);
  const [id] = useState(newId);
  const [tried, setTried] = useState(false);
  const [picking, setPicking] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);

  function makeForm() {
    if (stored) return sessionToForm(stored, { view });
    const { templateId, date = today } = params;
    const start = templateId ? sessionFromTemplate(templateId, { facts, ...view }) : BLANK_SESSION;
    return sessionToForm(start, { date: nearestDayIn(block, date), view });
  }
  const draft = useDraft(sessionDraftKey(params), makeForm);
  const { form, change } = draft;

  const { items, problem } = useMemo(() => readWork(form.work, view), [form.work, view]);
  const { value, errors = {} } = readSessionForm(form, {
    session: stored ?? { id, blockId: block.id },
    block,
  });

  async function submit() {
    setTried(true);
    if (errors.title || errors.date) scroll.current.scrollTo({ y: 0 });
    else if (errors.notes || errors.minutes) scroll.current.scrollToEnd();
    if (!value || !items) return;

    const changes = sessionChanges({ ...value, items }, { stored, block, sessions });
    if (!(await save(changes, { message: 'Session saved' }))) return;
    draft.finish();
    navigation.goBack();
  }

  const footer = (
    <>
      {tried && problem && <FieldError>{problem}</FieldError>}
      <Row>
        <AppButton
          grow
          kind="secondary"
          icon="add"
          label="Exercise"
          onPress={() => setPicking(true)}
        />
        <AppButton grow label="Save" onPress={submit} />
      </Row>
    </>
  );

  return (
    <Screen
      title={stored ? 'Edit session' : 'New session'}
      action={
        stored && (
          <RoundButton
            icon="ellipsis-horizontal"
            label="Session options"
            onPress={() => setMenuOpen(true)}
          />
        )
      }
      footer={footer}
      scrollRef={scroll}
    >
      <DraftBanner draft={draft} />
      <TextField
        label="Title"
        placeholder="Sleds and wall balls"
        value={form.title}
        error={tried || form.title.trim() ? errors.title : undefined}
        onChange={(title) => change({ title })}
      />
      <Row wrap align="flex-start">
        <DateField
          label="Date"
          value={form.date ?? stored.date}
          format={(day) => formatDay(day)}
          min={block.startDate}
          max={block.endDate}
          error={errors.date}
          onChange={(date) => change({ date })}
          style={styles.date}
        />
        <SelectField
          label="Type"
          choices={SESSION_TYPES}
          value={form.type}
          onChange={(type) => change({ type })}
          style={styles.type}
        />
      </Row>
      {form.work.entries.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon="barbell"
            title="No exercises yet"
            message="Pick one with Exercise below, or type a line such as “4 rounds 800m run + 25 wall balls”."
          />
        </Card>
      )}
      <ItemsEditor
        work={form.work}
        change={change}
        picking={picking}
        onPicked={() => setPicking(false)}
      />
      <SessionDetailsFields
        estimatedMinutes={items && sessionMinutes({ items }, view.library)}
        {...{ form, errors, change }}
      />
      {stored && (
        <SessionMenu
          session={stored}
          visible={menuOpen}
          unsaved={menuOpen && !isEqual(form, { ...makeForm(), writeId: form.writeId })}
          onDeleted={navigation.goBack}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function SessionEditorScreen({ navigation, route: { params } }) {
  const block = useRecord('blocks', params.blockId);
  const live = useRecord('plannedSessions', params.sessionId);
  // A session deleted on another device stays editable here, and saving brings it back.
  const [opened] = useState(live);
  const stored = live ?? opened;

  if (!block) return <GoneScreen />;
  if (params.sessionId && !stored) return <GoneScreen what="session" />;
  return <SessionEditor {...{ block, stored, params, navigation }} />;
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 150 },
  type: { flexGrow: 1, flexBasis: 192 },
});
