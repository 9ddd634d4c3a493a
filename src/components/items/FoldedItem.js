// An item as one line: in a long plan, or in a log when it is a warm-up, finished or some way off.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { describeBriefly, itemName } from '../../domain/items/describe.js';
import { readEntry, rowsOf } from '../../domain/workForm/entries.js';
import { isFinished } from '../../domain/workForm/ticks.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import AppText from '../kit/AppText.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import Tap from '../kit/Tap.js';
import Tick from './Tick.js';

export default function FoldedItem({ entry, isBest, onTick, onOpen }) {
  const itemFormat = useItemFormat();
  const { key } = entry;
  const name = itemName(entry, itemFormat.library);
  const done = isFinished(entry);
  // Work still to do as planned shows its pace, which a log does not take over.
  const isAhead =
    entry.plan && rowsOf(entry).every((row) => row.target && !row.done && row.own.length === 0);
  const figures = describeBriefly(isAhead ? entry.plan : readEntry(entry).item, itemFormat);

  return (
    <Row gap="none" style={onTick && styles.ticked}>
      {onTick && (
        <Tick
          plain
          label={`Done, ${name}`}
          done={done}
          onPress={() => onTick({ key, indexes: [...rowsOf(entry).keys()], done: !done })}
        />
      )}
      <Tap
        label={[name, figures, isBest && 'your best'].filter(Boolean).join(', ')}
        aria-expanded={false}
        onPress={() => onOpen(key)}
        style={styles.line}
      >
        <Row grow spread wrap style={styles.words}>
          <AppText variant="heading" style={styles.text}>
            {name}
          </AppText>
          <AppText variant="small" tone="secondary" style={styles.text}>
            {figures}
          </AppText>
        </Row>
        <Icon
          name={isBest ? 'trophy' : 'chevron-down'}
          size={16}
          tone={isBest ? 'behind' : 'secondary'}
        />
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  ticked: { marginLeft: -Spacing.md },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  words: { rowGap: 0, paddingVertical: Spacing.xs },
  text: { flexShrink: 1 },
});
