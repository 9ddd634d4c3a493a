// A session planned for today, ready to follow and to log.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SessionLook, Spacing } from '../../constants/theme.js';
import { INTENSITIES, SESSION_TYPES } from '../../data/vocabulary.js';
import { sessionMinutes } from '../../domain/plan/volume.js';
import { useOpenLog } from '../../hooks/useOpenLog.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { formatMinutes } from '../../utils/durations.js';
import ItemLines from '../items/ItemLines.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import TextButton from '../kit/TextButton.js';

export default function PlannedCard({ session, unfinished, onOptions }) {
  const { startLog, continueLog } = useOpenLog();
  const minutes = sessionMinutes(session, useLibrary());
  const [notesOpen, setNotesOpen] = useState(false);
  const hasNotes = Boolean(session.notes) || session.items.some((item) => item.note);
  const facts = [
    SESSION_TYPES[session.type],
    minutes && formatMinutes(minutes),
    INTENSITIES[session.intensity],
  ];

  return (
    <Card selected gap="md" label={session.title}>
      <CardHeading
        {...SessionLook[session.type]}
        title={session.title}
        detail={facts.filter(Boolean).join(' · ')}
      >
        <RoundButton
          plain
          icon="ellipsis-horizontal"
          label={`Options for ${session.title}`}
          onPress={onOptions}
          style={styles.options}
        />
      </CardHeading>
      {notesOpen && session.notes ? <AppText variant="small">{session.notes}</AppText> : null}
      {session.items.length > 0 && <ItemLines work={session} notes={notesOpen} />}
      <Row gap="lg">
        {unfinished ? (
          <AppButton grow label="Continue" onPress={() => continueLog(unfinished)} />
        ) : (
          <AppButton grow icon="play" label="Start/Log" onPress={() => startLog(session)} />
        )}
        {hasNotes && (
          <TextButton
            icon={notesOpen ? 'chevron-up' : 'chevron-down'}
            label="Notes"
            spokenLabel={notesOpen ? 'Hide notes' : 'Show notes'}
            onPress={() => setNotesOpen(!notesOpen)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -Spacing.md } });
