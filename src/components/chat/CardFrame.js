// The frame of a card that the coach proposes, and what became of it.
import { StyleSheet } from 'react-native';
import { Colors } from '../../constants/theme.js';
import FieldError from '../fields/FieldError.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

/** `done` is the word for a confirmed card, and `aside` goes beside it. */
export default function CardFrame({ message, name, done, detail, title, aside, children }) {
  const { proposedAction: action, actionState } = message;
  const pending = actionState === 'pending';
  const outcome = {
    confirmed: { label: done, icon: 'checkmark', tone: 'ahead' },
    cancelled: { label: 'Cancelled', icon: 'close', tone: 'secondary' },
    failed: { label: 'Failed', icon: 'close', tone: 'error' },
  }[actionState];

  return (
    <Card
      label={`${name} card`}
      selected={pending}
      gap="md"
      style={[styles.card, pending && action.type === 'delete' && styles.deleting]}
    >
      <Column gap="xs">
        <AppText variant="overline" tone="secondary">
          {detail ? `${name} · ${detail}` : name}
        </AppText>
        <AppText variant="title">{title}</AppText>
      </Column>
      {children}
      {outcome && (
        <Row spread>
          <Badge {...outcome} />
          {aside}
        </Row>
      )}
      {actionState === 'failed' && <FieldError>{action.problem} Nothing was saved.</FieldError>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', minWidth: 280, backgroundColor: Colors.surface },
  deleting: { borderColor: Colors.error },
});
