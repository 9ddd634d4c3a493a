// One message: the athlete's on the right, and the coach's with any card on the left.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import { isAdvice, isDone } from '../../domain/chat/messages.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import WaitingDots from '../kit/WaitingDots.js';
import ActionCard from './ActionCard.js';
import PlanCard from './PlanCard.js';
import RichText from './RichText.js';
import SafetyNote from './SafetyNote.js';

const UNFINISHED = {
  stopped: { label: 'Stopped', icon: 'stop', tone: 'secondary' },
  failed: { label: 'Reply failed', icon: 'alert-circle', tone: 'error' },
};

export default function Message({ message, streaming, onReport }) {
  const { role, text, status, proposedAction } = message;
  if (role === 'user') {
    return (
      <View style={[styles.bubble, styles.athlete]}>
        <AppText selectable>{text}</AppText>
      </View>
    );
  }
  if (isAdvice(message)) return <SafetyNote text={text} />;
  if (isDone(message)) {
    return (
      <Row role="status" style={[styles.bubble, styles.coach]}>
        <Icon name="checkmark-circle" tone="ahead" />
        <AppText>{text}</AppText>
      </Row>
    );
  }
  const ProposedCard = proposedAction?.intent ? PlanCard : ActionCard;
  return (
    <Column gap="sm" align="flex-start">
      {(text !== '' || streaming) && (
        <Row gap="none" align="flex-end" style={styles.reply}>
          <View style={[styles.bubble, styles.coach]}>
            {text ? <RichText text={text} /> : <WaitingDots label="The coach is replying" />}
          </View>
          {!streaming && (
            <RoundButton
              plain
              tone="muted"
              icon="flag-outline"
              label="Report this reply"
              onPress={() => onReport(message)}
            />
          )}
        </Row>
      )}
      {proposedAction && <ProposedCard message={message} />}
      {UNFINISHED[status] && <Badge {...UNFINISHED[status]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { alignSelf: 'stretch' },
  bubble: {
    flexShrink: 1,
    maxWidth: '88%',
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm + 2,
    borderRadius: Radius.card,
  },
  athlete: { alignSelf: 'flex-end', maxWidth: '80%', backgroundColor: Colors.accentDeep },
  coach: {
    alignSelf: 'flex-start',
    backgroundColor: Colors.surface,
    borderWidth: 1,
    borderColor: Colors.edge,
  },
});
