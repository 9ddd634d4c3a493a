// Creates a block, or edits one's fields and settles any session that new dates leave outside.
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import BlockDatesFields from '../../components/blocks/BlockDatesFields.js';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import StrandedSessions from '../../components/blocks/StrandedSessions.js';
import FieldError from '../../components/fields/FieldError.js';
import OptionCard from '../../components/fields/OptionCard.js';
import TextField from '../../components/fields/TextField.js';
import AppButton from '../../components/kit/AppButton.js';
import Column from '../../components/kit/Column.js';
import DraftBanner from '../../components/kit/DraftBanner.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { blockToForm, readBlockForm, suggestedName } from '../../domain/blocks/blockForm.js';
import { useBlockSessions, useSessionLogs } from '../../hooks/useBlocks.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useNewRecord } from '../../hooks/useNewRecord.js';
import { useProfile, useRecord } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useOnline } from '../../hooks/useStores.js';
import { useToday } from '../../hooks/useToday.js';
import { useStartedSessionIds } from '../../hooks/useUnfinishedLogs.js';

const DATE_FIELDS = ['startDate', 'endDate', 'weeks', 'shiftDays', 'fixes'];

export default function BlockFormScreen({ navigation, route }) {
  const blockId = route.params?.blockId;
  const stored = useRecord('blocks', blockId);
  const sessions = useBlockSessions(blockId);
  const loggedIds = useSessionLogs();
  const startedIds = useStartedSessionIds();
  const { raceDate } = useProfile();
  const today = useToday();
  const online = useOnline();
  const save = useSave();
  const scroll = useRef(null);
  const fresh = useNewRecord();
  const [tried, setTried] = useState(false);
  const draft = useDraft(
    `block/${blockId ?? 'new'}`,
    () => blockToForm(stored, { today, raceDate }),
    { record: stored, together: DATE_FIELDS },
  );
  const { form, change } = draft;
  if (blockId && !stored) return <GoneScreen />;

  const block = stored ?? fresh;
  const source = form.source === 'ai' && !online ? 'manual' : form.source;
  const {
    errors = {},
    changes,
    refit,
  } = readBlockForm({ ...form, source }, { block, sessions, loggedIds, startedIds });

  async function submit() {
    setTried(true);
    if (errors.name || errors.description || errors.endDate) scroll.current.scrollTo({ y: 0 });
    if (!changes || !(await save(changes, stored && { message: 'Block saved', undo: true })))
      return;
    draft.finish();
    if (stored) navigation.goBack();
    else if (source === 'manual') navigation.replace(Routes.BlockDetail, { blockId: block.id });
    else navigation.replace(Routes.GenerateAsk, { blockId: block.id, writer: source });
  }

  const planWith = (writer) =>
    change({ source: writer, name: form.name.trim() ? form.name : suggestedName(form, raceDate) });

  const createLabel = source === 'manual' ? 'Create block' : 'Continue';
  const footer = (
    <>
      {errors.sessions && <FieldError>{errors.sessions}</FieldError>}
      <AppButton label={stored ? 'Save' : createLabel} onPress={submit} />
    </>
  );

  return (
    <Screen title={stored ? 'Edit block' : 'New block'} footer={footer} scrollRef={scroll}>
      <DraftBanner draft={draft} />
      <TextField
        label="Name"
        placeholder="Spring race build"
        value={form.name}
        error={tried || form.name.trim() ? errors.name : undefined}
        onChange={(name) => change({ name })}
      />
      <TextField
        label="Description"
        multiline
        placeholder="What this block is for (optional)"
        value={form.description}
        error={errors.description}
        onChange={(description) => change({ description })}
        inputStyle={styles.description}
      />
      <BlockDatesFields {...{ form, errors, raceDate, change }} />
      {stored && refit && <StrandedSessions {...{ block, loggedIds, form, refit, change }} />}
      {!stored && (
        <Column gap="sm" role="radiogroup" aria-label="How to fill it">
          <OptionCard
            icon="flash"
            title="Build it for me"
            detail="A whole plan at once, even offline"
            selected={source === 'planner'}
            onPress={() => planWith('planner')}
          />
          <OptionCard
            icon="create-outline"
            title="Manual"
            detail="Templates or your own sessions"
            selected={source === 'manual'}
            onPress={() => change({ source: 'manual' })}
          />
          <OptionCard
            icon="sparkles"
            title="Generate with AI"
            detail={online ? 'Ask for it in your own words' : 'Generating needs a connection'}
            selected={source === 'ai'}
            disabled={!online}
            onPress={() => planWith('ai')}
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 64 } });
