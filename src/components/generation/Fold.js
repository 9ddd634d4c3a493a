// Questions that most athletes can leave alone, behind a line that sums up their answers.
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';

export default function Fold({ title, summary, open, onToggle, children }) {
  return (
    <Column gap="lg">
      <ListCard>
        <ListRow
          icon="options"
          title={title}
          detail={summary}
          aria-expanded={open}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />}
          onPress={onToggle}
        />
      </ListCard>
      {open && children}
    </Column>
  );
}
