// One session outside a block's new dates, with what is to become of it.
import { formatDay } from '../../utils/days.js';
import DateField from '../fields/DateField.js';
import AppText from '../kit/AppText.js';
import Badge from '../kit/Badge.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

const FATES = {
  outside: { label: 'Outside', tone: 'behind', icon: 'alert-circle' },
  moved: { label: 'Will move', tone: 'ahead', icon: 'checkmark-circle' },
  deleted: { label: 'Will be deleted', tone: 'secondary', icon: 'trash' },
};

export default function StrandedSessionCard({ session, date, fate, logged, dates, onFix, onKeep }) {
  const from = formatDay(fate === 'moved' ? session.date : date);
  return (
    <Card gap="sm" label={`${session.title}, ${from}`}>
      <Row>
        <Column grow gap="xs">
          <AppText variant="heading">{session.title}</AppText>
          <Row wrap>
            <AppText variant="small" tone="secondary">
              {from}
            </AppText>
            <Badge {...FATES[fate]} />
          </Row>
        </Column>
        {fate === 'deleted' ? (
          <RoundButton icon="arrow-undo" label={`Keep ${session.title}`} onPress={onKeep} />
        ) : (
          <RoundButton
            plain
            icon="trash-outline"
            label={`Delete ${session.title}`}
            onPress={() => onFix(null)}
          />
        )}
      </Row>
      {logged && (
        <AppText variant="caption" tone="secondary">
          You logged this one. Its log stays in History either way.
        </AppText>
      )}
      {fate !== 'deleted' && (
        <DateField
          hideLabel
          label={`Move ${session.title} to`}
          placeholder="Move to…"
          value={fate === 'moved' ? date : null}
          min={dates.startDate}
          max={dates.endDate}
          onChange={onFix}
        />
      )}
    </Card>
  );
}
