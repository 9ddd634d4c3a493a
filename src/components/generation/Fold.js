// Questions that most athletes can leave alone, behind a line that sums up their answers.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';

/** It opens by itself once it `needsAttention`, and stays open until the athlete folds it. */
export default function Fold({
  icon = 'options',
  title,
  summary,
  needsAttention = false,
  children,
}) {
  const [open, setOpen] = useState(needsAttention);
  const [needed, setNeeded] = useState(needsAttention);
  if (needed !== needsAttention) {
    setNeeded(needsAttention);
    if (needsAttention) setOpen(true);
  }
  return (
    <Column gap="lg" style={open && styles.open}>
      <ListCard>
        <ListRow
          icon={icon}
          title={title}
          detail={summary}
          aria-expanded={open}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />}
          onPress={() => setOpen(!open)}
        />
      </ListCard>
      {open && children}
    </Column>
  );
}

// The frame lies in the gutter, so the fields keep their width.
const styles = StyleSheet.create({
  open: {
    marginHorizontal: -Spacing.md,
    padding: Spacing.md - 1,
    borderWidth: 1,
    borderRadius: Radius.hero,
    borderColor: Colors.edgeStrong,
  },
});
