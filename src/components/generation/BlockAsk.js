// The questions before a block is built, generated or replanned, under a live preview of its outline.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import {
  namesDays,
  newAskForm,
  ownDaysOf,
  readAskForm,
  rememberedOfReplan,
} from '../../domain/generation/askForm.js';
import { describeErrors } from '../../domain/generation/askWording.js';
import { outlinePlan } from '../../domain/generation/outlining.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useBuild } from '../../hooks/useBuild.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAthleteFacts, useRun } from '../../hooks/useGeneration.js';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import DraftBanner from '../kit/DraftBanner.js';
import ListCard from '../kit/ListCard.js';
import Row from '../kit/Row.js';
import Screen from '../kit/Screen.js';
import SwitchRow from '../kit/SwitchRow.js';
import AiConsentSheet from './AiConsentSheet.js';
import AskFolds from './AskFolds.js';
import FootNote from './FootNote.js';
import LoggedRunningBanner from './LoggedRunningBanner.js';
import OutlinePreview from './OutlinePreview.js';
import OverlapBanner from './OverlapBanner.js';

const SESSIONS_PER_WEEK = { 2: '2', 3: '3', 4: '4', 5: '5', 6: '6', 7: '7' };
const WRITERS = { planner: 'Build it for me', ai: 'With AI' };

const BUILD = { title: 'Build it for me', action: 'Build my plan' };
const GENERATE = {
  title: 'Generate with AI',
  action: 'Generate',
  offline: 'Generating needs a connection',
  example: 'My legs fade on the lunges, and I get bored on long runs.',
};
const REPLAN = {
  title: 'Replan from today',
  action: 'Replan',
  offline: 'Replanning with AI needs a connection',
  example: 'Back from a week off with a cold.',
};

/** `isNew` says that the plan's block is not saved until it is built. */
export default function BlockAsk({ plan, isNew, replan, firstWriter, onLeave }) {
  const navigation = useNavigation();
  const { generation } = useStores();
  const online = useOnline();
  const showFailure = useShowFailure();
  const profile = useProfile();
  const facts = useAthleteFacts();
  const build = useBuild();
  const { withConsent, sheet } = useAiConsent();
  const [writer, setWriter] = useState(firstWriter);
  const [replacesOwn, setReplacesOwn] = useState(false);
  const scroll = useRef(null);
  const noteTop = useRef(0);
  const blockId = plan.block.id;
  const last = useRun(blockId).outline?.generation ?? plan.block.generation;
  const withAi = writer === 'ai';
  const words = (replan && REPLAN) || (withAi ? GENERATE : BUILD);

  const draft = useDraft(
    `ask/${isNew ? 'new' : blockId}`,
    () => {
      const prefs = { ...profile.planPrefs, ...(replan && ownDaysOf(plan)) };
      return newAskForm({ prefs, facts, units: profile, note: last?.focusNote });
    },
    { record: profile },
  );
  const { form, change } = draft;
  const note = withAi ? form.note : '';
  const { prefs, errors } = readAskForm({ ...form, note });

  // Compared as text, so that typing the note does not outline the block again.
  const previewed = useAfterPaint(JSON.stringify(prefs));
  const preview = outlinePlan(useAfterPaint(plan), {
    facts: useAfterPaint(facts),
    prefs: JSON.parse(previewed),
    replan,
    replacesOwn,
    sketch: true,
  });
  const hasRoom = preview.slots.length > 0;
  const ask = { prefs, replan, replacesOwn, focusNote: note.trim() };
  const remember = replan ? rememberedOfReplan(prefs, { plan, stated: profile.planPrefs }) : prefs;

  async function generate() {
    try {
      await generation.getState().start(blockId, { ...ask, remember });
    } catch (error) {
      return showFailure(error);
    }
    draft.finish();
    return navigation.replace(Routes.Generation, { blockId });
  }

  async function buildHere() {
    const outline = outlinePlan(plan, { ...ask, facts });
    if (!(await build(plan, { outline, remember, undo: !isNew }))) return;
    draft.finish();
    navigation.popTo(Routes.BlockDetail, { blockId });
  }

  function changeNote(typed) {
    change({ note: typed });
    // The day picker opens beneath the note, and there is room to scroll to only once it is drawn.
    if (namesDays(typed) && !namesDays(note))
      requestAnimationFrame(() => scroll.current?.scrollTo({ y: noteTop.current }));
  }

  const isCutOff = withAi && !online;
  const obstacle = isCutOff ? words.offline : describeErrors(errors);
  const footer = (
    <>
      <AppButton
        label={words.action}
        icon={withAi ? 'sparkles' : 'flash'}
        disabled={Boolean(obstacle) || !hasRoom}
        onPress={withAi ? () => withConsent(generate) : buildHere}
      />
      {obstacle && <FootNote warns>{obstacle}</FootNote>}
      {isCutOff && !replan && (
        <Row>
          <AppButton
            grow
            kind="secondary"
            label="Build it for me"
            onPress={() => setWriter('planner')}
          />
          <AppButton grow kind="secondary" label="Plan by hand" onPress={onLeave} />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      title={isNew ? plan.block.name : words.title}
      onBack={onLeave}
      footer={footer}
      scrollRef={scroll}
      contentStyle={styles.content}
    >
      <DraftBanner draft={draft} />
      {hasRoom ? (
        <OutlinePreview outline={preview} />
      ) : (
        <Banner
          title="No days left to plan"
          detail="Choose other training days, or give the block a later end date."
        />
      )}
      <OverlapBanner blockId={blockId} outline={preview} />
      <LoggedRunningBanner form={form} facts={facts} onChange={change} />
      {preview.own.length > 0 && (
        <ListCard>
          <SwitchRow
            title="Replace my own sessions too"
            detail={`${countOf(preview.own.length, 'session')} that you added or changed`}
            on={replacesOwn}
            onChange={setReplacesOwn}
          />
        </ListCard>
      )}
      {replan && (
        <Segments label="How" hideLabel choices={WRITERS} value={writer} onChange={setWriter} />
      )}
      <Segments
        label="Sessions per week"
        choices={SESSIONS_PER_WEEK}
        value={String(form.sessionsPerWeek)}
        error={errors.sessionsPerWeek}
        hint={prefs.fixedSessions.length > 0 && 'Your weekly classes are among them.'}
        onChange={(count) => change({ sessionsPerWeek: Number(count) })}
      />
      {withAi && (
        <View onLayout={({ nativeEvent }) => (noteTop.current = nativeEvent.layout.y)}>
          <TextField
            multiline
            label="Focus note (optional)"
            placeholder={words.example}
            value={form.note}
            error={errors.note}
            onChange={changeNote}
          />
        </View>
      )}
      <AskFolds
        {...{ form, errors, prefs, facts }}
        noteNamesDays={namesDays(note)}
        onChange={change}
      />
      <AiConsentSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: Spacing.lg } });
