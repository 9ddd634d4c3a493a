// A small action in words, for the corner of a card.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

export default function TextButton({ label, spokenLabel, icon, tone = 'accent', style, ...tap }) {
  return (
    <Tap label={spokenLabel ?? label} style={[styles.button, style]} {...tap}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="small" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  label: { flexShrink: 1 },
});
