// Items to read: a name and its figures on each line, with rounds set off by an accent rule.
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { describeItem, itemName } from '../../domain/items/describe.js';
import { groupItems } from '../../domain/items/items.js';
import { useView } from '../../hooks/useRecords.js';
import { formatSpan } from '../../utils/durations.js';
import { countOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import Row from '../kit/Row.js';

export default function ItemLines({ items, notes }) {
  const view = useView();

  const drawItem = (item, index) => (
    <Column key={index}>
      <Row spread wrap style={styles.line}>
        <AppText variant="small" style={styles.words}>
          {itemName(item, view.library)}
        </AppText>
        <AppText variant="small" tone="secondary" tabular style={styles.words}>
          {describeItem(item, view)}
        </AppText>
      </Row>
      {notes && item.note ? (
        <AppText variant="caption" tone="muted">
          {item.note}
        </AppText>
      ) : null}
    </Column>
  );

  const gap = notes ? 'sm' : 'xs';
  return (
    <Column gap={gap}>
      {groupItems(items).map(({ group, items: members }, index) =>
        group ? (
          <Column key={index} gap={gap} style={styles.rounds}>
            <AppText variant="overline" tone="accent">
              {countOf(group.rounds, 'round')}
              {group.restSec ? ` · ${formatSpan(group.restSec)} rest` : ''}
            </AppText>
            {members.map(drawItem)}
          </Column>
        ) : (
          drawItem(members[0], index)
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: Spacing.md },
  words: { flexShrink: 1 },
  rounds: {
    marginVertical: 2,
    paddingLeft: Spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: Colors.accentFill,
  },
});
