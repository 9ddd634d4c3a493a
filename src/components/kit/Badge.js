// A word or two of state, in a wash of its colour.
import { StyleSheet } from 'react-native';
import { Radius, Spacing, tint } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

export default function Badge({ label, tone = 'accent', icon, style }) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(tone) }, style]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: Radius.cell,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
