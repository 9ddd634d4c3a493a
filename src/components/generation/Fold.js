// Questions that most athletes can leave alone, behind a line that sums up their answers.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import ListRow from '../kit/ListRow.js';

export default function Fold({ title, summary, open, onToggle, children }) {
  return (
    <Column gap="lg">
      <Card style={styles.card}>
        <ListRow
          icon="options"
          title={title}
          detail={summary}
          aria-expanded={open}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />}
          onPress={onToggle}
        />
      </Card>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.xs } });
