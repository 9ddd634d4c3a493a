// Says that a form reopened with unsaved work, and offers to start again.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import Banner from './Banner.js';
import Card from './Card.js';
import Icon from './Icon.js';
import Row from './Row.js';
import TextButton from './TextButton.js';

export default function DraftBanner({ draft: { restored, discard, takeBack } }) {
  if (!restored) return null;
  if (takeBack) {
    return (
      <Banner
        icon="document-text-outline"
        title="You have an older draft"
        detail="It differs from the newer version below."
      >
        <Row>
          <AppButton
            grow
            kind="secondary"
            label="Discard"
            spokenLabel="Discard draft"
            onPress={discard}
          />
          <AppButton grow kind="secondary" label="Use draft" onPress={takeBack} />
        </Row>
      </Banner>
    );
  }
  return (
    <Card tone="accent" gap="sm" style={styles.banner}>
      <Icon name="document-text-outline" size={18} tone="accent" />
      <AppText variant="small" grow>
        Your unsaved draft is back
      </AppText>
      <TextButton label="Discard" spokenLabel="Discard draft" onPress={discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: Spacing.xs },
});
