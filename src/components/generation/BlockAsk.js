// The questions before a block is generated or replanned, under a live preview of its outline.
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { describePrefs, newAskForm, readAskForm } from '../../domain/generation/askForm.js';
import { outlinePlan } from '../../domain/generation/openings.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import DraftBanner from '../kit/DraftBanner.js';
import Screen from '../kit/Screen.js';
import AiConsentSheet from './AiConsentSheet.js';
import Fold from './Fold.js';
import FootNote from './FootNote.js';
import OutlinePreview from './OutlinePreview.js';
import PrefsFields from './PrefsFields.js';

const SESSIONS_PER_WEEK = { 2: '2', 3: '3', 4: '4', 5: '5', 6: '6', 7: '7' };

const GENERATE = {
  title: 'Generate with AI',
  action: 'Generate',
  offline: 'Generating needs a connection',
  example: 'More sled work. My legs fade on the lunges.',
};
const REPLAN = {
  title: 'Replan from today',
  action: 'Replan',
  offline: 'Replanning needs a connection',
  example: 'Back from a week off with a cold.',
};

export default function BlockAsk({ plan, replan, onLeave }) {
  const navigation = useNavigation();
  const { generation } = useStores();
  const online = useOnline();
  const notify = useNotice();
  const profile = useProfile();
  const facts = useAthleteFacts();
  const { withConsent, sheet } = useAiConsent();
  const [unfolded, setUnfolded] = useState(false);
  const { id: blockId, generation: last } = plan.block;
  const words = replan ? REPLAN : GENERATE;

  const draft = useDraft(`ask/${blockId}`, () =>
    newAskForm({ prefs: profile.planPrefs, facts, units: profile, note: last?.focusNote }),
  );
  const { form, change } = draft;
  const { prefs, errors } = readAskForm(form);
  const [firstError] = Object.values(errors);

  // Compared as text, so that typing the note does not outline the block again.
  const previewed = useDeferredValue(JSON.stringify(prefs));
  const preview = outlinePlan(plan, { facts, prefs: JSON.parse(previewed), replan });
  const hasRoom = preview.openings.length > 0;

  async function start() {
    const outline = outlinePlan(plan, { facts, prefs, replan });
    try {
      await generation.getState().start(blockId, { outline, prefs, focusNote: form.note.trim() });
    } catch ({ message }) {
      return notify({ message, tone: 'error' });
    }
    draft.finish();
    return navigation.replace(Routes.Generation, { blockId });
  }

  const obstacle = online ? firstError : words.offline;
  const footer = (
    <>
      <AppButton
        label={words.action}
        icon="sparkles"
        disabled={Boolean(obstacle) || !hasRoom}
        onPress={() => withConsent(start)}
      />
      {obstacle && <FootNote warns>{obstacle}</FootNote>}
      {!online && <AppButton kind="secondary" label="Plan by hand" onPress={onLeave} />}
    </>
  );

  return (
    <Screen title={words.title} onBack={onLeave} footer={footer} contentStyle={styles.content}>
      <DraftBanner draft={draft} />
      {hasRoom ? (
        <OutlinePreview outline={preview} />
      ) : (
        <Banner
          title="No days left to plan"
          detail="Choose other training days, or give the block a later end date."
        />
      )}
      <Segments
        label="Sessions per week"
        choices={SESSIONS_PER_WEEK}
        value={String(form.sessionsPerWeek)}
        onChange={(count) => change({ sessionsPerWeek: Number(count) })}
      />
      <TextField
        multiline
        label="Focus note (optional)"
        placeholder={words.example}
        value={form.note}
        error={errors.note}
        onChange={(note) => change({ note })}
      />
      <Fold
        title="Days, equipment and limits"
        summary={describePrefs(prefs)}
        open={unfolded || Boolean(errors.trainingDays ?? errors.weeklyRun ?? errors.longestRun)}
        onToggle={() => setUnfolded(!unfolded)}
      >
        <PrefsFields
          form={form}
          errors={errors}
          runningIsFromLogs={facts.weeklyRunM > 0}
          onChange={(fields) => {
            setUnfolded(true);
            change(fields);
          }}
        />
      </Fold>
      <AiConsentSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: Spacing.lg } });
