// A planned session, ready to follow, to time and to log. It opens on its main work, so that its
// buttons are in view.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SessionLook, Spacing } from '../../constants/theme.js';
import { INTENSITIES, SESSION_TYPES } from '../../data/vocabulary.js';
import { describeBriefly, describeItem, leadingWork } from '../../domain/items/describe.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useOpenTimer, useTiming } from '../../hooks/useTimer.js';
import { formatMinutes } from '../../utils/durations.js';
import { inOneLine } from '../../utils/words.js';
import ItemLines from '../items/ItemLines.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import { laterPart } from '../kit/laterPart.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';

const MOST_LINES = 5;
const TIMER = { grow: true, kind: 'secondary', icon: 'stopwatch-outline', label: 'Timer' };
const TimeFormButton = laterPart('TimeFormButton');

function StartButtons({ session, unfinished }) {
  const { startLog, continueLog } = useOpenLog();
  const { showTimer, timePlan } = useOpenTimer();
  const timing = useTiming();
  if (timing?.progress.startedAt && timing.workout.session?.plannedSessionId === session.id) {
    return <AppButton icon="stopwatch-outline" label="Back to the timer" onPress={showTimer} />;
  }
  return (
    <Row gap="md">
      {unfinished ? (
        <AppButton grow label="Continue" onPress={() => continueLog(unfinished)} />
      ) : (
        <AppButton grow label="Start/Log" onPress={() => startLog(session)} />
      )}
      {session.items.length > 0 &&
        (unfinished?.form.work ? (
          <TimeFormButton {...TIMER} form={unfinished.form} />
        ) : (
          <AppButton {...TIMER} onPress={() => timePlan(session)} />
        ))}
    </Row>
  );
}

export default function PlannedCard({ session, unfinished, onOptions }) {
  const library = useLibrary();
  const minutes = sessionMinutes(session, library);
  const [open, setOpen] = useState(false);
  const lines = leadingWork(session.items, { library, most: MOST_LINES });
  const more = session.items.length - lines.length;
  const hasNotes = Boolean(session.notes) || session.items.some((item) => item.note);
  // With no work listed, the notes are the session.
  const isAllNotes = session.items.length === 0;
  const hasMore = more > 0 || (hasNotes && !isAllNotes);
  const facts = [
    SESSION_TYPES[session.type],
    minutes && formatMinutes(minutes),
    INTENSITIES[session.intensity],
  ];
  const folded = more ? `Show ${more} more${hasNotes ? ', and notes' : ''}` : 'Show notes';

  return (
    <Card selected gap="md" label={session.title}>
      <CardHeading {...SessionLook[session.type]} title={session.title} detail={inOneLine(facts)}>
        <RoundButton
          plain
          icon="ellipsis-horizontal"
          label={`Options for ${session.title}`}
          onPress={() => onOptions(session)}
          style={styles.options}
        />
      </CardHeading>
      {(open || isAllNotes) && session.notes ? (
        <AppText variant="small">{session.notes}</AppText>
      ) : null}
      {lines.length > 0 && (
        <ItemLines
          work={open ? session : { ...session, items: lines }}
          notes={open}
          describe={open || !hasMore ? describeItem : describeBriefly}
        />
      )}
      {hasMore && (
        <TextButton
          icon={open ? 'chevron-up' : 'chevron-down'}
          label={open ? 'Show less' : folded}
          onPress={() => setOpen(!open)}
          style={styles.fold}
        />
      )}
      <StartButtons session={session} unfinished={unfinished} />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -Spacing.md },
  fold: { marginVertical: -Spacing.md + 2 },
});
