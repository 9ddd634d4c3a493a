// Asks what should change in one session, and has the AI write it again.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SessionLook, Spacing } from '../../constants/theme.js';
import { SESSION_TYPES } from '../../data/vocabulary.js';
import { describeLimits, newAskForm, readAskForm } from '../../domain/generation/askForm.js';
import { LENGTHS, outlineRewrite } from '../../domain/generation/rewrite.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { formatDay } from '../../utils/days.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import ItemLines from '../items/ItemLines.js';
import AppButton from '../kit/AppButton.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import DraftBanner from '../kit/DraftBanner.js';
import { feelSuccess } from '../kit/haptics.js';
import Screen from '../kit/Screen.js';
import WaitingDots from '../kit/WaitingDots.js';
import AiConsentSheet from './AiConsentSheet.js';
import Fold from './Fold.js';
import FootNote from './FootNote.js';
import LimitsFields from './LimitsFields.js';

export default function RewriteAsk({ block, session, onLeave }) {
  const navigation = useNavigation();
  const { generation } = useStores();
  const online = useOnline();
  const notify = useNotice();
  const save = useSave();
  const profile = useProfile();
  const library = useLibrary();
  const facts = useAthleteFacts();
  const { withConsent, sheet } = useAiConsent();
  const [unfolded, setUnfolded] = useState(false);
  const [writing, setWriting] = useState(false);

  const draft = useDraft(`rewrite/${session.id}`, () => ({
    ...newAskForm({ prefs: profile.planPrefs, facts, units: profile }),
    length: 'same',
  }));
  const { form, change } = draft;
  const { prefs, errors } = readAskForm(form);

  async function rewrite() {
    const outline = outlineRewrite(session, { block, facts, prefs, library, length: form.length });
    setWriting(true);
    const undoing = await generation
      .getState()
      .rewrite(session, { ...outline, note: form.note.trim() })
      .catch(({ message }) => void notify({ message, tone: 'error' }));
    setWriting(false);
    if (!undoing) return;
    const undo = { label: 'Undo', onPress: () => save(undoing, { message: 'Undone' }) };
    draft.finish();
    feelSuccess();
    notify({ message: 'Session rewritten', action: undo });
    if (navigation.isFocused()) onLeave();
  }

  const footer = writing ? (
    <>
      <AppButton
        key="stop"
        kind="secondary"
        icon="stop"
        label="Stop"
        onPress={() => generation.getState().stop(session.id)}
      />
      <FootNote>This session stays until the new one is saved</FootNote>
    </>
  ) : (
    <>
      <AppButton
        label="Rewrite"
        icon="sparkles"
        disabled={!online || Boolean(errors.note)}
        onPress={() => withConsent(rewrite)}
      />
      {!online && <FootNote warns>Rewriting needs a connection</FootNote>}
    </>
  );

  return (
    <Screen title="Rewrite session" footer={footer} contentStyle={styles.content}>
      <DraftBanner draft={draft} />
      <Card gap="md" selected={writing}>
        <CardHeading
          {...SessionLook[session.type]}
          title={session.title}
          detail={`${formatDay(session.date)} · ${SESSION_TYPES[session.type]}`}
        >
          {writing && <WaitingDots label="Rewriting" />}
        </CardHeading>
        <ItemLines work={session} />
      </Card>
      <TextField
        multiline
        label="What should change?"
        placeholder="Fewer rounds, with more rest between them."
        value={form.note}
        error={errors.note}
        onChange={(note) => change({ note })}
      />
      <Segments
        label="Length"
        choices={LENGTHS}
        value={form.length}
        onChange={(length) => change({ length })}
      />
      <Fold
        title="Limits for this session"
        summary={describeLimits(prefs)}
        open={unfolded}
        onToggle={() => setUnfolded(!unfolded)}
      >
        <LimitsFields equipment={form.equipment} avoid={form.avoid} onChange={change} />
      </Fold>
      <AiConsentSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: Spacing.lg } });
