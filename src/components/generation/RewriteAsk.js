// Asks what should change in one session, then shows the AI's version beside it, to keep or drop.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SessionLook, Spacing } from '../../constants/theme.js';
import { limitsToForm, noteError, readLimits } from '../../domain/generation/askForm.js';
import { describeLimits } from '../../domain/generation/askWording.js';
import { keepRewrite, LENGTHS, outlineRewrite } from '../../domain/generation/rewrite.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useLibrary, useProfile } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatDay } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import SignInAgainButton from '../account/SignInAgainButton.js';
import Segments from '../fields/Segments.js';
import TextField from '../fields/TextField.js';
import ItemLines from '../items/ItemLines.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import DraftBanner from '../kit/DraftBanner.js';
import { feelSuccess } from '../kit/haptics.js';
import Row from '../kit/Row.js';
import Screen from '../kit/Screen.js';
import TextButton from '../kit/TextButton.js';
import WaitingDots from '../kit/WaitingDots.js';
import AiConsentSheet from './AiConsentSheet.js';
import Fold from './Fold.js';
import FootNote from './FootNote.js';
import LimitsFields from './LimitsFields.js';

function SessionCard({ session, mark, notes, ...card }) {
  const { date, type, minutes } = session;
  const detail = [formatDay(date), minutes && formatMinutes(minutes)];
  return (
    <Card gap="md" {...card}>
      <CardHeading
        {...SessionLook[type]}
        title={session.title}
        detail={detail.filter(Boolean).join(' · ')}
      >
        {mark}
      </CardHeading>
      <ItemLines work={session} notes={notes} />
      {notes && session.notes ? (
        <AppText variant="small" tone="secondary">
          {session.notes}
        </AppText>
      ) : null}
    </Card>
  );
}

export default function RewriteAsk({ block, session }) {
  const navigation = useNavigation();
  const { generation, now } = useStores();
  const online = useOnline();
  const showFailure = useShowFailure();
  const save = useSave();
  const profile = useProfile();
  const library = useLibrary();
  const facts = useAthleteFacts();
  const { withConsent, sheet } = useAiConsent();
  const scroll = useRef(null);
  const [writing, setWriting] = useState(false);
  const [needsSignIn, setNeedsSignIn] = useState(false);
  const [notes, setNotes] = useState(false);

  // The rewrite is part of the draft, so one that was paid for outlives Back.
  const draft = useDraft(
    `rewrite/${session.id}`,
    () => ({ note: '', length: 'same', rewrite: null, ...limitsToForm(profile.planPrefs) }),
    { record: profile },
  );
  const { form, change } = draft;
  const { rewrite, length } = form;
  const limits = readLimits(form);
  const error = noteError(form.note);
  useTapShield(writing);

  async function write() {
    const prefs = { ...profile.planPrefs, ...block.generation?.prefs, ...limits };
    const outline = outlineRewrite(session, { block, facts, prefs, library, length });
    setWriting(true);
    const written = await generation
      .getState()
      .rewrite(session, { ...outline, note: form.note.trim() })
      .catch((failure) => {
        showFailure(failure);
        setNeedsSignIn(failure.needsSignIn);
      });
    setWriting(false);
    if (!written) return;
    change({ rewrite: written });
    scroll.current?.scrollTo({ y: 0 });
  }

  async function keep() {
    const changes = keepRewrite(session, { rewrite, library, now: now() });
    if (!(await save(changes, { message: 'Session rewritten', undo: true }))) return;
    draft.finish();
    feelSuccess();
    navigation.goBack();
  }

  if (rewrite) {
    const choices = (
      <Row>
        <AppButton
          grow
          kind="secondary"
          label="Drop it"
          onPress={() => change({ rewrite: null })}
        />
        <AppButton grow label="Keep rewrite" onPress={keep} />
      </Row>
    );
    return (
      <Screen title="Rewrite session" footer={choices} scrollRef={scroll}>
        <SessionCard
          selected
          notes={notes}
          label="Rewrite"
          session={{ ...session, ...rewrite }}
          mark={<Badge label="New" />}
        />
        <TextButton
          icon={notes ? 'chevron-up' : 'chevron-down'}
          label={notes ? 'Hide notes' : 'Show notes'}
          onPress={() => setNotes(!notes)}
          style={styles.notes}
        />
        <SessionCard
          notes={notes}
          label="In your plan"
          session={session}
          mark={<Badge label="Now" tone="secondary" />}
        />
      </Screen>
    );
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
      <FootNote>Nothing changes until you keep the rewrite</FootNote>
    </>
  ) : (
    <>
      {needsSignIn ? (
        <SignInAgainButton />
      ) : (
        <AppButton
          label="Rewrite"
          icon="sparkles"
          disabled={!online || Boolean(error)}
          onPress={() => withConsent(write)}
        />
      )}
      {!online && <FootNote warns>Rewriting needs a connection</FootNote>}
    </>
  );

  return (
    <Screen
      title="Rewrite session"
      footer={footer}
      scrollRef={scroll}
      contentStyle={styles.content}
    >
      <DraftBanner draft={draft} />
      <SessionCard
        session={session}
        selected={writing}
        mark={writing && <WaitingDots label="Rewriting" />}
      />
      <TextField
        multiline
        label="What should change?"
        placeholder="Fewer rounds, with more rest between them."
        value={form.note}
        error={error}
        onChange={(note) => change({ note })}
      />
      <Segments
        label="Length"
        choices={LENGTHS}
        value={length}
        onChange={(chosen) => change({ length: chosen })}
      />
      <Fold title="Limits for this session" summary={describeLimits(limits)}>
        <LimitsFields equipment={form.equipment} avoid={form.avoid} onChange={change} />
      </Fold>
      <AiConsentSheet {...sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.lg },
  notes: { marginVertical: -Spacing.md },
});
