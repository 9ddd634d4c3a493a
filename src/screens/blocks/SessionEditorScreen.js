// Writes or edits one planned session. Unsaved work is kept as a draft.
import { useRef, useState } from 'react';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import SessionFields from '../../components/blocks/SessionFields.js';
import SessionMenu from '../../components/blocks/SessionMenu.js';
import FieldError from '../../components/fields/FieldError.js';
import ItemsEditor from '../../components/items/ItemsEditor.js';
import AppButton from '../../components/kit/AppButton.js';
import Card from '../../components/kit/Card.js';
import DraftBanner from '../../components/kit/DraftBanner.js';
import EmptyState from '../../components/kit/EmptyState.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import { withNotes } from '../../domain/workForm/workForm.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useSessionDraft } from '../../hooks/useSessionDraft.js';

const NO_ITEMS = (
  <Card>
    <EmptyState
      compact
      icon="barbell"
      title="No exercises yet"
      message="Pick one with Exercise below, or type a line such as “4 rounds 800m run + 25 wall balls”."
    />
  </Card>
);

function SessionEditor({ block, stored, params, navigation }) {
  const { draft, date, logged, errors, problem, estimatedMinutes, submit } = useSessionDraft({
    block,
    stored,
    params,
  });
  const { form, change } = draft;
  const scroll = useRef(null);
  const [tried, setTried] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const [picking, setPicking] = useState(false);
  const stopPicking = () => setPicking(false);

  async function save() {
    if (await submit()) return navigation.goBack();
    setTried(true);
    if (errors.title || errors.date) scroll.current.scrollTo({ y: 0 });
    else if (errors.notes || errors.minutes) scroll.current.scrollToEnd();
  }

  // A pasted heading is the first of the notes, and names a session that has no title yet.
  const addNotes = (lines, heading) =>
    change(({ title, notes }) =>
      heading && !title.trim()
        ? { title: heading, notes: withNotes(notes, lines.slice(1)) }
        : { notes: withNotes(notes, lines) },
    );

  const menuButton = (
    <RoundButton
      icon="ellipsis-horizontal"
      label="Session options"
      onPress={() => setMenuOpen(true)}
    />
  );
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
        <AppButton grow label="Save" onPress={save} />
      </Row>
    </>
  );

  return (
    <Screen
      title={stored ? 'Edit session' : 'New session'}
      action={stored && menuButton}
      footer={footer}
      scrollRef={scroll}
    >
      <DraftBanner draft={draft} />
      <SessionFields
        form={{ ...form, date }}
        errors={tried || form.title.trim() ? errors : { ...errors, title: undefined }}
        {...{ block, logged, estimatedMinutes, change }}
      >
        {form.work.entries.length === 0 && !form.work.line.includes('\n') && NO_ITEMS}
        <ItemsEditor
          work={form.work}
          change={change}
          date={date}
          picking={picking}
          scrollRef={scroll}
          onPicked={stopPicking}
          onNotes={addNotes}
        />
      </SessionFields>
      {stored && (
        <SessionMenu
          session={stored}
          visible={menuOpen}
          unsaved={menuOpen && draft.isUnsaved()}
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
