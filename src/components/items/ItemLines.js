// Items to read: a name and its figures on each line, with each group set off by an accent rule.
import { StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import { describeGroup, describeItem, itemName } from '../../domain/items/describe.js';
import { partsOf } from '../../domain/items/items.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import FactRow from '../kit/FactRow.js';

export default function ItemLines({ work, notes, describe = describeItem, lookOf }) {
  const itemFormat = useItemFormat();

  const drawItem = (item, index) => (
    <Column key={index}>
      <FactRow
        tabular
        label={itemName(item, itemFormat.library)}
        value={describe(item, itemFormat)}
        {...lookOf?.(item)}
      />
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
      {partsOf(work).map(({ group, items: members }, index) =>
        group ? (
          <Column key={index} gap={gap} style={styles.rounds}>
            <AppText variant="overline" tone="accent">
              {describeGroup(group)}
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
  rounds: {
    marginVertical: 2,
    paddingLeft: Spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: Colors.accentFill,
  },
});
