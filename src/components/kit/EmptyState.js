// A large glyph, a title, one sentence, and whatever to do next as children.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Column from './Column.js';
import IconDisc from './IconDisc.js';

export default function EmptyState({ icon, tone, title, message, compact, children }) {
  return (
    <Column gap="lg" style={!compact && styles.page}>
      <Column gap="md" align="center">
        <IconDisc icon={icon} tone={tone} size={compact ? 56 : 96} />
        <Column gap="xs" style={styles.words}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText variant="small" tone="secondary" align="center">
            {message}
          </AppText>
        </Column>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingVertical: Spacing.xxl },
  words: { width: '100%', maxWidth: 300 },
});
