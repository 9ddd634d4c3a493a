// Questions to ask with one tap: all in view in an empty chat, else in a line above the input.
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { suggestPrompts } from '../../domain/chat/suggestions.js';
import { useProfile, useRecordList } from '../../hooks/useRecords.js';
import { useScoreboard } from '../../hooks/useScoreboard.js';
import { useToday } from '../../hooks/useToday.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

export default function Suggestions({ conversation, disabled, onAsk }) {
  const sessions = useRecordList('plannedSessions');
  const logs = useRecordList('loggedSessions');
  const scoreboard = useScoreboard();
  const { raceDate } = useProfile();
  const today = useToday();
  const prompts = suggestPrompts({ conversation, sessions, logs, scoreboard, raceDate, today });

  if (prompts.length === 0) return null;

  const chips = prompts.map((prompt) => (
    <Chip key={prompt} label={prompt} disabled={disabled} onPress={() => onAsk(prompt)} />
  ));
  if (conversation.length === 0) {
    return (
      <Row wrap style={styles.cloud}>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={disabled ? 0 : undefined}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cloud: { justifyContent: 'center' },
  line: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.gutter,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.md,
  },
});
