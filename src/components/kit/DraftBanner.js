// Says that a form reopened with unsaved work, and offers to start again.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';
import TextButton from './TextButton.js';

export default function DraftBanner({ draft }) {
  if (!draft.restored) return null;
  return (
    <Card tone="accent" gap="sm" style={styles.banner}>
      <Icon name="document-text-outline" size={18} tone="accent" />
      <AppText variant="small" grow>
        Your unsaved draft is back
      </AppText>
      <TextButton label="Discard" spokenLabel="Discard draft" onPress={draft.discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: Spacing.xs },
});
